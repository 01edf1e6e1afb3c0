import { canOpen, durationOf, filesOf } from '../state/catalogue'
import type { Book, Item, MediaType, User } from '../state/model'
import { progressOf } from '../state/progress'
import type { State } from '../state/state'
import { sizeOf } from '../wire/files'
import { authorId, lastFirst, seriesId } from '../wire/metadata'

interface ItemQuery {
  sort?: string
  desc?: boolean
  filter?: string
  /** The real server caches by address, so another one gives a fresh list. */
  url?: string
}

/** SQLite ignores the case of ASCII letters only, so É comes after Z. */
export const noCase = (text: string) => text.replace(/[A-Z]+/g, (letters) => letters.toLowerCase())

export function sortedBy<T>(values: T[], key: (value: T) => string | number, desc = false): T[] {
  const sign = desc ? -1 : 1
  return values
    .map((value) => ({ value, key: key(value) }))
    .sort((a, b) => (a.key < b.key ? -sign : a.key > b.key ? sign : 0))
    .map(({ value }) => value)
}

export function sequenceIn(book: Book, isSeries: (name: string) => boolean): number {
  const sequence = book.series?.find(({ name }) => isSeries(name))?.sequence
  return sequence ? parseFloat(sequence) || 0 : Infinity
}

export function parseFilter(filter = '') {
  const dot = filter.indexOf('.')
  if (dot < 0) return { group: filter, value: '' }
  return {
    group: filter.slice(0, dot),
    value: Buffer.from(decodeURIComponent(filter.slice(dot + 1)), 'base64').toString(),
  }
}

const recordOf = (user: User, item: Item) => progressOf(user, { libraryItemId: item.id, episodeId: null })

function matches(
  state: State,
  user: User,
  item: Item,
  { group, value }: ReturnType<typeof parseFilter>,
): boolean {
  if (group === 'genres') return item.genres?.includes(value) ?? false
  if (item.mediaType === 'podcast') return true
  const { authors = [], narrators = [], series = [] } = item
  switch (group) {
    case 'authors':
      return authors.some((name) => authorId(state, name) === value)
    case 'narrators':
      return narrators.includes(value)
    case 'series':
      return value === 'no-series'
        ? series.length === 0
        : series.some(({ name }) => seriesId(state, name) === value)
    case 'progress': {
      const record = recordOf(user, item)
      const stage = record?.isFinished ? 'finished' : record?.currentTime ? 'in-progress' : 'not-started'
      return value === 'not-finished' ? stage !== 'finished' : value === stage
    }
    default:
      return true
  }
}

function sortKey(user: User, item: Item, sort: string | undefined): string | number {
  const authors = item.mediaType === 'book' ? (item.authors ?? []) : [item.author ?? '']
  switch (sort) {
    case 'media.metadata.title':
      return noCase(item.title)
    case 'media.metadata.author':
    case 'media.metadata.authorName':
      return noCase(authors.join(', '))
    case 'media.metadata.authorNameLF':
      return noCase(authors.map(lastFirst).join(', '))
    case 'addedAt':
    case 'mtimeMs':
    case 'birthtimeMs':
      return item.addedAtMs
    case 'media.duration':
      return item.mediaType === 'book' ? durationOf(item) : 0
    case 'size':
      return sizeOf(filesOf(item))
    case 'progress':
      return recordOf(user, item)?.lastUpdate ?? 0
    default:
      return 0
  }
}

/** Kept until the catalogue changes. So, as on the real server, a list filtered by progress goes stale. */
export function queryItems(state: State, user: User, type: MediaType, query: ItemQuery = {}): Item[] {
  const byProgress = query.sort === 'progress' || query.filter?.startsWith('progress.')
  const cacheKey = JSON.stringify([
    user.id,
    type,
    query.sort,
    query.desc,
    query.filter,
    byProgress && query.url,
  ])
  const cached = state.memory.sortedLists.get(cacheKey)
  if (cached) return cached
  const filter = parseFilter(query.filter)
  const found = [...state.items.values()].filter(
    (item) => item.mediaType === type && canOpen(user, item) && matches(state, user, item, filter),
  )
  const bySequence = filter.group === 'series' && (!query.sort || query.sort === 'sequence')
  const key = (item: Item) =>
    bySequence && item.mediaType === 'book'
      ? sequenceIn(item, (name) => seriesId(state, name) === filter.value)
      : sortKey(user, item, query.sort)
  const list = sortedBy(found, key, query.desc)
  state.memory.sortedLists.set(cacheKey, list)
  return list
}
