import { overtakingConflict } from '../model/progress'
import { keyOf, type PlayableRef } from '../model/refs'
import type { HistoryEntry, Recorder } from './contract'
import { stampFrom } from './hand-off/play-stamp'
import type { ProgressTables } from './progress-tables'
import { changedHere, type ProgressRow } from './progress-row'
import { roundedSec } from './sessions'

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

const isNewerOnServer = ({ seen, sent }: ProgressRow, thanMs: number) =>
  (seen?.updatedAtMs ?? 0) > thanMs || sent.some(({ atMs }) => atMs > thanMs)

export function createRecorder(
  tables: ProgressTables,
  sync: ItemSync,
  ref: PlayableRef,
  firstDurationSec: number,
): Recorder {
  let durationSec = firstDurationSec
  let statedSec = firstDurationSec
  let lastHeardSec: number | null = null
  let lastHeardAtMs = 0
  let savedPositionSec = -Infinity
  let unsavedSec = 0
  let unsentSec = 0

  const nowMs = () => tables.nowMs(ref.accountId)

  function hear(positionSec: number, listenedSec: number) {
    const atMs = (lastHeardAtMs = tables.stamp(ref.accountId, lastHeardSec !== null))
    tables.hear({ ref, durationSec, statedSec, positionSec: Math.max(positionSec, 0), listenedSec, atMs })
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

    moved(toSec) {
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

    interrupted() {
      lastHeardSec = null
    },

    ended() {
      const atMs = nowMs()
      const atEnd = { positionSec: roundedSec(durationSec), durationSec, finishedAtMs: atMs }
      sync.insist()
      overwrite(atEnd, () => ({ kind: 'ended', positionSec: durationSec, toSec: null, atMs }), atMs)
    },

    resized(newDurationSec, newStatedSec) {
      durationSec = newDurationSec
      statedSec = newStatedSec
    },

    restored({ updatedAtMs, ...place }) {
      const atMs = nowMs()
      const toSec = roundedSec(place.positionSec)
      // What the server never learned of leaves no trace, so another device's listening since then still stands.
      const isTraceless = updatedAtMs !== null && !isNewerOnServer(tables.rowOf(ref), updatedAtMs)
      if (!isTraceless) sync.insist()
      const datedMs = isTraceless ? stampFrom(updatedAtMs + 1, false) : atMs
      overwrite(
        { ...place, positionSec: toSec },
        ({ positionSec }) => ({ kind: 'jumped', positionSec, toSec, atMs }),
        datedMs,
      )
    },
  }
}
