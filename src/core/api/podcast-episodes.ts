import * as v from 'valibot'
import type { PlayableRef } from '../model/refs'
import { lenientList, readEpisode } from './library-items'

export const podcastPath = (itemId: string, rest: string) =>
  `/api/podcasts/${encodeURIComponent(itemId)}/${rest}`

const recentEpisode = v.pipe(
  v.looseObject({
    libraryItemId: v.string(),
    podcast: v.object({ metadata: v.object({ title: v.fallback(v.string(), '') }) }),
  }),
  v.transform((found) => ({
    itemId: found.libraryItemId,
    showTitle: found.podcast.metadata.title,
    episode: readEpisode(found),
  })),
)

/** Unfinished episodes, newest first. */
export const recentEpisodesRequest = (libraryId: string, count: number) => ({
  path: `/api/libraries/${encodeURIComponent(libraryId)}/recent-episodes`,
  query: { limit: count, page: 0 },
  schema: v.object({ episodes: v.pipe(v.array(v.unknown()), lenientList(recentEpisode)) }),
})

// This route gives the file but no track, which is the same file under an address that ends in its number.
const loneEpisode = v.pipe(
  v.looseObject({ audioFile: v.looseObject({ ino: v.union([v.string(), v.number()]) }) }),
  v.transform((found) =>
    readEpisode({ ...found, audioTrack: { ...found.audioFile, contentUrl: `/${found.audioFile.ino}` } }),
  ),
)

export const episodeRequest = ({ itemId, episodeId }: PlayableRef) => ({
  path: podcastPath(itemId, `episode/${encodeURIComponent(episodeId ?? '')}`),
  schema: loneEpisode,
})
