import { sortKeyOf } from '../model/text'
import { authorKeyOf, type Title, type TitleSort } from '../catalogue/listing/sorted-listing'

/** A place in a sorted list that can be jumped to. */
export interface JumpPoint {
  label: string
  index: number
}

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

export function nameJumpPoints(entries: readonly { foldedName: string }[]): JumpPoint[] {
  return jumpPointsOf(entries, ({ foldedName }) => initialOf(sortKeyOf(foldedName)))
}

/** Initials, or years when sorted by the date added. */
export function titleJumpPoints(titles: readonly Title[], sort: TitleSort): JumpPoint[] {
  if (sort === 'title') return nameJumpPoints(titles)
  return jumpPointsOf(titles, ({ item }) =>
    sort === 'author' ? initialOf(authorKeyOf(item)) : String(new Date(item.addedAtMs).getFullYear()),
  )
}
