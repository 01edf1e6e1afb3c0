import { positionAt } from '../../model/positions'
import { LONGEST_SKIPPED_SILENCE_SEC } from '../../ports/audio'
import { endOfFileSec, guessLengthSec, timelinesOf } from '../timelines'
import { endsInOpening } from '../episode-skips'
import { lengthKeyOf } from '../file-memory'
import { planEndSec } from '../sources/choose-source'
import type { SourcePlan } from '../state'
import type { ItemDraft } from './draft'
import { confirmWithServer, reload } from './load-sources'
import { recordHeard, remember, setPosition } from './save-position'
import { recoverFrom } from './recovery'

/** How far an engine's word on a place may be from ours, at normal speed, and still be believed. */
export const BELIEVED_WITHIN_SEC = 3
const SAME_LENGTH_SEC = 1

/** Whether playing could have got this far since the position was last known. */
export function isWithinReach({ item, facts }: ItemDraft, positionSec: number): boolean {
  const playedSec = ((facts.nowMs - item.positionAtMs) / 1000) * item.speed
  // Until there has been sound from the asked place, a leap is a seek that missed.
  const skippedSec = facts.shortensSilences && item.meter?.isPlaying ? LONGEST_SKIPPED_SILENCE_SEC : 0
  return (
    positionSec - item.positionSec <= playedSec + skippedSec + BELIEVED_WITHIN_SEC * Math.max(item.speed, 1)
  )
}

function learnLength(draft: ItemDraft, key: string, length: { sec: number; isGuess: boolean }) {
  const { item, emit } = draft
  remember(draft, { lengths: { ...item.memory.lengths, [key]: length } })
  item.real = timelinesOf(item.stated, item.memory.lengths).real
  emit({ type: 'notify', notice: { type: 'placed' } })
}

/** Makes room on the timeline for a file that plays past its end. */
export function allowForOverrun(draft: ItemDraft, index: number, offsetSec: number) {
  const track = draft.item.stated.tracks[index]
  if (!track) return
  const key = lengthKeyOf(track)
  const sec = guessLengthSec(track.durationSec, draft.item.memory.lengths[key], offsetSec)
  if (sec !== null) learnLength(draft, key, { sec, isGuess: true })
}

/** A broken connection looks like a short file, but does not break twice at one place. */
function isEarlyEndRepeated({ item }: ItemDraft, fileId: string, lengthSec: number): boolean {
  const { earlyEnd } = item.recovery
  const isRepeated = earlyEnd?.fileId === fileId && Math.abs(earlyEnd.lengthSec - lengthSec) < SAME_LENGTH_SEC
  item.recovery = isRepeated
    ? { ...item.recovery, earlyEnd: null, strikes: 0 }
    : { ...item.recovery, earlyEnd: { fileId, lengthSec } }
  return isRepeated
}

/** The audio decides where a file ends. */
export function fileEnded(draft: ItemDraft, index: number, lengthSec: number) {
  const { item } = draft
  const track = item.stated.tracks[index]
  if (!track) return
  const key = lengthKeyOf(track)
  const known = item.memory.lengths[key]
  const expectedSec = known && !known.isGuess ? known.sec : track.durationSec
  const endSec = positionAt(item.real.tracks, { index, offsetSec: lengthSec })
  const isLast = index === item.stated.tracks.length - 1
  const isEarly = lengthSec < expectedSec - BELIEVED_WITHIN_SEC
  // Past the stated length nothing says where a stream should end, and this end would finish the item.
  const isUnforeseen =
    isLast && item.recovery.delivery === 'direct' && lengthSec > expectedSec + BELIEVED_WITHIN_SEC
  const isInDoubt = (isEarly || isUnforeseen) && !isEarlyEndRepeated(draft, track.fileId, lengthSec)
  if (!isWithinReach(draft, endSec) || isInDoubt) return recoverFrom(draft, 'cut-short')

  const isNews = known?.isGuess || Math.abs(lengthSec - expectedSec) > SAME_LENGTH_SEC
  const startsOver = isNews && isLast && endsInOpening(item, draft.facts.skips, endSec)
  if (isNews) learnLength(draft, key, { sec: lengthSec, isGuess: false })
  if (startsOver) {
    setPosition(draft, 0)
    return reload(draft)
  }
  if (isLast && !item.isPlaceChosen && item.positionSec > endSec + BELIEVED_WITHIN_SEC)
    return confirmWithServer(draft, { kind: 'ends-before-place' })
  const borderSec = endOfFileSec(item.real, index)
  if (item.positionSec <= borderSec) return
  item.meter = null
  setPosition(draft, borderSec)
}

/** All that was loaded has been played. The item may go on in a file that is played in another way. */
export function planEnded(draft: ItemDraft, plan: SourcePlan) {
  const { item } = draft
  item.meter = null
  setPosition(draft, planEndSec(item, plan))
  if (plan.lastIndex === item.stated.tracks.length - 1) return confirmWithServer(draft, null)
  recordHeard(draft, 0)
  reload(draft)
}
