import { atom, type ReadableAtom } from 'nanostores'
import { readUserProfile } from '../api/auth'
import type { Connection, ConnectionStatus } from '../api/connection'
import { isOutage } from '../api/errors'
import { createHttp, type Http } from '../api/http'
import type { Foundation } from '../foundation'
import { createLiveEvents } from './live-events'
import type { Table } from '../store/table'
import { schedulerUntil } from '../time/until-aborted'
import type { Account, AccountRecord } from '../model/account'
import { createDemoSecretStorage } from './demo'
import { createCredentials, type Credentials } from './credentials'
import { createRoute } from './route'
import { createReachability } from './reachability'
import { createTokenRefresh } from './token-refresh'
import { createRequests } from './requests'
import { createRevocation } from './revocation'
import type { ServerClock } from './server-clock'
import { atMost } from '../accounts/account-hooks'
import { createSecretStorage } from './secret-storage'

interface ConnectionContext {
  http: Http
  table: Table<Account>
  clockOf(accountId: string): ServerClock
  activeId: ReadableAtom<string | null>
  listening: ReadableAtom<boolean>
}

/** Everything that runs for one saved account. */
export interface ManagedConnection {
  connection: Connection
  account: AccountRecord
  credentials: Credentials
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

export function createConnection(
  app: Foundation,
  context: ConnectionContext,
  saved: Account,
): ManagedConnection {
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
  const secretStorage =
    saved.method === 'demo' ? createDemoSecretStorage(base, http, account) : createSecretStorage(base, id)
  const credentials = createCredentials(base, account, secretStorage)
  const route = createRoute(base, http, account, credentials)
  const tokenRefresh = createTokenRefresh(base, { account, credentials, route, clock })
  const revocation = createRevocation(base, {
    account,
    http: context.http,
    credentials,
    secretStorage,
    isResting,
  })
  void revocation.settle()
  const reachability = createReachability(base, {
    name: `server ${id.slice(0, 8)}`,
    isWanted: isSignedIn,
    isResting,
    async probe() {
      const { status, reply } = await route.locate()
      if (isSignedIn() && account.get().secondUrl === null) clock.observe(reply)
      if (status.serverVersion) account.update({ serverVersion: status.serverVersion })
      // An address that answers is of no use while a spent token can be renewed only at the other one.
      await tokenRefresh.token().catch((error) => (isOutage(error) ? Promise.reject(error) : undefined))
    },
  })
  const lookAgain = () => (isSignedIn() ? reachability.check().catch(ignore) : Promise.resolve())
  const live = createLiveEvents(base, {
    routeId: id,
    // The server's socket refuses API keys.
    hasSocket: () => account.get().method !== 'api-key',
    token: async (renew) => (renew ? tokenRefresh.replace(await tokenRefresh.token()) : tokenRefresh.token()),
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
    live.follow(isRouted && isInUse && status.get() === 'online' ? route.address() : null)
  }

  async function unlock() {
    try {
      await credentials.load()
      await route.apply()
      isRouted = true
      reflect()
    } catch (error) {
      reachability.missed(error)
    }
  }

  function onSurroundingsChanged() {
    void revocation.settle()
    route.reconsider()
    search = null
    if (activeId.get() === id || status.get() !== 'online') search = lookAgain()
  }

  const stoppers = [
    table.watch(id, reflect),
    reachability.state.listen(reflect),
    route.version.listen(() => {
      isRouted = credentials.keys.get() !== null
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
        route,
        tokenRefresh,
        reachability,
        clock,
        located,
        signal: removal.signal,
      }),
      media: (path) => network.media(id, path),
      routeVersion: route.version,
      serverNowMs: clock.nowMs,
      onLive: live.on,
    },
    account,
    credentials,
    answers: () =>
      route.locate().then(
        () => true,
        () => false,
      ),
    route: () => route.apply().catch(ignore),
    unlock,
    async restart(row) {
      route.reconsider()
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
      await atMost(base, REFRESH_WAIT_MS, tokenRefresh.settled())
      const keys = await credentials.load().catch(() => null)
      if (keys?.tokens?.refreshToken) await revocation.owe(keys.tokens.refreshToken)
      await credentials.signOut()
      await route.apply().catch(ignore)
      return { told: revocation.settle().then((isSettled) => isSettled && keys !== null) }
    },
    async close() {
      removal.abort()
      reflect()
      stoppers.forEach((stop) => stop())
      await Promise.all([revocation.abandon(), secretStorage.writeHeaders([]), network.setRoute(id, null)])
    },
  }
}
