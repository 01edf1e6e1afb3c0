import { each } from '../../async/interruptible-work'
import type { Libraries } from '../../catalogue/contract'
import type { Downloads } from '../../downloads/contract'
import { labelOfEpisode } from '../../model/playable'
import { keyOf } from '../../model/refs'
import type { EpisodeIndex } from '../../podcasts/episodes/episode-index'
import type { RunInSlices } from '../../time/slicer'
import type { KnownEpisode } from './word-index'

export interface EpisodeSources {
  libraries: Pick<Libraries, 'list' | 'items' | 'summary' | 'details'>
  downloads: Pick<Downloads, 'rows'>
  episodes: Pick<EpisodeIndex, 'loaded' | 'all'>
}

/** Those of the shows that have been opened, the latest and last used ones, and downloads. No request is made. */
export async function knownEpisodesOf(
  accountId: string,
  { libraries, downloads, episodes }: EpisodeSources,
  inSlices: RunInSlices,
): Promise<KnownEpisode[]> {
  const known = new Map<string, KnownEpisode>()
  const add = (episode: KnownEpisode) => known.set(keyOf(episode.ref), episode)
  const shows = libraries.list
    .get()
    .flatMap(({ id, mediaType }) => (mediaType === 'podcast' ? libraries.items(id).get() : []))

  for (const download of downloads.rows.all()) {
    if (download.ref.accountId === accountId && download.ref.episodeId !== null) add(download)
  }
  for (const show of shows) {
    const itemRef = { accountId, itemId: show.id }
    const detail = libraries.details.inMemory(itemRef) ?? (await libraries.details.saved(itemRef))
    await inSlices(
      each(detail?.episodes ?? [], (episode) =>
        add({ ref: { ...itemRef, episodeId: episode.id }, ...labelOfEpisode(show, episode) }),
      ),
    )
  }
  await episodes.loaded(accountId)
  for (const { ref, episode } of episodes.all(accountId)) {
    const show = libraries.summary(ref)
    if (show) add({ ref, ...labelOfEpisode(show, episode) })
  }
  return [...known.values()]
}
