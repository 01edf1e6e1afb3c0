import { addressesOf, SIGNED_IN, type Account } from '../model/account'
import { hostOf, isSecure } from './typed-address'
import { checkHeaders, headerRecord, type CustomHeader } from '../connection/custom-headers'
import type { Authenticated } from './authenticate'

interface Saved {
  accounts: readonly Account[]
  /** The account that the listener is signing in to again. */
  intendedId?: string
  stillAnswers(account: Account): Promise<boolean>
}

// A server answers both at its root and under its base path.
const isSameOrigin = (a: string, b: string) => new URL(a).origin === new URL(b).origin
const hasOrigin = (account: Account, url: string) =>
  addressesOf(account).some((saved) => isSameOrigin(saved, url))

/**
 * `renews` is the saved account that a sign-in is for, and `resembles` one that it may be for.
 * User ids are UUIDs, so they also identify the server.
 */
export async function findSameAccount(
  { baseUrl, method, grant }: Authenticated,
  saved: Saved,
): Promise<{ renews?: Account; resembles?: Account }> {
  const ofKind = saved.accounts.filter((account) => (account.method === 'demo') === (method === 'demo'))
  if (method === 'demo') return { renews: ofKind[0] }
  const sameUser = ofKind.filter((account) => account.userId === grant.profile.userId)
  const certain =
    sameUser.find((account) => hasOrigin(account, baseUrl)) ??
    sameUser.find((account) => account.id === saved.intendedId)
  if (certain) return { renews: certain }
  // A server restored from another's backup has the same ids, so only one that is gone has moved.
  for (const account of sameUser) if (!(await saved.stillAnswers(account))) return { renews: account }
  return { resembles: sameUser[0] }
}

export function accountFrom(
  { baseUrl, method, headers, grant }: Authenticated,
  details: { id: string; label?: string; nowMs: number; before?: Account },
): Account {
  const { before } = details
  return {
    id: details.id,
    label: details.label?.trim() || (before?.label ?? hostOf(baseUrl)),
    ...addressesAfter(baseUrl, before),
    hasHeaders: headers.length > 0,
    method,
    serverVersion: before?.serverVersion ?? '',
    ...grant.profile,
    profileReadAtMs: details.nowMs,
    ...SIGNED_IN,
  }
}

function addressesAfter(baseUrl: string, before?: Account) {
  if (!before) return { baseUrl, secondUrl: null }
  const renewed = (saved: string) => (isSameOrigin(saved, baseUrl) ? baseUrl : saved)
  if (hasOrigin(before, baseUrl)) {
    return { baseUrl: renewed(before.baseUrl), secondUrl: before.secondUrl && renewed(before.secondUrl) }
  }
  // Nobody has been warned about a new pair, so it may not include plain http.
  const kept = isSecure(baseUrl) ? addressesOf(before).reverse().find(isSecure) : undefined
  return { baseUrl, secondUrl: before.secondUrl === null ? null : (kept ?? null) }
}

/** The sign-in as one for `saved`, which gains its address and its headers. */
export function joinedTo(saved: Account, savedHeaders: CustomHeader[], authenticated: Authenticated) {
  const named = headerRecord(authenticated.headers)
  const kept = savedHeaders.filter(({ name }) => !(name.toLowerCase() in named))
  return {
    authenticated: { ...authenticated, headers: checkHeaders([...kept, ...authenticated.headers]) },
    before: { ...saved, secondUrl: authenticated.baseUrl },
  }
}
