import { atom, type ReadableAtom } from 'nanostores'
import { readUserProfile } from '../api/auth'
import type { ConnectionStatus } from '../api/connection'
import { isOutage } from '../api/errors'
import type { Foundation } from '../foundation'
import type { AccountRecord } from '../model/account'
import { createLiveEvents } from './live-events'
import { createReachability } from './reachability'
import type { AccountRoute } from './route'
import type { ServerClock } from './server-clock'
import type { TokenRefresh } from './token-refresh'

interface Parts {
  account: AccountRecord
  route: AccountRoute
  tokenRefresh: TokenRefresh
  clock: ServerClock
  isActive: ReadableAtom<boolean>
  /** A phone in a pocket, with nothing playing. */
  isResting: ReadableAtom<boolean>
}

/** Knows whether the server is there, looks for it again when the surroundings change, and holds its socket. */
export function keepConnected(base: Foundation, parts: Parts) {
  const { account, route, tokenRefresh, clock, isActive, isResting } = parts
  const { device } = base.ports
  const { id } = account.get()
  const ignore = () => {}
  const isSignedIn = () => !account.get().signedOut
  const hasTwoAddresses = () => account.get().secondUrl !== null
  const status = atom<ConnectionStatus>(isSignedIn() ? 'online' : 'signed-out')
  const waiters: ReadableAtom<boolean>[] = []
  let search: Promise<void> | null = null

  const reachability = createReachability(base, {
    name: `server ${id.slice(0, 8)}`,
    isWanted: isSignedIn,
    isResting: () => isResting.get(),
    isAwaited: () => waiters.some((isWaiting) => isWaiting.get()),
    async probe() {
      const found = await route.locate()
      if (isSignedIn() && !hasTwoAddresses()) clock.observe(found.reply)
      if (found.status.serverVersion) account.update({ serverVersion: found.status.serverVersion })
      // An address that answers is of no use while a spent token cannot be refreshed.
      await tokenRefresh.token().catch((error) => (isOutage(error) ? Promise.reject(error) : undefined))
    },
  })

  async function lookAgain() {
    reachability.shortenGaps()
    if (isSignedIn()) await reachability.check().catch(ignore)
  }

  const live = createLiveEvents(base, {
    routeId: id,
    // The server's socket refuses API keys.
    hasSocket: () => account.get().method !== 'api-key',
    prepare: route.prepare,
    token: async (wasRefused) =>
      wasRefused ? tokenRefresh.replace(await tokenRefresh.token()) : tokenRefresh.token(),
    onBroken() {
      route.doubt()
      void lookAgain()
    },
  })

  function update() {
    status.set(isSignedIn() ? reachability.state.get() : 'signed-out')
    if (!isSignedIn()) reachability.stop()
    const isWanted = isActive.get() && !isResting.get() && status.get() === 'online'
    live.follow(isWanted ? route.signedInAt.get() : null)
  }

  function reconsider() {
    route.reconsider()
    search = isActive.get() || status.get() !== 'online' ? lookAgain() : null
  }

  function onNetworkChanged() {
    route.networkChanged()
    route.apply().catch(ignore)
    reconsider()
    // A socket on the old network would take most of a minute to notice that it is dead.
    live.follow(null)
    update()
  }

  const stops = [
    ...[reachability.state, route.signedInAt, isActive, isResting].map((each) => each.listen(update)),
    device.connection.listen(onNetworkChanged),
    device.networkId.listen(onNetworkChanged),
    device.inForeground.listen((isInFront) => {
      if (!isInFront) return
      route.doubt()
      if (status.get() !== 'online' || hasTwoAddresses()) reconsider()
    }),
    live.on('user_updated', (payload) => {
      // An admin also hears about the users that they edit.
      const profile = readUserProfile(payload)
      if (profile?.userId === account.get().userId) account.update(profile)
    }),
  ]

  return {
    status,
    reachability,
    onLive: live.on,
    probeIfAway: () => void (status.get() !== 'online' && lookAgain()),
    probeOftenWhile(isWaiting: ReadableAtom<boolean>) {
      waiters.push(isWaiting)
      stops.push(isWaiting.subscribe((is) => is && reachability.reschedule()))
    },
    /** Call it when the account's row has changed. */
    update,
    /** Resolves once a search for the better address, if one is due, is over. */
    located: () => (hasTwoAddresses() ? (search ??= lookAgain()) : Promise.resolve()),
    /** After a sign-in or an edit, when the addresses and the socket's token may be others. */
    startOver() {
      route.reconsider()
      route.doubt()
      search = null
      live.follow(null)
    },
    stop() {
      stops.forEach((stop) => stop())
      live.follow(null)
    },
  }
}
