import { chapterAt } from '@/core/model/chapters'
import { useFormat, useTranslation } from '@/i18n'
import { useToast } from '@/ui'
import { useCore } from './core-context'

/** Marks the place in the loaded item, under its chapter's title, and says so. */
export function useAddBookmark(onShow?: () => void) {
  const { bookmarks, player } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const toast = useToast()
  return () => {
    const { playable } = player.state.get()
    if (!playable) return
    const positionSec = player.positionSec.get()
    const title = chapterAt(playable.chapters, positionSec)?.title || t('bookmark.untitled')
    bookmarks.add(playable.ref, player.savedSecOf(positionSec), title)
    toast({
      message: t('bookmark.added', { time: format.clock(positionSec) }),
      action: onShow && { title: t('bookmark.show'), onPress: onShow },
    })
  }
}
