import type { ReadableAtom } from 'nanostores'
import type { Connection } from '../api/connection'
import type { Unsubscribe } from '../model/signal'
import type { Rows } from '../store/table'
import type { Account } from '../model/account'
import type { AccountScope, PerAccount } from './account-scope'
import type { CustomHeader } from '../connection/custom-headers'
import type { Failed, ServerInfo } from '../sign-in/problem'

export type { Account, AccountScope, CustomHeader, PerAccount }

export interface ServerAddress {
  /** As typed or pasted. */
  address: string
  /** Set once the listener has seen the warning about plain http. */
  allowHttp?: boolean
  headers?: CustomHeader[]
  signal?: AbortSignal
}

export type Credentials =
  | { method?: 'password'; username: string; password: string }
  | { method: 'api-key'; apiKey: string }
  | { method: 'openid' }

/** `accountId` names the account that is signing in again. */
export type SignInRequest = ServerAddress & Credentials & { label?: string; accountId?: string }

/** The user is saved under another address that still answers: the same server, or one restored from its backup. */
export interface AlreadySaved {
  outcome: 'already-saved'
  label: string
  /** The saved second address, which joining replaces. */
  secondUrl: string | null
  /** Joining makes this plain-http address a fallback, so the listener must be warned first. */
  plainAddress: string | null
  /** Makes the new address the saved entry's second one. */
  join(): Promise<SignInResult>
  keepApart(): Promise<SignInResult>
}

export type SignInResult = { outcome: 'signed-in'; accountId: string } | AlreadySaved | Failed

export interface AccountEdit extends ServerAddress {
  label: string
  /** Empty for none. */
  secondAddress: string
  headers: CustomHeader[]
  /** Saves an address that does not answer now, such as the one for home while away. */
  allowUnreachable?: boolean
}

export type EditResult =
  { outcome: 'saved' } | (Failed & { field: 'address' | 'secondAddress'; isUnreachable: boolean })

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
  /** Finds the server and its ways to sign in. Saves nothing. */
  inspect(server: ServerAddress): Promise<{ outcome: 'found'; server: ServerInfo } | Failed>
  /** Saves the account, or renews the saved one of the same user, and makes it active. */
  signIn(request: SignInRequest): Promise<SignInResult>
  /** Null where the platform has no demo. */
  tryDemo: (() => Promise<SignInResult>) | null
  headersOf(accountId: string): Promise<CustomHeader[]>
  edit(accountId: string, edit: AccountEdit): Promise<EditResult>
  switchTo(accountId: string): Promise<void>
  /** Keeps downloads and unsent work. `revoked` is false when the server can only be told later. */
  signOut(accountId: string): Promise<{ revoked: boolean }>
  remove(accountId: string): Promise<void>
  /**
   * Steps taken in the order of registration before an account stops being active or signs out,
   * such as stopping playback. They hold up the change for a few seconds at most.
   */
  beforeLeaving(step: (accountId: string) => Promise<void>): Unsubscribe
  /** Steps taken before an account's rows are removed, such as deleting its files. */
  beforeRemoving(step: (accountId: string) => Promise<void>): Unsubscribe
  /** Keeps the active account's socket open in the background while something plays. */
  setListening(listening: boolean): void
  /** Versions, the state of each server and the log, free of secrets. */
  diagnostics(): string
}
