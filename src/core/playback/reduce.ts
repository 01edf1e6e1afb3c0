import type { Effect, Facts, PlaybackEvent } from './events'
import { holds, type PlaybackState } from './state'
import type { Draft, ItemDraft } from './transitions/draft'
import { engineReported } from './transitions/engine-reports'
import { lendEngine, pause } from './transitions/play-and-pause'
import { itemConfirmed, itemDescribed, progressChanged } from './transitions/item-changes'
import { jumpRequested, withdrawUndo } from './transitions/jumps'
import { networkChanged, sourcesOpened } from './transitions/load-sources'
import { close, itemRestored, play } from './transitions/open-item'
import { recordUnread } from './transitions/save-position'
import { recoverFrom, serverReturned, sourcesChecked, sourcesUnavailable } from './transitions/recovery'
import { undo } from './transitions/undo'

/** Every rule of playback. It reads no clock and calls no port: it is told the facts, and asks for effects. */
export function reduce(before: PlaybackState, event: PlaybackEvent, facts: Facts): [PlaybackState, Effect[]] {
  const state = { ...before, item: before.item && { ...before.item } }
  const effects: Effect[] = []
  if (isListenersCommand(event)) state.commands++
  applyToPlayer({ state, facts, emit: (...more) => effects.push(...more) }, event)
  return [state, effects]
}

function isListenersCommand(event: PlaybackEvent): boolean {
  if (event.type === 'play-requested') return event.request.by !== 'queue'
  return event.type.endsWith('-requested') || event.type === 'closed'
}

function applyToPlayer(draft: Draft, event: PlaybackEvent) {
  const { state, emit } = draft
  switch (event.type) {
    case 'play-requested':
      if (holds(state.item, event.request.ref)) return play(draft, event.request, null)
      state.opening = event.request
      return emit({ type: 'find-item', request: event.request })
    case 'item-found':
      if (state.opening !== event.request) return
      return play(draft, event.request, holds(state.item, event.request.ref) ? null : event.found)
    case 'item-not-found':
      if (state.opening !== event.request) return
      state.opening = null
      state.failure = { ref: event.request.ref, cause: event.cause }
      return
    case 'item-restored':
      return itemRestored(draft, event.found, event.wantsSound)
    case 'opening-cancelled':
      state.opening = null
      return
    case 'question-dismissed':
      state.question = null
      return
    case 'undo-requested':
      return undo(draft)
    case 'undo-expired':
      return withdrawUndo(draft)
    case 'closed':
      return close(draft)
    default:
      if (state.item) applyToItem({ ...draft, item: state.item }, event)
  }
}

function applyToItem(draft: ItemDraft, event: PlaybackEvent) {
  const { item, emit } = draft
  switch (event.type) {
    case 'pause-requested':
      return pause(draft, event.atSec)
    case 'engine-lent':
      return lendEngine(draft)
    case 'jump-requested':
      return jumpRequested(draft, event.target)
    case 'speed-changed':
      recordUnread(draft)
      item.speed = event.speed
      return emit({ type: 'set-rate', speed: event.speed })
    case 'item-described':
      return itemDescribed(draft, event.versions)
    case 'item-confirmed':
      return itemConfirmed(draft)
    case 'progress-changed':
      return progressChanged(draft, event.before)
    case 'engine-reported':
      return engineReported(draft, event.report)
    case 'silence-lasted':
      return recoverFrom(draft, 'stalled')
    case 'sources-opened':
      return sourcesOpened(draft, event.sources)
    case 'network-changed':
      return networkChanged(draft, event.harmless)
    case 'sources-checked':
      return sourcesChecked(draft)
    case 'sources-unavailable':
      return sourcesUnavailable(draft, event.cause, event.mayPass)
    case 'server-returned':
      return serverReturned(draft)
    case 'route-changed':
      item.isRouteOutdated = true
  }
}
