import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { DownloadControl } from '@/components/download-control'
import { PlayControl } from '@/components/play-control'
import { ProgressLine } from '@/components/progress-line'
import { ResumeOffer } from '@/components/resume-offer'
import { useIsDownloaded, useIsFinished, useIsMarkedFinished } from '@/hooks/use-item-status'
import type { Chapter, ItemSummary } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { Banner, Button, space } from '@/ui'

interface Props {
  bookRef: PlayableRef
  book: ItemSummary
  title: string
  chapters: readonly Chapter[]
  /** The server no longer gives this book. */
  refused: boolean
}

export function BookActions({ bookRef, book, title, chapters, refused }: Props) {
  const { progress, player } = useCore()
  const { t } = useTranslation('item')
  const finished = useIsFinished(bookRef)
  const marked = useIsMarkedFinished(bookRef)
  const downloaded = useIsDownloaded(bookRef)
  if (book.unplayable && !downloaded)
    return <Banner icon="warning" message={t(`unplayable.${book.unplayable}`)} />
  if (refused && !downloaded) return null

  return (
    <View style={{ gap: space.sm }}>
      <ProgressLine playableRef={bookRef} />
      <ResumeOffer
        playableRef={bookRef}
        chapters={chapters}
        onChosen={(fromSec) => void player.play(bookRef, { fromSec })}
      />
      <PlayControl underOffer playableRef={bookRef} durationSec={book.durationSec} title={title} />
      <DownloadControl playableRef={bookRef} title={title} />
      {!marked && (
        <Button
          variant="quiet"
          icon="check"
          title={t('markFinished')}
          onPress={() => progress.markFinished(bookRef, book.durationSec)}
        />
      )}
      {finished && (
        <Button
          variant="quiet"
          icon="undo"
          title={t('markUnfinished')}
          onPress={() => progress.markUnfinished(bookRef)}
        />
      )}
    </View>
  )
}
