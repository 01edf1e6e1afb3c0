import type { ReadableAtom } from 'nanostores'
import type { Connection } from '../api/connection'
import type { Unsubscribe } from '../async/emitter'
import type { Rows } from '../store/table'
import type { Account } from '../model/account'
import type { AccountScope, PerAccount } from './account-scope'
import type { CustomHeader } from '../connection/custom-headers'

export type { Account, AccountScope, CustomHeader, PerAccount }

export interface Accounts {
  /** By account id. */
  rows: Rows<Account>
  activeId: ReadableAtom<string | null>
  /** This installation's id, for the server's sessions. */
  deviceInfo: Record<'deviceId' | 'clientName' | 'clientVersion' | 'manufacturer' | 'model', string>
  /** False on a desktop without a keychain. */
  remembersSignIn: boolean
  /** The same object for as long as the account exists, active or not. */
  connection(accountId: string): Connection
  /** Undefined for an account that is not saved, or no longer. */
  scope(accountId: string): AccountScope | undefined
  /** State of a service's own for each account, which is dropped when that account is removed. */
  perAccount<State>(build: (scope: AccountScope) => State): PerAccount<State>
  headersOf(accountId: string): Promise<CustomHeader[]>
  /** The same as they change. Null until `headersOf` has read the keychain. */
  customHeaders(accountId: string): ReadableAtom<CustomHeader[] | null>
  /** Null while no address is being sent the token. */
  addressInUse(accountId: string): ReadableAtom<string | null>
  /** A plain-http address that answers, but has not shown that it is the server. */
  unprovenAddress(accountId: string): ReadableAtom<string | null>
  /** The listener's word that it is. */
  trustAddress(accountId: string, address: string): Promise<void>
  switchTo(accountId: string): Promise<void>
  /** Keeps downloads and unsent work. `revoked` is false when the server can only be told later. */
  signOut(accountId: string): Promise<{ revoked: boolean }>
  remove(accountId: string): Promise<void>
  /**
   * Hooks run in the order of registration before an account stops being active or signs out,
   * such as stopping playback. They hold up the change for a few seconds at most.
   */
  beforeLeaving(hook: (accountId: string) => Promise<void>): Unsubscribe
  /** Hooks run before an account's rows are removed, such as deleting its files. */
  beforeRemoving(hook: (accountId: string) => Promise<void>): Unsubscribe
  /** Keeps the active account's socket open in the background while something plays. */
  setListening(listening: boolean): void
  /** Versions, the state of each server and the log, free of secrets. */
  diagnostics(): string
}
