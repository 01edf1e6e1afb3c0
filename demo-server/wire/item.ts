import { durationOf, filesOf, FOLDERS } from '../state/catalogue'
import type { Episode, Item, MediaType, Show } from '../state/model'
import { stableId, type State } from '../state/state'
import { audioFilesJson, chaptersJson, ebookJson, libraryFilesJson, sizeOf, tracksJson } from './files'
import { expandedMetadataJson, metadataJson, shortMetadataJson } from './metadata'

export const mediaId = (state: State, itemId: string) => stableId(state.seed, `media/${itemId}`)
export const folderId = (state: State, type: MediaType) => stableId(state.seed, `folder/${type}`)
export const coverPath = (item: Item) => (item.cover === false ? null : `${item.path}/cover.jpg`)

const itemFacts = (state: State, item: Item) => ({
  id: item.id,
  ino: item.ino,
  oldLibraryItemId: null,
  libraryId: state.libraryIds[item.mediaType],
  folderId: folderId(state, item.mediaType),
  path: item.path,
  relPath: item.path.slice(FOLDERS[item.mediaType].length + 1),
  isFile: false,
  mtimeMs: item.addedAtMs,
  ctimeMs: item.addedAtMs,
  birthtimeMs: item.addedAtMs,
  addedAt: item.addedAtMs,
  updatedAt: item.updatedAtMs,
  isMissing: item.missing === true,
  isInvalid: false,
  mediaType: item.mediaType,
})

const mediaFacts = (state: State, item: Item) => ({
  id: mediaId(state, item.id),
  coverPath: coverPath(item),
  tags: item.tags ?? [],
  ...(item.mediaType === 'podcast' && {
    autoDownloadEpisodes: item.autoDownloadEpisodes,
    autoDownloadSchedule: '0 * * * *',
    lastEpisodeCheck: item.addedAtMs,
    maxEpisodesToKeep: 0,
    maxNewEpisodesToDownload: 3,
  }),
})

export function rowJson(state: State, item: Item) {
  const files = filesOf(item)
  const size = sizeOf(files)
  const counts =
    item.mediaType === 'podcast'
      ? { numEpisodes: item.episodes.length }
      : {
          numTracks: item.files.length,
          numAudioFiles: files.length,
          numChapters: typeof item.chapters === 'number' ? item.chapters : item.chapters.length,
          duration: durationOf(item),
          ebookFormat: ebookJson(item)?.ebookFormat,
        }
  return {
    ...itemFacts(state, item),
    media: { ...mediaFacts(state, item), metadata: shortMetadataJson(item), ...counts, size },
    numFiles: files.length,
    size,
  }
}

export function episodeJson(state: State, show: Show, episode: Episode) {
  const { publishedAtMs, addedAtMs } = episode
  return {
    libraryItemId: show.id,
    podcastId: mediaId(state, show.id),
    id: episode.id,
    oldEpisodeId: null,
    index: null,
    season: episode.season ?? '',
    episode: episode.episode ?? '',
    episodeType: '',
    title: episode.title,
    subtitle: '',
    description: episode.description,
    enclosure: { url: episode.url, type: 'audio/mpeg', length: String(sizeOf(episode.files)) },
    guid: episode.guid,
    pubDate: publishedAtMs === null ? '' : new Date(publishedAtMs).toUTCString(),
    chapters: chaptersJson(episode),
    audioFile: audioFilesJson(show, episode)[0],
    publishedAt: publishedAtMs,
    addedAt: addedAtMs,
    updatedAt: addedAtMs,
  }
}

export const expandedEpisodeJson = (state: State, show: Show, episode: Episode) => ({
  ...episodeJson(state, show, episode),
  audioTrack: tracksJson(show, episode)[0],
  size: sizeOf(episode.files),
  duration: durationOf(episode),
})

function contents(state: State, item: Item, asEpisode: typeof episodeJson) {
  if (item.mediaType === 'podcast')
    return { episodes: item.episodes.map((episode) => asEpisode(state, item, episode)) }
  return { audioFiles: audioFilesJson(item, item), chapters: chaptersJson(item), ebookFile: ebookJson(item) }
}

const scanFacts = (state: State, item: Item) => ({
  lastScan: item.addedAtMs,
  scanVersion: state.settings.version,
  libraryFiles: libraryFilesJson(item),
})

/** Without `expanded=1`: no tracks and no duration. */
export const plainJson = (state: State, item: Item) => ({
  ...itemFacts(state, item),
  ...scanFacts(state, item),
  media: {
    ...mediaFacts(state, item),
    libraryItemId: item.id,
    metadata: metadataJson(state, item),
    ...contents(state, item, episodeJson),
  },
})

export function expandedJson(state: State, item: Item) {
  const row = rowJson(state, item)
  return {
    ...row,
    ...scanFacts(state, item),
    media: {
      ...row.media,
      libraryItemId: item.id,
      metadata: expandedMetadataJson(state, item),
      ...contents(state, item, expandedEpisodeJson),
      ...(item.mediaType === 'book' && { tracks: tracksJson(item, item) }),
    },
  }
}
