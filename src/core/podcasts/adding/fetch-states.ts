import type { EpisodeIdentity } from '../../model/podcast'
import type { ServerFetch } from './contract'
import { episodeSet, episodesNotIn } from '../same-episode'

export const isQueued = ({ state }: ServerFetch) => state === 'waiting' || state === 'fetching'
export const isUnsettled = (fetch: ServerFetch) => isQueued(fetch) || fetch.state === 'left'

export function fetchOf({ title, guid, enclosureUrl }: EpisodeIdentity, state: ServerFetch['state']) {
  return { title, guid, enclosureUrl, state }
}

/** Takes in the queue as the server has it now, with what other people and its schedule have asked for. */
export function withQueue(fetches: readonly ServerFetch[], queue: readonly ServerFetch[]): ServerFetch[] {
  const queued = episodeSet(queue)
  const known = fetches.map(
    (fetch) => queued.find(fetch) ?? (isQueued(fetch) ? fetchOf(fetch, 'left') : fetch),
  )
  return [...known, ...episodesNotIn(fetches, queue)]
}

/** The server keeps no record of a failure: the episode leaves the queue and is not in the show. */
export function withShow(fetches: readonly ServerFetch[], stored: readonly EpisodeIdentity[]): ServerFetch[] {
  const present = episodeSet(stored)
  return fetches.map((fetch) =>
    isQueued(fetch) || fetch.state === 'done'
      ? fetch
      : fetchOf(fetch, present.find(fetch) ? 'done' : 'failed'),
  )
}
