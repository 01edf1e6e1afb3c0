import { join, resolve } from 'node:path'
import { createDemo } from './demo'
import { openDownloadFolder } from './downloads/folder'
import { createTransfers } from './downloads/transfers'
import { listen, type Listener } from './http/listener'
import type { Pages } from './http/exported-pages'
import { createEndpoints } from './endpoints'
import { SCHEME, VERSION } from './product'
import { createMediaFailures } from './relay/media-failures'
import { createUpstream } from './relay/upstream'
import type { Keychain } from './secrets/keychain'
import { createSecrets } from './secrets/secrets'
import { createCalls } from './window-link/calls'
import { createIdleExit } from './window-link/idle-exit'
import { createLaunchRoutes } from './window-link/launch-routes'
import { readPreloadedCache } from './window-link/preloaded-cache'
import { createWindows } from './window-link/windows'
import { newToken } from './storage/data-folder'
import { openDataFolder } from './storage/open-data-folder'
import { readNetworkId } from './system/network-id'

export interface HostOptions {
  dataDir: string
  /** 0 takes any free one. */
  port: number
  pages: Pages
  /** Null keeps secrets in memory for this run. */
  openKeychain(): Promise<Keychain | null>
  /** Shows a sign-in page. Its reply comes back through `finishSignIn` or a second launch. */
  openSignIn(url: string): Promise<void>
  /** Shows a downloaded ebook or PDF in the system's viewer. */
  openDocument(file: string): Promise<void>
  demoAssetsDir?: string
  /** How long a closed window has to come back, as it does on a reload. */
  graceMs?: number
}

export interface Host extends Awaited<ReturnType<typeof serve>> {
  port: number
  close(): Promise<void>
}

const SYSTEMS: Partial<Record<NodeJS.Platform, string>> = {
  win32: 'Windows',
  darwin: 'macOS',
  linux: 'Linux',
}

type OnClose = (step: () => Promise<unknown>) => void

async function serve(main: Listener, options: HostOptions, onClose: OnClose) {
  const { origin } = main
  const launchToken = newToken()
  const data = await openDataFolder(options.dataDir, main.port, launchToken)
  onClose(data.release)
  const { rows, caches, windowKey: key } = data
  const inData = (...names: string[]) => join(options.dataDir, ...names)
  const openLane = async () => {
    const lane = await listen(0, origin)
    onClose(lane.close)
    return lane
  }
  const [api, audio, covers] = [await openLane(), await openLane(), await openLane()]
  const lanes = { api: api.origin, audio: audio.origin, covers: covers.origin }

  const secrets = createSecrets(options.openKeychain(), data.id)
  const folder = await openDownloadFolder(inData('downloads'))
  const demo = createDemo(options.dataDir, options.demoAssetsDir)
  const upstream = createUpstream(demo.locate)
  const idleExit = createIdleExit(options.graceMs ?? 10_000, (withinMs) => transfers.isMoving(withinMs))
  const transfers = createTransfers({
    upstream,
    folder,
    emit: (event): void => windows.tell({ type: 'transfer', event }),
  })
  const failures = createMediaFailures()
  const services = {
    rows,
    secrets,
    upstream,
    failures,
    folder,
    transfers,
    demo,
    openSignIn: options.openSignIn,
    openDocument: options.openDocument,
  }
  const windows = createWindows({
    answer: createCalls(services),
    onOpened: idleExit.windowOpened,
    onGone: idleExit.windowGone,
    async welcome() {
      // A new window sets its own routes, so a server that was only being added does not stay reachable.
      upstream.keepOnlyRoutes(transfers.list().map(({ routeId }) => routeId))
      return {
        lanes,
        version: VERSION,
        system: SYSTEMS[process.platform] ?? process.platform,
        networkId: readNetworkId(),
        signInRedirectUri: `${SCHEME}://oauth`,
        hasKeychain: await secrets.hasKeychain(),
        stored: await rows.load(),
        preloadedCache: await readPreloadedCache(caches.catalogue),
      }
    },
  })
  const finishSignIn = (url: string) => windows.tell({ type: 'signed-in', url })
  const launchRoutes = createLaunchRoutes({
    origin,
    key,
    launchToken,
    onLaunch: (signInReply) => (signInReply ? finishSignIn(signInReply) : idleExit.windowExpected()),
  })
  const sites = createEndpoints({
    ...services,
    ...{ origin, lanes, key, caches, windows },
    launchRoutes: launchRoutes.app,
    pages: options.pages(lanes),
    onPageRequested: idleExit.windowExpected,
  })
  main.serve(sites.main)
  api.serve(sites.api)
  audio.serve(sites.audio)
  covers.serve(sites.covers)
  for (const step of [demo.close, upstream.close, secrets.settle, rows.close, transfers.stopAll])
    onClose(step)

  return {
    /** Opens the app. It holds the key, and stays the same for a data folder and port. */
    url: launchRoutes.url,
    newWindowUrl: () => launchRoutes.addresses().windowUrl,
    finishSignIn,
    /** Resolves once a window has come and gone, and downloads are done. */
    unneeded: idleExit.unneeded,
  }
}

/** Starts the host of the desktop app on loopback. It opens no window and ends no process. */
export async function startHost(given: HostOptions): Promise<Host> {
  const options = { ...given, dataDir: resolve(given.dataDir) }
  const main = await listen(options.port)
  const steps: (() => Promise<unknown>)[] = []
  const close = async () => {
    await main.close()
    for (const step of steps.splice(0).reverse()) await step()
  }
  try {
    const served = await serve(main, options, (step) => steps.push(step))
    return { ...served, port: main.port, close }
  } catch (error) {
    await close()
    throw error
  }
}
