import { useMemo, useState } from 'react'
import { facetsIn } from '@/core/browse/titles/facets'
import {
  FACETS,
  isFiltering,
  NO_FILTER,
  STATUSES,
  type Facet,
  type TitleFilter,
  type TitlesView,
} from '@/core/browse/titles/view'
import type { Listing } from '@/core/catalogue/listing/sorted-listing'
import type { MediaType } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { Chip, ChipRow } from '@/ui'
import { FacetSheet } from './facet-sheet'
import { useFacetWords } from './use-facet-words'

interface Props {
  accountId: string
  listing: Listing
  mediaType: MediaType
  view: TitlesView
  onChange: (filter: TitleFilter) => void
}

export function TitleFilters({ accountId, listing, mediaType, view, onChange }: Props) {
  const { t } = useTranslation('library')
  const wordsFor = useFacetWords()
  const [choosing, setChoosing] = useState<Facet | null>(null)
  const available = useMemo(() => facetsIn(listing), [listing])
  const { filter } = view
  const change = (part: Partial<TitleFilter>) => onChange({ ...filter, ...part })

  function facetChip(facet: Facet) {
    const value = filter[facet]
    if (value === null && !available.includes(facet)) return null
    const name = t(`facet.${facet}`)
    const title = value === null ? name : wordsFor(facet, value)
    const label = value === null ? undefined : `${name}: ${title}`
    return (
      <Chip
        key={facet}
        menu
        title={title}
        label={label}
        selected={value !== null}
        onPress={() => setChoosing(facet)}
      />
    )
  }

  return (
    <>
      <ChipRow>
        {isFiltering(filter) && (
          <Chip
            icon="close"
            title={t('clear', { ns: 'common' })}
            label={t('clearFilters')}
            onPress={() => onChange(NO_FILTER)}
          />
        )}
        {FACETS.map(facetChip)}
        {mediaType === 'book' &&
          STATUSES.map((status) => (
            <Chip
              key={status}
              title={t(`status.${status}`)}
              selected={filter.status === status}
              onPress={() => change({ status: filter.status === status ? null : status })}
            />
          ))}
        <Chip
          title={t('downloaded')}
          selected={filter.downloaded}
          onPress={() => change({ downloaded: !filter.downloaded })}
        />
      </ChipRow>
      {choosing && (
        <FacetSheet
          accountId={accountId}
          listing={listing}
          view={view}
          facet={choosing}
          onChange={(value) => change({ [choosing]: value })}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  )
}
