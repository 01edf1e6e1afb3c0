import type { Group, NamedKind, SubjectKind } from '../../catalogue/listing/groups'
import type { ItemSummary } from '../../model/item'
import { fold, wordsOf } from '../../model/text'
import { withInitialsJoined, withoutFillers } from './spellings'
import { FIELD_COUNT, RESULT_KINDS, type KnownEpisode, type ResultKind, type WordIndex } from './word-index'
import { characterTerms, forgivingRater, strictRater, type Rater } from './word-match'

const MOST_ITEMS = 100
const MOST_EPISODES = 30
const MOST_GROUPS = 5
const SHORTEST_HALF = 2
const MOST_TERMS = 12
const FIELD_WEIGHT = 4
const WHOLE_NAME_BONUS = 40

/** The best matches of one kind, best first. `count` includes those left out. */
export type ResultSection =
  | { kind: 'book' | 'podcast'; count: number; items: ItemSummary[] }
  | { kind: 'episode'; count: number; episodes: KnownEpisode[] }
  | { kind: NamedKind | SubjectKind; count: number; groups: Group[] }

type Entry = WordIndex['entries'][number]
interface Ranking {
  kind: ResultKind
  limit: number
  scoreToBeat: number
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

function enter(ranking: Ranking, entry: Entry, score: number) {
  const { best, limit } = ranking
  const place = best.findIndex((other) => other.score < score)
  best.splice(place < 0 ? best.length : place, 0, { entry, score })
  if (best.length > limit) best.pop()
  ranking.scoreToBeat = best[limit - 1]?.score ?? 0
}

const isOfItems = (kind: ResultKind) => kind === 'book' || kind === 'podcast'

function sectionOf({ kind, count, best }: Ranking): ResultSection {
  const entries = best.map(({ entry }) => entry)
  if (isOfItems(kind))
    return { kind, count, items: entries.flatMap((one) => ('item' in one ? one.item : [])) }
  if (kind === 'episode')
    return { kind, count, episodes: entries.flatMap((one) => ('episode' in one ? one.episode : [])) }
  return { kind, count, groups: entries.flatMap((one) => ('items' in one ? one : [])) }
}

function rank(indexes: readonly WordIndex[], raters: readonly Rater[], phrase: string): ResultSection[] {
  const rankings = RESULT_KINDS.map((kind): Ranking => ({
    kind,
    limit: isOfItems(kind) ? MOST_ITEMS : kind === 'episode' ? MOST_EPISODES : MOST_GROUPS,
    count: 0,
    scoreToBeat: 0,
    best: [],
  }))
  for (const index of indexes) {
    const { entries, kinds, nameLengths } = index
    const scores = scoresIn(index, raters)
    for (let at = 0; at < scores.length; at++) {
      const found = scores[at]
      const ranking = found && rankings[kinds[at] ?? 0]
      if (!ranking) continue
      ranking.count++
      const isWholeName = nameLengths[at] === phrase.length && entries[at]?.foldedName === phrase
      const score = isWholeName ? found + WHOLE_NAME_BONUS : found
      const entry = score > ranking.scoreToBeat && entries[at]
      if (entry) enter(ranking, entry, score)
    }
  }
  return rankings
    .filter(({ count }) => count > 0)
    .sort((a, b) => (b.best[0]?.score ?? 0) - (a.best[0]?.score ?? 0))
    .map(sectionOf)
}

/** "starwars" as "star wars": the first way to cut a term in two words that the library has. */
function halvesOf(indexes: readonly WordIndex[], term: string): string[] {
  const words = indexes.flatMap((index) =>
    index.words.filter((word) => word.length >= SHORTEST_HALF && term.includes(word)),
  )
  if (words.includes(term)) return [term]
  const first = words.find((word) => term.startsWith(word) && words.includes(term.slice(word.length)))
  return first ? [first, term.slice(first.length)] : [term]
}

/** Ways to read what was typed, from the strictest to the loosest. */
function* readingsOf(indexes: readonly WordIndex[], terms: readonly string[]): Generator<Rater[]> {
  const essential = withoutFillers(terms)
  const isOther = ({ length }: readonly string[]) => length > 0 && length !== terms.length
  yield terms.map(strictRater)
  for (const other of [withInitialsJoined(terms), essential]) if (isOther(other)) yield other.map(strictRater)
  const halves = terms.flatMap((term) => halvesOf(indexes, term))
  if (isOther(halves)) yield halves.map(strictRater)
  yield terms.map(forgivingRater)
  if (isOther(essential)) yield essential.map(forgivingRater)
  const characters = characterTerms(terms).slice(0, MOST_TERMS)
  if (isOther(characters)) yield characters.map(strictRater)
}

/** The section with the best match comes first. Looser readings are tried only when a stricter one finds nothing. */
export function find(indexes: readonly WordIndex[], query: string): ResultSection[] {
  const phrase = fold(query)
  const terms = wordsOf(phrase).slice(0, MOST_TERMS)
  if (terms.length === 0) return []
  for (const raters of readingsOf(indexes, terms)) {
    const sections = rank(indexes, raters, phrase)
    if (sections.length > 0) return sections
  }
  return []
}
