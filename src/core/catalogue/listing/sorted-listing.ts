import type { ItemSummary } from '../../model/item'
import { compareKeys, fold, sortKeyOf } from '../../model/text'
import { collect, each, sorted, type Work } from '../../async/interruptible-work'
import { buildGroups, type Group, type NamedKind } from './groups'

export const TITLE_SORTS = ['title', 'author', 'added'] as const
export type TitleSort = (typeof TITLE_SORTS)[number]

export interface Title {
  item: ItemSummary
  foldedName: string
}

/** A library made ready for every list, so that opening or sorting one does no work. It never changes. */
export interface Listing {
  libraryId: string
  /** False while the first copy is under way. */
  complete: boolean
  /** In order of title. */
  items: readonly ItemSummary[]
  titles: Record<TitleSort, readonly Title[]>
  /** By folded name, in order of name. */
  groups: Record<NamedKind, ReadonlyMap<string, Group>>
  genres: readonly string[]
}

export const authorKeyOf = ({ authors }: ItemSummary) => sortKeyOf(fold(authors.join(' ')))

function* sortedByKey<Entry>(entries: Iterable<Entry>, keyFor: (entry: Entry) => string): Work<Entry[]> {
  const keyed = yield* collect(entries, (entry) => ({ entry, key: keyFor(entry) }))
  const inOrder = yield* sorted(keyed, (a, b) => compareKeys(a.key, b.key))
  return yield* collect(inOrder, ({ entry }) => entry)
}

function* genresOf(items: readonly ItemSummary[]): Work<string[]> {
  const spellings = new Set<string>()
  yield* each(items, (item) => item.genres.forEach((genre) => spellings.add(genre)))
  const genres = new Map<string, string>()
  yield* each(spellings, (genre) => genres.set(fold(genre), genres.get(fold(genre)) ?? genre))
  return yield* sortedByKey(genres.values(), (genre) => sortKeyOf(fold(genre)))
}

export function* buildListing(
  libraryId: string,
  source: Iterable<{ item: ItemSummary }>,
  complete: boolean,
): Work<Listing> {
  const unsorted = yield* collect(source, ({ item }): Title => ({ item, foldedName: fold(item.title) }))
  const title = yield* sortedByKey(unsorted, ({ foldedName }) => sortKeyOf(foldedName))
  const author = yield* sortedByKey(title, ({ item }) => authorKeyOf(item))
  const added = yield* sorted(title, (a, b) => b.item.addedAtMs - a.item.addedAtMs)
  const items = yield* collect(title, ({ item }) => item)

  function* groupsOf(kind: NamedKind): Work<Map<string, Group>> {
    const groups = new Map<string, Group>()
    const inOrder = yield* sortedByKey(yield* buildGroups(libraryId, kind, items), (group) =>
      sortKeyOf(group.foldedName),
    )
    yield* each(inOrder, (group) => groups.set(group.foldedName, group))
    return groups
  }

  return {
    libraryId,
    complete,
    items,
    titles: { title, author, added },
    groups: {
      series: yield* groupsOf('series'),
      author: yield* groupsOf('author'),
      narrator: yield* groupsOf('narrator'),
    },
    genres: yield* genresOf(items),
  }
}
