import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { PlayableCover } from '@/components/playable-cover'
import type { Playable } from '@/core/model/item'
import { Text, space, useLayout } from '@/ui'
import { useStatusLine } from './use-playback'

const COVER_SIZE = { smallest: 64, largest: 520 }

/** The cover, as large as the room that the controls leave. */
export function FittedCover({ playable }: { playable: Playable }) {
  const [room, setRoom] = useState(0)
  const margin = useLayout().short ? space.lg : space.xxl
  const size = Math.min(room, COVER_SIZE.largest)
  return (
    <View style={styles.pane}>
      <View
        style={[styles.room, { left: margin, right: margin, bottom: margin }]}
        onLayout={({ nativeEvent: { layout } }) => setRoom(Math.floor(Math.min(layout.width, layout.height)))}
      >
        {size >= COVER_SIZE.smallest && <PlayableCover raised playable={playable} size={size} />}
      </View>
    </View>
  )
}

export function Titles({ playable }: { playable: Playable }) {
  const { short } = useLayout()
  const status = useStatusLine(playable)
  return (
    <View style={styles.titles}>
      <Text variant={short ? 'section' : 'title'} heading={1} center numberOfLines={short ? 1 : 2}>
        {playable.title}
      </Text>
      {playable.byline !== '' && (
        <Text variant={short ? 'small' : 'body'} tone="soft" center numberOfLines={1}>
          {playable.byline}
        </Text>
      )}
      {status !== undefined && (
        <Text
          variant="label"
          center
          numberOfLines={1}
          aria-live="polite"
          style={{ marginTop: short ? space.xs : space.lg }}
        >
          {status}
        </Text>
      )}
    </View>
  )
}

interface LineProps {
  playable: Playable
  coverSize: number
  isHeading?: boolean
}

/** What is playing, in the height of a bar. */
export function CoverAndTitles({ playable, coverSize, isHeading }: LineProps) {
  const status = useStatusLine(playable)
  return (
    <View style={styles.line}>
      <PlayableCover playable={playable} size={coverSize} />
      <View style={styles.words}>
        <Text
          variant="tile"
          heading={isHeading ? 1 : undefined}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {playable.title}
        </Text>
        <Text variant="small" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {status ?? playable.byline}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  pane: { flexGrow: 1 },
  room: { position: 'absolute', top: space.xs, alignItems: 'center', justifyContent: 'center' },
  titles: { gap: 2 },
  line: { flex: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, minWidth: 0 },
})
