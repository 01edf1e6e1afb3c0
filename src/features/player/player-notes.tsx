import { ShowNotes } from '@/components/show-notes'
import { useEpisode } from '@/hooks/use-episode'
import { useFailureText } from '@/hooks/use-failure-text'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { ErrorState, LoadingState } from '@/ui'

export function PlayerNotes({
  episodeRef,
  onJump,
}: {
  episodeRef: PlayableRef
  onJump: (positionSec: number) => void
}) {
  const { t } = useTranslation('podcasts')
  const failureText = useFailureText()
  const { found, failure, retry } = useEpisode(episodeRef)
  if (found) return <ShowNotes episode={found.episode} onJump={onJump} />
  if (found === null) return <ErrorState title={t('episodeGone')} />
  if (failure)
    return <ErrorState title={t('episodeNotLoaded')} message={failureText(failure)} onRetry={retry} />
  return <LoadingState />
}
