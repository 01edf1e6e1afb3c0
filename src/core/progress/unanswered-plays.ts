import { keyOf, type PlayableRef } from '../model/refs'
import type { ProgressTables } from './progress-tables'

/** A Play or seek that the server has not answered for by then counts as the listener's newest place. */
const ANSWER_WITHIN_MS = 45_000

/** Plays and seeks made before the server has said whether another device has gone further. */
export function createUnansweredPlays(tables: ProgressTables) {
  const plays = new Map<string, { sinceMs: number; askedAtMs: number }>()

  /** When the row last changed before such a play. */
  function uninformedSinceMs(ref: PlayableRef): number | undefined {
    const play = plays.get(keyOf(ref))
    return play && tables.nowMs(ref.accountId) - play.askedAtMs < ANSWER_WITHIN_MS ? play.sinceMs : undefined
  }

  return {
    uninformedSinceMs,
    add(ref: PlayableRef) {
      const sinceMs = tables.rowOf(ref).updatedAtMs
      if (uninformedSinceMs(ref) !== undefined) return
      plays.set(keyOf(ref), { sinceMs, askedAtMs: tables.nowMs(ref.accountId) })
    },
    remove: (ref: PlayableRef) => void plays.delete(keyOf(ref)),
  }
}
