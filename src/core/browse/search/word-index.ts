import { buildGroups, NAMED_KINDS, NAMES_OF, SUBJECT_KINDS, type Group } from '../../catalogue/listing/groups'
import type { Listing, Title } from '../../catalogue/listing/sorted-listing'
import type { PlayableLabel } from '../../model/playable'
import type { PlayableRef } from '../../model/refs'
import { fold, wordsOf } from '../../model/text'
import { each, type Work } from '../../async/interruptible-work'
import { memoized } from '../memoized'
import { joinedWordsOf } from './spellings'

/** Where a word stands in an entry. A higher one counts for more. */
const FIELD = { aside: 0, subtitle: 1, authorOrSeries: 2, name: 3, startOfName: 5 }
export const FIELD_COUNT = 8

export const RESULT_KINDS = ['book', 'podcast', 'episode', ...NAMED_KINDS, ...SUBJECT_KINDS] as const
export type ResultKind = (typeof RESULT_KINDS)[number]

export interface KnownEpisode extends PlayableLabel {
  ref: PlayableRef
}

type Entry = Title | Group | { episode: KnownEpisode; foldedName: string }

/** Every distinct word of a library, with the places where it stands. */
export interface WordIndex {
  entries: readonly Entry[]
  /** By entry, so that ranking thousands of matches need not visit them. `kinds` index RESULT_KINDS. */
  kinds: Uint8Array
  nameLengths: Uint32Array
  words: readonly string[]
  /** The places of word `n` run from `starts[n]` to `starts[n + 1]`. */
  starts: Uint32Array
  /** Each is an entry's index times FIELD_COUNT, plus a field. */
  places: Uint32Array
}

const allWordsOf = (folded: string) => wordsOf(folded).concat(joinedWordsOf(folded))

/** What is noted belongs to the entry that is added next. */
function startIndex(entryCount: number) {
  const entries: Entry[] = []
  const kinds = new Uint8Array(entryCount)
  const nameLengths = new Uint32Array(entryCount)
  const placesByWord = new Map<string, number[]>()
  const wordsOfName = memoized((name) => allWordsOf(fold(name)))
  let placeCount = 0

  function note(words: readonly string[], field: number) {
    const place = entries.length * FIELD_COUNT + field
    for (const word of words) {
      const places = placesByWord.get(word)
      if (places) places.push(place)
      else placesByWord.set(word, [place])
    }
    placeCount += words.length
  }

  function add(entry: Entry, kind: ResultKind) {
    const words = allWordsOf(entry.foldedName)
    note(words.splice(0, 1), FIELD.startOfName)
    note(words, FIELD.name)
    kinds[entries.length] = RESULT_KINDS.indexOf(kind)
    nameLengths[entries.length] = entry.foldedName.length
    entries.push(entry)
  }

  function* finish(): Work<WordIndex> {
    const words: string[] = []
    const starts = new Uint32Array(placesByWord.size + 1)
    const places = new Uint32Array(placeCount)
    let end = 0
    yield* each(placesByWord, ([word, own]) => {
      places.set(own, end)
      end += own.length
      starts[words.push(word)] = end
    })
    return { entries, kinds, nameLengths, words, starts, places }
  }

  return { note, noteName: (name: string, field: number) => note(wordsOfName(name), field), add, finish }
}

export function* buildWordIndex(listing: Listing): Work<WordIndex> {
  const groups = new Map<ResultKind, Group[]>(
    NAMED_KINDS.map((kind) => [kind, [...listing.groups[kind].values()]]),
  )
  for (const kind of SUBJECT_KINDS)
    groups.set(kind, yield* buildGroups(listing.libraryId, kind, listing.items))
  const entryCount = [...groups.values()].reduce((sum, { length }) => sum + length, listing.items.length)
  const { note, noteName, add, finish } = startIndex(entryCount)

  yield* each(listing.titles, (title) => {
    const { item } = title
    if (item.subtitle) note(allWordsOf(fold(item.subtitle)), FIELD.subtitle)
    for (const name of item.authors) noteName(name, FIELD.authorOrSeries)
    for (const { name, sequence } of item.series) {
      noteName(name, FIELD.authorOrSeries)
      if (sequence) noteName(sequence, FIELD.aside)
    }
    for (const kind of ['narrator', ...SUBJECT_KINDS] as const) {
      for (const name of NAMES_OF[kind](item)) noteName(name, FIELD.aside)
    }
    add(title, item.mediaType)
  })
  for (const [kind, ofKind] of groups) yield* each(ofKind, (group) => add(group, kind))
  return yield* finish()
}

export function* buildEpisodeIndex(episodes: readonly KnownEpisode[]): Work<WordIndex> {
  const { noteName, add, finish } = startIndex(episodes.length)
  yield* each(episodes, (episode) => {
    noteName(episode.byline, FIELD.aside)
    add({ episode, foldedName: fold(episode.title) }, 'episode')
  })
  return yield* finish()
}
