import type { Download } from '@/core/downloads/contract'
import { useTranslation } from '@/i18n'
import { useCore } from './core-context'

const TITLES_NAMED = 3

/** Before many downloads are removed: what to tell the listener of those that could not be fetched again. */
export function useOnlyCopyWarning() {
  const { accounts, downloads } = useCore()
  const { t } = useTranslation('downloads')

  function sentence(kind: 'certain' | 'unconfirmed', some: Download[]) {
    const named = some.slice(0, TITLES_NAMED).map(({ title }) => t('onlyCopies.title', { title }))
    const more =
      some.length > TITLES_NAMED ? [t('onlyCopies.more', { count: some.length - TITLES_NAMED })] : []
    const titles = [...named, ...more].join(', ')
    return some.length > 0 ? [t(`onlyCopies.${kind}`, { count: some.length, titles })] : []
  }

  /** Resolves with a sentence for each kind of risk that there is. */
  return async (leaving: readonly Download[]): Promise<string[]> => {
    const risky = await downloads.removalRisks(leaving)
    // Another person's titles are not for this one to read.
    const own = risky.filter(({ download }) => download.ref.accountId === accounts.activeId.get())
    const othersCount = risky.length - own.length
    const those = (areUnconfirmed: boolean) =>
      own.filter(({ risk }) => (risk === 'unconfirmed') === areUnconfirmed).map(({ download }) => download)
    return [
      ...sentence('certain', those(false)),
      ...sentence('unconfirmed', those(true)),
      ...(othersCount > 0 ? [t('onlyCopies.others', { count: othersCount })] : []),
    ]
  }
}
