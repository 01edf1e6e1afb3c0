import { NAMED_KINDS, type Group } from '../../catalogue/listing/groups'
import type { Listing, Title } from '../../catalogue/listing/sorted-listing'
import { fold, wordsOf } from '../../model/text'
import { each, type Work } from '../../async/interruptible-work'

/** Where a word stands in an entry. A higher one counts for more. */
const FIELD = { narrator: 0, subtitle: 1, authorOrSeries: 2, name: 3, startOfName: 5 }
export const FIELD_COUNT = 8

export const RESULT_KINDS = ['book', 'podcast', ...NAMED_KINDS] as const

/** Every distinct word of a library, with the places where it stands. */
export interface WordIndex {
  entries: readonly (Title | Group)[]
  /** By entry, so that ranking thousands of matches need not visit them. `kinds` index RESULT_KINDS. */
  kinds: Uint8Array
  nameLengths: Uint32Array
  words: readonly string[]
  /** The places of word `n` run from `starts[n]` to `starts[n + 1]`. */
  starts: Uint32Array
  /** Each is an entry's index times FIELD_COUNT, plus a field. */
  places: Uint32Array
}

export function* buildWordIndex(listing: Listing): Work<WordIndex> {
  const entries: (Title | Group)[] = []
  const entryCount = NAMED_KINDS.reduce((sum, kind) => sum + listing.groups[kind].size, listing.items.length)
  const kinds = new Uint8Array(entryCount)
  const nameLengths = new Uint32Array(entryCount)
  const placesByWord = new Map<string, number[]>()
  const wordsByName = new Map<string, string[]>()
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

  function noteName(name: string, field: number) {
    const words = wordsByName.get(name) ?? wordsOf(fold(name))
    wordsByName.set(name, words)
    note(words, field)
  }

  function add(entry: Title | Group, kind: (typeof RESULT_KINDS)[number]) {
    const words = wordsOf(entry.foldedName)
    note(words.splice(0, 1), FIELD.startOfName)
    note(words, FIELD.name)
    kinds[entries.length] = RESULT_KINDS.indexOf(kind)
    nameLengths[entries.length] = entry.foldedName.length
    entries.push(entry)
  }

  yield* each(listing.titles.title, (title) => {
    const { mediaType, subtitle, authors, series, narrators } = title.item
    if (subtitle) note(wordsOf(fold(subtitle)), FIELD.subtitle)
    for (const name of authors) noteName(name, FIELD.authorOrSeries)
    for (const { name } of series) noteName(name, FIELD.authorOrSeries)
    for (const name of narrators) noteName(name, FIELD.narrator)
    add(title, mediaType)
  })
  for (const kind of NAMED_KINDS) yield* each(listing.groups[kind].values(), (group) => add(group, kind))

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
