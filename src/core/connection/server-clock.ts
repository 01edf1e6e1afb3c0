import * as v from 'valibot'
import type { HttpReply } from '../api/http'
import type { Foundation } from '../foundation'

export interface ServerClock {
  nowMs(): number
  /** Pass only replies that came from the server itself. */
  observe(reply: HttpReply): void
}

const DATE_STEP_MS = 1_000
// A busy server renews its cached Date a little late.
const DATE_LAG_MS = 500

/**
 * A Date header bounds the difference between the clocks. The highest lower bound is kept, since a
 * position stamped in the server's future would block later ones. It drops only when a clock is reset.
 */
function nextOffsetMs(offsetMs: number | undefined, reply: HttpReply): number | undefined {
  const dateMs = Date.parse(reply.header('date') ?? '')
  const isFromCache = reply.header('age') !== null
  if (Number.isNaN(dateMs) || isFromCache || reply.answeredAtMs < reply.askedAtMs) return offsetMs
  const leastMs = dateMs - reply.answeredAtMs
  const mostMs = dateMs + DATE_STEP_MS - reply.askedAtMs
  return offsetMs === undefined || offsetMs > mostMs + DATE_LAG_MS ? leastMs : Math.max(offsetMs, leastMs)
}

export function createServerClocks({ store, ports }: Foundation): (accountId: string) => ServerClock {
  const table = store.table('serverClocks', v.object({ offsetMs: v.number() }))
  return (accountId) => {
    const rowId = `${accountId}/clock`
    const offsetMs = () => table.get(rowId)?.offsetMs
    return {
      nowMs: () => ports.clock.nowMs() + (offsetMs() ?? 0),
      observe(reply) {
        const next = nextOffsetMs(offsetMs(), reply)
        if (next !== undefined && next !== offsetMs()) table.set(rowId, { offsetMs: next })
      },
    }
  }
}
