import { isOutage } from '../api/errors'
import { isTurnedAway } from '../connection/check-address'
import { headerSummary, type CustomHeader } from '../connection/custom-headers'
import { addressesOf, unsavedCopyOf, isSecure, type Account } from '../model/account'
import { defaultLabel } from './account-after-sign-in'
import { checkNewAddress, checkNewHeaders, discoverNew, type EditContext } from './check-edit'
import { checkHeaders } from './check-headers'
import type { AccountEdit, EditResult } from './contract'
import { ProblemError, problemOf } from './problem'
import { likeliestUrl } from './typed-address'

const isUnreachable = (error: unknown) => isOutage(error) && !isTurnedAway(error)

/** Checks what is new, then changes the account in place, so that all its rows and files stay. */
export async function editAccount(context: EditContext, edit: AccountEdit): Promise<EditResult> {
  const { account, credentials, restart } = context.managed
  const before = account.get()
  let field: 'address' | 'secondAddress' = 'address'

  function unlessAllowed(error: unknown) {
    if (!edit.allowUnreachable || !isUnreachable(error)) throw error
  }

  try {
    const savedHeaders = (await credentials.load()).headers
    const typedHeaders = edit.headers ? checkHeaders(edit.headers) : savedHeaders
    const answering = new Set<string>()
    async function resolve(typed: string): Promise<string> {
      if (addressesOf(before).includes(likeliestUrl(typed))) return likeliestUrl(typed)
      const found = await discoverNew(context, edit, typed, typedHeaders).catch(unlessAllowed)
      if (found && !addressesOf(before).includes(found)) answering.add(found)
      return found ?? likeliestUrl(typed)
    }

    const baseUrl = await resolve(edit.address ?? before.baseUrl)
    field = 'secondAddress'
    const typedSecond = (edit.secondAddress ?? before.secondUrl ?? '').trim()
    const second = typedSecond === '' ? baseUrl : await resolve(typedSecond)
    const addresses = { baseUrl, secondUrl: second === baseUrl ? null : second }
    const toWarnOf = plainAddressToWarnOf(before, addresses)
    if (toWarnOf && !edit.allowHttp) throw new ProblemError({ kind: 'plain-http', address: toWarnOf })

    const headers = typedHeaders.flatMap((header) => afterMove(header, before, addresses))
    const proposal = { account: unsavedCopyOf({ ...before, ...addresses }), headers }
    for (const address of answering) {
      field = address === baseUrl ? 'address' : 'secondAddress'
      await checkNewAddress(context, proposal, address)
    }
    field = 'address'
    if (JSON.stringify(typedHeaders) !== JSON.stringify(savedHeaders))
      await checkNewHeaders(context, proposal, edit.allowHttp && !toWarnOf).catch(unlessAllowed)
    if (JSON.stringify(headers) !== JSON.stringify(savedHeaders)) await credentials.replaceHeaders(headers)

    // A refresh or a sign-in may have changed the rest of the row meanwhile.
    const { addressesNeedingHeaders, trustedNetworks, knownCovers, knownCoversReadAtMs } =
      proposal.account.get()
    const learned = { addressesNeedingHeaders, trustedNetworks, knownCovers, knownCoversReadAtMs }
    const label = (edit.label ?? account.get().label).trim() || defaultLabel(baseUrl, context.others)
    await restart({ ...account.get(), ...addresses, ...learned, ...headerSummary(headers), label })
    return { outcome: 'saved' }
  } catch (error) {
    return { outcome: 'failed', problem: problemOf(error), field, isUnreachable: isUnreachable(error) }
  }
}

type Addresses = Pick<Account, 'baseUrl' | 'secondUrl'>

function plainAddressToWarnOf(before: Addresses, after: Addresses): string | undefined {
  // An http address that was the only one has not been allowed as a fallback yet.
  const allowed = before.secondUrl === null && after.secondUrl !== null ? [] : addressesOf(before)
  return addressesOf(after).find((url) => !isSecure(url) && !allowed.includes(url))
}

/** A header for one address follows it when it is changed, and goes when it is removed. */
function afterMove(header: CustomHeader, before: Addresses, after: Addresses): CustomHeader[] {
  if (!header.address || addressesOf(after).includes(header.address)) return [header]
  const successor = addressesOf(after).find((address) => !addressesOf(before).includes(address))
  return successor ? [{ ...header, address: successor }] : []
}
