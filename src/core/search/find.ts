import type { Group, NamedKind } from '../library/groups'
import type { ItemSummary } from '../model/item'
import { fold, wordsOf } from '../model/text'
import { FIELD_COUNT, type WordIndex } from './word-index'
import { characterTerms, forgivingRater, strictRater, type Rater } from './word-match'

const MOST_ITEMS = 100
const MOST_GROUPS = 5
const MOST_TERMS = 12
const FIELD_WEIGHT = 4
const BONUS = { wholeName: 40, startOfName: 8 }

export type ResultKind = 'book' | 'podcast' | NamedKind

/** The best matches of one kind, best first. `count` includes those left out. */
export type ResultSection =
  | { kind: 'book' | 'podcast'; count: number; items: ItemSummary[] }
  | { kind: NamedKind; count: number; groups: Group[] }

type Entry = WordIndex['entries'][number]
interface Ranking {
  count: number
  best: { entry: Entry; score: number }[]
}

/** Each entry's score, which is 0 unless it answers every term. */
function scoresIn({ entries, words, starts, places }: WordIndex, raters: readonly Rater[]): Uint16Array {
  let totals = new Uint16Array(entries.length).fill(1)
  for (const rate of raters) {
    const next = new Uint16Array(entries.length)
    for (let index = 0; index < words.length; index++) {
      const rating = rate(words[index] ?? '')
      if (rating === 0) continue
      for (let at = starts[index] ?? 0, end = starts[index + 1] ?? 0; at < end; at++) {
        const place = places[at] ?? 0
        const field = place % FIELD_COUNT
        const entry = (place - field) / FIELD_COUNT
        const before = totals[entry] ?? 0
        const score = before + rating + field * FIELD_WEIGHT
        if (before > 0 && score > (next[entry] ?? 0)) next[entry] = score
      }
    }
    totals = next
  }
  return totals
}

function enter({ best }: Ranking, entry: Entry, score: number, limit: number) {
  if (score <= (best[limit - 1]?.score ?? 0)) return
  const place = best.findIndex((other) => other.score < score)
  best.splice(place < 0 ? best.length : place, 0, { entry, score })
  if (best.length > limit) best.pop()
}

function rank(indexes: readonly WordIndex[], raters: readonly Rater[], phrase: string): ResultSection[] {
  const rankings = new Map<ResultKind, Ranking>()
  for (const index of indexes) {
    const scores = scoresIn(index, raters)
    for (let at = 0; at < scores.length; at++) {
      const score = scores[at]
      const entry = score && index.entries[at]
      if (!entry) continue
      const kind = 'item' in entry ? entry.item.mediaType : entry.kind
      if (kind === 'collection') continue
      const { foldedName } = entry
      const bonus =
        foldedName === phrase ? BONUS.wholeName : foldedName.startsWith(phrase) ? BONUS.startOfName : 0
      const ranking = rankings.get(kind) ?? { count: 0, best: [] }
      if (ranking.count++ === 0) rankings.set(kind, ranking)
      enter(ranking, entry, score + bonus, 'item' in entry ? MOST_ITEMS : MOST_GROUPS)
    }
  }
  return [...rankings]
    .sort(([, a], [, b]) => (b.best[0]?.score ?? 0) - (a.best[0]?.score ?? 0))
    .map(([kind, { count, best }]) =>
      kind === 'book' || kind === 'podcast'
        ? { kind, count, items: best.flatMap(({ entry }) => ('item' in entry ? entry.item : [])) }
        : { kind, count, groups: best.flatMap(({ entry }) => ('item' in entry ? [] : entry)) },
    )
}

/** The section with the best match comes first. Looser readings are tried only when a stricter one finds nothing. */
export function find(indexes: readonly WordIndex[], query: string): ResultSection[] {
  const phrase = fold(query)
  const terms = wordsOf(phrase).slice(0, MOST_TERMS)
  if (terms.length === 0) return []
  const characters = characterTerms(terms).slice(0, MOST_TERMS)
  const readings = [terms.map(strictRater), terms.map(forgivingRater)]
  if (characters.length > terms.length) readings.push(characters.map(strictRater))
  for (const raters of readings) {
    const sections = rank(indexes, raters, phrase)
    if (sections.length > 0) return sections
  }
  return []
}
