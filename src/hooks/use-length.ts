import { knownLengthSec } from '@/core/model/progress'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useCore } from './core-context'
import { useRowPart, useSelected } from './use-value'

/** The stated length, unless playing has shown that the audio is longer. */
export function useLengthSec(ref: PlayableRef, statedSec: number): number {
  const { player, progress } = useCore()
  const key = keyOf(ref)
  const knownSec = useRowPart(progress.rows, key, (row) => knownLengthSec(row, statedSec))
  const loadedSec = useSelected(player.state, ({ playable }) =>
    playable && keyOf(playable.ref) === key ? player.savedSecOf(playable.durationSec) : 0,
  )
  return Math.max(knownSec, loadedSec)
}
