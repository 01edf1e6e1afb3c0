import type { PlaybackFailure } from '../contract'
import { conflictAnswer, isPlaceMissing, resumeSec } from '../resume-policy'
import { isPlayIntended, NO_RECOVERY, type PlayRequest } from '../state'
import type { ItemDraft } from './draft'
import { cancelTask, moveTo, reload, watchForSilence } from './load-sources'
import { recordHeard, recordUnread, remember, setPosition } from './save-position'

/** Stops wanting sound, without a word to the engine or the recorder. */
export function halt(draft: ItemDraft) {
  const { item, facts, emit } = draft
  cancelTask(draft)
  item.intent = { kind: 'paused' }
  item.isSounding = false
  item.meter = null
  item.unconfirmedSinceMs = facts.nowMs
  item.recovery = { ...item.recovery, outageSinceMs: null }
  emit({ type: 'set-timer', event: 'silence-lasted', delayMs: null })
}

/** `atSec` is a place that playback has only just passed. */
export function pause(draft: ItemDraft, atSec?: number) {
  if (!isPlayIntended(draft.item)) return
  recordUnread(draft)
  halt(draft)
  draft.emit({ type: 'pause-audio' })
  if (atSec !== undefined) {
    moveTo(draft, atSec)
    recordHeard(draft, 0)
  }
  remember(draft)
  draft.emit({ type: 'record-stop' })
}

export function lendEngine(draft: ItemDraft) {
  pause(draft)
  draft.item.loaded = draft.item.cue = null
  draft.emit({ type: 'close-stream' })
}

export function fail(draft: ItemDraft, cause: PlaybackFailure) {
  const { state, item, emit } = draft
  pause(draft)
  item.intent = { kind: 'failed' }
  item.loaded = item.cue = null
  item.recovery = NO_RECOVERY
  state.failure = { ref: item.stated.ref, cause }
  emit({ type: 'log', message: `stopped at ${Math.round(item.positionSec)} s: ${cause.kind}` })
}

/** Asks for sound from the position. */
export function startSound(draft: ItemDraft, by: PlayRequest['by']) {
  const { item, facts, emit } = draft
  const wasIntended = isPlayIntended(item)
  item.intent = { kind: 'play', by }
  if (wasIntended) return
  item.unconfirmedSinceMs = facts.nowMs
  item.hasSounded = { ...item.hasSounded, sincePlay: false }
  setPosition(draft, item.positionSec)
  if (item.loaded && !isPlaceMissing(item, facts)) {
    watchForSilence(draft)
    emit({ type: 'play-audio' })
  } else reload(draft)
  emit({ type: 'record-start' })
}

/** Plays from where the resume policy says. Nobody is asked here, so a newer place is taken. */
export function resume(draft: ItemDraft, by: PlayRequest['by']) {
  const { item, facts, emit } = draft
  if (!isPlayIntended(item)) {
    moveTo(draft, resumeSec(item, facts))
    if (conflictAnswer(by, facts) !== 'none') emit({ type: 'accept-other-place' })
  }
  startSound(draft, by)
}
