import type { Accounts } from '../../accounts/contract'
import { isOutage } from '../../api/errors'
import { automaticFetchingRequest, clearQueueRequest, fetchEpisodesRequest } from '../../api/podcast-feeds'
import type { Foundation } from '../../foundation'
import type { Details } from '../../catalogue/contract'
import type { FeedEpisode } from '../../model/podcast'
import type { ItemRef } from '../../model/refs'
import type { ServerFetch } from './contract'
import { decoded } from './feed-address'
import { batchesOf } from './fetch-batches'
import { fetchOf, hasNotArrived, isQueued, isUnsettled, withNews, without } from './fetch-states'
import { followQueue } from './follow-queue'
import { outcomeOf } from './outcome'
import { episodeSet, episodesNotIn, withoutGuid } from '../same-episode'

interface FetchServices {
  accounts: Pick<Accounts, 'connection'>
  details: Details
}

export type ShowFetches = ReturnType<typeof createShowFetches>

/** The episodes that the server fetches for one show. */
export function createShowFetches(
  base: Foundation,
  { accounts, details }: FetchServices,
  show: ItemRef,
  libraryId: string,
) {
  const connection = accounts.connection(show.accountId)
  const queue = followQueue(base, { connection, details }, show, libraryId)
  const { fetches, inTurn, readQueue, readShow } = queue
  const asked = episodeSet<FeedEpisode>([])

  function note(episodes: readonly FeedEpisode[], state: ServerFetch['state']) {
    const news = episodes.map((episode) => fetchOf(episode, state))
    fetches.set(withNews(fetches.get(), news))
  }

  /** The queue first: an episode that arrives between the two requests is then seen in the show. */
  async function missingAmong(wanted: readonly FeedEpisode[]) {
    await readQueue()
    return episodesNotIn([...(await readShow()), ...fetches.get().filter(isQueued)], wanted)
  }

  async function send(batch: readonly FeedEpisode[]) {
    try {
      await connection.request(fetchEpisodesRequest(show.itemId, batch))
      note(batch, 'waiting')
    } catch (error) {
      if (!isOutage(error)) throw error
      // Perhaps only the reply was lost. If there is no telling yet, the queue will say so later.
      note(batch, 'waiting')
      queue.loseContact()
      if ((await missingAmong(batch)).length < batch.length) return
      fetches.set(without(fetches.get(), batch))
      throw error
    }
  }

  async function ask(wanted: readonly FeedEpisode[]) {
    const missing = await missingAmong(wanted)
    if (!fetches.get().some(isUnsettled)) fetches.set([])
    missing.forEach(asked.add)
    // The server throws on an address that it cannot unescape, and drops the rest of the request.
    const sendable = missing.filter(({ enclosureUrl }) => decoded(enclosureUrl) !== null)
    note(without(missing, sendable), 'failed')
    for (const batch of batchesOf(sendable)) await send(batch)
    return missing.length
  }

  /** Only what was asked for here can be asked for again, since the server wants the feed's own words. */
  const retriable = () =>
    fetches
      .get()
      .filter(hasNotArrived)
      .flatMap((fetch) => asked.find(withoutGuid(fetch)) ?? [])

  async function cancelWaiting() {
    await readQueue()
    await connection.request(clearQueueRequest(show.itemId))
    fetches.set(fetches.get().filter(({ state }) => state !== 'waiting'))
    await queue.poll()
  }

  async function setAutomatic(on: boolean) {
    await connection.request(automaticFetchingRequest(show.itemId, on))
    await readShow()
  }

  return {
    fetches,
    /** Looks at the server's queue, and follows it for as long as this show is in it. */
    check: queue.check,
    /** Leaves out what the server has or is fetching, and gives the number of the rest. */
    ask: (episodes: readonly FeedEpisode[]) => outcomeOf(() => inTurn(() => ask(episodes))),
    retriable,
    /** The server cannot stop the episode that it has begun. */
    cancelWaiting: () => outcomeOf(() => inTurn(cancelWaiting)),
    setAutomatic: (on: boolean) => outcomeOf(() => inTurn(() => setAutomatic(on))),
    dismiss: () => fetches.set(fetches.get().filter(isUnsettled)),
  }
}
