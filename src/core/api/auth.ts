import * as v from 'valibot'
import { flag, optionalListOf } from './fields'
import { ServerError } from './errors'
import type { HttpReply, Send } from './http'
import { asksForBasic, expectSuccess, jsonReasonOf, readReply } from './http-reply'

export interface Tokens {
  accessToken: string
  /** Null for an API key, and for a server that gives one lasting token. */
  refreshToken: string | null
}

const text = v.fallback(v.nullish(v.pipe(v.string(), v.nonEmpty()), null), null)

const statusSchema = v.object({
  // Servers before 2.6 name neither themselves nor their version.
  app: v.optional(v.literal('audiobookshelf')),
  serverVersion: text,
  isInit: v.boolean(),
  authMethods: v.fallback(v.array(v.string()), ['local']),
  authFormData: v.fallback(v.object({ authOpenIDButtonText: text }), { authOpenIDButtonText: null }),
})

export type ServerStatus = v.InferOutput<typeof statusSchema>

const userSchema = v.object({
  id: v.string(),
  username: v.string(),
  type: text,
  permissions: v.fallback(v.object({ download: v.boolean() }), { download: true }),
  accessToken: text,
  refreshToken: text,
  token: text,
})

const signInSchema = v.object({
  user: userSchema,
  serverSettings: v.optional(
    v.object({
      version: text,
      timeZone: text,
      sortingIgnorePrefix: flag,
      sortingPrefixes: optionalListOf(v.string()),
    }),
    { sortingIgnorePrefix: false, sortingPrefixes: [] },
  ),
})

const profileOf = (user: v.InferOutput<typeof userSchema>) => ({
  userId: user.id,
  username: user.username,
  canDownload: user.permissions.download,
  canAddPodcasts: user.type === 'admin' || user.type === 'root',
})

export type UserProfile = ReturnType<typeof profileOf>

/** What the server tells with every sign-in and refresh. */
export interface Grant {
  tokens: Tokens
  profile: UserProfile & { timeZone: string | null; ignoredPrefixes: string[]; serverVersion?: string }
  reply: HttpReply
}

export function readGrant(reply: HttpReply, knownToken?: string): Grant {
  const { user, serverSettings } = readReply(reply, signInSchema)
  const accessToken = knownToken ?? user.accessToken ?? user.token
  if (!accessToken) throw new ServerError({ kind: 'bad-reply', cause: 'shape' })
  const { version, timeZone, sortingIgnorePrefix, sortingPrefixes } = serverSettings
  const ignoredPrefixes = sortingIgnorePrefix ? sortingPrefixes : []
  return {
    tokens: { accessToken, refreshToken: user.refreshToken },
    profile: { ...profileOf(user), timeZone, ignoredPrefixes, ...(version && { serverVersion: version }) },
    reply,
  }
}

/** From the socket's `user_updated`. */
export function readUserProfile(payload: unknown): UserProfile | null {
  const parsed = v.safeParse(userSchema, payload)
  return parsed.success ? profileOf(parsed.output) : null
}

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` })

export const STATUS_PATH = '/status'

export const readStatus = (reply: HttpReply): ServerStatus => readReply(reply, statusSchema)

export async function logIn(send: Send, username: string, password: string): Promise<Grant> {
  const headers = { 'x-return-tokens': 'true' }
  return readGrant(await send({ method: 'POST', path: '/login', headers, body: { username, password } }))
}

export async function authorize(send: Send, token: string): Promise<Grant> {
  return readGrant(await send({ method: 'POST', path: '/api/authorize', headers: bearer(token) }), token)
}

/** `uncertain` is also what the server answers when it could not read or write its database. */
export type RefreshRefusal = 'expired' | 'certain' | 'uncertain'

const REFUSALS = new Map<string, RefreshRefusal>([
  ['Refresh token expired', 'expired'],
  ['User not found or inactive', 'certain'],
])

/** The server refuses a token in JSON; any other 401 is a proxy's. */
export async function refresh(
  send: Send,
  refreshToken: string,
  timeoutMs?: number,
): Promise<Grant | RefreshRefusal> {
  const headers = { 'x-refresh-token': refreshToken }
  const reply = await send({ method: 'POST', path: '/auth/refresh', headers, timeoutMs })
  if (reply.status !== 401 || asksForBasic(reply)) return readGrant(reply)
  const reason = jsonReasonOf(reply)
  if (reason === null) throw new ServerError({ kind: 'bad-reply', cause: 'web-page' })
  return REFUSALS.get(reason) ?? 'uncertain'
}

export async function logOut(send: Send, refreshToken: string): Promise<void> {
  expectSuccess(await send({ method: 'POST', path: '/logout', headers: { 'x-refresh-token': refreshToken } }))
}
