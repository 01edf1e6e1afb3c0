import { act } from '@testing-library/react-native'
import { createStandIn } from '../../../demo-server/stand-in'
import { ACCOUNTS, type StandInOptions } from '../../../demo-server/options'
import type { Core } from '@/core/create-core'
import { handset, type Link } from './handset'
import { mountRoutes } from './routes'
import { startRuntime } from './runtime'
import { killProcess, lock, playlist, setLink, unlock } from './system'
import { freezeTimers, pass, thawTimers } from './time'

export const SERVER_ADDRESS = 'https://books.test'

interface PhoneOptions extends StandInOptions {
  /** Who is signed in at the start. Null gives a fresh install. */
  user?: keyof typeof ACCOUNTS | null
  /** The first screen. Null mounts none, as when the system has closed the app's window. */
  url?: string | null
}

const LONGEST_WAIT_SEC = 60

/** The whole app on the simulated phone, with a stand-in server at `SERVER_ADDRESS`. */
export async function launchPhone({ user = 'listener', url = '/', ...serverOptions }: PhoneOptions = {}) {
  const servers = new Map()
  const addServer = (address: string, options: StandInOptions = {}) => {
    const server = createStandIn({ now: () => Date.now(), ...options })
    servers.set(new URL(address).origin, server)
    return server
  }
  const server = addServer(SERVER_ADDRESS, serverOptions)
  handset.server = {
    at: (uri: string) => servers.get(new URL(uri).origin),
    async fetch(uri: string, init: RequestInit) {
      const found = handset.server.at(uri)
      if (!found) throw Object.assign(new Error('fetch failed'), { cause: { code: 'ENOTFOUND' } })
      return found.fetch(uri, init)
    },
    control: { resetConnections: () => servers.forEach(({ control }) => control.resetConnections()) },
  }
  let app = null

  /** Does something, and lets what follows at once happen. */
  const perform = async (action: () => unknown, seconds = 0) => {
    await act(async () => {
      action()
      await pass(seconds)
    })
    await app?.layOut()
  }

  const phone = {
    core: (await startRuntime()) as Core,
    server,
    addServer,
    handset,
    wait: (seconds: number) => perform(() => {}, seconds),

    /** Calls the core, and lets time pass for as long as the call takes. */
    async run<Result>(action: (core: Core) => Result): Promise<Awaited<Result>> {
      let running
      let settled = false
      await perform(() => {
        running = Promise.resolve(action(phone.core))
        running.catch(() => {}).then(() => (settled = true))
      })
      await phone.until(() => settled)
      return running
    },
    async until(condition: () => unknown, limitSec = LONGEST_WAIT_SEC) {
      for (let waitedSec = 0; !condition(); waitedSec += 0.25) {
        if (waitedSec >= limitSec) throw new Error(`Not true after ${limitSec} s: ${condition}`)
        await phone.wait(0.25)
      }
    },
    async signIn(who: keyof typeof ACCOUNTS = 'listener', address = SERVER_ADDRESS) {
      const result = await phone.run((core) => core.accounts.signIn({ address, ...ACCOUNTS[who] }))
      if (result.outcome !== 'signed-in') throw new Error(`Not signed in: ${JSON.stringify(result)}`)
      return result.accountId
    },
    ref: (item: string, episode?: string) => ({
      accountId: phone.core.accounts.activeId.get(),
      itemId: server.control.itemId(item),
      episodeId: episode ? server.control.episodeId(item, episode) : null,
    }),

    async open(href: string) {
      if (app) return perform(() => app.navigate(href))
      app = await mountRoutes(href)
      await phone.wait(0)
    },
    pathname: (): string => app.pathname(),
    async closeWindow() {
      await app?.unmount()
      app = null
    },
    /** Kills the app without warning and starts it again. */
    async restart(href = url) {
      killProcess()
      await phone.closeWindow()
      phone.core = await startRuntime()
      await (href ? phone.open(href) : phone.wait(0))
    },

    setLink: (link: Link) => perform(() => setLink(link)),
    goOffline: () => phone.setLink('none'),
    goOnline: () => phone.setLink('wifi'),
    lock: () => perform(lock),
    unlock: () => perform(unlock),
    freezeTimers,
    thawTimers: () => perform(thawTimers),

    /** What comes out of the speaker. */
    sound: () => playlist().sound(),
    lockScreen: () => playlist().lockScreen,
    pressLockScreen: (button: string, seconds?: number) => perform(() => playlist().press(button, seconds)),
    /** Android only: ends the app, and has a headset's Play start it with no screen. */
    async pressPlayWhileEnded() {
      killProcess()
      await phone.closeWindow()
      await phone.lock()
      handset.process.isAwaitingApp = true
      const starting = startRuntime()
      void handset.process.headlessTasks.get('PlayButton')?.()()
      phone.core = await starting
      await phone.wait(0)
    },
    swipeFromRecents: () => phone.closeWindow().then(() => perform(() => (lock(), playlist().removeTask()))),
    startCall: () => perform(() => playlist().startCall()),
    endCall: () => perform(() => playlist().endCall()),
    unplugHeadphones: () => perform(() => playlist().unplug()),
  }

  if (user) await phone.signIn(user)
  if (url) await phone.open(url)
  return phone
}
