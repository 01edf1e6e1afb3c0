import { afterEach, expect, test, vi } from 'vitest'
import { createMp3Reader } from './mp3-reader'

const FRAME_SEC = 0.024
const { signal } = new AbortController()

/** MPEG 1 at 48 kHz, where a frame has three bytes for each kbit/s. */
function frame(kbps: 64 | 128, text = '') {
  const bytes = Buffer.alloc(kbps * 3)
  bytes.set([0xff, 0xfb, kbps === 64 ? 0x54 : 0x94, 0xc0])
  bytes.write(text, 21)
  return bytes
}

const varying = (lengthSec: number) =>
  Buffer.alloc(Math.round(lengthSec / FRAME_SEC / 2) * 576, Buffer.concat([frame(64), frame(128)]))

/** Its contents look like the start of a frame, as a picture's may. */
const tag = (kilobytes: number) =>
  Buffer.concat([
    Buffer.from('ID3'),
    Buffer.from([4, 0, 0, 0, kilobytes >> 4, 0, 0]),
    Buffer.alloc(kilobytes * 1024, 'fffb94', 'hex'),
  ])

function serve(...parts: Buffer[]) {
  const file = Buffer.concat(parts)
  const fetch = vi.fn(async (_, { headers }) => {
    const [start, end] = headers.range.match(/\d+/g).map(Number)
    const range = { 'content-range': `bytes ${start}-${end}/${file.length}` }
    return new Response(file.subarray(start, end + 1), { status: 206, headers: range })
  })
  vi.stubGlobal('fetch', fetch)
  return { reader: createMp3Reader('file'), fetch }
}

function makeLinkTake(msPerRequest: number, fetch) {
  vi.spyOn(performance, 'now').mockImplementation(() => fetch.mock.calls.length * msPerRequest)
}

afterEach(() => {
  vi.unstubAllGlobals()
  vi.restoreAllMocks()
})

test.each([
  ['frames of differing sizes', true, [varying(10)]],
  ['frames of differing sizes after a large tag', true, [tag(64), varying(10)]],
  ['a header that counts its frames', false, [frame(128, 'Xing'), varying(10)]],
  ['frames of one size', false, [frame(64), frame(64), frame(64)]],
  ['no frames', false, [Buffer.from('<html>')]],
])('a file with %s needs counting: %s', async (_, expected, parts) => {
  expect(await serve(...parts).reader.needsCounting(signal)).toBe(expected)
})

test('tags and damage between frames add nothing to the length', async () => {
  const { reader, fetch } = serve(tag(16), varying(48), tag(16), Buffer.alloc(999, 0xff), varying(48))
  makeLinkTake(0, fetch)
  const last = await reader.findPiece(1000, signal)
  expect([last.isLast, last.to.offsetSec]).toEqual([true, expect.closeTo(96, 1)])
})

test('on a slow link a far place is reckoned, and a skip back from it needs no more counting', async () => {
  const { reader, fetch } = serve(varying(3600))
  makeLinkTake(2000, fetch)
  const { from, to } = await reader.findPiece(3000, signal)
  expect([from.offsetSec <= 3000, to.offsetSec > 3000]).toEqual([true, true])
  expect(from.offsetBytes / 12_000).toBeCloseTo(from.offsetSec, 0)
  expect(fetch.mock.calls.length).toBeLessThan(10)
  fetch.mockClear()
  await reader.findPiece(2940, signal)
  expect(fetch).toHaveBeenCalledOnce()
})
