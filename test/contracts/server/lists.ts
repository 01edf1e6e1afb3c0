import { expect, it } from 'vitest'
import { ADMIN } from './target'

export function listContract(server) {
  it('identifies a bookmark by item and time', async () => {
    const path = `/api/me/item/${server.book.id}/bookmark`
    const saved = async () =>
      (await server.me.get('/api/me')).body.bookmarks.filter(({ time }) => time === 17.25)
    expect(await server.me.post(path, { time: 17.25 })).toMatchObject({ status: 400, body: 'Invalid title' })
    expect((await server.me.patch(path, { time: 17.25, title: 'None yet' })).status).toBe(404)
    await server.me.post(path, { time: 17.25, title: 'First' })
    await server.me.post(path, { time: 17.25, title: 'Second' })
    expect(await saved()).toEqual([
      { libraryItemId: server.book.id, time: 17.25, title: 'Second', createdAt: expect.any(Number) },
    ])
    expect((await server.me.delete(`${path}/17.25`)).status).toBe(200)
    expect((await server.me.delete(`${path}/17.25`)).status).toBe(404)
  })

  it('creates, renames, reorders and empties a private playlist', async () => {
    const other = await server.findBook('a second book', ({ id }) => id !== server.book.media.id)
    const [first, second] = [server.book, other].map(({ id }) => ({ libraryItemId: id }))
    const created = await server.me.post('/api/playlists', {
      name: '<b>Walk</b>',
      libraryId: server.books.id,
      items: [first],
    })
    expect(created.body).toMatchObject({
      name: 'Walk',
      items: [{ ...first, libraryItem: { id: server.book.id } }],
    })
    const path = `/api/playlists/${created.body.id}`
    expect((await (await server.signIn(ADMIN)).get(path)).status).toBe(403)

    expect((await server.me.post(`${path}/item`, first)).body).toBe('Item already in playlist')
    expect((await server.me.patch(path, { items: [second, first] })).body).toBe(
      'Invalid playlist items. Length mismatch',
    )
    await server.me.post(`${path}/batch/add`, { items: [first, second] })
    await server.me.patch(path, { name: 'Run', items: [second, first] })
    const { results } = (await server.me.get(`/api/libraries/${server.books.id}/playlists`)).body
    expect(results.find(({ id }) => id === created.body.id)).toMatchObject({
      name: 'Run',
      items: [second, first],
    })

    await server.me.delete(`${path}/item/${other.id}`)
    await server.me.post(`${path}/batch/remove`, { items: [first] })
    expect((await server.me.get(path)).status).toBe(404)
  })

  it('holds episodes, not shows, in a playlist', async () => {
    const create = (entry) =>
      server.me.post('/api/playlists', { name: 'Queue', libraryId: server.podcasts.id, items: [entry] })
    const episodeId = server.show.media.episodes[0].id
    expect((await create({ libraryItemId: server.show.id })).status).toBe(400)
    const { body } = await create({ libraryItemId: server.show.id, episodeId })
    expect(body.items).toMatchObject([
      { episodeId, episode: { id: episodeId, duration: expect.any(Number) } },
    ])
    expect((await server.me.delete(`/api/playlists/${body.id}`)).body).toBe('OK')
  })
}
