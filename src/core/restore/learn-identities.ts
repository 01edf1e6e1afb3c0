import type { Foundation } from '../foundation'
import type { Episode, ItemDetail, ItemSummary } from '../model/item'
import { itemKeyOf, keyOf, type PlayableRef } from '../model/refs'
import { each, type Work } from '../async/interruptible-work'
import type { RunInSlices } from '../time/slicer'
import type { UsedItem } from './used-items'
import { identityOf, identityOfEntry } from './identity'
import type { SavedIdentities } from './saved-identities'
import type { RestoreServices } from './services'

/** Saves what each item is while that is still known: the library's copy forgets an item when the server does. */
export function createIdentityLearner(
  { ports }: Foundation,
  { accounts, items, libraries, downloads, episodes }: RestoreServices,
  identities: SavedIdentities,
  inSlices: RunInSlices,
) {
  const lastSources = new Map<string, ItemSummary | Episode>()
  const triedShowKeys = new Set<string>()
  const episodeIndexes = new WeakMap<ItemDetail, Map<string, Episode>>()

  function episodeIn(show: ItemDetail | null, episodeId: string) {
    if (!show) return undefined
    const index = episodeIndexes.get(show) ?? new Map(show.episodes.map((episode) => [episode.id, episode]))
    episodeIndexes.set(show, index)
    return index.get(episodeId)
  }

  function learn({ ref, entry }: UsedItem, nowMs: number, show = libraries.details.inMemory(ref)) {
    const item = items.summary(ref) ?? show
    const episode = ref.episodeId
      ? (episodeIn(show, ref.episodeId) ??
        episodes.known(ref)?.episode ??
        episodeIn(downloads.savedDetails(ref), ref.episodeId))
      : null
    if (item && episode !== undefined) {
      // The server may empty an item whose files are missing.
      const isEmptied = item.unplayable !== null && identities.get(ref) !== undefined
      if (isEmptied || lastSources.get(keyOf(ref)) === (episode ?? item)) return
      lastSources.set(keyOf(ref), episode ?? item)
      identities.set(ref, identityOf(item, episode, nowMs))
    } else if (entry && !identities.get(ref)) identities.set(ref, identityOfEntry(entry, nowMs))
  }

  function* learnAll(usedItems: UsedItem[], nowMs: number, show?: ItemDetail): Work<void> {
    yield* each(usedItems, (used) => learn(used, nowMs, show))
    yield* identities.save()
  }

  const needsShow = (ref: PlayableRef) =>
    ref.episodeId !== null && !triedShowKeys.has(itemKeyOf(ref)) && !identities.get(ref)

  const nowMsOf = (accountId: string) => accounts.connection(accountId).serverNowMs()

  return {
    learnFromMemory: (accountId: string, usedItems: UsedItem[]) =>
      inSlices(learnAll(usedItems, nowMsOf(accountId))),

    /** Episodes finished on other devices are named only in their show's details. */
    async learnFromShows(accountId: string, usedItems: UsedItem[]) {
      for (const { ref } of usedItems) {
        if (ports.device.connection.get() !== 'unmetered' || !needsShow(ref)) continue
        triedShowKeys.add(itemKeyOf(ref))
        const show = await libraries.details.get(ref).catch(() => null)
        const ofShow = usedItems.filter((other) => other.ref.itemId === ref.itemId)
        if (show) await inSlices(learnAll(ofShow, nowMsOf(accountId), show))
      }
    },
  }
}
