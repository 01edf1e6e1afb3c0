import type { BookDetails, BookSpec, ChaptersSpec, EpisodeSpec, FileSpec, ShowSpec } from '../library/specs'
import { audioBytes } from '../media/audio'
import {
  addBook,
  addEpisode,
  addShow,
  allBooks,
  createFile,
  filesOf,
  itemNamed,
  removeItem,
  touch,
} from '../state/catalogue'
import type { Item } from '../state/model'
import { emit, type State } from '../state/state'
import { expandedJson } from '../wire/item'
import { bookNamed, episodeNamed, showNamed } from './names'

/** The catalogue, read directly or changed as an admin or a scan would. Items are named by id or title. */
export function libraryControl(state: State) {
  function announce(event: string, ...items: Item[]): void {
    const payloads = () => items.map((item) => expandedJson(state, item))
    state.memory.sortedLists.clear()
    emit(state, event, () => (event.startsWith('items_') ? payloads() : payloads()[0]))
  }

  function fileAt(item: Item, index: number) {
    const file = filesOf(item)[index]
    if (!file) throw new Error(`"${item.title}" has no file at index ${index}`)
    return file
  }

  return {
    libraryIds: state.libraryIds,
    item: (name: string) => expandedJson(state, itemNamed(state, name)),
    itemId: (name: string) => itemNamed(state, name).id,
    episodeId: (show: string, episode: string) => episodeNamed(state, show, episode).id,

    /** Files count from 0. */
    fileBytes(name: string, index = 0): Buffer {
      const bytes = audioBytes(fileAt(itemNamed(state, name), index))
      return bytes.read(0, bytes.size)
    },

    addBook(spec: BookSpec): string {
      const book = addBook(state, spec)
      announce('items_added', book)
      return book.id
    },

    addShow(spec: ShowSpec): string {
      const show = addShow(state, spec)
      announce('item_added', show)
      return show.id
    },

    addEpisode(name: string, spec: EpisodeSpec): string {
      const show = showNamed(state, name)
      const { id } = addEpisode(state, show, spec)
      touch(state, show)
      announce('item_updated', show)
      return id
    },

    /** A change of chapters alone leaves `updatedAt` as it was. */
    editBook(name: string, changes: Partial<BookDetails> & { chapters?: ChaptersSpec }) {
      const book = Object.assign(bookNamed(state, name), changes)
      if (Object.keys(changes).some((key) => key !== 'chapters')) touch(state, book)
      announce('item_updated', book)
    },

    /** Leaves `updatedAt` as it was. */
    renameNarrator(from: string, to: string) {
      const books = allBooks(state).filter(({ narrators }) => narrators?.includes(from))
      for (const book of books) book.narrators = book.narrators?.map((name) => (name === from ? to : name))
      announce('items_updated', ...books)
    },

    /** The new file has other bytes and another address. Unless told otherwise, it has the same size. */
    replaceFile(name: string, index = 0, spec: FileSpec = {}) {
      const item = itemNamed(state, name)
      const old = fileAt(item, index)
      const { durationSec, codec, kbps } = old
      const modifiedAtMs = Math.max(state.now(), old.modifiedAtMs + 1000)
      const file = createFile(state, { name: old.name, durationSec, codec, kbps, ...spec }, '', modifiedAtMs)
      for (const playable of item.mediaType === 'book' ? [item] : item.episodes) {
        playable.files = playable.files.map((other) => (other === old ? file : other))
      }
      touch(state, item)
      announce('items_updated', item)
    },

    removeItem(name: string) {
      const item = itemNamed(state, name)
      removeItem(state, item)
      emit(state, 'item_removed', () => ({ id: item.id, libraryId: state.libraryIds[item.mediaType] }))
    },
  }
}
