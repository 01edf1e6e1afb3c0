import type { AudioSource } from '@/core/ports'
import type { Deck } from './deck'

/** Close enough that seeking again, which costs a little time, would change nothing audible. */
const SAME_PLACE_SEC = 0.05

/** Holds one file that was opened ahead, in case it is wanted. */
export function createSpareDeck(open: (source: AudioSource, offsetSec: number) => Deck) {
  let spare: Deck | null = null

  function clear() {
    spare?.release()
    spare = null
  }

  function take(source: AudioSource, offsetSec: number): Deck | null {
    const deck = spare
    if (deck?.source.uri !== source.uri || deck.failure || deck.element.error) return null
    spare = null
    if (Math.abs(deck.offsetSec() - offsetSec) > SAME_PLACE_SEC) deck.seek(offsetSec)
    return deck
  }

  return {
    take,
    clear,
    hold(source: AudioSource, offsetSec: number): Deck {
      const deck = take(source, offsetSec) ?? open(source, offsetSec)
      clear()
      spare = deck
      return deck
    },
  }
}
