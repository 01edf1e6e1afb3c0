import { type ActiveFault, droppedHeaders, type Fault, networkError, proxyReply, strike } from './fault'

const THROTTLE_STEP_MS = 50

/** Without a time, it ends only by the signal. */
function wait(signal: AbortSignal, ms?: number): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted()
    const abort = () => {
      clearTimeout(timer)
      reject(signal.reason)
    }
    const done = () => {
      signal.removeEventListener('abort', abort)
      resolve()
    }
    const timer = ms === undefined ? undefined : setTimeout(done, ms)
    signal.addEventListener('abort', abort, { once: true })
  })
}

/** The network between a client and the server, with everything that can go wrong on it. */
export function createLink() {
  const faults = new Set<ActiveFault>()
  const resetListeners = new Set<(what: 'all' | 'sockets') => void>()
  let connections = new AbortController()

  function resetConnections(): void {
    connections.abort(networkError('ECONNRESET'))
    connections = new AbortController()
    for (const listener of resetListeners) listener('all')
  }

  async function* paced(response: Response, struck: ActiveFault[], signal: AbortSignal) {
    const stop = struck
      .map(({ fault }) => fault)
      .find((fault) => fault.kind === 'stall' || fault.kind === 'cut' || fault.kind === 'end-early')
    let left = stop && 'afterBytes' in stop ? stop.afterBytes : undefined
    left ??= stop ? Math.floor(Number(response.headers.get('content-length')) / 2) : Infinity
    const reader = response.body?.getReader()
    for (let read = await reader?.read(); read?.value; read = await reader?.read()) {
      for (let rest = read.value; rest.length > 0;) {
        if (left === 0 && stop?.kind === 'stall') await wait(signal)
        if (left === 0 && stop?.kind === 'end-early') return
        if (left === 0) throw networkError('ECONNRESET')
        const throttle = struck.find(
          (active) => faults.has(active) && active.fault.kind === 'throttle',
        )?.fault
        const rate = throttle?.kind === 'throttle' ? throttle.bytesPerSec : Infinity
        const size: number = Math.min(rest.length, left, Math.ceil((rate * THROTTLE_STEP_MS) / 1000))
        if (throttle) await wait(signal, (size / rate) * 1000)
        signal.throwIfAborted()
        yield rest.subarray(0, size)
        rest = rest.subarray(size)
        left -= size
      }
    }
  }

  function shaped(response: Response, struck: ActiveFault[], signal: AbortSignal): Response {
    const chunks = paced(response, struck, signal)
    const pull = async (controller: ReadableStreamDefaultController<Uint8Array>) => {
      const next = await chunks.next()
      if (next.done) controller.close()
      else controller.enqueue(next.value)
    }
    return new Response(new ReadableStream({ pull }, { highWaterMark: 0 }), response)
  }

  async function carry(request: Request, target: string, serve: () => Promise<Response>): Promise<Response> {
    request.signal.throwIfAborted()
    const struck = strike(faults, request.method, target)
    const has = (...kinds: Fault['kind'][]) => struck.some(({ fault }) => kinds.includes(fault.kind))
    const connection = connections.signal
    const signal = () => AbortSignal.any([request.signal, connection])
    for (const { fault } of struck) {
      if (fault.kind === 'refuse') throw networkError('ECONNREFUSED')
      if (fault.kind === 'reset') throw networkError('ECONNRESET')
      if (fault.kind === 'hang') await wait(signal())
      if (fault.kind === 'delay') await wait(signal(), fault.ms)
      const reply = proxyReply(fault, request)
      if (reply) return reply
    }
    const dropped = struck.flatMap(({ fault }) => droppedHeaders(fault))
    for (const name of dropped) request.headers.delete(name)
    if (has('duplicate')) await serve()
    const response = await serve()
    if (has('drop-reply')) throw networkError('ECONNRESET')
    const slow = response.headers.has('accept-ranges') || has('stall', 'cut', 'end-early', 'throttle')
    for (const name of dropped) response.headers.delete(name)
    return slow && response.body ? shaped(response, struck, signal()) : response
  }

  /** Gives the function that clears the fault. A lasting outage also breaks what is under way. */
  function addFault(fault: Fault): () => void {
    const active = { fault, seen: 0 }
    faults.add(active)
    const total =
      fault.route === undefined && fault.method === undefined && fault.times === undefined && !fault.skip
    if (total && (fault.kind === 'refuse' || fault.kind === 'reset')) resetConnections()
    if (fault.kind === 'block-sockets') for (const listener of resetListeners) listener('sockets')
    return () => void faults.delete(active)
  }

  return { carry, addFault, clearFaults: () => faults.clear(), resetConnections, resetListeners }
}
