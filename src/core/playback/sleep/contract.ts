import type { ReadableAtom } from 'nanostores'
import type { PlayableRef } from '../../model/refs'

export const SLEEP_CHOICES_MIN = [5, 15, 30, 45, 60, 90] as const
export const SLEEP_EXTENSION_MIN = 10

export interface NamedPlace {
  ref: PlayableRef
  /** In saved seconds. */
  positionSec: number
  title?: string
}

export interface SleepTimer {
  mode: ReadableAtom<'off' | 'minutes' | 'chapter'>
  /** Whole seconds of real time, at the present speed. It runs only while there is sound. */
  remainingSec: ReadableAtom<number>
  /** Whether a shake during the fade runs the timer again on this device. */
  feelsShakes: boolean
  /**
   * Where the timer was set, once playback has stopped under it. It outlasts a restart. `ranOutOfAudio` is true
   * when there was nothing left to play before the time was up.
   */
  wayBack: ReadableAtom<(NamedPlace & { ranOutOfAudio: boolean }) | null>
  startMinutes(minutes: number): void
  /** To the end of the item when it has no chapters. */
  startUntilChapterEnd(): void
  /** By ten minutes, or by one more chapter. */
  extend(): void
  /** The nightly schedule then rests until the next night. */
  cancel(): void
  /** Also puts back the places, marks and queue entries of the items that were slept through. */
  goBack(): Promise<void>
  dismissWayBack(): void
}
