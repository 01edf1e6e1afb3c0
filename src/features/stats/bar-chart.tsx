import { Pressable, View } from 'react-native'
import type { DayTotal } from '@/core/stats/days'
import { useFormat } from '@/i18n'
import { host, makeStyles, radius, space, Text } from '@/ui'

const PLOT_HEIGHT = 140
const AXIS_WIDTH = 32
const DATE_WIDTH = 80
const MOST_LABELLED_BARS = 7
const STEPS_MIN = [1, 5, 10, 15, 30, 45, 60, 90, 120, 180, 240, 360]
/** The chart's words sit in fixed places. Its list has them at any size. */
const CAPTION = { variant: 'caption', tabular: true, numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const

const useStyles = makeStyles(({ colors }) => ({
  plot: { height: PLOT_HEIGHT + space.xl, flexDirection: 'row' },
  line: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, borderColor: colors.rule },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '68%',
    maxWidth: 48,
    backgroundColor: colors.accent,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
  },
  faded: { opacity: 0.4 },
  names: { flexDirection: 'row', height: space.xl + space.xs },
  nameSlot: { flex: 1, paddingTop: space.xs },
  date: { position: 'absolute', top: space.xs, right: 0, width: DATE_WIDTH, alignItems: 'flex-end' },
}))

interface Props {
  days: DayTotal[]
  label: string
  pickedDay: string | null
  onPick: (day: string | null) => void
}

/** A week's bars carry their minutes. A month's have an axis, and tell theirs when touched or pointed at. */
export function BarChart({ days, label, pickedDay, onPick }: Props) {
  const styles = useStyles()
  const format = useFormat()
  const labelled = days.length <= MOST_LABELLED_BARS
  const mostMin = Math.max(1, ...days.map(({ sec }) => sec / 60))
  const stepMin = STEPS_MIN.find((step) => 2 * step >= mostMin) ?? Math.ceil(mostMin / 120) * 60
  const heightOf = (minutes: number) => (minutes / (labelled ? mostMin : 2 * stepMin)) * PLOT_HEIGHT
  const indent = { paddingLeft: labelled ? 0 : AXIS_WIDTH }
  const minutesOf = (sec: number) => (sec > 0 && sec < 60 ? '<1' : format.number(sec / 60))

  return (
    <View accessible role="img" aria-label={label}>
      <View style={[styles.plot, indent]}>
        {(labelled ? [0] : [0, stepMin, 2 * stepMin]).map((minutes) => (
          <View key={minutes} style={[styles.line, { bottom: heightOf(minutes) }]}>
            {!labelled && (
              <Text {...CAPTION} tone="soft">
                {format.number(minutes)}
              </Text>
            )}
          </View>
        ))}
        {days.map(({ day, sec }) => (
          <Pressable
            key={day}
            accessible={false}
            tabIndex={-1}
            style={styles.column}
            onPress={() => onPick(day === pickedDay && !host.hasPointer ? null : day)}
            onHoverIn={() => onPick(day)}
            onHoverOut={() => onPick(null)}
          >
            {labelled && (
              <Text {...CAPTION} tone={sec > 0 ? 'ink' : 'soft'}>
                {minutesOf(sec)}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                { height: sec > 0 ? Math.max(2, heightOf(sec / 60)) : 0 },
                pickedDay !== null && pickedDay !== day && styles.faded,
              ]}
            />
          </Pressable>
        ))}
      </View>
      <View style={[styles.names, indent]}>
        {days.map(({ day }, index) => {
          const daysAgo = days.length - 1 - index
          const tone = daysAgo === 0 ? 'ink' : 'soft'
          return (
            <View key={day} style={styles.nameSlot}>
              {labelled ? (
                <Text {...CAPTION} center tone={tone} strong={daysAgo === 0}>
                  {format.weekday(day)}
                </Text>
              ) : (
                daysAgo % 7 === 0 && (
                  <View style={styles.date}>
                    <Text {...CAPTION} tone={tone}>
                      {format.day(day)}
                    </Text>
                  </View>
                )
              )}
            </View>
          )
        })}
      </View>
    </View>
  )
}
