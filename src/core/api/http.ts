import type { Foundation } from '../foundation'
import type { Route } from '../ports'
import type { ServerRequest } from './connection'
import { failureOf, MAX_REPLY_BYTES, ServerError, type ServerFailure } from './errors'
import { causeOf, describeCauses } from './http-cause'
import { startDeadline, type Deadline } from './http-deadline'

const SILENCE_MS = 10_000

export interface HttpRequest extends Omit<ServerRequest<unknown>, 'schema'> {
  headers?: Record<string, string>
}

/** A whole reply of any status, with the device's time at both ends of the wait for its headers. */
export interface HttpReply {
  status: number
  header(name: string): string | null
  cookies(): string[]
  text: string
  askedAtMs: number
  answeredAtMs: number
}

export type Send = (request: HttpRequest) => Promise<HttpReply>

export interface Http {
  /** Everything that takes the route, media and the socket included, names the app. */
  setRoute(routeId: string, route: Route): Promise<void>
  /** Rejects with a ServerError when no whole reply comes. */
  send(routeId: string, request: HttpRequest): Promise<HttpReply>
  /** Sends over a route that lasts for this request alone. */
  to(route: Route): Send
}

/** `lifetime` cancels every request, as a request's own signal cancels that one. */
export function createHttp(
  base: Pick<Foundation, 'ports' | 'scheduler' | 'log'>,
  lifetime?: AbortSignal,
): Http {
  const { network, clock, device } = base.ports

  const underWay = new Set<Deadline>()
  lifetime?.addEventListener('abort', () => underWay.forEach((deadline) => deadline.cancel()))

  function open(
    routeId: string,
    { method = 'GET', path, query, body, headers }: HttpRequest,
    signal: AbortSignal,
  ) {
    return network.fetch(routeId, withQuery(path, query), {
      method,
      headers: {
        accept: 'application/json',
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body && JSON.stringify(body),
      signal,
    })
  }

  function setRoute(routeId: string, { baseUrl, headers }: Route) {
    const {
      'user-agent': userAgent = `AudiobookClient/${device.appVersion} (${device.platform})`,
      ...others
    } = headers
    // In any other spelling, Android's image loader would send its own as well.
    return network.setRoute(routeId, { baseUrl, headers: { 'User-Agent': userAgent, ...others } })
  }

  function explain(error: unknown): ServerFailure {
    const failure = failureOf(error) ?? { kind: 'unreachable', cause: causeOf(error) }
    const isOffline = failure.kind === 'unreachable' && device.connection.get() === 'none'
    return isOffline ? { kind: 'offline' } : failure
  }

  async function send(routeId: string, request: HttpRequest): Promise<HttpReply> {
    if (request.signal?.aborted || lifetime?.aborted) throw new ServerError({ kind: 'cancelled' })
    const deadline = startDeadline(base, request.timeoutMs ?? SILENCE_MS, request.signal)
    underWay.add(deadline)
    try {
      const askedAtMs = clock.nowMs()
      const response = await deadline.guard(open(routeId, request, deadline.signal))
      return {
        status: response.status,
        header: (name) => response.headers.get(name),
        cookies: () => network.cookiesOf(response),
        askedAtMs,
        answeredAtMs: clock.nowMs(),
        text: await readText(response, deadline),
      }
    } catch (error) {
      const failure = explain(error)
      if (failure.kind !== 'cancelled') base.log.note('http', `${request.path} failed`, describeCauses(error))
      throw new ServerError(failure)
    } finally {
      deadline.end()
      underWay.delete(deadline)
    }
  }

  return {
    setRoute,
    send,
    to: (route) => async (request) => {
      const routeId = device.newId()
      try {
        await setRoute(routeId, route)
        return await send(routeId, request)
      } catch (error) {
        throw new ServerError(explain(error))
      } finally {
        network.setRoute(routeId, null).catch((error) => base.log.note('http', 'a route stayed open', error))
      }
    },
  }
}

function withQuery(path: string, query: HttpRequest['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  )
  return pairs.length === 0 ? path : `${path}${path.includes('?') ? '&' : '?'}${pairs.join('&')}`
}

async function readText(response: Response, deadline: Deadline): Promise<string> {
  const reader = response.body?.getReader()
  if (!reader) return ''
  const decoder = new TextDecoder()
  const announcedBytes = Number(response.headers.get('content-length')) || 0
  let text = ''
  for (let bytes = 0; Math.max(bytes, announcedBytes) <= MAX_REPLY_BYTES;) {
    const chunk = await deadline.guard(reader.read())
    if (chunk.done) return text + decoder.decode()
    bytes += chunk.value.byteLength
    text += decoder.decode(chunk.value, { stream: true })
  }
  reader.cancel().catch(() => {})
  throw new ServerError({ kind: 'too-large' })
}
