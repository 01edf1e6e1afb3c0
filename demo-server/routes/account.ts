import * as v from 'valibot'
import type { MediaRef } from '../state/model'
import { since } from '../state/settings'
import { nextId } from '../state/state'
import { issueApiKey } from '../state/tokens'
import { sessionsJson, statsJson } from '../wire/session'
import { announceUser, loginJson, userJson } from '../wire/user'
import { bodyOf, type Call, itemOf, json, refuse, requireAdmin, router, text } from './http'

const NewKey = v.object({ name: v.string(), userId: v.string(), isActive: v.optional(v.boolean(), false) })
const BookmarkTime = v.object({ time: v.number() })
const BookmarkTitle = v.object({ title: v.pipe(v.string(), v.nonEmpty()) })

function bookmarkAt(c: Call, time: number) {
  const { id } = itemOf(c)
  return c.var.user.bookmarks.find((bookmark) => bookmark.libraryItemId === id && bookmark.time === time)
}

function saveBookmark(c: Call): Response {
  const libraryItemId = itemOf(c).id
  const { time } = bodyOf(c, BookmarkTime, 'Invalid time')
  const { title } = bodyOf(c, BookmarkTitle, 'Invalid title')
  const existing = bookmarkAt(c, time)
  if (!existing && c.req.method === 'PATCH') refuse(404)
  const bookmark = existing ?? { libraryItemId, time, title, createdAt: c.env.state.now() }
  bookmark.title = title
  if (!existing) c.var.user.bookmarks.push(bookmark)
  announceUser(c.env.state, c.var.user)
  return json(c, bookmark)
}

function sessionPage(c: Call, wanted: (session: MediaRef) => boolean): Response {
  const all = sessionsJson(c.env.state, c.var.user).filter(wanted)
  const itemsPerPage = Number(c.req.query('itemsPerPage')) || 10
  const page = Number(c.req.query('page')) || 0
  const sessions = all.slice(page * itemsPerPage, (page + 1) * itemsPerPage)
  return json(c, {
    total: all.length,
    numPages: Math.ceil(all.length / itemsPerPage),
    page,
    itemsPerPage,
    sessions,
  })
}

export const accountRoutes = router()
  .get('/me', (c) => json(c, userJson(c.env.state, c.var.user)))
  .post('/authorize', (c) => json(c, loginJson(c.env.state, c.var.user)))
  .get('/me/listening-stats', (c) => json(c, statsJson(c.env.state, c.var.user)))
  .get('/me/listening-sessions', (c) => sessionPage(c, () => true))
  .get('/me/item/listening-sessions/:id/:episodeId?', (c) => {
    const { id } = itemOf(c)
    const episodeId = c.req.param('episodeId') ?? null
    return sessionPage(c, (session) => session.libraryItemId === id && session.episodeId === episodeId)
  })
  .get('/me/bookmarks', (c) =>
    since(c.env.state.settings.version, 36) ? json(c, { bookmarks: c.var.user.bookmarks }) : c.notFound(),
  )
  .on(['POST', 'PATCH'], '/me/item/:id/bookmark', saveBookmark)
  .delete('/me/item/:id/bookmark/:time', (c) => {
    const { bookmarks } = c.var.user
    bookmarks.splice(bookmarks.indexOf(bookmarkAt(c, Number(c.req.param('time'))) ?? refuse(404)), 1)
    announceUser(c.env.state, c.var.user)
    return text(200)
  })
  .post('/api-keys', (c) => {
    const { state } = c.env
    requireAdmin(c)
    const key = bodyOf(c, NewKey)
    const owner = state.users.find(({ id }) => id === key.userId) ?? refuse(400)
    // A key made without `isActive` is handed out, but signs nobody in.
    const apiKey = issueApiKey(state, key.isActive ? owner : { ...owner, id: 'nobody' })
    const user = { id: owner.id, username: owner.username, type: owner.type }
    return json(c, {
      apiKey: { ...key, apiKey, id: nextId(state), expiresAt: null, createdByUserId: c.var.user.id, user },
    })
  })
