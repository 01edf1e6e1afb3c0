import { readFileSync } from 'node:fs'
import { posix } from 'node:path'
import { getMimeType } from 'hono/utils/mime'
import { inMemory } from '../media/bytes'
import { drawCover } from '../media/drawn-cover'
import { fileBytes } from '../media/file-bytes'
import { FORMATS } from '../media/formats'
import { hlsPlaylist, SEGMENT_SEC } from '../media/hls'
import { transcodeSegment } from '../media/transcoder'
import { documentsOf, filesOf } from '../state/catalogue'
import type { AudioFile } from '../media/audio-file'
import type { Item } from '../state/model'
import { type OpenSession, PLAY_METHOD } from '../state/under-way'
import { emit, type State } from '../state/state'
import { authorId } from '../wire/metadata'
import { HLS_TYPE } from '../wire/session'
import { type Call, itemOf, refuse, router, text } from './http'
import { sendFile } from './send-file'

function sendAudio(c: Call, item: Item, file: AudioFile | undefined, asDownload = false): Response {
  const gone = !c.env.state.items.has(item.id) || item.missing
  if (!file || gone || !filesOf(item).includes(file)) refuse(404)
  return sendFile(c, fileBytes(file), {
    type: FORMATS[file.codec].mimeType,
    modifiedAtMs: file.modifiedAtMs,
    downloadName: asDownload ? posix.basename(file.name) : undefined,
  })
}

function sendItemFile(c: Call, asDownload: boolean): Response {
  const item = itemOf(c)
  const isAsked = ({ ino }: { ino: string }) => ino === c.req.param('ino')
  const file = filesOf(item).find(isAsked) ?? documentsOf(item).find(isAsked) ?? refuse(404)
  if (asDownload && !c.var.user.download) refuse(403)
  if (!('bytes' in file)) return sendAudio(c, item, file, asDownload)
  const type = getMimeType(file.name) ?? 'application/octet-stream'
  return sendFile(c, inMemory(file.bytes), { type, modifiedAtMs: item.addedAtMs })
}

function segmentOf(state: State, { transcoder, playable, record }: OpenSession, index: number) {
  const misses = state.settings.hlsMisses
  const reset = { startTime: index * SEGMENT_SEC, streamId: record.id }
  const announce = () => misses && emit(state, 'stream_reset', () => reset)
  return transcodeSegment(transcoder, playable.files, index, { misses, announce })
}

const sessionOf = (c: Call) => c.env.state.memory.openSessions.get(c.req.param('id') ?? '') ?? refuse(404)

/** These need no token. */
export const publicMediaRoutes = router()
  .get('/api/items/:id/cover', (c) => {
    const item = c.env.state.items.get(c.req.param('id'))
    const cache = c.req.query('ts') ? { 'cache-control': 'private, max-age=86400' } : undefined
    if (!item || item.cover === false) return text(404, undefined, cache)
    const image = item.cover
      ? readFileSync(item.cover)
      : drawCover(item.id, Number(c.req.query('width')) || 400)
    const type = getMimeType(item.cover ?? '') ?? 'image/png'
    if (c.req.query('raw')) return sendFile(c, inMemory(image), { type, modifiedAtMs: item.addedAtMs })
    return new Response(new Uint8Array(image), { headers: { 'content-type': type, ...cache } })
  })
  .get('/api/authors/:id/image', (c) => {
    const { state } = c.env
    const id = c.req.param('id')
    const photo = Object.entries(state.profiles.authors).find(([name]) => authorId(state, name) === id)?.[1]
      .photo
    if (!photo) return text(404)
    const image = photo === true ? drawCover(id, Number(c.req.query('width')) || 400) : readFileSync(photo)
    const type = photo === true ? 'image/png' : getMimeType(photo)
    return new Response(new Uint8Array(image), { headers: { 'content-type': type ?? 'image/jpeg' } })
  })
  .get('/public/session/:id/track/:index', (c) => {
    const { item, playable, record } = sessionOf(c)
    const index = Number(c.req.param('index'))
    if (Number.isNaN(index)) refuse(400)
    if (record.playMethod === PLAY_METHOD.transcode && index === 1)
      return c.redirect(`/hls/${record.id}/output.m3u8`)
    return sendAudio(c, item, playable.files[record.episodeId && index === 0 ? 0 : index - 1])
  })
  .get('/hls/:id/:file', (c) => {
    const open = sessionOf(c)
    const { duration, playMethod, startedAt: modifiedAtMs } = open.record
    if (playMethod !== PLAY_METHOD.transcode) refuse(404)
    if (c.req.param('file') === 'output.m3u8') {
      return sendFile(c, inMemory(Buffer.from(hlsPlaylist(duration))), { type: HLS_TYPE, modifiedAtMs })
    }
    const index = Number(c.req.param('file').match(/^output-(\d+)\.ts$/)?.[1] ?? refuse(400))
    const segment = segmentOf(c.env.state, open, index) ?? refuse(404)
    return sendFile(c, inMemory(segment), { type: 'video/mp2t', modifiedAtMs })
  })

export const fileRoutes = router()
  .get('/items/:id/file/:ino', (c) => sendItemFile(c, false))
  .get('/items/:id/file/:ino/download', (c) => sendItemFile(c, true))
