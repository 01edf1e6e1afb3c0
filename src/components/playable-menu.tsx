import type { Chapter } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { Menu, type MenuAction } from '@/ui'
import { AddToPlaylistSheet } from './add-to-playlist-sheet'
import { BookmarksSheet } from './bookmarks-sheet'
import { useCore } from '@/hooks/core-context'
import { HistorySheet } from './history-sheet'
import { useHideAction } from '@/hooks/use-hide-action'
import { useQueueActions } from '@/hooks/use-queue-actions'

export type MenuPart = 'menu' | 'bookmarks' | 'history' | 'playlist' | null

interface Props {
  playableRef: PlayableRef
  libraryId: string
  title: string
  chapters: readonly Chapter[]
  shown: MenuPart
  onShow: (part: MenuPart) => void
  /** Actions above and below those that every book and episode has. */
  first?: MenuAction[]
  last?: MenuAction[]
}

/** The menu of a book or an episode, with the sheets that it opens. */
export function PlayableMenu({
  playableRef,
  libraryId,
  title,
  chapters,
  shown,
  onShow,
  first = [],
  last = [],
}: Props) {
  const { player } = useCore()
  const { t } = useTranslation('item')
  const addToPlaylist = useTranslation('playlists').t('addTo')
  const queueActions = useQueueActions([playableRef])
  const hideAction = useHideAction(playableRef)
  const onClose = () => onShow(null)
  const onJump = (fromSec: number) => void player.play(playableRef, { fromSec })
  const places = { playableRef, chapters, onClose, onJump }

  return (
    <>
      <Menu
        open={shown === 'menu'}
        onClose={onClose}
        title={title}
        actions={[
          ...first,
          ...queueActions,
          { title: addToPlaylist, icon: 'addToList', onPress: () => onShow('playlist') },
          { title: t('bookmarks'), icon: 'bookmark', onPress: () => onShow('bookmarks') },
          { title: t('history'), icon: 'history', onPress: () => onShow('history') },
          hideAction,
          ...last,
        ]}
      />
      <AddToPlaylistSheet
        playableRef={playableRef}
        libraryId={libraryId}
        open={shown === 'playlist'}
        onClose={onClose}
      />
      <BookmarksSheet {...places} open={shown === 'bookmarks'} />
      <HistorySheet {...places} open={shown === 'history'} />
    </>
  )
}
