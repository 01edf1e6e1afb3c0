import { generateBooks, generateEpisodes } from '../library/generate'
import { documentBytes } from '../media/document-bytes'
import type { BookSpec, EpisodeSpec, FileSpec, LibrarySpec, ShowSpec } from '../library/specs'
import { FORMATS } from '../media/formats'
import type { AudioFile } from '../media/audio-file'
import type { Book, Episode, Item, MediaRef, MediaType, Playable, Show, User } from './model'
import { nextId, type State } from './state'

export const FOLDERS: Record<MediaType, string> = { book: '/audiobooks', podcast: '/podcasts' }

export const nextIno = (state: State) => String(1_000_000 + ++state.serial)

export function createFile(state: State, spec: FileSpec, stem: string, modifiedAtMs: number): AudioFile {
  const { codec = 'mp3', sizeBytes, clips, kbps = sizeBytes ? 160 : 16 } = spec
  return {
    ino: nextIno(state),
    name: spec.name ?? stem + FORMATS[codec].ext,
    durationSec: spec.durationSec ?? (sizeBytes ? sizeBytes / (kbps * 125) : 60),
    trueDurationSec: spec.trueDurationSec,
    codec,
    kbps,
    modifiedAtMs,
    clips,
  }
}

function register<T extends Item>(state: State, item: T): T {
  state.items.set(item.id, item)
  state.memory.sortedLists.clear()
  state.memory.queueReplies.clear()
  return item
}

export function addBook(state: State, spec: BookSpec): Book {
  const { files = [spec.durationSec ?? 60], codec, ebookOnly = false, addedAtMs = state.now() } = spec
  return register(state, {
    ...spec,
    id: spec.id ?? nextId(state),
    mediaType: 'book',
    ino: nextIno(state),
    path: `${FOLDERS.book}/${spec.authors?.[0] ?? 'Unknown'}/${spec.title}`,
    addedAtMs,
    updatedAtMs: addedAtMs,
    documents: spec.documents ?? (ebookOnly ? [{ name: `${spec.title}.epub` }] : undefined),
    chapters: spec.chapters ?? 0,
    files: (ebookOnly ? [] : files).map((file, index) => {
      const fileSpec = typeof file === 'number' ? { durationSec: file } : file
      return createFile(state, { codec, ...fileSpec }, `Part ${index + 1}`, addedAtMs)
    }),
  })
}

export const documentsOf = (item: Item) =>
  ((item.mediaType === 'book' && item.documents) || []).map((document, index) => ({
    ino: `${item.ino}0${index}`,
    name: document.name,
    bytes: documentBytes(document),
    modifiedAtMs: document.modifiedAtMs ?? item.addedAtMs,
  }))

export function addEpisode(state: State, show: Show, spec: EpisodeSpec): Episode {
  const id = spec.id ?? nextId(state)
  const episode = {
    id,
    title: spec.title,
    description: spec.description ?? '',
    guid: spec.guid === undefined ? `guid-${id}` : spec.guid,
    url: spec.url ?? `https://feeds.example.test/audio/${id}.mp3`,
    publishedAtMs: spec.publishedAtMs === undefined ? state.now() : spec.publishedAtMs,
    season: spec.season,
    episode: spec.episode,
    addedAtMs: spec.addedAtMs ?? state.now(),
    chapters: spec.chapters ?? 0,
    files: [createFile(state, spec, spec.title, show.addedAtMs)],
  }
  show.episodes.push(episode)
  return episode
}

export function addShow(state: State, spec: ShowSpec, path = `${FOLDERS.podcast}/${spec.title}`): Show {
  const { episodes = [], addedAtMs = state.now() } = spec
  const show = register<Show>(state, {
    ...spec,
    id: spec.id ?? nextId(state),
    mediaType: 'podcast',
    ino: nextIno(state),
    path,
    addedAtMs,
    updatedAtMs: addedAtMs,
    episodes: [],
    autoDownloadEpisodes: false,
  })
  const specs = typeof episodes === 'number' ? generateEpisodes(episodes, state.now()) : episodes
  for (const episode of specs) addEpisode(state, show, episode)
  return show
}

export function loadLibrary(state: State, spec: LibrarySpec): void {
  const { books = [], shows = [], collections = [], authors = {}, series = {} } = spec
  state.profiles = { authors, series }
  for (const book of typeof books === 'number' ? generateBooks(books, spec, state.now()) : books) {
    addBook(state, book)
  }
  for (const show of shows) addShow(state, show)
  state.collections = collections.map(({ name, description = null, books: names }) => ({
    id: nextId(state),
    name,
    description,
    bookIds: names.map((book) => itemNamed(state, book).id),
  }))
}

export function touch(state: State, item: Item): void {
  item.updatedAtMs = Math.max(state.now(), item.updatedAtMs + 1)
  state.memory.sortedLists.clear()
  state.memory.queueReplies.clear()
}

/** Bookmarks and listening sessions outlive their item, as on the real server. */
export function removeItem(state: State, item: Item): void {
  state.items.delete(item.id)
  state.memory.sortedLists.clear()
  state.memory.queueReplies.clear()
  const remains = (ref: MediaRef) => ref.libraryItemId !== item.id
  for (const user of state.users) {
    user.progress = user.progress.filter(remains)
    user.playlists = user.playlists.filter((playlist) => {
      const wasEmpty = playlist.items.length === 0
      playlist.items = playlist.items.filter(remains)
      return wasEmpty || playlist.items.length > 0
    })
  }
}

/** Of two items with one title, the one that is not missing. */
export function itemNamed(state: State, idOrTitle: string): Item {
  const titled = (wanted: (item: Item) => boolean) =>
    [...state.items.values()].find((item) => item.title === idOrTitle && wanted(item))
  const item = state.items.get(idOrTitle) ?? titled(({ missing }) => !missing) ?? titled(() => true)
  if (!item) throw new Error(`The stand-in has no item "${idOrTitle}"`)
  return item
}

export const canOpen = (user: User, item: Item) =>
  !user.hiddenItemIds?.includes(item.id) && (user.explicit || item.mediaType !== 'book' || !item.explicit)

export const allBooks = (state: State) =>
  [...state.items.values()].filter((item) => item.mediaType === 'book')

export const episodeOf = (item: Item, episodeId: string | null | undefined) =>
  item.mediaType === 'podcast' ? item.episodes.find(({ id }) => id === episodeId) : undefined

export const playableOf = (item: Item, episodeId: string | null | undefined) =>
  item.mediaType === 'book' ? item : episodeOf(item, episodeId)

const withExcluded = ({ files, excludedFiles }: Playable) =>
  excludedFiles ? [...files, ...excludedFiles] : files

export const filesOf = (item: Item) =>
  item.mediaType === 'book' ? withExcluded(item) : item.episodes.flatMap(({ files }) => files)

/** Excluded files count, as on the real server. */
export const durationOf = (playable: Playable) =>
  withExcluded(playable).reduce((sum, file) => sum + file.durationSec, 0)

export const sameMedia = (a: MediaRef, b: MediaRef) =>
  a.libraryItemId === b.libraryItemId && a.episodeId === b.episodeId
