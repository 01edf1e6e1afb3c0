import type { Accounts } from '../../accounts/contract'
import { hasStatus, ServerError } from '../../api/errors'
import {
  createShowRequest,
  DIRECTORY_WAIT_MS,
  directoryRequest,
  feedRequest,
  folderRefusalOf,
} from '../../api/podcast-feeds'
import type { Foundation } from '../../foundation'
import type { Libraries } from '../../catalogue/contract'
import type { ItemSummary } from '../../model/item'
import type { DirectoryResult, Feed, Placement } from '../../model/podcast'
import { feedKeyOf } from './feed-address'
import { serverPathOf } from './folder-name'
import { outcomeOf, PodcastError } from './outcome'
import { episodesNotIn } from '../same-episode'

type ShowSource = Pick<DirectoryResult, 'feedUrl' | 'directoryId'> & Partial<DirectoryResult>

interface Services {
  accounts: Pick<Accounts, 'activeId' | 'connection'>
  libraries: Libraries
}

/** Finds shows and adds them to the active server. The server does all the talking to directories and feeds. */
export function createShowAdding({ ports }: Foundation, { accounts, libraries }: Services) {
  const byKey = new WeakMap<readonly ItemSummary[], Map<string, ItemSummary>>()
  const podcastLibraries = () => libraries.list.get().filter(({ mediaType }) => mediaType === 'podcast')

  function connection() {
    const accountId = accounts.activeId.get()
    if (accountId === null) throw new ServerError({ kind: 'signed-out' })
    return accounts.connection(accountId)
  }

  const keysOf = ({ feedUrl, directoryId }: ShowSource) => [
    ...(feedUrl ? [feedKeyOf(feedUrl)] : []),
    ...(directoryId ? [`id ${directoryId}`] : []),
  ]

  function showsByKey(libraryId: string) {
    const items = libraries.items(libraryId).get()
    const shows =
      byKey.get(items) ??
      new Map(
        items.flatMap((item) => (item.show ? keysOf(item.show) : []).map((key) => [key, item] as const)),
      )
    byKey.set(items, shows)
    return shows
  }

  function inLibrary(source: ShowSource): ItemSummary | undefined {
    const keys = keysOf(source)
    return podcastLibraries().flatMap(({ id }) => keys.flatMap((key) => showsByKey(id).get(key) ?? []))[0]
  }

  const refreshLibraries = () => Promise.all(podcastLibraries().map(({ id }) => libraries.refresh(id)))

  async function create(feed: Feed, source: ShowSource, place: Placement): Promise<string> {
    const server = connection()
    await refreshLibraries()
    if (inLibrary(source)) throw new PodcastError('already-in-library')
    try {
      const { id } = await server.request(
        createShowRequest(feed, source.directoryId, place, serverPathOf(place)),
      )
      await libraries.refresh(place.libraryId)
      return id
    } catch (error) {
      const refusal = folderRefusalOf(error)
      if (refusal) throw new PodcastError(refusal)
      // The show may have been made, and only the reply lost.
      await libraries.refresh(place.libraryId)
      const made = inLibrary(source)
      if (!made) throw error
      return made.id
    }
  }

  return {
    /** By the local copies of the podcast libraries, so it changes with `libraries.catalogues`. */
    inLibrary,
    refreshLibraries,
    search: (term: string, signal?: AbortSignal) =>
      outcomeOf(async () => {
        const startMs = ports.clock.monotonicMs()
        const results = await connection().request({ ...directoryRequest(term), signal })
        // The server answers a timeout as it does no matches; only the wait tells them apart.
        if (results.length === 0 && ports.clock.monotonicMs() - startMs >= DIRECTORY_WAIT_MS)
          throw new PodcastError('directory-timed-out')
        return results
      }),
    /** Newest episode first. The directory's words fill what the feed leaves out. */
    readFeed: (source: ShowSource, signal?: AbortSignal) =>
      outcomeOf(async (): Promise<Feed> => {
        if (source.feedUrl === null) throw new PodcastError('no-feed')
        const feed = await connection()
          .request({ ...feedRequest(source.feedUrl), signal })
          .catch((error: unknown) => {
            throw hasStatus(error, 400, 404) ? new PodcastError('unreadable-feed') : error
          })
        return {
          ...feed,
          title: feed.title || source.title || new URL(source.feedUrl).host,
          author: feed.author || (source.author ?? ''),
          artworkUrl: feed.artworkUrl ?? source.artworkUrl ?? null,
          genres: source.genres?.length ? source.genres : feed.genres,
          episodes: episodesNotIn([], feed.episodes).sort(
            (a, b) => (b.publishedAtMs ?? 0) - (a.publishedAtMs ?? 0),
          ),
        }
      }),
    /** Gives the new show's id. It takes a feed that has been read, so an unreadable one makes nothing. */
    add: (feed: Feed, directoryId: string | null, place: Placement) =>
      outcomeOf(() => create(feed, { feedUrl: feed.feedUrl, directoryId }, place)),
  }
}
