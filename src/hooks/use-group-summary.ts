import type { Group } from '@/core/catalogue/listing/groups'
import { progressIn } from '@/core/catalogue/listing/series-order'
import { statusOf } from '@/core/model/progress'
import { keyOf } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { useCore } from './core-context'
import { useValue } from './use-value'

const MAX_AUTHORS_NAMED = 2

/** Who wrote a group's books, and how far the listener has come with them. */
export function useGroupSummary(accountId: string, group: Group) {
  const { progress } = useCore()
  const { t } = useTranslation('library')
  useValue(progress.listVersion)
  const { items } = group
  const { finishedCount, next } = progressIn(group, ({ id }) =>
    statusOf(progress.rows.get(keyOf({ accountId, itemId: id }))),
  )
  const authors = [...new Set(items.flatMap((item) => item.authors.slice(0, 1)))]
  const count = items.length
  return {
    next,
    /** The book whose cover stands for the group. */
    face: next ?? items[0],
    /** Empty for a group of many hands. */
    authors: authors.length > MAX_AUTHORS_NAMED ? [] : authors,
    finishedShare: count > 0 ? finishedCount / count : 0,
    tally:
      finishedCount > 0 ? t('finishedOf', { done: finishedCount, total: count }) : t('bookCount', { count }),
  }
}
