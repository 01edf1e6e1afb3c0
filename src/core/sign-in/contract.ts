import type { CustomHeader } from '../connection/custom-headers'
import type { Failed, ServerInfo } from './problem'

export interface ServerAddress {
  /** As typed or pasted. */
  address: string
  /** Set once the listener has seen the warning about plain http. */
  allowHttp?: boolean
  /** The account that is signing in again. Either of its addresses is then used, whichever answers. */
  accountId?: string
  /** When signing in again, these take the place of the saved ones, which are used otherwise. */
  headers?: CustomHeader[]
  signal?: AbortSignal
}

export type SignInMethod =
  | { method?: 'password'; username: string; password: string }
  | { method: 'api-key'; apiKey: string }
  | { method: 'openid' }

export type SignInRequest = ServerAddress & SignInMethod & { label?: string }

/** The user is saved under another address: the same server, or one restored from its backup. */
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

/** What is left out stays as it is saved. */
export interface AccountEdit extends Partial<Omit<ServerAddress, 'accountId'>> {
  label?: string
  /** Empty for none. */
  secondAddress?: string
  /** Saves an address that does not answer now, such as the one for home while away. */
  allowUnreachable?: boolean
}

export type EditResult =
  { outcome: 'saved' } | (Failed & { field: 'address' | 'secondAddress'; isUnreachable: boolean })

export interface SigningIn {
  /** Finds the server and its ways to sign in. Saves nothing. */
  inspect(server: ServerAddress): Promise<{ outcome: 'found'; server: ServerInfo } | Failed>
  /** Saves the account, or renews the saved one of the same user, and makes it active. */
  signIn(request: SignInRequest): Promise<SignInResult>
  /** Null where the platform has no demo. */
  tryDemo: (() => Promise<SignInResult>) | null
  edit(accountId: string, edit: AccountEdit): Promise<EditResult>
}
