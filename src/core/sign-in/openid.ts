import { readGrant, type Grant } from '../api/auth'
import { failureOf } from '../api/errors'
import type { Send } from '../api/http'
import { expectSuccess, isRedirect } from '../api/http-reply'
import type { Foundation } from '../foundation'
import { ProblemError } from './problem'

interface Attempt {
  /** Sends to the server with the custom headers. */
  send: Send
  /** A custom Cookie header, which the flow's own cookies must join and not replace. */
  cookie?: string
  signal?: AbortSignal
}

/** The server's flow for native apps: PKCE in the system browser, tied together by the server's cookies. */
export async function signInWithOpenId({ ports, log }: Foundation, attempt: Attempt): Promise<Grant> {
  const { signInBrowser: browser, device } = ports
  const { send, signal = new AbortController().signal } = attempt
  const state = device.newId()
  const verifier = device.newId() + device.newId()
  const digest = await browser.sha256Base64(verifier)

  function fail(reason: string, error?: unknown): never {
    log.note('openid', reason, error)
    throw new ProblemError({ kind: 'openid-failed' })
  }

  const start = await send({
    path: '/auth/openid',
    query: {
      response_type: 'code',
      redirect_uri: browser.redirectUri,
      state,
      code_challenge: digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, ''),
      code_challenge_method: 'S256',
    },
  })
  if (start.status === 400 && start.text.includes('redirect_uri')) {
    throw new ProblemError({ kind: 'redirect-not-allowed', redirectUri: browser.redirectUri })
  }
  if (!isRedirect(start)) expectSuccess(start)
  const providerUrl = start.header('location') ?? ''
  // The system would hand any other scheme to whichever program claims it.
  if (!/^https?:\/\//i.test(providerUrl)) fail('the server named no web page to sign in at')

  const returned = await browser.open(providerUrl, signal).catch((error) => fail('no browser opened', error))
  if (returned === null) throw new ProblemError({ kind: 'cancelled' })
  const answer = new URLSearchParams(/\?([^#]*)/.exec(returned)?.[1])
  const code = answer.get('code')
  if (answer.get('state') !== state) fail('the answer belongs to another attempt')
  // When the provider refuses, the server passes on a missing code as this word.
  if (!code || code === 'undefined') fail('the provider gave no code')

  const cookies = [attempt.cookie, ...start.cookies().map((line) => line.split(';')[0])]
  const end = await send({
    path: '/auth/openid/callback',
    query: { state, code, code_verifier: verifier },
    headers: { cookie: cookies.filter(Boolean).join('; ') },
  })
  try {
    return readGrant(end)
  } catch (error) {
    const failure = failureOf(error)
    if (failure?.kind === 'status' && (failure.status === 429 || failure.status > 500)) throw error
    return fail('the server refused the code', error)
  }
}
