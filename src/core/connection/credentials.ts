import { atom, type ReadableAtom } from 'nanostores'
import { bearer, type Tokens } from '../api/auth'
import { failureOf, ServerError } from '../api/errors'
import type { Foundation } from '../foundation'
import { singleFlight } from '../model/turns'
import { SIGNED_IN, type AccountRecord } from '../model/account'
import { headerRecord, type CustomHeader } from './custom-headers'
import type { SecretStorage } from './secret-storage'

export interface Keys {
  tokens: Tokens | null
  headers: CustomHeader[]
}

/** An account's secrets in memory, kept in step with its secretStorage and its `signedOut`. */
export interface Credentials {
  /** Null until loaded. */
  keys: ReadableAtom<Keys | null>
  /** A locked keychain rejects as an outage does, and signs nobody out. */
  load(): Promise<Keys>
  /** Rejects, having changed nothing in memory, when the keychain refuses. */
  replace(keys: Keys): Promise<void>
  replaceHeaders(headers: CustomHeader[]): Promise<void>
  /** Uses the tokens at once, and keeps trying to save them, since the old ones are spent. */
  rotate(tokens: Tokens): Promise<void>
  /** Signs out, unless the secretStorage has other tokens, as it does after the demo server has started anew. */
  refuse(tokens: Tokens): Promise<void>
  signOut(): Promise<void>
}

const SAVE_AGAIN_MS = 5_000

export function routeHeaders(keys: Keys | null): Record<string, string> {
  return { ...headerRecord(keys?.headers ?? []), ...(keys?.tokens && bearer(keys.tokens.accessToken)) }
}

export function createCredentials(
  { scheduler, log }: Foundation,
  account: AccountRecord,
  secretStorage: SecretStorage,
): Credentials {
  const keys = atom<Keys | null>(null)
  let cancelSave = () => {}

  function hold(next: Keys): Keys {
    log.hide(next.headers.map((header) => header.value))
    keys.set(next)
    return next
  }

  const read = singleFlight(async () => {
    const { hasHeaders, signedOutBy } = account.get()
    const expectsTokens = signedOutBy === null || signedOutBy === 'keychain'
    try {
      const [tokens, headers] = await Promise.all([
        expectsTokens ? secretStorage.readTokens() : null,
        hasHeaders ? secretStorage.readHeaders() : [],
      ])
      const newer = keys.get()
      if (newer) return newer
      if (expectsTokens) account.update(tokens ? SIGNED_IN : { signedOut: true, signedOutBy: 'keychain' })
      return hold({ tokens, headers })
    } catch (error) {
      log.note('accounts', 'could not read the keychain', error)
      throw new ServerError(failureOf(error) ?? { kind: 'unreachable', cause: 'other' })
    }
  })

  const load = async () => keys.get() ?? read()

  async function adopt(tokens: Tokens | null) {
    cancelSave()
    hold({ headers: keys.get()?.headers ?? [], tokens })
    await secretStorage.writeTokens(tokens).catch((error) => {
      log.note('accounts', 'could not write to the keychain', error)
      cancelSave = scheduler.after(SAVE_AGAIN_MS, () => void adopt(keys.get()?.tokens ?? null))
    })
  }

  function signOut(by: 'listener' | 'server') {
    account.update({ signedOut: true, signedOutBy: by })
    return adopt(null)
  }

  return {
    keys,
    load,
    async replace(next) {
      if (next.headers.length > 0 || account.get().hasHeaders) await secretStorage.writeHeaders(next.headers)
      await secretStorage.writeTokens(next.tokens)
      hold(next)
    },
    async replaceHeaders(headers) {
      const before = await load()
      if (JSON.stringify(headers) === JSON.stringify(before.headers)) return
      await secretStorage.writeHeaders(headers)
      hold({ tokens: keys.get()?.tokens ?? null, headers })
    },
    rotate: adopt,
    async refuse(refused) {
      const others = await secretStorage.readTokens().catch(() => null)
      if (keys.get()?.tokens !== refused) return
      if (others && others.accessToken !== refused.accessToken) return adopt(others)
      log.note('accounts', 'the server ended the sign-in')
      return signOut('server')
    },
    signOut: () => signOut('listener'),
  }
}
