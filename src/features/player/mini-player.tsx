import { router } from 'expo-router'
import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { PlayableCover } from '@/components/playable-cover'
import { useSelected, useValue } from '@/hooks/use-value'
import type { Playable } from '@/core/model/item'
import { useFormat, useTranslation } from '@/i18n'
import { IconButton, ProgressBar, Tap, Text, makeStyles, space, useLayout } from '@/ui'
import { WayBackOffer } from './sleep-controls'
import { PlayPause, Skip, Transport } from './transport'
import { useLoadedItem, useStatusLine } from './use-playback'
import { Volume } from './volume'

const BAR_STEPS = 500

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  open: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  words: { flex: 1, minWidth: 0 },
  transport: { width: 260 },
  end: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
  balanced: { flex: 1, paddingLeft: space.md },
}))

export function MiniPlayer() {
  const playable = useLoadedItem()
  return playable && <Bar playable={playable} />
}

function Bar({ playable }: { playable: Playable }) {
  const { t } = useTranslation('player')
  const styles = useStyles()
  const { mode, wide } = useLayout()
  const status = useStatusLine(playable)
  return (
    <View role="region" aria-label={t('title')} style={styles.bar}>
      <WayBackOffer />
      <ShareHeard durationSec={playable.durationSec} />
      <View style={styles.row}>
        <Tap
          aria-label={t('named', { action: t('open'), title: playable.title })}
          style={styles.open}
          onPress={() => router.navigate('/player')}
        >
          <PlayableCover playable={playable} size={wide ? 52 : 44} />
          <View style={styles.words}>
            <Text variant="tile" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {playable.title}
            </Text>
            <Text variant="small" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {status ?? playable.byline}
            </Text>
          </View>
        </Tap>
        {wide ? (
          <>
            <View style={styles.transport}>
              <Transport playable={playable} size="small" />
            </View>
            <View style={[styles.end, mode === 'sidebar' && styles.balanced]}>
              {mode === 'sidebar' && <TimeLeft durationSec={playable.durationSec} />}
              {mode === 'sidebar' && <Volume />}
              <IconButton icon="queue" label={t('queue.title')} onPress={() => router.navigate('/up-next')} />
            </View>
          </>
        ) : (
          <>
            <Skip direction="skipBack" size={28} />
            <PlayPause playable={playable} size={44} />
          </>
        )}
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

function TimeLeft({ durationSec }: { durationSec: number }) {
  const { player } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const speed = useValue(player.speed)
  const time = useSelected(player.positionSec, (sec) =>
    format.duration(Math.max(durationSec - sec, 0) / speed),
  )
  return (
    <Text variant="small" tone="soft" tabular numberOfLines={1}>
      {t('left', { time })}
    </Text>
  )
}
