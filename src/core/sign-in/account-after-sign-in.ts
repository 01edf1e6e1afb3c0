import * as v from 'valibot'
import type { Grant } from '../api/auth'
import type { CustomHeader } from '../connection/custom-headers'
import { accountSchema, addressesOf, SIGNED_IN, type Account } from '../model/account'
import { isSameHeader } from './check-headers'

/** A sign-in that the server has accepted and that is yet to be saved. */
export interface Accepted {
  baseUrl: string
  method: Account['method']
  grant: Grant
  headers: CustomHeader[]
  label?: string
  /** The account that the listener is signing in to again. */
  intendedId?: string
}

type Match =
  | { kind: 'new' }
  | { kind: 'same' | 'same-at-another-address'; saved: Account }
  /** Another user id in a saved account's place, as after a reinstall of the server. */
  | { kind: 'replaces'; saved: Account }

// A server answers both at its root and under its base path.
const isSameOrigin = (a: string, b: string) => new URL(a).origin === new URL(b).origin
const hasOrigin = (account: Account, url: string) =>
  addressesOf(account).some((each) => isSameOrigin(each, url))

/** User ids are UUIDs, so they also identify the server, or a copy restored from its backup. */
export function matchAccount(accepted: Accepted, accounts: readonly Account[]): Match {
  const { baseUrl, method, intendedId, grant } = accepted
  const ofKind = accounts.filter((account) => (account.method === 'demo') === (method === 'demo'))
  const isIntended = ({ id }: Account) => id === intendedId
  const sameUser = ofKind.filter(({ userId }) => method === 'demo' || userId === grant.profile.userId)
  const same = sameUser.find((account) => method === 'demo' || hasOrigin(account, baseUrl))
  if (same) return { kind: 'same', saved: same }
  const elsewhere = sameUser.find(isIntended) ?? sameUser[0]
  if (elsewhere) return { kind: 'same-at-another-address', saved: elsewhere }

  const hasName = ({ username }: Account) => username.toLowerCase() === grant.profile.username.toLowerCase()
  const replaced =
    ofKind.find((account) => isIntended(account) && (hasName(account) || hasOrigin(account, baseUrl))) ??
    ofKind.find((account) => hasName(account) && account.baseUrl === baseUrl)
  return replaced ? { kind: 'replaces', saved: replaced } : { kind: 'new' }
}

/** The host, with the path where another server on that host is saved. */
export function defaultLabel(baseUrl: string, others: readonly Account[]): string {
  const { host, pathname } = new URL(baseUrl)
  const isTaken = others.some((other) => other.label === host && other.baseUrl !== baseUrl)
  return isTaken ? host + pathname : host
}

/** The row to save. Whatever the sign-in does not bring anew stays as it was `before`. */
export function accountAfter(
  { baseUrl, method, grant, label }: Accepted,
  details: { id: string; nowMs: number; before?: Account; others: readonly Account[] },
): Account {
  const { id, before } = details
  return v.parse(accountSchema, {
    hasHeaders: false,
    serverVersion: '',
    ...before,
    ...(before && before.id !== id && { replacesId: before.id, knownCovers: [], knownCoversReadAtMs: 0 }),
    id,
    label: label?.trim() || (before?.label ?? defaultLabel(baseUrl, details.others)),
    ...addressesAfter(baseUrl, before),
    method,
    ...grant.profile,
    profileReadAtMs: details.nowMs,
    ...SIGNED_IN,
  })
}

function addressesAfter(baseUrl: string, before?: Account) {
  if (!before || !hasOrigin(before, baseUrl)) return { baseUrl, secondUrl: null }
  if (addressesOf(before).includes(baseUrl)) return {}
  return isSameOrigin(before.baseUrl, baseUrl) ? { baseUrl } : { secondUrl: baseUrl }
}

/** Adds what was typed for one address to what is saved. In a pair, the other address keeps what it had. */
export function mergeHeaders(saved: CustomHeader[], typed: CustomHeader[], address?: string): CustomHeader[] {
  const isLost = (header: CustomHeader) => saved.some((each) => isSameHeader(each, header) && !each.value)
  const added = typed
    .filter((header) => !saved.some((each) => isSameHeader(each, header) && each.value === header.value))
    .map((header) => (address && !isLost(header) ? { ...header, address } : header))
  return [...saved.filter((header) => !added.some((each) => isSameHeader(each, header))), ...added]
}
