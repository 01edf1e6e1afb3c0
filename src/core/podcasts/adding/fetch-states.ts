import type { EpisodeIdentity } from '../../model/podcast'
import type { ServerFetch } from './contract'
import { episodeSet, withoutGuid } from '../same-episode'

// A fetch is looked up by its address, as the server does: the episodes of some feeds share one guid.

export const isQueued = ({ state }: ServerFetch) => state === 'waiting' || state === 'fetching'
export const isUnsettled = (fetch: ServerFetch) => isQueued(fetch) || fetch.state === 'left'
export const hasNotArrived = ({ state }: ServerFetch) => state === 'failed' || state === 'interrupted'

export function fetchOf(
  { title, guid, enclosureUrl }: EpisodeIdentity,
  state: ServerFetch['state'],
): ServerFetch {
  return { title, guid, enclosureUrl, state }
}

export function without<Entry extends EpisodeIdentity>(
  entries: readonly Entry[],
  others: readonly EpisodeIdentity[],
) {
  const leaving = episodeSet(others)
  return entries.filter((entry) => !leaving.find(withoutGuid(entry)))
}

/** Takes in news of some episodes, which may be ones that other people or the server's schedule asked for. */
export function withNews(fetches: readonly ServerFetch[], news: readonly ServerFetch[]): ServerFetch[] {
  const fresh = episodeSet(news)
  return [...fetches.map((fetch) => fresh.find(withoutGuid(fetch)) ?? fetch), ...without(news, fetches)]
}

/** Takes in the whole queue as the server has it now. */
export const withQueue = (fetches: readonly ServerFetch[], queue: readonly ServerFetch[]) =>
  withNews(
    fetches.map((fetch) => (isQueued(fetch) ? { ...fetch, state: 'left' } : fetch)),
    queue,
  )

export const withContactLost = (fetches: readonly ServerFetch[]): ServerFetch[] =>
  fetches.map((fetch) => (isQueued(fetch) ? { ...fetch, wasOutOfSight: true } : fetch))

/** The server keeps no record of a failure or a restart: the episode leaves the queue and is not in the show. */
export function withShow(fetches: readonly ServerFetch[], stored: readonly EpisodeIdentity[]): ServerFetch[] {
  const present = episodeSet(stored)
  return fetches.map((fetch) => {
    if (isQueued(fetch) || fetch.state === 'done') return fetch
    if (present.find(withoutGuid(fetch))) return fetchOf(fetch, 'done')
    return fetch.state === 'left' ? fetchOf(fetch, fetch.wasOutOfSight ? 'interrupted' : 'failed') : fetch
  })
}
