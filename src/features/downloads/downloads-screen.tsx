import { router, useFocusEffect } from 'expo-router'
import { useCallback, useMemo } from 'react'
import { ConnectionBanner } from '@/components/connection-banner'
import { useCore } from '@/hooks/core-context'
import { useRows, useValue } from '@/hooks/use-value'
import type { Download, FoundFolder } from '@/core/downloads/contract'
import { inQueueOrder } from '@/core/downloads/queue/concurrency'
import { useFormat, useTranslation } from '@/i18n'
import { Button, EmptyState, List, Screen, Section } from '@/ui'
import { DownloadRow } from './download-row'
import { DownloadsHeader } from './downloads-header'
import { FoundRow } from './found-row'

interface Heading {
  section: 'failed' | 'unfinished' | 'complete' | 'found'
  count: number
}

type Entry = Heading | Download | FoundFolder

const typeOf = (entry: Entry) => ('section' in entry ? 'heading' : 'ref' in entry ? 'download' : 'found')
// A folder that is being given back is a download and a found one for a moment.
const idOf = (entry: Entry) => `${typeOf(entry)}/${'section' in entry ? entry.section : entry.folder}`

function renderEntry(entry: Entry) {
  if ('section' in entry) return <SectionHeading {...entry} />
  return 'ref' in entry ? <DownloadRow download={entry} /> : <FoundRow found={entry} />
}

function arrange(rows: readonly Download[], found: readonly FoundFolder[], accountId: string | null) {
  const own = rows.filter(({ ref }) => ref.accountId === accountId)
  const failed = own.filter(({ state }) => state === 'failed').sort(inQueueOrder)
  const unfinished = own.filter(({ state }) => state !== 'complete' && state !== 'failed').sort(inQueueOrder)
  const complete = own.filter(({ state }) => state === 'complete').sort((a, b) => b.serial - a.serial)
  const headed = (section: Heading['section'], some: readonly Entry[]): Entry[] =>
    some.length > 0 ? [{ section, count: some.length }, ...some] : []
  return {
    entries: [
      ...headed('failed', failed),
      ...headed('unfinished', unfinished),
      ...headed('complete', complete),
      ...headed('found', found),
    ],
    complete,
    firstQueued: unfinished.find(({ state }) => state === 'queued'),
    otherAccountsBytes: rows.reduce(
      (sum, row) => sum + (row.ref.accountId === accountId ? 0 : row.receivedBytes),
      0,
    ),
  }
}

export function DownloadsScreen() {
  const { downloads, accounts } = useCore()
  const { t } = useTranslation('downloads')
  const rows = useRows(downloads.rows)
  const accountId = useValue(accounts.activeId)
  const found = useValue(downloads.found)
  const { entries, ...header } = useMemo(() => arrange(rows, found, accountId), [rows, found, accountId])
  useFocusEffect(useCallback(() => void downloads.verifyAll(), [downloads]))

  function refresh() {
    void downloads.verifyAll()
    if (accountId) void downloads.refresh(accountId)
  }

  return (
    <Screen
      title={t('title')}
      scroll={false}
      narrow
      actions={
        <Button
          variant="quiet"
          title={t('trip.title')}
          shortIcon="download"
          onPress={() => router.push('/trip')}
        />
      }
    >
      <List
        data={entries}
        keyOf={idOf}
        typeOf={typeOf}
        renderItem={renderEntry}
        onRefresh={refresh}
        header={
          <>
            <DownloadsHeader {...header} />
            <ConnectionBanner />
          </>
        }
        empty={
          <EmptyState
            icon="download"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ title: t('empty.action'), onPress: () => router.navigate('/browse') }}
          />
        }
      />
    </Screen>
  )
}

function SectionHeading({ section, count }: Heading) {
  const { t } = useTranslation('downloads')
  return <Section title={t(`sections.${section}`)} detail={useFormat().number(count)} />
}
