import type { Collection, ItemSummary } from '../../model/item'
import { compareKeys, fold, sortKeyOf } from '../../model/text'
import { each, sorted, type Work } from '../../async/interruptible-work'

/** The kinds of group that items name themselves. */
export const NAMED_KINDS = ['author', 'series', 'narrator'] as const
export type NamedKind = (typeof NAMED_KINDS)[number]
/** The kinds that only Search makes groups of. */
export const SUBJECT_KINDS = ['genre', 'tag'] as const
export type SubjectKind = (typeof SUBJECT_KINDS)[number]
export type GroupKind = NamedKind | SubjectKind | 'collection'

export interface Group {
  libraryId: string
  kind: GroupKind
  /** A collection's id. The other kinds are known by name. */
  id: string | null
  name: string
  foldedName: string
  /** A series in order of sequence, a collection in its own order, the others by title. */
  items: ItemSummary[]
}

export const NAMES_OF: Record<NamedKind | SubjectKind, (item: ItemSummary) => readonly string[]> = {
  author: ({ authors }) => authors,
  series: ({ series }) => series.map(({ name }) => name),
  narrator: ({ narrators }) => narrators,
  genre: ({ genres }) => genres,
  tag: ({ tags = [] }) => tags,
}

export function sequenceIn(series: Pick<Group, 'name' | 'foldedName'>, item: ItemSummary): string | null {
  const entry = item.series.find(({ name }) => name === series.name || fold(name) === series.foldedName)
  return entry?.sequence ?? null
}

/** Numbers by value, then sequences in words, then books without one. */
function* inSequence(series: Group): Work<ItemSummary[]> {
  const places = series.items.map((item) => {
    const sequence = sequenceIn(series, item) ?? ''
    const number = parseFloat(sequence.replace(',', '.'))
    return {
      item,
      number: Number.isFinite(number) ? number : Number.MAX_VALUE,
      key: sortKeyOf(fold(sequence)),
    }
  })
  const inOrder = yield* sorted(places, (a, b) => a.number - b.number || compareKeys(a.key, b.key))
  return inOrder.map(({ item }) => item)
}

/** Spellings of a name that differ only in case or accents make one group. */
export function* buildGroups(
  libraryId: string,
  kind: NamedKind | SubjectKind,
  items: readonly ItemSummary[],
): Work<Group[]> {
  const byFoldedName = new Map<string, Group>()
  const bySpelling = new Map<string, Group>()

  function groupFor(name: string): Group {
    const foldedName = fold(name)
    const group = byFoldedName.get(foldedName) ?? { libraryId, kind, id: null, name, foldedName, items: [] }
    byFoldedName.set(foldedName, group)
    bySpelling.set(name, group)
    return group
  }

  yield* each(items, (item) => {
    for (const name of NAMES_OF[kind](item)) {
      const members = (bySpelling.get(name) ?? groupFor(name)).items
      if (members[members.length - 1] !== item) members.push(item)
    }
  })
  const groups = [...byFoldedName.values()]
  if (kind === 'series') for (const group of groups) group.items = yield* inSequence(group)
  return groups
}

/** A collection can name books that this user may not open. They are left out. */
export function collectionGroups(
  libraryId: string,
  collections: readonly Collection[],
  itemOf: (itemId: string) => ItemSummary | undefined,
): Group[] {
  return collections
    .map(({ id, name, itemIds }): Group => {
      const items = itemIds.flatMap((itemId) => itemOf(itemId) ?? [])
      return { libraryId, kind: 'collection', id, name, foldedName: fold(name), items }
    })
    .sort((a, b) => compareKeys(sortKeyOf(a.foldedName), sortKeyOf(b.foldedName)))
}
