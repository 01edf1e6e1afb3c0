import { useCore } from '@/hooks/core-context'
import { useCanPlay } from '@/hooks/use-can-play'
import { useIsMarkedFinished } from '@/hooks/use-item-status'
import { usePlayingElsewhere } from '@/hooks/use-playing-elsewhere'
import { useSelected } from '@/hooks/use-value'
import { chapterIndexAt } from '@/core/model/chapters'
import type { Playable } from '@/core/model/item'
import { wantsSound } from '@/core/playback/contract'
import { useTranslation } from '@/i18n'

export function useLoadedItem(): Playable | null {
  return useSelected(useCore().player.state, ({ playable }) => playable)
}

/** Renders again at a change of chapter, not at each tick. -1 where there is none. */
export function useChapterIndex({ chapters }: Playable): number {
  return useSelected(useCore().player.positionSec, (positionSec) => chapterIndexAt(chapters, positionSec))
}

/** Whether Play could bring no sound at all: no server, no download and nothing buffered. */
export function useIsStranded(playable: Playable): boolean {
  const { player } = useCore()
  const mayGoOn = useSelected(player.state, (state) => wantsSound(state) || player.holdsSound())
  return !useCanPlay(playable.ref) && !mayGoOn
}

/** Finished, and not being heard again. */
export function useHasEnded({ ref }: Playable): boolean {
  const isSilent = useSelected(useCore().player.state, (state) => !wantsSound(state))
  return useIsMarkedFinished(ref) && isSilent
}

/** The chapter's title, or why there is no sound. */
export function useStatusLine(playable: Playable): string | undefined {
  const { t } = useTranslation('player')
  const chapter = playable.chapters[useChapterIndex(playable)]
  const phase = useSelected(useCore().player.state, (state) => state.phase)
  const canPlay = useCanPlay(playable.ref)
  const elsewhere = usePlayingElsewhere(playable.ref)
  if (useHasEnded(playable)) return t('ending.title')
  if (elsewhere) return elsewhere
  if (canPlay || phase === 'playing') return chapter?.title
  return t(phase === 'waiting' ? 'waiting' : 'notDownloaded')
}
