import { readCoverSample } from '../api/cover-samples'
import { failureOf, ServerError } from '../api/errors'
import type { Http, Send } from '../api/http'
import { needsProof, type Account, type AccountRecord } from '../model/account'
import type { Device } from '../ports'
import { allHeadersFor, headersFor, needingHeadersAt, type CustomHeader } from './custom-headers'
import { findServer, type Found } from './find-server'

export interface AddressCheck {
  http: Http
  device: Pick<Device, 'networkId'>
  account: AccountRecord
  headers: CustomHeader[]
  /** The listener has just said that the address is the server. That is remembered for this network. */
  isTrusted?: boolean
  signal?: AbortSignal
}

const NETWORKS_REMEMBERED = 16
const LOOPBACK = /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|\/|$)/

const unproven = () => new ServerError({ kind: 'unreachable', cause: 'unproven' })

export function isUnproven(error: unknown): boolean {
  const failure = failureOf(error)
  return failure?.kind === 'unreachable' && failure.cause === 'unproven'
}

/** Something answered in the server's place. */
export const isTurnedAway = (error: unknown) => failureOf(error)?.kind === 'bad-reply'

/** Some proxies just hang up on a request that lacks their header. */
export function mayLackHeaders(error: unknown): boolean {
  const failure = failureOf(error)
  return isTurnedAway(error) || (failure?.kind === 'unreachable' && failure.cause === 'other')
}

async function showsKnownCover(send: Send, covers: Account['knownCovers']): Promise<boolean> {
  for (const { itemId, sample } of covers) if ((await readCoverSample(send, itemId)) === sample) return true
  return false
}

/**
 * Resolves when the account's server answers at `address`, which may then be sent secrets.
 *
 * On another network, a plain-http address can be anyone's. So it is first asked, without any secret, for a cover
 * that this device knows. Where that cannot work, because the server has no covers or a proxy wants its header
 * first, the listener's word counts, on the network where it was given.
 */
export async function checkAddress(check: AddressCheck, address: string): Promise<Found> {
  const { http, device, account, headers, isTrusted = false, signal } = check
  const before = account.get()
  const mustProve = needsProof(before, address)
  const networkId = LOOPBACK.test(address) ? 'loopback' : device.networkId.get()
  const elsewhere = before.trustedNetworks.filter(
    (each) => each.address !== address || each.networkId !== networkId,
  )
  const wasTrustedHere = elsewhere.length < before.trustedNetworks.length

  async function visit(sent: Record<string, string>) {
    const send: Send = (request) => http.to({ baseUrl: address, headers: sent })({ ...request, signal })
    const [status, cover] = await Promise.allSettled([
      findServer({ http, headers: sent, signal }, address),
      mustProve && showsKnownCover(send, before.knownCovers),
    ])
    if (status.status === 'rejected') throw status.reason
    const mayTryHeaders = !isSameRecord(sent, allHeadersFor(address, headers))
    const hasMoved = status.value.baseUrl !== address
    if (cover.status === 'rejected' && !hasMoved && (mayTryHeaders || !isTurnedAway(cover.reason)))
      throw cover.reason
    return { found: status.value, showsCover: cover.status === 'fulfilled' && cover.value }
  }

  const firstSent = mustProve ? {} : headersFor(before, address, headers)
  const { found, showsCover } = await visit(firstSent).catch(async (error) => {
    const all = allHeadersFor(address, headers)
    if (!mayLackHeaders(error) || isSameRecord(firstSent, all)) throw error
    const isAsExpected = wasTrustedHere && before.addressesNeedingHeaders.includes(address)
    if (mustProve && !isTrusted && !isAsExpected) throw isTurnedAway(error) ? unproven() : error
    const seen = await visit(all)
    account.update(needingHeadersAt(account.get(), address))
    return seen
  })

  // Whether to go where a redirect led is the caller's question, and this address gets nothing more.
  if (!mustProve || found.baseUrl !== address) return found
  if (isTrusted) {
    const trustedNetworks = [...elsewhere, { address, networkId }].slice(-NETWORKS_REMEMBERED)
    account.update({ trustedNetworks, ...(!showsCover && { knownCovers: [], knownCoversReadAtMs: 0 }) })
  } else if (!showsCover && !(wasTrustedHere && before.knownCovers.length === 0)) throw unproven()
  return found
}

const isSameRecord = (a: object, b: object) => JSON.stringify(a) === JSON.stringify(b)
