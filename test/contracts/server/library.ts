import { expect, it } from 'vitest'
import { UNKNOWN_ID } from './target'

const filter = (group, value) =>
  `filter=${group}.${encodeURIComponent(Buffer.from(value).toString('base64'))}`
const titles = (rows) => rows.map(({ media }) => media.metadata.title)

export function libraryContract(server) {
  const list = async (route) => (await server.me.get(`/api/libraries/${server.books.id}/${route}`)).body

  it('describes a library with its folders and finished rule', async () => {
    expect(server.books.folders[0]).toMatchObject({
      fullPath: expect.any(String),
      libraryId: server.books.id,
    })
    expect(server.books.settings).toMatchObject({
      markAsFinishedTimeRemaining: 10,
      markAsFinishedPercentComplete: null,
    })
    expect(await server.me.get(`/api/libraries/${UNKNOWN_ID}/items`)).toMatchObject({
      status: 404,
      body: 'Library not found',
    })
  })

  it('pages from 0, and gives everything without a limit', async () => {
    const all = await list('items?sort=media.metadata.title')
    expect(all.results).toHaveLength(all.total)
    const page = await list('items?sort=media.metadata.title&limit=1&page=1')
    expect(page).toMatchObject({ total: all.total, limit: 1, page: 1, results: [{ id: all.results[1].id }] })
    expect(await list('items?limit=-1')).toBe('Invalid request. limit must be a positive integer')
  })

  it('sorts titles by code point, ignoring only ASCII case, and ignores an unknown sort', async () => {
    const keys = titles((await list('items?sort=media.metadata.title')).results).map((title) =>
      title.replace(/[A-Z]/g, (letter) => letter.toLowerCase()),
    )
    expect(keys).toEqual([...keys].sort())
    expect(titles((await list('items?sort=updatedAt&desc=1')).results)).toEqual(
      titles((await list('items')).results),
    )
  })

  it('lists short rows with joined names, whatever is asked for', async () => {
    const book = await server.findBook(
      'a book with two narrators',
      ({ metadata }) => metadata.narrators.length > 1,
    )
    const { media } = (await list('items?expanded=1')).results.find(({ id }) => id === book.id)
    expect(media.metadata.narratorName).toBe(book.media.metadata.narrators.join(', '))
    expect([media.tracks, media.chapters, media.metadata.authors]).toEqual([undefined, undefined, undefined])
    expect(media).toMatchObject({
      numTracks: book.media.tracks.length,
      numChapters: book.media.chapters.length,
    })
  })

  it('filters by an encoded narrator or author, and not by an unknown group', async () => {
    const [narrator] = (await list('narrators')).narrators
    expect((await list(`items?filter=narrators.${narrator.id}`)).total).toBe(narrator.numBooks)
    expect((await list(`items?filter=narrators.${encodeURIComponent(narrator.name)}`)).total).toBe(0)
    const [author] = (await list('authors')).authors
    expect((await list(`items?${filter('authors', author.id)}`)).total).toBe(author.numBooks)
    expect((await list(`items?${filter('colours', 'red')}`)).total).toBe((await list('items')).total)
  })

  it('lists series only with a limit, and gives sequences only through the filter', async () => {
    expect(await list('series')).toMatchObject({ results: [], total: expect.any(Number) })
    const series = (await list('series?limit=50')).results.find(({ books }) => books.length > 1)
    expect(series.books[0].media.metadata.series).toBeUndefined()
    const { results } = await list(`items?${filter('series', series.id)}`)
    expect(titles(results)).toEqual(titles(series.books))
    expect(results[0].media.metadata.series).toEqual({
      id: series.id,
      name: series.name,
      sequence: expect.any(String),
    })
  })

  it('changes the shape of the author list when it is paged', async () => {
    const { authors } = await list('authors')
    expect(await list('authors?limit=1&page=0')).toMatchObject({
      total: authors.length,
      results: [{ id: expect.any(String) }],
    })
  })

  it('expands the books of a collection', async () => {
    expect((await list('collections')).results[0].books[0].media.tracks[0].index).toBe(1)
  })

  it('answers 304 for an unchanged list, unless the request says no-cache', async () => {
    const path = `/api/libraries/${server.books.id}/items?limit=2`
    const etag = (await server.me.get(path)).headers.get('etag')
    const again = async (control) =>
      (await server.me.get(path, { 'if-none-match': etag, 'cache-control': control })).status
    expect([await again('max-age=0'), await again('no-cache')]).toEqual([304, 200])
  })

  it('gives tracks and a duration only when expanded', async () => {
    const { id, media } = server.book
    const plain = (await server.me.get(`/api/items/${id}`)).body.media
    expect([plain.tracks, plain.duration]).toEqual([undefined, undefined])
    expect(media.tracks[1]).toMatchObject({
      index: 2,
      startOffset: media.tracks[0].duration,
      contentUrl: `/api/items/${id}/file/${media.tracks[1].ino}`,
      mimeType: 'audio/mpeg',
    })
    expect((await server.me.get(`/api/items/${UNKNOWN_ID}`)).status).toBe(404)
  })

  it('skips unknown ids in a batch, and refuses an empty one', async () => {
    const batch = (libraryItemIds) => server.me.post('/api/items/batch/get', { libraryItemIds })
    expect((await batch([UNKNOWN_ID, server.book.id])).body.libraryItems).toMatchObject([
      { id: server.book.id },
    ])
    expect((await batch([])).status).toBe(403)
  })

  it('offers a shelf of recent items', async () => {
    const shelf = (await list('personalized?limit=2')).find(({ id }) => id === 'recently-added')
    expect(shelf).toMatchObject({ type: 'book', entities: [{ mediaType: 'book' }, { mediaType: 'book' }] })
  })
}
