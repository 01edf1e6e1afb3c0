import type { ReadableAtom } from 'nanostores'
import type { PlaybackFailure } from '../contract'
import type { NamedPlace } from '../sleep/contract'

export interface DriftStep {
  /** Where the sample starts, or once `isFound`, the last place that was remembered. */
  place: NamedPlace
  isFound: boolean
  answerCount: number
  questionCount: number
}

/** "Where did I drift off?": halves what played under the sleep timer, with a sample and a question each time. */
export interface DriftSearch {
  /** Whether the sleep timer has left enough to search in. */
  isOffered: ReadableAtom<boolean>
  /** Null unless a search is under way. Playing anything ends it. */
  step: ReadableAtom<DriftStep | null>
  /** The items that the server turned out to have lost. The search starts again without each. */
  leftOut: ReadableAtom<readonly NamedPlace[]>
  samplePhase: ReadableAtom<'waiting' | 'playing' | 'over'>
  sampleFailure: ReadableAtom<PlaybackFailure | null>
  start(): void
  answer(isRemembered: boolean): void
  takeBackAnswer(): void
  replay(): void
  /** Plays from the place found, and puts back the items that were slept through after it. */
  accept(): Promise<void>
  cancel(): void
}
