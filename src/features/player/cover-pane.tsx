import { StatusBar } from 'expo-status-bar'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Playable } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import {
  Binding,
  DragToDismiss,
  IconButton,
  TARGET,
  goBack,
  space,
  useLayout,
  type useDragOffset,
} from '@/ui'
import { CoverAndTitles, FittedCover } from './now-playing'
import { isSideBySide, type PlayerShape } from './player-shape'
import type { PlayerSheet } from './player-sheets'
import { ExtendSleep } from './sleep/sleep-controls'
import { Volume } from './volume'

const BAR_HEIGHT = TARGET + 2 * space.xs
const VOLUME_FROM_WIDTH = 480
const SHARE_BESIDE = 0.46

interface Props {
  playable: Playable
  shape: PlayerShape
  offset: ReturnType<typeof useDragOffset>
  onOpen: (sheet: PlayerSheet) => void
}

/** The player's top bar and its cover. A drag down anywhere on it hides the player. */
export function CoverPane({ playable, shape, offset, onOpen }: Props) {
  const { t } = useTranslation('player')
  const common = useTranslation().t
  const layout = useLayout()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const isBeside = isSideBySide(shape)
  const isCompact = shape === 'compact'
  const width = Math.round(layout.width * (isBeside ? SHARE_BESIDE : 1))
  // The status bar has one colour, so it stands either on the cloth or on the ground.
  const edges = isBeside
    ? { marginTop: top, paddingBottom: bottom }
    : { paddingTop: top, paddingRight: right }

  return (
    <Binding
      title={playable.ref.episodeId ? playable.byline : playable.title}
      style={[{ width, paddingLeft: left }, edges, shape === 'stacked' && styles.grows]}
    >
      {!isBeside && <StatusBar style="light" />}
      <DragToDismiss offset={offset} onDismiss={goBack} style={styles.grows}>
        <View style={styles.bar}>
          <IconButton icon="down" size={26} label={t('minimise')} onPress={goBack} />
          {isCompact ? (
            <CoverAndTitles playable={playable} coverSize={40} isHeading />
          ) : (
            <>
              <View style={styles.middle}>
                <ExtendSleep playable={playable} />
              </View>
              {width >= VOLUME_FROM_WIDTH && <Volume />}
              <IconButton icon="queue" label={t('queue.title')} onPress={() => onOpen('queue')} />
            </>
          )}
          <IconButton icon="more" label={common('more')} onPress={() => onOpen('more')} />
        </View>
        {!isCompact && <FittedCover playable={playable} />}
      </DragToDismiss>
    </Binding>
  )
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  bar: { minHeight: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  middle: { flex: 1, alignItems: 'center' },
})
