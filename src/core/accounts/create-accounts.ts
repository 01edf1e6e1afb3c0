import { atom, computed } from 'nanostores'
import * as v from 'valibot'
import { createConnection, type ManagedConnection } from '../connection/create-connection'
import { createServerClocks } from '../connection/server-clock'
import type { Foundation } from '../foundation'
import { accountSchema, type Account } from '../model/account'
import { cleanDeviceName } from '../model/device-name'
import { waitAtMost } from '../time/wait-at-most'
import { createAccountHooks } from './account-hooks'
import { createAccountScope, createPerAccount, type AccountScope } from './account-scope'
import type { Accounts } from './contract'
import { writeDiagnostics } from './diagnostics'

const CLIENT_NAME = 'Audiobook Client'
const LEAVING_HOOK_MS = 3_000
const REMOVING_HOOK_MS = 30_000
const UNLOCK_WAIT_MS = 1_000

const installationSchema = v.object({ deviceId: v.string(), activeId: v.nullable(v.string()) })

export interface SavedAccounts {
  accounts: Accounts
  /** Opens one for a row that is yet to be saved. */
  connectionFor(row: Account): ManagedConnection
}

export async function createAccounts(base: Foundation): Promise<SavedAccounts> {
  const { ports, store, log, scheduler } = base
  const { device } = ports
  const table = store.table('accounts', accountSchema)
  const installations = store.table('installation', installationSchema)
  const installation = installations.get('this') ?? { deviceId: device.newId(), activeId: null }
  installations.set('this', installation)

  const activeId = atom((table.get(installation.activeId ?? '') ?? table.all()[0])?.id ?? null)
  const isListening = atom(false)
  const isResting = computed(
    [device.inForeground, isListening],
    (isInFront, isPlaying) => device.platform !== 'desktop' && !isInFront && !isPlaying,
  )
  const clockOf = createServerClocks(base)
  const leaving = createAccountHooks(base, LEAVING_HOOK_MS)
  const removing = createAccountHooks(base, REMOVING_HOOK_MS)
  // A removed account's entry stays, closed, for the screens that are still showing it.
  const opened = new Map<string, ManagedConnection & { scope: AccountScope }>()

  function connectionFor(row: Account) {
    if (!opened.has(row.id)) {
      const isActive = computed(activeId, (id) => id === row.id)
      const managed = createConnection(base, { table, clock: clockOf(row.id), isActive, isResting }, row)
      opened.set(row.id, { ...managed, scope: createAccountScope(scheduler, managed.connection) })
    }
    return entryOf(row.id)
  }

  function entryOf(accountId: string) {
    const entry = opened.get(accountId)
    if (!entry) throw new Error(`There is no account ${accountId}`)
    return entry
  }

  const scope = (accountId: string) => table.get(accountId) && entryOf(accountId).scope

  function setActive(accountId: string | null) {
    installations.update('this', { activeId: accountId })
    activeId.set(accountId)
  }

  async function remove(accountId: string) {
    if (!table.get(accountId)) return
    await leaving.run(accountId)
    await removing.run(accountId)
    await entryOf(accountId).signOut()
    store.transaction(() => {
      if (activeId.get() === accountId) setActive(table.all().find(({ id }) => id !== accountId)?.id ?? null)
      table.remove(accountId)
      store.removeAccountRows(accountId)
    })
    const cleanUps = [entryOf(accountId).close(), ports.cache.remove(`${accountId}/`), store.flush()]
    await Promise.all(cleanUps).catch((error) => log.note('accounts', 'could not remove everything', error))
  }

  await Promise.all(
    table.all().map(async (row) => {
      const { setRoute, unlock } = connectionFor(row)
      await setRoute()
      if (row.id !== activeId.get()) return
      const unlocked = unlock()
      // Covers load with the first screen, and these two kinds of account cannot serve one before this.
      if (row.hasHeaders || row.method === 'demo') await waitAtMost(scheduler, UNLOCK_WAIT_MS, unlocked)
    }),
  )

  const accounts: Accounts = {
    rows: table,
    activeId,
    deviceInfo: {
      deviceId: installation.deviceId,
      clientName: CLIENT_NAME,
      clientVersion: device.appVersion,
      // The server names a device by these two, and takes no name as such.
      manufacturer: CLIENT_NAME,
      get model() {
        return cleanDeviceName(base.settings.values.get().deviceName) || device.model
      },
    },
    remembersSignIn: ports.secrets.survivesRestart,
    connection: (accountId) => entryOf(accountId).connection,
    scope,
    perAccount: (build) => createPerAccount(scope, build),
    headersOf: async (accountId) => (await entryOf(accountId).credentials.load()).headers,
    customHeaders: (accountId) => entryOf(accountId).customHeaders,
    addressInUse: (accountId) => entryOf(accountId).addressInUse,
    unprovenAddress: (accountId) => entryOf(accountId).unprovenAddress,
    trustAddress: (accountId, address) => entryOf(accountId).trustAddress(address),
    async switchTo(accountId) {
      const current = activeId.get()
      if (current !== null && current !== accountId) await leaving.run(current)
      if (table.get(accountId)) setActive(accountId)
    },
    async signOut(accountId) {
      await leaving.run(accountId)
      const { told } = await entryOf(accountId).signOut()
      return { revoked: await told }
    },
    remove,
    beforeLeaving: leaving.add,
    beforeRemoving: removing.add,
    setListening: (value) => isListening.set(value),
    diagnostics: () => writeDiagnostics(base, table.all(), (id) => entryOf(id).connection),
  }
  return { accounts, connectionFor }
}
