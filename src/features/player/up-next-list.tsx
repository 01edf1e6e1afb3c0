import { ScrollView } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useSelected, useValue } from '@/hooks/use-value'
import { keyOf } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { EmptyState, List, LONGEST_PLAIN_LIST, rowHeight, SwitchRow, useLayout } from '@/ui'
import { COVER_SIZE, UpNextRow } from './up-next-row'

export function UpNextList({ onPlay }: { onPlay?: () => void }) {
  const { settings, upNext } = useCore()
  const { t } = useTranslation('player')
  const { fontScale } = useLayout()
  const entries = useValue(upNext.entries)
  const autoplayNext = useSelected(settings.values, (values) => values.autoplayNext)

  const isLong = entries.length > LONGEST_PLAIN_LIST

  const row = ({ ref }: (typeof entries)[number], index: number) => (
    <UpNextRow
      key={keyOf(ref)}
      playableRef={ref}
      index={index}
      count={entries.length}
      lines={isLong ? 1 : 2}
      onPlay={onPlay}
    />
  )
  const autoplay = (
    <SwitchRow
      title={t('queue.autoplay')}
      value={autoplayNext}
      onChange={(value) => settings.change({ autoplayNext: value })}
    />
  )

  if (isLong) {
    const itemHeight = rowHeight(fontScale, { leading: COVER_SIZE })
    return (
      <List
        data={entries}
        keyOf={({ ref }) => keyOf(ref)}
        renderItem={row}
        itemHeight={itemHeight}
        footer={autoplay}
      />
    )
  }
  return (
    <ScrollView>
      {entries.map(row)}
      {entries.length === 0 && (
        <EmptyState icon="queue" title={t('queue.empty')} message={t('queue.emptyHint')} />
      )}
      {autoplay}
    </ScrollView>
  )
}
