import type { BookDetails, BookSpec, ChaptersSpec, EpisodeSpec, ShowSpec } from '../library/specs'
import { addBook, addEpisode, addShow, allBooks, itemNamed, removeItem, touch } from '../state/catalogue'
import type { Item } from '../state/model'
import type { State } from '../state/state'
import { expandedJson } from '../wire/item'
import { announceItems, announceRemoval } from './announce'
import { bookNamed, episodeNamed, showNamed } from './find-by-name'

/** The catalogue, read directly or changed as an admin or a scan would. Items are named by id or title. */
export function libraryControl(state: State) {
  const announce = (event: string, ...items: Item[]) => announceItems(state, event, ...items)

  return {
    libraryIds: state.libraryIds,
    item: (name: string) => expandedJson(state, itemNamed(state, name)),
    itemId: (name: string) => itemNamed(state, name).id,
    episodeId: (show: string, episode: string) => episodeNamed(state, show, episode).id,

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

    /** Everyone's progress goes with it. */
    removeEpisode(name: string, episode: string) {
      const show = showNamed(state, name)
      const { id } = episodeNamed(state, name, episode)
      show.episodes = show.episodes.filter((other) => other.id !== id)
      for (const user of state.users)
        user.progress = user.progress.filter(({ episodeId }) => episodeId !== id)
      touch(state, show)
      announce('item_updated', show)
    },

    /** A change of chapters alone leaves `updatedAt` as it was. */
    editBook(name: string, changes: Partial<BookDetails> & { chapters?: ChaptersSpec }) {
      const book = Object.assign(bookNamed(state, name), changes)
      if (Object.keys(changes).some((key) => key !== 'chapters')) touch(state, book)
      announce('item_updated', book)
    },

    renameCollection(from: string, to: string) {
      for (const collection of state.collections) if (collection.name === from) collection.name = to
    },

    /** Leaves `updatedAt` as it was. */
    renameNarrator(from: string, to: string) {
      const books = allBooks(state).filter(({ narrators }) => narrators?.includes(from))
      for (const book of books) book.narrators = book.narrators?.map((name) => (name === from ? to : name))
      announce('items_updated', ...books)
    },

    removeItem(name: string) {
      const item = itemNamed(state, name)
      removeItem(state, item)
      announceRemoval(state, item)
    },
  }
}
