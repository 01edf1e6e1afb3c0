import { useState } from 'react'
import { AddToPlaylistSheet } from '@/bindings/add-to-playlist-sheet'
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
  libraryId: string
  title: string
  chapters: readonly Chapter[]
}

export function BookMenu({ bookRef, libraryId, title, chapters }: Props) {
  const { player } = useCore()
  const { t } = useTranslation('item')
  const addToPlaylist = useTranslation('playlists').t('addTo')
  const [shown, setShown] = useState<'menu' | 'bookmarks' | 'history' | 'playlist' | null>(null)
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
          { title: addToPlaylist, icon: 'addToList', onPress: () => setShown('playlist') },
          { title: t('bookmarks'), icon: 'bookmark', onPress: () => setShown('bookmarks') },
          { title: t('history'), icon: 'history', onPress: () => setShown('history') },
          hideAction,
        ]}
      />
      <AddToPlaylistSheet
        playableRef={bookRef}
        libraryId={libraryId}
        open={shown === 'playlist'}
        onClose={onClose}
      />
      <BookmarksSheet {...places} open={shown === 'bookmarks'} />
      <HistorySheet {...places} open={shown === 'history'} />
    </>
  )
}
