import type { Foundation } from '../foundation'
import type { Library } from '../model/item'
import type { Unsubscribe } from '../async/emitter'
import { oneAtATime } from '../async/one-at-a-time'
import type { RunInSlices } from '../time/slicer'
import type { AccountLibraries } from './account-libraries'
import { CHECK_INTERVAL_MS, type Demand } from './copy/copy-policy'
import type { UpdatableDetails } from './details/create-details'
import { followLiveChanges } from './live-changes'
import { rateLimited } from '../time/rate-limit'

/** The saved Home is drawn first, so that starting takes the same time at any size. */
const AFTER_START_MS = 700
/** A flaky link comes back many times a minute, and a library seldom changes in between. */
const AFTER_RECONNECTING = { count: 3, withinMs: 3 * 60_000 }
/** A failed refresh is made good sooner, but one request that always breaks must not keep it going round. */
const AFTER_FAILING = { count: 5, withinMs: 60_000 }

interface Parts {
  libraries: AccountLibraries
  details: UpdatableDetails
  inSlices: RunInSlices
  selected(): Library | null
}

export async function refreshLibrary(
  { ports }: Foundation,
  libraries: AccountLibraries,
  library: Library,
  demand: Demand,
) {
  const catalogue = libraries.catalogueOf(library.id)
  await catalogue.refresh(demand)
  // Collections come with every book in full, so on cellular they wait until they are wanted.
  const mayFetch = demand === 'asked' || ports.device.connection.get() !== 'cellular'
  if (library.mediaType === 'book' && mayFetch && !catalogue.status.get().failure)
    await catalogue.refreshCollections()
}

/** Refreshes the active account's libraries at the start, and whenever changes may have been missed. */
export function refreshLibrariesWhenDue(
  base: Foundation,
  { libraries, details, inSlices, selected }: Parts,
): Unsubscribe {
  const { device } = base.ports

  const refreshAll = oneAtATime(async () => {
    await libraries.refreshList()
    if (libraries.isClosed() || libraries.status.get().failure) return
    const first = selected()
    if (first) await refreshLibrary(base, libraries, first, 'in-use')
    for (const library of libraries.list.get()) {
      if (library.id !== first?.id) await refreshLibrary(base, libraries, library, 'speculative')
    }
  })
  let cancelFollowUp = () => {}

  /** A large library that was checked lately is spared now, so what it missed is looked for once that is due. */
  function catchUp() {
    void refreshAll()
    cancelFollowUp()
    cancelFollowUp = base.scheduler.after(CHECK_INTERVAL_MS, () => {
      if (device.inForeground.get()) void refreshAll()
    })
  }
  const limitedCatchUp = rateLimited(base, AFTER_RECONNECTING, catchUp)
  const limitedRetry = rateLimited(base, AFTER_FAILING, catchUp)

  function onReconnected() {
    const statuses = [libraries.status, ...libraries.all().map(({ status }) => status)]
    if (statuses.some((status) => status.get().failure)) limitedRetry.ask()
    else limitedCatchUp.ask()
  }

  async function start() {
    await libraries.loaded
    if (libraries.status.get().known) await base.scheduler.sleep(AFTER_START_MS)
    if (libraries.isClosed()) return
    catchUp()
    await libraries.find(selected()?.id)?.load()
    for (const catalogue of libraries.all()) await catalogue.load()
  }

  void start()
  const stops = [
    () => cancelFollowUp(),
    followLiveChanges(base, { libraries, details, inSlices, catchUp, onReconnected }),
    limitedCatchUp.cancel,
    limitedRetry.cancel,
    libraries.connection.status.listen((status) => status === 'online' && onReconnected()),
    device.inForeground.listen((inFront) => inFront && catchUp()),
    device.connection.listen((type, before) => type === 'unmetered' && before === 'cellular' && catchUp()),
  ]
  return () => stops.forEach((stop) => stop())
}
