import { isMarkedFinished, overtakingConflict, type Progress } from '../../model/progress'
import { timelinesOf } from '../timelines'
import { NO_MEMORY, placeFor, withVersion, type FilePlace } from '../file-memory'
import { conflictAnswer, reasonNotToFinish, restingSec, versionToPlay } from '../resume-policy'
import { hasSameFiles } from '../sources/choose-source'
import { snapshotOf } from '../undo-snapshot'
import { isPlayIntended, NO_RECOVERY, type Versions } from '../state'
import type { ItemDraft } from './draft'
import { fail, halt } from './play-and-pause'
import { offerUndo, withdrawUndo } from './jumps'
import { moveTo, reload } from './load-sources'
import { lengthsOf, recordHeard, recordUnread, remember, setPosition } from './save-position'

/** While playing, the saved place trails the live one. */
const SAME_PLACE_SEC = { playing: 10, paused: 0.25 }

/** Changes over to the version that should play now, at the same audio. Returns whether its files differ. */
export function adoptVersion(draft: ItemDraft): boolean {
  const { item, facts, emit } = draft
  const next = versionToPlay(item, facts, item.task?.kind === 'confirming')
  if (next === item.stated || JSON.stringify(next) === JSON.stringify(item.stated)) return false
  const filesChanged = !hasSameFiles(item.stated, next)
  if (filesChanged) recordUnread(draft)
  Object.assign(item, timelinesOf(next, item.memory.lengths))
  emit({ type: 'save-last-item', playable: next }, { type: 'notify', notice: { type: 'placed' } })
  if (!filesChanged) return false
  const isStartingOver = isPlayIntended(item) && !item.hasSounded.sincePlay && isMarkedFinished(facts.row)
  remember(draft, withVersion(item.memory, next))
  setPosition(draft, isStartingOver ? 0 : restingSec(item))
  item.isPlaceChosen = false
  item.recovery = NO_RECOVERY
  emit({ type: 'close-stream' })
  reload(draft)
  return true
}

export function itemDescribed(draft: ItemDraft, versions: Versions) {
  const { item } = draft
  const isDownloaded = () => hasSameFiles(item.stated, item.versions.download)
  const wasDownloaded = isDownloaded()
  item.versions = versions
  if (adoptVersion(draft) || isDownloaded() === wasDownloaded || item.task?.kind === 'confirming') return
  item.recovery = NO_RECOVERY
  reload(draft)
}

/** The engine is not paused here: its statuses keep a locked phone awake until the next item is loaded. */
function finish(draft: ItemDraft) {
  const { item, emit } = draft
  const lengths = lengthsOf(item)
  halt(draft)
  item.cue = null
  remember(draft, { place: { savedSec: lengths.wholeSec, inFile: null } })
  emit({ type: 'record-end', lengths }, { type: 'close-stream' }, { type: 'dequeue', ref: item.stated.ref })
  emit({ type: 'notify', notice: { type: 'ended', ref: item.stated.ref } })
}

/** The server has had its say, so the audio really ends here, or really cannot be played. */
export function itemConfirmed(draft: ItemDraft) {
  const { item } = draft
  if (item.task?.kind !== 'confirming' || adoptVersion(draft)) return
  const { failure } = item.task
  const reason = reasonNotToFinish(item)
  if (failure)
    return fail(
      draft,
      failure.kind === 'ends-before-place' && reason?.kind === 'download-outdated' ? reason : failure,
    )
  if (!reason) return finish(draft)
  if (item.hasSounded.sincePlay) recordHeard(draft, 0)
  fail(draft, reason)
}

/** What is still in the air belongs before the change, so it is dropped. */
function stopUnrecorded(draft: ItemDraft) {
  halt(draft)
  draft.emit({ type: 'pause-audio' }, { type: 'record-interruption' })
}

function meetNewerPlace(draft: ItemDraft, answer: 'ask' | 'follow', ownPlace: FilePlace) {
  const { state, item, facts, emit } = draft
  const fromSec = item.positionSec
  if (answer === 'ask') {
    stopUnrecorded(draft)
    state.question = item.stated
  }
  moveTo(draft, restingSec(item))
  if (answer === 'ask') return
  emit({ type: 'accept-other-place' })
  if (!overtakingConflict(facts.row)?.here) return
  const snapshots = [snapshotOf(item.stated.ref, ownPlace, facts)]
  offerUndo(draft, fromSec, { snapshots, before: { stated: item.stated, wantedSound: true } })
}

/** Follows a mark, a choice or another device. */
export function progressChanged(draft: ItemDraft, before: Progress | undefined) {
  const { item, facts } = draft
  const savedSec = facts.row?.positionSec ?? 0
  const ownPlace = item.memory.place
  const isNewMark = isMarkedFinished(facts.row) && facts.row?.finishedAtMs !== before?.finishedAtMs
  const hasMoved = savedSec !== (before?.positionSec ?? 0)
  withdrawUndo(draft)
  // Like Undo, a refused tap would go back to a place that has been replaced since.
  if (item.intent.kind === 'play') item.intent = { kind: 'play', by: item.intent.by }
  if (hasMoved) {
    item.memory = { ...item.memory, place: placeFor(item.memory, savedSec) }
    item.isPlaceChosen = false
  }
  // The listener has accepted the item as it is now.
  if (isNewMark) remember(draft, withVersion({ ...item.memory, fullest: NO_MEMORY.fullest }, item.stated))
  if (isPlayIntended(item) && isNewMark) stopUnrecorded(draft)

  const answer = item.intent.kind === 'play' ? conflictAnswer(item.intent.by, facts) : 'none'
  if (answer !== 'none') return meetNewerPlace(draft, answer, ownPlace)
  const marginSec = isPlayIntended(item) ? SAME_PLACE_SEC.playing : SAME_PLACE_SEC.paused
  if ((hasMoved || isNewMark) && Math.abs(restingSec(item) - item.positionSec) > marginSec)
    moveTo(draft, restingSec(item))
}
