import { createHash } from 'node:crypto'
import { expect, it } from 'vitest'
import { ACCOUNTS, createStandIn } from '.'

function setUp(options = {}) {
  const clock = { nowMs: Date.UTC(2030, 0, 1) }
  const server = createStandIn({ now: () => clock.nowMs, ...options })
  const send = (path, headers = {}, body = undefined) =>
    server.fetch(new URL(path, 'http://stand-in.test'), {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
    })
  const as = (user) => ({ authorization: `Bearer ${server.control.accessToken({ user })}` })
  return {
    ...server,
    clock,
    send,
    as,
    api: async (path, body = undefined, user = undefined) =>
      (await send(`/api${path}`, as(user), body)).json(),
    login: () => send('/login', { 'x-return-tokens': 'true' }, ACCOUNTS.listener),
    refresh: (token) => send('/auth/refresh', { 'x-refresh-token': token }, {}),
  }
}

it('expires an access token by the injected clock', async () => {
  const { send, as, clock } = setUp({ accessTokenSec: 20 })
  const headers = as()
  clock.nowMs += 19_999
  expect((await send('/api/me', headers)).status).toBe(200)
  clock.nowMs += 1
  expect((await send('/api/me', headers)).status).toBe(401)
})

it.each([
  ['2.36.0', 599, 200],
  ['2.36.0', 600, 401],
  ['2.26.0', 0, 401],
])('on %s answers a refresh token reused after %i s with %i', async (version, seconds, status) => {
  const { login, refresh, clock } = setUp({ version })
  const { refreshToken } = (await (await login()).json()).user
  await refresh(refreshToken)
  clock.nowMs += seconds * 1000
  expect((await refresh(refreshToken)).status).toBe(status)
})

it('gives only the legacy token on 2.25.1', async () => {
  const { user } = await (await setUp({ version: '2.25.1' }).login()).json()
  expect([typeof user.token, user.accessToken, user.refreshToken]).toEqual(['string', undefined, undefined])
})

it('shares one rate limit between login and refresh', async () => {
  const { login, refresh, clock } = setUp({ rateLimit: { max: 2, windowSec: 60 } })
  await login()
  await refresh('nonsense')
  const refused = await login()
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '60'])
  clock.nowMs += 60_000
  expect((await login()).status).toBe(200)
})

it('signs in by OpenID only with the cookies and the right verifier', async () => {
  const { send, login } = setUp({ authMethods: ['openid'] })
  async function attempt(verifier, withCookies) {
    const challenge = createHash('sha256').update('right').digest('base64url')
    const start = await send(
      `/auth/openid?redirect_uri=audiobookshelf://oauth&state=s&code_challenge=${challenge}`,
    )
    const cookie = start.headers
      .getSetCookie()
      .map((line) => line.split(';')[0])
      .join('; ')
    const back = await send(`${start.headers.get('location')}&user=listener`)
    const { search } = new URL((await send(back.headers.get('location'))).headers.get('location'))
    return send(`/auth/openid/callback${search}&code_verifier=${verifier}`, withCookies ? { cookie } : {})
  }
  expect((await login()).status).toBe(500)
  expect(await (await attempt('right', false)).text()).toBe('No session')
  expect((await attempt('wrong', true)).status).toBe(302)
  expect((await (await attempt('right', true)).json()).user).toMatchObject({
    username: 'listener',
    refreshToken: expect.any(String),
  })
})

it('hides an explicit book from a listener', async () => {
  const { api, send, as, control } = setUp({
    library: { books: [{ id: 'rude', title: 'Rude', explicit: true }] },
  })
  const total = async (user) =>
    (await api(`/libraries/${control.libraryIds.book}/items`, undefined, user)).total
  expect([await total('listener'), await total('admin')]).toEqual([0, 1])
  expect((await send('/api/items/batch/get', as(), { libraryItemIds: ['rude'] })).status).toBe(403)
})

it('gives a replaced file a new address and other bytes of the same size', async () => {
  const { control, send, as } = setUp()
  const before = control.fileBytes('Low Water', 1)
  const { contentUrl } = control.item('Low Water').media.tracks[1]
  control.replaceFile('Low Water', 1)
  const after = control.fileBytes('Low Water', 1)
  expect([after.length, after.equals(before)]).toEqual([before.length, false])
  expect((await send(contentUrl, as())).status).toBe(404)
})

it('serves the far end of a 2 GB file', async () => {
  const { control, send, as } = setUp({
    library: { books: [{ title: 'Long', files: [{ sizeBytes: 2.2e9 }] }] },
  })
  const { contentUrl, metadata } = control.item('Long').media.tracks[0]
  const lastFrame = new Uint8Array(
    await (await send(contentUrl, { ...as(), range: 'bytes=-480' })).arrayBuffer(),
  )
  expect(metadata.size).toBeGreaterThanOrEqual(2.2e9)
  expect([lastFrame.length, lastFrame[0], lastFrame[1]]).toEqual([480, 0xff, 0xf3])
})

it('answers 404 for a segment at the start and after a far seek, when asked to', async () => {
  const { api, send, control } = setUp({ hlsMisses: 1 })
  const { id } = await api(`/items/${control.itemId('The Ferry Ledger')}/play`, {})
  const statuses = []
  for (const segment of [0, 0, 1, 300, 300])
    statuses.push((await send(`/hls/${id}/output-${segment}.ts`)).status)
  expect(statuses).toEqual([404, 200, 200, 404, 200])
})

it('fetches episodes one at a time, and reports a failure only as an event', async () => {
  const { api, send, as, control, clock } = setUp({ episodeFetchMs: 1000 })
  const failed = []
  control.onEvent(({ name, payload }) => name === 'episode_download_finished' && failed.push(payload.failed))
  const [found] = await api('/search/podcast?term=kitchen')
  const { podcast } = await api('/podcasts/feed', { rssFeed: found.feedUrl }, 'admin')
  const id = control.addShow({ title: found.title })
  await send(`/api/podcasts/${id}/download-episodes`, as('admin'), podcast.episodes)
  expect((await api(`/podcasts/${id}/downloads`)).downloads).toHaveLength(3)
  clock.nowMs += 4000
  expect((await api(`/items/${id}`)).media.episodes).toHaveLength(3)
  expect(failed).toEqual([false, false, true, false])
})

it('generates the same distinct books from the same seed', async () => {
  async function titles(seed) {
    const { api, control } = setUp({ library: { books: 300, seed, script: 'mixed' } })
    return (await api(`/libraries/${control.libraryIds.book}/items`)).results.map(
      ({ media }) => media.metadata.title,
    )
  }
  expect(new Set(await titles(1)).size).toBe(300)
  expect(await titles(1)).toEqual(await titles(1))
  expect(await titles(2)).not.toEqual(await titles(1))
})

it('has a cover and joinable audio for everything in the demo, and a history', async () => {
  const { api, send, as, control } = setUp({ library: 'demo' })
  const lists = await Promise.all(
    Object.values(control.libraryIds).map((id) => api(`/libraries/${id}/items`)),
  )
  expect(lists.map(({ total }) => total)).toEqual([14, 2])
  for (const { id } of lists.flatMap(({ results }) => results)) {
    expect((await send(`/api/items/${id}/cover`)).headers.get('content-type')).toBe('image/webp')
    const { media } = control.item(id)
    const { contentUrl } = media.tracks?.[0] ?? media.episodes[0].audioTrack
    const frame = await send(contentUrl, { ...as(), range: 'bytes=-72' })
    expect([...new Uint8Array(await frame.arrayBuffer()).subarray(0, 2)]).toEqual([0xff, 0xf3])
  }
  expect(control.progress('The Keeper of Small Lights').isFinished).toBe(true)
  expect(Object.keys(control.stats().days).length).toBeGreaterThan(21)
})
