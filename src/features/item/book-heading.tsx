import { router } from 'expo-router'
import { Fragment } from 'react'
import { View } from 'react-native'
import { useCore } from '@/hooks/core-context'
import { groupHref } from '@/hooks/links'
import { useLengthSec } from '@/hooks/use-length'
import { useRowPart } from '@/hooks/use-value'
import type { NamedKind } from '@/core/catalogue/listing/groups'
import type { ItemSummary } from '@/core/model/item'
import { percentHeard, statusOf } from '@/core/model/progress'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, LinkText, space, Text } from '@/ui'

const TITLE_SIZES = ['display', 'title', 'section', 'book'] as const
const LONG_TITLE = 40

interface Props {
  bookRef: PlayableRef
  book: ItemSummary
  title: string
  publishedYear: string | null | undefined
  /** Beside the cover, with half of a phone's width. */
  narrow: boolean
}

export function BookHeading({ bookRef, book, title, publishedYear, narrow }: Props) {
  const { t } = useTranslation('item')
  const { libraryId, subtitle, authors, narrators, series } = book
  const variant = narrow ? 'small' : 'body'

  const link = (kind: NamedKind, name: string) => (
    <LinkText look="name" onPress={() => router.push(groupHref({ libraryId, kind, name, id: null }))}>
      {name}
    </LinkText>
  )
  const people = (kind: 'author' | 'narrator', names: string[]) =>
    names.length > 0 && (
      <Text variant={variant} tone="soft">
        {t(`credit.${kind}`)}{' '}
        {names.map((name, index) => (
          <Fragment key={index}>
            {index > 0 && ' · '}
            {link(kind, name)}
          </Fragment>
        ))}
      </Text>
    )

  return (
    <View style={{ gap: narrow ? space.xs : space.sm }}>
      <Text variant={TITLE_SIZES[2 * Number(narrow) + Number(title.length > LONG_TITLE)]} heading={1}>
        {title}
      </Text>
      {subtitle ? <Text variant={variant}>{subtitle}</Text> : null}
      {people('author', authors)}
      {people('narrator', narrators)}
      {series.map(({ name, sequence }, index) => (
        <Text key={index} variant={variant} tone="soft">
          {link('series', name)}
          {sequence === null ? null : ` ${t('sequence', { sequence })}`}
        </Text>
      ))}
      <Facts bookRef={bookRef} book={book} publishedYear={publishedYear} />
    </View>
  )
}

function Facts({ bookRef, book, publishedYear }: Pick<Props, 'bookRef' | 'book' | 'publishedYear'>) {
  const { t } = useTranslation('library')
  const format = useFormat()
  const lengthSec = useLengthSec(bookRef, book.durationSec)
  const heard = useRowPart(
    useCore().progress.rows,
    keyOf(bookRef),
    (row) =>
      statusOf(row) === 'in-progress' && t('shareHeard', { share: format.percent(percentHeard(row) / 100) }),
  )
  const lines = [
    dotted(lengthSec > 0 && format.duration(lengthSec), heard),
    dotted(publishedYear, book.genres.join(', ')),
  ]
  return lines.map(
    (line, index) =>
      line !== '' && (
        <Text key={index} variant="small" tone="soft">
          {line}
        </Text>
      ),
  )
}
