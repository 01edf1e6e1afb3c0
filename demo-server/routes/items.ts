import * as v from 'valibot'
import { touch } from '../state/catalogue'
import { queueJson } from '../activity/episode-queue'
import { progressOf } from '../state/progress'
import { emit } from '../state/state'
import { expandedJson, plainJson } from '../wire/item'
import { progressJson } from '../wire/user'
import { bodyOf, includes, itemOf, json, refuse, requireAdmin, router } from './http'

const Batch = v.object({ libraryItemIds: v.optional(v.array(v.string()), []) })
const MediaChange = v.object({
  autoDownloadEpisodes: v.optional(v.boolean()),
  metadata: v.optional(v.object({ title: v.optional(v.string()), description: v.optional(v.string()) }), {}),
})

export const itemRoutes = router()
  .post('/items/batch/get', (c) => {
    const { state } = c.env
    const { libraryItemIds } = bodyOf(c, Batch)
    if (libraryItemIds.length === 0) refuse(403, 'Invalid payload')
    const known = [...new Set(libraryItemIds)].filter((id) => state.items.has(id))
    return json(c, { libraryItems: known.map((id) => expandedJson(state, itemOf(c, id))) })
  })
  .get('/items/:id', (c) => {
    const { state } = c.env
    const item = itemOf(c)
    if (c.req.query('expanded') !== '1') return json(c, plainJson(state, item))
    const record = progressOf(c.var.user, {
      libraryItemId: item.id,
      episodeId: c.req.query('episode') ?? null,
    })
    const queue =
      item.mediaType === 'podcast' && includes(c, 'downloads') ? queueJson(state, item) : undefined
    return json(c, {
      ...expandedJson(state, item),
      ...(includes(c, 'progress') && {
        userMediaProgress: record ? progressJson(state, c.var.user, record) : null,
      }),
      episodeDownloadsQueued: queue?.waiting,
      episodesDownloading: queue?.current.length ? queue.current : undefined,
    })
  })
  .patch('/items/:id/media', (c) => {
    const { state } = c.env
    const item = itemOf(c)
    requireAdmin(c)
    const { metadata, ...settings } = bodyOf(c, MediaChange)
    const before = JSON.stringify(item)
    Object.assign(item, metadata, item.mediaType === 'podcast' && settings)
    const updated = JSON.stringify(item) !== before
    if (updated) {
      touch(state, item)
      emit(state, 'item_updated', () => expandedJson(state, item))
    }
    return json(c, { updated, libraryItem: plainJson(state, item) })
  })
