import { keyOf, type PlayableRef } from '../model/refs'
import { isLargeJump } from '../model/timeline'
import type { HistoryKind, Recorder } from './contract'
import type { Ledger } from './ledger'
import { changedHere } from './progress-row'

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
  durationSec: number,
): Recorder {
  let lastHeardSec: number | null = null
  let savedPositionSec = -Infinity
  let unsavedSec = 0
  let unsentSec = 0

  const nowMs = () => ledger.nowMs(ref.accountId)

  function hear(positionSec: number, listenedSec: number) {
    const withinItem = Math.max(0, Math.min(positionSec, durationSec || Infinity))
    ledger.hear({ ref, durationSec, positionSec: withinItem, listenedSec, atMs: nowMs() })
  }

  function remember(kind: HistoryKind, positionSec: number, toSec: number | null = null) {
    ledger.history.add(keyOf(ref), { kind, positionSec, toSec, atMs: nowMs() })
  }

  function send() {
    unsentSec = 0
    outbox.send()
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

    moved(fromSec, toSec) {
      outbox.verify()
      ledger.change(() => {
        const row = ledger.rowOf(ref)
        if (isLargeJump(fromSec, toSec)) remember('jumped', fromSec, toSec)
        if (row.conflict?.newer === 'there') {
          const { here, there } = row.conflict
          const entry = { kind: 'elsewhere', ...there, toSec: null } as const
          if (here) ledger.history.add(keyOf(ref), { kind: 'replaced', ...here, toSec })
          ledger.put({ ...row, conflict: null }, entry)
        }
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
      ledger.change(() => remember('paused', positionSec))
      send()
    },

    ended() {
      outbox.insist()
      lastHeardSec = null
      ledger.change(() => {
        const row = ledger.rowOf(ref)
        const atMs = nowMs()
        const atEnd = { positionSec: durationSec, durationSec, finishedAtMs: atMs }
        if (row.conflict?.newer === 'there') {
          ledger.history.add(keyOf(ref), { kind: 'elsewhere', ...row.conflict.there, toSec: null })
        }
        ledger.put(changedHere(row, atMs, { ...atEnd, needsOverwrite: true, conflict: null }))
        remember('finished', durationSec)
      })
      send()
    },
  }
}
