import type { Connection } from '../../api/connection'
import { recentEpisodesRequest } from '../../api/podcast-episodes'
import { openAccountCache } from '../../cache/account-cache'
import type { Libraries } from '../../catalogue/contract'
import { folderOf } from '../../catalogue/copy/library-source'
import type { Foundation } from '../../foundation'
import type { ShowEpisode } from '../../model/playable'
import type { PlayableRef } from '../../model/refs'
import { inOrder } from '../episode-order'
import { showEpisodeOf, type EpisodeIndex } from './episode-index'
import { isRecentlyPublished } from './recent'

/** Each comes with its notes and its show's, so the longer list is only for those who have that many new ones. */
const COUNT = { usual: 50, most: 150 }

interface LatestList {
  refs: PlayableRef[]
  etag: string | null
}

interface Services {
  connection: Connection
  libraries: Libraries
  episodes: EpisodeIndex
}

/** The server's list of a library's newest unplayed episodes, and its saved copy. */
export function createLatestEpisodes(
  base: Foundation,
  { connection, libraries, episodes }: Services,
  libraryId: string,
) {
  const { accountId } = connection
  const cache = openAccountCache(base, connection)
  const cacheName = `${folderOf(libraryId)}/latest-episodes`
  let list: LatestList | null = null
  const loaded = Promise.all([cache.read<LatestList>(cacheName), episodes.loaded(accountId)]).then(
    ([saved]) => void (list = saved),
  )

  function countAfter(entries: readonly ShowEpisode[]) {
    const lastUsual = entries[COUNT.usual - 1]?.episode
    return lastUsual && isRecentlyPublished(lastUsual, connection.serverNowMs()) ? COUNT.most : COUNT.usual
  }

  async function request(count: number, etag: string | null) {
    const changed = await connection.requestIfChanged(recentEpisodesRequest(libraryId, count), etag)
    if (!changed) return null
    const listed = changed.reply.episodes.flatMap(({ episode, ...source }) =>
      episode ? { ...episode, source } : [],
    )
    // The server leaves episodes of one date in any order.
    const entries = inOrder({ episodes: listed }, 'newest').map(({ source, ...episode }) => ({
      ref: { accountId, itemId: source.itemId, episodeId: episode.id },
      show: { libraryId, title: source.showTitle, coverVersion: null },
      episode,
    }))
    return { entries, etag: changed.etag }
  }

  async function fetch() {
    await loaded
    const held = list?.refs.flatMap((ref) => episodes.known(ref) ?? []) ?? []
    const etag = held.length === list?.refs.length ? list.etag : null
    const count = countAfter(held)
    const [first] = await Promise.all([request(count, etag), libraries.catalogue(libraryId)?.load()])
    const changed = first && countAfter(first.entries) > count ? await request(COUNT.most, null) : first
    // The reply lacks the version of each cover, which the library's copy has.
    const entries = (changed?.entries ?? held).map(({ ref, show, episode }) =>
      showEpisodeOf(ref, libraries.summary(ref) ?? show, episode),
    )
    list = { refs: entries.map(({ ref }) => ref), etag: changed ? changed.etag : etag }
    await episodes.remember(accountId, entries)
    if (changed) await cache.write(cacheName, list)
  }

  return {
    loaded,
    fetch,
    /** Null until there is a saved list or a reply. */
    refs: () => list?.refs ?? null,
    /** Whether the server may have more, to take the places of those that were played. */
    isRunningLow: (unplayedCount: number) =>
      (list?.refs.length ?? 0) >= COUNT.usual && unplayedCount < COUNT.usual / 2,
  }
}
