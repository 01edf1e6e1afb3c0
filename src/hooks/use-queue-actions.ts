import { router } from 'expo-router'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { useToast, type MenuAction } from '@/ui'
import { useCore } from './core-context'
import { useSelected } from './use-value'

/** The Up Next entries of a menu, for one item or a group of them. */
export function useQueueActions(refs: PlayableRef[]): MenuAction[] {
  const { upNext } = useCore()
  const { t } = useTranslation('player')
  const toast = useToast()
  const only = refs.length === 1 ? refs[0] : undefined
  const queued = useSelected(
    upNext.entries,
    (entries) => only !== undefined && entries.some(({ ref }) => keyOf(ref) === keyOf(only)),
  )

  const queueing = (queue: (refs: PlayableRef[]) => void, message: string) => () => {
    queue(refs)
    toast({ message, action: { title: t('queue.title'), onPress: () => router.navigate('/up-next') } })
  }

  if (refs.length === 0) return []
  return [
    {
      title: t('queue.playNext'),
      icon: 'playNext',
      onPress: queueing(upNext.playNext, t('queue.addedFirst')),
    },
    only && queued
      ? { title: t('queue.remove'), icon: 'minus', onPress: () => upNext.remove(only) }
      : { title: t('queue.add'), icon: 'playLast', onPress: queueing(upNext.add, t('queue.added')) },
  ]
}
