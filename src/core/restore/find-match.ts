import { hasStatus } from '../api/errors'
import type { Libraries } from '../library/contract'
import type { ItemDetail, ItemSummary, Playable } from '../model/item'
import { playableOf } from '../model/playable'
import type { ItemRef, PlayableRef } from '../model/refs'
import { each, type Work } from '../model/work'
import type { Identity } from './identity'
import { indexKeysOf, matchBook, matchEpisode, matchShows, searchKeysOf, type Match } from './match'

export interface Target {
  item: ItemDetail
  playable: Playable
}

/** The server's present word on items, each asked for once. */
export function createItemLookup({ details }: Libraries) {
  const answers = new Map<string, Promise<ItemDetail | 'gone' | 'hidden'>>()

  function ask(ref: ItemRef) {
    const refusal = (error: unknown) =>
      hasStatus(error, 404)
        ? ('gone' as const)
        : hasStatus(error, 403)
          ? ('hidden' as const)
          : Promise.reject(error)
    const answer = answers.get(ref.itemId) ?? details.refresh(ref).catch(refusal)
    answers.set(ref.itemId, answer)
    return answer
  }

  return {
    async item(ref: ItemRef): Promise<ItemDetail | null> {
      const answer = await ask(ref)
      return typeof answer === 'string' ? null : answer
    },
    async target(ref: PlayableRef): Promise<Target | null> {
      const item = await ask(ref)
      if (typeof item === 'string' || item.unplayable) return null
      const playable = playableOf(item, ref)
      return playable && { item, playable }
    },
    /** An item that is only hidden from the account has not moved. */
    async hasLeft(ref: PlayableRef): Promise<boolean> {
      const item = await ask(ref)
      if (typeof item === 'string') return item === 'gone'
      return item.unplayable === 'missing' || playableOf(item, ref) === null
    },
  }
}

export type ItemLookup = ReturnType<typeof createItemLookup>

/** One pass over the libraries, which keeps the few items that could match. */
export function* indexCandidates(
  wanted: Identity[],
  libraries: (readonly ItemSummary[])[],
): Work<(known: Identity) => ItemSummary[]> {
  const byKey = new Map<string, ItemSummary[]>()
  yield* each(wanted, (known) => searchKeysOf(known).forEach((key) => byKey.set(key, [])))
  for (const items of libraries)
    yield* each(items, (item) => indexKeysOf(item).forEach((key) => byKey.get(key)?.push(item)))
  return (known) => [...new Set(searchKeysOf(known).flatMap((key) => byKey.get(key) ?? []))]
}

export async function findMatch(
  known: Identity,
  candidates: ItemSummary[],
  accountId: string,
  showOf: (ref: ItemRef) => Promise<ItemDetail | null>,
): Promise<Match<PlayableRef> | null> {
  if (!known.episode) {
    const match = matchBook(known, candidates)
    return match && { ...match, found: { accountId, itemId: match.found.id, episodeId: null } }
  }
  const matches: Match<PlayableRef>[] = []
  for (const { id: itemId } of matchShows(known, candidates)) {
    const match = matchEpisode(known, (await showOf({ accountId, itemId }))?.episodes ?? [])
    if (match) matches.push({ ...match, found: { accountId, itemId, episodeId: match.found.id } })
  }
  const [first, second] = matches.sort((a, b) => Number(b.isCertain) - Number(a.isCertain))
  return first ? { ...first, isCertain: first.isCertain && !second?.isCertain } : null
}
