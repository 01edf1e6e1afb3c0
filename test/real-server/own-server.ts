import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { createServer, type AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { vi } from 'vitest'

export const ADMIN = { username: 'admin', password: 'admin' }

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return port
}

/** Runs an installed Audiobookshelf with new data and a podcast library. Its directory is `loopbackOrigin`. */
export async function startOwnServer(source: string, loopbackOrigin: string) {
  const data = mkdtempSync(join(tmpdir(), 'real-server-'))
  const port = await freePort()
  const address = `http://127.0.0.1:${port}`
  const preload = pathToFileURL(join(__dirname, 'loopback-only.mjs')).href
  const options = [
    '--host',
    '127.0.0.1',
    '--port',
    String(port),
    '--config',
    join(data, 'config'),
    '--metadata',
    join(data, 'metadata'),
  ]
  const env = {
    PATH: process.env.PATH,
    FFMPEG_PATH: 'ffmpeg',
    FFPROBE_PATH: 'ffprobe',
    SKIP_BINARIES_CHECK: '1',
    SSRF_REQUEST_FILTER_WHITELIST: '127.0.0.1',
    LOOPBACK_ORIGIN: loopbackOrigin,
  }
  let child
  let token = ''

  async function call(path: string, body?: object) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` }
    const reply = await fetch(address + path, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
    })
    if (!reply.ok) throw new Error(`${path} answered ${reply.status}`)
    return reply.json().catch(() => null)
  }

  async function start() {
    child = spawn(process.execPath, ['--import', preload, 'index.js', ...options], {
      cwd: source,
      env,
      stdio: 'ignore',
    })
    await vi.waitFor(() => call('/status'), { timeout: 55_000, interval: 250 })
  }

  async function kill() {
    child.kill('SIGKILL')
    await once(child, 'exit')
  }

  await start()
  await call('/init', { newRoot: ADMIN })
  token = (await call('/login', ADMIN)).user.accessToken
  const settings = { disableWatcher: true, podcastSearchRegion: 'de' }
  await call('/api/libraries', {
    name: 'Podcasts',
    mediaType: 'podcast',
    folders: [{ fullPath: join(data, 'podcasts') }],
    settings,
  })

  return {
    address,
    call,
    restart: () => kill().then(start),
    close: () => kill().then(() => rmSync(data, { recursive: true })),
  }
}
