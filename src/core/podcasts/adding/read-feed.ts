import type { Connection } from '../../api/connection'
import { hasStatus } from '../../api/errors'
import { feedRequest } from '../../api/podcast-feeds'
import type { Feed } from '../../model/podcast'
import { inOrder } from '../episode-order'
import { distinctEpisodes } from '../same-episode'
import type { ShowSource } from './contract'
import { PodcastError } from './outcome'

/** Newest episode first. The source's words fill what the feed leaves out. */
export async function readFeed(
  connection: Connection,
  source: ShowSource,
  signal?: AbortSignal,
): Promise<Feed> {
  if (source.feedUrl === null) throw new PodcastError('no-feed')
  const feed = await connection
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
    episodes: inOrder({ episodes: distinctEpisodes(feed.episodes), isSerial: feed.isSerial }, 'newest'),
  }
}
