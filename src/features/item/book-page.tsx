import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { ChapterList } from '@/components/chapter-list'
import { ConnectionBanner } from '@/components/connection-banner'
import { ItemCover, useCoverSource } from '@/components/item-cover'
import { RelatedBooks } from '@/components/related-books'
import type { ItemSummary } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { useCore } from '@/hooks/core-context'
import type { ItemView } from '@/hooks/use-item-detail'
import { useTranslation } from '@/i18n'
import {
  Banner,
  DetailLayout,
  Inset,
  LoadingState,
  RichText,
  Screen,
  Section,
  space,
  useDetailLayout,
  useLayout,
} from '@/ui'
import { BookActions } from './book-actions'
import { BookDocuments, ReadButton } from './book-documents'
import { BookHeading } from './book-heading'
import { BookMenu } from './book-menu'
import { lastingFailureOf } from './lasting-failure'

const COVER_SHARE = 0.38

export function BookPage({
  bookRef,
  summary,
  view,
}: {
  bookRef: PlayableRef
  summary: ItemSummary
  view: ItemView
}) {
  const { player } = useCore()
  const { t } = useTranslation('item')
  const { t: tLibrary } = useTranslation('library')
  const { twoPane, coverSize } = useDetailLayout()
  const { contentWidth, cramped } = useLayout()
  const isCoverBeside = !twoPane && !cramped
  const { item, descriptionHtml, failure, loading } = view
  const title = summary.title || tLibrary('untitled')
  const source = useCoverSource(bookRef, summary.coverVersion, 'small')
  const chapters = item?.chapters ?? []
  const ebook = summary.unplayable === 'ebook-only' ? item?.documents?.[0] : undefined
  const refusal = lastingFailureOf(failure)
  const heading = (
    <BookHeading
      bookRef={bookRef}
      book={summary}
      title={title}
      publishedYear={item?.publishedYear}
      narrow={isCoverBeside}
    />
  )

  const canPlay = !summary.unplayable
  useEffect(() => {
    if (canPlay) player.prepare(bookRef)
  }, [player, bookRef, canPlay])

  const aside = (
    <>
      <View style={isCoverBeside ? styles.beside : styles.above}>
        <ItemCover
          itemRef={bookRef}
          coverVersion={summary.coverVersion}
          mediaType="book"
          title={title}
          size={isCoverBeside ? Math.min(coverSize, Math.round(contentWidth * COVER_SHARE)) : coverSize}
          raised
        />
        {!twoPane && <View style={isCoverBeside ? styles.words : styles.whole}>{heading}</View>}
      </View>
      {ebook ? (
        <ReadButton bookRef={bookRef} document={ebook} />
      ) : (
        <BookActions
          bookRef={bookRef}
          book={summary}
          title={title}
          chapters={chapters}
          refused={refusal !== null}
        />
      )}
    </>
  )
  const about = (
    <>
      {twoPane && <Inset>{heading}</Inset>}
      {descriptionHtml ? (
        <Section title={t('description')}>
          <Inset>
            <RichText html={descriptionHtml} collapsible />
          </Inset>
        </Section>
      ) : null}
      <BookDocuments bookRef={bookRef} documents={item?.documents} />
      {!item && loading && <LoadingState />}
    </>
  )

  return (
    <Screen
      title={title}
      hideTitle
      back
      scroll={false}
      tint={{ source, title }}
      actions={
        canPlay && (
          <BookMenu bookRef={bookRef} libraryId={summary.libraryId} title={title} chapters={chapters} />
        )
      }
    >
      {refusal ? (
        <Banner message={t(`refusal.${refusal}`)} />
      ) : (
        <ConnectionBanner failure={failure} onRetry={view.refresh} />
      )}
      <DetailLayout aside={aside}>
        {(top) => (
          <ChapterList
            playableRef={bookRef}
            chapters={chapters}
            playable={canPlay}
            footer={<RelatedBooks accountId={bookRef.accountId} book={summary} />}
          >
            {top}
            {about}
          </ChapterList>
        )}
      </DetailLayout>
    </Screen>
  )
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  above: { alignItems: 'center', gap: space.lg },
  words: { flex: 1, minWidth: 0 },
  whole: { alignSelf: 'stretch' },
})
