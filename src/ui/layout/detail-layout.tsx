import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { READING_WIDTH, space } from '../theme/tokens'
import { GutterContext, useLayout } from './layout'
import { Inset } from './section'

/** Whether a detail screen has two panes here, and how large its cover is. */
export function useDetailLayout() {
  const { contentWidth, height, gutter, short } = useLayout()
  const twoPane = contentWidth >= (short ? 560 : 700)
  const asideWidth = contentWidth >= 1000 ? 320 : 260
  const coverSize = Math.round(
    twoPane ? Math.min(asideWidth, height * (short ? 0.3 : 0.45)) : Math.min(240, contentWidth * 0.58),
  )
  return { twoPane, coverSize, paneWidth: asideWidth + gutter + space.sm }
}

interface Props {
  /** The cover and the actions: beside the content on a wide screen, above it on a phone. */
  aside: ReactNode
  /** Content to scroll, or a function that returns a `List` with the given element atop its header. */
  children: ReactNode | ((header: ReactElement | null) => ReactNode)
}

export function DetailLayout({ aside, children }: Props) {
  const { twoPane, paneWidth } = useDetailLayout()
  const { gutter } = useLayout()
  const header = twoPane ? null : <Inset style={styles.header}>{aside}</Inset>
  const content =
    typeof children === 'function' ? (
      children(header)
    ) : (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.end}>
        {header}
        {children}
      </ScrollView>
    )

  return (
    <View style={styles.panes}>
      {twoPane && (
        <ScrollView
          style={[styles.aside, { width: paneWidth }]}
          contentContainerStyle={[styles.asideContent, { paddingLeft: gutter }]}
        >
          <GutterContext value={0}>{aside}</GutterContext>
        </ScrollView>
      )}
      <View style={[styles.content, { maxWidth: READING_WIDTH + 4 * gutter }]}>{content}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  aside: { flexGrow: 0, flexShrink: 0 },
  asideContent: { gap: space.lg, paddingTop: space.sm, paddingRight: space.sm, paddingBottom: space.xxl },
  header: { paddingTop: space.sm, paddingBottom: space.lg },
  content: { flex: 1 },
  end: { paddingBottom: space.xxl },
})
