import { keyOf } from '@/core/model/refs'
import type { HistoryEntry, HistoryKind } from '@/core/progress/contract'
import { useFormat, useTranslation } from '@/i18n'
import { EmptyState, Row, Sheet } from '@/ui'
import { useCore } from '@/hooks/core-context'
import type { PlaceSheetProps } from './place-sheet-props'
import { usePlaceText } from '@/hooks/use-place-text'
import { useRow } from '@/hooks/use-value'

const ICONS = {
  paused: 'pause',
  jumped: 'undo',
  replaced: 'history',
  elsewhere: 'device',
  finished: 'finished',
  unfinished: 'refresh',
  ended: 'finished',
  reopened: 'refresh',
} as const satisfies Record<HistoryKind, string>

export function HistorySheet(props: PlaceSheetProps) {
  const { t } = useTranslation('sync')
  return (
    <Sheet open={props.open} onClose={props.onClose} title={t('history.title')}>
      <Entries {...props} />
    </Sheet>
  )
}

function Entries({ playableRef, chapters, onClose, onJump }: PlaceSheetProps) {
  const { t } = useTranslation('sync')
  const format = useFormat()
  const placeText = usePlaceText(playableRef.accountId, chapters)
  const entries = useRow(useCore().progress.history, keyOf(playableRef))?.entries

  function whatHappened({ kind, toSec, deviceName: name }: HistoryEntry) {
    const time = format.clock(toSec ?? 0)
    const isNamed = name !== undefined && (kind === 'elsewhere' || kind === 'replaced')
    return isNamed ? t(`history.named.${kind}`, { time, name }) : t(`history.${kind}`, { time })
  }

  if (!entries)
    return <EmptyState icon="history" title={t('history.empty')} message={t('history.emptyHint')} />
  return entries.map((entry, index) => (
    <Row
      key={index}
      icon={ICONS[entry.kind]}
      title={format.clock(entry.positionSec)}
      subtitle={placeText(whatHappened(entry), entry)}
      onPress={() => {
        onClose()
        onJump(entry.positionSec)
      }}
    />
  ))
}
