import { createHash, randomUUID } from 'node:crypto'
import { getCookie, setCookie } from 'hono/cookie'
import { html } from 'hono/html'
import { rateLimited, welcome } from './auth'
import { type Call, refuse, router } from './http'

const PROVIDER_PATH = '/stand-in/provider'

const withQuery = (address: string, query: Record<string, string>) =>
  `${address}?${new URLSearchParams(query)}`
const ownAddress = (c: Call, path: string) => new URL(c.req.url).origin + c.env.prefix + path
const failure = (c: Call, error: string) =>
  c.redirect(`/login?error=${encodeURIComponent(error)}&autoLaunch=0`)

export const openIdRoutes = router()
  .get('/auth/openid', rateLimited, (c) => {
    const { settings, memory } = c.env.state
    if (!settings.authMethods.includes('openid')) refuse(500)
    const { redirect_uri: redirectUri = '', code_challenge: challenge, state = randomUUID() } = c.req.query()
    const allowed = settings.openIdRedirects
    if (!redirectUri || !(allowed.includes(redirectUri) || allowed.join() === '*'))
      refuse(400, 'Invalid redirect_uri')
    if (!challenge) refuse(400, 'code_challenge required for mobile flow (PKCE)')
    if ((c.req.query('code_challenge_method') ?? 'S256') !== 'S256') {
      refuse(400, 'Only S256 code_challenge_method method supported')
    }
    const cookie = randomUUID()
    memory.openIdAttempts.set(cookie, { state, challenge, redirectUri })
    setCookie(c, 'auth_method', 'openid-mobile', { httpOnly: true })
    setCookie(c, 'connect.sid', cookie, { httpOnly: true })
    const query = {
      client_id: 'stand-in',
      response_type: 'code',
      redirect_uri: ownAddress(c, '/auth/openid/mobile-redirect'),
      state,
      code_challenge: challenge,
      code_challenge_method: 'S256',
    }
    return c.redirect(withQuery(ownAddress(c, PROVIDER_PATH), query))
  })
  .get(PROVIDER_PATH, (c) => {
    const { users, openIdCodes } = c.env.state
    const { user: username, state = '', code_challenge: challenge = '' } = c.req.query()
    if (username) {
      const code = randomUUID()
      openIdCodes.set(code, { username, challenge })
      return c.redirect(withQuery(ownAddress(c, '/auth/openid/mobile-redirect'), { code, state }))
    }
    const choices = users.map(
      (user) =>
        html`<p>
          <a href="${withQuery('', { ...c.req.query(), user: user.username })}"
            >Continue as ${user.username}</a
          >
        </p>`,
    )
    return c.html(
      html`<!doctype html>
        <html lang="en">
          <title>Sign in</title>
          <h1>Stand-in identity provider</h1>
          ${choices}
        </html>`,
    )
  })
  .get('/auth/openid/mobile-redirect', rateLimited, (c) => {
    const { state = '', code = 'undefined' } = c.req.query()
    const attempt = [...c.env.state.memory.openIdAttempts.values()].findLast((one) => one.state === state)
    if (!attempt) refuse(400, 'State parameter mismatch')
    return c.redirect(withQuery(attempt.redirectUri, { code, state }))
  })
  .get('/auth/openid/callback', rateLimited, (c) => {
    const { memory, openIdCodes, users } = c.env.state
    const cookie = getCookie(c, 'connect.sid') ?? ''
    const attempt = memory.openIdAttempts.get(cookie) ?? refuse(400, 'No session')
    const { state, code = '', code_verifier: verifier = '' } = c.req.query()
    const grant = openIdCodes.get(code)
    memory.openIdAttempts.delete(cookie)
    openIdCodes.delete(code)
    const proven = grant?.challenge === createHash('sha256').update(verifier).digest('base64url')
    if (!proven || state !== attempt.state) return failure(c, 'Error in callback')
    const user = users.find(({ username }) => username === grant.username)
    if (!user) return failure(c, 'Unauthorized')
    if (getCookie(c, 'auth_method') !== 'openid-mobile') refuse(400, 'No callback or already expired')
    return welcome(c, user, true)
  })
