import { atom, type ReadableAtom } from 'nanostores'
import { readUserProfile } from '../api/auth'
import type { Connection, ConnectionStatus } from '../api/connection'
import { isOutage } from '../api/errors'
import { createHttp, type Http } from '../api/http'
import type { Foundation } from '../foundation'
import { createLive } from '../live/create-live'
import type { Table } from '../store/table'
import { schedulerUntil } from '../time/until-aborted'
import type { Account, AccountRecord } from './account'
import { createDemoVault } from './demo'
import { createKeyring, type Keyring } from './keyring'
import { createLine } from './line'
import { createReachability } from './reachability'
import { createRenewal } from './renewal'
import { createRequests } from './requests'
import { createRevocation } from './revocation'
import type { ServerClock } from './server-clock'
import { atMost } from './steps'
import { createVault } from './vault'

interface SessionContext {
  http: Http
  table: Table<Account>
  clockOf(accountId: string): ServerClock
  activeId: ReadableAtom<string | null>
  listening: ReadableAtom<boolean>
}

/** Everything that runs for one saved account. */
export interface Session {
  connection: Connection
  account: AccountRecord
  keyring: Keyring
  answers(): Promise<boolean>
  /** Sets the route from what is known so far. Never rejects. */
  route(): Promise<void>
  /** Reads the secrets and puts them on the route. Never rejects. */
  unlock(): Promise<void>
  /** Saves the row that a sign-in or an edit has made, and starts over with it. */
  restart(row: Account): Promise<void>
  /** Resolves without waiting for the server. `told` is false when that must be left for later. */
  signOut(): Promise<{ told: Promise<boolean> }>
  close(): Promise<void>
}

const REFRESH_WAIT_MS = 3_000

export function createSession(app: Foundation, context: SessionContext, saved: Account): Session {
  const removal = new AbortController()
  const base = { ...app, scheduler: schedulerUntil(removal.signal, app.scheduler) }
  const http = createHttp(app, removal.signal)
  const { device, network } = base.ports
  const { table, activeId, listening } = context
  const { id } = saved
  let lastRow = saved
  const account: AccountRecord = {
    get: () => (lastRow = table.get(id) ?? lastRow),
    update: (change) => table.update(id, change),
  }
  const ignore = () => {}
  const isResting = () => device.platform !== 'desktop' && !device.inForeground.get() && !listening.get()
  const isSignedIn = () => table.get(id)?.signedOut === false

  const clock = context.clockOf(id)
  const vault = saved.method === 'demo' ? createDemoVault(base, http, account) : createVault(base, id)
  const keyring = createKeyring(base, account, vault)
  const line = createLine(base, http, account, keyring)
  const renewal = createRenewal(base, { account, keyring, line, clock })
  const revocation = createRevocation(base, { account, http: context.http, keyring, vault, isResting })
  void revocation.settle()
  const reachability = createReachability(base, {
    name: `server ${id.slice(0, 8)}`,
    isWanted: isSignedIn,
    isResting,
    async probe() {
      const { status, reply } = await line.locate()
      if (isSignedIn() && account.get().secondUrl === null) clock.observe(reply)
      if (status.serverVersion) account.update({ serverVersion: status.serverVersion })
      // An address that answers is of no use while a spent token can be renewed only at the other one.
      await renewal.token().catch((error) => (isOutage(error) ? Promise.reject(error) : undefined))
    },
  })
  const lookAgain = () => (isSignedIn() ? reachability.check().catch(ignore) : Promise.resolve())
  const live = createLive(base, {
    routeId: id,
    // The server's socket refuses API keys.
    hasSocket: () => account.get().method !== 'api-key',
    token: async (renew) => (renew ? renewal.replace(await renewal.token()) : renewal.token()),
    onBroken: () => void lookAgain(),
  })

  let search: Promise<void> | null = null
  const located = () => (account.get().secondUrl === null ? Promise.resolve() : (search ??= lookAgain()))
  const status = atom<ConnectionStatus>(saved.signedOut ? 'signed-out' : 'online')
  let isRouted = false

  function reflect() {
    status.set(isSignedIn() ? reachability.state.get() : 'signed-out')
    if (!isSignedIn()) reachability.stop()
    const isInUse = activeId.get() === id && !isResting()
    live.follow(isRouted && isInUse && status.get() === 'online' ? line.address() : null)
  }

  async function unlock() {
    try {
      await keyring.load()
      await line.apply()
      isRouted = true
      reflect()
    } catch (error) {
      reachability.missed(error)
    }
  }

  function onSurroundingsChanged() {
    void revocation.settle()
    line.reconsider()
    search = null
    if (activeId.get() === id || status.get() !== 'online') search = lookAgain()
  }

  const stoppers = [
    table.watch(id, reflect),
    reachability.state.listen(reflect),
    line.version.listen(() => {
      isRouted = keyring.keys.get() !== null
      reflect()
    }),
    listening.listen(reflect),
    activeId.listen((active) => (active === id ? void unlock() : reflect())),
    device.connection.listen(() => {
      onSurroundingsChanged()
      // A socket on the old network would take most of a minute to notice that it is dead.
      live.follow(null)
      reflect()
    }),
    device.inForeground.listen((inFront) => {
      if (inFront && (status.get() !== 'online' || account.get().secondUrl !== null)) onSurroundingsChanged()
      reflect()
    }),
    live.on('user_updated', (payload) => {
      // An admin also hears about the users that they edit.
      const profile = readUserProfile(payload)
      if (profile?.userId === account.get().userId) account.update(profile)
    }),
  ]

  return {
    connection: {
      accountId: id,
      signal: removal.signal,
      status,
      ...createRequests(base, {
        account,
        http,
        line,
        renewal,
        reachability,
        clock,
        located,
        signal: removal.signal,
      }),
      media: (path) => network.media(id, path),
      routeVersion: line.version,
      serverNowMs: clock.nowMs,
      onLive: live.on,
    },
    account,
    keyring,
    answers: () =>
      line.locate().then(
        () => true,
        () => false,
      ),
    route: () => line.apply().catch(ignore),
    unlock,
    async restart(row) {
      line.reconsider()
      search = null
      isRouted = false
      lastRow = row
      table.set(id, row)
      reflect()
      await unlock()
      reachability.answered()
      void revocation.settle()
    },
    async signOut() {
      // Only the newest refresh token revokes anything.
      await atMost(base, REFRESH_WAIT_MS, renewal.settled())
      const keys = await keyring.load().catch(() => null)
      if (keys?.tokens?.refreshToken) await revocation.owe(keys.tokens.refreshToken)
      await keyring.signOut()
      await line.apply().catch(ignore)
      return { told: revocation.settle().then((isSettled) => isSettled && keys !== null) }
    },
    async close() {
      removal.abort()
      reflect()
      stoppers.forEach((stop) => stop())
      await Promise.all([revocation.abandon(), vault.writeHeaders([]), network.setRoute(id, null)])
    },
  }
}
