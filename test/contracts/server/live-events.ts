import { randomUUID } from 'node:crypto'
import { io } from 'socket.io-client'
import { expect, it, onTestFinished } from 'vitest'
import { ADMIN } from './target'

export function liveEventContract(server) {
  function connect(token, options = {}) {
    const socket = io(server.url, {
      forceNew: true,
      reconnection: false,
      transports: ['websocket'],
      ...options,
    })
    onTestFinished(() => void socket.close())
    socket.emit('auth', token)
    return (event) => new Promise((resolve) => socket.once(event, resolve))
  }

  it.each([
    ['/socket.io', 'websocket'],
    ['/audiobookshelf/socket.io', 'polling'],
  ])('greets a signed-in socket at %s over %s', async (path, transport) => {
    const next = connect(server.me.user.accessToken, { path, transports: [transport] })
    expect(await next('init')).toEqual({ userId: server.me.user.id, username: server.me.user.username })
  })

  it('refuses an API key', async () => {
    const admin = await server.signIn(ADMIN)
    const { apiKey } = (
      await admin.post('/api/api-keys', { name: 'Socket', userId: server.me.user.id, isActive: true })
    ).body
    expect(await connect(apiKey.apiKey)('auth_failed')).toEqual({ message: 'Invalid token' })
  })

  it("announces one's own reports, patches and closed sessions", async () => {
    await server.forgetProgress()
    const next = connect(server.me.user.accessToken)
    await next('init')
    const events = Promise.all(
      ['user_item_progress_updated', 'user_updated', 'user_session_closed'].map(next),
    )
    const libraryItemId = server.book.id
    const report = {
      id: randomUUID(),
      libraryItemId,
      mediaType: 'book',
      currentTime: 21,
      timeListening: 5,
      startedAt: Date.now(),
      updatedAt: Date.now(),
    }
    await server.me.post('/api/session/local-all', {
      sessions: [report],
      deviceInfo: { model: 'Slate', clientVersion: '1.2' },
    })
    await server.me.patch(`/api/me/progress/${libraryItemId}`, { currentTime: 22 })
    const { id } = (await server.me.post(`/api/items/${libraryItemId}/play`, { forceDirectPlay: true })).body
    await server.me.post(`/api/session/${id}/close`)
    expect(await events).toMatchObject([
      { sessionId: report.id, deviceDescription: 'Slate / v1.2', data: { libraryItemId, currentTime: 21 } },
      {
        mediaProgress: expect.arrayContaining([expect.objectContaining({ libraryItemId, currentTime: 22 })]),
      },
      id,
    ])
  })
}
