import { test as base, expect } from '@playwright/test'
import {
  ACCOUNTS,
  DEMO_ACCOUNT,
  type RunningStandIn,
  startStandIn,
  type StartOptions,
} from '../../../demo-server'
import { type DesktopApp, type Login, signInThrough, startDesktopApp } from './desktop-app'
import { settleAfterClicks } from './settled-clicks'

export { expect }
export { expectSound, signInThrough, soundOf } from './desktop-app'

interface App extends DesktopApp {
  /** Opens the app, signs in through Add Server and waits for Home. */
  signIn(login?: Partial<Login>): Promise<void>
  /** The computer has no network, and the stand-in refuses connections. */
  goOffline(): Promise<void>
  goOnline(): Promise<void>
}

interface Fixtures {
  serverOptions: StartOptions
  /** A test with a library of its own is skipped on a real server, unless any library will do. */
  anyLibraryWillDo: boolean
  hasKeychain: boolean
  /** A stand-in of the test's own. A test that names it is skipped on a real server. */
  server: RunningStandIn
  standIn: RunningStandIn | null
  login: Login
  app: App
}

const { ABS_URL, ABS_USERNAME = 'listener', ABS_PASSWORD = 'listener' } = process.env

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  anyLibraryWillDo: [false, { option: true }],
  hasKeychain: [true, { option: true }],

  async standIn({ serverOptions, anyLibraryWillDo }, use, testInfo) {
    testInfo.skip(Boolean(ABS_URL && serverOptions.library) && !anyLibraryWillDo, 'It names its own books.')
    const standIn = ABS_URL ? null : await startStandIn(serverOptions)
    await use(standIn)
    await standIn?.close()
  },

  async server({ standIn }, use, testInfo) {
    if (standIn) await use(standIn)
    else testInfo.skip(true, 'It steers the stand-in server.')
  },

  async login({ standIn, serverOptions }, use) {
    const account = serverOptions.library === 'demo' ? DEMO_ACCOUNT : ACCOUNTS.listener
    const real = { address: ABS_URL ?? '', username: ABS_USERNAME, password: ABS_PASSWORD }
    await use(standIn ? { address: standIn.url, ...account } : real)
  },

  async app({ page, standIn, login, hasKeychain }, use) {
    settleAfterClicks(page)
    const errors: Error[] = []
    page.on('pageerror', (error) => errors.push(error))
    const app = await startDesktopApp(page, hasKeychain)
    await use({
      ...app,
      async signIn(other) {
        await app.open()
        await signInThrough(page, { ...login, ...other })
      },
      async goOffline() {
        await standIn?.stop()
        await app.setOnline(false)
      },
      async goOnline() {
        await standIn?.resume()
        await app.setOnline(true)
      },
    })
    await app.close()
    expect(errors, 'uncaught errors in the page').toEqual([])
  },
})
