import type { OutgoingHttpHeaders } from 'node:http'
import { pipeline } from 'node:stream/promises'
import type { HttpBindings } from '@hono/node-server'
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response'
import type { Context } from 'hono'

export interface HostEnv {
  Bindings: HttpBindings
}

export type HostContext = Context<HostEnv>

/** Aborts when the window drops the request. */
export function whenDropped({ env }: HostContext): AbortSignal {
  const controller = new AbortController()
  env.outgoing.once('close', () => env.outgoing.writableFinished || controller.abort())
  return controller.signal
}

/** Streams at the reader's pace. A source that fails cuts the connection, so a part never passes for the whole. */
export async function stream(
  { env }: HostContext,
  status: number,
  headers: OutgoingHttpHeaders,
  body: AsyncIterable<Buffer>,
): Promise<Response> {
  const present = Object.entries(headers).filter(([, value]) => value !== undefined)
  env.outgoing.writeHead(status, Object.fromEntries(present))
  await pipeline(body, env.outgoing).catch(() => {})
  return RESPONSE_ALREADY_SENT
}
