import { randomUUID } from 'node:crypto'
import { atom } from 'nanostores'
import { createEmitter } from '@/core/async/emitter'
import { createCore } from '@/core/create-core'
import { createFakeAudio } from './audio'
import { createManualClock, type Time } from './clock'
import { createFakeFiles } from './files'
import { createFakeNetwork, createFakeSignInBrowser, type OpenSocket } from './network'
import { createDisk, createFakeStorage } from './storage'

export interface DeviceOptions {
  platform?: 'ios' | 'android' | 'desktop'
  /** How wrong its wall clock is. */
  skewMs?: number
  /** Stands between the device and the servers. */
  link?: (request: Request, send: (request: Request) => Promise<Response>) => Promise<Response>
  /** Lets the server's socket open. */
  live?: boolean
  /** Replaces some of the fake ports. */
  ports?: object
  /** Builds only a part of the core. */
  build?: (ports) => Promise<object>
}

/** The real core on fake ports. `core`, `ports`, `audio`, `files` and `clock` are those of the running process. */
export async function createDevice(
  time: Time,
  reachServers: (request: Request) => Promise<Response>,
  {
    platform = 'android',
    skewMs = 0,
    build = createCore,
    link = (request, send) => send(request),
    live,
    ports,
  }: DeviceOptions = {},
  socketsOver?: (fetch: (request: Request) => Promise<Response>) => OpenSocket,
) {
  const disk = createDisk()
  const motion = createEmitter<number>()
  let connectionType = 'unmetered'
  let networkId = 'home'

  async function launch() {
    let alive = true
    const clock = createManualClock(time, skewMs)
    const hangIfDead = () => (alive ? undefined : new Promise(() => {}))
    async function fetch(input, init?) {
      await hangIfDead()
      if (connectionType === 'none') throw new TypeError('fetch failed: ENETUNREACH')
      const request = input instanceof Request && !init ? input : new Request(input, init)
      return link(request, reachServers).finally(hangIfDead)
    }
    const network = createFakeNetwork(fetch, live ? socketsOver?.(fetch) : undefined)
    const files = createFakeFiles({ clock, network, disk })
    const audio = createFakeAudio(clock, { fetch, readFile: files.read })
    const allPorts = {
      ...createFakeStorage(disk, () => alive),
      clock,
      network,
      audio,
      files,
      device: {
        platform,
        appVersion: '0.0.0',
        model: 'Test device',
        connection: atom(connectionType),
        networkId: atom(networkId),
        inForeground: atom(true),
        watchMotion: platform === 'desktop' ? undefined : motion.listen,
        newId: randomUUID,
      },
      signInBrowser: createFakeSignInBrowser(),
      startDemo: null,
      ...ports,
    }
    const kill = () => {
      alive = false
      clock.kill()
    }
    return { core: await build(allPorts), ports: allPorts, clock, audio, files, kill }
  }

  const device = {
    ...(await launch()),
    disk,
    /** One reading of the accelerometer, in g. */
    feel: motion.emit,
    /** Kills the process, if it still runs, and starts another on the same disk. */
    async restart() {
      device.kill()
      Object.assign(device, await launch())
    },
    /** 'none' is airplane mode. */
    setConnection(type: 'none' | 'cellular' | 'unmetered') {
      connectionType = type
      device.ports.device.connection.set(type)
    },
    /** Moves to another network of the same kind. The first is 'home'. */
    setNetwork(id: string) {
      networkId = id
      device.ports.device.networkId.set(id)
    },
    /** As on Android: the app leaves the foreground and its timers stop. */
    setLocked(locked: boolean) {
      device.clock.freezeTimers(locked)
      device.ports.device.inForeground.set(!locked)
    },
    ref: (itemId: string, episodeId: string | null = null) => ({
      accountId: device.core.accounts.activeId.get()!,
      itemId,
      episodeId,
    }),
  }
  return device
}
