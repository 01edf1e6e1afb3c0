import { router } from 'expo-router'
import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useSelected } from '@/hooks/use-value'
import type { Playable } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { ProgressBar, Tap, makeStyles, space, useLayout } from '@/ui'
import { BarControls, BarEnding } from './bar-controls'
import { CoverAndTitles } from './now-playing'
import { WayBackOffer } from './sleep/way-back-offer'
import { useHasEnded, useLoadedItem } from './use-playback'

const BAR_STEPS = 500

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  open: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  low: { paddingVertical: space.xs },
  besideScrubber: { flex: 1.5, maxWidth: 320 },
}))

export function MiniPlayer() {
  const playable = useLoadedItem()
  // A book that was slept through to its end is not loaded again next morning.
  return playable ? <Bar playable={playable} /> : <WayBackOffer />
}

function Bar({ playable }: { playable: Playable }) {
  const { t } = useTranslation('player')
  const styles = useStyles()
  const { mode, wide, short } = useLayout()
  const hasEnded = useHasEnded(playable)
  return (
    <View role="region" aria-label={t('title')} style={styles.bar}>
      <WayBackOffer />
      <ShareHeard durationSec={playable.durationSec} />
      <View style={styles.row}>
        <Tap
          aria-label={t('named', { action: t('open'), title: playable.title })}
          style={[styles.open, short && styles.low, mode === 'sidebar' && !hasEnded && styles.besideScrubber]}
          onPress={() => router.navigate('/player')}
        >
          <CoverAndTitles playable={playable} coverSize={short ? 40 : wide ? 52 : 44} />
        </Tap>
        {hasEnded ? <BarEnding playable={playable} /> : <BarControls playable={playable} />}
      </View>
    </View>
  )
}

function ShareHeard({ durationSec }: { durationSec: number }) {
  const steps = useSelected(useCore().player.positionSec, (sec) =>
    Math.round((sec / durationSec) * BAR_STEPS),
  )
  return <ProgressBar value={steps / BAR_STEPS} height={2} />
}
