import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test as base, type Page } from '@playwright/test'
import { build } from 'esbuild'
import { startStandIn } from '../../../demo-server'
import { exportedPages, startHost } from '../../../desktop'
import { createPlayer, type Player } from '../../contracts/audio/player'
import { projectRoot } from './build'

/** The real host, serving a page that holds only the audio adapter. */
export async function startAdapterHost() {
  const dataDir = await mkdtemp(join(tmpdir(), 'audiobook-client-'))
  const webDir = join(dataDir, 'web')
  const entry = join(projectRoot, 'test/contracts/audio/desktop-page.ts')
  await build({ entryPoints: [entry], bundle: true, outfile: join(webDir, 'page.js'), logLevel: 'error' })
  const html = await readFile(join(projectRoot, 'public/index.html'), 'utf8')
  await writeFile(
    join(webDir, 'index.html'),
    html.replace('</body>', '<script src="/page.js"></script></body>'),
  )
  const host = await startHost({
    dataDir,
    port: 0,
    pages: exportedPages(webDir),
    openKeychain: async () => null,
    openSignIn: async () => {},
  })
  const close = () => host.close().then(() => rm(dataDir, { recursive: true, force: true, maxRetries: 5 }))
  return { url: host.url, close }
}

/** Calls a method of one of the page's ports. */
export const callPort = (page: Page, port: string, method: string, ...args: unknown[]) =>
  page.evaluate(async (call) => (await window.adapter)[call.port][call.method](...call.args), {
    port,
    method,
    args,
  })

function ignoreSeeks() {
  const { get } = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'currentTime')
  Object.defineProperty(HTMLMediaElement.prototype, 'currentTime', { get, set() {} })
}

export const test = base.extend<{ player: Player }>({
  async player({ page }, use) {
    const [server, host] = await Promise.all([startStandIn(), startAdapterHost()])
    await page.goto(host.url)
    const headers = { authorization: `Bearer ${server.control.accessToken()}` }
    await callPort(page, 'network', 'setRoute', 'home', { baseUrl: server.url, headers })
    await use(
      createPlayer({
        server,
        media: (path) => callPort(page, 'network', 'media', 'home', path),
        send: (method, ...args) => callPort(page, 'audio', method, ...args),
        step: () =>
          page
            .waitForTimeout(100)
            .then(() => page.evaluate(async () => (await window.adapter).events.splice(0))),
        breakSeeking: () => page.evaluate(ignoreSeeks),
      }),
    )
    await page.goto('about:blank')
    await Promise.all([host.close(), server.close()])
  },
})
