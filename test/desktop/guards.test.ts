import { once } from 'node:events'
import { readFile, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { WebSocket } from 'ws'
import { openWindow, plainServer, rawRequest, testHost } from './support'

async function guardedHost() {
  const host = await testHost()
  const window = await openWindow(host.url)
  const reached: string[] = []
  const server = await plainServer((request, response) => {
    reached.push(request.url!)
    response.writeHead(200, { 'content-type': 'text/html' }).end('<script>steal()</script>')
  })
  await window.route(`${server}/books`)
  const { lanes } = window.welcome
  const doors = [
    [window.origin, '/cache?key=a', 'GET'],
    [window.origin, '/file/downloads/a/b.mp3', 'GET'],
    [window.origin, '/cover/home/api/items/a/cover', 'GET'],
    [lanes.covers, '/cover/home/api/items/a/cover', 'GET'],
    [lanes.audio, '/audio/home/api/items/a/file/1', 'GET'],
    [lanes.api, '/api', 'POST'],
  ]
  const knock = (root: string, headers = {}) =>
    Promise.all(
      doors.map(
        async ([origin, path, method]) => (await rawRequest(origin, root + path, { method, headers })).status,
      ),
    )
  async function knockOnSocket(root: string, headers = {}) {
    const [error] = await once(new WebSocket(`${window.origin}${root}/window`, { headers }), 'error')
    return error.message
  }
  return { host, window, server, reached, knock, knockOnSocket, allRefused: doors.map(() => 403) }
}

test.each([
  ['a foreign Host', { host: 'rebound.test' }],
  ['a foreign Origin', { origin: 'https://stranger.test' }],
  ['the Origin of a sandboxed page', { origin: 'null' }],
])('the host refuses %s, even with the key', async (_, headers) => {
  const { window, reached, knock, knockOnSocket, allRefused } = await guardedHost()
  expect(await knock(window.root, headers)).toEqual(allRefused)
  expect(await knockOnSocket(window.root, headers)).toContain('403')
  expect((await rawRequest(window.origin, '/', { headers })).status).toBe(403)
  expect(reached).toEqual([])
})

test.each(['/host/wrong', '/host/null'])('the host refuses a missing secret, at %s', async (root) => {
  const { window, reached, knock, knockOnSocket, allRefused } = await guardedHost()
  expect(await knock(root)).toEqual(allRefused)
  expect(await knockOnSocket(root)).toContain('403')
  expect((await rawRequest(window.origin, '/launch/wrong', { method: 'POST' })).status).toBe(403)
  expect(reached).toEqual([])
})

test('the host refuses an unsaved relay target, and a path that leaves a saved one', async () => {
  const { window, server, reached } = await guardedHost()
  expect((await window.api('/status', { routeId: 'other' })).text).toBe('That server is not saved.')
  for (const path of ['/../admin', '/%2e%2e/admin', '-admin', `${server}/status`]) {
    expect((await window.api(path)).text).toBe('That path is outside the server.')
  }
  await expect(window.route('file:///books')).rejects.toThrow('http or https')
  await window.call('setRoute', { routeId: 'home', route: null })
  expect((await window.api('/status')).response.status).toBe(403)
  expect((await window.audio('/api/items/a/file/1')).status).toBe(403)
  expect(reached).toEqual([])
})

test('the host refuses a path outside its data folder', async () => {
  const { host, window } = await guardedHost()
  const outside = join(host.dataDir, 'private.txt')
  await writeFile(outside, 'private')
  for (const path of [
    '../private.txt',
    'a/../../private.txt',
    '..\\private.txt',
    outside,
    'C:/a',
    '..',
    '',
  ]) {
    for (const name of ['inspectFile', 'removeFiles', 'startTransfer']) {
      await expect(window.call(name, { path, routeId: 'home', sourcePath: '/a' })).rejects.toThrow('outside')
    }
  }
  for (const start of ['/', `${window.root}/file/downloads/`]) {
    for (const path of ['../private.txt', '..%2fprivate.txt', '%2e%2e/private.txt', '..%5cprivate.txt']) {
      expect(String((await rawRequest(window.origin, start + path)).body)).not.toBe('private')
    }
  }
  expect(await readFile(outside, 'utf8')).toBe('private')
})

test('nothing that a server sends can run as a page', async () => {
  const { window, knock, allRefused } = await guardedHost()
  const replies = [
    (await window.api('/page')).response,
    await window.audio('/api/items/a/file/1'),
    await window.cover('/api/items/a/cover'),
  ]
  for (const { headers } of replies) {
    expect(headers.get('content-type')).not.toContain('html')
    expect(headers.get('content-security-policy')).toContain('sandbox')
    expect(headers.get('x-content-type-options')).toBe('nosniff')
  }
  expect(await knock(window.root, { 'sec-fetch-mode': 'navigate' })).toEqual(allRefused)
})

test('the address on a window’s command line works once, and only the owner can read the key', async () => {
  const host = await testHost()
  const ticket = host.newWindowUrl()
  const enter = async () => (await fetch(ticket, { redirect: 'manual' })).headers.get('location')
  expect([await enter(), await enter()]).toEqual([host.url, '/'])
  if (process.platform !== 'win32')
    expect((await stat(join(host.dataDir, 'window-key'))).mode & 0o077).toBe(0)
})

test('only a web address goes to the system browser', async () => {
  const opened: string[] = []
  const window = await openWindow((await testHost({ openSignIn: async (url) => void opened.push(url) })).url)
  await expect(window.call('openSignIn', { url: 'file:///bin/program' })).rejects.toThrow('not a web address')
  await expect(window.call('viewDocument', { path: 'folder/page.html' })).rejects.toThrow('Only documents')
  await expect(window.call('viewDocument', { path: '../rows.pdf' })).rejects.toThrow('outside the downloads')
  await window.call('openSignIn', { url: 'https://id.test/a b' })
  expect(opened).toEqual(['https://id.test/a%20b'])
})

test('the page is never cached and sends no referrer, and a hashed script is cached for good', async () => {
  const host = await testHost()
  const script = `index-${'0f'.repeat(16)}.js`
  await writeFile(join(host.webDir, script), '')
  const page = await fetch(new URL('/item/a.json', host.url))
  expect(await page.text()).toBe('the app')
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  })
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self';")
  expect((await fetch(new URL(script, host.url))).headers.get('cache-control')).toContain('immutable')
})
