import { randomUUID } from 'node:crypto'
import { beforeEach, expect, it } from 'vitest'
import { UNKNOWN_ID } from './target'

const HOUR_MS = 3_600_000

export function sessionContract(server) {
  const stats = async () => (await server.me.get('/api/me/listening-stats')).body
  const report = async (...sessions) =>
    (await server.me.post('/api/session/local-all', { sessions })).body.results
  const open = async () =>
    (await server.me.post(`/api/items/${server.book.id}/play`, { forceDirectPlay: true })).body
  const session = (currentTime, updatedAt, more = {}) => ({
    id: randomUUID(),
    libraryItemId: server.book.id,
    episodeId: null,
    mediaType: 'book',
    playMethod: 3,
    startTime: 0,
    timeListening: 20,
    currentTime,
    startedAt: updatedAt - 20_000,
    updatedAt,
    ...more,
  })
  async function timeAddedBy(action) {
    const before = (await stats()).totalTime
    await action()
    return (await stats()).totalTime - before
  }
  beforeEach(() => server.forgetProgress())

  it('lets the oldest offline session win when an item has no progress yet', async () => {
    const results = await report(session(20, Date.now() - 2 * HOUR_MS), session(40, Date.now() - HOUR_MS))
    expect(results).toMatchObject([
      { success: true, progressSynced: true },
      { success: true, progressSynced: false },
    ])
    expect((await server.progress()).currentTime).toBe(20)
  })

  it('applies a position unless the stored one is later, and counts the time either way', async () => {
    await report(session(20, Date.now()))
    const ahead = Date.now() + HOUR_MS
    expect(
      await timeAddedBy(() => report(session(60, ahead), session(70, ahead), session(10, ahead - 1))),
    ).toBe(60)
    expect(await server.progress()).toMatchObject({
      currentTime: 70,
      lastUpdate: ahead,
      duration: server.book.media.duration,
    })
  })

  it('replaces the total of a repeated session, even with a lower one', async () => {
    const first = session(20, Date.now())
    expect(await timeAddedBy(() => report(first, first))).toBe(20)
    expect(await timeAddedBy(() => report({ ...first, timeListening: 12.5 }))).toBe(-7.5)
  })

  it("counts a session on the server's day of its last update", async () => {
    const { timeZone } = server.me.serverSettings
    const atMs = Date.UTC(2021, 4, 9, 23, 30)
    const day = new Date(atMs).toLocaleDateString('sv-SE', { timeZone })
    const onDay = async () => (await stats()).days[day] ?? 0
    const before = await onDay()
    const named = session(20, atMs, { date: '2020-01-01' })
    await report(named)
    expect(await onDay()).toBe(before)
    await report(named)
    expect(await onDay()).toBe(before + 20)
  })

  it('finishes an item by a report, dated when it arrives', async () => {
    await server.me.patch(`/api/me/progress/${server.book.id}`, { currentTime: 5 })
    await server.me.patch(`/api/me/progress/${server.book.id}`, { lastUpdate: 1000 })
    await report(session(server.book.media.duration, 100_000))
    const record = await server.progress()
    expect(record).toMatchObject({ isFinished: true, lastUpdate: 100_000 })
    expect(record.finishedAt).toBeGreaterThan(100_000)
  })

  it('refuses an unknown item alone in a batch, but with 500 in the single form', async () => {
    const gone = session(5, Date.now(), { libraryItemId: UNKNOWN_ID })
    expect(await report(gone, session(5, Date.now()))).toMatchObject([
      { success: false, error: 'Media item not found' },
      { success: true },
    ])
    expect((await server.me.post('/api/session/local', gone)).status).toBe(500)
  })

  it('adds up episodes under their show', async () => {
    const episodeId = server.show.media.episodes[0].id
    await report(session(5, Date.now(), { libraryItemId: server.show.id, episodeId, mediaType: 'podcast' }))
    expect((await stats()).items[server.show.id].mediaMetadata.title).toBe(server.show.media.metadata.title)
    expect((await server.progress(`${server.show.id}/${episodeId}`)).currentTime).toBe(5)
  })

  it('counts a repeated sync twice, and lets it overwrite newer progress', async () => {
    const { id } = await open()
    await report(session(90, Date.now()))
    const sync = () => server.me.post(`/api/session/${id}/sync`, { currentTime: 15, timeListened: 15 })
    const added = await timeAddedBy(async () => {
      await sync()
      await sync()
      await server.me.post(`/api/session/${id}/close`)
    })
    expect([added, (await server.progress()).currentTime]).toEqual([30, 15])
  })

  it('opens at the saved position, or at 0 when finished, and an empty close changes nothing', async () => {
    await report(session(42, Date.now()))
    const saved = await server.progress()
    const resumed = await open()
    await server.me.post(`/api/session/${resumed.id}/close`)
    expect([resumed.currentTime, await server.progress()]).toEqual([42, saved])
    await server.me.patch(`/api/me/progress/${server.book.id}`, { isFinished: true })
    const restarted = await open()
    await server.me.post(`/api/session/${restarted.id}/close`)
    expect(restarted.currentTime).toBe(0)
  })
}
