export type FaultEffect =
  /** The request never arrives. */
  | { kind: 'refuse' | 'reset' }
  | { kind: 'status'; status: number; retryAfterSec?: number }
  /** A proxy's own page, with status 200 unless another is given. */
  | { kind: 'html'; status?: number }
  | { kind: 'redirect'; to: string; status?: number }
  | { kind: 'delay'; ms: number }
  /** No answer, until the caller gives up or connections are reset. */
  | { kind: 'hang' }
  /** The request is applied, and its reply is lost. */
  | { kind: 'drop-reply' }
  /** The request is applied twice, and the second reply is sent. */
  | { kind: 'duplicate' }
  /** The body goes silent, or breaks off, by default halfway. */
  | { kind: 'stall' | 'cut'; afterBytes?: number }
  /** A proxy that drops `Range` and `Accept-Ranges`, or `Content-Length`. */
  | { kind: 'no-ranges' | 'no-lengths' }
  /** A proxy that drops `Content-Length` and ends each reply here, as if that were all. */
  | { kind: 'end-early'; afterBytes: number }
  | { kind: 'throttle'; bytesPerSec: number }
  | { kind: 'require-header'; name: string; value: string }
  | { kind: 'block-sockets' }

export type Fault = FaultEffect & {
  /** Matched against the path and query, without the base path. */
  route?: string | RegExp
  method?: string
  /** Lasts until cleared when absent. */
  times?: number
  /** How many matching requests pass first. */
  skip?: number
}

export interface ActiveFault {
  fault: Fault
  seen: number
}

const SOCKET_PATH = '/socket.io'

function covers({ kind, route, method }: Fault, requestMethod: string, target: string): boolean {
  if (method && method !== requestMethod) return false
  if (kind === 'block-sockets') return target.startsWith(SOCKET_PATH)
  return (
    route === undefined || (typeof route === 'string' ? target.includes(route) : target.search(route) >= 0)
  )
}

/** The faults that strike this request. Each one's count moves on. */
export function strike(faults: Set<ActiveFault>, method: string, target: string): ActiveFault[] {
  return [...faults].filter((active) => {
    const { skip = 0, times = Infinity, route } = active.fault
    if (!covers(active.fault, method, target)) return false
    // A reconnecting socket must not use up a one-off fault that names no route.
    const meantForOthers = route === undefined && times !== Infinity && active.fault.kind !== 'block-sockets'
    if (meantForOthers && target.startsWith(SOCKET_PATH)) return false
    return ++active.seen > skip && active.seen <= skip + times
  })
}

/** Shaped like the error of Node's `fetch`. */
export function networkError(code: 'ECONNREFUSED' | 'ECONNRESET'): TypeError {
  return new TypeError('fetch failed', { cause: Object.assign(new Error(code), { code }) })
}

const PROXY_PAGE =
  '<!doctype html><html><head><title>Gateway</title></head><body><h1>Sign in to continue</h1></body></html>'

/** What a proxy with this fault answers in the server's place, if anything. */
export function proxyReply(fault: Fault, request: Request): Response | undefined {
  const page = (status: number) =>
    new Response(PROXY_PAGE, {
      status,
      headers: { 'content-type': 'text/html', 'content-length': String(PROXY_PAGE.length) },
    })
  switch (fault.kind) {
    case 'html':
      return page(fault.status ?? 200)
    case 'block-sockets':
      return page(403)
    case 'require-header':
      return request.headers.get(fault.name) === fault.value ? undefined : page(403)
    case 'redirect':
      return new Response(null, { status: fault.status ?? 302, headers: { location: fault.to } })
    case 'status': {
      const headers =
        fault.retryAfterSec === undefined ? undefined : { 'retry-after': String(fault.retryAfterSec) }
      return new Response(`Status ${fault.status}`, { status: fault.status, headers })
    }
    default:
      return undefined
  }
}

/** The headers that a proxy with this fault takes out of the request and of the reply. */
export function droppedHeaders({ kind }: Fault): string[] {
  if (kind === 'no-ranges') return ['range', 'if-range', 'accept-ranges']
  return kind === 'no-lengths' || kind === 'end-early' ? ['content-length'] : []
}
