import { atom, computed } from 'nanostores'
import type { AccountScope } from '../accounts/account-scope'
import { failureOf, isOutage } from '../api/errors'
import type { Foundation } from '../foundation'
import { oneAtATime } from '../async/one-at-a-time'
import type { Table } from '../store/table'
import { createBackoff } from '../time/backoff'
import type { LastRun, ListedChange, SyncPart, SyncState } from './contract'
import type { ItemNames } from './item-names'
import { createOutbox } from './outbox'

const FIRST_RETRY_MS = 1_000
const LONGEST_RETRY_MS = 10_000
const LONGEST_QUIET_SEC = 600

function askedQuietMs(error: unknown): number {
  const failure = failureOf(error)
  const tooMany = failure?.kind === 'status' && failure.status === 429
  return tooMany ? Math.min(failure.retryAfterSec ?? 0, LONGEST_QUIET_SEC) * 1000 : 0
}

interface Shared {
  parts: readonly SyncPart[]
  successes: Table<{ atMs: number }>
  itemNames: ItemNames
}

/** One account's runs: pull when asked, then send, and try again until it works. */
export function createAccountSync({ log, ports }: Foundation, scope: AccountScope, shared: Shared) {
  const { accountId, connection, scheduler, signal } = scope
  const { parts, successes, itemNames } = shared
  const successId = `${accountId}/last`
  const changes = atom<readonly ListedChange[]>([])
  const lastRun = atom<LastRun>({ outcome: 'none' })
  const outbox = createOutbox(scope, () => void run())
  const pullsDue = new Set<SyncPart>()
  const backoff = createBackoff(FIRST_RETRY_MS, LONGEST_RETRY_MS)
  const unsent = () => parts.flatMap((part) => part.unsent(accountId))
  let cancelRetry = () => {}
  let quietUntilMs = 0

  function recount() {
    const listed = outbox.list(unsent())
    if (JSON.stringify(listed) === JSON.stringify(changes.get())) return
    for (const { subject } of listed) if ('ref' in subject) itemNames.save(subject.ref)
    changes.set(listed)
  }

  /** Gives its errors. A list that the server cannot give does not hold back what waits to be sent. */
  async function runPart(part: SyncPart): Promise<unknown[]> {
    const errors: unknown[] = []
    if (pullsDue.delete(part)) {
      await part.pull?.(connection).catch((error: unknown) => {
        pullsDue.add(part)
        errors.push(error)
      })
    }
    if (errors.some(isOutage)) return errors
    try {
      errors.push(...(await outbox.sendAll(part.unsent(accountId))))
      await part.afterSending?.(connection)
    } catch (error) {
      errors.push(error)
    }
    return errors
  }

  const run = oneAtATime(async () => {
    cancelRetry()
    if (signal.aborted) return
    const quietMs = quietUntilMs - ports.clock.monotonicMs()
    if (quietMs > 0) return retryIn(quietMs)
    const errors = (await Promise.all(parts.map(runPart))).flat()
    if (signal.aborted) return
    if (errors.length === 0) succeed()
    else fail(errors)
    recount()
  })

  function succeed() {
    backoff.reset()
    if (connection.status.get() !== 'online') return
    successes.set(successId, { atMs: connection.serverNowMs() })
    lastRun.set({ outcome: 'succeeded' })
  }

  function fail(errors: unknown[]) {
    if (!backoff.hasFailed()) log.note('sync', 'run failed', errors[0])
    lastRun.set({ outcome: 'failed', failure: failureOf(errors[0]) })
    quietUntilMs = ports.clock.monotonicMs() + Math.max(...errors.map(askedQuietMs))
    const retryMs = backoff.nextMs()
    // A connection that is down probes by itself, and its return wakes us.
    if (connection.status.get() === 'online') retryIn(retryMs)
  }

  function retryIn(delayMs: number) {
    cancelRetry = scheduler.after(delayMs, () => void run())
  }

  function push() {
    recount()
    return run()
  }

  function pull(dueParts: readonly SyncPart[]) {
    for (const part of dueParts) pullsDue.add(part)
    return push()
  }

  for (const part of parts) {
    for (const event of part.changedElsewhere ?? [])
      connection.onLive(event, (payload) => (part.concerns?.(event, payload) ?? true) && void pull([part]))
  }
  recount()
  connection.probeOftenWhile(computed(changes, (listed) => listed.some(({ isRefused }) => !isRefused)))

  return {
    changes,
    state: computed([changes, lastRun], (listed, latest): SyncState => {
      const refused = listed.filter((change) => change.isRefused).length
      const lastSyncedAtMs = successes.get(successId)?.atMs ?? null
      return { waiting: listed.length - refused, refused, lastSyncedAtMs, lastRun: latest }
    }),
    recount,
    push,
    allowRetries: outbox.allowRetries,
    refresh() {
      outbox.allowRetries()
      return pull(parts)
    },
    discard(changeId: string) {
      unsent()
        .find(({ id }) => id === changeId)
        ?.discard()
      void pull(parts)
    },
  }
}
