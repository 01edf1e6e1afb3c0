import { nameKeyWithout, type NameKey, type Title } from '../catalogue/listing/sorted-listing'
import { authorKeyFor } from './titles/sort-titles'
import type { TitleSort } from './titles/view'

/** A place in a sorted list that can be jumped to. */
export interface JumpPoint {
  label: string
  index: number
}

const WITHOUT_VALUE = '–'

/** In the order of sort keys. Scripts with hundreds of characters get one entry each. */
function initialOf(sortKey: string): string {
  const first = sortKey.charAt(0)
  if (first < 'a') return '#'
  if (first < '\u2000') return first.toUpperCase()
  if (first < '\u3100') return 'あ'
  return first < '\ua000' ? '字' : '…'
}

/** Entries with one label stand together, so each run's end is found by halving. */
function jumpPointsOf<Entry>(entries: readonly Entry[], labelOf: (entry: Entry) => string): JumpPoint[] {
  const jumpPoints: JumpPoint[] = []
  const labelAt = (index: number) => {
    const entry = entries[index]
    return entry === undefined ? null : labelOf(entry)
  }
  for (let index = 0, label = labelAt(0); label !== null; label = labelAt(index)) {
    jumpPoints.push({ label, index })
    let end = entries.length
    while (end - index > 1) {
      const middle = (index + end) >> 1
      if (labelAt(middle) === label) index = middle
      else end = middle
    }
    index = end
  }
  return jumpPoints
}

export function nameJumpPoints(entries: readonly { foldedName: string }[], keyOf: NameKey): JumpPoint[] {
  return jumpPointsOf(entries, (entry) => initialOf(keyOf(entry)))
}

/** Initials, years or decades. The other sorts have only their two ends. */
export function titleJumpPoints(
  titles: readonly Title[],
  sort: TitleSort,
  ignoredPrefixes: readonly string[],
): JumpPoint[] {
  switch (sort) {
    case 'title':
      return nameJumpPoints(titles, nameKeyWithout(ignoredPrefixes))
    case 'author':
    case 'surname': {
      const keyOf = authorKeyFor(sort)
      return jumpPointsOf(titles, (title) => {
        const key = keyOf(title)
        return key === null ? WITHOUT_VALUE : initialOf(key)
      })
    }
    case 'added':
      return jumpPointsOf(titles, ({ item }) => String(new Date(item.addedAtMs).getFullYear()))
    case 'year':
      return jumpPointsOf(titles, ({ item: { year } }) => (year ? String(year - (year % 10)) : WITHOUT_VALUE))
    default:
      return []
  }
}
