import { createFetch, FetchError } from 'ofetch'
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

  function open(routeId: string, request: HttpRequest, signal: AbortSignal) {
    const client = createFetch({
      fetch(path, init) {
        const headers: Record<string, string> = {}
        new Headers(init?.headers).forEach((value, name) => (headers[name] = value))
        const body = typeof init?.body === 'string' ? init.body : undefined
        return network.fetch(routeId, String(path), { method: init?.method ?? 'GET', headers, body, signal })
      },
    })
    // ofetch's own timeout and retry run on timers, which a locked Android phone stops.
    return client.raw(request.path, {
      method: request.method,
      query: request.query,
      body: request.body,
      headers: { accept: 'application/json', ...request.headers },
      responseType: 'stream',
      ignoreResponseError: true,
      retry: false,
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
    const cancels = [request.signal, lifetime].filter((signal) => signal !== undefined)
    if (cancels.some(({ aborted }) => aborted)) throw new ServerError({ kind: 'cancelled' })
    const deadline = startDeadline(base, request.timeoutMs ?? SILENCE_MS, cancels)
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
    } catch (thrown) {
      // ofetch's wrapper quotes the query, which may hold a sign-in code.
      const error = thrown instanceof FetchError ? thrown.cause : thrown
      const failure = explain(error)
      if (failure.kind !== 'cancelled') base.log.note('http', `${request.path} failed`, describeCauses(error))
      throw new ServerError(failure)
    } finally {
      deadline.end()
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
