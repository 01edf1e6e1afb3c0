import type { PlayableRef } from '@/core/model/refs'
import { blockSecondTap } from '@/ui'
import { useCore } from './core-context'

/** Each button gives way to its opposite, so a double tap would undo the mark, and near the end reset the place. */
export function useMarking(ref: PlayableRef, durationSec: number) {
  const { progress } = useCore()
  return {
    markFinished() {
      blockSecondTap()
      progress.markFinished(ref, durationSec)
    },
    markUnfinished() {
      blockSecondTap()
      progress.markUnfinished(ref)
    },
  }
}
