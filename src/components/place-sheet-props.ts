import type { Chapter } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'

/** A sheet that lists places in an item to go to. */
export interface PlaceSheetProps {
  playableRef: PlayableRef
  chapters: readonly Chapter[]
  open: boolean
  onClose: () => void
  onJump: (positionSec: number) => void
}
