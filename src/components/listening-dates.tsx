import { listeningDates } from '@/core/model/listening-dates'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useCore } from '@/hooks/core-context'
import { useRowPart } from '@/hooks/use-value'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, Text } from '@/ui'

/** When a finished item was begun and ended. */
export function ListeningDates({ playableRef, center }: { playableRef: PlayableRef; center?: boolean }) {
  const { t } = useTranslation('item')
  const format = useFormat()
  const words = useRowPart(useCore().progress.rows, keyOf(playableRef), (row) => {
    const dates = listeningDates(row)
    if (!dates) return null
    const began = dates.beganAtMs !== null && t('began', { date: format.date(dates.beganAtMs) })
    return dotted(began, t('ended', { date: format.date(dates.endedAtMs) }))
  })
  return words === null ? null : (
    <Text variant="small" tone="soft" center={center}>
      {words}
    </Text>
  )
}
