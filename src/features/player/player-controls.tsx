import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Playable } from '@/core/model/item'
import { keyOf } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { GutterContext, Section, space, useLayout } from '@/ui'
import { ConflictOffer } from './conflict-offer'
import { Ending } from './ending'
import { Titles } from './now-playing'
import { PlayerChapters } from './player-chapters'
import { isSideBySide, type PlayerShape } from './player-shape'
import type { PlayerSheet } from './player-sheets'
import { Scrubber } from './scrubber'
import { WayBackOffer } from './sleep/way-back-offer'
import { Tools } from './tools'
import { Transport } from './transport'
import { useHasEnded } from './use-playback'

const COLUMN_WIDTH = 560
const CAPTIONS_FROM_HEIGHT = 280

interface Props {
  playable: Playable
  shape: PlayerShape
  onOpen: (sheet: PlayerSheet) => void
}

/** All of the player that stands on the ground. It scrolls when the text is too large for the window. */
export function PlayerControls({ playable, shape, onOpen }: Props) {
  const { t } = useTranslation('player')
  const format = useFormat()
  const { short, height } = useLayout()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const hasEnded = useHasEnded(playable)
  const hasChapters = playable.chapters.length > 0
  const listsChapters = hasChapters && shape === 'spread'
  const isBare = height < CAPTIONS_FROM_HEIGHT
  const edges = {
    paddingRight: right,
    paddingBottom: bottom,
    ...(isSideBySide(shape) ? { paddingTop: top } : { paddingLeft: left }),
  }
  const openChapters = hasChapters && !listsChapters ? () => onOpen('chapters') : undefined

  return (
    <View style={[shape === 'stacked' ? styles.shrinks : styles.fill, edges]}>
      <ScrollView
        style={listsChapters && styles.aboveChapters}
        contentContainerStyle={[styles.column, styles.controls, short ? styles.tight : styles.roomy]}
      >
        <GutterContext value={0}>
          <ConflictOffer playable={playable} />
          <WayBackOffer />
          <View>
            {shape !== 'compact' && <Titles playable={playable} />}
            {hasEnded ? (
              <Ending playable={playable} onOpenChapters={openChapters} />
            ) : (
              <Scrubber playable={playable} inline={isBare} />
            )}
          </View>
          {!hasEnded && (
            <>
              <Transport playable={playable} size={isBare ? 'small' : short ? 'medium' : 'large'} />
              <Tools
                playable={playable}
                look={isBare ? 'bare' : 'captioned'}
                onShowBookmarks={() => onOpen('bookmarks')}
                onOpenChapters={openChapters}
                onOpenNotes={playable.ref.episodeId === null ? undefined : () => onOpen('notes')}
              />
            </>
          )}
        </GutterContext>
      </ScrollView>
      {listsChapters && (
        <View style={[styles.column, styles.fill]}>
          <GutterContext value={space.xl}>
            <Section title={t('chapters')} detail={format.number(playable.chapters.length)} />
            <PlayerChapters key={keyOf(playable.ref)} playable={playable} />
          </GutterContext>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrinks: { flexShrink: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  controls: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xl },
  roomy: { gap: space.lg, paddingTop: space.xl, paddingBottom: space.md },
  tight: { justifyContent: 'space-evenly' },
  aboveChapters: { flexGrow: 0, marginTop: space.xl },
})
