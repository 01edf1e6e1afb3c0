import * as v from 'valibot'
import type { HttpReply } from '../api/http'
import type { Foundation } from '../foundation'

export interface ServerClock {
  nowMs(): number
  /** Pass only replies that came from the server itself. */
  observe(reply: HttpReply): void
}

const DATE_STEP_MS = 1_000

/**
 * A Date header bounds the difference between the clocks. An estimate within the bounds stands, so
 * clocks that agree are never "corrected", and one just outside them moves no further than it must.
 */
export function nextOffsetMs(offsetMs: number, reply: HttpReply): number {
  const dateMs = Date.parse(reply.header('date') ?? '')
  const isFromCache = reply.header('age') !== null
  if (Number.isNaN(dateMs) || isFromCache || reply.answeredAtMs < reply.askedAtMs) return offsetMs
  const leastMs = dateMs - reply.answeredAtMs
  const mostMs = dateMs + DATE_STEP_MS - reply.askedAtMs
  const nearestMs = Math.min(Math.max(offsetMs, leastMs), mostMs)
  return Math.abs(nearestMs - offsetMs) > DATE_STEP_MS ? Math.round((leastMs + mostMs) / 2) : nearestMs
}

export function createServerClocks({ store, ports }: Foundation): (accountId: string) => ServerClock {
  const table = store.table('serverClocks', v.object({ offsetMs: v.number() }))
  return (accountId) => {
    const rowId = `${accountId}/clock`
    const offsetMs = () => table.get(rowId)?.offsetMs ?? 0
    return {
      nowMs: () => ports.clock.nowMs() + offsetMs(),
      observe(reply) {
        const next = nextOffsetMs(offsetMs(), reply)
        if (next !== offsetMs()) table.set(rowId, { offsetMs: next })
      },
    }
  }
}
