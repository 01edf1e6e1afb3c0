import type { ItemSummary } from '@/core/model/item'
import { useTranslation } from '@/i18n'
import { dotted } from '@/ui'
import { useUnplayedWords } from './use-unplayed-words'

/** An item's title, and the line under it. */
export function useItemWords(item: ItemSummary): { title: string; byline: string } {
  const { t } = useTranslation('library')
  const byline = [
    item.unplayable && t(`unplayable.${item.unplayable}`),
    useUnplayedWords(item),
    item.authors.join(', '),
  ]
  return { title: item.title || t('untitled'), byline: dotted(...byline) }
}
