import { accountControl } from './control/accounts'
import { databaseControl } from './control/database'
import { fileControl } from './control/files'
import { libraryControl } from './control/library'
import { loadDemo } from './demo/load'
import { createLink } from './faults/link'
import { SMALL_LIBRARY } from './library/specs'
import type { Settings, StandInOptions } from './options'
import { app } from './routes/app'
import { loadLibrary } from './state/catalogue'
import { advanceEpisodeQueue } from './activity/episode-queue'
import { createState, freshMemory, type ServerEvent } from './state/state'

interface LoggedRequest {
  method: string
  /** Without the base path. */
  path: string
  query: Record<string, string>
  headers: Record<string, string>
  body: unknown
  atMs: number
  /** Absent while unanswered, and when the connection failed. */
  status?: number
}

const LOG_LIMIT = 20_000
const SHORTEST_KEPT_SESSION_SEC = 3

/** The real server reads a body only when it is declared as JSON. */
async function readBody(request: Request): Promise<unknown> {
  const text = request.body ? await request.text() : ''
  if (!text || !request.headers.get('content-type')?.includes('json')) return {}
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** The server, with the parts that only the listening shell needs. */
export function assemble(options: StandInOptions) {
  const state = createState(options)
  const link = createLink()
  const requests: LoggedRequest[] = []
  if (options.library === 'demo') loadDemo(state, options.assetsDir)
  else loadLibrary(state, options.library ?? SMALL_LIBRARY)

  /** Logs a request and takes it over the link, to the routes or to whatever else serves it. */
  async function receive(request: Request, serveInstead?: () => Promise<Response>): Promise<Response> {
    const { method, headers } = request
    const url = new URL(request.url)
    const prefix = url.pathname.startsWith(`${state.settings.basePath}/`) ? state.settings.basePath : ''
    url.pathname = url.pathname.slice(prefix.length)
    const body = await readBody(request)
    const entry: LoggedRequest = {
      method,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(headers),
      body,
      atMs: state.now(),
    }
    if (requests.push(entry) > 2 * LOG_LIMIT) requests.splice(0, LOG_LIMIT)

    const serve = async () => {
      advanceEpisodeQueue(state)
      return app.fetch(prefix ? new Request(url, { method, headers }) : request, { state, body, prefix })
    }
    const response = await link.carry(request, url.pathname + url.search, serveInstead ?? serve)
    response.headers.set('date', new Date(state.now()).toUTCString())
    entry.status = response.status
    return response
  }

  /** Loses open sessions, connections and the episode queue. Tokens survive. */
  function restart(): void {
    state.memory = freshMemory()
    for (const user of state.users) {
      user.sessions = user.sessions.filter(({ timeListening }) => timeListening > SHORTEST_KEPT_SESSION_SEC)
    }
    link.resetConnections()
  }

  const standIn = {
    /** Answers for any host, and never follows a redirect. */
    fetch: (input: Request | URL | string, init?: RequestInit) =>
      receive(input instanceof Request && !init ? input : new Request(input, init)),

    restart,

    control: {
      ...libraryControl(state),
      ...fileControl(state),
      ...databaseControl(state, restart),
      ...accountControl(state),
      requests,
      fault: link.addFault,
      clearFaults: link.clearFaults,
      resetConnections: link.resetConnections,
      configure: (settings: Partial<Settings>) => void Object.assign(state.settings, settings),
      onEvent(listener: (event: ServerEvent) => void): () => void {
        state.listeners.add(listener)
        return () => void state.listeners.delete(listener)
      },
    },
  }
  return { standIn, state, link, receive }
}

export type Assembly = ReturnType<typeof assemble>
export type StandIn = Assembly['standIn']

/** A server without sockets. */
export const createStandIn = (options: StandInOptions = {}): StandIn => assemble(options).standIn
