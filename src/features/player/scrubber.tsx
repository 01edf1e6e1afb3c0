import { useState, type ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useSelected, useValue } from '@/hooks/use-value'
import { chapterSpan, scrubbedToSec, type Span } from '@/core/model/chapters'
import type { Playable } from '@/core/model/item'
import { useFormat, useTranslation } from '@/i18n'
import { Slider, Text, space, useLayout } from '@/ui'
import { useChapterIndex } from './use-playback'

const KEY_STEP_SEC = 10
const DIGIT_WIDTH = 8

/** `inline` puts the times at the ends of the track, to fit a bar. */
export function Scrubber({ playable, inline }: { playable: Playable; inline?: boolean }) {
  const { player, settings } = useCore()
  const { t } = useTranslation('player')
  const format = useFormat()
  const { cramped } = useLayout()
  const { chapters, durationSec } = playable
  const byChapter = useSelected(settings.values, ({ scrubberSpan }) => scrubberSpan === 'chapter')
  const chapterIndex = useChapterIndex(playable)
  const speed = useValue(player.speed)
  const liveSpan = chapterSpan(byChapter ? chapters : [], chapterIndex, durationSec)
  const liveSec = useSelected(player.positionSec, (sec) => Math.floor(Math.max(sec - liveSpan.startSec, 0)))
  // The span is held during a drag, since the chapter may end under the finger.
  const [drag, setDrag] = useState<{ span: Span; elapsedSec: number } | null>(null)

  const span = drag?.span ?? liveSpan
  const lengthSec = span.endSec - span.startSec
  const elapsedSec = drag?.elapsedSec ?? liveSec
  const totalLeftSec = (durationSec - span.startSec - elapsedSec) / speed

  const slider = (
    <Slider
      label={t('position')}
      value={liveSec}
      max={lengthSec}
      step={KEY_STEP_SEC}
      valueText={(sec) => t('positionOf', { elapsed: format.spoken(sec), total: format.spoken(lengthSec) })}
      onPreview={(sec) => setDrag(sec === null ? null : { span, elapsedSec: sec })}
      onChange={(sec) => player.seek(scrubbedToSec(span, sec))}
      style={inline && styles.fill}
    />
  )
  const elapsed = format.clock(elapsedSec)
  const remaining = `−${format.clock((lengthSec - elapsedSec) / speed)}`

  if (inline) {
    // As wide as the longest time, so that the track keeps its length under the finger.
    const room = { minWidth: (format.clock(lengthSec).length + 1) * DIGIT_WIDTH }
    return (
      <View style={styles.line}>
        <Time style={[room, styles.end]}>{elapsed}</Time>
        {slider}
        <Time style={room}>{remaining}</Time>
      </View>
    )
  }
  return (
    <View>
      {slider}
      <View style={styles.times}>
        <Time style={styles.side}>{elapsed}</Time>
        {lengthSec < durationSec && !cramped && (
          <Time center style={styles.middle}>
            {t('left', { time: format.duration(totalLeftSec) })}
          </Time>
        )}
        <Time style={[styles.side, styles.end]}>{remaining}</Time>
      </View>
    </View>
  )
}

const Time = (props: ComponentProps<typeof Text>) => <Text variant="small" tone="soft" tabular {...props} />

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  times: { flexDirection: 'row', gap: space.sm, marginTop: -space.sm, pointerEvents: 'none' },
  side: { flexGrow: 1, flexShrink: 0, minWidth: 64 },
  middle: { flexShrink: 1 },
  end: { textAlign: 'right' },
})
