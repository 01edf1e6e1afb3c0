import { inOrder, orderOf } from '../../podcasts/episode-order'
import { showsAsFinished, statusOf } from '../../model/progress'
import { keyOf, type PlayableRef } from '../../model/refs'
import type { PlaybackServices } from '../services'
import type { QueueEntry } from './queue'

/** What to offer at an item's end: the first in Up Next that is still to be heard, or else the sequel. */
export async function nextAfter(
  services: PlaybackServices,
  queued: readonly QueueEntry[],
  ended: PlayableRef,
): Promise<{ ref: PlayableRef; source: 'queue' | 'sequel' } | null> {
  const isDue = ({ ref, wasFinished }: QueueEntry) =>
    keyOf(ref) !== keyOf(ended) && (wasFinished || !showsAsFinished(services.progress.rows.get(keyOf(ref))))
  const entry = queued.find(isDue)
  if (entry) return { ref: entry.ref, source: 'queue' }
  // Without its show's details an episode has no known sequel, and there is nothing to offer.
  const sequel = await sequelOf(services, ended).catch(() => undefined)
  return sequel ? { ref: sequel, source: 'sequel' } : null
}

/** The next book of a series, or the next unplayed episode in the show's order. */
export async function sequelOf(
  services: PlaybackServices,
  ended: PlayableRef,
): Promise<PlayableRef | undefined> {
  const { accounts, downloads, libraries, progress, shows } = services
  if (ended.episodeId === null) {
    const book = await libraries.nextInSeries(ended)
    return book ? { ...ended, itemId: book.id } : undefined
  }
  const online = accounts.connection(ended.accountId).status.get() === 'online'
  const show = online ? await libraries.details.get(ended) : downloads.savedDetails(ended)
  const episodes = show ? inOrder(show, orderOf(show, shows.of(ended).order)) : []
  const endedIndex = episodes.findIndex(({ id }) => id === ended.episodeId)
  return episodes
    .filter(({ track }, index) => index > endedIndex && track !== null)
    .map(({ id }) => ({ ...ended, episodeId: id }))
    .find((ref) => statusOf(progress.rows.get(keyOf(ref))) !== 'finished')
}
