import { useCallback } from 'react'
import { useCore } from '@/hooks/core-context'
import type { Facet, TitlesView } from '@/core/browse/titles/view'
import type { Listing } from '@/core/catalogue/listing/sorted-listing'
import { fold } from '@/core/model/text'
import { useFormat, useTranslation } from '@/i18n'
import { ChoiceSheet } from '@/ui'
import { useFacetWords } from './use-facet-words'
import { useResult } from './use-result'

interface Props {
  accountId: string
  listing: Listing
  view: TitlesView
  facet: Facet
  onChange: (value: string | null) => void
  onClose: () => void
}

/** Offers only the values that leave something, given the other filters. */
export function FacetSheet({ accountId, listing, view, facet, ...sheet }: Props) {
  const { titles } = useCore()
  const { t } = useTranslation('library')
  const { number } = useFormat()
  const wordsFor = useFacetWords()
  const options = useResult(
    useCallback(
      () => titles.options(accountId, listing, view, facet),
      [titles, accountId, listing, view, facet],
    ),
  )
  const chosen = view.filter[facet]
  return (
    <ChoiceSheet<string | null>
      {...sheet}
      open={options !== null}
      title={t(`facet.${facet}`)}
      options={[
        { value: null, label: t(`anyFacet.${facet}`) },
        ...(options ?? []).map(({ value, count }) => ({
          value,
          label: wordsFor(facet, value),
          detail: t('titleCount', { count, total: number(count) }),
        })),
      ]}
      value={chosen && options?.find(({ value }) => fold(value) === fold(chosen))?.value}
    />
  )
}
