import { router } from 'expo-router'
import { useDeferredValue, useMemo } from 'react'
import { relatedTo } from '@/core/browse/related-books'
import type { Catalogue } from '@/core/catalogue/contract'
import type { ItemSummary } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { Section, Shelf } from '@/ui'
import { groupHref } from '@/hooks/links'
import { useBookNumber } from '@/hooks/use-book-number'
import { useCatalogue, useListing } from '@/hooks/use-catalogue'
import { ItemTile } from './item-tile'

const COVER_SIZE = 112

interface Props {
  accountId: string
  book: ItemSummary
}

/** More of a book's series, authors and narrators. It waits until the rest of the page has been drawn. */
export function RelatedBooks(props: Props) {
  const catalogue = useDeferredValue(useCatalogue(props.book.libraryId), null)
  return catalogue && <Shelves {...props} catalogue={catalogue} />
}

function Shelves({ accountId, book, catalogue }: Props & { catalogue: Catalogue }) {
  const { t } = useTranslation('library')
  const numberIn = useBookNumber()
  const listing = useListing(catalogue)
  const parts = useMemo(() => (listing ? relatedTo(listing, book) : []), [listing, book])
  return parts.map(({ group, items }) => {
    const { kind, name } = group
    const title = t(kind === 'series' ? 'more.series' : kind === 'author' ? 'more.author' : 'more.narrator', {
      name,
    })
    const seeAll = t('seeAll', { ns: 'common' })
    const action = {
      title: seeAll,
      label: `${seeAll}: ${name}`,
      onPress: () => router.push(groupHref(group)),
    }
    return (
      <Section key={`${kind}/${name}`} title={title} action={action}>
        <Shelf
          data={items}
          size={COVER_SIZE}
          keyOf={({ id }) => id}
          renderItem={(item, size) => (
            <ItemTile
              accountId={accountId}
              item={item}
              size={size}
              showsLength={kind !== 'narrator'}
              note={numberIn(group, item)}
            />
          )}
        />
      </Section>
    )
  })
}
