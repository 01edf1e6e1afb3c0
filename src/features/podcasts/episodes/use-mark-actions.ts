import { useIsFinished, useIsMarkedFinished } from '@/hooks/use-item-status'
import { useMarking } from '@/hooks/use-marking'
import type { ShowEpisode } from '@/core/model/playable'
import { useTranslation } from '@/i18n'

/** `toggle` reverses what is shown. An episode in its credits shows as played, and is offered both. */
export function useMarkActions({ ref, episode }: ShowEpisode) {
  const { markFinished, markUnfinished } = useMarking(ref, episode.durationSec)
  const { t } = useTranslation('podcasts')
  const played = useIsFinished(ref)
  const marked = useIsMarkedFinished(ref)
  const mark = {
    title: t('markPlayed'),
    icon: 'check' as const,
    onPress: markFinished,
  }
  const unmark = {
    title: t('markUnplayed'),
    icon: 'undo' as const,
    onPress: markUnfinished,
  }
  const toggle = played ? unmark : mark
  return { toggle, all: played && !marked ? [mark, unmark] : [toggle] }
}
