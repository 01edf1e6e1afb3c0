import * as v from 'valibot'
import type { PlayableRef } from '../model/refs'
import { listOf, text } from './fields'
import { readEpisode } from './library-items'
import { libraryPath, podcastPath } from './paths'

const recentEpisode = v.pipe(
  v.looseObject({
    libraryItemId: v.string(),
    podcast: v.object({ metadata: v.object({ title: text }) }),
  }),
  v.transform((found) => ({
    itemId: found.libraryItemId,
    showTitle: found.podcast.metadata.title,
    episode: readEpisode(found),
  })),
)

/** Unfinished episodes, newest first. */
export const recentEpisodesRequest = (libraryId: string, count: number) => ({
  path: libraryPath(libraryId, 'recent-episodes'),
  query: { limit: count, page: 0 },
  schema: v.object({ episodes: listOf(recentEpisode) }),
})

// This route gives the file but no track, which is the same file under an address that ends in its number.
const loneEpisode = v.pipe(
  v.looseObject({ audioFile: v.looseObject({ ino: v.union([v.string(), v.number()]) }) }),
  v.transform((found) =>
    readEpisode({ ...found, audioTrack: { ...found.audioFile, contentUrl: `/${found.audioFile.ino}` } }),
  ),
)

export const episodeRequest = ({ itemId, episodeId }: PlayableRef) => ({
  path: podcastPath(itemId, 'episode', episodeId ?? ''),
  schema: loneEpisode,
})
