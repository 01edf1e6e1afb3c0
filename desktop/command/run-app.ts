import { setTimeout as sleep } from 'node:timers/promises'
import { PortUnavailable } from '../http/listener'
import type { Pages } from '../http/exported-pages'
import { TITLE } from '../product'
import { openSystemKeychain } from '../secrets/keychain'
import { type Host, startHost } from '../start-host'
import { type Addresses, AlreadyRunning, callRunningHost } from '../storage/data-folder-lock'
import type { Command } from '../system/programs'
import { openSignInPage } from '../system/sign-in'
import { openInViewer } from '../system/document-viewer'
import { openWindow } from '../system/browser-window'
import type { Arguments } from './arguments'

/** Where this copy of the app is. */
interface Installation {
  command: Command
  pages: Pages
  demoAssetsDir?: string
}

const TWIN_START_MS = 300
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']

/** Another launch may win the port or the data folder in the same instant, as after a double click. */
async function startOrFind(args: Arguments, installation: Installation): Promise<Host | Addresses> {
  const { dataDir, port } = args
  const { command, ...served } = installation
  const running = await callRunningHost(dataDir)
  if (running) return running
  try {
    return await startHost({
      ...served,
      dataDir,
      port,
      openKeychain: async () => (args['no-keychain'] ? null : openSystemKeychain()),
      openDocument: openInViewer,
      openSignIn: (url) => openSignInPage(url, [...command, '--data-dir', dataDir], dataDir),
    })
  } catch (error) {
    if (!(error instanceof PortUnavailable || error instanceof AlreadyRunning)) throw error
    await sleep(TWIN_START_MS)
    return (await callRunningHost(dataDir)) ?? Promise.reject(error)
  }
}

async function show(windowUrl: string, args: Arguments) {
  if (args['no-open']) return null
  const window = await openWindow(windowUrl, args.dataDir)
  if (!window) console.log('No window could be opened. Open that address in a browser.')
  return window
}

/** Runs the app until nobody needs it, or shows the one that is running. */
export async function runApp(args: Arguments, installation: Installation): Promise<void> {
  const interrupted = new Promise((resolve) => SIGNALS.forEach((signal) => process.once(signal, resolve)))
  const host = await startOrFind(args, installation)
  if ('windowUrl' in host) {
    console.log(`${TITLE} is already running at ${host.url}`)
    await show(host.windowUrl, args)
    return
  }
  console.log(`${TITLE} is running at ${host.url}`)
  const showing = show(host.newWindowUrl(), args)
  await Promise.race([host.unneeded, interrupted])
  await host.close()
  ;(await showing)?.close()
}
