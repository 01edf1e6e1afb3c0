import type { CarEntry, CarLists } from '@/core/car/contract'
import type { CarTab } from '@/core/ports'
import type { CarWords } from './words'

/** Both cars show four tabs at most, so new books and episodes share one. */
export function tabsOf(lists: CarLists, { t, format }: CarWords, emptyText: string | null): CarTab[] {
  function rowOf({ id, title, byline, leftSec, isBegun }: CarEntry) {
    const time = format.duration(leftSec)
    const length = isBegun ? t('left', { time }) : leftSec > 0 && time
    return { id, title, detail: [length, byline].filter(Boolean).join(' · ') }
  }

  const tab = (
    id: 'continue' | 'upNext' | 'downloads' | 'new',
    ...sections: [string | null, CarEntry[]][]
  ) => ({
    id,
    title: t(`tabs.${id}`),
    emptyText: emptyText ?? t(`empty.${id}`),
    sections: sections
      .filter(([, entries]) => entries.length > 0)
      .map(([title, entries]) => ({ title, rows: entries.map(rowOf) })),
  })

  return [
    tab('continue', [null, lists.continue]),
    tab('upNext', [null, lists.upNext]),
    tab('downloads', [null, lists.downloads]),
    tab('new', [t('books'), lists.books], [t('episodes'), lists.episodes]),
  ]
}
