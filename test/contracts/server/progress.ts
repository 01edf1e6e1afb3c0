import { beforeEach, expect, it } from 'vitest'
import { UNKNOWN_ID } from './target'

export function progressContract(server) {
  const duration = () => server.book.media.duration
  const patch = async (body) => {
    await server.me.patch(`/api/me/progress/${server.book.id}`, body)
    return server.progress()
  }
  const start = () => patch({ currentTime: 30, duration: duration() })
  beforeEach(() => server.forgetProgress())

  it('stamps a first write with its own time and skips the finished rule', async () => {
    const record = await patch({ currentTime: duration() - 1, duration: duration(), lastUpdate: 1000 })
    expect(record).toMatchObject({ isFinished: false, progress: 0, episodeId: null, finishedAt: null })
    expect(record.lastUpdate).toBeGreaterThan(1000)
  })

  it('lets an older write overwrite, and backdates the record', async () => {
    await start()
    expect(await patch({ currentTime: 10, lastUpdate: 5000 })).toMatchObject({
      currentTime: 10,
      lastUpdate: 5000,
    })
  })

  it('leaves the stamp alone when nothing changes', async () => {
    await start()
    await patch({ lastUpdate: 5000 })
    expect((await patch({ currentTime: 30 })).lastUpdate).toBe(5000)
  })

  it('moves the stamp when a fraction disagrees with the stored position, even a repeated one', async () => {
    await start()
    await patch({ progress: 0.9, lastUpdate: 5000 })
    expect((await patch({ progress: 0.9 })).lastUpdate).toBeGreaterThan(5000)
  })

  it('finishes with strictly less than ten seconds left', async () => {
    await start()
    expect((await patch({ duration: 200, currentTime: 190 })).isFinished).toBe(false)
    expect(await patch({ currentTime: 191 })).toMatchObject({
      isFinished: true,
      progress: 1,
      finishedAt: expect.any(Number),
    })
  })

  it('keeps the position and the given date on a mark, and un-finishes on the next move', async () => {
    await start()
    expect(await patch({ isFinished: true, finishedAt: 7000 })).toMatchObject({
      isFinished: true,
      currentTime: 30,
      finishedAt: 7000,
    })
    expect(await patch({ currentTime: 31 })).toMatchObject({ isFinished: false, finishedAt: null })
  })

  it('drops a mark that comes with a new position', async () => {
    await start()
    expect(await patch({ isFinished: true, currentTime: 40 })).toMatchObject({
      isFinished: false,
      currentTime: 40,
    })
  })

  it('re-dates a finished record', async () => {
    await start()
    await patch({ isFinished: true })
    expect((await patch({ isFinished: true, finishedAt: 7000 })).finishedAt).toBe(7000)
  })

  it('resets the position when marked unfinished, whatever is sent', async () => {
    await start()
    await patch({ isFinished: true })
    expect(await patch({ isFinished: false, currentTime: 50 })).toMatchObject({
      isFinished: false,
      currentTime: 0,
      progress: 0,
    })
  })

  it('hides an item, moving its stamp, until the position changes', async () => {
    const { id } = await start()
    await patch({ lastUpdate: 5000 })
    await server.me.get(`/api/me/progress/${id}/remove-from-continue-listening`)
    const hidden = await server.progress()
    expect([hidden.hideFromContinueListening, hidden.lastUpdate > 5000]).toEqual([true, true])
    expect((await patch({ currentTime: 35 })).hideFromContinueListening).toBe(false)
  })

  it('hides failures in a batch', async () => {
    const entries = [UNKNOWN_ID, server.book.id].map((libraryItemId) => ({ libraryItemId, currentTime: 12 }))
    expect((await server.me.patch('/api/me/progress/batch/update', entries)).status).toBe(200)
    expect((await server.progress()).currentTime).toBe(12)
  })

  it('deletes by the id of the record, not of the item', async () => {
    const { id } = await start()
    expect((await server.me.delete(`/api/me/progress/${server.book.id}`)).status).toBe(404)
    await server.me.delete(`/api/me/progress/${id}`)
    expect(await server.progress()).toBe('Not Found')
  })

  it('keeps progress for an episode, never for a show', async () => {
    const write = (path) => server.me.patch(`/api/me/progress/${path}`, { currentTime: 5 })
    const episodeId = server.show.media.episodes[0].id
    await write(`${server.show.id}/${episodeId}`)
    expect(await server.progress(`${server.show.id}/${episodeId}`)).toMatchObject({
      episodeId,
      currentTime: 5,
      duration: 0,
    })
    expect(await write(server.show.id)).toMatchObject({ status: 400, body: 'Library item is not a book' })
    expect(await write(UNKNOWN_ID)).toMatchObject({ status: 404, body: 'Library item not found' })
  })
}
