import { computed, type ReadableAtom } from 'nanostores'
import type { Connection } from '../api/connection'
import { createHttp } from '../api/http'
import type { Foundation } from '../foundation'
import type { Account, AccountRecord } from '../model/account'
import type { Table } from '../store/table'
import { waitAtMost } from '../time/wait-at-most'
import { schedulerUntil } from '../time/until-aborted'
import { createCredentials } from './credentials'
import { createDemoSecretStorage } from './demo'
import { keepConnected } from './keep-connected'
import { createKnownCovers } from './known-covers'
import { createRequests } from './requests'
import { createRevocation } from './revocation'
import { createRoute } from './route'
import { createSecretStorage } from './secret-storage'
import type { ServerClock } from './server-clock'
import { createSignInRecovery } from './sign-in-recovery'
import { createTokenRefresh } from './token-refresh'

interface Context {
  table: Table<Account>
  clock: ServerClock
  isActive: ReadableAtom<boolean>
  isResting: ReadableAtom<boolean>
}

/** A connection with the controls that only the list of accounts and signing in may use. */
export type ManagedConnection = ReturnType<typeof createConnection>

const REFRESH_WAIT_MS = 3_000
const ITEM_EVENTS = ['item_added', 'items_added', 'item_updated', 'items_updated', 'item_removed']
const ignore = () => {}

/** Wires up everything that runs for one saved account. */
export function createConnection(
  app: Foundation,
  { table, clock, isActive, isResting }: Context,
  saved: Account,
) {
  const { id } = saved
  const removal = new AbortController()
  const { signal } = removal
  const base = { ...app, scheduler: schedulerUntil(signal, app.scheduler) }
  const http = createHttp(app, signal)
  let lastRow = saved
  const account: AccountRecord = {
    get: () => (lastRow = table.get(id) ?? lastRow),
    update: (change) => table.update(id, change),
  }

  const storage =
    saved.method === 'demo' ? createDemoSecretStorage(base, http, account) : createSecretStorage(base, id)
  const credentials = createCredentials(base, account, storage)
  const route = createRoute(base, http, account, credentials)
  const tokenRefresh = createTokenRefresh(base, { account, credentials, route }, clock)
  const revocation = createRevocation(base, { account, credentials, storage, isResting })
  const parts = { account, route, tokenRefresh, clock }
  const watch = keepConnected(base, { ...parts, isActive, isResting })
  const { reachability, status, onLive } = watch
  const requests = createRequests(base, { ...parts, http, reachability, located: watch.located, signal })
  const covers = createKnownCovers(base, {
    account,
    request: requests.request,
    sendWithoutToken: route.sendWithoutToken,
  })
  const recoverSignIn = createSignInRecovery(base.scheduler, account, async () => {
    await tokenRefresh.run()
    if (!account.get().signedOut) reachability.found()
  })

  /** Reads the secrets and puts them on the route. Never rejects. */
  const unlock = () => credentials.load().then(route.apply).catch(reachability.missed)

  function onChanged() {
    watch.update()
    recoverSignIn()
    if (status.get() === 'online' && route.signedInAt.get() !== null) covers.refreshIfDue()
  }

  const { device, network } = app.ports
  const revokeIfOwed = () => void revocation.settle()
  const stops = [
    watch.stop,
    table.watch(id, onChanged),
    status.listen(onChanged),
    route.version.listen(onChanged),
    isActive.listen((is) => is && void unlock()),
    device.connection.listen(revokeIfOwed),
    device.inForeground.listen((isInFront) => isInFront && revokeIfOwed()),
    ...ITEM_EVENTS.map((event) => onLive(event, covers.itemsChanged)),
  ]
  revokeIfOwed()
  recoverSignIn()

  const connection: Connection = {
    ...requests,
    accountId: id,
    signal,
    status,
    probeIfAway: watch.probeIfAway,
    probeOftenWhile: watch.probeOftenWhile,
    media: (path) => network.media(id, path),
    routeVersion: route.version,
    serverNowMs: clock.nowMs,
    onLive,
  }

  return {
    connection,
    account,
    credentials,
    clock,
    unlock,
    customHeaders: computed(credentials.secrets, (secrets) => secrets?.headers ?? null),
    addressInUse: route.signedInAt,
    unprovenAddress: route.unproven,
    /** Sets the route from what is known so far. Never rejects. */
    setRoute: () => route.apply().catch(ignore),
    async trustAddress(address: string) {
      await route.check(address, true).catch(ignore)
      await reachability.check().catch(ignore)
    },
    /** Saves the row that a sign-in or an edit has made, and starts over with it. */
    async restart(row: Account) {
      watch.startOver()
      table.set(id, (lastRow = row))
      await unlock()
      reachability.answered()
      onChanged()
      revokeIfOwed()
    },
    /** Resolves without waiting for the server. `told` is false when that must be left for later. */
    async signOut() {
      // Only the newest refresh token revokes anything.
      await waitAtMost(base.scheduler, REFRESH_WAIT_MS, tokenRefresh.settled())
      const secrets = await credentials.load().catch(() => null)
      if (secrets?.tokens?.refreshToken) await revocation.owe(secrets.tokens.refreshToken)
      account.update({ signedOut: true, signedOutBy: 'listener' })
      await credentials.setTokens(null)
      await route.apply().catch(ignore)
      return { told: revocation.settle().then((isSettled) => isSettled && secrets !== null) }
    },
    async close() {
      removal.abort()
      stops.forEach((stop) => stop())
      await Promise.all([revocation.abandon(), storage.writeHeaders([]), network.setRoute(id, null)])
    },
  }
}
