import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { createStandIn, startStandIn } from '..'

const library = { books: [{ id: 'book', title: 'Book', durationSec: 300 }] }

async function inProcess() {
  const server = createStandIn({ library })
  return { ...server, send: (path, init) => server.fetch(`http://stand-in.test${path}`, init) }
}

async function overSockets() {
  const server = await startStandIn({ library })
  onTestFinished(server.close)
  return { ...server, send: (path, init) => fetch(server.url + path, { redirect: 'manual', ...init }) }
}

describe.each([
  ['in process', inProcess],
  ['over sockets', overSockets],
])('Faults %s', (_, start) => {
  async function setUp() {
    const { control, send, restart } = await start()
    const headers = { authorization: `Bearer ${control.accessToken()}`, 'content-type': 'application/json' }
    return {
      control,
      send,
      restart,
      post: (path, body) => send(path, { method: 'POST', headers, body: JSON.stringify(body) }),
      file: () => send(control.item('book').media.tracks[0].contentUrl, { headers }),
    }
  }

  it('strike only the chosen requests of the chosen route', async () => {
    const { control, send } = await setUp()
    control.fault({ kind: 'status', status: 429, retryAfterSec: 7, route: '/status', skip: 1, times: 1 })
    const replies = []
    for (const path of ['/status', '/ping', '/audiobookshelf/status', '/status'])
      replies.push(await send(path))
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 429, 200])
    expect(replies[2].headers.get('retry-after')).toBe('7')
  })

  it.each(['refuse', 'reset'])('fail every request with %s until cleared', async (kind) => {
    const { control, send } = await setUp()
    const clear = control.fault({ kind })
    await expect(send('/ping')).rejects.toThrow('fetch failed')
    clear()
    expect((await send('/ping')).status).toBe(200)
  })

  it("put a proxy's page in place of the server", async () => {
    const { control, send } = await setUp()
    control.fault({ kind: 'require-header', name: 'X-Gate', value: 'open' })
    expect((await send('/ping')).status).toBe(403)
    control.fault({ kind: 'html', times: 1 })
    const gated = async () => (await send('/ping', { headers: { 'x-gate': 'open' } })).text()
    expect([await gated(), await gated()]).toEqual([expect.stringContaining('<html>'), '{"success":true}'])
  })

  it('apply a request whose reply is dropped, and a duplicated one twice', async () => {
    const { control, post } = await setUp()
    const { id } = await (await post('/api/items/book/play', {})).json()
    const sync = () => post(`/api/session/${id}/sync`, { currentTime: 10, timeListened: 10 })
    control.fault({ kind: 'drop-reply', times: 1 })
    await expect(sync()).rejects.toThrow()
    control.fault({ kind: 'duplicate', times: 1 })
    await sync()
    expect(control.stats().totalTime).toBe(30)
  })

  it('hang until the caller gives up, without applying the request', async () => {
    const { control, send } = await setUp()
    control.fault({ kind: 'hang' })
    const caller = new AbortController()
    const reply = send('/ping', { signal: caller.signal })
    await vi.waitFor(() => expect(control.requests).toHaveLength(1))
    caller.abort()
    await expect(reply).rejects.toMatchObject({ name: 'AbortError' })
    expect(control.requests[0].status).toBeUndefined()
  })

  it('stall a body halfway, until a restart breaks it', async () => {
    const { control, file, restart } = await setUp()
    control.fault({ kind: 'stall', times: 1 })
    const reader = (await file()).body.getReader()
    const half = control.fileBytes('book').length / 2
    let received = 0
    while (received < half) received += (await reader.read()).value.length
    expect(received).toBe(half)
    const next = reader.read()
    restart()
    await expect(next).rejects.toThrow()
  })

  it('cut a body off, and deliver a throttled one whole', async () => {
    const { control, file } = await setUp()
    control.fault({ kind: 'cut', afterBytes: 1000, times: 1 })
    await expect(file().then((reply) => reply.arrayBuffer())).rejects.toThrow()
    control.fault({ kind: 'throttle', bytesPerSec: 5_000_000 })
    expect(Buffer.from(await (await file()).arrayBuffer()).equals(control.fileBytes('book'))).toBe(true)
  })
})
