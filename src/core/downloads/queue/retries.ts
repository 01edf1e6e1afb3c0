import type { DownloadContext } from '../context'
import type { Download, DownloadFailure } from '../contract'
import { decideRetry, NO_STREAK, type Streak, type TryFailure } from './retry-rule'

interface Retry {
  cause: TryFailure
  streak: Streak
  isDue: boolean
}

/** Remembers failed tries, by folder, and calls `onDue` when a wait is over. */
export function createRetries({ activities, waitReasons, scheduler }: DownloadContext, onDue: () => void) {
  const retries = new Map<string, Retry>()

  return {
    lastFailure: ({ folder }: Download) => retries.get(folder)?.cause ?? null,
    isWaiting: ({ folder }: Download) => retries.get(folder)?.isDue === false,
    forget: ({ folder }: Download) => void retries.delete(folder),

    /** Returns the failure to show when there is to be no other try. */
    noteFailure({ ref, folder }: Download, cause: Exclude<TryFailure, 'stopped'>): DownloadFailure | null {
      // An outage is waited out, however long it takes.
      const isOutage = cause === 'server' && waitReasons.of(ref.accountId) !== null
      const streak = (!isOutage && retries.get(folder)?.streak) || NO_STREAK
      const verdict = decideRetry(cause, streak, activities.activity(ref).get().receivedBytes)
      retries.delete(folder)
      if ('failure' in verdict) return verdict.failure
      const retry = { cause, streak: verdict.streak, isDue: verdict.delayMs === 0 }
      retries.set(folder, retry)
      if (!retry.isDue) {
        scheduler.after(verdict.delayMs, () => {
          retry.isDue = true
          onDue()
        })
      }
      return null
    },
  }
}
