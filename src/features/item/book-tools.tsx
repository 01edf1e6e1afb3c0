import { StyleSheet, View } from 'react-native'
import { DownloadControl } from '@/components/download-control'
import type { ItemSummary } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { useCore } from '@/hooks/core-context'
import { useIsFinished, useIsMarkedFinished } from '@/hooks/use-item-status'
import { useTranslation } from '@/i18n'
import { ToolButton } from '@/ui'

interface Props {
  bookRef: PlayableRef
  book: ItemSummary
  title: string
}

/** The lesser actions of a book's page, in one row under Play. */
export function BookTools({ bookRef, book, title }: Props) {
  const { progress } = useCore()
  const { t } = useTranslation('item')
  const finished = useIsFinished(bookRef)
  const marked = useIsMarkedFinished(bookRef)
  return (
    <View style={styles.row}>
      <DownloadControl asTool playableRef={bookRef} title={title} />
      {!marked && (
        <ToolButton
          icon="check"
          title={t('markFinished')}
          onPress={() => progress.markFinished(bookRef, book.durationSec)}
        />
      )}
      {finished && (
        <ToolButton
          icon="undo"
          title={t('markUnfinished')}
          onPress={() => progress.markUnfinished(bookRef)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } })
