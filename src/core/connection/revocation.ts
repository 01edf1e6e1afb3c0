import type { ReadableAtom } from 'nanostores'
import { logOut } from '../api/auth'
import { createHttp } from '../api/http'
import type { Foundation } from '../foundation'
import { singleFlight } from '../async/one-at-a-time'
import { createBackoff } from '../time/backoff'
import { addressesForSecrets, type AccountRecord } from '../model/account'
import { checkAddress } from './check-address'
import { headersFor } from './custom-headers'
import type { Credentials } from './credentials'
import type { Unrevoked, SecretStorage } from './secret-storage'

interface Revocation {
  /** Keeps the token, apart from those that sign in, until the server has revoked it. */
  owe(refreshToken: string): Promise<void>
  /** Tells the server, and goes on trying until that works. Resolves with whether nothing is owed any more. */
  settle(): Promise<boolean>
  abandon(): Promise<void>
}

interface Parts {
  account: AccountRecord
  credentials: Credentials
  storage: SecretStorage
  isResting: ReadableAtom<boolean>
}

const FIRST_RETRY_MS = 15_000
const LONGEST_RETRY_MS = 10 * 60_000

export function createRevocation(base: Foundation, parts: Parts): Revocation {
  const { scheduler, log, ports } = base
  const { account, credentials, storage, isResting } = parts
  // Not the connection's own, because the try that a removal begins must outlive the account.
  const http = createHttp(base)
  let owed: Unrevoked | null | 'unread' = account.get().signedOutBy === 'listener' ? 'unread' : null
  const backoff = createBackoff(FIRST_RETRY_MS, LONGEST_RETRY_MS)
  let cancelRetry = () => {}

  function hold(next: Unrevoked | null) {
    cancelRetry()
    owed = next
    backoff.reset()
    return storage
      .writeUnrevoked(next)
      .catch((error) => log.note('accounts', 'could not write to the keychain', error))
  }

  async function revokeAt(baseUrl: string, refreshToken: string) {
    const { headers } = await credentials.load()
    const found = await checkAddress({ http, device: ports.device, account, headers }, baseUrl)
    if (found.baseUrl !== baseUrl) throw new Error('The address redirects')
    await logOut(http.to({ baseUrl, headers: headersFor(account.get(), baseUrl, headers) }), refreshToken)
  }

  async function attempt() {
    const kept = owed === 'unread' ? await storage.readUnrevoked() : null
    if (owed === 'unread') owed = kept
    const debt = owed
    if (!debt) return
    // An address that was edited since has not been checked to be the same server.
    const addresses = addressesForSecrets(account.get()).filter((each) => debt.addresses.includes(each))
    const [first, second] = addresses
    const revoke = (address: string) => revokeAt(address, debt.refreshToken)
    if (first) await revoke(first).catch((error) => (second ? revoke(second) : Promise.reject(error)))
    if (owed === debt) await hold(null)
  }

  const settle = singleFlight(async () => {
    cancelRetry()
    await attempt().catch(() => log.note('accounts', 'could not revoke a sign-in'))
    if (owed !== null && !isResting.get()) {
      cancelRetry = scheduler.after(backoff.nextMs(), () => void settle())
    }
    return owed === null
  })

  return {
    owe: (refreshToken) => hold({ refreshToken, addresses: addressesForSecrets(account.get()) }),
    settle,
    abandon: () => hold(null),
  }
}
