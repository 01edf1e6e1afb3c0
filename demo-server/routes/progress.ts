import * as v from 'valibot'
import { episodeOf } from '../state/catalogue'
import type { MediaRef } from '../state/model'
import { progressOf, type ProgressWrite, writeProgress } from '../state/progress'
import { since } from '../state/settings'
import { announceUser, progressJson, userJson } from '../wire/user'
import { anyNumber, bodyOf, type Call, json, refuse, router, text } from './http'

const Write = v.object({
  currentTime: v.optional(anyNumber),
  duration: v.optional(anyNumber),
  progress: v.optional(anyNumber),
  isFinished: v.optional(v.boolean()),
  hideFromContinueListening: v.optional(v.boolean()),
  finishedAt: v.nullish(v.number()),
  lastUpdate: v.nullish(v.number()),
  ebookLocation: v.optional(v.string()),
  ebookProgress: v.optional(anyNumber),
  markAsFinishedTimeRemaining: v.fallback(v.optional(v.number()), undefined),
  markAsFinishedPercentComplete: v.optional(anyNumber),
})
const Batch = v.pipe(
  v.array(
    v.object({
      ...Write.entries,
      libraryItemId: v.optional(v.string(), ''),
      episodeId: v.optional(v.nullable(v.string()), null),
    }),
  ),
  v.nonEmpty(),
)

const refOf = (c: Call): MediaRef => ({
  libraryItemId: c.req.param('id') ?? '',
  episodeId: c.req.param('episodeId') ?? null,
})
const recordOf = (c: Call) => c.var.user.progress.find(({ id }) => id === c.req.param('id')) ?? refuse(404)

/** Gives the refusal, if there is one. */
function write(c: Call, ref: MediaRef, change: ProgressWrite): Response | undefined {
  const item = c.env.state.items.get(ref.libraryItemId)
  if (ref.episodeId && !(item && episodeOf(item, ref.episodeId))) return text(404, 'Episode not found')
  if (!item) return text(404, 'Library item not found')
  if (!ref.episodeId && item.mediaType !== 'book') return text(400, 'Library item is not a book')
  writeProgress(c.env.state, c.var.user, ref, change)
  return undefined
}

export const progressRoutes = router()
  .get('/me/progress', (c) => {
    if (!since(c.env.state.settings.version, 36)) return c.notFound()
    return json(c, { mediaProgress: userJson(c.env.state, c.var.user).mediaProgress })
  })
  .patch('/me/progress/batch/update', (c) => {
    const refusals = bodyOf(c, Batch, 'Missing request payload').map((entry) => write(c, entry, entry))
    if (refusals.includes(undefined)) announceUser(c.env.state, c.var.user)
    return text(200)
  })
  .get('/me/progress/:id/remove-from-continue-listening', (c) => {
    const { state } = c.env
    const record = recordOf(c)
    if (!record.hideFromContinueListening) {
      Object.assign(record, { hideFromContinueListening: true, lastUpdate: state.now() })
      announceUser(state, c.var.user)
    }
    return json(c, userJson(state, c.var.user))
  })
  .get('/me/progress/:id/:episodeId?', (c) =>
    json(c, progressJson(c.env.state, c.var.user, progressOf(c.var.user, refOf(c)) ?? refuse(404))),
  )
  .patch('/me/progress/:id/:episodeId?', (c) => {
    const refusal = write(c, refOf(c), bodyOf(c, Write))
    if (!refusal) announceUser(c.env.state, c.var.user)
    return refusal ?? text(200)
  })
  .delete('/me/progress/:id', (c) => {
    const { user } = c.var
    user.progress.splice(user.progress.indexOf(recordOf(c)), 1)
    announceUser(c.env.state, user)
    return text(200)
  })
