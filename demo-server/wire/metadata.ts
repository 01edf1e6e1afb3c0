import type { Book, Item, Show } from '../state/model'
import { stableId, type State } from '../state/state'

export const authorId = (state: State, name: string) => stableId(state.seed, `author/${name}`)
export const seriesId = (state: State, name: string) => stableId(state.seed, `series/${name}`)

export const prefixLast = (title: string) => title.replace(/^(the|a) (.+)$/i, '$2, $1')
export const lastFirst = (name: string) => name.replace(/^(.+) (\S+)$/, '$2, $1')
export const plainText = (html: string) =>
  html
    .replace(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&amp;', '&')

const bookFacts = (book: Book) => ({
  title: book.title,
  subtitle: book.subtitle ?? null,
  genres: book.genres ?? [],
  publishedYear: book.publishedYear ?? null,
  publishedDate: null,
  publisher: book.publisher ?? null,
  description: book.description ?? null,
  isbn: book.isbn ?? null,
  asin: book.asin ?? null,
  language: book.language ?? null,
  explicit: book.explicit ?? false,
  abridged: false,
})

const showFacts = (show: Show) => ({
  title: show.title,
  author: show.author ?? null,
  description: show.description ?? null,
  releaseDate: null,
  genres: show.genres ?? [],
  feedUrl: show.feedUrl ?? null,
  imageUrl: show.imageUrl ?? null,
  itunesPageUrl: null,
  itunesId: show.itunesId ?? null,
  itunesArtistId: null,
  explicit: false,
  language: 'en',
  type: show.type ?? 'episodic',
})

/** The form with real arrays of authors, narrators and series. */
export function metadataJson(state: State, item: Item) {
  if (item.mediaType === 'podcast') return showFacts(item)
  const { authors = [], narrators = [], series = [] } = item
  return {
    ...bookFacts(item),
    authors: authors.map((name) => ({ id: authorId(state, name), name })),
    narrators,
    series: series.map(({ name, sequence = null }) => ({ id: seriesId(state, name), name, sequence })),
  }
}

/** The form in list rows, where names are joined with commas. */
export function shortMetadataJson(item: Item) {
  const titleIgnorePrefix = prefixLast(item.title)
  if (item.mediaType === 'podcast') return { ...showFacts(item), titleIgnorePrefix }
  const { authors = [], narrators = [], series = [] } = item
  return {
    ...bookFacts(item),
    titleIgnorePrefix,
    authorName: authors.join(', '),
    authorNameLF: authors.map(lastFirst).join(', '),
    narratorName: narrators.join(', '),
    seriesName: series.map(({ name, sequence }) => (sequence ? `${name} #${sequence}` : name)).join(', '),
  }
}

export function expandedMetadataJson(state: State, item: Item) {
  const plain = item.mediaType === 'book' && {
    descriptionPlain: item.description ? plainText(item.description) : null,
  }
  return { ...metadataJson(state, item), ...shortMetadataJson(item), ...plain }
}
