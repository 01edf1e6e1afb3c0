import { each, sorted, type Work } from '../../async/interruptible-work'
import { NAMES_OF } from '../../catalogue/listing/groups'
import type { Listing, Title } from '../../catalogue/listing/sorted-listing'
import type { ItemSummary } from '../../model/item'
import { compareKeys, fold, sortKeyOf } from '../../model/text'
import { languageNameOf } from './languages'
import { memoized } from '../memoized'
import { FACETS, type Facet } from './view'

/** Each runs up to, and not including, its number of hours. */
export const LENGTHS = [
  { value: 'short', belowHours: 3 },
  { value: 'medium', belowHours: 8 },
  { value: 'long', belowHours: 15 },
  { value: 'longer', belowHours: 25 },
  { value: 'longest', belowHours: Infinity },
] as const

export interface FacetOption {
  value: string
  count: number
}

export const lengthOf = ({ durationSec }: ItemSummary) =>
  durationSec > 0 ? LENGTHS.find(({ belowHours }) => durationSec < belowHours * 3600)?.value : undefined

const decadeOf = (year: number) => `${year - (year % 10)}–${year - (year % 10) + 9}`

const listOf = (value: string | undefined) => (value ? [value] : [])

function valuesFor(facet: Facet): (item: ItemSummary) => readonly string[] {
  if (facet === 'length') return (item) => listOf(lengthOf(item))
  if (facet === 'year') return ({ year }) => (year ? [decadeOf(year), String(year)] : [])
  if (facet !== 'language') return NAMES_OF[facet]
  const nameOf = memoized(languageNameOf)
  return ({ language }) => listOf(language && nameOf(language))
}

/** Spellings that differ only in case or accents are one value. */
export function facetTest(facet: Facet, wanted: string): (item: ItemSummary) => boolean {
  const valuesOf = valuesFor(facet)
  const isWanted = memoized((value) => fold(value) === fold(wanted))
  return (item) => valuesOf(item).some(isWanted)
}

/** Those of which the library has any value. */
export const facetsIn = ({ items }: Listing): Facet[] =>
  FACETS.filter((facet) => {
    const valuesOf = valuesFor(facet)
    return items.some((item) => valuesOf(item).length > 0)
  })

/** Lengths from the shortest, decades and then years from the latest, and names by the alphabet. */
function placeOf(facet: Facet, value: string): string {
  if (facet === 'length') return String(LENGTHS.findIndex((length) => length.value === value))
  if (facet === 'year') return String((value.includes('–') ? 20_000 : 30_000) - parseInt(value))
  return sortKeyOf(fold(value))
}

export function* optionsAmong(titles: readonly Title[], facet: Facet): Work<FacetOption[]> {
  const valuesOf = valuesFor(facet)
  const tallies = new Map<string, FacetOption & { place: string; lastCounted?: Title }>()
  const tallyOf = memoized((value) => {
    const tally = tallies.get(fold(value)) ?? { value, count: 0, place: placeOf(facet, value) }
    tallies.set(fold(value), tally)
    return tally
  })
  yield* each(titles, (title) => {
    for (const tally of valuesOf(title.item).map(tallyOf)) {
      if (tally.lastCounted !== title) tally.count++
      tally.lastCounted = title
    }
  })
  const inOrder = yield* sorted([...tallies.values()], (a, b) => compareKeys(a.place, b.place))
  return inOrder.map(({ value, count }) => ({ value, count }))
}
