import * as v from 'valibot'
import { parseInSlices } from '../async/json-in-slices'
import { atOnce, type Work } from '../async/interruptible-work'
import { ServerError, type ServerFailure } from './errors'
import type { HttpReply } from './http'

const MAX_REASON_LENGTH = 200
const jsonReason = v.pipe(v.string(), v.parseJson(), v.object({ error: v.string() }))

export const isRedirect = ({ status }: HttpReply) => status >= 300 && status < 400 && status !== 304

/** The reason in the server's `{ error }` form of refusal. */
export function jsonReasonOf(reply: HttpReply): string | null {
  const parsed = v.safeParse(jsonReason, reply.text)
  return parsed.success ? parsed.output.error : null
}

// The server labels its plain "OK" and short reasons as HTML too, so only the text can tell.
const isWebPage = (reply: HttpReply) => /^\s*</.test(reply.text)

// The server's successes and refusals always have a body. Some proxies send none for a site that they do not know.
const isBlank = ({ status, text }: HttpReply) => [200, 403, 404].includes(status) && !/\S/.test(text)

export const asksForBasic = (reply: HttpReply) =>
  reply.status === 401 && /(^|,)\s*basic\b/i.test(reply.header('www-authenticate') ?? '')

/** A proxy's 401, 403 or 404 must not pass for a sign-out, a missing permission or a deleted item. */
function isProxyRefusal(reply: HttpReply): boolean {
  if (![401, 403, 404, 407].includes(reply.status)) return false
  if (reply.status === 404 && /<pre>Cannot [A-Z]+ /.test(reply.text)) return false
  const isTraefiksOwn = reply.text.trim() === '404 page not found'
  return isWebPage(reply) || isTraefiksOwn
}

/** Never copies a success's text, as trim() would: on Hermes that takes up to 15 ms for a long show. */
export function failureIn(reply: HttpReply): ServerFailure | null {
  if (isRedirect(reply)) return { kind: 'bad-reply', cause: 'redirect' }
  if (asksForBasic(reply)) return { kind: 'bad-reply', cause: 'basic-auth' }
  if (isProxyRefusal(reply) || isBlank(reply) || (reply.status < 400 && isWebPage(reply))) {
    return { kind: 'bad-reply', cause: 'web-page' }
  }
  if (reply.status < 400) return null
  const reason = isWebPage(reply) ? '' : (jsonReasonOf(reply) ?? reply.text.trim())
  const retryAfterSec = Number(reply.header('retry-after'))
  return {
    kind: 'status',
    status: reply.status,
    text: reason.slice(0, MAX_REASON_LENGTH),
    ...(retryAfterSec > 0 && { retryAfterSec }),
  }
}

export function expectSuccess(reply: HttpReply): void {
  const failure = failureIn(reply)
  if (failure) throw new ServerError(failure)
}

/** The checked body of a successful reply. Throws a ServerError for any other. */
export function* readReplyInSlices<Body>(
  reply: HttpReply,
  schema: v.GenericSchema<unknown, Body>,
): Work<Body> {
  expectSuccess(reply)
  try {
    return v.parse(schema, yield* parseInSlices(reply.text))
  } catch {
    throw new ServerError({ kind: 'bad-reply', cause: 'shape' })
  }
}

export const readReply = <Body>(reply: HttpReply, schema: v.GenericSchema<unknown, Body>): Body =>
  atOnce(readReplyInSlices(reply, schema))
