import type { Connection } from '../../api/connection'
import type { Libraries } from '../../catalogue/contract'
import type { ItemSummary } from '../../model/item'
import type { EpisodeIdentity, Feed } from '../../model/podcast'
import { episodeSet, withoutGuid } from '../same-episode'
import type { ShowSource } from './contract'
import { feedKeyOf } from './feed-address'
import { readFeed } from './read-feed'

/** Each costs the server a visit to its feed. */
const MOST_COMPARED = 5

const keysOf = ({ feedUrl, directoryId }: ShowSource) => [
  ...(feedUrl ? [feedKeyOf(feedUrl)] : []),
  ...(directoryId ? [`id ${directoryId}`] : []),
]

export type HeldShows = ReturnType<typeof createHeldShows>

/** Which shows the active server has already, by the local copies of its podcast libraries. */
export function createHeldShows(libraries: Libraries) {
  const byKey = new WeakMap<readonly ItemSummary[], Map<string, ItemSummary>>()
  const libraryIds = () =>
    libraries.list.get().flatMap(({ id, mediaType }) => (mediaType === 'podcast' ? id : []))
  const all = () => libraryIds().flatMap((id) => libraries.items(id).get())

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

  /** Its feed may have died, and it may have no episodes yet, so either will do. */
  async function episodesOf(connection: Connection, { id, show }: ItemSummary) {
    const stored = () => libraries.details.get({ accountId: connection.accountId, itemId: id })
    const { episodes } = await readFeed(connection, {
      feedUrl: show?.feedUrl ?? null,
      directoryId: null,
    }).catch(stored)
    return episodeSet<EpisodeIdentity>(episodes)
  }

  return {
    all,
    libraryIds,
    refresh: () => Promise.all(libraryIds().map((id) => libraries.refresh(id))),

    find(source: ShowSource): ItemSummary | undefined {
      const keys = keysOf(source)
      return libraryIds().flatMap((id) => keys.flatMap((key) => showsByKey(id).get(key) ?? []))[0]
    },

    /**
     * The server follows redirects without saying where to, so a show under another address is known by its newest
     * audio. Guids would not do: a members' edition shares them with the public one.
     */
    async holdsUnderOtherAddress(
      connection: Connection,
      feed: Feed,
      isSuspect: (show: ItemSummary) => boolean,
    ) {
      const [newest] = feed.episodes
      if (!newest) return false
      for (const show of all().filter(isSuspect).slice(0, MOST_COMPARED)) {
        if ((await episodesOf(connection, show)).find(withoutGuid(newest))) return true
      }
      return false
    },
  }
}
