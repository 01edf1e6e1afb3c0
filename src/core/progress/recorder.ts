import { overtakingConflict } from '../model/progress'
import { keyOf, type PlayableRef } from '../model/refs'
import type { HistoryEntry, Recorder } from './contract'
import { stampFrom } from './hand-off/play-stamp'
import type { ProgressTables } from './progress-tables'
import { changedHere, type ProgressRow } from './progress-row'

const SAVE_EVERY_SEC = 1
const SEND_EVERY_SEC = 15

interface ItemSync {
  send(): void
  recount(): void
  /** The listener is acting on what this device knows, which may be out of date. */
  verify(): void
  /** What was just done stands, whatever that check finds. */
  insist(): void
}

export function createRecorder(
  tables: ProgressTables,
  sync: ItemSync,
  ref: PlayableRef,
  firstDurationSec: number,
): Recorder {
  let durationSec = firstDurationSec
  let lastHeardSec: number | null = null
  let lastHeardAtMs = 0
  let savedPositionSec = -Infinity
  let unsavedSec = 0
  let unsentSec = 0

  const nowMs = () => tables.nowMs(ref.accountId)

  function hear(positionSec: number, listenedSec: number) {
    const atMs = (lastHeardAtMs = tables.stamp(ref.accountId, lastHeardSec !== null))
    tables.hear({ ref, durationSec, positionSec: Math.max(positionSec, 0), listenedSec, atMs })
  }

  /** Tells other devices that the sound has stopped. A pause is no listening, so the place gets no newer. */
  function stampAsStopped() {
    const row = tables.rowOf(ref)
    if (row.updatedAtMs !== lastHeardAtMs) return
    const atMs = stampFrom(lastHeardAtMs, false)
    tables.stampAfter(ref.accountId, atMs)
    tables.sessions.extend(ref, row.positionSec, row.positionSec, 0, atMs)
    tables.put(changedHere(row, atMs, {}), null, 'player')
  }

  function send() {
    unsentSec = 0
    sync.send()
  }

  /** The listener has chosen a third place, so both of the others go to History. */
  function withoutConflict(toSec: number): ProgressRow {
    const row = tables.rowOf(ref)
    const conflict = overtakingConflict(row)
    if (!conflict) return row
    if (conflict.here) tables.history.add(keyOf(ref), { kind: 'replaced', ...conflict.here, toSec })
    tables.put({ ...row, conflict: null }, { kind: 'elsewhere', ...conflict.there, toSec: null }, 'player')
    return tables.rowOf(ref)
  }

  function overwrite(
    change: Partial<ProgressRow> & { positionSec: number },
    entryOf: (before: ProgressRow) => HistoryEntry,
    atMs: number,
  ) {
    sync.insist()
    lastHeardSec = null
    tables.change(() => {
      const row = withoutConflict(change.positionSec)
      const changed = changedHere(row, atMs, { ...change, needsOverwrite: true, conflict: null })
      tables.put(changed, entryOf(row), 'player')
    })
    send()
  }

  return {
    started() {
      // The first sound is sent at once, so that a device which is playing the same item stops.
      unsentSec = SEND_EVERY_SEC
      sync.verify()
    },

    advanced(positionSec, listenedSec) {
      lastHeardSec = positionSec
      hear(positionSec, listenedSec)
      unsavedSec += listenedSec
      unsentSec += listenedSec
      if (unsavedSec >= SAVE_EVERY_SEC || Math.abs(positionSec - savedPositionSec) >= SAVE_EVERY_SEC) {
        unsavedSec = 0
        savedPositionSec = positionSec
        const wasDirty = tables.rowOf(ref).dirty
        tables.change()
        if (!wasDirty) sync.recount()
      }
      if (unsentSec >= SEND_EVERY_SEC) send()
    },

    moved(_fromSec, toSec) {
      sync.verify()
      tables.change(() => {
        withoutConflict(toSec)
        hear(toSec, 0)
        tables.change()
      })
      if (lastHeardSec !== null) lastHeardSec = toSec
      send()
    },

    stopped() {
      const positionSec = lastHeardSec
      if (positionSec === null) return
      lastHeardSec = null
      tables.change(() => {
        stampAsStopped()
        tables.history.add(keyOf(ref), { kind: 'paused', positionSec, toSec: null, atMs: nowMs() })
      })
      send()
    },

    ended() {
      const atMs = nowMs()
      const atEnd = { positionSec: durationSec, durationSec, finishedAtMs: atMs }
      overwrite(atEnd, () => ({ kind: 'ended', positionSec: durationSec, toSec: null, atMs }), atMs)
    },

    resized(newDurationSec) {
      durationSec = newDurationSec
    },

    restored(snapshot) {
      const atMs = nowMs()
      const toSec = snapshot.positionSec
      overwrite(snapshot, ({ positionSec }) => ({ kind: 'jumped', positionSec, toSec, atMs }), atMs)
    },
  }
}
