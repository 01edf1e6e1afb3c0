import { expect, it } from 'vitest'
import { ADMIN, LISTENER } from './target'

export function signInContract(server) {
  const refresh = (token) => server.call('POST', '/auth/refresh', { headers: { 'x-refresh-token': token } })
  const logout = (headers) => server.call('POST', '/logout', { headers })

  it('names itself at the root and under its base path, and nowhere else', async () => {
    const status = await server.call('GET', '/status')
    expect(status.body).toMatchObject({
      app: 'audiobookshelf',
      isInit: true,
      authMethods: expect.arrayContaining(['local']),
    })
    expect((await server.call('GET', '/audiobookshelf/status')).body).toEqual(status.body)
    const elsewhere = await server.call('GET', '/other/status')
    expect(elsewhere.status).toBe(404)
    expect(elsewhere.headers.get('content-type')).toContain('text/html')
    expect(Date.parse(status.headers.get('date'))).toBeGreaterThan(0)
  })

  it('returns the refresh token only when asked, and otherwise sets a cookie', async () => {
    const { body, headers } = await server.call('POST', '/login', { body: LISTENER })
    expect(body.user).toMatchObject({
      accessToken: expect.any(String),
      token: expect.any(String),
      refreshToken: null,
    })
    expect(headers.getSetCookie().join()).toContain('refresh_token=')
  })

  it('issues an access token whose times can be read', () => {
    const claims = JSON.parse(Buffer.from(server.me.user.accessToken.split('.')[1], 'base64url').toString())
    expect(claims).toMatchObject({ userId: server.me.user.id, type: 'access' })
    expect(claims.exp - claims.iat).toBe(3600)
  })

  it('ignores the case of a username, but not spaces', async () => {
    const as = (change) => server.call('POST', '/login', { body: { ...LISTENER, ...change } })
    expect((await as({ username: LISTENER.username.toUpperCase() })).status).toBe(200)
    expect(await as({ username: `${LISTENER.username} ` })).toMatchObject({
      status: 401,
      body: 'Unauthorized',
    })
    expect(await as({ password: 'not it' })).toMatchObject({ status: 401, body: 'Unauthorized' })
  })

  it('takes an access or legacy token as a bearer or in the query, and nothing else', async () => {
    const { accessToken, token, refreshToken } = server.me.user
    expect((await server.call('GET', `/api/me?token=${accessToken}`)).status).toBe(200)
    expect((await server.call('GET', '/api/me', { token })).status).toBe(200)
    for (const bad of ['', 'nonsense', refreshToken]) {
      expect(await server.call('GET', '/api/me', { token: bad })).toMatchObject({
        status: 401,
        body: 'Unauthorized',
      })
    }
  })

  it('rotates the refresh token, and honours only the one before it', async () => {
    const first = (await server.signIn(LISTENER)).user.refreshToken
    const second = (await refresh(first)).body.user.refreshToken
    expect(second).not.toBe(first)
    expect((await refresh(first)).body.user.refreshToken).toBe(second)
    await refresh(second)
    expect(await refresh(first)).toMatchObject({ status: 401, body: { error: 'Invalid refresh token' } })
  })

  it('revokes on logout by the current refresh token only, and leaves the access token valid', async () => {
    const device = await server.signIn(LISTENER)
    const current = (await refresh(device.user.refreshToken)).body.user.refreshToken
    expect((await logout({ 'x-refresh-token': device.user.refreshToken })).status).toBe(200)
    const next = (await refresh(current)).body.user.refreshToken
    await logout({ 'x-refresh-token': next })
    expect((await refresh(next)).status).toBe(401)
    expect((await device.get('/api/me')).status).toBe(200)
  })

  it('prefers the cookie to the header on logout', async () => {
    const inCookie = (await server.signIn(LISTENER)).user.refreshToken
    const inHeader = (await server.signIn(LISTENER)).user.refreshToken
    await logout({ cookie: `refresh_token=${inCookie}`, 'x-refresh-token': inHeader })
    expect([(await refresh(inCookie)).status, (await refresh(inHeader)).status]).toEqual([401, 200])
  })

  it('authorizes without new tokens', async () => {
    const { body } = await server.me.post('/api/authorize')
    expect(body.user.id).toBe(server.me.user.id)
    expect(body.user.accessToken).toBeUndefined()
    expect(body.serverSettings.timeZone).toEqual(expect.any(String))
  })

  it('lets only an admin make an API key, which works once it is active', async () => {
    const admin = await server.signIn(ADMIN)
    const key = { name: 'Contract', userId: server.me.user.id }
    expect((await server.me.post('/api/api-keys', key)).status).toBe(403)
    const meWith = async (body) =>
      server.call('GET', '/api/me', { token: (await admin.post('/api/api-keys', body)).body.apiKey.apiKey })
    expect((await meWith({ ...key, isActive: true })).body.id).toBe(key.userId)
    expect((await meWith(key)).status).toBe(401)
  })
}
