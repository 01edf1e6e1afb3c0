import { useMemo, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import type { ShowEpisode } from '@/core/model/playable'
import type { Clearing } from '@/core/new-episodes/create-new-episodes'
import { useTranslation } from '@/i18n'
import { blockSecondTap, host, useToast } from '@/ui'
import { useEpisodeWords } from '../use-episode-words'

export type ClearingActions = ReturnType<typeof useClearing>

/** Each step is announced with its Undo. `undoLast` goes back through all of them. */
export function useClearing() {
  const { newEpisodes } = useCore()
  const { t } = useTranslation('podcasts')
  const toast = useToast()
  const words = useEpisodeWords()
  const [undos] = useState<(() => void)[]>([])

  return useMemo(() => {
    function undoLast() {
      toast(null)
      undos.pop()?.()
    }
    function announce(message: string, undo: () => void) {
      // The next row moves under the finger.
      blockSecondTap()
      host.giveHaptic()
      undos.push(undo)
      toast({ message, action: { title: t('undo', { ns: 'common' }), onPress: undoLast } })
    }
    return {
      undoLast,
      clear(entry: ShowEpisode, how: Clearing) {
        const undo = newEpisodes.clear(entry, how)
        if (undo === 'not-allowed') toast({ message: t('notAllowed', { ns: 'downloads' }) })
        else if (undo === 'downloaded') toast({ message: t('new.downloaded') })
        else announce(t(`new.cleared.${how}`, { title: words.title(entry.episode) }), undo)
      },
      queueAll: (entries: readonly ShowEpisode[]) =>
        announce(t('new.queuedAll', words.counted(entries.length)), newEpisodes.queueAll(entries)),
    }
  }, [newEpisodes, t, toast, undos, words])
}
