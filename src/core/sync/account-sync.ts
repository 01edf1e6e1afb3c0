import { atom } from 'nanostores'
import type { Connection } from '../api/connection'
import type { Foundation } from '../foundation'
import { oneAtATime } from '../model/turns'
import type { Table } from '../store/table'
import type { OutboxPart, SyncState } from './contract'

const FIRST_RETRY_MS = 1_000
const LONGEST_RETRY_MS = 10_000

export type AccountSync = ReturnType<typeof createAccountSync>

/** One account's runs: pull when asked, then push, and try again until it works. */
export function createAccountSync(
  { scheduler, log }: Foundation,
  connection: Connection,
  parts: readonly OutboxPart[],
  successes: Table<{ atMs: number }>,
) {
  const { accountId } = connection
  const successId = `${accountId}/last`
  const state = atom<SyncState>({ waiting: 0, refused: 0, lastSyncedAtMs: null })
  const pullsDue = new Set<OutboxPart>()
  let retryMs = FIRST_RETRY_MS
  let cancelRetry = () => {}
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

  async function runPart(part: OutboxPart): Promise<boolean> {
    const pulling = pullsDue.delete(part)
    try {
      if (pulling) await part.pull?.(connection)
      await part.push(connection)
      return true
    } catch (error) {
      if (pulling) pullsDue.add(part)
      if (retryMs === FIRST_RETRY_MS) log.note('sync', 'run failed', error)
      return false
    }
  }

  const run = oneAtATime(async () => {
    cancelRetry()
    if (stopped) return
    const worked = (await Promise.all(parts.map(runPart))).every(Boolean)
    if (stopped) return
    const online = connection.status.get() === 'online'
    if (worked) {
      retryMs = FIRST_RETRY_MS
      if (online) successes.set(successId, { atMs: connection.serverNowMs() })
    } else {
      // A connection that is down probes by itself, and its return wakes us.
      if (online) cancelRetry = scheduler.after(retryMs, () => void run())
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS)
    }
    recount()
  })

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
