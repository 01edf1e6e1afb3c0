import { useMemo } from 'react'
import { useCore } from '@/hooks/core-context'
import { useRows, useSelected } from '@/hooks/use-value'
import { titlesIn, type TitlesView } from '@/core/browse/filter-lists'
import type { Listing, Title } from '@/core/catalogue/listing/sorted-listing'

export function useTitles(
  accountId: string,
  listing: Listing | null,
  { sort, text, filter }: TitlesView,
): readonly Title[] {
  const { progress, downloads } = useCore()
  const downloadRows = useRows(downloads.rows)
  // The rows change with every tick; the list version only when a status does.
  const listVersion = useSelected(progress.listVersion, (count) => (filter.status ? count : null))
  return useMemo(() => {
    const marks = {
      accountId,
      downloads: downloadRows,
      progress: listVersion === null ? [] : progress.rows.all(),
    }
    return listing ? titlesIn(listing, { sort, text, filter }, marks) : []
  }, [accountId, listing, sort, text, filter, downloadRows, progress, listVersion])
}
