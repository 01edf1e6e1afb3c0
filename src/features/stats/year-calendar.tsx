import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import type { StatsSnapshot } from '@/core/stats/create-stats'
import { sumSec, yearOfMonths, type DayTotal, type MonthTotals } from '@/core/stats/days'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, IconButton, Inset, Section, space, Text, useTheme } from '@/ui'

const SIX_ACROSS_FROM = 560
const SHADES = [
  { underSec: 900, opacity: 0.3 },
  { underSec: 1800, opacity: 0.52 },
  { underSec: 3600, opacity: 0.76 },
  { underSec: Infinity, opacity: 1 },
]

const shadeOf = (sec: number) => (sec > 0 ? SHADES.findIndex(({ underSec }) => sec < underSec) : -1)
const countHeard = (days: DayTotal[]) => days.filter(({ sec }) => sec > 0).length

function useMonthName() {
  const format = useFormat()
  return (day = '') => `${format.month(day)} ${day.slice(0, 4)}`
}

export function YearCalendar({
  snapshot: { secByDay, today },
  width,
}: {
  snapshot: StatsSnapshot
  width: number
}) {
  const { t } = useTranslation('stats')
  const format = useFormat()
  const monthName = useMonthName()
  const { colors } = useTheme()
  const [yearsBack, setYearsBack] = useState(0)
  const months = useMemo(() => yearOfMonths(secByDay, today, yearsBack), [secByDay, today, yearsBack])
  const days = months.flatMap((month) => month.days)
  const firstDay = days[0]?.day ?? today
  const hasEarlier = Object.keys(secByDay).some((day) => day < firstDay)
  const across = width >= SIX_ACROSS_FROM ? 6 : 4
  // Leaves room for a scroll bar.
  const monthWidth = Math.floor((width - across * space.md) / across)

  return (
    <Section title={t('calendar.title')}>
      <Inset gap={space.md}>
        <View style={styles.line}>
          <View style={styles.fill}>
            <Text variant="label">{`${monthName(firstDay)} – ${monthName(days.at(-1)?.day)}`}</Text>
            <Text variant="small" tone="soft">
              {dotted(t('days', { count: countHeard(days) }), format.duration(sumSec(days)))}
            </Text>
          </View>
          {(hasEarlier || yearsBack > 0) && (
            <>
              <IconButton
                icon="back"
                label={t('calendar.earlier')}
                disabled={!hasEarlier}
                onPress={() => setYearsBack(yearsBack + 1)}
              />
              <IconButton
                icon="forward"
                label={t('calendar.later')}
                disabled={yearsBack === 0}
                onPress={() => setYearsBack(yearsBack - 1)}
              />
            </>
          )}
        </View>
        <View style={styles.months}>
          {months.map((month) => (
            <View key={month.firstDay} style={{ width: `${Math.floor(1000 / across) / 10}%` }}>
              <Month month={month} today={today} width={monthWidth} />
            </View>
          ))}
        </View>
        <View aria-hidden style={styles.legend}>
          {SHADES.map(({ underSec, opacity }, index) => (
            <View key={underSec} style={styles.line}>
              <View style={[styles.swatch, { backgroundColor: colors.accent, opacity }]} />
              <Text variant="caption" tone="soft">
                {Number.isFinite(underSec)
                  ? t('calendar.under', { time: format.duration(underSec) })
                  : t('calendar.from', { time: format.duration(SHADES[index - 1]?.underSec ?? 0) })}
              </Text>
            </View>
          ))}
        </View>
      </Inset>
    </Section>
  )
}

function Month({ month, today, width }: { month: MonthTotals; today: string; width: number }) {
  const { t } = useTranslation('stats')
  const format = useFormat()
  const { colors } = useTheme()
  const { firstDay, firstWeekday, days } = month
  const label = t('calendar.month', {
    month: useMonthName()(firstDay),
    days: t('days', { count: countHeard(days) }),
    total: format.duration(sumSec(days)),
  })
  // One path for each shade, since a year of single squares would be 365 native views.
  const squares = (wanted: (day: DayTotal) => boolean) =>
    days
      .map((day, index) => {
        const slot = firstWeekday + index
        return wanted(day) ? `M${slot % 7} ${Math.floor(slot / 7)}h0.84v0.84h-0.84z` : ''
      })
      .join('')

  return (
    <View accessible role="img" aria-label={label} style={styles.month}>
      <Text variant="caption" tone="soft" numberOfLines={1}>
        {format.month(firstDay)}
      </Text>
      <Svg width={width} height={(width * 6) / 7} viewBox="0 0 7 6">
        <Path d={squares(({ day, sec }) => sec === 0 && day <= today)} fill={colors.sunken} />
        <Path
          d={squares(({ day, sec }) => sec === 0 && day > today)}
          fill={colors.sunken}
          fillOpacity={0.4}
        />
        {SHADES.map(({ opacity }, shade) => (
          <Path
            key={shade}
            d={squares(({ sec }) => shadeOf(sec) === shade)}
            fill={colors.accent}
            fillOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
  months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, marginRight: -space.sm },
  month: { gap: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  swatch: { width: 10, height: 10 },
})
