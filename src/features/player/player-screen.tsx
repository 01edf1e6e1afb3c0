import { router } from 'expo-router'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCoverSource } from '@/components/item-cover'
import type { Playable } from '@/core/model/item'
import { keyOf } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import {
  Backdrop,
  DragToDismiss,
  EmptyState,
  GutterContext,
  IconButton,
  MovingView,
  Screen,
  Text,
  goBack,
  space,
  useDragOffset,
  useLayout,
  useScreenFocus,
  useWindowTitle,
} from '@/ui'
import { ConflictOffer, useHasTwoPlaces } from './conflict-offer'
import { FittedCover, Titles } from './now-playing'
import { PlayerChapters } from './player-chapters'
import { PlayerSheets, type PlayerSheet } from './player-sheets'
import { Scrubber } from './scrubber'
import { ExtendSleep, WayBackOffer } from './sleep-controls'
import { Tools } from './tools'
import { Transport } from './transport'
import { useLoadedItem } from './use-playback'
import { Volume } from './volume'

const CHAPTERS_BESIDE_FROM_WIDTH = 800
const VOLUME_FROM_WIDTH = 480
const COVER_AND_OFFER_FROM_HEIGHT = 880
const COVER_BESIDE_BELOW_HEIGHT = 520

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
  const { t } = useTranslation('player')
  const common = useTranslation().t
  const { width, height } = useLayout()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const [sheet, setSheet] = useState<PlayerSheet | null>(null)
  const offset = useDragOffset(0)
  const cover = useCoverSource(playable.ref, playable.coverVersion, 'small')
  const hasTwoPlaces = useHasTwoPlaces(playable)
  useWindowTitle(playable.title)
  const area = useScreenFocus()

  const hasChapters = playable.chapters.length > 0
  const coverBeside = height < COVER_BESIDE_BELOW_HEIGHT && width > height
  const chaptersBeside = hasChapters && !coverBeside && width >= CHAPTERS_BESIDE_FROM_WIDTH
  const coverAbove = !coverBeside && (!hasTwoPlaces || height >= COVER_AND_OFFER_FROM_HEIGHT)
  const edges = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }

  return (
    <MovingView ref={area} role="main" offset={offset} axis="y" style={styles.fill}>
      <Backdrop
        source={cover}
        title={playable.ref.episodeId ? playable.byline : playable.title}
        style={edges}
      >
        <DragToDismiss offset={offset} onDismiss={goBack} style={styles.bar}>
          <IconButton icon="down" size={26} label={t('minimise')} onPress={goBack} />
          <View style={styles.barMiddle}>
            <ExtendSleep playable={playable} />
          </View>
          {width >= VOLUME_FROM_WIDTH && <Volume />}
          <IconButton icon="queue" label={t('queue.title')} onPress={() => setSheet('queue')} />
          <IconButton icon="more" label={common('more')} onPress={() => setSheet('more')} />
        </DragToDismiss>
        <View style={styles.panes}>
          {coverBeside && (
            <View style={styles.coverPane}>
              <FittedCover playable={playable} />
            </View>
          )}
          <ScrollView
            style={styles.column}
            contentContainerStyle={[styles.controls, coverBeside && styles.tight]}
          >
            {coverAbove && <FittedCover playable={playable} />}
            {hasTwoPlaces && <ConflictOffer playable={playable} />}
            <GutterContext value={0}>
              <WayBackOffer />
            </GutterContext>
            <View>
              <Titles playable={playable} lines={coverAbove ? 2 : 1} />
              <Scrubber playable={playable} />
            </View>
            <Transport playable={playable} size="large" />
            <Tools playable={playable} showsChapters={hasChapters && !chaptersBeside} onOpen={setSheet} />
          </ScrollView>
          {chaptersBeside && (
            <View style={styles.chapters}>
              <Text variant="section" heading={2} style={styles.heading}>
                {t('chapters')}
              </Text>
              <GutterContext value={space.xl}>
                <PlayerChapters key={keyOf(playable.ref)} playable={playable} />
              </GutterContext>
            </View>
          )}
        </View>
      </Backdrop>
      <PlayerSheets playable={playable} shown={sheet} onShow={setSheet} />
    </MovingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  barMiddle: { flex: 1, alignItems: 'center' },
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center', columnGap: '4%' },
  coverPane: { flex: 1, maxWidth: 360, padding: space.xl, paddingTop: 0 },
  column: { flex: 1, maxWidth: 480 },
  controls: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingBottom: space.xl,
  },
  tight: { gap: space.sm, paddingBottom: space.xs },
  chapters: { width: '38%', maxWidth: 440, maxHeight: 760, height: '100%', alignSelf: 'center' },
  heading: { paddingHorizontal: space.xl, paddingVertical: space.md },
})
