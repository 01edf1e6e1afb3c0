import type { Foundation } from '../foundation'
import { keyOf, type PlayableRef } from '../model/refs'
import { collect } from '../async/interruptible-work'
import type { RunInSlices } from '../time/slicer'
import type { UsedItem } from './used-items'
import { carryOver, moveOf } from './carry-over'
import { placeDisplacedEntries } from './displaced-playlist-entries'
import { createCandidateIndex, findMatch } from './find-match'
import type { Identity } from './identity'
import { createItemLookup, type ItemLookup } from './item-lookup'
import type { RestoreServices } from './services'
import type { RestoreTables } from './tables'

interface Sought {
  ref: PlayableRef
  identity: Identity
}

/** Finds the items that the active account's libraries now hold under other ids, and carries over to them. */
export function createMoveFollower(
  { store }: Foundation,
  services: RestoreServices,
  tables: RestoreTables,
  inSlices: RunInSlices,
) {
  const { libraries, progress } = services
  const { moves, identities } = tables
  const indexCandidates = createCandidateIndex()

  /** By what is in memory, which the server has yet to confirm. An episode's show may not be. */
  function presenceOf(ref: PlayableRef): 'present' | 'absent' | 'unknown' {
    const item = libraries.summary(ref)
    if (!item || item.unplayable === 'missing') return 'absent'
    if (item.unplayable) return 'unknown'
    if (!ref.episodeId) return 'present'
    const episodes = libraries.details.inMemory(ref)?.episodes
    return !episodes ? 'unknown' : episodes.some(({ id }) => id === ref.episodeId) ? 'present' : 'absent'
  }

  function soughtOf(accountId: string, { ref }: UsedItem): Sought | null {
    const identity = identities.get(ref)
    const move = moves.get(keyOf(ref))
    // A question that a replaced account left open can no longer be answered.
    const isDealtWith = move?.state === 'done' || move?.to.accountId === accountId
    return identity && !isDealtWith && presenceOf(ref) === 'absent' ? { ref, identity } : null
  }

  async function seek(accountId: string, sought: Sought[], lookup: ItemLookup) {
    const listings = libraries.catalogues.get().flatMap(({ listing }) => listing.get() ?? [])
    // While a first copy is under way, what looks like the only match may not be.
    const items = listings.filter(({ complete }) => complete).map((listing) => listing.items)
    const wanted = sought.map(({ identity }) => identity)
    const candidatesFor = await inSlices(indexCandidates(wanted, items))
    for (const { ref, identity } of sought) {
      const match = await findMatch(identity, candidatesFor(identity), accountId, libraries.details)
      if (!match || keyOf(match.found) === keyOf(ref)) continue
      if (ref.accountId === accountId && !(await lookup.hasLeft(ref))) continue
      const target = await lookup.target(match.found)
      if (!target) continue
      if (match.isCertain) store.transaction(() => carryOver(services, tables, ref, target))
      else moves.set(keyOf(ref), moveOf(ref, target, 'proposed'))
    }
  }

  async function updateMoves(accountId: string, lookup: ItemLookup) {
    for (const { from, to, state } of moves.all().filter((move) => move.to.accountId === accountId)) {
      if (presenceOf(from) === 'present' && (await lookup.target(from))) moves.remove(keyOf(from))
      else if (state === 'accepted' || (state === 'proposed' && presenceOf(to) === 'absent')) {
        const target = await lookup.target(to)
        if (!target) moves.remove(keyOf(from))
        else if (state === 'accepted') store.transaction(() => carryOver(services, tables, from, target))
      }
    }
  }

  /** An item that was deleted and is back under its old id, from a backup, may be back without its record. */
  async function resendForReturnedItems(usedItems: UsedItem[], lookup: ItemLookup) {
    const isReturned = ({ ref }: UsedItem) =>
      progress.isOnlyHere(ref) && presenceOf(ref) === 'present' ? ref : null
    for (const ref of await inSlices(collect(usedItems, isReturned))) {
      if (await lookup.target(ref)) progress.sendAgain(ref)
    }
  }

  /** The items may include those of an account that this one has replaced. */
  return async function followMoves(accountId: string, usedItems: UsedItem[]) {
    const lookup = createItemLookup(libraries)
    await updateMoves(accountId, lookup)
    await resendForReturnedItems(usedItems, lookup)
    const sought = await inSlices(collect(usedItems, (held) => soughtOf(accountId, held)))
    if (sought.length > 0) await seek(accountId, sought, lookup)
    store.transaction(() => placeDisplacedEntries(services.playlists, tables))
  }
}
