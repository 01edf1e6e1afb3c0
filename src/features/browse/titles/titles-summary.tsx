import { FACETS, type TitlesView } from '@/core/browse/titles/view'
import { useFormat, useTranslation } from '@/i18n'
import { dotted, Inset, space, Text } from '@/ui'
import { useFacetWords } from './use-facet-words'

/** Spells out the choices, since a chip that was chosen at an earlier visit may be out of sight. */
export function TitlesSummary({ count, view: { filter, order } }: { count: number; view: TitlesView }) {
  const { t } = useTranslation('library')
  const { number } = useFormat()
  const wordsFor = useFacetWords()
  const { sort, descending } = order
  const direction = sort !== 'random' && t(`direction.${sort}.${descending ? 'down' : 'up'}`)
  return (
    <Inset style={{ paddingBottom: space.xs }}>
      <Text variant="caption" tone="soft" role="status" tabular>
        {dotted(
          t('titleCount', { count, total: number(count) }),
          ...FACETS.map((facet) => filter[facet] && wordsFor(facet, filter[facet])),
          filter.status && t(`status.${filter.status}`),
          filter.downloaded && t('downloaded'),
          [t(`sort.${sort}`), direction].filter(Boolean).join(', '),
        )}
      </Text>
    </Inset>
  )
}
