import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join, sep } from 'node:path'
import { Hono } from 'hono'
import { getMimeType } from 'hono/utils/mime'
import type { Lanes } from '../protocol'
import type { HostEnv } from './context'
import type { Site } from './listener'

/** Serves the app's own pages and scripts. */
export type Pages = (lanes: Lanes) => Site

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/

function pageHeaders(html: string, lanes: Lanes) {
  const ownScripts = [...html.matchAll(/<script>(.*?)<\/script>/gs)].map(
    // A browser hashes the script after making its line ends alike.
    ([, code = '']) =>
      `'sha256-${createHash('sha256').update(code.replaceAll('\r\n', '\n')).digest('base64')}'`,
  )
  const policy = [
    "default-src 'self'",
    `script-src 'self' ${ownScripts.join(' ')}`,
    "style-src 'self' 'unsafe-inline'",
    // Podcast artwork is on any host.
    "img-src 'self' data: blob: http: https:",
    `media-src 'self' blob: ${lanes.audio}`,
    `connect-src 'self' ${lanes.api} ${lanes.audio}`,
    "object-src 'none'",
    "frame-src 'none'",
    "frame-ancestors 'none'",
    "base-uri 'none'",
    "form-action 'none'",
  ]
  return {
    'content-security-policy': policy.join('; '),
    // Images from other hosts are fetched without the browser's cookies.
    'cross-origin-embedder-policy': 'credentialless',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  }
}

/** The web export. Every address that is not a file is a screen, and gets the one page. */
export const exportedPages =
  (webDir: string): Pages =>
  (lanes) => ({
    app: new Hono<HostEnv>().get('*', async (c) => {
      const file = join(webDir, c.req.path)
      const type = getMimeType(file)
      const isAsset = type !== undefined && !file.endsWith('.html') && file.startsWith(join(webDir, sep))
      const body = isAsset ? await readFile(file).catch(() => null) : null
      if (type && body) {
        // Browsers keep compiled code only for scripts that they may cache.
        const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'
        return c.body(body, 200, { 'content-type': type, 'cache-control': caching })
      }
      if (/^\/(_expo|assets)\//.test(c.req.path)) return c.notFound()
      const html = await readFile(join(webDir, 'index.html'), 'utf8')
      return c.html(html, 200, pageHeaders(html, lanes))
    }),
  })
