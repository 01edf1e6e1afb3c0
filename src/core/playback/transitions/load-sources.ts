import { placeAt } from '../../model/positions'
import type { AudioSource } from '../../ports'
import type { PlaybackFailure } from '../contract'
import { endOfFileSec, toSavedSec } from '../timelines'
import { isPastEnd, isPlaceMissing } from '../resume-policy'
import {
  hasSameFiles,
  largestIndexBytes,
  planCovers,
  plansFor,
  toEnginePlace,
} from '../sources/choose-source'
import { isPlayIntended } from '../state'
import type { ItemDraft } from './draft'
import { recordUnread, setPosition } from './save-position'

const STALL_MS = 10_000
const SLOW_LINK_BYTES_PER_MS = 500

/** Not every engine reports its errors, so silence that lasts is taken for one. */
export function watchForSilence({ item, emit }: ItemDraft, extraMs = 0) {
  const delayMs = STALL_MS * Math.min(item.recovery.strikes + 1, 3) + extraMs
  emit({ type: 'set-timer', event: 'silence-lasted', delayMs })
}

export function cancelTask({ item, emit }: ItemDraft) {
  if (item.task) emit({ type: 'cancel-task' })
  item.task = null
}

/** Before finishing or giving up, asks whether the item is still as it was. */
export function confirmWithServer({ item, emit }: ItemDraft, failure: PlaybackFailure | null) {
  item.loaded = null
  item.meter = null
  item.task = { kind: 'confirming', failure }
  emit({ type: 'confirm-item' })
}

function plansLeft({ item, facts }: ItemDraft) {
  const plans = plansFor(item, hasSameFiles(item.stated, item.versions.download), facts)
  return plans.filter(({ delivery }) => !item.recovery.abandoned.includes(delivery))
}

function reasonForNoSource({ item, facts }: ItemDraft): PlaybackFailure {
  if (isPastEnd(item)) return { kind: 'ends-before-place' }
  const fault = item.recovery.lastFault?.fault
  if (plansFor(item, false, facts).length > 0)
    return { kind: fault === 'seek' || fault === 'misplaced' ? 'cannot-seek' : 'unplayable' }
  const { index } = placeAt(item.real.tracks, item.positionSec)
  const isLast = index === item.real.tracks.length - 1
  const nextFileSec = isLast ? null : toSavedSec(item, endOfFileSec(item.real, index))
  return { kind: 'format', fileNumber: index + 1, nextFileSec }
}

export function openSources(draft: ItemDraft) {
  const { item, facts, emit } = draft
  if (isPlaceMissing(item, facts))
    return confirmWithServer(draft, { kind: isPastEnd(item) ? 'ends-before-place' : 'audio-missing' })
  const [plan] = plansLeft(draft)
  if (!plan) return confirmWithServer(draft, reasonForNoSource(draft))
  item.task = { kind: 'opening', plan }
  emit({ type: 'open-sources', plan, stated: item.stated, real: item.real })
}

/** Lets go of what the engine holds, and loads afresh at the position if sound is wanted. */
export function reload(draft: ItemDraft) {
  recordUnread(draft)
  draft.item.loaded = null
  if (isPlayIntended(draft.item)) openSources(draft)
}

export function sourcesOpened(draft: ItemDraft, sources: AudioSource[]) {
  const { state, item, facts, emit } = draft
  if (item.task?.kind !== 'opening') return
  const { plan } = item.task
  recordUnread(draft)
  setPosition(draft, item.positionSec)
  item.task = null
  item.loaded = plan
  item.cue = ++state.lastCue
  item.isRouteOutdated = false
  item.unconfirmedSinceMs = facts.nowMs
  item.hasSounded = { ...item.hasSounded, sinceLoad: false }
  item.recovery = { ...item.recovery, delivery: plan.delivery, outageSinceMs: null }
  watchForSilence(
    draft,
    plan.delivery === 'direct' ? largestIndexBytes(item.stated) / SLOW_LINK_BYTES_PER_MS : 0,
  )
  const from = toEnginePlace(item, plan, item.positionSec)
  emit({ type: 'load-audio', cue: item.cue, sources, from, speed: item.speed, playing: true })
}

/** Unloading would end the statuses that keep a locked phone awake, so the engine is given sources with no secrets. */
export function networkChanged(draft: ItemDraft, harmless: AudioSource[]) {
  const { state, item, facts, emit } = draft
  item.cue = ++state.lastCue
  item.unconfirmedSinceMs = facts.nowMs
  const from = { index: 0, offsetSec: 0 }
  emit({
    type: 'load-audio',
    cue: item.cue,
    sources: harmless,
    from,
    speed: item.speed,
    playing: isPlayIntended(item),
  })
  item.isSounding = false
  reload(draft)
}

/** Without the server, what is buffered under an old token is all there is. */
export const needsNewRoute = ({ item, facts }: ItemDraft) => item.isRouteOutdated && facts.isOnline

/** Takes the engine to a position, and records nothing. */
export function moveTo(draft: ItemDraft, positionSec: number) {
  const { state, item, emit } = draft
  emit({ type: 'notify', notice: { type: 'placed' } })
  if (Math.abs(positionSec - item.positionSec) < 0.001) return
  item.meter = null
  setPosition(draft, positionSec)
  if (!item.loaded) return item.task?.kind === 'checking' ? undefined : reload(draft)
  if (needsNewRoute(draft) || !planCovers(item, item.loaded, positionSec)) return reload(draft)
  if (isPlayIntended(item)) watchForSilence(draft)
  item.cue = ++state.lastCue
  emit({ type: 'seek-audio', cue: item.cue, to: toEnginePlace(item, item.loaded, positionSec) })
}
