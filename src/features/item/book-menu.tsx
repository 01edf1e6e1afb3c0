import { useState } from 'react'
import { BookmarksSheet } from '@/bindings/bookmarks-sheet'
import { useCore } from '@/bindings/core-context'
import { HistorySheet } from '@/bindings/history-sheet'
import { useHideAction } from '@/bindings/use-hide-action'
import { useQueueActions } from '@/bindings/use-queue-actions'
import type { Chapter } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { IconButton, Menu } from '@/ui'

interface Props {
  bookRef: PlayableRef
  title: string
  chapters: readonly Chapter[]
}

export function BookMenu({ bookRef, title, chapters }: Props) {
  const { player } = useCore()
  const { t } = useTranslation('item')
  const [shown, setShown] = useState<'menu' | 'bookmarks' | 'history' | null>(null)
  const queueActions = useQueueActions([bookRef])
  const hideAction = useHideAction(bookRef)
  const onClose = () => setShown(null)
  const places = {
    playableRef: bookRef,
    chapters,
    onClose,
    onJump: (fromSec: number) => void player.play(bookRef, { fromSec }),
  }
  return (
    <>
      <IconButton icon="more" label={t('more', { ns: 'common' })} onPress={() => setShown('menu')} />
      <Menu
        open={shown === 'menu'}
        onClose={onClose}
        title={title}
        actions={[
          ...queueActions,
          { title: t('bookmarks'), icon: 'bookmark', onPress: () => setShown('bookmarks') },
          { title: t('history'), icon: 'history', onPress: () => setShown('history') },
          hideAction,
        ]}
      />
      <BookmarksSheet {...places} open={shown === 'bookmarks'} />
      <HistorySheet {...places} open={shown === 'history'} />
    </>
  )
}
