import { useCore } from '@/hooks/core-context'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { useToast, type MenuAction } from '@/ui'
import { useProblemWords } from '../adding/problem'
import { useEpisodeWords } from '../use-episode-words'

export function useMarkOlderAction(ref: PlayableRef): MenuAction {
  const { podcasts } = useCore()
  const { t } = useTranslation('podcasts')
  const toast = useToast()
  const words = useEpisodeWords()
  const problemWords = useProblemWords()

  async function markOlder() {
    const outcome = await podcasts.markOlderPlayed(ref)
    if (outcome.problem) return toast({ message: problemWords(outcome.problem).title })
    const { count, undo } = outcome.value
    if (count === 0) return toast({ message: t('markOlder.none') })
    toast({
      message: t('markOlder.done', words.counted(count)),
      action: { title: t('undo', { ns: 'common' }), onPress: undo },
    })
  }

  return { title: t('markOlder.title'), icon: 'checkAll', onPress: () => void markOlder() }
}
