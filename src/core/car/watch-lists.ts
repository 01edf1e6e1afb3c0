import { computed } from 'nanostores'
import type { Unsubscribe } from '../async/emitter'
import { oneAtATime } from '../async/one-at-a-time'
import type { RunInSlices } from '../time/slicer'
import type { CarLists, CarServices } from './contract'
import { librariesOf, listsOf, NO_LISTS } from './lists'

const stopAll = (stops: Unsubscribe[]) => stops.forEach((stop) => stop())

export function watchLists(
  services: CarServices,
  inSlices: RunInSlices,
  listener: (lists: CarLists) => void,
): Unsubscribe {
  const { accounts, downloads, libraries, podcasts, progress, player, upNext } = services
  let isWatching = true
  let accountStops: Unsubscribe[] = []

  const update = oneAtATime(async () => {
    const accountId = accounts.activeId.get()
    const lists = accountId === null ? NO_LISTS : await inSlices(listsOf(services, accountId))
    if (isWatching && accountId === accounts.activeId.get()) listener(lists)
  })

  function followAccount(accountId: string | null): Unsubscribe[] {
    if (accountId === null) return []
    for (const catalogue of libraries.catalogues.get()) void catalogue.load()
    // A server counts as online until a request has failed.
    void services.sync.refresh(accountId)
    const shelves = librariesOf(services, 'podcast').map(({ id }) => podcasts.shelvesOf(accountId, id))
    return [
      accounts.connection(accountId).status.listen(update),
      ...shelves.flatMap((one) => [one.shelves.listen(update), one.follow()]),
    ]
  }

  const stops = [
    computed([accounts.activeId, libraries.list], (accountId) => ({ accountId })).subscribe(
      ({ accountId }) => {
        stopAll(accountStops)
        accountStops = followAccount(accountId)
        void update()
      },
    ),
    downloads.rows.watchAll(update),
    ...[libraries.catalogues, progress.listVersion, player.state, upNext.entries].map((source) =>
      source.listen(update),
    ),
  ]
  return () => {
    isWatching = false
    stopAll([...stops, ...accountStops])
  }
}
