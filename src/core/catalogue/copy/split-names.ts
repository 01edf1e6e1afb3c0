import type { ListRow } from '../../api/library-items'
import type { ItemSummary, SeriesEntry } from '../../model/item'

const JOINER = ', '
const SEQUENCE_MARK = ' #'

/** The names that the server knows in one library, and when it made the lists. */
export interface KnownNames {
  authors: ReadonlySet<string>
  narrators: ReadonlySet<string>
  series: ReadonlySet<string>
  madeAtMs: number
}

/** The one way to cut `joined` into parts that can be read. Null when there is none, or more than one. */
function onlyReading<Entry>(joined: string, read: (part: string) => Entry[]): Entry[] | null {
  if (joined === '') return []
  const pieces = joined.split(JOINER)
  // For each count of leading pieces, up to two ways to read them.
  const readings: Entry[][][] = [[[]]]
  for (let end = 1; end <= pieces.length; end++) {
    const found: Entry[][] = []
    for (const [start, heads] of readings.entries()) {
      if (heads.length === 0) continue
      for (const entry of read(pieces.slice(start, end).join(JOINER))) {
        for (const head of heads) found.push([...head, entry])
      }
    }
    readings.push(found.slice(0, 2))
  }
  const [first, second] = readings[pieces.length] ?? []
  return first && !second ? first : null
}

function splitPeople(joined: string, known: ReadonlySet<string> | undefined): string[] | null {
  if (!joined.includes(JOINER)) return joined === '' ? [] : [joined]
  return known ? onlyReading(joined, (name) => (known.has(name) ? [name] : [])) : null
}

function readSeries(part: string, known: ReadonlySet<string>): SeriesEntry[] {
  const entries: SeriesEntry[] = known.has(part) ? [{ name: part, sequence: null }] : []
  for (let at = part.indexOf(SEQUENCE_MARK); at >= 0; at = part.indexOf(SEQUENCE_MARK, at + 1)) {
    const name = part.slice(0, at)
    const sequence = part.slice(at + SEQUENCE_MARK.length)
    if (known.has(name) && sequence !== '' && !sequence.includes(JOINER)) entries.push({ name, sequence })
  }
  return entries
}

function splitSeries(joined: string, known: ReadonlySet<string> | undefined): SeriesEntry[] | null {
  if (!joined.includes(JOINER) && !joined.includes(SEQUENCE_MARK)) {
    return joined === '' ? [] : [{ name: joined, sequence: null }]
  }
  return known ? onlyReading(joined, (part) => readSeries(part, known)) : null
}

/** The row's item with its names, or null when they cannot be told for certain. */
export function splitNames(
  { item, joined, editedAtMs }: ListRow,
  names: KnownNames | null,
): ItemSummary | null {
  if (item.show) return item
  // The server keeps its lists for half an hour, so they may lack a name from a later edit.
  const known = names && editedAtMs <= names.madeAtMs ? names : null
  const authors = splitPeople(joined.authors, known?.authors)
  const narrators = splitPeople(joined.narrators, known?.narrators)
  const series = splitSeries(joined.series, known?.series)
  return authors && narrators && series && { ...item, authors, narrators, series }
}

/** Right for showing a byline, and never for grouping. */
export function withUnsplitByline({ item, joined }: ListRow): ItemSummary {
  return joined.authors === '' ? item : { ...item, authors: [joined.authors] }
}
