import type { AccountRecord } from '../model/account'
import { createBackoff } from '../time/backoff'
import type { Scheduler } from '../time/scheduler'

const FIRST_RETRY_MS = 10_000
const LONGEST_RETRY_MS = 15 * 60_000

/**
 * Now and then tries a sign-in that the server has ended, since a long backup looks the same as a revocation.
 * Call the result whenever the account's row changes.
 */
export function createSignInRecovery(
  scheduler: Scheduler,
  account: AccountRecord,
  retry: () => Promise<void>,
) {
  const backoff = createBackoff(FIRST_RETRY_MS, LONGEST_RETRY_MS)
  let isPending = false
  const isEnded = () => account.get().signedOutBy === 'server'

  return function keepTrying() {
    if (!isEnded()) return backoff.reset()
    if (isPending) return
    isPending = true
    scheduler.after(backoff.nextMs(), async () => {
      if (isEnded()) await retry().catch(() => {})
      isPending = false
      keepTrying()
    })
  }
}
