import { afterAll, beforeAll } from 'vitest'
import { ACCOUNTS, type RunningStandIn, startStandIn } from '../../../demo-server'

const { env } = process
const account = (prefix: string, standing: { username: string; password: string }) =>
  env.ABS_URL
    ? { username: env[`${prefix}_USERNAME`] ?? '', password: env[`${prefix}_PASSWORD`] ?? '' }
    : standing

export const LISTENER = account('ABS', ACCOUNTS.listener)
export const ADMIN = account('ABS_ADMIN', ACCOUNTS.admin)
export const NO_DOWNLOAD = account('ABS_NO_DOWNLOAD', ACCOUNTS.noDownload)
/** A feed of at least two episodes that the server may read. */
export const FEED_URL = env.ABS_URL ? env.ABS_FEED_URL : 'https://feeds.example.test/canals.xml'

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000'

/** Starts the stand-in, unless `ABS_URL` names a real server. What the tests need is looked up, never assumed. */
export function useServer() {
  let standIn: RunningStandIn | undefined

  async function call(method, path, { token = '', body = undefined, headers = {} } = {}) {
    const response = await fetch(server.url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json')
    const text = bytes.toString()
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(text) : text,
    }
  }

  async function signIn(credentials) {
    const reply = await call('POST', '/login', { body: credentials, headers: { 'x-return-tokens': 'true' } })
    if (reply.status !== 200) throw new Error(`Signing in as "${credentials.username}" gave ${reply.status}`)
    const { user, serverSettings } = reply.body
    const token = user.accessToken
    return {
      user,
      serverSettings,
      get: (path, headers = {}) => call('GET', path, { token, headers }),
      post: (path, body = {}) => call('POST', path, { token, body }),
      patch: (path, body) => call('PATCH', path, { token, body }),
      delete: (path) => call('DELETE', path, { token }),
    }
  }

  async function findIn(library, what, wanted) {
    const { results } = (await server.me.get(`/api/libraries/${library.id}/items?limit=200`)).body
    const ids = results.filter(({ isMissing }) => !isMissing).map(({ id }) => id)
    const { libraryItems } = (await server.me.post('/api/items/batch/get', { libraryItemIds: ids })).body
    const found = libraryItems.find(({ media }) => wanted(media))
    if (!found) throw new Error(`The library "${library.name}" needs ${what}`)
    return found
  }

  const server = {
    url: env.ABS_URL ?? '',
    call,
    signIn,
    me: undefined,
    books: undefined,
    podcasts: undefined,
    /** Several MP3 files of two minutes or more in all, with chapters and a cover. */
    book: undefined,
    show: undefined,
    findBook: (what, wanted) => findIn(server.books, what, wanted),
    progress: async (path = server.book.id) => (await server.me.get(`/api/me/progress/${path}`)).body,
    async forgetProgress() {
      for (const { id, libraryItemId } of (await server.me.get('/api/me')).body.mediaProgress) {
        if ([server.book.id, server.show.id].includes(libraryItemId))
          await server.me.delete(`/api/me/progress/${id}`)
      }
    },
  }

  beforeAll(async () => {
    if (!env.ABS_URL) {
      standIn = await startStandIn({ timeZone: 'Pacific/Auckland', hlsMisses: 1, rateLimit: false })
      server.url = standIn.url
    }
    server.me = await signIn(LISTENER)
    const { libraries } = (await server.me.get('/api/libraries')).body
    server.books = libraries.find(({ mediaType }) => mediaType === 'book')
    server.podcasts = libraries.find(({ mediaType }) => mediaType === 'podcast')
    server.book = await server.findBook(
      'a book of several MP3 files with chapters and a cover',
      ({ tracks, duration, chapters, coverPath }) =>
        tracks.length > 1 &&
        tracks.every(({ codec }) => codec === 'mp3') &&
        duration >= 120 &&
        chapters.length &&
        coverPath,
    )
    server.show = await findIn(server.podcasts, 'a show with episodes', ({ episodes }) => episodes.length > 0)
  })
  afterAll(() => standIn?.close())
  return server
}
