import { atom, type ReadableAtom } from 'nanostores'
import type { Tokens } from '../api/auth'
import { failureOf, ServerError } from '../api/errors'
import type { Foundation } from '../foundation'
import { SIGNED_IN, type AccountRecord } from '../model/account'
import { singleFlight } from '../async/one-at-a-time'
import { headerSummary, type CustomHeader } from './custom-headers'
import type { SecretStorage } from './secret-storage'

export interface AccountSecrets {
  /** They stay after the server has refused them, in case it changes its mind. */
  tokens: Tokens | null
  headers: CustomHeader[]
}

/** An account's secrets in memory, kept in step with the keychain and with its `signedOut`. */
export interface Credentials {
  /** Null until loaded. */
  secrets: ReadableAtom<AccountSecrets | null>
  /** A locked keychain rejects as an outage does, and signs nobody out. */
  load(): Promise<AccountSecrets>
  /** Rejects, having changed nothing in memory, when the keychain refuses. */
  replace(secrets: AccountSecrets): Promise<void>
  replaceHeaders(headers: CustomHeader[]): Promise<void>
  /** Uses the tokens at once, and keeps trying to save them, since the old ones are spent. */
  setTokens(tokens: Tokens | null): Promise<void>
  /** Takes up stored tokens other than the refused ones, as there are after the demo server has started anew. */
  takeUpOthersThan(refused: Tokens): Promise<boolean>
}

const SAVE_AGAIN_MS = 5_000

export function createCredentials(
  { scheduler, log }: Foundation,
  account: AccountRecord,
  storage: SecretStorage,
): Credentials {
  const secrets = atom<AccountSecrets | null>(null)
  let cancelSave = () => {}

  function hold(next: AccountSecrets): AccountSecrets {
    log.hide(next.headers.map((header) => header.value).filter(Boolean))
    secrets.set(next)
    return next
  }

  const read = singleFlight(async () => {
    const { hasHeaders, headerNames, signedOutBy } = account.get()
    try {
      const [tokens, stored] = await Promise.all([
        signedOutBy === 'listener' ? null : storage.readTokens(),
        hasHeaders ? storage.readHeaders() : [],
      ])
      const newer = secrets.get()
      if (newer) return newer
      if (signedOutBy === null || signedOutBy === 'keychain')
        account.update(tokens ? SIGNED_IN : { signedOut: true, signedOutBy: 'keychain' })
      // Format 1 saved no names.
      if (stored.length > 0) account.update(headerSummary(stored))
      const headers = stored.length > 0 ? stored : headerNames.map((header) => ({ ...header, value: '' }))
      return hold({ tokens, headers })
    } catch (error) {
      log.note('accounts', 'could not read the keychain', error)
      throw new ServerError(failureOf(error) ?? { kind: 'unreachable', cause: 'other' })
    }
  })

  const load = async () => secrets.get() ?? read()

  async function setTokens(tokens: Tokens | null) {
    cancelSave()
    hold({ headers: secrets.get()?.headers ?? [], tokens })
    await storage.writeTokens(tokens).catch((error) => {
      log.note('accounts', 'could not write to the keychain', error)
      cancelSave = scheduler.after(SAVE_AGAIN_MS, () => void setTokens(secrets.get()?.tokens ?? null))
    })
  }

  return {
    secrets,
    load,
    setTokens,
    async replace(next) {
      if (next.headers.length > 0 || account.get().hasHeaders) await storage.writeHeaders(next.headers)
      await storage.writeTokens(next.tokens)
      hold(next)
    },
    async replaceHeaders(headers) {
      await storage.writeHeaders(headers)
      hold({ tokens: secrets.get()?.tokens ?? null, headers })
    },
    async takeUpOthersThan(refused) {
      const others = await storage.readTokens().catch(() => null)
      if (secrets.get()?.tokens !== refused) return true
      if (!others || others.accessToken === refused.accessToken) return false
      await setTokens(others)
      return true
    },
  }
}
