import { withoutFillers } from '../browse/search/spellings'
import type { Group } from '../catalogue/listing/groups'
import { isPlaceToStart, progressIn } from '../catalogue/listing/series-order'
import type { ItemSummary } from '../model/item'
import { statusOf } from '../model/progress'
import { keyOf, refOf } from '../model/refs'
import { fold, wordsOf } from '../model/text'
import type { CarServices } from './contract'

const hasAudio = ({ unplayable }: ItemSummary) => !unplayable

/** The books with the longest title of which every word was said. */
function namedInFull(books: ItemSummary[], name: string): ItemSummary[] {
  const said = new Set(wordsOf(name))
  const counts = books.map(({ title }) => {
    const words = withoutFillers(wordsOf(fold(title)))
    return words.every((word) => said.has(word)) ? words.length : 0
  })
  const most = Math.max(1, ...counts)
  return books.filter((_, index) => counts[index] === most)
}

/** Picks the one book that a driver most likely means. */
export function createBookChoice(services: CarServices, accountId: string) {
  const refOfBook = ({ id }: ItemSummary) => refOf({ accountId, itemId: id })
  const rowOf = (book: ItemSummary) => services.progress.rows.get(keyOf(refOfBook(book)))
  const statusOfBook = (book: ItemSummary) => statusOf(rowOf(book))

  function isStart(book: ItemSummary): boolean {
    const listing = services.libraries.catalogue(book.libraryId)?.listing.get()
    return statusOfBook(book) === 'not-started' && (!listing || isPlaceToStart(listing, book, statusOfBook))
  }

  /** The one last heard, else an unheard one that skips nothing in its series. */
  function nextOf(books: ItemSummary[]): ItemSummary | undefined {
    const [lastHeard] = books
      .filter((book) => statusOfBook(book) === 'in-progress')
      .sort((a, b) => (rowOf(b)?.updatedAtMs ?? 0) - (rowOf(a)?.updatedAtMs ?? 0))
    return lastHeard ?? books.find(isStart) ?? books[0]
  }

  /** Where any of them would do, one that can play now. */
  const among = (books: ItemSummary[]) =>
    nextOf(books.filter((book) => services.canPlay(refOfBook(book)))) ?? nextOf(books)

  return {
    /** A series goes on in its order, even when only a later book is downloaded. */
    inGroup: (group: Group) =>
      group.kind === 'series'
        ? (progressIn(group, statusOfBook).next ?? group.items.find(hasAudio))
        : among(group.items.filter(hasAudio)),

    /** Takes matches, best first. Without a full title, the words may name the best one's series. */
    inMatches(matches: ItemSummary[], name: string) {
      const books = matches.filter(hasAudio)
      const named = namedInFull(books, name)
      const [best] = books
      const isOfBestSeries = ({ series }: ItemSummary) =>
        series.some((entry) => best?.series.some((other) => other.name === entry.name))
      return among(named) ?? nextOf(books.filter((book) => book === best || isOfBestSeries(book)))
    },
  }
}
