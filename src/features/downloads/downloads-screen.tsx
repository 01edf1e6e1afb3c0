import { router } from 'expo-router'
import { useMemo } from 'react'
import { ConnectionBanner } from '@/bindings/connection-banner'
import { useCore } from '@/bindings/core-context'
import { useRows, useValue } from '@/bindings/use-value'
import type { Download } from '@/core/downloads/contract'
import { inQueueOrder } from '@/core/downloads/slots'
import { useFormat, useTranslation } from '@/i18n'
import { EmptyState, List, Screen, Section } from '@/ui'
import { DownloadRow } from './download-row'
import { DownloadsHeader } from './downloads-header'

interface Heading {
  section: 'failed' | 'unfinished' | 'complete'
  count: number
}

type Entry = Heading | Download

const idOf = (entry: Entry) => ('section' in entry ? entry.section : entry.folder)
const typeOf = (entry: Entry) => ('section' in entry ? 'heading' : 'download')
const renderEntry = (entry: Entry) =>
  'section' in entry ? <SectionHeading {...entry} /> : <DownloadRow download={entry} />

function arrange(rows: readonly Download[], accountId: string | null) {
  const own = rows.filter(({ ref }) => ref.accountId === accountId)
  const failed = own.filter(({ state }) => state === 'failed').sort(inQueueOrder)
  const unfinished = own.filter(({ state }) => state !== 'complete' && state !== 'failed').sort(inQueueOrder)
  const complete = own.filter(({ state }) => state === 'complete').sort((a, b) => b.serial - a.serial)
  const headed = (section: Heading['section'], some: Download[]): Entry[] =>
    some.length > 0 ? [{ section, count: some.length }, ...some] : []
  return {
    entries: [
      ...headed('failed', failed),
      ...headed('unfinished', unfinished),
      ...headed('complete', complete),
    ],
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
  const { entries, ...header } = useMemo(() => arrange(rows, accountId), [rows, accountId])

  return (
    <Screen title={t('title')} scroll={false} narrow>
      <List
        data={entries}
        keyOf={idOf}
        typeOf={typeOf}
        renderItem={renderEntry}
        onRefresh={() => accountId && void downloads.refresh(accountId)}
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
