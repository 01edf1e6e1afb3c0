import { LENGTHS } from '@/core/browse/titles/facets'
import type { Facet } from '@/core/browse/titles/view'
import { useTranslation } from '@/i18n'

export function useFacetWords() {
  const { t } = useTranslation('library')
  return (facet: Facet, value: string) => {
    const index = facet === 'length' ? LENGTHS.findIndex((length) => length.value === value) : -1
    const below = LENGTHS[index]?.belowHours
    const from = LENGTHS[index - 1]?.belowHours
    if (below === undefined) return value
    if (from === undefined) return t('hours.under', { below })
    return below === Infinity ? t('hours.over', { from }) : t('hours.between', { from, below })
  }
}
