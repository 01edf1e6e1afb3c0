import { ACCOUNTS } from '../../demo-server/options'
import { createStandIn } from '../../demo-server/stand-in'
import type { Book } from './books'

const FILE_COUNTS = { First: 3, Second: 1, Third: 2 }

/** A backend is a server with an account that has listened to nothing. With `control`, it can be changed. */
export async function standInBackend({ time, newFile, finishRule }) {
  const books = Object.entries(FILE_COUNTS).map(([title, count]) => {
    const book: Book = { title, ids: [title], versions: [] }
    book.versions.push({ files: Array.from({ length: count }, () => newFile(book)), excluded: [] })
    return book
  })
  const specs = books.map(({ title, versions: [{ files }] }) => ({
    id: title,
    title,
    authors: ['Anon'],
    chapters: 3,
    files: files.map(({ statedSec, trueSec }) => ({
      durationSec: statedSec,
      trueDurationSec: trueSec,
      kbps: 8,
    })),
  }))
  const server = createStandIn({ now: time.nowMs, rateLimit: false, finishRule, library: { books: specs } })
  const { control } = server
  for (const { title, versions } of books)
    control.item(title).media.tracks.forEach(({ ino }, index) => (versions[0].files[index].ino = ino))
  return {
    address: 'https://books.test',
    account: ACCOUNTS.listener,
    books,
    server,
    control,
    fetch: (request) => server.fetch(request),
    restart: () => server.restart(),
    read: async () => ({
      progress: books.flatMap(({ ids }) => control.progress(ids.at(-1)) ?? []),
      bookmarks: control.bookmarks(),
      sessions: control.sessions(),
    }),
  }
}

/** The oracle tells files apart by their lengths, so a book that repeats one is left out. */
function booksOf(items): Book[] {
  const lengths = new Set()
  return items.flatMap(({ id, media: { tracks, metadata } }) => {
    const isUsable = ({ duration, codec }) =>
      duration > 20 && ['mp3', 'aac'].includes(codec) && !lengths.has(duration) && lengths.add(duration)
    if (tracks.length === 0 || !tracks.every(isUsable)) return []
    const book: Book = { title: metadata.title, ids: [id], versions: [] }
    const files = tracks.map(({ ino, duration }) => ({ book, ino, statedSec: duration, trueSec: duration }))
    book.versions.push({ files, excluded: [] })
    return book
  })
}

/** Makes a new user on a real server, whose replies are re-dated to the simulated clock. */
export const realBackend =
  (address: string, admin: { username: string; password: string }) =>
  async ({ time }) => {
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
    const permissions = { accessExplicitContent: true }
    await call('/api/users', await tokenOf(admin), { ...account, type: 'user', isActive: true, permissions })
    const token = await tokenOf(account)
    const library = (await call('/api/libraries', token)).libraries.find(
      ({ mediaType }) => mediaType === 'book',
    )
    const { results } = await call(`/api/libraries/${library.id}/items?limit=20`, token)
    const { libraryItems } = await call('/api/items/batch/get', token, {
      libraryItemIds: results.map(({ id }) => id),
    })

    return {
      address,
      account,
      books: booksOf(libraryItems).slice(0, 3),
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
        const { sessions } = await call('/api/me/listening-sessions?itemsPerPage=1000', token)
        return { progress: mediaProgress, bookmarks, sessions }
      },
    }
  }
