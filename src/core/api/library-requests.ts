import * as v from 'valibot'
import type { Collection, Library } from '../model/item'
import type { ServerRequest } from './connection'
import { listOf, optionalListOf, readAs, uncheckedList } from './fields'
import { expandedItem } from './item-replies'
import { itemPath, libraryPath } from './paths'

/** For replies that cannot be paged, which a small server takes long to build for a large library. */
const WHOLE_LIBRARY_MS = 60_000

const library = v.pipe(
  v.object({
    id: v.string(),
    name: v.string(),
    mediaType: v.picklist(['book', 'podcast']),
    folders: optionalListOf(v.object({ id: v.string(), fullPath: v.string() })),
    settings: v.fallback(v.optional(v.object({ podcastSearchRegion: v.string() })), undefined),
  }),
  v.transform(({ settings, ...found }): Library => ({
    ...found,
    ...(settings && { searchRegion: settings.podcastSearchRegion }),
    folders: found.folders.map(({ id, fullPath }) => ({ id, path: fullPath })),
  })),
)

export const librariesRequest = {
  path: '/api/libraries',
  schema: v.object({ libraries: listOf(library) }),
} satisfies ServerRequest<unknown>

// Rows stay unchecked here, so that the caller can check them a few at a time.
const page = v.object({
  results: v.array(v.unknown()),
  total: v.pipe(v.number(), v.integer(), v.minValue(0)),
})

/** Oldest first, so that an edit or a new item moves nothing to another page. */
export const pageRequest = (libraryId: string, index: number, size: number) => ({
  path: libraryPath(libraryId, 'items'),
  query: { limit: size, page: index, sort: 'addedAt', minified: 1 },
  schema: page,
})

export const newestRequest = (libraryId: string, count: number) => ({
  path: libraryPath(libraryId, 'items'),
  query: { limit: count, page: 0, sort: 'addedAt', desc: 1, minified: 1 },
  schema: page,
})

/** Not `/api/me/items-in-progress`: with a long show in progress, that takes the server gigabytes and stalls it. */
export const inProgressRequest = (libraryId: string, count: number, nowMs: number) => ({
  path: libraryPath(libraryId, 'items'),
  // The filter's value is "in-progress" in base64.
  query: {
    limit: count,
    page: 0,
    filter: 'progress.aW4tcHJvZ3Jlc3M=',
    sort: 'progress',
    desc: 1,
    minified: 1,
    // The server caches this reply by its address, and listening does not clear it.
    at: nowMs,
  },
  schema: page,
})

export const namesRequest = (libraryId: string) => ({
  path: libraryPath(libraryId, 'filterdata'),
  timeoutMs: WHOLE_LIBRARY_MS,
  schema: v.object({
    authors: uncheckedList,
    narrators: uncheckedList,
    series: uncheckedList,
    loadedAt: v.fallback(v.number(), 0),
  }),
})

const listedName = v.union([v.string(), v.object({ name: v.string() })])

export function readListedName(input: unknown): string | null {
  const found = readAs(listedName, input)
  return typeof found === 'string' ? found : (found?.name ?? null)
}

const collection = v.pipe(
  v.object({ id: v.string(), name: v.string(), books: optionalListOf(v.object({ id: v.string() })) }),
  v.transform(({ id, name, books }): Collection => ({ id, name, itemIds: books.map((book) => book.id) })),
)

export const collectionsRequest = (libraryId: string) => ({
  path: libraryPath(libraryId, 'collections'),
  timeoutMs: WHOLE_LIBRARY_MS,
  schema: v.object({ results: listOf(collection) }),
})

export const itemRequest = (itemId: string) => ({
  path: itemPath(itemId),
  query: { expanded: 1 },
  schema: expandedItem,
})

export const batchRequest = (itemIds: string[]) => ({
  method: 'POST' as const,
  path: '/api/items/batch/get',
  body: { libraryItemIds: itemIds },
  schema: v.object({ libraryItems: v.array(v.unknown()) }),
})

/** What the socket's events about items, series, authors and collections have in common. */
export const libraryEvent = v.object({ id: v.string(), libraryId: v.optional(v.string()) })
