import { atom } from 'nanostores'
import type { Connection } from '../../api/connection'
import { hasStatus } from '../../api/errors'
import { queueRequest, readFetchEvent } from '../../api/podcast-feeds'
import { createTurns } from '../../async/one-at-a-time'
import type { Details } from '../../catalogue/contract'
import type { Foundation } from '../../foundation'
import type { ItemRef } from '../../model/refs'
import type { ServerFetch } from './contract'
import {
  fetchOf,
  isQueued,
  isUnsettled,
  withContactLost,
  withNews,
  withQueue,
  withShow,
} from './fetch-states'

/** The reply lists the whole queue, so a long one is read less often. */
const POLL_MS = { least: 1000, perQueued: 2 }
/** A show's reply can be megabytes, so it is not read after every episode. */
const SHOW_CHECK_MS = 15_000

/** Follows one show's episodes through the server's queue. It polls too, since proxies often block the socket. */
export function followQueue(
  { ports, scheduler, log }: Foundation,
  { connection, details }: { connection: Connection; details: Details },
  show: ItemRef,
  libraryId: string,
) {
  const fetches = atom<readonly ServerFetch[]>([])
  const takeTurn = createTurns()
  const loseContact = () => fetches.set(withContactLost(fetches.get()))
  let showReadAtMs = ports.clock.monotonicMs()
  let hasArrivals = false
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
    hasArrivals = false
    const { episodes } = await details.refresh(show)
    showReadAtMs = ports.clock.monotonicMs()
    fetches.set(withShow(fetches.get(), episodes))
    return episodes
  }

  async function poll() {
    await readQueue()
    const isDue = ports.clock.monotonicMs() - showReadAtMs >= SHOW_CHECK_MS || !fetches.get().some(isQueued)
    if (isDue && (hasArrivals || fetches.get().some(({ state }) => state === 'left'))) await readShow()
  }

  function afterFailedPoll(error: unknown) {
    log.note('podcasts', 'the queue was not read', error)
    // The show or its library is gone, so there is nothing left to follow.
    if (hasStatus(error, 403, 404)) fetches.set([])
    else loseContact()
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

  function takeEvent(payload: unknown) {
    const event = readFetchEvent(payload)
    if (event?.itemId !== show.itemId || !fetches.get().some(isQueued)) return
    fetches.set(withNews(fetches.get(), [fetchOf(event.episode, event.state)]))
    hasArrivals ||= event.state === 'done'
  }

  connection.onLive('episode_download_started', takeEvent)
  connection.onLive('episode_download_finished', takeEvent)
  connection.onLive('connected', loseContact)
  connection.status.listen(loseContact)
  ports.device.inForeground.listen(loseContact)

  return { fetches, inTurn, readQueue, readShow, poll, check, loseContact }
}
