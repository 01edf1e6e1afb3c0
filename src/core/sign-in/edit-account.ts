import { authorize } from '../api/auth'
import { hasStatus, isOutage } from '../api/errors'
import type { Http } from '../api/http'
import type { Foundation } from '../foundation'
import { addressesOf } from '../model/account'
import { hostOf, isSecure, likeliestUrl } from './typed-address'
import type { AccountEdit, EditResult } from '../accounts/contract'
import { checkHeaders, headerRecord } from '../connection/custom-headers'
import { discover } from './discover'
import { ProblemError, problemOf } from './problem'
import type { ManagedConnection } from '../connection/create-connection'
import { tokenLife } from '../connection/token-life'

/** Checks the new addresses, then changes the account in place, so that all its rows and files stay. */
export async function editAccount(
  base: Foundation,
  http: Http,
  session: ManagedConnection,
  edit: AccountEdit,
): Promise<EditResult> {
  const account = session.account.get()
  let field: 'address' | 'secondAddress' = 'address'

  async function resolve(typed: string): Promise<string> {
    if (addressesOf(account).includes(likeliestUrl(typed))) return likeliestUrl(typed)
    try {
      const { baseUrl } = await discover(base, http, { ...edit, address: typed })
      await confirmSameUser(baseUrl)
      return baseUrl
    } catch (error) {
      if (edit.allowUnreachable && isOutage(error)) return likeliestUrl(typed)
      throw error
    }
  }

  // With no live token there is nothing to ask with. A wrong server then ends in a new sign-in, and loses nothing.
  async function confirmSameUser(baseUrl: string) {
    const token = (await session.credentials.load()).tokens?.accessToken
    if (!token || tokenLife(token, session.connection.serverNowMs()) === 'spent') return
    const send = http.to({ baseUrl, headers: headerRecord(checkHeaders(edit.headers)) })
    const grant = await authorize(send, token).catch((error) =>
      hasStatus(error, 401) ? null : Promise.reject(error),
    )
    if (grant?.profile.userId !== account.userId) throw new ProblemError({ kind: 'other-server' })
  }

  try {
    const headers = checkHeaders(edit.headers)
    const baseUrl = await resolve(edit.address)
    field = 'secondAddress'
    const second = edit.secondAddress.trim() === '' ? baseUrl : await resolve(edit.secondAddress)
    const next = { baseUrl, secondUrl: second === baseUrl ? null : second }

    // An http address that was the only one has not been allowed as a fallback yet.
    const allowed = account.secondUrl === null && next.secondUrl !== null ? [] : addressesOf(account)
    const unallowed = addressesOf(next).find((url) => !isSecure(url) && !allowed.includes(url))
    if (unallowed && !edit.allowHttp) throw new ProblemError({ kind: 'plain-http', address: unallowed })

    await session.credentials.replaceHeaders(headers)
    const label = edit.label.trim() || hostOf(baseUrl)
    await session.restart({ ...session.account.get(), ...next, label, hasHeaders: headers.length > 0 })
    return { outcome: 'saved' }
  } catch (error) {
    return { outcome: 'failed', problem: problemOf(error), field, isUnreachable: isOutage(error) }
  }
}
