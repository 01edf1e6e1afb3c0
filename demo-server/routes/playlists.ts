import * as v from 'valibot'
import { playableOf, sameMedia } from '../state/catalogue'
import type { MediaRef, Playlist } from '../state/model'
import { emit, nextId } from '../state/state'
import { plainText } from '../wire/metadata'
import { playlistJson } from '../wire/playlist'
import { bodyOf, type Call, json, paging, refuse, router, text } from './http'
import { libraryTypeOf } from './libraries'

const Entry = v.object({ libraryItemId: v.string(), episodeId: v.optional(v.nullable(v.string()), null) })
const Entries = v.object({ items: v.pipe(v.array(Entry), v.nonEmpty()) })
const Change = v.object({
  name: v.pipe(
    v.nullish(v.string(), ''),
    v.transform((name) => plainText(name).trim()),
  ),
  description: v.nullish(v.string()),
  libraryId: v.optional(v.string()),
  items: v.nullish(v.array(Entry), []),
})

function playlistOf(c: Call): Playlist {
  const wanted = ({ id }: Playlist) => id === c.req.param('id')
  const exists = c.env.state.users.some(({ playlists }) => playlists.some(wanted))
  return c.var.user.playlists.find(wanted) ?? (exists ? refuse(403) : refuse(404, 'Playlist not found'))
}

function belongs(c: Call, libraryId: string, { libraryItemId, episodeId }: MediaRef): boolean {
  const item = c.env.state.items.get(libraryItemId)
  if (!item || c.env.state.libraryIds[item.mediaType] !== libraryId) return false
  return item.mediaType === 'book' ? !episodeId : playableOf(item, episodeId) !== undefined
}

const holds = (entries: MediaRef[], entry: MediaRef) => entries.some((other) => sameMedia(other, entry))

function announce(c: Call, event: 'added' | 'updated' | 'removed', playlist: Playlist): Response {
  const { user } = c.var
  if (event === 'removed') user.playlists = user.playlists.filter((other) => other !== playlist)
  const reply = playlistJson(c.env.state, user, playlist)
  emit(c.env.state, `playlist_${event}`, () => reply, user)
  return json(c, reply)
}

/** Removing the last entry deletes the playlist. */
function removeEntries(c: Call, playlist: Playlist, entries: MediaRef[]): Response {
  const before = playlist.items.length
  playlist.items = playlist.items.filter((entry) => !holds(entries, entry))
  return announce(c, before > 0 && playlist.items.length === 0 ? 'removed' : 'updated', playlist)
}

export const playlistRoutes = router()
  .get('/playlists', (c) =>
    json(c, {
      playlists: c.var.user.playlists.map((playlist) => playlistJson(c.env.state, c.var.user, playlist)),
    }),
  )
  .get('/libraries/:id/playlists', (c) => {
    const { state } = c.env
    const id = state.libraryIds[libraryTypeOf(c)]
    const all = c.var.user.playlists.filter(({ libraryId }) => libraryId === id)
    const { limit, page, cutOrAll } = paging(c)
    const results = cutOrAll(all).map((playlist) => playlistJson(state, c.var.user, playlist))
    return json(c, { results, total: all.length, limit, page })
  })
  .post('/playlists', (c) => {
    const { name, description, libraryId, items } = bodyOf(c, Change, 'Invalid playlist data')
    if (!name || !libraryId) refuse(400, 'Invalid playlist data')
    if (!items.every((entry) => belongs(c, libraryId, entry)))
      refuse(400, 'Invalid playlist data. Invalid items')
    const { state } = c.env
    const times = { createdAt: state.now(), lastUpdate: state.now() }
    const playlist = { id: nextId(state), name, libraryId, description: description || null, items, ...times }
    c.var.user.playlists.push(playlist)
    return announce(c, 'added', playlist)
  })
  .get('/playlists/:id', (c) => json(c, playlistJson(c.env.state, c.var.user, playlistOf(c))))
  .patch('/playlists/:id', (c) => {
    const playlist = playlistOf(c)
    const { name, description, libraryId, items } = bodyOf(c, Change, 'Invalid playlist items')
    if (libraryId) refuse(400, 'Invalid playlist data. Cannot update libraryId or userId')
    if (name || description) playlist.lastUpdate = c.env.state.now()
    playlist.name = name || playlist.name
    playlist.description = description || playlist.description
    // `items` only reorders: it neither adds nor removes.
    if (items.length > 0 && items.length !== playlist.items.length)
      refuse(400, 'Invalid playlist items. Length mismatch')
    const place = (entry: MediaRef) => items.findIndex((other) => sameMedia(other, entry))
    playlist.items.sort((a, b) => place(a) - place(b))
    return announce(c, 'updated', playlist)
  })
  .delete('/playlists/:id', (c) => {
    announce(c, 'removed', playlistOf(c))
    return text(200)
  })
  .post('/playlists/:id/item', (c) => {
    const playlist = playlistOf(c)
    const entry = bodyOf(c, Entry, 'Request body has no libraryItemId')
    if (!belongs(c, playlist.libraryId, entry)) refuse(400, 'Invalid item to add for this library type')
    if (holds(playlist.items, entry)) refuse(400, 'Item already in playlist')
    playlist.items.push(entry)
    return announce(c, 'updated', playlist)
  })
  .delete('/playlists/:id/item/:itemId/:episodeId?', (c) => {
    const playlist = playlistOf(c)
    const entry = { libraryItemId: c.req.param('itemId'), episodeId: c.req.param('episodeId') ?? null }
    if (!holds(playlist.items, entry)) refuse(404, 'Media item not found in playlist')
    return removeEntries(c, playlist, [entry])
  })
  .post('/playlists/:id/batch/add', (c) => {
    const playlist = playlistOf(c)
    const { items } = bodyOf(c, Entries, 'Invalid request body items')
    if (!items.every((entry) => belongs(c, playlist.libraryId, entry)))
      refuse(400, 'Invalid request body items')
    playlist.items.push(...items.filter((entry) => !holds(playlist.items, entry)))
    return announce(c, 'updated', playlist)
  })
  .post('/playlists/:id/batch/remove', (c) =>
    removeEntries(c, playlistOf(c), bodyOf(c, Entries, 'Invalid request body items').items),
  )
