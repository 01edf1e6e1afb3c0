import { fold } from '@/core/model/text'
import { createWorld } from '../fakes/world'

export const DAY_MS = 86_400_000
export const HOUR_SEC = 3600
export const idsOf = (items) => items.map(({ id }) => id)

/** A signed-in device that has copied this library. */
export async function browsing(library, serverOptions = {}) {
  const world = createWorld({ library, ...serverOptions })
  const device = await world.device()
  await world.wait(1)
  const { accountId } = device.ref('')
  const libraryId = world.control.libraryIds.book
  const listing = () => device.core.libraries.catalogue(libraryId).listing.get()
  return {
    world,
    device,
    accountId,
    libraryId,
    listing,
    group: (kind, name) => listing().groups[kind].get(fold(name)),
    async finish(itemId, daysAgo = 0) {
      const atMs = world.time.nowMs() - daysAgo * DAY_MS
      world.control.setProgress(itemId, { isFinished: true, finishedAt: atMs, lastUpdate: atMs })
      await world.until(device.core.sync.refresh(accountId))
      await world.wait(1)
    },
    async restart({ offline = false } = {}) {
      if (offline) device.setConnection('none')
      await device.core.storage.flush()
      await device.restart()
      await world.wait(1)
    },
  }
}
