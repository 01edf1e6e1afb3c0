import { useRef } from 'react'
import {
  ScrollView,
  View,
  type KeyDownEvent,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from 'react-native'
import { host } from '../host'
import { useGutter, useLayout } from '../layout/layout'
import { Text } from '../text/text'
import { makeStyles } from '../theme/theme'
import { TARGET, radius, space } from '../theme/tokens'
import { Tap } from './tap'

interface Props<T> {
  label: string
  options: readonly { value: T; label: string }[]
  value: T
  onChange: (value: T) => void
  style?: StyleProp<ViewStyle>
}

const ARROW_STEP: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 }

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.rule },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  title: { fontWeight: '500' },
  tab: {
    minHeight: TARGET,
    minWidth: TARGET,

    justifyContent: 'center',
    alignItems: 'center',
  },
  mark: { position: 'absolute', bottom: 0, height: 2, backgroundColor: colors.accent },
  segments: { flexDirection: 'row', backgroundColor: colors.sunken, borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: space.lg,
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  thumb: {
    position: 'absolute',
    top: 3,
    right: 3,
    bottom: 3,
    left: 3,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}))

function useTabProps<T>({ options, value, onChange }: Props<T>) {
  const tabs = useRef<(ViewInstance | null)[]>([])
  return (option: Props<T>['options'][number], index: number) => ({
    role: 'tab' as const,
    'aria-selected': option.value === value,
    ref: (tab: ViewInstance | null) => void (tabs.current[index] = tab),
    onPress: () => onChange(option.value),
    onKeyDown(event: KeyDownEvent) {
      const step = ARROW_STEP[event.nativeEvent.key]
      if (!step || !host.isDesktop) return
      const next = (index + step + options.length) % options.length
      event.preventDefault()
      tabs.current[next]?.focus()
      onChange((options[next] ?? option).value)
    },
  })
}

/** Underlined tabs across a screen. They scroll sideways when they do not fit. */
export function Tabs<T extends string | number>(props: Props<T>) {
  const styles = useStyles()
  const tabProps = useTabProps(props)
  const { wide } = useLayout()
  const side = wide ? space.md : 6
  const paddingHorizontal = Math.max(0, useGutter() - side)
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, props.style]}
      contentContainerStyle={styles.tabs}
    >
      <View
        role="tablist"
        aria-label={props.label}
        style={[styles.tabs, !wide && props.options.length > 3 && styles.spread, { paddingHorizontal }]}
      >
        {props.options.map((option, index) => (
          <Tap
            key={option.value}
            style={[styles.tab, { paddingHorizontal: side }]}
            {...tabProps(option, index)}
          >
            <Text
              variant={wide ? 'label' : 'small'}
              tone={option.value === props.value ? 'accent' : 'soft'}
              style={styles.title}
            >
              {option.label}
            </Text>
            {option.value === props.value && <View style={[styles.mark, { left: side, right: side }]} />}
          </Tap>
        ))}
      </View>
    </ScrollView>
  )
}

/** Two to four short choices side by side. */
export function Segmented<T extends string | number>(props: Props<T>) {
  const styles = useStyles()
  const tabProps = useTabProps(props)
  return (
    <View role="tablist" aria-label={props.label} style={[styles.segments, props.style]}>
      {props.options.map((option, index) => (
        <Tap key={option.value} style={styles.segment} {...tabProps(option, index)}>
          {option.value === props.value && <View style={styles.thumb} />}
          <Text variant="label" center tone={option.value === props.value ? 'ink' : 'soft'}>
            {option.label}
          </Text>
        </Tap>
      ))}
    </View>
  )
}
