import { router } from 'expo-router'
import { useCore } from '@/hooks/core-context'
import { useSelected, useValue } from '@/hooks/use-value'
import type { Download } from '@/core/downloads/contract'
import { useFormat, useTranslation } from '@/i18n'
import { Banner, dotted, Inset, Text } from '@/ui'
import { TripStatus } from './trip/trip-status'
import { useListeningSec } from './use-listening-sec'

interface Props {
  firstQueued: Download | undefined
  otherAccountsBytes: number
  complete: Download[]
}

export function DownloadsHeader({ firstQueued, ...totals }: Props) {
  const { automaticDownloads } = useCore()
  const { t } = useTranslation('downloads')
  const overLimit = useValue(automaticDownloads.overLimit)
  const declinedCount = useValue(automaticDownloads.declined).length
  return (
    <>
      <SpaceUsed {...totals} />
      <TripStatus />
      {firstQueued && <WifiNotice download={firstQueued} />}
      {declinedCount > 0 && (
        <Banner
          icon="download"
          message={t('declined', { count: declinedCount })}
          action={{ title: t('download'), onPress: automaticDownloads.allowDeclined }}
        />
      )}
      {overLimit > 0 && (
        <Banner
          icon="storage"
          message={t('overLimit', { count: overLimit })}
          action={{ title: t('change'), onPress: () => router.navigate('/settings/automatic-downloads') }}
        />
      )}
    </>
  )
}

function SpaceUsed({ otherAccountsBytes, complete }: Omit<Props, 'firstQueued'>) {
  const { downloads } = useCore()
  const { t } = useTranslation('downloads')
  const format = useFormat()
  const size = useSelected(downloads.usedBytes, (bytes) => (bytes > 0 ? format.bytes(bytes) : null))
  const listeningSec = useListeningSec(complete)
  if (size === null) return null
  return (
    <Inset gap={0}>
      <Text tone="soft" tabular>
        {dotted(
          t('used', { size }),
          listeningSec > 0 && t('toHear', { time: format.duration(listeningSec) }),
        )}
      </Text>
      {otherAccountsBytes > 0 && (
        <Text variant="small" tone="soft" tabular>
          {t('usedElsewhere', { size: format.bytes(otherAccountsBytes) })}
        </Text>
      )}
    </Inset>
  )
}

function WifiNotice({ download }: { download: Download }) {
  const { downloads } = useCore()
  const { t } = useTranslation('downloads')
  const waitsForWifi = useSelected(
    downloads.activity(download.ref),
    ({ waitingFor }) => waitingFor === 'wifi',
  )
  if (!waitsForWifi) return null
  const action = { title: t('change'), onPress: () => router.navigate('/settings') }
  return <Banner icon="wifi" message={t('wifiNotice')} action={action} />
}
