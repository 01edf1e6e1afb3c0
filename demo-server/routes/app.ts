import { html } from 'hono/html'
import { accountRoutes } from './account'
import { authRoutes, signedIn } from './auth'
import { groupRoutes } from './groups'
import { router } from './http'
import { itemRoutes } from './items'
import { libraryRoutes } from './libraries'
import { fileRoutes, publicMediaRoutes } from './media'
import { openIdRoutes } from './openid'
import { playbackRoutes } from './playback'
import { playlistRoutes } from './playlists'
import { podcastRoutes } from './podcasts'
import { progressRoutes } from './progress'
import { shelfRoutes } from './shelves'

/** Holds no state: each request brings its server's, so that creating a server costs almost nothing. */
export const app = router()
  .route('/', authRoutes)
  .route('/', openIdRoutes)
  .route('/', publicMediaRoutes)
  .use('/api/*', signedIn)
  .route('/api', accountRoutes)
  .route('/api', progressRoutes)
  .route('/api', libraryRoutes)
  .route('/api', groupRoutes)
  .route('/api', shelfRoutes)
  .route('/api', itemRoutes)
  .route('/api', fileRoutes)
  .route('/api', playbackRoutes)
  .route('/api', playlistRoutes)
  .route('/api', podcastRoutes)
  .notFound((c) =>
    c.html(
      html`<!doctype html><title>Error</title>
        <pre>Cannot ${c.req.method} ${c.req.path}</pre>`,
      404,
    ),
  )
