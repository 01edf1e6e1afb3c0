import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { PlayableCover } from '@/components/playable-cover'
import type { Playable } from '@/core/model/item'
import { Text, space } from '@/ui'
import { useStatusLine } from './use-playback'

/** The cover, as large as the room that the controls leave. */
export function FittedCover({ playable }: { playable: Playable }) {
  const [size, setSize] = useState(0)
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.floor(Math.min(layout.width, layout.height)))}
    >
      <View style={styles.cover}>{size > 0 && <PlayableCover raised playable={playable} size={size} />}</View>
    </View>
  )
}

export function Titles({ playable, lines }: { playable: Playable; lines: number }) {
  const status = useStatusLine(playable)
  return (
    <View style={styles.titles}>
      <Text variant="title" heading={1} center numberOfLines={lines}>
        {playable.title}
      </Text>
      {playable.byline !== '' && (
        <Text tone="soft" center numberOfLines={1}>
          {playable.byline}
        </Text>
      )}
      {status !== undefined && (
        <Text variant="label" center numberOfLines={1} aria-live="polite" style={styles.status}>
          {status}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 120, maxHeight: 440, alignSelf: 'stretch' },
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  titles: { gap: 2 },
  status: { marginTop: space.xl },
})
