import type { PlaybackFailure } from '../playback/contract'
import type { CarProblem } from './contract'

/** A driver gets few words, so the causes are fewer than on the phone. */
export function problemOf(failure: PlaybackFailure): CarProblem {
  if (failure.kind === 'server') return failure.failure.kind === 'signed-out' ? 'signed-out' : 'unreachable'
  if (failure.kind === 'no-audio') return 'not-found'
  return failure.kind === 'not-downloaded' ? 'not-downloaded' : 'unplayable'
}
