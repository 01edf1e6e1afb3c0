import type { Next } from 'hono'
import { deleteCookie, getCookie, setCookie } from 'hono/cookie'
import * as v from 'valibot'
import type { User } from '../state/model'
import { since } from '../state/settings'
import { hasExpired, issueAccessToken, readToken, rotate, signIn, signOut } from '../state/tokens'
import { loginJson } from '../wire/user'
import { type Call, json, refuse, router, text } from './http'

const Credentials = v.object({ username: v.string(), password: v.optional(v.string(), '') })

export async function rateLimited(c: Call, next: Next) {
  const { settings, memory, now } = c.env.state
  if (!settings.rateLimit) return next()
  const { max, windowSec } = settings.rateLimit
  if (now() >= memory.authCalls.resetAtMs)
    memory.authCalls = { count: 0, resetAtMs: now() + windowSec * 1000 }
  const count = ++memory.authCalls.count
  const resetSec = String(Math.ceil((memory.authCalls.resetAtMs - now()) / 1000))
  c.header('ratelimit-policy', `${max};w=${windowSec}`)
  c.header('ratelimit-limit', String(max))
  c.header('ratelimit-remaining', String(Math.max(0, max - count)))
  c.header('ratelimit-reset', resetSec)
  if (count <= max) return next()
  c.header('retry-after', resetSec)
  return json(c, { error: 'Too many authentication requests' }, 429)
}

export async function signedIn(c: Call, next: Next) {
  const token = c.req.header('authorization')?.match(/^bearer (.+)$/i)?.[1] ?? c.req.query('token') ?? ''
  const holder = readToken(c.env.state, token)
  if (!holder || holder.type === 'refresh') return text(401)
  c.set('user', holder.user)
  return next()
}

function setRefreshCookie(c: Call, token: string): void {
  const maxAge = c.env.state.settings.refreshTokenSec
  c.header('set-cookie', `refresh_token=${token}; Max-Age=${maxAge}; Path=/; HttpOnly; SameSite=Lax`, {
    append: true,
  })
}

export function welcome(c: Call, user: User, returnTokens: boolean): Response {
  const { state } = c.env
  if (!since(state.settings.version, 26)) return json(c, loginJson(state, user))
  const refreshToken = signIn(state, user)
  if (!returnTokens) setRefreshCookie(c, refreshToken)
  const accessToken = issueAccessToken(state, user)
  return json(c, loginJson(state, user, { accessToken, refreshToken: returnTokens ? refreshToken : null }))
}

export const authRoutes = router()
  .get('/ping', (c) => json(c, { success: true }))
  .get('/status', (c) => {
    const { version, initialised, authMethods } = c.env.state.settings
    const openId = authMethods.includes('openid') && {
      authOpenIDButtonText: 'Login with OpenId',
      authOpenIDAutoLaunch: false,
    }
    return json(c, {
      app: 'audiobookshelf',
      serverVersion: version,
      isInit: initialised,
      language: 'en-us',
      authMethods,
      authFormData: { authLoginCustomMessage: '', ...openId },
      ...(!initialised && { ConfigPath: '/config', MetadataPath: '/metadata' }),
    })
  })
  .post('/login', rateLimited, (c) => {
    const { settings, users } = c.env.state
    if (!settings.authMethods.includes('local')) refuse(500)
    const given = v.safeParse(Credentials, c.env.body)
    const user = users.find(
      ({ username, password }) =>
        given.success &&
        username.toLowerCase() === given.output.username.toLowerCase() &&
        password === given.output.password,
    )
    if (!user || !settings.initialised) return c.text('Unauthorized', 401)
    setCookie(c, 'connect.sid', crypto.randomUUID(), { httpOnly: true })
    return welcome(c, user, c.req.header('x-return-tokens') === 'true')
  })
  .post('/auth/refresh', rateLimited, (c) => {
    const { state } = c.env
    if (!since(state.settings.version, 26)) return c.notFound()
    const fromHeader = c.req.header('x-refresh-token')
    const token = fromHeader || getCookie(c, 'refresh_token')
    if (!token) return json(c, { error: 'No refresh token provided' }, 401)
    if (hasExpired(state, token)) return json(c, { error: 'Refresh token expired' }, 401)
    const rotated = !state.databaseLocked && rotate(state, token)
    if (!rotated) return json(c, { error: 'Invalid refresh token' }, 401)
    const { user, refreshToken } = rotated
    setRefreshCookie(c, refreshToken)
    const accessToken = issueAccessToken(state, user)
    return json(c, loginJson(state, user, { accessToken, refreshToken: fromHeader ? refreshToken : null }))
  })
  .post('/logout', (c) => {
    const { state } = c.env
    const token = getCookie(c, 'refresh_token') || c.req.header('x-refresh-token')
    signOut(state, token, c.req.query('allDevices') === '1' && since(state.settings.version, 36))
    deleteCookie(c, 'refresh_token')
    deleteCookie(c, 'auth_method')
    return json(c, { redirect_url: null })
  })
