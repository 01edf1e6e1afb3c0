import * as v from 'valibot'
import { type HostContext, stream, whenDropped } from '../http/context'
import { type RelayReply, relayRequestSchema } from '../protocol'
import type { Upstream } from './upstream'

const UNATTENDED_MS = 30_000

/** Sends one request for the window. The body comes back as it is, and the rest of the reply beside it. */
export async function relayApi(c: HostContext, upstream: Upstream): Promise<Response> {
  const request = v.parse(relayRequestSchema, await c.req.json())
  const abandon = new AbortController()
  // A write sent as the window closes must still arrive.
  const patienceMs = request.method === 'GET' ? 0 : UNATTENDED_MS
  whenDropped(c).addEventListener('abort', () => setTimeout(() => abandon.abort(), patienceMs).unref())

  const incoming = await upstream.send({
    ...request,
    headers: { accept: '*/*', ...request.headers, 'accept-encoding': 'gzip' },
    signal: abandon.signal,
  })
  const { 'set-cookie': cookies = [], 'content-encoding': encoding, ...headers } = incoming.headers
  const reply: RelayReply = {
    status: incoming.statusCode ?? 502,
    headers: Object.entries(headers).map(([name, value]) => [name, String(value)]),
    cookies,
  }
  c.env.outgoing.setHeader('x-reply', encodeURIComponent(JSON.stringify(reply)))
  const passed = { 'content-type': 'application/octet-stream', 'cache-control': 'no-store' }
  return stream(c, 200, { ...passed, 'content-encoding': encoding }, incoming)
}
