import { nextChapterSec, previousChapterSec, scrubbedToSec } from '../../model/chapters'
import { isMarkedFinished } from '../../model/progress'
import { clampPosition, isLargeJump } from '../../model/positions'
import type { JumpTarget } from '../events'
import { isPastEnd, restingSec } from '../resume-policy'
import { scrubberSpanOf } from '../scrubber-span'
import { snapshotOf, type Snapshot } from '../undo-snapshot'
import { fromEnginePlace } from '../sources/choose-source'
import { isPlayIntended, type LoadedItem, type UndoOffer } from '../state'
import type { Draft, ItemDraft } from './draft'
import { moveTo } from './load-sources'
import { recordMove, recordUnread } from './save-position'

const UNDO_OFFERED_FOR_MS = 10_000

export function withdrawUndo({ state, emit }: Draft) {
  if (state.undo) emit({ type: 'set-timer', event: 'undo-expired', delayMs: null })
  state.undo = null
}

/** A run of jumps counts as one, so Undo goes back to before the first. */
export function offerUndo(draft: ItemDraft, fromSec: number, past: Pick<UndoOffer, 'snapshots' | 'before'>) {
  const { state, item, facts, emit } = draft
  const offer = {
    ...(state.undo ?? past),
    jump: { fromSec: state.undo?.jump.fromSec ?? fromSec, toSec: item.positionSec },
  }
  const hasClearedMark = isMarkedFinished(offer.snapshots[0]?.progress)
  if (!hasClearedMark && !isLargeJump(offer.jump.fromSec, offer.jump.toSec)) return withdrawUndo(draft)
  if (!isMarkedFinished(facts.row) && !isLargeJump(fromSec, offer.jump.toSec)) return
  state.undo = offer
  emit({ type: 'set-timer', event: 'undo-expired', delayMs: UNDO_OFFERED_FOR_MS })
}

export const playerBefore = (item: LoadedItem | null): UndoOffer['before'] =>
  item && { stated: item.stated, wantedSound: isPlayIntended(item) }

/** The listener chose a place. `before` is what the player held before this item was loaded for it. */
export function jumpTo(draft: ItemDraft, toSec: number, before = playerBefore(draft.item)) {
  const { state, item, facts } = draft
  recordUnread(draft)
  // An offer that the queue has carried over from another item is not part of this run.
  if (state.undo && state.undo.snapshots.length > 1) withdrawUndo(draft)
  const fromSec = item.positionSec
  const snapshots = [snapshotOf(item.stated.ref, item.memory.place, facts)]
  recordMove(draft, toSec)
  item.isPlaceChosen = true
  moveTo(draft, toSec)
  offerUndo(draft, fromSec, { snapshots, before })
}

/** Takes back a jump within the loaded item. `snapshots` includes its own. */
export function goBackTo(draft: ItemDraft, own: Snapshot, snapshots: readonly Snapshot[]) {
  const { item, emit } = draft
  withdrawUndo(draft)
  item.meter = null
  item.memory = { ...item.memory, place: own.place }
  item.isPlaceChosen = false
  emit({ type: 'restore-snapshots', snapshots })
  moveTo(draft, restingSec(item))
}

function targetSec({ item, facts }: ItemDraft, target: JumpTarget): number | null {
  switch (target.kind) {
    case 'position':
      return Number.isNaN(target.positionSec) ? null : target.positionSec
    case 'engine-place':
      return item.loaded && fromEnginePlace(item, item.loaded, target.place)
    case 'in-span':
      return scrubbedToSec(scrubberSpanOf(item, facts.settings), target.offsetSec)
    case 'skip-back':
      return item.positionSec - facts.settings.skipBackSec
    case 'skip-forward':
      return isPastEnd(item) ? null : item.positionSec + facts.settings.skipForwardSec
    case 'previous-chapter':
      return previousChapterSec(item.real.chapters, item.positionSec)
    case 'next-chapter':
      return nextChapterSec(item.real.chapters, item.positionSec)
  }
}

export function jumpRequested(draft: ItemDraft, target: JumpTarget) {
  recordUnread(draft)
  const toSec = targetSec(draft, target)
  if (toSec !== null) jumpTo(draft, clampPosition(toSec, draft.item.real.durationSec))
}
