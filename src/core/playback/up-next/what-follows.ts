import { inShowOrder } from '../../podcasts/show-preferences'
import { statusOf } from '../../model/progress'
import { keyOf, type PlayableRef } from '../../model/refs'
import type { PlaybackServices } from '../services'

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
  const episodes = inShowOrder(show?.episodes ?? [], shows.of(ended).order)
  const endedIndex = episodes.findIndex(({ id }) => id === ended.episodeId)
  return episodes
    .filter(({ track }, index) => index > endedIndex && track !== null)
    .map(({ id }) => ({ ...ended, episodeId: id }))
    .find((ref) => statusOf(progress.rows.get(keyOf(ref))) !== 'finished')
}
