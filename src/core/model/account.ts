import * as v from 'valibot'

const listOf = <Entry extends v.GenericSchema>(entry: Entry) => v.optional(v.array(entry), () => [])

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
  /** The leading words, such as "the", that the server is set to pass over in sorting. */
  ignoredPrefixes: listOf(v.string()),
  canDownload: v.boolean(),
  canAddPodcasts: v.boolean(),
  profileReadAtMs: v.number(),
  signedOut: v.boolean(),
  /** Who ended the last sign-in. `keychain` means that the tokens were not there at a start. */
  signedOutBy: v.nullable(v.picklist(['listener', 'server', 'keychain'])),
  /** The custom headers without their values, which only the keychain has. */
  headerNames: listOf(v.object({ name: v.string(), address: v.optional(v.string()) })),
  /** Those that turned a request away until it carried the custom headers. */
  addressesNeedingHeaders: listOf(v.string()),
  /** What a plain-http address must show before it is sent a secret. */
  knownCovers: listOf(v.object({ itemId: v.string(), sample: v.string() })),
  knownCoversReadAtMs: v.optional(v.number(), 0),
  /** Where the listener has said that a plain-http address is the server. */
  trustedNetworks: listOf(v.object({ address: v.string(), networkId: v.string() })),
  /** The saved account in whose place this one signed in, as after a reinstall of the server. */
  replacesId: v.optional(v.nullable(v.string()), null),
})

/** One user on one server: a row of the Servers screen. */
export type Account = v.InferOutput<typeof accountSchema>

/** One account's row, saved or not. */
export interface AccountRecord {
  get(): Account
  update(change: Partial<Account>): void
}

/** For trying a change out before it is saved. */
export function unsavedCopyOf(account: Account): AccountRecord {
  let draft = account
  return { get: () => draft, update: (change) => void (draft = { ...draft, ...change }) }
}

export const MAX_LABEL_LENGTH = 60

export const SIGNED_IN = { signedOut: false, signedOutBy: null }

export const isSecure = (url: string) => url.startsWith('https:')

export function addressesOf({ baseUrl, secondUrl }: Pick<Account, 'baseUrl' | 'secondUrl'>): string[] {
  return secondUrl ? [baseUrl, secondUrl] : [baseUrl]
}

/** Where a password or refresh token may go: `wanted`, unless it is plain http and the other is https. */
export function addressForSecrets(account: Account, wanted: string): string {
  return isSecure(wanted) ? wanted : (addressesOf(account).find(isSecure) ?? wanted)
}

export const addressesForSecrets = (account: Account) =>
  addressesOf(account).filter((address) => addressForSecrets(account, address) === address)

/** A certificate vouches for an https address, and the demo's server is the app's own. */
export const needsProof = ({ method }: Account, address: string) => !isSecure(address) && method !== 'demo'
