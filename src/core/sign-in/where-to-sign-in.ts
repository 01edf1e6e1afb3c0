import { failureOf, isOutage } from '../api/errors'
import type { Http } from '../api/http'
import { allHeadersFor, headersFor, type CustomHeader } from '../connection/custom-headers'
import type { Foundation } from '../foundation'
import {
  addressesForSecrets,
  addressesOf,
  addressForSecrets,
  isSecure,
  type Account,
  type AccountRecord,
} from '../model/account'
import { checkSavedAddresses } from './check-saved-addresses'
import type { ServerAddress } from './contract'
import { discover, serverInfoOf } from './discover'
import { ProblemError, type ServerInfo } from './problem'
import { likeliestUrl } from './typed-address'

export interface Search extends ServerAddress {
  headers: CustomHeader[]
  /** A key is the bearer itself, which either address of a pair gets anyway. */
  usesApiKey: boolean
  saved: readonly Account[]
  /** The account that is signing in again. */
  account?: AccountRecord
}

/** A server, and the custom headers that it is to be sent. */
export interface Destination {
  server: ServerInfo
  headers: Record<string, string>
}

const orHttpsNeeded = (address: string) => (error: unknown) => {
  const isSilent = isOutage(error) && failureOf(error)?.kind !== 'bad-reply'
  throw isSilent ? new ProblemError({ kind: 'https-needed', address }) : error
}

/** Of a saved pair of addresses, only the https one gets the password. */
export async function whereToSignIn(base: Foundation, http: Http, search: Search): Promise<Destination> {
  const { account, signal, allowHttp, usesApiKey } = search
  const typed = likeliestUrl(search.address)
  if (account && addressesOf(account.get()).includes(typed)) return findAgain(base, http, search, account)

  const headers = allHeadersFor(null, search.headers)
  const find = (address: string) =>
    discover(base.scheduler, { http, headers, signal }, { address, allowHttp })
  const saferThan = (url: string) =>
    search.saved
      .filter((each) => !usesApiKey && addressesOf(each).includes(url))
      .map((each) => addressForSecrets(each, url))
      .find((safest) => safest !== url)

  // An address typed without a scheme shows only once it is found which one it is.
  const found = saferThan(typed) ? null : await find(search.address)
  const safer = saferThan(found?.baseUrl ?? typed)
  if (found && !safer) return { server: found, headers }
  return { server: await find(safer ?? typed).catch(orHttpsNeeded(safer ?? typed)), headers }
}

async function findAgain(base: Foundation, http: Http, search: Search, account: AccountRecord) {
  const { headers, signal, allowHttp } = search
  const all = addressesOf(account.get())
  const usable = search.usesApiKey ? all : addressesForSecrets(account.get())
  const addresses = usable[1] === likeliestUrl(search.address) ? [...usable].reverse() : usable
  const check = { http, device: base.ports.device, account, headers, signal }
  const checked = checkSavedAddresses(base.scheduler, check, { addresses, allowHttp })
  const found = await (usable.length < all.length ? checked.catch(orHttpsNeeded(usable.join())) : checked)
  const isSaved = all.includes(found.baseUrl)
  // A redirect to another path shows nothing about who is there.
  if (!isSaved && !isSecure(found.baseUrl)) throw new ProblemError({ kind: 'moved', address: found.baseUrl })
  const sent = isSaved ? headersFor(account.get(), found.baseUrl, headers) : allHeadersFor(null, headers)
  return { server: serverInfoOf(found), headers: sent }
}
