import { atom } from 'nanostores'
import * as v from 'valibot'
import { createHttp } from '../api/http'
import type { Foundation } from '../foundation'
import { accountSchema, type Account } from '../model/account'
import { createAccountScope, createPerAccount, type AccountScope } from './account-scope'
import { isSecure } from '../sign-in/typed-address'
import type { Accounts, SignInResult } from './contract'
import { signInToDemo } from '../connection/demo'
import { writeDiagnostics } from './diagnostics'
import { discover } from '../sign-in/discover'
import { editAccount } from '../sign-in/edit-account'
import { accountFrom, findSameAccount, joinedTo } from '../sign-in/account-after-sign-in'
import { problemOf, type Failed } from '../sign-in/problem'
import { createServerClocks } from '../connection/server-clock'
import { createConnection, type ManagedConnection } from '../connection/create-connection'
import { authenticate, type Authenticated } from '../sign-in/authenticate'
import { atMost, createAccountHooks } from './account-hooks'

const CLIENT_NAME = 'Audiobook Client'
const DEMO_LABEL = 'Demo'
const LEAVING_STEP_MS = 3_000
const REMOVING_STEP_MS = 30_000
const UNLOCK_WAIT_MS = 1_000

const installationSchema = v.object({ deviceId: v.string(), activeId: v.nullable(v.string()) })

export async function createAccounts(base: Foundation): Promise<Accounts> {
  const { ports, store, log } = base
  const table = store.table('accounts', accountSchema)
  const installations = store.table('installation', installationSchema)
  const installation = installations.get('this') ?? { deviceId: ports.device.newId(), activeId: null }
  installations.set('this', installation)

  const http = createHttp(base)
  const activeId = atom((table.get(installation.activeId ?? '') ?? table.all()[0])?.id ?? null)
  const listening = atom(false)
  const context = { http, table, clockOf: createServerClocks(base), activeId, listening }
  const sessions = new Map(table.all().map((row) => [row.id, createConnection(base, context, row)]))
  const leaving = createAccountHooks(base, LEAVING_STEP_MS)
  const removing = createAccountHooks(base, REMOVING_STEP_MS)

  function sessionOf(accountId: string): ManagedConnection {
    const session = sessions.get(accountId)
    if (!session) throw new Error(`There is no account ${accountId}`)
    return session
  }

  const scopes = new Map<string, AccountScope>()
  function scopeOf(accountId: string): AccountScope | undefined {
    if (!table.get(accountId)) return undefined
    if (!scopes.has(accountId))
      scopes.set(accountId, createAccountScope(base.scheduler, sessionOf(accountId).connection))
    return scopes.get(accountId)
  }

  function setActive(accountId: string | null) {
    installations.update('this', { activeId: accountId })
    activeId.set(accountId)
  }

  async function switchTo(accountId: string) {
    const current = activeId.get()
    if (current !== null && current !== accountId) await leaving.run(current)
    if (table.get(accountId)) setActive(accountId)
  }

  function failed(error: unknown): Failed {
    log.note('accounts', 'could not connect', error)
    return { outcome: 'failed', problem: problemOf(error) }
  }

  async function enrol(
    authenticated: Authenticated,
    label?: string,
    intendedId?: string,
  ): Promise<SignInResult> {
    const { renews, resembles } = await findSameAccount(authenticated, {
      accounts: table.all(),
      intendedId,
      stillAnswers: ({ id }) => sessionOf(id).answers(),
    })
    if (!resembles) return save(authenticated, label, renews)
    async function join(saved: Account) {
      const joined = joinedTo(saved, (await sessionOf(saved.id).credentials.load()).headers, authenticated)
      return save(joined.authenticated, undefined, joined.before)
    }
    return {
      outcome: 'already-saved',
      label: resembles.label,
      secondUrl: resembles.secondUrl,
      plainAddress: [authenticated.baseUrl, resembles.baseUrl].find((url) => !isSecure(url)) ?? null,
      join: () => join(resembles).catch(failed),
      keepApart: () => save(authenticated, label).catch(failed),
    }
  }

  async function save(authenticated: Authenticated, label?: string, before?: Account): Promise<SignInResult> {
    const id = before?.id ?? ports.device.newId()
    const row = accountFrom(authenticated, { id, label, nowMs: ports.clock.nowMs(), before })
    const session = sessions.get(id) ?? createConnection(base, context, row)
    sessions.set(id, session)
    await session.credentials.replace({ tokens: authenticated.grant.tokens, headers: authenticated.headers })
    context.clockOf(id).observe(authenticated.grant.reply)
    await session.restart(row)
    await switchTo(id)
    await store.flush()
    return { outcome: 'signed-in', accountId: id }
  }

  async function tryDemo() {
    return enrol({ ...(await signInToDemo(base, http)), method: 'demo', headers: [] }, DEMO_LABEL)
  }

  async function remove(accountId: string) {
    if (!table.get(accountId)) return
    const session = sessionOf(accountId)
    await leaving.run(accountId)
    await removing.run(accountId)
    await session.signOut()
    store.transaction(() => {
      if (activeId.get() === accountId) setActive(table.all().find(({ id }) => id !== accountId)?.id ?? null)
      table.remove(accountId)
      store.removeAccountRows(accountId)
    })
    await Promise.all([session.close(), ports.cache.remove(`${accountId}/`), store.flush()]).catch((error) =>
      log.note('accounts', 'could not remove everything', error),
    )
  }

  await Promise.all(
    table.all().map(async ({ id, hasHeaders, method }) => {
      await sessionOf(id).route()
      if (id !== activeId.get()) return
      const unlocked = sessionOf(id).unlock()
      // Covers load with the first screen, and these two kinds of account cannot serve one before this.
      if (hasHeaders || method === 'demo') await atMost(base, UNLOCK_WAIT_MS, unlocked)
    }),
  )

  return {
    rows: table,
    activeId,
    deviceInfo: {
      deviceId: installation.deviceId,
      clientName: CLIENT_NAME,
      clientVersion: ports.device.appVersion,
      // The server names a device by these two, and takes no name as such.
      manufacturer: CLIENT_NAME,
      model: ports.device.model,
    },
    remembersSignIn: ports.secrets.survivesRestart,
    connection: (accountId) => sessionOf(accountId).connection,
    scope: scopeOf,
    perAccount: (build) => createPerAccount(scopeOf, build),
    inspect: (request) =>
      discover(base, http, request).then((server) => ({ outcome: 'found', server }), failed),
    signIn: (request) =>
      authenticate(base, http, request, table.all())
        .then((authenticated) => enrol(authenticated, request.label, request.accountId))
        .catch(failed),
    tryDemo: ports.startDemo && (() => tryDemo().catch(failed)),
    headersOf: async (accountId) => (await sessionOf(accountId).credentials.load()).headers,
    edit: (accountId, edit) => editAccount(base, http, sessionOf(accountId), edit),
    switchTo,
    async signOut(accountId) {
      await leaving.run(accountId)
      const { told } = await sessionOf(accountId).signOut()
      return { revoked: await told }
    },
    remove,
    beforeLeaving: leaving.add,
    beforeRemoving: removing.add,
    setListening: (value) => listening.set(value),
    diagnostics: () =>
      writeDiagnostics(
        base,
        table.all().map((account) => {
          const { status, serverNowMs } = sessionOf(account.id).connection
          return { account, status: status.get(), clockOffsetMs: serverNowMs() - ports.clock.nowMs() }
        }),
      ),
  }
}
