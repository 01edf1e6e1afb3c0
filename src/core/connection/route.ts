import { atom } from 'nanostores'
import { bearer } from '../api/auth'
import { ServerError } from '../api/errors'
import type { Http, Send } from '../api/http'
import type { Foundation } from '../foundation'
import { addressesForSecrets, addressForSecrets, needsProof, type AccountRecord } from '../model/account'
import { singleFlight } from '../async/one-at-a-time'
import { createAddressChoice } from './address-choice'
import { checkAddress } from './check-address'
import type { Credentials } from './credentials'
import { headersFor, needingHeadersAt, takesSharedHeaders } from './custom-headers'

export type AccountRoute = ReturnType<typeof createRoute>

/** The account's network route: which address it points at, and what it carries. No secret leaves another way. */
export function createRoute(base: Foundation, http: Http, account: AccountRecord, credentials: Credentials) {
  const version = atom(0)
  /** The address that the route points at while it carries the token. */
  const signedInAt = atom<string | null>(null)
  let applied = { json: '', done: Promise.resolve() }
  let isInDoubt = false

  async function check(address: string, isTrusted = false) {
    const { headers } = await credentials.load()
    return checkAddress({ http, device: base.ports.device, account, headers, isTrusted }, address)
  }

  const choice = createAddressChoice(base.scheduler, account, check)
  const { address } = choice
  const savedHeaders = () => credentials.secrets.get()?.headers ?? []
  const headersAt = (each: string) => headersFor(account.get(), each, savedHeaders())
  const sendTo = (baseUrl: string) => http.to({ baseUrl, headers: headersAt(baseUrl) })

  function secretHeaders() {
    const tokens = account.get().signedOut ? null : credentials.secrets.get()?.tokens
    return { ...headersAt(address()), ...(tokens && bearer(tokens.accessToken)) }
  }

  /** Brings the route up to date with the address and the secrets. */
  function apply() {
    const route = { baseUrl: address(), headers: choice.mayHaveSecrets() ? secretHeaders() : {} }
    const json = JSON.stringify(route)
    if (json === applied.json) return applied.done
    const set = async () => {
      try {
        await http.setRoute(account.get().id, route)
      } catch (error) {
        applied = { json: '', done: Promise.resolve() }
        base.log.note('accounts', 'could not set the route', error)
        throw new ServerError({ kind: 'unreachable', cause: 'other' })
      }
      signedInAt.set('authorization' in route.headers ? route.baseUrl : null)
      version.set(version.get() + 1)
    }
    applied = { json, done: applied.done.then(set, set) }
    return applied.done
  }

  /** Points the route at an address that answers as the server. Rejects when none does. */
  const locate = singleFlight(async () => {
    try {
      const found = await choice.choose()
      isInDoubt = false
      return found
    } finally {
      await apply()
    }
  })

  /** Resolves once the route points at an address that may be sent secrets, and carries them. */
  async function prepare() {
    const isDue = () => !choice.mayHaveSecrets() || (isInDoubt && needsProof(account.get(), address()))
    do await (isDue() ? locate() : apply())
    while (isDue())
  }

  const addressForRefresh = () => addressForSecrets(account.get(), address())

  return {
    ...choice,
    version,
    signedInAt,
    apply,
    locate,
    prepare,
    check,
    /** The network may have changed unnoticed, so plain http is checked again before the next request. */
    doubt: () => void (isInDoubt = true),
    /** A proxy that lets the status through may still want the headers for everything else. */
    noteTurnedAway() {
      const isWithheld = savedHeaders().length > 0 && !takesSharedHeaders(account.get(), address())
      if (isWithheld && choice.mayHaveSecrets()) account.update(needingHeadersAt(account.get(), address()))
    },
    sendWithoutToken: (async (request) => {
      await prepare()
      return sendTo(address())(request)
    }) satisfies Send,
    /** The refresh token may have to go to the other address. Adds no bearer. */
    async senderOfRefresh(): Promise<Send> {
      if (needsProof(account.get(), addressForRefresh())) await prepare()
      return sendTo(addressForRefresh())
    },
    /** The same for the account's other address, if that may have a refresh token too. */
    async otherSenderOfRefresh(): Promise<Send | null> {
      const other = addressesForSecrets(account.get()).find((each) => each !== addressForRefresh())
      return other && (await check(other)).baseUrl === other ? sendTo(other) : null
    },
  }
}
