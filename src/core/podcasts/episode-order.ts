import type { Episode, ItemDetail } from '../model/item'
import { compareKeys, fold, sortKeyOf } from '../model/text'
import type { ShowPreference } from './show-preferences'

export type EpisodeOrder = 'newest' | 'oldest'

type Ordered = Pick<Episode, 'title' | 'publishedAtMs' | 'season' | 'number'>

const bySeason = (a: Ordered, b: Ordered) => (a.season ?? 0) - (b.season ?? 0)
const byNumber = (a: Ordered, b: Ordered) => bySeason(a, b) || (a.number ?? 0) - (b.number ?? 0)

/** Episodes without a date count as the oldest. Those of one date follow season, number and then title. */
function byDate<Entry extends Ordered>(episodes: readonly Entry[]): Entry[] {
  const titleKeys = new Map<Entry, string>()
  function titleKeyOf(episode: Entry) {
    const key = titleKeys.get(episode) ?? sortKeyOf(fold(episode.title))
    titleKeys.set(episode, key)
    return key
  }
  return [...episodes].sort(
    (a, b) =>
      (a.publishedAtMs ?? 0) - (b.publishedAtMs ?? 0) ||
      byNumber(a, b) ||
      compareKeys(titleKeyOf(a), titleKeyOf(b)),
  )
}

/** A season released at once is often dated backwards, to put its first episode on top. Extras keep their places. */
function withNumberedInOrder<Entry extends Ordered>(episodes: Entry[]): Entry[] {
  const isNumbered = ({ number }: Entry) => number !== undefined
  const numbered = episodes.filter(isNumbered).sort(byNumber)
  // Numbers that start over without naming a season, or name it only at times, say less than the dates.
  const isUnique =
    new Set(numbered.map(({ season, number }) => `${season} ${number}`)).size === numbered.length
  const isUniform = new Set(numbered.map(({ season }) => season === undefined)).size === 1
  if (!isUnique || !isUniform) return episodes
  let next = 0
  return episodes.map((episode) => (isNumbered(episode) ? (numbered[next++] ?? episode) : episode))
}

export function inOrder<Entry extends Ordered>(
  { episodes, isSerial }: { episodes: readonly Entry[]; isSerial?: boolean },
  order: EpisodeOrder,
): Entry[] {
  const oldestFirst = isSerial ? withNumberedInOrder(byDate(episodes)) : byDate(episodes)
  return order === 'oldest' ? oldestFirst : oldestFirst.reverse()
}

/** Until the listener chooses, a serial starts at its start and any other show at its newest episode. */
export function orderOf(
  show: Pick<ItemDetail, 'isSerial'> | null,
  chosen: ShowPreference['order'],
): EpisodeOrder {
  if (chosen !== 'own') return chosen
  return show?.isSerial ? 'oldest' : 'newest'
}
