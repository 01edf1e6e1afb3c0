import * as v from 'valibot'
import { isSecure } from '../sign-in/typed-address'

export const accountSchema = v.object({
  id: v.string(),
  label: v.string(),
  baseUrl: v.string(),
  /** A pair that includes plain http is saved only after a warning of its own. */
  secondUrl: v.nullable(v.string()),
  hasHeaders: v.boolean(),
  method: v.picklist(['password', 'openid', 'api-key', 'demo']),
  username: v.string(),
  userId: v.string(),
  serverVersion: v.string(),
  /** The zone of the server's days, when it tells. */
  timeZone: v.nullable(v.string()),
  canDownload: v.boolean(),
  canAddPodcasts: v.boolean(),
  profileReadAtMs: v.number(),
  signedOut: v.boolean(),
  /** Who ended the last sign-in. `keychain` means that the tokens were not there at a start. */
  signedOutBy: v.nullable(v.picklist(['listener', 'server', 'keychain'])),
})

/** One user on one server: a row of the Servers screen. */
export type Account = v.InferOutput<typeof accountSchema>

/** One account's row, for the parts of its connection. */
export interface AccountRecord {
  get(): Account
  update(change: Partial<Account>): void
}

export const MAX_LABEL_LENGTH = 60

export const SIGNED_IN = { signedOut: false, signedOutBy: null }

export function addressesOf({ baseUrl, secondUrl }: Pick<Account, 'baseUrl' | 'secondUrl'>): string[] {
  return secondUrl ? [baseUrl, secondUrl] : [baseUrl]
}

/** Where a password or refresh token may go: `wanted`, unless it is plain http and the other is https. */
export function addressForSecrets(account: Account, wanted: string): string {
  return isSecure(wanted) ? wanted : (addressesOf(account).find(isSecure) ?? wanted)
}

export const addressesForSecrets = (account: Account) =>
  addressesOf(account).filter((address) => addressForSecrets(account, address) === address)
