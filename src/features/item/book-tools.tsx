import { StyleSheet, View } from 'react-native'
import { DownloadControl } from '@/components/download-control'
import { WantButton } from '@/components/want-button'
import type { ItemSummary } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { useIsFinished, useIsMarkedFinished } from '@/hooks/use-item-status'
import { useMarking } from '@/hooks/use-marking'
import { useTranslation } from '@/i18n'
import { ToolButton } from '@/ui'

interface Props {
  bookRef: PlayableRef
  book: ItemSummary
  title: string
}

/** The lesser actions of a book's page, in one row under Play. */
export function BookTools({ bookRef, book, title }: Props) {
  const { markFinished, markUnfinished } = useMarking(bookRef, book.durationSec)
  const { t } = useTranslation('item')
  const finished = useIsFinished(bookRef)
  const marked = useIsMarkedFinished(bookRef)
  return (
    <View style={styles.row}>
      <DownloadControl asTool playableRef={bookRef} title={title} />
      <WantButton bookRef={bookRef} libraryId={book.libraryId} />
      {!marked && <ToolButton icon="check" title={t('markFinished')} onPress={markFinished} />}
      {finished && <ToolButton icon="undo" title={t('markUnfinished')} onPress={markUnfinished} />}
    </View>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } })
