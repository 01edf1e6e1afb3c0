import { useCallback } from 'react'
import { sequenceIn, type Group } from '@/core/catalogue/listing/groups'
import type { ItemSummary } from '@/core/model/item'
import { useTranslation } from '@/i18n'

/** "Book 3", for a book that has a number in this group. */
export function useBookNumber() {
  const { t } = useTranslation('library')
  return useCallback(
    (group: Group, item: ItemSummary) => {
      const sequence = group.kind === 'series' ? sequenceIn(group, item) : null
      return sequence ? t('bookNumber', { sequence }) : undefined
    },
    [t],
  )
}
