import * as v from 'valibot'
import type { DirectoryResult, Feed, FeedEpisode, Placement } from '../model/podcast'
import { failureOf } from './errors'
import { flag, listOf, optionalListOf, optionalNumber, readAs } from './fields'
import { itemPath, libraryPath, podcastPath } from './paths'
import { isSerialType, numberingFields, numberingOf } from './podcast-numbering'

/** How long the server waits for the directory before it answers with an empty list. */
export const DIRECTORY_WAIT_MS = 10_000
/** The server gives a feed or a cover 30 s. */
const OUTSIDE_HOST_TIMEOUT_MS = 40_000

const trimmed = v.fallback(v.pipe(v.string(), v.trim()), '')
const filled = v.pipe(v.string(), v.trim(), v.nonEmpty())
const optionalText = v.fallback(v.nullable(filled), null)
const webAddress = v.fallback(v.nullable(v.pipe(filled, v.regex(/^https?:\/\//i))), null)

const directoryResult = v.pipe(
  v.object({
    id: v.fallback(v.nullable(v.pipe(v.union([filled, v.number()]), v.transform(String))), null),
    title: filled,
    artistName: trimmed,
    feedUrl: webAddress,
    cover: webAddress,
    artworkUrl600: webAddress,
    genres: optionalListOf(filled),
  }),
  v.transform((found): DirectoryResult => ({
    directoryId: found.id,
    title: found.title,
    author: found.artistName,
    feedUrl: found.feedUrl,
    artworkUrl: found.cover ?? found.artworkUrl600,
    // The directory files every show under "Podcasts" too.
    genres: found.genres.filter((genre) => genre !== 'Podcasts'),
  })),
)

export const directoryRequest = (term: string, country = 'us') => ({
  path: '/api/search/podcast',
  query: { term, country },
  schema: listOf(directoryResult),
  timeoutMs: DIRECTORY_WAIT_MS * 1.5,
})

const numbering = v.object(numberingFields)

const feedEpisode = v.pipe(
  v.looseObject({
    title: trimmed,
    guid: optionalText,
    enclosure: v.looseObject({ url: filled }),
    publishedAt: optionalNumber,
    durationSeconds: optionalNumber,
  }),
  v.transform((found): FeedEpisode => ({
    title: found.title,
    guid: found.guid,
    enclosureUrl: found.enclosure.url,
    publishedAtMs: found.publishedAt,
    durationSec: found.durationSeconds ?? 0,
    ...numberingOf(v.parse(numbering, found)),
    asRead: found,
  })),
)

const feed = v.object({
  metadata: v.object({
    title: trimmed,
    author: trimmed,
    description: optionalText,
    image: webAddress,
    categories: optionalListOf(filled),
    language: optionalText,
    type: optionalText,
    explicit: v.fallback(v.union([v.string(), v.boolean()]), false),
  }),
  episodes: optionalListOf(feedEpisode),
})

export const feedRequest = (feedUrl: string) => ({
  method: 'POST' as const,
  path: '/api/podcasts/feed',
  body: { rssFeed: feedUrl },
  timeoutMs: OUTSIDE_HOST_TIMEOUT_MS,
  schema: v.pipe(
    v.object({ podcast: feed }),
    v.transform(({ podcast: { metadata, episodes } }): Feed => ({
      feedUrl,
      title: metadata.title,
      author: metadata.author,
      descriptionHtml: metadata.description,
      artworkUrl: metadata.image,
      genres: metadata.categories,
      language: metadata.language,
      isSerial: isSerialType(metadata.type),
      explicit: /^(yes|true|explicit)$/i.test(String(metadata.explicit)),
      episodes,
    })),
  ),
})

export const createShowRequest = (
  show: Feed,
  directoryId: string | null,
  place: Placement,
  path: string,
) => ({
  method: 'POST' as const,
  path: '/api/podcasts',
  body: {
    libraryId: place.libraryId,
    folderId: place.folder.id,
    path,
    media: {
      autoDownloadEpisodes: false,
      metadata: {
        title: show.title,
        author: show.author,
        description: show.descriptionHtml,
        feedUrl: show.feedUrl,
        imageUrl: show.artworkUrl,
        genres: show.genres,
        language: show.language,
        type: show.isSerial ? 'serial' : 'episodic',
        explicit: show.explicit,
        itunesId: directoryId,
      },
    },
  },
  schema: v.object({ id: v.string() }),
  timeoutMs: OUTSIDE_HOST_TIMEOUT_MS,
})

/** Both are a 400, told apart by the server's words. */
export function folderRefusalOf(error: unknown): 'folder-taken' | 'folder-refused' | null {
  const failure = failureOf(error)
  if (failure?.kind !== 'status' || failure.status !== 400) return null
  return /already exists/i.test(failure.text) ? 'folder-taken' : 'folder-refused'
}

export const fetchEpisodesRequest = (itemId: string, episodes: readonly FeedEpisode[]) => ({
  method: 'POST' as const,
  path: podcastPath(itemId, 'download-episodes'),
  body: episodes.map(({ asRead }) => asRead),
})

export const clearQueueRequest = (itemId: string) => ({ path: podcastPath(itemId, 'clear-queue') })

export const automaticFetchingRequest = (itemId: string, on: boolean) => ({
  method: 'PATCH' as const,
  path: itemPath(itemId, 'media'),
  body: { autoDownloadEpisodes: on },
})

const queued = v.pipe(
  v.object({ libraryItemId: v.string(), episodeDisplayTitle: trimmed, guid: optionalText, url: v.string() }),
  v.transform(({ libraryItemId, episodeDisplayTitle, guid, url }) => ({
    itemId: libraryItemId,
    episode: { title: episodeDisplayTitle, guid, enclosureUrl: url },
  })),
)

const fetchOutcome = v.object({ isFinished: flag, failed: flag })

/** The socket's word that the server has begun or ended an episode. */
export function readFetchEvent(payload: unknown) {
  const entry = readAs(queued, payload)
  const outcome = readAs(fetchOutcome, payload)
  if (!entry || !outcome) return null
  return { ...entry, state: outcome.failed ? 'failed' : outcome.isFinished ? 'done' : 'fetching' } as const
}

export const queueRequest = (libraryId: string) => ({
  path: libraryPath(libraryId, 'episode-downloads'),
  // The server caches this reply, and a failed fetch does not clear it. Only a random sort gets past that cache.
  query: { sort: 'random' },
  schema: v.object({
    currentDownload: v.fallback(v.nullable(queued), null),
    queue: listOf(queued),
  }),
})
