import { useCallback, useEffect, useState, type ReactNode } from 'react'
import type { PlayableLabel } from '@/core/model/playable'
import { resumePositionSec } from '@/core/model/progress'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { dotted, Menu, useToast, type MenuAction, type Point } from '@/ui'
import { useCore } from '@/hooks/core-context'
import { useCanPlay } from '@/hooks/use-can-play'
import { CoverMenuContext } from '@/hooks/use-cover-menu'
import { useDownloadMenuAction } from '@/hooks/use-download-menu-action'
import { useHideAction } from '@/hooks/use-hide-action'
import { useItemLabel } from '@/hooks/use-item-label'
import { useIsDownloaded, useIsFinished } from '@/hooks/use-item-status'
import { useQueueActions } from '@/hooks/use-queue-actions'
import { useRowPart } from '@/hooks/use-value'
import { useWant } from '@/hooks/use-want'
import { AddToPlaylistSheet } from './add-to-playlist-sheet'
import { ShowMenu } from './show-menu'

interface Shown {
  playableRef: PlayableRef
  part: 'menu' | 'playlist'
  at?: Point
}

/** One menu serves every cover, since lists reuse their tiles and an action may take one away. */
export function CoverMenuProvider({ children }: { children: ReactNode }) {
  const { accounts } = useCore()
  const [shown, setShown] = useState<Shown | null>(null)
  const open = useCallback(
    (playableRef: PlayableRef, at?: Point) => setShown({ playableRef, at, part: 'menu' }),
    [],
  )
  useEffect(() => accounts.activeId.listen(() => setShown(null)), [accounts])
  return (
    <CoverMenuContext value={open}>
      {children}
      {shown && <ItemMenu {...shown} onShow={setShown} />}
    </CoverMenuContext>
  )
}

type Props = Shown & { onShow: (shown: Shown | null) => void }

function ItemMenu(props: Props) {
  const { playableRef, at, onShow } = props
  const item = useCore().items.summary(playableRef)
  if (item?.mediaType !== 'podcast' || playableRef.episodeId !== null) return <NamedMenu {...props} />
  return (
    <ShowMenu showRef={playableRef} title={item.title} at={at} onClose={() => onShow(null)}>
      {(episodeRef) => <NamedMenu {...props} playableRef={episodeRef} />}
    </ShowMenu>
  )
}

function NamedMenu(props: Props) {
  const label = useItemLabel(props.playableRef)
  return label && <CoverMenu {...props} label={label} />
}

function CoverMenu({ playableRef: ref, part, at, onShow, label }: Props & { label: PlayableLabel }) {
  const { items, player, progress } = useCore()
  const { t } = useTranslation('library')
  const want = useWant(ref, label.libraryId)
  const canPlay = useCanPlay(ref)
  const begun = useRowPart(progress.rows, keyOf(ref), (row) => resumePositionSec(row) > 0)
  const hasAudio = useIsDownloaded(ref) || !items.summary(ref)?.unplayable
  const listening = [...useQueueActions([ref]), useDownloadMenuAction(ref)]
  const marks = [useMarkAction(ref, label.durationSec), useHideAction(ref)]
  const onClose = () => onShow(null)

  const play: MenuAction = {
    title: t(begun ? 'resume' : 'play', { ns: 'common' }),
    subtitle: canPlay ? undefined : t('notDownloaded', { ns: 'player' }),
    icon: 'play',
    disabled: !canPlay,
    onPress: () => void player.play(ref),
  }
  const addToPlaylist: MenuAction = {
    title: t('addTo', { ns: 'playlists' }),
    icon: 'addToList',
    onPress: () => onShow({ playableRef: ref, part: 'playlist' }),
  }
  return (
    <>
      <Menu
        open={part === 'menu'}
        at={at}
        onClose={onClose}
        title={dotted(ref.episodeId !== null && label.byline, label.title || t('untitled'))}
        actions={[
          hasAudio && play,
          ref.episodeId === null && { title: want.title, icon: 'want', onPress: want.toggle },
          ...(hasAudio ? listening : []),
          addToPlaylist,
          ...(hasAudio ? marks : []),
        ]}
      />
      <AddToPlaylistSheet
        playableRef={ref}
        libraryId={label.libraryId}
        open={part === 'playlist'}
        onClose={onClose}
      />
    </>
  )
}

/** A finished book leaves the shelf that it was on, so a toast offers the way back. */
function useMarkAction(ref: PlayableRef, durationSec: number): MenuAction {
  const { progress } = useCore()
  const { t } = useTranslation('item')
  const toast = useToast()
  const unmark = () => progress.markUnfinished(ref)
  if (useIsFinished(ref)) return { title: t('markUnfinished'), icon: 'undo', onPress: unmark }
  return {
    title: t('markFinished'),
    icon: 'check',
    onPress() {
      progress.markFinished(ref, durationSec)
      const undo = { title: t('undo', { ns: 'common' }), onPress: unmark }
      toast({ message: t('markedFinished', { ns: 'library' }), action: undo })
    },
  }
}
