import { Hono } from 'hono'
import { ExplainedError } from '../errors'
import type { HostEnv } from '../http/context'
import { isSameSecret } from '../http/guard'
import { newToken } from '../storage/data-folder'
import type { Addresses } from '../storage/data-folder-lock'

interface Dependencies {
  origin: string
  key: string
  launchToken: string
  onLaunch(signInReply: string): void
}

/** How a window gets the key, and how a second launch reaches this host. */
export function createLaunchRoutes({ origin, key, launchToken, onLaunch }: Dependencies) {
  // In the fragment, the key is in no request and no referrer.
  const url = `${origin}/#key=${key}`
  const tickets = new Set<string>()

  function addresses(): Addresses {
    const ticket = newToken()
    tickets.add(ticket)
    return { url, windowUrl: `${origin}/enter/${ticket}` }
  }

  const app = new Hono<HostEnv>()
    .get('/enter/:ticket', (c) => c.redirect(tickets.delete(c.req.param('ticket')) ? url : '/'))
    .post('/launch/:token', async (c) => {
      if (!isSameSecret(c.req.param('token'), launchToken))
        throw new ExplainedError('This needs the launch token.')
      onLaunch(await c.req.text())
      return c.json(addresses())
    })

  return { url, addresses, app }
}
