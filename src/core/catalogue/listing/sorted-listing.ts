import type { ItemSummary } from '../../model/item'
import { compareKeys, fold, sortKeyOf } from '../../model/text'
import { collect, each, sorted, type Work } from '../../async/interruptible-work'
import { buildGroups, type Group, type NamedKind } from './groups'

export interface Title {
  item: ItemSummary
  foldedName: string
}

/** A library in order of title, with its groups. It never changes. Other orders are made when they are asked for. */
export interface Listing {
  libraryId: string
  /** False while the first copy is under way. */
  complete: boolean
  /** The leading words that the order of titles and series passes over. */
  ignoredPrefixes: readonly string[]
  items: readonly ItemSummary[]
  titles: readonly Title[]
  /** By folded name, in order of name. */
  groups: Record<NamedKind, ReadonlyMap<string, Group>>
}

export type NameKey = (entry: { foldedName: string }) => string

export function nameKeyWithout(prefixes: readonly string[]): NameKey {
  const starts = prefixes.map((prefix) => `${fold(prefix)} `)
  return ({ foldedName }) =>
    sortKeyOf(foldedName.slice(starts.find((start) => foldedName.startsWith(start))?.length))
}

/** A person's name keeps its first word, which may be the initial "A". */
export const groupKeyIn = ({ ignoredPrefixes }: Pick<Listing, 'ignoredPrefixes'>, kind: Group['kind']) =>
  nameKeyWithout(kind === 'series' ? ignoredPrefixes : [])

function* sortedByKey<Entry>(entries: Iterable<Entry>, keyFor: (entry: Entry) => string): Work<Entry[]> {
  const keyed = yield* collect(entries, (entry) => ({ entry, key: keyFor(entry) }))
  const inOrder = yield* sorted(keyed, (a, b) => compareKeys(a.key, b.key))
  return yield* collect(inOrder, ({ entry }) => entry)
}

export function* buildListing(
  libraryId: string,
  source: Iterable<{ item: ItemSummary }>,
  complete: boolean,
  ignoredPrefixes: readonly string[] = [],
): Work<Listing> {
  const unsorted = yield* collect(source, ({ item }): Title => ({ item, foldedName: fold(item.title) }))
  const titles = yield* sortedByKey<Title>(unsorted, nameKeyWithout(ignoredPrefixes))
  const items = yield* collect(titles, ({ item }) => item)

  function* groupsOf(kind: NamedKind): Work<Map<string, Group>> {
    const groups = new Map<string, Group>()
    const built = yield* buildGroups(libraryId, kind, items)
    const inOrder = yield* sortedByKey<Group>(built, groupKeyIn({ ignoredPrefixes }, kind))
    yield* each(inOrder, (group) => groups.set(group.foldedName, group))
    return groups
  }

  return {
    libraryId,
    complete,
    ignoredPrefixes,
    items,
    titles,
    groups: {
      series: yield* groupsOf('series'),
      author: yield* groupsOf('author'),
      narrator: yield* groupsOf('narrator'),
    },
  }
}
