import { expect, it, vi } from 'vitest'
import { firstStampSec } from '../../../src/platform/transcode/segment-lead'
import { NO_DOWNLOAD } from './target'

export function mediaContract(server) {
  const track = () => server.book.media.tracks[0]
  const play = async (body) => (await server.me.post(`/api/items/${server.book.id}/play`, body)).body

  it('serves a cover without a token, cacheable only with a timestamp', async () => {
    const cover = (query) => server.call('GET', `/api/items/${server.book.id}/cover?width=80${query}`)
    const plain = await cover('')
    expect(plain.headers.get('content-type')).toMatch(/^image\//)
    expect([plain.headers.get('etag'), plain.headers.get('cache-control')]).toEqual([null, null])
    expect((await cover('&ts=1')).headers.get('cache-control')).toBe('private, max-age=86400')
  })

  it('serves the end of a cover’s own file without a token', async () => {
    const path = `/api/items/${server.book.id}/cover?raw=1`
    const whole = await server.call('GET', path)
    const end = await server.call('GET', path, { headers: { range: 'bytes=-100' } })
    expect([end.status, end.bytes]).toEqual([206, whole.bytes.subarray(-100)])
  })

  it('serves a file whole, by range and as a head, to a signed-in user only', async () => {
    const { contentUrl, metadata } = track()
    const whole = await server.me.get(contentUrl)
    expect(whole.bytes).toHaveLength(metadata.size)
    const part = await server.me.get(contentUrl, { range: 'bytes=100-199' })
    expect([part.status, part.headers.get('content-range')]).toEqual([206, `bytes 100-199/${metadata.size}`])
    expect(part.bytes).toEqual(whole.bytes.subarray(100, 200))
    expect((await server.me.get(contentUrl, { range: 'bytes=-10' })).bytes).toEqual(whole.bytes.subarray(-10))
    const head = await server.call('HEAD', contentUrl, { token: server.me.user.accessToken })
    expect(head.headers.get('content-length')).toBe(String(metadata.size))
    expect((await server.call('GET', contentUrl)).status).toBe(401)
  })

  it('resumes only when If-Range matches', async () => {
    const url = `${track().contentUrl}/download`
    const { headers } = await server.me.get(url, { range: 'bytes=0-0' })
    const resume = async (validator) =>
      (await server.me.get(url, { range: 'bytes=1000-', 'if-range': validator })).status
    expect(headers.get('etag')).toMatch(/^W\//)
    expect(await resume(headers.get('etag'))).toBe(206)
    expect(await resume(headers.get('last-modified'))).toBe(206)
    expect(await resume('W/"other"')).toBe(200)
  })

  it('answers a range past the end with 416, but with 500 on the download route', async () => {
    const { contentUrl, metadata } = track()
    const range = { range: `bytes=${metadata.size}-` }
    expect((await server.me.get(contentUrl, range)).status).toBe(416)
    expect(await server.me.get(`${contentUrl}/download`, range)).toMatchObject({
      status: 500,
      body: 'Download failed',
    })
  })

  it('streams to an account that may not download', async () => {
    const user = await server.signIn(NO_DOWNLOAD)
    expect(user.user.permissions.download).toBe(false)
    expect((await user.get(`${track().contentUrl}/download`)).status).toBe(403)
    expect((await user.get(track().contentUrl, { range: 'bytes=0-9' })).status).toBe(206)
  })

  it('plays directly when the type is supported, with public addresses that end with the session', async () => {
    const session = await play({ supportedMimeTypes: ['audio/mpeg'] })
    expect(session).toMatchObject({
      playMethod: 0,
      duration: server.book.media.duration,
      libraryItem: { id: server.book.id },
    })
    const second = () =>
      server.call('GET', `/public/session/${session.id}/track/2`, { headers: { range: 'bytes=0-9' } })
    expect((await second()).status).toBe(206)
    expect((await server.me.post(`/api/session/${session.id}/close`)).body).toBe('OK')
    expect((await second()).status).toBe(404)
    expect((await server.me.post(`/api/session/${session.id}/close`)).status).toBe(404)
  })

  it('closes the earlier session of the same device only', async () => {
    const open = (deviceId) => play({ forceDirectPlay: true, deviceInfo: { deviceId } })
    const sessions = [await open('contract-a'), await open('contract-b'), await open('contract-a')]
    const replies = await Promise.all(sessions.map(({ id }) => server.me.post(`/api/session/${id}/close`)))
    expect(replies.map(({ status }) => status)).toEqual([404, 200, 200])
  })

  it('transcodes without a list of types, into segments that come when they are ready', async () => {
    await server.forgetProgress()
    const session = await play({})
    const contentUrl = `/hls/${session.id}/output.m3u8`
    expect(session).toMatchObject({
      playMethod: 2,
      audioTracks: [{ contentUrl, mimeType: 'application/vnd.apple.mpegurl' }],
    })
    expect((await server.call('GET', contentUrl)).body).toContain('#EXTINF:6,\noutput-0.ts')
    await vi.waitFor(async () => {
      const segment = await server.call('GET', `/hls/${session.id}/output-0.ts`)
      expect([segment.status, segment.bytes[0], segment.bytes.length % 188]).toEqual([200, 0x47, 0])
      expect(firstStampSec(segment.bytes)).toBeCloseTo(10, 0)
    }, 20_000)
    await server.me.post(`/api/session/${session.id}/close`)
    expect((await server.call('GET', contentUrl)).status).toBe(404)
  })
}
