import { useMemo } from 'react'
import { View } from 'react-native'
import type { StatsSnapshot } from '@/core/stats/create-stats'
import { currentStreak, longestStreak } from '@/core/stats/days'
import { useFormat, useTranslation } from '@/i18n'
import { Icon, Inset, makeStyles, space, Text, useLayout } from '@/ui'

const useStyles = makeStyles(({ colors }) => ({
  total: { paddingTop: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  figure: { flexGrow: 1, paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.rule },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrinking: { flexShrink: 1 },
}))

interface Props {
  snapshot: StatsSnapshot
  finishedCount: number
  outdated: boolean
  /** By shorter silences. */
  savedSec: number
}

export function Figures({ snapshot, finishedCount, outdated, savedSec }: Props) {
  const { t } = useTranslation('stats')
  const format = useFormat()
  const styles = useStyles()
  const { wide } = useLayout()
  const { secByDay, today, totalSec, fetchedAtMs } = snapshot
  const [streak, longest] = useMemo(
    () => [currentStreak(secByDay, today), longestStreak(secByDay)],
    [secByDay, today],
  )
  const figures = [
    [t('streak'), t('days', { count: streak })],
    [t('longestStreak'), t('days', { count: longest })],
    [t('daysListened'), format.number(Object.keys(secByDay).length)],
    [t('finished'), format.number(finishedCount)],
  ]

  const note = (icon: 'clock' | 'synced' | 'streak' | 'trim', words: string) => (
    <View style={styles.note}>
      <Icon name={icon} size={16} tone="accent" />
      <Text variant="small" tone="soft" style={styles.shrinking}>
        {words}
      </Text>
    </View>
  )

  return (
    <Inset gap={space.md}>
      <View
        accessible
        role="group"
        aria-label={`${t('total')}: ${format.duration(totalSec)}`}
        style={styles.total}
      >
        <Text variant="small" tone="soft">
          {t('total')}
        </Text>
        <Text variant="display" tone="accent">
          {format.duration(totalSec)}
        </Text>
      </View>
      {outdated
        ? note('clock', t('asOf', { date: format.dateTime(fetchedAtMs) }))
        : note('synced', t('upToDate'))}
      <View style={styles.grid}>
        {figures.map(([label, value]) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[styles.figure, { flexBasis: wide ? '20%' : '40%' }]}
          >
            <Text variant="title">{value}</Text>
            <Text variant="small" tone="soft">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {savedSec > 0 && note('trim', t('timeSaved', { ns: 'sound', time: format.duration(savedSec) }))}
      {!outdated && streak > 0 && !secByDay[today] && note('streak', t('keepStreak'))}
    </Inset>
  )
}
