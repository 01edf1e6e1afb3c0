import { router } from 'expo-router'
import { BookmarksSheet } from '@/components/bookmarks-sheet'
import { useCore } from '@/hooks/core-context'
import { CoverMenuProvider } from '@/components/cover-menu'
import { HistorySheet } from '@/components/history-sheet'
import { playableHref } from '@/hooks/links'
import { useCanPlay } from '@/hooks/use-can-play'
import { useSelected } from '@/hooks/use-value'
import type { Playable } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { Menu, Sheet, goBack } from '@/ui'
import { PlayerChapters } from './player-chapters'
import { PlayerNotes } from './player-notes'
import { UpNextList } from './up-next-list'

export type PlayerSheet = 'chapters' | 'notes' | 'bookmarks' | 'history' | 'queue' | 'more'

interface Props {
  playable: Playable
  shown: PlayerSheet | null
  onShow: (sheet: PlayerSheet | null) => void
  /** Puts Up Next in the menu, where it has no button. */
  listsQueue?: boolean
}

export function PlayerSheets({ playable, shown, onShow, listsQueue }: Props) {
  const { player, settings } = useCore()
  const { t } = useTranslation('player')
  const byChapter = useSelected(settings.values, ({ scrubberSpan }) => scrubberSpan === 'chapter')
  const { ref, chapters } = playable
  const isEpisode = ref.episodeId !== null
  const onClose = () => onShow(null)
  const canPlay = useCanPlay(ref)
  // Where there can be no sound, Play refuses the place and says why.
  const onJump = (fromSec: number) =>
    canPlay ? player.seek(player.positionSecOf(fromSec)) : void player.play(ref, { fromSec })
  const places = { playableRef: ref, chapters, onClose, onJump }

  return (
    <>
      <Sheet open={shown === 'chapters'} onClose={onClose} title={t('chapters')} scroll={false}>
        <PlayerChapters playable={playable} onChosen={onClose} />
      </Sheet>
      <Sheet
        open={shown === 'notes' && isEpisode}
        onClose={onClose}
        title={t('showNotes', { ns: 'podcasts' })}
      >
        <PlayerNotes
          episodeRef={ref}
          onJump={(fromSec) => {
            onClose()
            onJump(fromSec)
          }}
        />
      </Sheet>
      <Sheet open={shown === 'queue'} onClose={onClose} title={t('queue.title')} scroll={false}>
        {/* iOS shows a sheet over this one only if it comes from inside. */}
        <CoverMenuProvider>
          <UpNextList onPlay={onClose} />
        </CoverMenuProvider>
      </Sheet>
      <BookmarksSheet open={shown === 'bookmarks'} {...places} />
      <HistorySheet open={shown === 'history'} {...places} />
      <Menu
        open={shown === 'more'}
        onClose={onClose}
        title={playable.title}
        actions={[
          listsQueue && { title: t('queue.title'), icon: 'queue', onPress: () => onShow('queue') },
          { title: t('bookmark.list'), icon: 'bookmark', onPress: () => onShow('bookmarks') },
          { title: t('history'), icon: 'history', onPress: () => onShow('history') },
          chapters.length > 0 && {
            title: t(byChapter ? 'spanBook' : 'spanChapter'),
            icon: 'clock',
            onPress: () => settings.change({ scrubberSpan: byChapter ? 'book' : 'chapter' }),
          },
          {
            title: t(isEpisode ? 'showEpisode' : 'showBook'),
            icon: isEpisode ? 'podcast' : 'book',
            onPress() {
              goBack()
              router.navigate(playableHref(ref))
            },
          },
          {
            title: t('stop'),
            icon: 'close',
            onPress() {
              goBack()
              player.close()
            },
          },
        ]}
      />
    </>
  )
}
