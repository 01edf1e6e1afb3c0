import { createHash } from 'node:crypto'
import { STATUS_CODES } from 'node:http'
import { type Context, Hono } from 'hono'
import { HTTPException } from 'hono/http-exception'
import type { ContentfulStatusCode } from 'hono/utils/http-status'
import * as v from 'valibot'
import { canOpen } from '../state/catalogue'
import type { Item, User } from '../state/model'
import { isAdmin, type State } from '../state/state'

interface Env {
  /** `prefix` is the base path that this request came under, if any. */
  Bindings: { state: State; body: unknown; prefix: string }
  Variables: { user: User }
}
export type Call = Context<Env>

export const router = () => new Hono<Env>()

/** The real server answers with a status's name as plain text, and with any other text as HTML. */
export function text(status: number, message?: string, headers?: Record<string, string>): Response {
  const type = message === undefined ? 'text/plain' : 'text/html'
  return new Response(message ?? STATUS_CODES[status], {
    status,
    headers: { 'content-type': `${type}; charset=utf-8`, ...headers },
  })
}

export function refuse(status: ContentfulStatusCode, message?: string): never {
  throw new HTTPException(status, { res: text(status, message) })
}

export function json(c: Call, value: unknown, status: ContentfulStatusCode = 200): Response {
  const body = JSON.stringify(value)
  const length = Buffer.byteLength(body)
  const etag = `W/"${length.toString(16)}-${createHash('sha1').update(body).digest('base64').slice(0, 27)}"`
  const unchanged = c.req.method === 'GET' && status === 200 && c.req.header('if-none-match') === etag
  // `fetch` adds "no-cache" to a conditional request unless the caller sets Cache-Control, and the real server obeys it.
  if (unchanged && !c.req.header('cache-control')?.includes('no-cache')) return c.body(null, 304, { etag })
  return c.body(body, status, {
    'content-type': 'application/json; charset=utf-8',
    'content-length': String(length),
    etag,
  })
}

export function bodyOf<Schema extends v.GenericSchema>(c: Call, schema: Schema, message?: string) {
  const parsed = v.safeParse(schema, c.env.body)
  return parsed.success ? parsed.output : refuse(400, message)
}

/** The real server barely checks numbers: null and nonsense become 0. */
export const anyNumber = v.pipe(
  v.unknown(),
  v.transform((value) => Number(value) || 0),
)

export function paging(c: Call) {
  const whole = (name: string) => {
    const value = Number(c.req.query(name)) || 0
    return Number.isInteger(value) && value >= 0
      ? value
      : refuse(400, `Invalid request. ${name} must be a positive integer`)
  }
  const [limit, page] = [whole('limit'), whole('page')]
  const cut = <T>(all: T[]) => all.slice(page * limit, (page + 1) * limit)
  return { limit, page, cut, cutOrAll: <T>(all: T[]) => (limit ? cut(all) : all) }
}

export function itemOf(c: Call, id = c.req.param('id') ?? ''): Item {
  const item = c.env.state.items.get(id) ?? refuse(404)
  return canOpen(c.var.user, item) ? item : refuse(403)
}

export function requireAdmin(c: Call): void {
  if (!isAdmin(c.var.user)) refuse(403)
}

export const includes = (c: Call, part: string) => c.req.query('include')?.split(',').includes(part) ?? false
