import { atom } from 'nanostores'
import type { Connection } from '../api/connection'
import { failureOf, isOutage } from '../api/errors'
import type { Foundation } from '../foundation'
import { oneAtATime } from '../model/turns'
import type { Table } from '../store/table'
import { createBackoff } from '../time/backoff'
import type { OutboxPart, SyncState } from './contract'

const FIRST_RETRY_MS = 1_000
const LONGEST_RETRY_MS = 10_000
const LONGEST_QUIET_SEC = 600

function askedQuietMs(error: unknown): number {
  const failure = failureOf(error)
  const tooMany = failure?.kind === 'status' && failure.status === 429
  return tooMany ? Math.min(failure.retryAfterSec ?? 0, LONGEST_QUIET_SEC) * 1000 : 0
}

export type AccountSync = ReturnType<typeof createAccountSync>

/** One account's runs: pull when asked, then push, and try again until it works. */
export function createAccountSync(
  { scheduler, log, ports }: Foundation,
  connection: Connection,
  parts: readonly OutboxPart[],
  successes: Table<{ atMs: number }>,
) {
  const { accountId } = connection
  const successId = `${accountId}/last`
  const state = atom<SyncState>({ waiting: 0, refused: 0, lastSyncedAtMs: null })
  const pullsDue = new Set<OutboxPart>()
  const backoff = createBackoff(FIRST_RETRY_MS, LONGEST_RETRY_MS)
  let cancelRetry = () => {}
  let quietUntilMs = 0
  let stopped = false

  function recount() {
    const next: SyncState = { waiting: 0, refused: 0, lastSyncedAtMs: successes.get(successId)?.atMs ?? null }
    for (const part of parts) {
      const { waiting, refused } = part.count(accountId)
      next.waiting += waiting
      next.refused += refused
    }
    if (JSON.stringify(next) !== JSON.stringify(state.get())) state.set(next)
  }

  /** A list that the server cannot give does not hold back what waits to be sent. */
  async function runPart(part: OutboxPart): Promise<unknown[]> {
    const errors: unknown[] = []
    if (pullsDue.delete(part)) {
      await part.pull?.(connection).catch((error: unknown) => {
        pullsDue.add(part)
        errors.push(error)
      })
    }
    if (!errors.some(isOutage)) await part.push(connection).catch((error: unknown) => errors.push(error))
    return errors
  }

  const run = oneAtATime(async () => {
    cancelRetry()
    if (stopped) return
    const quietMs = quietUntilMs - ports.clock.monotonicMs()
    if (quietMs > 0) return retryIn(quietMs)
    const errors = (await Promise.all(parts.map(runPart))).flat()
    if (stopped) return
    const online = connection.status.get() === 'online'
    if (errors.length === 0) {
      backoff.reset()
      if (online) successes.set(successId, { atMs: connection.serverNowMs() })
    } else {
      if (!backoff.hasFailed()) log.note('sync', 'run failed', errors[0])
      quietUntilMs = ports.clock.monotonicMs() + Math.max(...errors.map(askedQuietMs))
      const retryMs = backoff.nextMs()
      // A connection that is down probes by itself, and its return wakes us.
      if (online) retryIn(retryMs)
    }
    recount()
  })

  function retryIn(delayMs: number) {
    cancelRetry = scheduler.after(delayMs, () => void run())
  }

  function push() {
    recount()
    return run()
  }

  for (const part of parts) {
    for (const event of part.changedElsewhere ?? []) {
      connection.onLive(event, () => {
        pullsDue.add(part)
        void run()
      })
    }
  }

  return {
    state,
    recount,
    push,
    refresh() {
      parts.forEach((part) => pullsDue.add(part))
      return push()
    },
    stop() {
      stopped = true
      cancelRetry()
    },
  }
}
