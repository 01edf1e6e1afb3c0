import { useCallback, useSyncExternalStore } from 'react'
import type { ItemSummary } from '@/core/model/item'
import { useFormat, useTranslation } from '@/i18n'
import { useCore } from './core-context'

/** "3 unplayed" for a show of the active account. Undefined for a book, and when all is played. */
export function useUnplayedWords(item: ItemSummary): string | undefined {
  const { accounts, podcasts, progress } = useCore()
  const { t } = useTranslation('podcasts')
  const format = useFormat()
  const isShow = item.show !== null
  const subscribe = useCallback(
    (notify: () => void) => (isShow ? progress.listVersion.listen(notify) : () => {}),
    [progress, isShow],
  )
  const count = useSyncExternalStore(subscribe, () =>
    podcasts.unplayedCount(accounts.activeId.get() ?? '', item),
  )
  return count > 0 ? t('unplayedCount', { number: format.number(count) }) : undefined
}
