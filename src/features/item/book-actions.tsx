import { View } from 'react-native'
import { ListeningDates } from '@/components/listening-dates'
import { NextOffer } from '@/components/next-offer'
import { ResumeControl } from '@/components/resume-control'
import { useIsDownloaded, useIsFinished } from '@/hooks/use-item-status'
import { useLengthSec } from '@/hooks/use-length'
import { useNextAfter } from '@/hooks/use-next-after'
import type { Chapter, ItemSummary } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { Banner, space } from '@/ui'
import { BookTools } from './book-tools'

interface Props {
  bookRef: PlayableRef
  book: ItemSummary
  title: string
  chapters: readonly Chapter[]
  /** The server no longer gives this book. */
  refused: boolean
}

export function BookActions({ bookRef, book, title, chapters, refused }: Props) {
  const { t } = useTranslation('item')
  const finished = useIsFinished(bookRef)
  const downloaded = useIsDownloaded(bookRef)
  const lengthSec = useLengthSec(bookRef, book.durationSec)
  if (book.unplayable && !downloaded)
    return <Banner icon="warning" message={t(`unplayable.${book.unplayable}`)} />
  if (refused && !downloaded) return null

  return (
    <View style={{ gap: space.sm }}>
      <ListeningDates playableRef={bookRef} />
      <ResumeControl playableRef={bookRef} durationSec={lengthSec} title={title} chapters={chapters} />
      <BookTools bookRef={bookRef} book={book} title={title} />
      {finished && <Sequel bookRef={bookRef} />}
    </View>
  )
}

function Sequel({ bookRef }: { bookRef: PlayableRef }) {
  const next = useNextAfter(bookRef, 'sequelTo')
  return next && <NextOffer next={next} isAside />
}
