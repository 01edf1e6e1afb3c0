import { atom, type ReadableAtom } from 'nanostores'
import { failureOf, ServerError } from '../api/errors'
import type { Http, Send } from '../api/http'
import type { Foundation } from '../foundation'
import { singleFlight } from '../model/turns'
import { addressesForSecrets, addressesOf, addressForSecrets, type AccountRecord } from '../model/account'
import { isSecure } from '../sign-in/typed-address'
import { headerRecord } from './custom-headers'
import { findAt, type Found } from '../sign-in/discover'
import { routeHeaders, type Credentials } from './credentials'

/** The account's network route: which address it points at, and what it carries. */
export interface AccountRoute {
  address(): string
  version: ReadableAtom<number>
  /** Brings the route up to date with the address and the secrets. */
  apply(): Promise<void>
  /** Points the route at an address that answers as the server. Rejects when none does. */
  locate(): Promise<Found>
  /** On another network, the first address gets another chance. */
  reconsider(): void
  /** Makes the present address the last resort until then, because a different server answers there. */
  shun(): void
  /** For the refresh token, which may have to go to the other address. Adds no bearer. */
  sendSecret: Send
  /** The same for the address that `sendSecret` does not use now, if that may have secrets too. */
  otherSecretSend(): Send | null
}

/** How long the preferred address may take before the other is tried too. */
const HEAD_START_MS = 500

export function createRoute(
  base: Foundation,
  http: Http,
  account: AccountRecord,
  credentials: Credentials,
): AccountRoute {
  const version = atom(0)
  let chosen: string | null = null
  let shunned: string | null = null
  let prefersChosen = false
  let applied = { json: '', done: Promise.resolve() }

  const customHeaders = () => headerRecord(credentials.keys.get()?.headers ?? [])

  function address() {
    const row = account.get()
    // Plain http gets nothing but the question "are you the server?" while https is an option.
    return addressesOf(row).find((each) => each === chosen) ?? addressForSecrets(row, row.baseUrl)
  }

  function apply() {
    const route = { baseUrl: address(), headers: routeHeaders(credentials.keys.get()) }
    const json = JSON.stringify(route)
    if (json === applied.json) return applied.done
    const set = async () => {
      try {
        await base.ports.network.setRoute(account.get().id, route)
      } catch (error) {
        applied = { json: '', done: Promise.resolve() }
        base.log.note('accounts', 'could not set the route', error)
        throw new ServerError({ kind: 'unreachable', cause: 'other' })
      }
      version.set(version.get() + 1)
    }
    applied = { json, done: applied.done.then(set, set) }
    return applied.done
  }

  async function ask(saved: string): Promise<Found> {
    const found = await findAt({ http, headers: customHeaders() }, saved).catch((error) => {
      throw new ServerError(failureOf(error) ?? { kind: 'bad-reply', cause: 'web-page' })
    })
    if (found.baseUrl === saved) return found
    const { baseUrl, secondUrl } = account.get()
    // Beside an https address, an http one may be a stranger's, whose redirect must not earn it trust.
    if (secondUrl !== null || !isSecure(found.baseUrl) || baseUrl !== saved) {
      throw new ServerError({ kind: 'bad-reply', cause: 'redirect' })
    }
    account.update({ baseUrl: found.baseUrl })
    return found
  }

  function race(first: string, second: string): Promise<Found> {
    return new Promise((resolve, reject) => {
      const askSecond = () => (secondAnswer ??= ask(second))
      let secondAnswer: Promise<Found> | undefined
      const cancel = base.scheduler.after(HEAD_START_MS, () => void askSecond().then(resolve, () => {}))
      ask(first)
        .finally(cancel)
        .then(resolve, (error) => askSecond().then(resolve, () => reject(error)))
    })
  }

  function search(): Promise<Found> {
    const { baseUrl, secondUrl } = account.get()
    if (secondUrl === null) return ask(baseUrl)
    const isSwapped = shunned === null ? prefersChosen && chosen === secondUrl : shunned === baseUrl
    const [first, second] = isSwapped ? [secondUrl, baseUrl] : [baseUrl, secondUrl]
    return second === shunned ? ask(first).catch(() => ask(second)) : race(first, second)
  }

  const locate = singleFlight(async () => {
    await credentials.load()
    const found = await search().catch(async (error) => {
      // Whoever is at a plain-http address now is not the server, and must stop getting the token.
      if (!isSecure(address())) chosen = null
      await apply()
      throw error
    })
    chosen = found.baseUrl
    prefersChosen = true
    await apply()
    return found
  })

  return {
    address,
    version,
    apply,
    locate,
    reconsider() {
      prefersChosen = false
      shunned = null
    },
    shun: () => void (shunned ??= address()),
    sendSecret: (request) =>
      http.to({ baseUrl: addressForSecrets(account.get(), address()), headers: customHeaders() })(request),
    otherSecretSend() {
      const used = addressForSecrets(account.get(), address())
      const baseUrl = addressesForSecrets(account.get()).find((each) => each !== used)
      return baseUrl ? http.to({ baseUrl, headers: customHeaders() }) : null
    },
  }
}
