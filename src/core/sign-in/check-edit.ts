import { authorize } from '../api/auth'
import { hasStatus, isOutage } from '../api/errors'
import type { Http } from '../api/http'
import { checkAddress, isTurnedAway, mayLackHeaders } from '../connection/check-address'
import type { ManagedConnection } from '../connection/create-connection'
import {
  allHeadersFor,
  headersFor,
  takesSharedHeaders,
  type CustomHeader,
} from '../connection/custom-headers'
import { tokenLife } from '../connection/token-life'
import type { Foundation } from '../foundation'
import { addressesOf, type Account, type AccountRecord } from '../model/account'
import { checkSavedAddresses } from './check-saved-addresses'
import type { AccountEdit } from './contract'
import { discover } from './discover'
import { ProblemError } from './problem'

export interface EditContext extends Foundation {
  http: Http
  managed: ManagedConnection
  others: readonly Account[]
}

/** An account as it would be saved. */
interface Proposal {
  account: AccountRecord
  headers: CustomHeader[]
}

/** The server behind a newly typed address. It is sent the headers only if it turns the app away without. */
export async function discoverNew(
  context: EditContext,
  edit: AccountEdit,
  address: string,
  headers: CustomHeader[],
) {
  const find = (sent: Record<string, string>) =>
    discover(
      context.scheduler,
      { http: context.http, headers: sent, signal: edit.signal },
      { ...edit, address },
    )
  const shared = allHeadersFor(null, headers)
  const { baseUrl } = await find({}).catch((error) =>
    mayLackHeaders(error) && headers.length > 0 ? find(shared) : Promise.reject(error),
  )
  return baseUrl
}

/** Who the server at an address takes the token for. With no live token there is nothing to ask with. */
async function userAt({ http, managed }: EditContext, { account, headers }: Proposal, baseUrl: string) {
  const token = (await managed.credentials.load()).tokens?.accessToken
  if (!token || account.get().signedOut || tokenLife(token, managed.clock.nowMs()) === 'spent')
    return 'unasked'
  const send = http.to({ baseUrl, headers: headersFor(account.get(), baseUrl, headers) })
  return authorize(send, token).then(
    ({ profile }) => (profile.userId === account.get().userId ? 'same' : 'other'),
    (error) => (hasStatus(error, 401) ? 'other' : Promise.reject(error)),
  )
}

/** Throws unless the account's own server is at a new address, which the listener has allowed if it is plain. */
export async function checkNewAddress(context: EditContext, proposal: Proposal, address: string) {
  const { http, ports } = context
  const coversKnown = () => proposal.account.get().knownCovers.length
  const before = coversKnown()
  await checkAddress({ ...proposal, http, device: ports.device, isTrusted: true }, address)
  // The covers are given up when the address shows none of them, and it must not be sent the token then.
  if (coversKnown() < before || (await userAt(context, proposal, address)) === 'other')
    throw new ProblemError({ kind: 'other-server' })
}

/** Throws when an address that would be sent the headers refuses them, or when no such address answers. */
export async function checkNewHeaders(context: EditContext, proposal: Proposal, allowHttp?: boolean) {
  const { http, ports, scheduler } = context
  const row = proposal.account.get()
  const { headers: saved } = await context.managed.credentials.load()
  const concerned = addressesOf(row).filter(
    (address) =>
      takesSharedHeaders(row, address) ||
      [...saved, ...proposal.headers].some((each) => each.address === address),
  )
  const failures: unknown[] = []
  for (const address of concerned) {
    try {
      const check = { ...proposal, http, device: ports.device }
      // The listener is asked about the first address only, so their word counts for no other.
      const allowed = { addresses: [address], allowHttp: allowHttp && address === concerned[0] }
      if ((await checkSavedAddresses(scheduler, check, allowed)).baseUrl === address)
        await userAt(context, proposal, address)
    } catch (error) {
      if (isTurnedAway(error)) throw new ProblemError({ kind: 'headers-refused', address })
      if (!isOutage(error) && !(error instanceof ProblemError)) throw error
      failures.push(error)
    }
  }
  if (failures.length === concerned.length) throw failures[0]
}
