import type { ReadableAtom } from 'nanostores'
import type { Unsubscribe } from '../../async/emitter'
import type { PlayableRef } from '../../model/refs'
import type { OtherDevice } from './other-device'

/** Settles which of an account's devices plays an item: the one where Play was pressed last. */
export interface HandOff {
  /** What other devices are playing and this one is not, of all accounts, the latest Play first. */
  playingElsewhere: ReadableAtom<readonly OtherDevice[]>
  /** Whether Play has to go through `takeOver`. */
  mustTakeOver(ref: PlayableRef): boolean
  /** Asks the device that is playing to stop, and calls `play` once the saved place is the one to go on from. */
  takeOver(ref: PlayableRef, play: () => void): Promise<void>
  /** What the player wants sound from. A place is chosen when Play was pressed on one, such as a chapter. */
  setPlaying(playing: { ref: PlayableRef; isPlaceChosen: boolean } | null): void
  /** The player must pause before its listener returns. */
  onOvertaken(listener: (by: OtherDevice) => void): Unsubscribe
  /** Reports an account on which this app has been seen to run on another device. */
  onSecondDevice(listener: (accountId: string) => void): Unsubscribe
}
