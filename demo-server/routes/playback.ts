import * as v from 'valibot'
import { FORMATS } from '../media/formats'
import { startTranscoder } from '../media/transcoder'
import { playableOf } from '../state/catalogue'
import { progressOf } from '../state/progress'
import { closeSession, newSession, reportSession, syncSession } from '../activity/sessions'
import { PLAY_METHOD } from '../state/under-way'
import { isAdmin } from '../state/state'
import { openSessionJson } from '../wire/session'
import { anyNumber, bodyOf, type Call, itemOf, json, refuse, router, text } from './http'

const label = v.fallback(v.optional(v.string()), undefined)
const Device = v.object({
  deviceInfo: v.nullish(
    v.object({ deviceId: label, clientName: label, clientVersion: label, manufacturer: label, model: label }),
    {},
  ),
})
const Play = v.object({
  ...Device.entries,
  supportedMimeTypes: v.nullish(v.array(v.string()), []),
  forceDirectPlay: v.nullish(v.boolean()),
  forceTranscode: v.nullish(v.boolean()),
  mediaPlayer: label,
})
const Sync = v.object({ currentTime: v.optional(anyNumber), timeListened: v.optional(anyNumber, 0) })
const Report = v.object({
  id: v.string(),
  libraryItemId: v.optional(v.string(), ''),
  episodeId: label,
  displayTitle: label,
  mediaPlayer: label,
  date: label,
  dayOfWeek: label,
  playMethod: v.optional(anyNumber),
  startTime: v.optional(anyNumber),
  currentTime: v.optional(anyNumber, 0),
  timeListening: v.optional(anyNumber, 0),
  startedAt: v.optional(anyNumber),
  updatedAt: v.optional(anyNumber),
})
const Reports = v.object({ ...Device.entries, sessions: v.nullish(v.array(Report), []) })

function play(c: Call): Response {
  const { state } = c.env
  const { user } = c.var
  const item = itemOf(c)
  const playable = playableOf(item, c.req.param('episodeId')) ?? refuse(404)
  const {
    deviceInfo,
    supportedMimeTypes,
    forceDirectPlay,
    forceTranscode,
    mediaPlayer = 'unknown',
  } = bodyOf(c, Play)
  for (const open of state.memory.openSessions.values()) {
    const sameDevice = deviceInfo.deviceId && open.record.deviceInfo.deviceId === deviceInfo.deviceId
    if (open.user === user && sameDevice) closeSession(state, open)
  }

  const supported = playable.files.every(({ codec }) => supportedMimeTypes.includes(FORMATS[codec].mimeType))
  const playMethod =
    forceDirectPlay || (supported && !forceTranscode) ? PLAY_METHOD.direct : PLAY_METHOD.transcode
  const session = newSession(state, item, playable, deviceInfo)
  const saved = progressOf(user, session)
  const startTime = saved && !saved.isFinished ? saved.currentTime : 0
  const open = {
    user,
    item,
    playable,
    record: { ...session, playMethod, mediaPlayer, startTime, currentTime: startTime },
    transcoder: startTranscoder(startTime, state.settings.hlsMisses),
  }
  state.memory.openSessions.set(session.id, open)
  return json(c, openSessionJson(state, open))
}

function ownSession(c: Call) {
  const open = c.env.state.memory.openSessions.get(c.req.param('id') ?? '') ?? refuse(404)
  return open.user === c.var.user || isAdmin(c.var.user) ? open : refuse(403)
}

export const playbackRoutes = router()
  .post('/items/:id/play', play)
  .post('/items/:id/play/:episodeId', play)
  .post('/session/local-all', (c) => {
    const { sessions, deviceInfo } = bodyOf(c, Reports)
    return json(c, {
      results: sessions.map((report) => reportSession(c.env.state, c.var.user, report, deviceInfo)),
    })
  })
  .post('/session/local', (c) => {
    const { error } = reportSession(c.env.state, c.var.user, bodyOf(c, Report), bodyOf(c, Device).deviceInfo)
    return error ? text(500, error) : text(200)
  })
  .get('/session/:id', (c) => json(c, openSessionJson(c.env.state, ownSession(c))))
  .post('/session/:id/sync', (c) => {
    const { currentTime = 0, timeListened } = bodyOf(c, Sync)
    return text(syncSession(c.env.state, ownSession(c), currentTime, timeListened) ? 200 : 500)
  })
  .post('/session/:id/close', (c) => {
    const open = ownSession(c)
    const { currentTime, timeListened } = bodyOf(c, Sync)
    if (currentTime !== undefined) syncSession(c.env.state, open, currentTime, timeListened)
    closeSession(c.env.state, open)
    return text(200)
  })
