import { useCore } from '@/bindings/core-context'
import { useRowPart } from '@/bindings/use-value'
import { statusOf } from '@/core/model/progress'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import type { ShowEpisode } from '@/core/model/playable'
import { useTranslation } from '@/i18n'

export function useIsPlayed(ref: PlayableRef): boolean {
  return useRowPart(useCore().progress.rows, keyOf(ref), (row) => statusOf(row) === 'finished')
}

export function useMarkAction({ ref, episode }: ShowEpisode) {
  const { progress } = useCore()
  const { t } = useTranslation('podcasts')
  const played = useIsPlayed(ref)
  return {
    title: t(played ? 'markUnplayed' : 'markPlayed'),
    icon: played ? ('undo' as const) : ('check' as const),
    onPress: () => (played ? progress.markUnfinished(ref) : progress.markFinished(ref, episode.durationSec)),
  }
}
