import { useState } from 'react'
import { View } from 'react-native'
import type { StatsSnapshot } from '@/core/stats/create-stats'
import { daysUpTo, sumSec, type DayTotal } from '@/core/stats/days'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, Inset, Row, Section, Segmented, space, Text } from '@/ui'
import { BarChart } from './bar-chart'

const PERIODS = [7, 30]

export function DailyMinutes({ snapshot }: { snapshot: StatsSnapshot }) {
  const { t } = useTranslation('stats')
  const format = useFormat()
  const [count, setCount] = useState(7)
  const [asList, setAsList] = useState(false)
  const [pickedDay, setPickedDay] = useState<string | null>(null)
  const days = daysUpTo(snapshot.secByDay, snapshot.today, count)
  const picked = asList ? undefined : days.find(({ day }) => day === pickedDay)
  const totalSec = sumSec(days)
  const total = format.duration(totalSec)
  const best = days.reduce((a, b) => (b.sec > a.sec ? b : a))
  const nameOf = ({ day }: DayTotal) => `${format.weekday(day)}, ${format.day(day)}`
  const nothing = totalSec === 0 ? t('chart.nothing', { days: count }) : null
  const summary = nothing ?? t('chart.summary', { total, average: format.duration(totalSec / count) })
  const alternative =
    nothing ??
    t('chart.alternative', { days: count, total, day: nameOf(best), most: format.duration(best.sec) })
  const toggle = { title: t(asList ? 'chart.asChart' : 'chart.asList'), onPress: () => setAsList(!asList) }

  return (
    <Section title={t('chart.title')} action={toggle}>
      <Inset gap={space.md}>
        <Segmented
          label={t('chart.period')}
          options={PERIODS.map((value) => ({ value, label: t('days', { count: value }) }))}
          value={count}
          onChange={setCount}
          style={{ maxWidth: 360 }}
        />
        <Text variant="small" tone={picked ? 'accent' : 'soft'} tabular>
          {picked ? dotted(nameOf(picked), format.duration(picked.sec)) : summary}
        </Text>
        {asList ? (
          <View>
            {[...days].reverse().map((entry) => (
              <Row key={entry.day} divider title={nameOf(entry)} value={format.duration(entry.sec)} />
            ))}
          </View>
        ) : (
          <BarChart days={days} label={alternative} pickedDay={picked?.day ?? null} onPick={setPickedDay} />
        )}
      </Inset>
    </Section>
  )
}
