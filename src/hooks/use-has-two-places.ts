import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useCore } from './core-context'
import { usePlayingElsewhere } from './use-playing-elsewhere'
import { useRowPart } from './use-value'

/** There is nothing to choose without a place of this device's own, or while Play would take over. */
export function useHasTwoPlaces(ref: PlayableRef): boolean {
  const hasOwnPlace = useRowPart(useCore().progress.rows, keyOf(ref), (row) => Boolean(row?.conflict?.here))
  return usePlayingElsewhere(ref) === null && hasOwnPlace
}
