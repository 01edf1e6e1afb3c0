import { overtakingConflict } from '../model/progress'
import { keyOf, type PlayableRef } from '../model/refs'
import type { HistoryEntry, Recorder } from './contract'
import type { Ledger } from './ledger'
import { changedHere, type ProgressRow } from './progress-row'

const SAVE_EVERY_SEC = 1
const SEND_EVERY_SEC = 15

interface Outbox {
  send(): void
  recount(): void
  /** The listener is acting on what this device knows, which may be out of date. */
  verify(): void
  /** What was just done stands, whatever that check finds. */
  insist(): void
}

export function createRecorder(
  ledger: Ledger,
  outbox: Outbox,
  ref: PlayableRef,
  firstDurationSec: number,
): Recorder {
  let durationSec = firstDurationSec
  let lastHeardSec: number | null = null
  let savedPositionSec = -Infinity
  let unsavedSec = 0
  let unsentSec = 0

  const nowMs = () => ledger.nowMs(ref.accountId)

  function hear(positionSec: number, listenedSec: number) {
    ledger.hear({ ref, durationSec, positionSec: Math.max(positionSec, 0), listenedSec, atMs: nowMs() })
  }

  function send() {
    unsentSec = 0
    outbox.send()
  }

  /** The listener has chosen a third place, so both of the others go to History. */
  function withoutConflict(toSec: number): ProgressRow {
    const row = ledger.rowOf(ref)
    const conflict = overtakingConflict(row)
    if (!conflict) return row
    if (conflict.here) ledger.history.add(keyOf(ref), { kind: 'replaced', ...conflict.here, toSec })
    ledger.put({ ...row, conflict: null }, { kind: 'elsewhere', ...conflict.there, toSec: null }, 'player')
    return ledger.rowOf(ref)
  }

  function overwrite(
    change: Partial<ProgressRow> & { positionSec: number },
    entryOf: (before: ProgressRow) => HistoryEntry,
    atMs: number,
  ) {
    outbox.insist()
    lastHeardSec = null
    ledger.change(() => {
      const row = withoutConflict(change.positionSec)
      const changed = changedHere(row, atMs, { ...change, needsOverwrite: true, conflict: null })
      ledger.put(changed, entryOf(row), 'player')
    })
    send()
  }

  return {
    started: outbox.verify,

    advanced(positionSec, listenedSec) {
      hear(positionSec, listenedSec)
      lastHeardSec = positionSec
      unsavedSec += listenedSec
      unsentSec += listenedSec
      if (unsavedSec >= SAVE_EVERY_SEC || Math.abs(positionSec - savedPositionSec) >= SAVE_EVERY_SEC) {
        unsavedSec = 0
        savedPositionSec = positionSec
        const wasDirty = ledger.rowOf(ref).dirty
        ledger.change()
        if (!wasDirty) outbox.recount()
      }
      if (unsentSec >= SEND_EVERY_SEC) send()
    },

    moved(_fromSec, toSec) {
      outbox.verify()
      ledger.change(() => {
        withoutConflict(toSec)
        hear(toSec, 0)
        ledger.change()
      })
      if (lastHeardSec !== null) lastHeardSec = toSec
      send()
    },

    stopped() {
      const positionSec = lastHeardSec
      if (positionSec === null) return
      lastHeardSec = null
      ledger.change(() =>
        ledger.history.add(keyOf(ref), { kind: 'paused', positionSec, toSec: null, atMs: nowMs() }),
      )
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
