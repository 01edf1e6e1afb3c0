import { text } from 'node:stream/consumers'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createUpstream } from '../../desktop/relay/upstream'
import { plainServer } from './support'

test('when kept connections have gone silent, one timeout is enough to get a fresh one', async () => {
  vi.useFakeTimers({ toFake: ['Date'] })
  onTestFinished(() => void vi.useRealTimers())
  const giveUp = new AbortController()
  const known = new Set()
  let dead = new Set()
  const baseUrl = await plainServer((request, response) => {
    known.add(request.socket)
    if (!dead.has(request.socket)) return void response.end('here')
    if (giveUp.signal.aborted) return void response.end('another dead connection')
    vi.setSystemTime(Date.now() + 10_000)
    giveUp.abort()
  })
  const upstream = createUpstream(async (url) => url)
  onTestFinished(upstream.close)
  upstream.setRoute('server', { baseUrl, headers: {} })
  const ask = async (signal?: AbortSignal) =>
    text(await upstream.send({ routeId: 'server', path: '/status', signal }))

  await Promise.all([ask(), ask(), ask()])
  dead = new Set(known)
  expect(dead.size).toBe(3)
  await expect(ask(giveUp.signal)).rejects.toThrow()
  expect(await ask()).toBe('here')
})
