import { atom } from 'nanostores'
import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import { isMarkedFinished, overtakingConflict, statusOf, type Place } from '../model/progress'
import { startAfterHearing } from '../model/listening-dates'
import { keyOf, type PlayableRef } from '../model/refs'
import { createEmitter } from '../async/emitter'
import { isLargeJump } from '../model/positions'
import type { HistoryEntry, Origin, PlaceChange } from './contract'
import { sessionFinishesFromSec } from './finish-rules'
import { stampFrom } from './hand-off/play-stamp'
import { openHistory } from './history'
import { blankRow, changedHere, progressRowSchema, type ProgressRow } from './progress-row'
import { openSessions, roundedSec } from './sessions'

/** A stamp may lead the clock by this much. Beyond it, the clock has been set back. */
const MOST_LEAD_MS = 1000
/** Listening on for this long is a choice as well. */
const CHOSEN_AFTER_SEC = 60
const UNSENT_FLAGS = ['dirty', 'hiddenUnsent'] as const

interface Heard {
  ref: PlayableRef
  durationSec: number
  statedSec: number
  positionSec: number
  listenedSec: number
  atMs: number
}

function movesPlace(before: ProgressRow | undefined, after: ProgressRow): boolean {
  return (
    (before?.positionSec ?? 0) !== after.positionSec ||
    (before?.finishedAtMs ?? null) !== after.finishedAtMs ||
    (overtakingConflict(after) !== null && overtakingConflict(before) === null)
  )
}

/** Whatever the player does, a mark that it clears and a place that it leaves far behind stay in History. */
function entryForLeaving(row: ProgressRow, to: Place): HistoryEntry | null {
  const move = { positionSec: row.positionSec, toSec: to.positionSec, atMs: to.atMs }
  if (isMarkedFinished(row)) return { kind: 'reopened', ...move }
  return isLargeJump(row.positionSec, to.positionSec) ? { kind: 'jumped', ...move } : null
}

function overwriteFromSec(row: ProgressRow, { positionSec, statedSec }: Heard): number | null {
  const fromSec = sessionFinishesFromSec(statedSec)
  return positionSec > fromSec ? Math.min(fromSec, row.overwriteFromSec ?? Infinity) : row.overwriteFromSec
}

export type ProgressTables = ReturnType<typeof openProgressTables>

/** The tables of progress, and the single path by which they change. */
export function openProgressTables(base: Foundation, accounts: Accounts) {
  const { store } = base
  const rows = store.table('progress', progressRowSchema)
  const history = openHistory(store)
  const sessions = openSessions(base, accounts)
  const listVersion = atom(0)
  const unsentKeys = new Set(rows.flagged(...UNSENT_FLAGS).map(keyOf))
  const placeChanges = createEmitter<PlaceChange>()
  const unreported: PlaceChange[] = []
  let depth = 0
  let unsaved: Heard | null = null
  let lastChangedKey: string | null = null
  let listsChanged = false
  let lastStampMs = 0

  function transaction(change: () => void) {
    depth++
    try {
      store.transaction(change)
    } finally {
      depth--
    }
    if (depth > 0) return
    unreported.splice(0).forEach(placeChanges.emit)
    if (!listsChanged) return
    listsChanged = false
    listVersion.set(listVersion.get() + 1)
  }

  function put(row: ProgressRow, entry: HistoryEntry | null = null, origin: Origin = 'outside') {
    const key = keyOf(row)
    const before = rows.get(key)
    const reordered = row.updatedAtMs !== before?.updatedAtMs && key !== lastChangedKey
    if (reordered) lastChangedKey = key
    listsChanged ||= reordered || statusOf(before) !== statusOf(row) || before?.hidden !== row.hidden
    // A record that the server has lost no longer counts among a show's played episodes.
    listsChanged ||= Boolean(before?.seen) !== Boolean(row.seen) && !row.dirty && !before?.dirty
    if (UNSENT_FLAGS.some((flag) => row[flag])) unsentKeys.add(key)
    else unsentKeys.delete(key)
    rows.set(key, row)
    if (movesPlace(before, row)) unreported.push({ before, after: row, origin })
    if (entry) history.add(key, entry)
  }

  const rowOf = (ref: PlayableRef) => rows.get(keyOf(ref)) ?? blankRow(ref)

  const clockMs = (accountId: string) => Math.round(accounts.connection(accountId).serverNowMs())

  /** Never the same twice running, because the server lets a tie go to whichever write arrives last. */
  function nowMs(accountId: string) {
    const atMs = clockMs(accountId)
    const clockHasMoved = atMs > lastStampMs || atMs < lastStampMs - MOST_LEAD_MS
    return (lastStampMs = clockHasMoved ? atMs : lastStampMs + 1)
  }

  function saveHeard() {
    const heard = unsaved
    unsaved = null
    if (!heard) return
    const { ref, durationSec, listenedSec, atMs } = heard
    const positionSec = roundedSec(heard.positionSec)
    const row = rowOf(ref)
    sessions.closeIfResized(heard.statedSec)
    sessions.extend(ref, row.positionSec, positionSec, listenedSec, atMs)
    const here = { positionSec, atMs }
    const overtaking = overtakingConflict(row)
    if (overtaking?.here) return put({ ...row, conflict: { ...overtaking, here } }, null, 'player')
    const ignoredSec = (row.conflict?.ignoredSec ?? 0) + listenedSec
    const isOpen = !overtaking && ignoredSec < CHOSEN_AFTER_SEC
    const conflict = row.conflict && isOpen ? { ...row.conflict, here, ignoredSec } : null
    const moved = changedHere(row, atMs, {
      positionSec,
      durationSec,
      startedAtMs: startAfterHearing(row, here),
      finishedAtMs: null,
      hidden: false,
      // A session clears a mark only if its place differs from the server's, and is not near the end.
      needsOverwrite: row.needsOverwrite || isMarkedFinished(row),
      overwriteFromSec: overwriteFromSec(row, heard),
      conflict,
    })
    put(moved, entryForLeaving(row, here), 'player')
  }

  /** Every change first saves what was heard before it, so that a late save cannot undo it. */
  function change(apply: () => void = () => {}) {
    transaction(() => {
      saveHeard()
      apply()
    })
  }

  return {
    rows,
    history,
    sessions,
    listVersion,
    onPlaceChanged: placeChanges.listen,
    rowOf,
    change,
    /** Only inside `change`. */
    put,
    nowMs,
    /** The time for a place, which also tells other devices whether the sound goes on. */
    stamp: (accountId: string, isPlaying: boolean) => (lastStampMs = stampFrom(nowMs(accountId), isPlaying)),
    /** Makes later stamps follow one from a device that reads the server's clock a little differently. */
    stampAfter(accountId: string, atMs: number) {
      if (atMs - clockMs(accountId) < MOST_LEAD_MS) lastStampMs = Math.max(lastStampMs, atMs)
    },
    unsentRows: (accountId: string) =>
      [...unsentKeys].flatMap((key) => rows.get(key) ?? []).filter((row) => row.accountId === accountId),
    /** Held in memory until the next `change`. */
    hear(heard: Heard) {
      if (unsaved && keyOf(unsaved.ref) !== keyOf(heard.ref)) change()
      unsaved = { ...heard, listenedSec: heard.listenedSec + (unsaved?.listenedSec ?? 0) }
    },
  }
}
