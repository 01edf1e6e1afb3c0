import { router } from 'expo-router'
import { useCallback, useState } from 'react'
import { AddToPlaylistSheet } from '@/bindings/add-to-playlist-sheet'
import { BookmarksSheet } from '@/bindings/bookmarks-sheet'
import { useCore } from '@/bindings/core-context'
import { HistorySheet } from '@/bindings/history-sheet'
import { useDownloadActions } from '@/bindings/use-download-actions'
import { useHideAction } from '@/bindings/use-hide-action'
import { useQueueActions } from '@/bindings/use-queue-actions'
import { useRow } from '@/bindings/use-value'
import { keyOf } from '@/core/model/refs'
import type { ShowEpisode } from '@/core/model/playable'
import { useTranslation } from '@/i18n'
import { Menu, type MenuAction } from '@/ui'
import { showHref } from '../links'
import { useEpisodeWords } from '../use-episode-words'
import { useMarkAction } from './use-mark-action'

type Part = 'menu' | 'bookmarks' | 'history' | 'playlist' | null

/** One menu for a whole screen, since the rows of a list are reused. */
export function useEpisodeMenu({ linksToShow }: { linksToShow: boolean }) {
  const { episodes } = useCore()
  const [entry, setEntry] = useState<ShowEpisode | null>(null)
  const [part, setPart] = useState<Part>(null)
  const open = useCallback(
    (chosen: ShowEpisode) => {
      setEntry(chosen)
      setPart('menu')
      // Up Next can then name it offline.
      void episodes.remember(chosen.ref.accountId, [chosen])
    },
    [episodes],
  )
  const menu = entry && <EpisodeMenu entry={entry} part={part} onPart={setPart} linksToShow={linksToShow} />
  return { open, menu }
}

interface Props {
  entry: ShowEpisode
  part: Part
  onPart: (part: Part) => void
  linksToShow: boolean
}

function useDownloadAction({ ref }: ShowEpisode): MenuAction {
  const { t } = useTranslation('downloads')
  const actions = useDownloadActions()
  const download = useRow(useCore().downloads.rows, keyOf(ref))
  if (!download || download.state === 'failed')
    return { title: t('download'), icon: 'download', onPress: () => actions.add([ref]) }
  const title = t(download.state === 'complete' ? 'remove' : 'cancel')
  return { title, icon: 'delete', onPress: () => void actions.remove(download) }
}

function EpisodeMenu({ entry, part, onPart, linksToShow }: Props) {
  const { player } = useCore()
  const { t } = useTranslation('podcasts')
  const { t: tItem } = useTranslation('item')
  const addToPlaylist = useTranslation('playlists').t('addTo')
  const { ref, episode } = entry
  const onClose = () => onPart(null)
  const places = {
    playableRef: ref,
    chapters: episode.chapters,
    onClose,
    onJump: (fromSec: number) => void player.play(ref, { fromSec }),
  }
  return (
    <>
      <Menu
        open={part === 'menu'}
        onClose={onClose}
        title={useEpisodeWords().title(episode)}
        actions={[
          useMarkAction(entry),
          useDownloadAction(entry),
          ...useQueueActions([ref]),
          { title: addToPlaylist, icon: 'addToList', onPress: () => onPart('playlist') },
          { title: tItem('bookmarks'), icon: 'bookmark', onPress: () => onPart('bookmarks') },
          { title: tItem('history'), icon: 'history', onPress: () => onPart('history') },
          useHideAction(ref),
          linksToShow && {
            title: t('openShow'),
            icon: 'podcast',
            onPress: () => router.push(showHref(ref.itemId)),
          },
        ]}
      />
      <AddToPlaylistSheet
        playableRef={ref}
        libraryId={entry.show.libraryId}
        open={part === 'playlist'}
        onClose={onClose}
      />
      <BookmarksSheet {...places} open={part === 'bookmarks'} />
      <HistorySheet {...places} open={part === 'history'} />
    </>
  )
}
