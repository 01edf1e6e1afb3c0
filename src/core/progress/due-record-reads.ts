import type { Connection } from '../api/connection'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import type { Ports } from '../ports'

/** While an item plays, its record is read more often than this. */
const STILL_FRESH_MS = 20_000
const CLOSING_MS = 500

/** Which single records are due to be read, and when there is no time left to read one. */
export function createDueRecordReads(
  { clock, device }: Ports,
  pullOne: (connection: Connection, ref: PlayableRef) => Promise<void>,
) {
  const due = new Map<string, PlayableRef>()
  let latest = { key: '', atMs: 0 }
  let leftAtMs = -Infinity
  device.inForeground.listen((inForeground) => (leftAtMs = inForeground ? -Infinity : clock.monotonicMs()))

  return {
    request: (ref: PlayableRef) => void due.set(keyOf(ref), refOf(ref)),
    dueFor: (accountId: string) => [...due.values()].filter((ref) => ref.accountId === accountId),

    async run(connection: Connection, ref: PlayableRef) {
      due.delete(keyOf(ref))
      await pullOne(connection, ref)
      latest = { key: keyOf(ref), atMs: clock.monotonicMs() }
    },

    /** A window that is closing can start one more request, but will never see a reply. */
    isLastChance(ref: PlayableRef): boolean {
      const nowMs = clock.monotonicMs()
      const isFresh = latest.key === keyOf(ref) && nowMs - latest.atMs < STILL_FRESH_MS
      return isFresh && nowMs - leftAtMs < CLOSING_MS && !due.has(keyOf(ref))
    },
  }
}
