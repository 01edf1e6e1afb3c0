import type { Details } from '../catalogue/contract'
import type { ItemSummary } from '../model/item'
import type { PlayableRef } from '../model/refs'
import { each, type Work } from '../async/interruptible-work'
import type { Identity } from './identity'
import { indexKeysOf, matchBook, matchEpisode, matchShows, searchKeysOf, type Match } from './match'

type Items = readonly ItemSummary[]

/**
 * Keeps the few items of the libraries that could match. A deleted book is sought for good,
 * so a library is gone through again only when it has changed or something else is sought.
 */
export function createCandidateIndex() {
  const indexes = new WeakMap<Items, Map<string, ItemSummary[]>>()

  return function* indexCandidates(
    wanted: Identity[],
    libraries: Items[],
  ): Work<(known: Identity) => ItemSummary[]> {
    const keys = new Set<string>()
    yield* each(wanted, (known) => searchKeysOf(known).forEach((key) => keys.add(key)))
    for (const items of libraries) {
      if ([...keys].every((key) => indexes.get(items)?.has(key))) continue
      const byKey = new Map([...keys].map((key): [string, ItemSummary[]] => [key, []]))
      yield* each(items, (item) => indexKeysOf(item).forEach((key) => byKey.get(key)?.push(item)))
      indexes.set(items, byKey)
    }
    const itemsUnder = (key: string) => libraries.flatMap((items) => indexes.get(items)?.get(key) ?? [])
    return (known) => [...new Set(searchKeysOf(known).flatMap(itemsUnder))]
  }
}

export async function findMatch(
  known: Identity,
  candidates: ItemSummary[],
  accountId: string,
  details: Pick<Details, 'get'>,
): Promise<Match<PlayableRef> | null> {
  if (!known.episode) {
    const match = matchBook(known, candidates)
    return match && { ...match, found: { accountId, itemId: match.found.id, episodeId: null } }
  }
  const matches: Match<PlayableRef>[] = []
  for (const { id: itemId } of matchShows(known, candidates)) {
    const match = matchEpisode(known, (await details.get({ accountId, itemId })).episodes)
    if (match) matches.push({ ...match, found: { accountId, itemId, episodeId: match.found.id } })
  }
  const [first, second] = matches.sort((a, b) => Number(b.isCertain) - Number(a.isCertain))
  return first ? { ...first, isCertain: first.isCertain && !second?.isCertain } : null
}
