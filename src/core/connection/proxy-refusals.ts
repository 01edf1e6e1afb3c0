import { ServerError } from '../api/errors'
import type { HttpReply, HttpRequest, Send } from '../api/http'
import { failureIn } from '../api/http-reply'

/** Small, and open to every account. */
const CONTROL_REQUEST = { path: '/api/libraries' }

const isRefusal = ({ status }: HttpReply) => status === 403 || status === 404
const isForeign = (reply: HttpReply) => failureIn(reply)?.kind === 'bad-reply'

/**
 * Sends a request, and finds out whose a doubtful 403 or 404 is. Some proxies put their own page in place of
 * the server's refusal, and others refuse in the server's very words. The server's comes back as a plain one.
 */
export async function sendPastProxy(send: Send, request: HttpRequest): Promise<HttpReply> {
  const reply = await send(request)
  if (!isRefusal(reply) || (reply.status === 404 && !isForeign(reply))) return reply

  const control = await send({ ...CONTROL_REQUEST, signal: request.signal })
  if (isRefusal(control) || isForeign(control))
    throw new ServerError({ kind: 'bad-reply', cause: 'web-page' })
  if (control.status !== 200) return control
  if (!isForeign(reply)) return reply

  // The server may have come back between the two. What was refused was not carried out, so it may go again.
  const again = await send(request)
  return isRefusal(again) ? { ...again, text: again.status === 404 ? 'Not Found' : 'Forbidden' } : again
}
