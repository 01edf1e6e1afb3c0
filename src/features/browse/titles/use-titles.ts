import { useMemo } from 'react'
import { useCore } from '@/hooks/core-context'
import { useSelected } from '@/hooks/use-value'
import { isFiltering, type TitlesView } from '@/core/browse/titles/view'
import type { Listing, Title } from '@/core/catalogue/listing/sorted-listing'
import { useResult } from './use-result'

interface Shown {
  titles: readonly Title[]
  /** The one that `titles` answers, which for a moment may not be the one last chosen. */
  view: TitlesView
}

/** Null until there is a first list. The order of titles needs no work, and is there at once. */
export function useTitles(accountId: string, listing: Listing | null, view: TitlesView): Shown | null {
  const { progress, home, titles } = useCore()
  const { order, filter, text } = view
  // The rows change with every tick; the list version only when a status or the order does.
  const listVersion = useSelected(
    progress.listVersion,
    (count) => (filter.status || order.sort === 'played') && count,
  )
  const downloadCount = useSelected(home.downloaded, ({ length }) => filter.downloaded && length)
  const work = useMemo(
    () =>
      listing &&
      (async () => ({
        titles: await titles.list(accountId, listing, view),
        view,
        listVersion,
        downloadCount,
      })),
    [titles, accountId, listing, view, listVersion, downloadCount],
  )
  const result = useResult(work)
  const isPlain = order.sort === 'title' && !order.descending && text === '' && !isFiltering(filter)
  return listing && isPlain ? { titles: listing.titles, view } : result
}
