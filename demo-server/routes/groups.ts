import { allBooks, canOpen } from '../state/catalogue'
import type { Book } from '../state/model'
import type { State } from '../state/state'
import { expandedJson, rowJson } from '../wire/item'
import { authorId, lastFirst, prefixLast, seriesId } from '../wire/metadata'
import { type Call, includes, json, paging, refuse, router } from './http'
import { noCase, queryItems, sequenceIn, sortedBy } from './item-query'
import { libraryJson, libraryTypeOf } from './libraries'

const authorsOf = (book: Book) => book.authors ?? []
const narratorsOf = (book: Book) => book.narrators ?? []
const seriesOf = (book: Book) => book.series?.map(({ name }) => name) ?? []

function groupBy(books: Book[], namesOf: (book: Book) => string[]) {
  const groups = new Map<string, { name: string; books: Book[] }>()
  for (const book of books) {
    for (const name of namesOf(book)) {
      const group = groups.get(name) ?? { name, books: [] }
      group.books.push(book)
      groups.set(name, group)
    }
  }
  return sortedBy([...groups.values()], ({ name }) => noCase(name))
}

const visibleBooks = (c: Call, type = libraryTypeOf(c)) =>
  queryItems(c.env.state, c.var.user, type).filter((item) => item.mediaType === 'book')

const groupFacts = (state: State, name: string) => ({
  name,
  libraryId: state.libraryIds.book,
  addedAt: state.createdAtMs,
  updatedAt: state.createdAtMs,
})

const authorJson = (state: State, name: string) => ({
  id: authorId(state, name),
  asin: null,
  description: state.profiles.authors[name]?.description ?? null,
  imagePath: state.profiles.authors[name]?.photo ? `/metadata/authors/${authorId(state, name)}.jpg` : null,
  ...groupFacts(state, name),
})

const seriesJson = (state: State, name: string) => ({
  id: seriesId(state, name),
  nameIgnorePrefix: prefixLast(name),
  description: state.profiles.series[name]?.description ?? null,
  ...groupFacts(state, name),
})

function listFacts(c: Call, total: number) {
  const { limit, page } = paging(c)
  const { sort, desc, minified, include = '' } = c.req.query()
  return { total, limit, page, sortBy: sort, sortDesc: desc === '1', minified: minified === '1', include }
}

/** Like the real one, it ignores what the user may see. */
function filterData(c: Call) {
  const { state } = c.env
  const books = libraryTypeOf(c) === 'book' ? allBooks(state) : []
  const names = (namesOf: (book: Book) => string[]) => groupBy(books, namesOf).map(({ name }) => name)
  return {
    authors: names(authorsOf).map((name) => ({ id: authorId(state, name), name })),
    genres: names((book) => book.genres ?? []),
    tags: names((book) => book.tags ?? []),
    series: names(seriesOf).map((name) => ({ id: seriesId(state, name), name })),
    narrators: names(narratorsOf),
    languages: names((book) => (book.language ? [book.language] : [])),
    publishers: names((book) => (book.publisher ? [book.publisher] : [])),
    bookCount: books.length,
    numIssues: books.filter(({ missing }) => missing).length,
  }
}

export const groupRoutes = router()
  .get('/libraries/:id', (c) => {
    const library = libraryJson(c.env.state, libraryTypeOf(c))
    if (!includes(c, 'filterdata')) return json(c, library)
    const filterdata = filterData(c)
    const numUserPlaylists = c.var.user.playlists.filter(({ libraryId }) => libraryId === library.id).length
    return json(c, { filterdata, issues: filterdata.numIssues, numUserPlaylists, library })
  })
  .get('/libraries/:id/filterdata', (c) => json(c, filterData(c)))
  .get('/libraries/:id/series', (c) => {
    const { state } = c.env
    const all = groupBy(visibleBooks(c), seriesOf)
    const results = paging(c)
      .cut(all)
      .map(({ name, books }) => ({
        ...seriesJson(state, name),
        books: sortedBy(books, (book) => sequenceIn(book, (other) => other === name)).map((book) =>
          rowJson(state, book),
        ),
      }))
    return json(c, { results, ...listFacts(c, all.length) })
  })
  .get('/libraries/:id/authors', (c) => {
    const authors = groupBy(visibleBooks(c), authorsOf).map(({ name, books }) => ({
      ...authorJson(c.env.state, name),
      numBooks: books.length,
      lastFirst: lastFirst(name),
    }))
    if (!c.req.query('limit') || !c.req.query('page')) return json(c, { authors })
    return json(c, { results: paging(c).cut(authors), ...listFacts(c, authors.length) })
  })
  .get('/libraries/:id/narrators', (c) => {
    const books = libraryTypeOf(c) === 'book' ? allBooks(c.env.state) : []
    const narrators = groupBy(books, narratorsOf).map(({ name, books: read }) => ({
      id: encodeURIComponent(Buffer.from(name).toString('base64')),
      name,
      numBooks: read.length,
    }))
    return json(c, { narrators })
  })
  .get('/libraries/:id/collections', (c) => {
    const { state } = c.env
    const all = libraryTypeOf(c) === 'book' ? state.collections : []
    const results = paging(c)
      .cutOrAll(all)
      .map(({ bookIds, ...collection }) => ({
        ...collection,
        libraryId: state.libraryIds.book,
        books: bookIds
          .flatMap((id) => state.items.get(id) ?? [])
          .filter((book) => canOpen(c.var.user, book))
          .map((book) => expandedJson(state, book)),
        lastUpdate: state.createdAtMs,
        createdAt: state.createdAtMs,
      }))
    return json(c, { results, ...listFacts(c, all.length) })
  })
  .get('/series/:id', (c) => {
    const { state } = c.env
    const series = groupBy(visibleBooks(c, 'book'), seriesOf)
    const { name } = series.find((one) => seriesId(state, one.name) === c.req.param('id')) ?? refuse(404)
    return json(c, seriesJson(state, name))
  })
  .get('/authors/:id', (c) => {
    const { state } = c.env
    const authors = groupBy(visibleBooks(c, 'book'), authorsOf)
    const { name, books } =
      authors.find((author) => authorId(state, author.name) === c.req.param('id')) ?? refuse(404)
    const libraryItems = includes(c, 'items') ? books.map((book) => rowJson(state, book)) : undefined
    return json(c, { ...authorJson(state, name), libraryItems })
  })
