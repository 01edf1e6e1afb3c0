import { useCore } from '@/hooks/core-context'
import { ResumeOffer } from '@/components/resume-offer'
import { useHasTwoPlaces } from '@/hooks/use-has-two-places'
import type { Playable } from '@/core/model/item'
import { wantsSound } from '@/core/playback/contract'

export function ConflictOffer({ playable: { ref, chapters } }: { playable: Playable }) {
  const { player } = useCore()
  if (!useHasTwoPlaces(ref)) return null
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
