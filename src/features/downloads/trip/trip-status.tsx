import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import { useFormat, useTranslation } from '@/i18n'
import { Banner } from '@/ui'
import { useListeningSec } from '../use-listening-sec'

const ICONS = { packing: 'download', checking: 'download', stuck: 'warning', ready: 'downloaded' } as const

export function TripStatus() {
  const { trips } = useCore()
  const { t } = useTranslation('downloads')
  const format = useFormat()
  const trip = useValue(trips.current)
  const time = format.duration(useListeningSec(trip?.downloads ?? []))
  const accountId = trip?.downloads[0]?.ref.accountId
  if (!trip || !accountId) return null
  const done = trip.downloads.filter(({ state }) => state === 'complete').length
  return (
    <Banner
      icon={ICONS[trip.state]}
      message={t(`trip.state.${trip.state}`, { time, done, total: trip.downloads.length })}
      onDismiss={() => trips.end(accountId)}
    />
  )
}
