import { atom } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import { hasStatus, isOutage } from '../../api/errors'
import {
  automaticFetchingRequest,
  clearQueueRequest,
  fetchEpisodesRequest,
  queueRequest,
} from '../../api/podcast-feeds'
import type { Foundation } from '../../foundation'
import type { Details } from '../../catalogue/contract'
import type { FeedEpisode } from '../../model/podcast'
import type { ItemRef } from '../../model/refs'
import { createTurns } from '../../async/one-at-a-time'
import type { ServerFetch } from './contract'
import { decoded } from './feed-address'
import { fetchOf, isQueued, isUnsettled, withQueue, withShow } from './fetch-states'
import { outcomeOf } from './outcome'
import { episodesNotIn } from '../same-episode'

const POLL_MS = { least: 1000, perQueued: 20 }
/** A show's reply can be megabytes, so it is not read after every episode. */
const SHOW_CHECK_MS = 15_000
/** Show notes travel with each episode, and the server refuses a body over 10 MB. */
const EPISODES_PER_REQUEST = 100

interface FetchServices {
  accounts: Pick<Accounts, 'connection'>
  details: Details
}

export type ShowFetches = ReturnType<typeof createShowFetches>

/** The episodes that the server fetches for one show. It polls, since proxies often block the socket. */
export function createShowFetches(
  { ports, scheduler, log }: Foundation,
  { accounts, details }: FetchServices,
  show: ItemRef,
  libraryId: string,
) {
  const connection = accounts.connection(show.accountId)
  const fetches = atom<readonly ServerFetch[]>([])
  const takeTurn = createTurns()
  let showReadAtMs = ports.clock.monotonicMs()
  let cancelPoll = () => {}

  /** One step at a time, so that a second press sees what the first has queued. */
  const inTurn = <Value>(step: () => Promise<Value>) => takeTurn(() => step().finally(pollSoon))

  async function readQueue() {
    const { currentDownload, queue } = await connection.request(queueRequest(libraryId))
    const ofShow = (entries: typeof queue, state: ServerFetch['state']) =>
      entries.filter(({ itemId }) => itemId === show.itemId).map(({ episode }) => fetchOf(episode, state))
    const current = ofShow(currentDownload ? [currentDownload] : [], 'fetching')
    fetches.set(withQueue(fetches.get(), [...current, ...ofShow(queue, 'waiting')]))
  }

  /** A request that is under way may be older than the last change, so it is waited out and not shared. */
  async function readShow() {
    if (details.state(show).get().loading) await details.refresh(show)
    const { episodes } = await details.refresh(show)
    showReadAtMs = ports.clock.monotonicMs()
    fetches.set(withShow(fetches.get(), episodes))
    return episodes
  }

  async function poll() {
    await readQueue()
    const isDue = ports.clock.monotonicMs() - showReadAtMs >= SHOW_CHECK_MS || !fetches.get().some(isQueued)
    if (isDue && fetches.get().some(({ state }) => state === 'left')) await readShow()
  }

  function afterFailedPoll(error: unknown) {
    log.note('podcasts', 'the queue was not read', error)
    // The show or its library is gone, so there is nothing left to follow.
    if (hasStatus(error, 403, 404)) fetches.set([])
  }

  const check = () => void inTurn(() => poll().catch(afterFailedPoll))

  function pollSoon() {
    cancelPoll()
    const count = fetches.get().filter(isUnsettled).length
    if (count === 0 || connection.signal.aborted) return
    cancelPoll = scheduler.after(POLL_MS.least + count * POLL_MS.perQueued, () =>
      ports.device.inForeground.get() && connection.status.get() === 'online' ? check() : pollSoon(),
    )
  }

  function note(episodes: readonly FeedEpisode[], state: ServerFetch['state']) {
    fetches.set([...episodesNotIn(episodes, fetches.get()), ...episodes.map((one) => fetchOf(one, state))])
  }

  async function ask(wanted: readonly FeedEpisode[]) {
    if (!fetches.get().some(isUnsettled)) fetches.set([])
    // The queue first: an episode that arrives between the two requests is then seen in the show.
    await readQueue()
    const missing = episodesNotIn([...(await readShow()), ...fetches.get().filter(isQueued)], wanted)
    // The server throws on an address that it cannot unescape, and drops the rest of the request.
    const sendable = missing.filter(({ enclosureUrl }) => decoded(enclosureUrl) !== null)
    note(episodesNotIn(sendable, missing), 'failed')
    for (let from = 0; from < sendable.length; from += EPISODES_PER_REQUEST) {
      const batch = sendable.slice(from, from + EPISODES_PER_REQUEST)
      // Noted first, so that they are followed even if only the reply is lost.
      note(batch, 'waiting')
      await connection.request(fetchEpisodesRequest(show.itemId, batch)).catch((error: unknown) => {
        if (!isOutage(error)) fetches.set(episodesNotIn(batch, fetches.get()))
        throw error
      })
    }
    return missing.length
  }

  async function cancelWaiting() {
    await readQueue()
    await connection.request(clearQueueRequest(show.itemId))
    fetches.set(fetches.get().filter(({ state }) => state !== 'waiting'))
    await poll()
  }

  async function setAutomatic(on: boolean) {
    await connection.request(automaticFetchingRequest(show.itemId, on))
    await readShow()
  }

  return {
    fetches,
    /** Looks at the server's queue, and follows it for as long as this show is in it. */
    check,
    /** Leaves out what the server has or is fetching, and gives the number of the rest. */
    ask: (episodes: readonly FeedEpisode[]) => outcomeOf(() => inTurn(() => ask(episodes))),
    /** The server cannot stop the episode that it has begun. */
    cancelWaiting: () => outcomeOf(() => inTurn(cancelWaiting)),
    setAutomatic: (on: boolean) => outcomeOf(() => inTurn(() => setAutomatic(on))),
    dismiss: () => fetches.set(fetches.get().filter(isUnsettled)),
  }
}
