import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Button } from '../controls/button'
import { Text } from '../text/text'
import { makeStyles } from '../theme/theme'
import { TARGET, space } from '../theme/tokens'
import { GutterContext, useGutter, useLayout } from './layout'

const useStyles = makeStyles(() => ({
  section: { marginTop: space.lg },
  heading: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.xl,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  action: { marginHorizontal: -space.md },
}))

/** Gives its children the side margins, which rows, shelves and banners otherwise add themselves. */
export function Inset({
  gap = space.lg,
  style,
  children,
}: {
  gap?: number
  style?: StyleProp<ViewStyle>
  children: ReactNode
}) {
  return (
    <View style={[{ gap, paddingHorizontal: useGutter() }, style]}>
      <GutterContext value={0}>{children}</GutterContext>
    </View>
  )
}

interface SectionProps {
  title: string
  detail?: string
  action?: { title: string; label?: string; onPress: () => void }
  children?: ReactNode
}

export function Section({ title, detail, action, children }: SectionProps) {
  const styles = useStyles()
  const { short } = useLayout()
  return (
    <View style={!short && styles.section}>
      <View style={[styles.heading, { paddingHorizontal: useGutter() }]}>
        <Text variant="section" heading={2} style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="soft" tabular>
            {detail}
          </Text>
        ) : null}
        {action && <Button variant="quiet" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  )
}
