import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ItemCover } from '@/components/item-cover'
import type { ItemRef } from '@/core/model/refs'
import type { ShowEpisode } from '@/core/model/playable'
import { space, Text, useDetailLayout } from '@/ui'

const SMALL_COVER = 104

export function Heading({ title, facts, children }: { title: string; facts: string; children: ReactNode }) {
  const { twoPane } = useDetailLayout()
  return (
    <View style={styles.heading}>
      <Text variant={twoPane ? 'display' : 'section'} heading={1}>
        {title}
      </Text>
      {children ? <Text tone="soft">{children}</Text> : null}
      <Text variant="small" tone="soft">
        {facts}
      </Text>
    </View>
  )
}

interface Props {
  showRef: ItemRef
  show: ShowEpisode['show']
  /** Stands beside a small cover on a phone, so that episodes start on the first screenful. */
  heading: ReactNode
}

export function CoverWithHeading({ showRef, show, heading }: Props) {
  const { twoPane, coverSize } = useDetailLayout()
  return (
    <View style={[styles.row, twoPane && styles.centred]}>
      <ItemCover
        itemRef={showRef}
        coverVersion={show.coverVersion}
        mediaType="podcast"
        title={show.title}
        size={twoPane ? coverSize : SMALL_COVER}
        raised={twoPane}
      />
      {!twoPane && <View style={styles.words}>{heading}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  centred: { justifyContent: 'center' },
  words: { flex: 1, alignSelf: 'center' },
})
