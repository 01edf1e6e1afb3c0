import { router, useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { ConnectionBanner } from '@/components/connection-banner'
import { useCore } from '@/hooks/core-context'
import { useConnectionStatus } from '@/hooks/use-account'
import { useRow, useValue } from '@/hooks/use-value'
import { timeSavedId } from '@/core/playback/sound/create-sound'
import { snapshotId, type StatsSnapshot } from '@/core/stats/create-stats'
import { useTranslation } from '@/i18n'
import { Button, EmptyState, LoadingState, Screen, useLayout } from '@/ui'
import { DailyMinutes } from './daily-minutes'
import { Figures } from './figures'
import { MostListened, RecentlyFinished } from './item-lists'
import { YearCalendar } from './year-calendar'

const TWO_COLUMNS_FROM = 900
const WIDEST = 1280
const MAIN_SHARE = 0.58

export function StatsScreen() {
  const { accounts, device, stats } = useCore()
  const { t } = useTranslation('stats')
  const accountId = useValue(accounts.activeId)
  const snapshot = useRow(stats.snapshots, accountId && snapshotId(accountId))
  const failures = useValue(stats.failures)
  const current = useValue(stats.current)
  const online = useConnectionStatus() === 'online'
  const inForeground = useValue(device.inForeground)
  useFocusEffect(
    useCallback(() => {
      if (accountId && online && inForeground) void stats.refresh(accountId)
    }, [stats, accountId, online, inForeground]),
  )
  if (accountId === null) return null

  const failure = failures[accountId]
  const isUnavailable = !online || Boolean(failure)
  return (
    <Screen
      title={t('title')}
      actions={
        Boolean(snapshot?.totalSec) && (
          <Button
            variant="quiet"
            title={t('year.title')}
            shortIcon="browse"
            onPress={() => router.push('/your-year')}
          />
        )
      }
    >
      <ConnectionBanner failure={failure} onRetry={() => void stats.refresh(accountId)} />
      {snapshot ? (
        <Report accountId={accountId} snapshot={snapshot} outdated={!online || !current[accountId]} />
      ) : isUnavailable ? (
        <EmptyState icon="stats" title={t('unread')} message={t('unreadHint')} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  )
}

function Report({
  accountId,
  snapshot,
  outdated,
}: {
  accountId: string
  snapshot: StatsSnapshot
  outdated: boolean
}) {
  const { progress, stats, sound } = useCore()
  const { t } = useTranslation('stats')
  const { contentWidth, gutter, fontScale } = useLayout()
  useValue(progress.listVersion)
  const finished = stats.finishedBooks(accountId)
  const savedSec = useRow(sound.timeSaved, timeSavedId(accountId))?.sec ?? 0
  const width = Math.min(contentWidth, WIDEST)
  const twoColumns = width >= TWO_COLUMNS_FROM * fontScale
  const mainWidth = twoColumns ? Math.round(width * MAIN_SHARE) : width

  const chart = <DailyMinutes snapshot={snapshot} />
  const calendar = <YearCalendar snapshot={snapshot} width={mainWidth - 2 * gutter} />
  const top = <MostListened accountId={accountId} items={snapshot.topItems} />
  const books = <RecentlyFinished accountId={accountId} books={finished} />
  const browse = { title: t('browse'), onPress: () => router.navigate('/browse') }

  return (
    <View style={styles.report}>
      <Figures snapshot={snapshot} finishedCount={finished.length} outdated={outdated} savedSec={savedSec} />
      {snapshot.totalSec === 0 ? (
        <>
          <EmptyState icon="headphones" title={t('empty')} message={t('emptyHint')} action={browse} />
          {books}
        </>
      ) : twoColumns ? (
        <View style={styles.columns}>
          <View style={{ width: mainWidth }}>
            {chart}
            {calendar}
          </View>
          <View style={styles.side}>
            {top}
            {books}
          </View>
        </View>
      ) : (
        <>
          {chart}
          {top}
          {calendar}
          {books}
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  report: { maxWidth: WIDEST },
  columns: { flexDirection: 'row' },
  side: { flex: 1 },
})
