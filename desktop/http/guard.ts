import { createHash, timingSafeEqual } from 'node:crypto'
import type { IncomingMessage } from 'node:http'
import type { MiddlewareHandler } from 'hono'
import { describeError, ExplainedError } from '../errors'
import type { HostContext, HostEnv } from './context'

const digest = (text: string) => createHash('sha256').update(text).digest()

export const isSameSecret = (given: string | undefined, secret: string) =>
  timingSafeEqual(digest(given ?? ''), digest(secret))

/** A foreign `Host` is a site that has pointed its own name at this machine. */
export function isFromApp({ headers, socket }: IncomingMessage, appOrigin: string): boolean {
  return headers.host === `127.0.0.1:${socket.localPort}` && (headers.origin ?? appOrigin) === appOrigin
}

/** Guards what is under `/host/:key`, and makes sure that none of it can run as a page. */
export function requireKey(key: string, appOrigin: string): MiddlewareHandler<HostEnv> {
  const headers = Object.entries({
    'content-security-policy': "sandbox; default-src 'none'",
    'x-content-type-options': 'nosniff',
    'access-control-allow-origin': appOrigin,
    'access-control-expose-headers': 'x-reply, content-length, content-range',
  })
  return async (c, next) => {
    if (!isSameSecret(c.req.param('key'), key))
      throw new ExplainedError('This needs the key of the app’s window.')
    if (c.req.header('sec-fetch-mode') === 'navigate') throw new ExplainedError('This is not a page.')
    for (const [name, value] of headers) c.env.outgoing.setHeader(name, value)
    await next()
  }
}

export const answerFailure = (error: Error, c: HostContext) =>
  c.text(describeError(error), error instanceof ExplainedError ? 403 : 502, { 'cache-control': 'no-store' })
