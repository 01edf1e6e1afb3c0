import { isMarkedFinished, showsAsFinished } from '@/core/model/progress'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { wantsSound } from '@/core/playback/contract'
import { useCore } from './core-context'
import { useRowPart, useSelected } from './use-value'

export function useIsFinished(ref: PlayableRef): boolean {
  return useRowPart(useCore().progress.rows, keyOf(ref), showsAsFinished)
}

/** An item in its credits shows as finished, and can still be marked so for the server. */
export function useIsMarkedFinished(ref: PlayableRef): boolean {
  return useRowPart(useCore().progress.rows, keyOf(ref), isMarkedFinished)
}

export function useIsDownloaded(ref: PlayableRef): boolean {
  return useRowPart(useCore().downloads.rows, keyOf(ref), (row) => row?.state === 'complete')
}

export function useIsSounding(ref: PlayableRef): boolean {
  return useSelected(
    useCore().player.state,
    (state) => wantsSound(state) && state.playable !== null && keyOf(state.playable.ref) === keyOf(ref),
  )
}

/** Whether it is the item in the player, sounding or not. */
export function useIsLoaded(ref: PlayableRef): boolean {
  return useSelected(
    useCore().player.state,
    ({ playable }) => playable !== null && keyOf(playable.ref) === keyOf(ref),
  )
}
