import type { AccountScope } from '../accounts/account-scope'
import { failureOf, hasStatus, type ServerFailure } from '../api/errors'
import { createBackoff } from '../time/backoff'
import type { ListedChange, UnsentChange } from './contract'

const FIRST_RETRY_MS = 30_000
const LONGEST_RETRY_MS = 3_600_000

export const isRefusal = (error: unknown) => hasStatus(error, 400, 403, 404, 413, 422)

/** Any other failure would meet the next change too. */
const concernsOneChange = (error: unknown) => failureOf(error)?.kind === 'status' && !hasStatus(error, 429)

/**
 * The one rule for sending. A change that the server refuses is kept and blocks no other. It goes again when it is
 * edited, after `allowRetries`, and by itself at growing intervals.
 */
export function createOutbox({ connection, scheduler }: AccountScope, onRetryDue: () => void) {
  const answers = new Map<string, Pick<ListedChange, 'isRefused'> & { failure: ServerFailure | null }>()
  const heldVersions = new Map<string, string>()
  const backoff = createBackoff(FIRST_RETRY_MS, LONGEST_RETRY_MS)
  let cancelRetry: (() => void) | null = null

  function allowRetries() {
    heldVersions.clear()
    cancelRetry?.()
    cancelRetry = null
  }

  function hold({ id, version }: UnsentChange) {
    heldVersions.set(id, version)
    cancelRetry ??= scheduler.after(backoff.nextMs(), () => {
      allowRetries()
      onRetryDue()
    })
  }

  /** Resolves with the error if the change should be tried again soon. */
  async function send(change: UnsentChange): Promise<unknown> {
    try {
      await change.send(connection)
      answers.delete(change.id)
    } catch (error) {
      if (!concernsOneChange(error)) throw error
      answers.set(change.id, { failure: failureOf(error), isRefused: isRefusal(error) })
      if (!isRefusal(error)) return error
      hold(change)
    }
    return undefined
  }

  return {
    allowRetries,

    /** Rejects at once when the connection is lost. Otherwise it gives the server's errors. */
    async sendAll(changes: UnsentChange[]): Promise<unknown[]> {
      const errors: unknown[] = []
      for (const change of changes) {
        if (heldVersions.get(change.id) !== change.version) errors.push(await send(change))
      }
      return errors.filter((error) => error !== undefined)
    },

    /** Takes all of the account's changes, and forgets the answers to any others. */
    list(changes: UnsentChange[]): ListedChange[] {
      const ids = new Set(changes.map(({ id }) => id))
      for (const id of answers.keys()) {
        if (ids.has(id)) continue
        answers.delete(id)
        heldVersions.delete(id)
      }
      if (answers.size === 0) {
        allowRetries()
        backoff.reset()
      }
      return changes.map(({ id, subject }) => ({
        id,
        subject,
        failure: null,
        isRefused: false,
        ...answers.get(id),
      }))
    },
  }
}
