import { createHmac } from 'node:crypto'
import * as v from 'valibot'
import type { User } from './model'
import type { State } from './state'

const Claims = v.object({
  userId: v.string(),
  type: v.optional(v.picklist(['access', 'refresh', 'api'])),
  serial: v.optional(v.number(), 0),
  exp: v.optional(v.number()),
})

const encode = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url')
const signature = (state: State, text: string) =>
  createHmac('sha256', state.tokenSecret).update(text).digest('base64url')

function sign(state: State, user: User, claims: object): string {
  const text = `${encode({ alg: 'HS256', typ: 'JWT' })}.${encode({ userId: user.id, username: user.username, ...claims })}`
  return `${text}.${signature(state, text)}`
}

function issue(state: State, user: User, type: 'access' | 'refresh' | 'api', lifeSec?: number): string {
  const iat = Math.floor(state.now() / 1000)
  return sign(state, user, {
    type,
    serial: ++state.serial,
    iat,
    exp: lifeSec === undefined ? undefined : iat + lifeSec,
  })
}

export const legacyToken = (state: State, user: User) => sign(state, user, {})
export const issueApiKey = (state: State, user: User) => issue(state, user, 'api')
export const issueAccessToken = (state: State, user: User) =>
  issue(state, user, 'access', state.settings.accessTokenSec)
const issueRefreshToken = (state: State, user: User) =>
  issue(state, user, 'refresh', state.settings.refreshTokenSec)

function signedClaims(state: State, token: string) {
  const [header, body = '', signed] = token.split('.')
  if (signed !== signature(state, `${header}.${body}`)) return undefined
  return v.parse(Claims, JSON.parse(Buffer.from(body, 'base64url').toString()))
}

const isPast = (state: State, expirySec = Infinity) => state.now() >= expirySec * 1000

export const hasExpired = (state: State, token: string) => isPast(state, signedClaims(state, token)?.exp)

/** A token without a type is the legacy one, which never expires. */
export function readToken(state: State, token: string) {
  const claims = signedClaims(state, token)
  if (!claims || isPast(state, claims.exp)) return undefined
  if (claims.type === 'access' && claims.serial < state.oldestAccessSerial) return undefined
  const user = state.users.find(({ id }) => id === claims.userId)
  return user && { user, type: claims.type }
}

export function signIn(state: State, user: User): string {
  const refreshToken = issueRefreshToken(state, user)
  user.signIns.push({ refreshToken })
  return refreshToken
}

export function rotate(state: State, token: string) {
  const user = readToken(state, token)?.user
  const found = user?.signIns.find(
    ({ refreshToken, previous }) =>
      refreshToken === token || (previous?.token === token && state.now() < previous.usableUntilMs),
  )
  if (!user || !found) return undefined
  if (found.refreshToken === token) {
    found.previous = { token, usableUntilMs: state.now() + state.settings.refreshGraceSec * 1000 }
    found.refreshToken = issueRefreshToken(state, user)
  }
  return { user, refreshToken: found.refreshToken }
}

export function signOut(state: State, token: string | undefined, everywhere: boolean): void {
  const user = state.users.find(({ signIns }) => signIns.some(({ refreshToken }) => refreshToken === token))
  if (user) user.signIns = everywhere ? [] : user.signIns.filter(({ refreshToken }) => refreshToken !== token)
}
