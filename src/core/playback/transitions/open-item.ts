import type { PlaybackFailure } from '../contract'
import { timelinesOf, toRealSec } from '../timelines'
import type { FoundItem } from '../events'
import { placeFor, withVersion } from '../file-memory'
import { conflictAnswer, isPastEnd, placeOnLoading, restingSec } from '../resume-policy'
import { snapshotOf } from '../undo-snapshot'
import { isPlayIntended, NO_RECOVERY, type LoadedItem, type PlayRequest } from '../state'
import type { Draft, ItemDraft } from './draft'
import { pause, resume, startSound } from './play-and-pause'
import { adoptVersion } from './item-changes'
import { jumpTo, playerBefore, withdrawUndo } from './jumps'
import { remember } from './save-position'

function newItem({ playable, versions, memory, speed }: FoundItem, { facts }: Draft): LoadedItem {
  const timelines = timelinesOf(playable, memory.lengths)
  const item: LoadedItem = {
    ...timelines,
    versions,
    memory: withVersion({ ...memory, place: placeOnLoading(timelines, memory, facts) }, playable),
    positionSec: 0,
    positionAtMs: facts.nowMs,
    isPlaceChosen: false,
    speed,
    intent: { kind: 'paused' },
    unconfirmedSinceMs: null,
    cue: null,
    loaded: null,
    isRouteOutdated: false,
    isSounding: false,
    hasSounded: { ever: false, sinceLoad: false, sincePlay: false },
    meter: null,
    task: null,
    recovery: NO_RECOVERY,
  }
  return { ...item, positionSec: restingSec(item) }
}

export function unload(draft: Draft) {
  const { item } = draft.state
  if (!item) return
  pause({ ...draft, item })
  draft.state.item = null
  draft.emit({ type: 'detach-item' })
}

export function close(draft: Draft) {
  unload(draft)
  withdrawUndo(draft)
  Object.assign(draft.state, { opening: null, question: null, failure: null })
  draft.emit({ type: 'unload-audio' })
}

function load(draft: Draft, found: FoundItem, byQueue: boolean): ItemDraft {
  const { state, facts, emit } = draft
  unload(draft)
  const item = (state.item = newItem(found, draft))
  const snapshot = snapshotOf(item.stated.ref, item.memory.place, facts)
  if (byQueue && state.undo) state.undo = { ...state.undo, snapshots: [...state.undo.snapshots, snapshot] }
  else withdrawUndo(draft)
  emit({ type: 'attach-item', found }, { type: 'save-last-item', playable: item.stated })
  emit({ type: 'notify', notice: { type: 'loaded', snapshot, byQueue } })
  return { ...draft, item }
}

export function itemRestored(draft: Draft, found: FoundItem, wantsSound: boolean) {
  const loaded = load(draft, found, false)
  if (wantsSound) startSound(loaded, 'screen')
}

/** A place is only worth choosing if there can be sound there. */
function reasonToRefuse(
  item: LoadedItem,
  { fromSec }: PlayRequest,
  { facts }: Draft,
): PlaybackFailure | null {
  if (fromSec === undefined) return null
  if (!facts.isOnline && !item.versions.download && !item.isSounding) return { kind: 'not-downloaded' }
  const isSavedPlace = placeFor(item.memory, fromSec) === item.memory.place
  return !isSavedPlace && isPastEnd(item, toRealSec(item, fromSec)) ? { kind: 'ends-before-place' } : null
}

/** What is playing goes on until the next item is ready to start. `found` is null for the loaded item. */
export function play(draft: Draft, request: PlayRequest, found: FoundItem | null) {
  const { state, facts } = draft
  const { ref, by, fromSec } = request
  const target = found ? newItem(found, draft) : state.item
  if (!target) return
  const refusal = reasonToRefuse(target, request, draft)
  if (facts.isPlayingElsewhere && !refusal) {
    Object.assign(state, { opening: request, question: null, failure: null })
    return draft.emit({ type: 'take-over', request, playable: target.stated })
  }
  const mustAsk = fromSec === undefined && conflictAnswer(by, facts) === 'ask'
  state.opening = null
  state.failure = refusal && { ref, cause: refusal }
  state.question = mustAsk ? target.stated : null
  if (refusal || mustAsk) return

  const before = playerBefore(state.item)
  const loaded = found ? load(draft, found, by === 'queue') : { ...draft, item: target }
  const { item } = loaded
  adoptVersion(loaded)
  remember(loaded)
  if (fromSec === undefined || Number.isNaN(fromSec)) return resume(loaded, by)
  const isSavedPlace = placeFor(item.memory, fromSec) === item.memory.place
  const beforeJump = isPlayIntended(item) ? undefined : snapshotOf(ref, item.memory.place, facts)
  jumpTo(loaded, isSavedPlace ? restingSec(item) : Math.max(toRealSec(item, fromSec), 0), before)
  item.isPlaceChosen = !isSavedPlace
  startSound(loaded, by)
  item.intent = { kind: 'play', by, beforeJump }
}
