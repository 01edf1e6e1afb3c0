import { useCore } from '@/hooks/core-context'
import { ResumeOffer } from '@/components/resume-offer'
import { useRowPart } from '@/hooks/use-value'
import type { Playable } from '@/core/model/item'
import { keyOf } from '@/core/model/refs'
import { wantsSound } from '@/core/playback/contract'

/** With no place of this device's own, there is nothing to choose between. */
export function useHasTwoPlaces({ ref }: Playable): boolean {
  return useRowPart(useCore().progress.rows, keyOf(ref), (row) => Boolean(row?.conflict?.here))
}

export function ConflictOffer({ playable: { ref, chapters } }: { playable: Playable }) {
  const { player } = useCore()
  return (
    <ResumeOffer
      playableRef={ref}
      chapters={chapters}
      onChosen={(fromSec) => {
        // While there is sound, the player follows the choice by itself.
        if (!wantsSound(player.state.get())) void player.play(ref, { fromSec })
      }}
    />
  )
}
