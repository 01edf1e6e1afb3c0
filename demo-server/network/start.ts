import type { StandInOptions } from '../options'
import { assemble } from '../stand-in'
import { advanceEpisodeQueue } from '../activity/episode-queue'
import { createLiveEvents } from './live-events'
import { openPort } from './port'
import { keepAccounts } from './state-file'

export interface StartOptions extends StandInOptions {
  /** Any free one by default. */
  port?: number
  /** Keeps progress, bookmarks, playlists and statistics from one run to the next. */
  stateFile?: string
}

const QUEUE_TICK_MS = 50

/** A server on 127.0.0.1, with live events. */
export async function startStandIn(options: StartOptions = {}) {
  const assembly = assemble(options)
  const { standIn, state, link } = assembly
  const save = options.stateFile ? keepAccounts(state, options.stateFile) : undefined
  const receive: typeof assembly.receive = (...call) => assembly.receive(...call).finally(save)
  const engine = createLiveEvents(state)
  link.resetListeners.add(() => engine.close())

  const open = (port: number) => openPort({ ...assembly, receive }, engine, port)
  const first = await open(options.port ?? 0)
  const ports = [first]
  const queueTimer = setInterval(() => advanceEpisodeQueue(state), QUEUE_TICK_MS).unref()

  return {
    ...standIn,
    url: first.url,
    port: first.port,
    /** Closes the first port, so that connections to it are truly refused, until `resume`. */
    stop: first.close,
    resume: first.reopen,
    /** Opens another port to the same server. */
    async listen(port = 0) {
      const added = await open(port)
      ports.push(added)
      return added
    },
    async close(): Promise<void> {
      clearInterval(queueTimer)
      link.resetConnections()
      await Promise.all(ports.map((port) => port.close()))
    },
  }
}

export type RunningStandIn = Awaited<ReturnType<typeof startStandIn>>
