import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createIdleExit } from '../../desktop/window-link/idle-exit'
import { callRunningHost } from '../../desktop/storage/data-folder-lock'
import { openWindow, testHost } from './support'

const save = (window, json: string) => window.call('saveRows', { changes: [['place', json]] })

test('a new window starts from what the old one saved while handing over', async () => {
  const host = await testHost()
  const first = await openWindow(host.url)
  const opening = openWindow(host.url)
  await first.heard(({ type }) => type === 'replaced')
  await save(first, '42')
  await first.close()
  expect((await opening).welcome.stored.entries).toEqual([['place', '42']])

  const returning = await openWindow(host.url, first.welcome.sessionId)
  await returning.heard(({ type }) => type === 'replaced')
})

test('a window whose socket dropped carries on, and hears what it missed', async () => {
  const host = await testHost()
  const window = await openWindow(host.url)
  await window.close()
  await callRunningHost(host.dataDir, 'audiobookclient://oauth?code=1')
  const again = await openWindow(host.url, window.welcome.sessionId)
  await save(again, '1')
  const second = callRunningHost(host.dataDir, 'audiobookclient://oauth?code=2')
  await Promise.all([second, again.heard(({ url }) => url === 'audiobookclient://oauth?code=2')])
  await again.heard(({ url }) => url === 'audiobookclient://oauth?code=1')
})

test('a restarted host keeps its address and data, and tells an old window to start afresh', async () => {
  const host = await testHost()
  const window = await openWindow(host.url)
  await save(window, '7')
  await host.close()
  const next = await testHost({ dataDir: host.dataDir, port: host.port })
  expect(next.url).toBe(host.url)
  await (await openWindow(host.url, window.welcome.sessionId)).heard(({ type }) => type === 'outdated')
  expect((await openWindow(host.url)).welcome.stored.entries).toEqual([['place', '7']])
})

test('one data folder has one host, and a note left by a dead one blocks nothing', async () => {
  const host = await testHost()
  await expect(testHost({ dataDir: host.dataDir })).rejects.toThrow('already running')
  expect(await callRunningHost(host.dataDir)).toMatchObject({ url: host.url })
  await host.close()
  for (const note of ['', JSON.stringify({ pid: process.pid, port: host.port, token: 'old' })]) {
    await writeFile(join(host.dataDir, 'running.json'), note)
    await (await testHost({ dataDir: host.dataDir })).close()
  }
})

test('a taken port gets a clear message', async () => {
  const { port } = await testHost()
  await expect(testHost({ port })).rejects.toThrow(
    `Port ${port} is in use by another program. Choose another with --port.`,
  )
})

test('the host stays before its first window and through a slow reload, and leaves after a close', async () => {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const idleExit = createIdleExit(10_000, () => false)
  let hasLeft = false
  void idleExit.unneeded.then(() => (hasLeft = true))
  const leftAfter = (ms: number) => vi.advanceTimersByTimeAsync(ms).then(() => hasLeft)

  idleExit.windowExpected()
  expect(await leftAfter(3_600_000)).toBe(false)
  idleExit.windowOpened()
  idleExit.windowGone(true)
  idleExit.windowExpected()
  expect(await leftAfter(30_000)).toBe(false)
  idleExit.windowOpened()
  expect(await leftAfter(3_600_000)).toBe(false)
  idleExit.windowGone(true)
  expect(await leftAfter(10_000)).toBe(true)
})

test('a window is welcomed with the small cache entries that the last one read first', async () => {
  const host = await testHost()
  const { origin, root, welcome, close } = await openWindow(host.url)
  const put = (key: string, body: string) =>
    fetch(`${origin}${root}/cache?key=${key}`, { method: 'PUT', body })
  await put('home', 'shelves')
  await put('large', 'x'.repeat(200_000))
  await put(welcome.preloadedCache.listKey, JSON.stringify(['home', 'large', 'absent']))
  await close()
  expect(Object.fromEntries((await openWindow(host.url)).welcome.preloadedCache.entries)).toEqual({
    home: 'shelves',
    absent: null,
  })
})

test('a host with no window stays while a download moves, and not for one that has fallen silent', async () => {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  let isMoving = true
  const idleExit = createIdleExit(10_000, () => isMoving)
  let hasLeft = false
  void idleExit.unneeded.then(() => (hasLeft = true))
  idleExit.windowGone(true)
  await vi.advanceTimersByTimeAsync(3_600_000)
  expect(hasLeft).toBe(false)
  isMoving = false
  await vi.advanceTimersByTimeAsync(10_000)
  expect(hasLeft).toBe(true)
})
