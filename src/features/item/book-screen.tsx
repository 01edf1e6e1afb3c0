import { Redirect } from 'expo-router'
import { memo, useEffect, useMemo } from 'react'
import { ChapterList } from '@/components/chapter-list'
import { ConnectionBanner } from '@/components/connection-banner'
import { useCore } from '@/hooks/core-context'
import { useFailureText } from '@/hooks/use-failure-text'
import { ItemCover, useCoverSource } from '@/components/item-cover'
import { itemHref } from '@/hooks/links'
import { useItemDetail, type ItemView } from '@/hooks/use-item-detail'
import { useRouteParams } from '@/hooks/use-route-params'
import { useValue } from '@/hooks/use-value'
import type { ItemSummary } from '@/core/model/item'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import {
  Banner,
  DetailLayout,
  ErrorState,
  Inset,
  LoadingState,
  RichText,
  Screen,
  Section,
  useDetailLayout,
} from '@/ui'
import { BookActions } from './book-actions'
import { BookHeading } from './book-heading'
import { BookMenu } from './book-menu'
import { refusalOf } from './refusal'

export function BookScreen() {
  const accountId = useValue(useCore().accounts.activeId)
  const { itemId } = useRouteParams<{ itemId: string }>()
  return accountId === null ? null : <Book key={itemId} accountId={accountId} itemId={itemId} />
}

/** The router draws a screen again as each step of a navigation lands. */
const Book = memo(function Book({ accountId, itemId }: { accountId: string; itemId: string }) {
  const { t } = useTranslation('item')
  const failureText = useFailureText()
  const bookRef = useMemo(() => ({ accountId, itemId, episodeId: null }), [accountId, itemId])
  const view = useItemDetail(bookRef)
  const { summary, failure } = view
  if (summary?.mediaType === 'podcast') return <Redirect href={itemHref(summary)} />
  if (summary) return <KnownBook bookRef={bookRef} summary={summary} view={view} />

  const refusal = refusalOf(failure)
  return (
    <Screen title={t('book')} hideTitle back>
      {refusal ? (
        <ErrorState title={t(`refusal.${refusal}`)} />
      ) : failure ? (
        <ErrorState title={t('notLoaded')} message={failureText(failure)} onRetry={view.refresh} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  )
})

function KnownBook({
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
  const { item, failure, loading } = view
  const title = summary.title || tLibrary('untitled')
  const source = useCoverSource(bookRef, summary.coverVersion, 'small')
  const chapters = item?.chapters ?? []
  const refusal = refusalOf(failure)
  const heading = (
    <BookHeading book={summary} title={title} publishedYear={item?.publishedYear} centred={!twoPane} />
  )

  const canPlay = !summary.unplayable
  useEffect(() => {
    if (canPlay) player.prepare(bookRef)
  }, [player, bookRef, canPlay])

  const aside = (
    <>
      <Inset style={{ alignItems: 'center' }}>
        <ItemCover
          itemRef={bookRef}
          coverVersion={summary.coverVersion}
          mediaType="book"
          title={title}
          size={coverSize}
          raised
        />
      </Inset>
      {!twoPane && heading}
      <BookActions
        bookRef={bookRef}
        book={summary}
        title={title}
        chapters={chapters}
        refused={refusal !== null}
      />
    </>
  )
  const about = (
    <>
      {twoPane && <Inset>{heading}</Inset>}
      {item?.descriptionHtml ? (
        <Section title={t('description')}>
          <Inset>
            <RichText html={item.descriptionHtml} collapsible />
          </Inset>
        </Section>
      ) : null}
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
          <ChapterList playableRef={bookRef} chapters={chapters} playable={canPlay}>
            {top}
            {about}
          </ChapterList>
        )}
      </DetailLayout>
    </Screen>
  )
}
