import { ACCOUNTS } from '../../demo-server/options'
import { createStandIn } from '../../demo-server/stand-in'

const BOOKS = [
  { id: 'first', title: 'First', durationSec: 12_000 },
  { id: 'second', title: 'Second', durationSec: 4_000 },
]

/** A backend is a server with an account that has listened to nothing. */
export async function standInBackend(time) {
  const server = createStandIn({ now: time.nowMs, rateLimit: false, library: { books: BOOKS } })
  const { control } = server
  return {
    address: 'https://books.test',
    account: ACCOUNTS.listener,
    books: BOOKS,
    fetch: (request) => server.fetch(request),
    restart: () => server.restart(),
    read: async () => ({
      progress: BOOKS.flatMap(({ id }) => control.progress(id) ?? []),
      bookmarks: control.bookmarks(),
      listenedSec: control.stats().totalTime,
    }),
  }
}

/** Makes a new user on a real server, whose replies are re-dated to the simulated clock. */
export const realBackend =
  (address: string, admin: { username: string; password: string }) => async (time) => {
    async function call(path, token, body?) {
      const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` }
      const reply = await fetch(address + path, {
        method: body ? 'POST' : 'GET',
        headers,
        body: JSON.stringify(body),
      })
      if (!reply.ok) throw new Error(`${path} answered ${reply.status}`)
      return reply.json()
    }
    const tokenOf = async (account) => (await call('/login', '', account)).user.accessToken

    const account = { username: `simulated-${crypto.randomUUID()}`, password: 'simulated' }
    await call('/api/users', await tokenOf(admin), { ...account, type: 'user', isActive: true })
    const token = await tokenOf(account)
    const library = (await call('/api/libraries', token)).libraries.find(
      ({ mediaType }) => mediaType === 'book',
    )
    const longest = await call(`/api/libraries/${library.id}/items?limit=2&sort=media.duration&desc=1`, token)

    return {
      address,
      account,
      books: longest.results.map(({ id, media }) => ({ id, durationSec: media.duration })),
      async fetch(request) {
        const reply = await fetch(request)
        const body = await reply.arrayBuffer()
        const headers = new Headers(reply.headers)
        headers.set('date', new Date(time.nowMs()).toUTCString())
        return new Response(reply.status === 304 ? null : body, { status: reply.status, headers })
      },
      restart() {},
      async read() {
        const { mediaProgress, bookmarks } = await call('/api/me', token)
        const { totalTime } = await call('/api/me/listening-stats', token)
        return { progress: mediaProgress, bookmarks, listenedSec: totalTime }
      },
    }
  }
