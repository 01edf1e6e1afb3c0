import type { Foundation } from '../foundation'
import { statusOf } from '../model/progress'
import { keyOf, refOf, type ItemRef, type PlayableRef } from '../model/refs'
import { inOrder, orderOf } from '../podcasts/episode-order'
import type { CarServices } from './contract'
import { patiently } from './patience'

/** The newest if that was asked for. Otherwise the one last heard, or the first unplayed in the show's order. */
export async function chooseEpisode(
  base: Foundation,
  services: CarServices,
  show: ItemRef,
  wantsNewest: boolean,
): Promise<PlayableRef | undefined> {
  const { downloads, libraries, progress, shows } = services
  const { details } = libraries
  // What cannot be streamed now is not worth asking about.
  const isStreamed = services.canPlay(refOf(show))
  if (isStreamed)
    await patiently(
      base,
      details.refresh(show).catch(() => null),
    )
  const saved = details.inMemory(show) ?? (await details.saved(show))
  const detail = isStreamed
    ? (saved ?? downloads.savedDetails(show))
    : (downloads.savedDetails(show) ?? saved)
  const order = wantsNewest ? 'newest' : orderOf(detail, shows.of(show).order)
  const all = inOrder(detail ?? { episodes: [] }, order)
    .filter(({ track }) => track !== null)
    .map(({ id }) => ({ ...show, episodeId: id }))
  const choices = all.filter((ref) => services.canPlay(ref))
  if (wantsNewest) return choices[0] ?? all[0]
  const rowOf = (ref: PlayableRef) => progress.rows.get(keyOf(ref))
  const [lastHeard] = choices
    .filter((ref) => statusOf(rowOf(ref)) === 'in-progress')
    .sort((a, b) => (rowOf(b)?.updatedAtMs ?? 0) - (rowOf(a)?.updatedAtMs ?? 0))
  return lastHeard ?? choices.find((ref) => statusOf(rowOf(ref)) === 'not-started') ?? choices[0] ?? all[0]
}
