import { placeAt } from '../../model/positions'
import type { AudioEvent, AudioPhase } from '../../ports'
import { readMeter } from '../listening-meter'
import { positionInFile } from '../timelines'
import { fromEnginePlace, planEndSec } from '../sources/choose-source'
import { isPlayIntended, type SourcePlan } from '../state'
import type { ItemDraft } from './draft'
import { allowForOverrun, BELIEVED_WITHIN_SEC, fileEnded, isWithinReach, planEnded } from './file-ends'
import { pause, resume } from './play-and-pause'
import { needsNewRoute, reload, watchForSilence } from './load-sources'
import { recordHeard, setPosition } from './save-position'
import { recoverFrom, soundReturned } from './recovery'
import { skipClosing } from './skip-closing'

type Status = Extract<AudioEvent, { type: 'status' }>

const OBEYS_WITHIN_MS = 1500
const LAST_INSTANT_SEC = 0.9
/** A transcode of files that are shorter than stated stops short, and says nothing of which file it was. */
const TRANSCODE_SHORTFALL_SEC = 60

/** Whether a status is the system pausing or starting the sound by itself, and not just a late one. */
function isOverruled({ item, facts }: ItemDraft, phase: AudioPhase): boolean {
  if (phase === 'ended') return false
  if ((phase !== 'paused') === isPlayIntended(item)) {
    item.unconfirmedSinceMs = null
    return false
  }
  if (phase === 'waiting') return false
  return item.unconfirmedSinceMs === null || facts.nowMs - item.unconfirmedSinceMs > OBEYS_WITHIN_MS
}

function hasEnded({ item }: ItemDraft, plan: SourcePlan, status: Status): boolean {
  if (status.phase === 'ended') return true
  // A transcode's playlist goes on past the files that it can be trusted with.
  if (plan.delivery !== 'transcode' || plan.lastIndex === item.stated.tracks.length - 1) return false
  const marginSec = status.phase === 'waiting' ? LAST_INSTANT_SEC : 0
  return fromEnginePlace(item, plan, status) >= planEndSec(item, plan) - marginSec
}

function isBelievable(draft: ItemDraft, plan: SourcePlan, reachedSec: number, isEnd: boolean): boolean {
  const { item } = draft
  const aheadSec = reachedSec - item.positionSec
  const isShortTranscode = isEnd && plan.delivery === 'transcode' && item.recovery.strikes > 0
  if (isShortTranscode && Math.abs(aheadSec) < TRANSCODE_SHORTFALL_SEC) return true
  return aheadSec > -BELIEVED_WITHIN_SEC && isWithinReach(draft, reachedSec)
}

function sounded(draft: ItemDraft, plan: SourcePlan, listenedSec: number) {
  const { item, emit } = draft
  const { sinceLoad, sincePlay } = item.hasSounded
  soundReturned(draft)
  watchForSilence(draft)
  recordHeard(draft, listenedSec)
  if (!sinceLoad) emit({ type: 'announce-listening', delivery: plan.delivery })
  if (!sincePlay) emit({ type: 'dequeue', ref: item.stated.ref }, { type: 'refresh-item' })
  item.hasSounded = { ever: true, sinceLoad: true, sincePlay: true }
}

/** A seek has landed only once a status shows sound from there. Sound from elsewhere moves nothing. */
function takeStatus(draft: ItemDraft, plan: SourcePlan, status: Status) {
  const { item, facts } = draft
  const isEnd = hasEnded(draft, plan, status)
  const isPlaying = status.phase === 'playing'
  const index = plan.firstIndex + status.index
  const reachedSec = isEnd ? planEndSec(item, plan) : fromEnginePlace(item, plan, status)
  if (!isBelievable(draft, plan, reachedSec, isEnd)) {
    const hasMovedOn = isEnd || index > placeAt(item.real.tracks, item.positionSec).index
    if (hasMovedOn || isPlaying) return recoverFrom(draft, hasMovedOn ? 'cut-short' : 'misplaced')
    item.meter = null
    item.isSounding = false
    return
  }

  const reading = { atMs: facts.nowMs, positionSec: reachedSec, isPlaying }
  const { meter, listenedSec, gainedSec } = readMeter(item.meter, reading, item.speed)
  const fromSec = item.positionSec
  const isInFile = !isEnd && plan.delivery !== 'transcode'
  item.meter = meter
  if (isPlaying || listenedSec > 0) {
    if (isInFile) allowForOverrun(draft, index, status.offsetSec)
    const positionSec = isInFile ? positionInFile(item.real, index, status.offsetSec) : reachedSec
    setPosition(draft, Math.min(positionSec, item.real.durationSec))
  } else setPosition(draft, item.positionSec)
  if (listenedSec > 0) sounded(draft, plan, listenedSec)
  if (facts.shortensSilences && gainedSec > 0)
    draft.emit({
      type: 'notify',
      notice: { type: 'silence-skipped', ref: item.stated.ref, savedSec: gainedSec },
    })
  if (isEnd) return planEnded(draft, plan)
  item.isSounding = isPlaying
  if (isPlaying) skipClosing(draft, fromSec)
  if (status.phase === 'waiting' && needsNewRoute(draft) && !item.task) reload(draft)
}

export function engineReported(draft: ItemDraft, report: Exclude<AudioEvent, { type: 'command' }>) {
  const { item } = draft
  if (report.cue !== item.cue) return
  if (report.type === 'failed') return recoverFrom(draft, report.reason)
  const plan = isPlayIntended(item) ? item.loaded : null
  if (report.type === 'source-ended') {
    if (plan && plan.delivery !== 'transcode')
      fileEnded(draft, plan.firstIndex + report.index, report.lengthSec)
    // Unheard, it teaches nothing, and the engine has left the place.
    else if (!plan) item.loaded = null
    return
  }
  const overruled = isOverruled(draft, report.phase)
  if (plan) takeStatus(draft, plan, report)
  if (!overruled || item.task?.kind === 'confirming') return
  if (report.phase === 'playing') resume(draft, 'remote')
  else pause(draft)
}
