import type { ReadableAtom } from 'nanostores'
import type { Connection } from '../api/connection'
import type { Unsubscribe } from '../model/signal'
import type { Rows } from '../store/table'

/** One user on one server: a row of the Servers screen. */
export interface Account {
  id: string
  label: string
  baseUrl: string
  username: string
  userId: string
  serverVersion: string
  /** The zone of the server's days, when it tells. */
  timeZone: string | null
  canDownload: boolean
  canAddPodcasts: boolean
  signedOut: boolean
}

export interface PasswordSignIn {
  address: string
  label?: string
  username: string
  password: string
  /** Set once the listener has seen the warning about plain http. */
  allowHttp?: boolean
}

export type SignInResult = { outcome: 'signed-in'; accountId: string } | { outcome: 'failed' }

export interface Accounts {
  /** By account id. */
  rows: Rows<Account>
  activeId: ReadableAtom<string | null>
  /** This installation's id, for the server's sessions. */
  deviceInfo: { deviceId: string; clientName: string; clientVersion: string; model: string }
  /** The same object for as long as the account exists, active or not. */
  connection(accountId: string): Connection
  signIn(request: PasswordSignIn): Promise<SignInResult>
  switchTo(accountId: string): Promise<void>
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
}
