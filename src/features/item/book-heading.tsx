import { router } from 'expo-router'
import { Fragment } from 'react'
import { View } from 'react-native'
import { groupHref } from '@/hooks/links'
import type { NamedKind } from '@/core/catalogue/listing/groups'
import type { ItemSummary } from '@/core/model/item'
import { useFormat, useTranslation } from '@/i18n'
import { LinkText, space, Text } from '@/ui'

const TITLE_SIZES = ['display', 'title', 'section'] as const
const LONG_TITLE = 48

interface Props {
  book: ItemSummary
  title: string
  publishedYear: string | null | undefined
  centred: boolean
}

export function BookHeading({ book, title, publishedYear, centred }: Props) {
  const { t } = useTranslation('item')
  const format = useFormat()
  const { libraryId, subtitle, authors, narrators, series, genres, durationSec } = book
  const facts = [durationSec > 0 && format.duration(durationSec), publishedYear, genres.join(', ')].filter(
    Boolean,
  )

  const link = (kind: NamedKind, name: string) => (
    <LinkText onPress={() => router.push(groupHref({ libraryId, kind, name, id: null }))}>{name}</LinkText>
  )
  const people = (kind: 'author' | 'narrator', names: string[]) =>
    names.length > 0 && (
      <Text tone="soft" center={centred}>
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
    <View style={{ gap: space.sm }}>
      <Text
        variant={TITLE_SIZES[Number(centred) + Number(title.length > LONG_TITLE)]}
        heading={1}
        center={centred}
      >
        {title}
      </Text>
      {subtitle ? <Text center={centred}>{subtitle}</Text> : null}
      {people('author', authors)}
      {people('narrator', narrators)}
      {series.map(({ name, sequence }, index) => (
        <Text key={index} tone="soft" center={centred}>
          {link('series', name)}
          {sequence === null ? null : ` ${t('sequence', { sequence })}`}
        </Text>
      ))}
      {facts.length > 0 && (
        <Text variant="small" tone="soft" center={centred}>
          {facts.join(' · ')}
        </Text>
      )}
    </View>
  )
}
