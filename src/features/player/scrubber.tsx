import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useSelected, useValue } from '@/hooks/use-value'
import { chapterSpan, type Span } from '@/core/model/chapters'
import type { Playable } from '@/core/model/item'
import { useFormat, useTranslation } from '@/i18n'
import { Slider, Text, space, useLayout } from '@/ui'
import { useChapterIndex } from './use-playback'

const KEY_STEP_SEC = 10
// Dragging to the far end stays inside the span, instead of leaving the chapter or finishing the book.
const END_MARGIN_SEC = 1

export function Scrubber({ playable }: { playable: Playable }) {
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

  return (
    <View>
      <Slider
        label={t('position')}
        value={liveSec}
        max={lengthSec}
        step={KEY_STEP_SEC}
        valueText={(sec) => t('positionOf', { elapsed: format.spoken(sec), total: format.spoken(lengthSec) })}
        onPreview={(sec) => setDrag(sec === null ? null : { span, elapsedSec: sec })}
        onChange={(sec) =>
          player.seek(span.startSec + Math.max(Math.min(sec, lengthSec - END_MARGIN_SEC), 0))
        }
      />
      <View style={styles.times}>
        <Text variant="small" tone="soft" tabular style={styles.side}>
          {format.clock(elapsedSec)}
        </Text>
        {lengthSec < durationSec && !cramped && (
          <Text variant="small" tone="soft" tabular center style={styles.middle}>
            {t('left', { time: format.duration(totalLeftSec) })}
          </Text>
        )}
        <Text variant="small" tone="soft" tabular style={[styles.side, styles.end]}>
          {`−${format.clock((lengthSec - elapsedSec) / speed)}`}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: space.sm, marginBottom: -space.xs },
  side: { flexGrow: 1, flexShrink: 0, minWidth: 64 },
  middle: { flexShrink: 1 },
  end: { textAlign: 'right' },
})
