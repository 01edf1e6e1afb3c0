import { useRef } from 'react'
import { ScrollView, type ScrollViewInstance } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { useSelected, useValue } from '@/hooks/use-value'
import { keyOf } from '@/core/model/refs'
import type { QueueEntry } from '@/core/playback/up-next/queue'
import { useFormat, useTranslation } from '@/i18n'
import {
  EmptyState,
  Inset,
  List,
  LONGEST_PLAIN_LIST,
  rowHeight,
  space,
  SwitchRow,
  Text,
  useLayout,
  useRowDrag,
} from '@/ui'
import { COVER_SIZE, UpNextRow } from './up-next-row'
import { useQueueLengthSec } from './use-queue-length'

export function UpNextList({ onPlay }: { onPlay?: () => void }) {
  const { settings, upNext } = useCore()
  const { t } = useTranslation('player')
  const entries = useValue(upNext.entries)
  const autoplayNext = useSelected(settings.values, (values) => values.autoplayNext)
  const itemHeight = rowHeight(useLayout().fontScale, { leading: COVER_SIZE })
  const plainList = useRef<ScrollViewInstance>(null)
  const drag = useRowDrag(entries.length, itemHeight, (y) =>
    plainList.current?.scrollTo({ y, animated: false }),
  )

  const keyOfEntry = ({ ref }: QueueEntry) => keyOf(ref)
  const row = (entry: QueueEntry, index: number) => (
    <UpNextRow key={keyOfEntry(entry)} entry={entry} index={index} drag={drag} onPlay={onPlay} />
  )
  const total = entries.length > 0 ? <Total entries={entries} /> : null
  const autoplay = (
    <SwitchRow
      title={t('queue.autoplay')}
      value={autoplayNext}
      onChange={(value) => settings.change({ autoplayNext: value })}
    />
  )

  if (entries.length > LONGEST_PLAIN_LIST)
    return (
      <List
        data={entries}
        keyOf={keyOfEntry}
        renderItem={row}
        itemHeight={itemHeight}
        header={total}
        footer={autoplay}
      />
    )
  return (
    <ScrollView ref={plainList} scrollEventThrottle={16} onScroll={drag.onScroll} onLayout={drag.onLayout}>
      {total}
      {entries.map(row)}
      {entries.length === 0 && (
        <EmptyState icon="queue" title={t('queue.empty')} message={t('queue.emptyHint')} />
      )}
      {autoplay}
    </ScrollView>
  )
}

function Total({ entries }: { entries: readonly QueueEntry[] }) {
  const { t } = useTranslation('player')
  const time = useFormat().duration(useQueueLengthSec(entries))
  return (
    <Inset style={{ paddingBottom: space.sm }}>
      <Text variant="small" tone="soft" tabular>
        {t('queue.total', { count: entries.length, time })}
      </Text>
    </Inset>
  )
}
