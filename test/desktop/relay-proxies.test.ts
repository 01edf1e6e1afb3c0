import { expect, test } from 'vitest'
import type { Fault } from '../../demo-server/faults/fault'
import { connected, openWindow, plainServer, testHost } from './support'

const route = '/file/'
const bytesOf = async (response: Response) => Buffer.from(await response.arrayBuffer())

test.each<[string, Fault[]]>([
  ['drops ranges', [{ kind: 'no-ranges' }]],
  ['drops lengths', [{ kind: 'no-lengths' }]],
  ['drops ranges and lengths', [{ kind: 'no-ranges' }, { kind: 'no-lengths' }]],
  ['ends each reply early', [{ kind: 'end-early', afterBytes: 100_000 }]],
  ['breaks each reply off', [{ kind: 'cut', afterBytes: 100_000 }]],
])('the window gets the whole of its range through a proxy that %s', async (_, faults) => {
  const { control, window, trackPath, bytes } = await connected()
  for (const fault of faults) control.fault({ ...fault, route })
  const whole = bytes()
  for (const [start, end] of [
    [500_000, 700_000],
    [300_001, whole.length - 1],
    [0, whole.length - 1],
  ]) {
    const response = await window.audio(trackPath(), `bytes=${start}-${end}`)
    expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end}/${whole.length}`)
    expect((await bytesOf(response)).equals(whole.subarray(start, end + 1))).toBe(true)
  }
})

test('a reply that cannot be resumed is cut, and never passes for the whole file', async () => {
  const { control, window, trackPath } = await connected()
  control.fault({ kind: 'no-ranges', route })
  control.fault({ kind: 'end-early', afterBytes: 100_000, route })
  const response = await window.audio(trackPath())
  await expect(bytesOf(response)).rejects.toThrow()
  expect(await window.call('takeMediaFailure', { uri: response.url })).toContain('ended before')
  expect(control.requests.filter(({ path }) => path.includes(route))).toHaveLength(2)
})

test('a reply is not resumed in a file that has changed meanwhile', async () => {
  let edition = 0
  const server = await plainServer(({ headers }, response) => {
    const start = Number(headers.range.match(/\d+/)[0])
    response
      .writeHead(206, { etag: `"${++edition}"`, 'content-range': `bytes ${start}-19/20` })
      .write('0123456789')
    response.end()
  })
  const window = await openWindow((await testHost()).url)
  await window.route(server)
  await expect(window.audio('/api/items/a/file/1').then(bytesOf)).rejects.toThrow()
})

test('a file of unknown size is passed on whole, with no claim of ranges', async () => {
  const server = await plainServer((_, response) => {
    response.write('all of ')
    response.end('it')
  })
  const window = await openWindow((await testHost()).url)
  await window.route(server)
  const response = await window.audio('/api/items/a/file/1', 'bytes=4-')
  expect([response.status, response.headers.get('accept-ranges')]).toEqual([200, null])
  expect(await response.text()).toBe('all of it')
})
