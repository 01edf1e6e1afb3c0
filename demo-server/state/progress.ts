import { sameMedia } from './catalogue'
import type { MediaRef, Progress, User } from './model'
import { since } from './settings'
import { nextId, type State } from './state'

export interface ProgressWrite {
  currentTime?: number
  duration?: number
  progress?: number
  isFinished?: boolean
  hideFromContinueListening?: boolean
  finishedAt?: number | null
  lastUpdate?: number | null
  ebookLocation?: string
  ebookProgress?: number
  markAsFinishedTimeRemaining?: number
  markAsFinishedPercentComplete?: number
}

export const FINISHED_WITHIN_SEC = 10
/** A client dates its write before the real server reads its own clock, even where ours stands still. */
const ARRIVES_AFTER_MS = 37

export const fractionOf = (currentTime: number, duration: number) =>
  duration ? Math.max(0, Math.min(1, currentTime / duration)) : 0

export const progressOf = (user: User, ref: MediaRef) =>
  user.progress.find((record) => sameMedia(record, ref))

/** The first write ignores `lastUpdate` and the finished rule. */
function create(state: State, ref: MediaRef, write: ProgressWrite): Progress {
  const isFinished = write.isFinished ?? false
  return {
    id: nextId(state),
    libraryItemId: ref.libraryItemId,
    episodeId: ref.episodeId,
    duration: write.duration ?? 0,
    progress: isFinished ? 1 : (write.progress ?? 0),
    currentTime: write.currentTime ?? 0,
    isFinished,
    hideFromContinueListening: write.hideFromContinueListening ?? false,
    lastUpdate: state.now(),
    startedAt: state.now(),
    ebookLocation: write.ebookLocation,
    ebookProgress: write.ebookProgress,
    finishedAt: isFinished ? write.finishedAt || state.now() : null,
  }
}

function meetsFinishedRule({ currentTime, duration }: Progress, write: ProgressWrite): boolean {
  if (!duration) return false
  const percent = write.markAsFinishedPercentComplete
  if (percent) return fractionOf(currentTime, duration) > percent / 100
  return duration - currentTime < (write.markAsFinishedTimeRemaining ?? FINISHED_WITHIN_SEC)
}

function updated(state: State, old: Progress, write: ProgressWrite): Progress {
  const next = {
    ...old,
    ebookLocation: write.ebookLocation ?? old.ebookLocation,
    ebookProgress: write.ebookProgress ?? old.ebookProgress,
    duration: write.duration ?? old.duration,
    currentTime: write.currentTime ?? old.currentTime,
    isFinished: write.isFinished ?? old.isFinished,
    hideFromContinueListening: write.hideFromContinueListening ?? old.hideFromContinueListening,
    finishedAt: write.finishedAt === undefined ? old.finishedAt : write.finishedAt,
  }
  if (next.isFinished && !old.isFinished) {
    Object.assign(next, { progress: 1, finishedAt: write.finishedAt || state.now() })
  } else if (old.isFinished && !next.isFinished) {
    Object.assign(next, { progress: 0, currentTime: 0, finishedAt: null })
  }
  const fraction = write.isFinished === undefined ? write.progress : undefined
  const newFraction = fraction !== undefined && fraction !== fractionOf(old.currentTime, old.duration)
  if (newFraction) next.progress = fractionOf(fraction, 1)

  const moved = next.currentTime !== old.currentTime
  if (moved && !write.hideFromContinueListening) next.hideFromContinueListening = false
  if (meetsFinishedRule(next, write)) {
    const finishedAt = next.finishedAt ?? state.now() + (write.lastUpdate ? ARRIVES_AFTER_MS : 0)
    if (!next.isFinished) Object.assign(next, { isFinished: true, progress: 1, finishedAt })
  } else if (moved && next.isFinished) {
    // This also undoes a mark that came in the same write as a new position.
    Object.assign(next, { isFinished: false, finishedAt: null })
  }

  if (newFraction || JSON.stringify(next) !== JSON.stringify(old)) next.lastUpdate = state.now()
  if (write.lastUpdate && since(state.settings.version, 26)) next.lastUpdate = Math.trunc(write.lastUpdate)
  return next
}

export function writeProgress(state: State, user: User, ref: MediaRef, write: ProgressWrite): Progress {
  const old = progressOf(user, ref)
  if (old) return Object.assign(old, updated(state, old, write))
  const record = create(state, ref, write)
  user.progress.push(record)
  return record
}
