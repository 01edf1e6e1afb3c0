import { Hono } from 'hono'
import { WebSocketServer } from 'ws'
import type { Lanes } from './protocol'
import { relayApi } from './relay/api'
import { relayAudio } from './relay/audio'
import { createCovers } from './relay/covers'
import { mediaTargetOf, targetOf } from './relay/media-target'
import { handshakeOf, tunnel } from './relay/tunnel'
import type { Services } from './window-link/calls'
import type { Windows } from './window-link/windows'
import type { DiskCache } from './storage/disk-cache'
import type { HostContext, HostEnv } from './http/context'
import { answerFailure, isSameSecret, requireKey } from './http/guard'
import { refuseUpgrade, type Site, type Upgrade } from './http/listener'

interface Dependencies extends Pick<Services, 'upstream' | 'failures' | 'folder'> {
  origin: string
  lanes: Lanes
  key: string
  caches: Record<'catalogue' | 'covers' | 'audio', DiskCache>
  windows: Windows
  launchRoutes: Hono<HostEnv>
  pages: Site
  onPageRequested(): void
}

/** Every address that the host answers. Nothing on the app's own origin waits for a server. */
export function createEndpoints(dependencies: Dependencies): Record<'main' | keyof Lanes, Site> {
  const { origin, lanes, key, caches, upstream, failures, folder, windows, pages } = dependencies
  const covers = createCovers(upstream, caches.covers, lanes.covers)
  const sockets = new WebSocketServer({ noServer: true })
  const guarded = () =>
    new Hono<HostEnv>().onError(answerFailure).use('/host/:key/*', requireKey(key, origin))
  const cacheKey = (c: HostContext) => c.req.query('key') ?? ''

  const app = guarded()
    .get('/host/:key/cover/*', covers.fromCache)
    .get('/host/:key/file/downloads/*', (c) =>
      folder.serve(c, decodeURIComponent(mediaTargetOf(c).path.slice(1))),
    )
    .get('/host/:key/cache', async (c) => {
      const body = await caches.catalogue.read(cacheKey(c))
      const headers = { 'content-type': 'text/plain; charset=utf-8', 'cache-control': 'no-store' }
      return body ? c.body(new Uint8Array(body), 200, headers) : c.body(null, 204, headers)
    })
    .put('/host/:key/cache', async (c) => {
      await caches.catalogue.write(cacheKey(c), Buffer.from(await c.req.arrayBuffer()))
      return c.body(null, 204)
    })
    .delete('/host/:key/cache', async (c) => {
      await Promise.all(Object.values(caches).map((cache) => cache.remove(cacheKey(c))))
      return c.body(null, 204)
    })
    .all('/host/*', (c) => c.notFound())
    .route('/', dependencies.launchRoutes)
    .use((c, next) => {
      if (c.req.header('sec-fetch-dest') === 'document') dependencies.onPageRequested()
      return next()
    })
    .route('/', pages.app)

  async function upgradeHost(...[request, socket, head]: Parameters<Upgrade>) {
    const url = new URL(request.url ?? '', origin)
    const [, , givenKey, kind] = url.pathname.split('/')
    if (!isSameSecret(givenKey, key)) return refuseUpgrade(socket)
    if (kind === 'window') {
      return sockets.handleUpgrade(request, socket, head, (ws) =>
        windows.accept(ws, url.searchParams.get('session')),
      )
    }
    tunnel(await upstream.open({ ...targetOf(request.url), headers: handshakeOf(request) }), socket)
  }

  const upgrade: Upgrade = (request, socket, head) => {
    if (pages.upgrade && !request.url?.startsWith('/host/')) pages.upgrade(request, socket, head)
    else upgradeHost(request, socket, head).catch(() => refuseUpgrade(socket))
  }

  return {
    main: { app, upgrade },
    api: { app: guarded().post('/host/:key/api', (c) => relayApi(c, upstream)) },
    audio: {
      app: guarded().get('/host/:key/audio/*', (c) => relayAudio(c, upstream, caches.audio, failures)),
    },
    covers: { app: guarded().get('/host/:key/cover/*', covers.fromServer) },
  }
}
