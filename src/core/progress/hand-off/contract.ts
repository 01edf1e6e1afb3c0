import type { ReadableAtom } from 'nanostores'
import type { Unsubscribe } from '../../async/emitter'
import type { PlayableRef } from '../../model/refs'
import type { OtherDevice } from './other-device'

interface Playing {
  ref: PlayableRef
  /** Play was pressed on a place, such as a chapter. */
  isPlaceChosen: boolean
}

/** Settles which of an account's devices plays an item: the one where Play was pressed last. */
export interface HandOff {
  /** What other devices are playing and this one is not, of all accounts, the latest Play first. */
  playingElsewhere: ReadableAtom<readonly OtherDevice[]>
  /** Whether Play has to go through `takeOver`. */
  mustTakeOver(ref: PlayableRef): boolean
  /** Asks the device that is playing to stop, and calls `play` once the saved place is the one to go on from. */
  takeOver(playing: Playing, play: () => void): Promise<void>
  /** What the player wants sound from. */
  setPlaying(playing: Playing | null): void
  /** The player must pause before its listener returns. */
  onOvertaken(listener: (by: OtherDevice) => void): Unsubscribe
  /** Reports an account on which this app has been seen to run on another device. */
  onSecondDevice(listener: (accountId: string) => void): Unsubscribe
}
