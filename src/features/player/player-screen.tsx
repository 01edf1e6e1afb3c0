import { router } from 'expo-router'
import { useState } from 'react'
import type { Playable } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import {
  EmptyState,
  MovingView,
  Screen,
  makeStyles,
  useDragOffset,
  useLayout,
  useScreenFocus,
  useWindowTitle,
} from '@/ui'
import { CoverPane } from './cover-pane'
import { PlayerControls } from './player-controls'
import { isSideBySide, playerShapeFor } from './player-shape'
import { PlayerSheets, type PlayerSheet } from './player-sheets'
import { useLoadedItem } from './use-playback'

const useStyles = makeStyles(({ colors }) => ({
  player: { flex: 1, backgroundColor: colors.ground },
  across: { flexDirection: 'row' },
}))

export function PlayerScreen() {
  const { t } = useTranslation('player')
  const playable = useLoadedItem()
  if (playable) return <LoadedPlayer playable={playable} />
  return (
    <Screen back title={t('title')}>
      <EmptyState
        icon="headphones"
        title={t('nothing')}
        message={t('nothingHint')}
        action={{ title: t('toLibrary'), onPress: () => router.dismissTo('/browse') }}
      />
    </Screen>
  )
}

function LoadedPlayer({ playable }: { playable: Playable }) {
  const styles = useStyles()
  const shape = playerShapeFor(useLayout())
  const [sheet, setSheet] = useState<PlayerSheet | null>(null)
  const offset = useDragOffset(0)
  useWindowTitle(playable.title)
  const area = useScreenFocus()
  const shared = { playable, shape, onOpen: setSheet }

  return (
    <MovingView
      ref={area}
      role="main"
      offset={offset}
      axis="y"
      style={[styles.player, isSideBySide(shape) && styles.across]}
    >
      <CoverPane {...shared} offset={offset} />
      <PlayerControls {...shared} />
      <PlayerSheets playable={playable} shown={sheet} onShow={setSheet} listsQueue={shape === 'compact'} />
    </MovingView>
  )
}
