import { createServer } from 'node:http'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { expect, test } from './support'
import { openTab } from './support/controls'

const { ABS_URL, ABS_ADMIN_USERNAME, ABS_ADMIN_PASSWORD } = process.env
const CLIENT = { client_id: 'audiobookshelf', client_secret: 'for-this-test-only' }
const REDIRECT_URI = 'audiobookclient://oauth'

test.skip(
  !ABS_URL || !ABS_ADMIN_USERNAME,
  'It needs a throw-away real server on this machine, and its admin.',
)

/** A real OpenID provider on loopback, at which `username` is always signed in and consents. */
async function startProvider(username: string) {
  const { default: Provider } = await import('oidc-provider')
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  const provider = new Provider(issuer, {
    clients: [{ ...CLIENT, redirect_uris: [new URL('/auth/openid/mobile-redirect', ABS_URL).href] }],
    claims: { profile: ['preferred_username'], email: ['email'] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, preferred_username: sub }) }),
  })
  const serve = provider.callback()
  server.on('request', async (request, response) => {
    if (!request.url.startsWith('/interaction/')) return serve(request, response)
    const grant = new provider.Grant({ accountId: username, clientId: CLIENT.client_id })
    grant.addOIDCScope('openid profile email')
    const result = { login: { accountId: username }, consent: { grantId: await grant.save() } }
    await provider.interactionFinished(request, response, result)
  })
  return { issuer, close: () => server.close() }
}

test('OpenID works end to end with a real server and a real provider', async ({
  app,
  page,
  request,
  login,
}) => {
  const provider = await startProvider(login.username)
  const admin = await request.post(`${ABS_URL}/login`, {
    data: { username: ABS_ADMIN_USERNAME, password: ABS_ADMIN_PASSWORD },
  })
  const headers = { authorization: `Bearer ${(await admin.json()).user.accessToken}` }
  const configure = async (data) =>
    expect(await request.patch(`${ABS_URL}/api/auth-settings`, { headers, data })).toBeOK()
  const sso = page.getByRole('button', { name: 'Use the provider' })

  try {
    await configure({
      authActiveAuthMethods: ['openid'],
      authOpenIDIssuerURL: provider.issuer,
      authOpenIDAuthorizationURL: `${provider.issuer}/auth`,
      authOpenIDTokenURL: `${provider.issuer}/token`,
      authOpenIDUserInfoURL: `${provider.issuer}/me`,
      authOpenIDJwksURL: `${provider.issuer}/jwks`,
      authOpenIDClientID: CLIENT.client_id,
      authOpenIDClientSecret: CLIENT.client_secret,
      authOpenIDButtonText: 'Use the provider',
      authOpenIDMatchExistingBy: 'username',
      authOpenIDSubfolderForRedirectURLs: '',
      authOpenIDMobileRedirectURIs: ['audiobookshelf://oauth'],
    })
    await app.open()
    await page.getByRole('textbox', { name: 'Server address' }).fill(login.address)
    await page.getByRole('button', { name: 'Connect' }).click()
    await page.getByRole('button', { name: 'Connect anyway' }).click()
    await sso.click()
    await expect(page.getByRole('alert')).toContainText(`must add ${REDIRECT_URI}`)

    await configure({ authOpenIDMobileRedirectURIs: [REDIRECT_URI] })
    await sso.click()
    await expect.poll(() => app.signInPages.length).toBe(1)
    let [url] = app.signInPages
    while (url.startsWith('http')) {
      const step = await request.get(url, { maxRedirects: 0 })
      expect(step.headers().location, await step.text()).toBeDefined()
      url = new URL(step.headers().location, url).href
    }
    app.host().finishSignIn(url)
    await openTab(page, 'Settings')
    await expect(page.getByRole('button', { name: /^Servers/ })).toContainText(login.username)
  } finally {
    await configure({ authActiveAuthMethods: ['local'] })
    provider.close()
  }
})
