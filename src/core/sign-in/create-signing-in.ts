import type { SavedAccounts } from '../accounts/create-accounts'
import { findLostAccountId } from '../accounts/lost-account'
import { createHttp } from '../api/http'
import { checkAddress } from '../connection/check-address'
import { headerSummary } from '../connection/custom-headers'
import { signInToDemo } from '../connection/demo'
import type { Foundation } from '../foundation'
import { unsavedCopyOf, isSecure, needsProof, type Account } from '../model/account'
import { accountAfter, matchAccount, mergeHeaders, type Accepted } from './account-after-sign-in'
import { authenticate } from './authenticate'
import { checkHeaders } from './check-headers'
import type { ServerAddress, SigningIn, SignInRequest, SignInResult } from './contract'
import { editAccount } from './edit-account'
import { problemOf, type Failed } from './problem'
import { whereToSignIn } from './where-to-sign-in'

const DEMO_LABEL = 'Demo'

export function createSigningIn(base: Foundation, { accounts, connectionFor }: SavedAccounts): SigningIn {
  const { ports, log, store } = base
  const http = createHttp(base)

  function failed(error: unknown): Failed {
    log.note('accounts', 'could not connect', error)
    return { outcome: 'failed', problem: problemOf(error) }
  }

  async function find(request: ServerAddress, usesApiKey: boolean) {
    const row = accounts.rows.get(request.accountId ?? '')
    const headers = checkHeaders(request.headers ?? (row && (await accounts.headersOf(row.id))))
    log.hide(headers.map((header) => header.value))
    const search = { ...request, headers, usesApiKey, saved: accounts.rows.all() }
    const destination = await whereToSignIn(base, http, {
      ...search,
      account: row && connectionFor(row).account,
    })
    return { destination, headers }
  }

  async function save(accepted: Accepted, id: string, before?: Account): Promise<SignInResult> {
    const { baseUrl, grant } = accepted
    const details = { id, before, nowMs: ports.clock.nowMs(), others: accounts.rows.all() }
    const account = unsavedCopyOf(accountAfter(accepted, details))
    // Only someone who is signing in again has been shown the saved headers, and can mean to remove one.
    const unseen = before && before.id !== accepted.intendedId ? await accounts.headersOf(before.id) : []
    const isPair = account.get().secondUrl !== null && before?.id !== accepted.intendedId
    const headers = mergeHeaders(unseen, accepted.headers, isPair ? baseUrl : undefined)
    account.update(headerSummary(headers))
    // The listener has just signed in there, and the server knew them.
    if (needsProof(account.get(), baseUrl))
      await checkAddress({ http, device: ports.device, account, headers, isTrusted: true }, baseUrl)

    const managed = connectionFor(account.get())
    await managed.credentials.replace({ tokens: grant.tokens, headers })
    managed.clock.observe(grant.reply)
    await managed.restart(account.get())
    await accounts.switchTo(id)
    await store.flush()
    return { outcome: 'signed-in', accountId: id }
  }

  async function saveOrAsk(accepted: Accepted): Promise<SignInResult> {
    const match = matchAccount(accepted, accounts.rows.all())
    if (match.kind === 'new') {
      const id = ports.device.newId()
      const others = accounts.rows.all()
      const row = accountAfter(accepted, { id, nowMs: ports.clock.nowMs(), others })
      return save(accepted, findLostAccountId(store, others, row) ?? id)
    }
    const { saved } = match
    if (match.kind === 'same') return save(accepted, saved.id, saved)
    if (match.kind === 'replaces') return save(accepted, ports.device.newId(), saved)
    const joined = () => ({ ...(accounts.rows.get(saved.id) ?? saved), secondUrl: accepted.baseUrl })
    return {
      outcome: 'already-saved',
      label: saved.label,
      secondUrl: saved.secondUrl,
      plainAddress: [accepted.baseUrl, saved.baseUrl].find((url) => !isSecure(url)) ?? null,
      join: () => save(accepted, saved.id, joined()).catch(failed),
      keepApart: () => save(accepted, ports.device.newId()).catch(failed),
    }
  }

  async function signIn(request: SignInRequest) {
    const { method = 'password', label, accountId: intendedId } = request
    const { destination, headers } = await find(request, method === 'api-key')
    const { baseUrl, version } = destination.server
    const grant = await authenticate(base, http, destination, request)
    const profile = { serverVersion: version, ...grant.profile }
    return saveOrAsk({ baseUrl, method, headers, label, intendedId, grant: { ...grant, profile } })
  }

  async function tryDemo() {
    return saveOrAsk({ ...(await signInToDemo(base, http)), method: 'demo', headers: [], label: DEMO_LABEL })
  }

  return {
    inspect: (request) =>
      find(request, true).then(
        ({ destination }) => ({ outcome: 'found', server: destination.server }),
        failed,
      ),
    signIn: (request) => signIn(request).catch(failed),
    tryDemo: ports.startDemo && (() => tryDemo().catch(failed)),
    async edit(accountId, edit) {
      const row = accounts.rows.get(accountId)
      if (!row) throw new Error(`There is no account ${accountId}`)
      const others = accounts.rows.all().filter(({ id }) => id !== accountId)
      return editAccount({ ...base, http, managed: connectionFor(row), others }, edit)
    },
  }
}
