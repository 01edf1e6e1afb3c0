import { useCore } from '@/bindings/core-context'
import { useIsFinished } from '@/bindings/use-standing'
import type { ShowEpisode } from '@/core/model/playable'
import { useTranslation } from '@/i18n'

export function useMarkAction({ ref, episode }: ShowEpisode) {
  const { progress } = useCore()
  const { t } = useTranslation('podcasts')
  const played = useIsFinished(ref)
  return {
    title: t(played ? 'markUnplayed' : 'markPlayed'),
    icon: played ? ('undo' as const) : ('check' as const),
    onPress: () => (played ? progress.markUnfinished(ref) : progress.markFinished(ref, episode.durationSec)),
  }
}
