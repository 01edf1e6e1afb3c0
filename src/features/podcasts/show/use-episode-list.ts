import { useMemo, useState } from 'react'
import { useCore } from '@/hooks/core-context'
import { useShowEpisodes } from '@/hooks/use-show-episodes'
import type { ItemDetail } from '@/core/model/item'
import type { ItemRef } from '@/core/model/refs'
import { passing, titled, type EpisodeFilter } from '@/core/podcasts/episodes/episode-filter'

export type EpisodeListView = ReturnType<typeof useEpisodeList>

/** A show's episodes as the listener has ordered and narrowed them. */
export function useEpisodeList(showRef: ItemRef, show: ItemDetail | null) {
  const { shows } = useCore()
  const [filter, setFilter] = useState<EpisodeFilter>('all')
  const [text, setText] = useState('')
  const { order, ordered, facts, next } = useShowEpisodes(showRef, show)
  const named = useMemo(() => titled(ordered, text), [ordered, text])
  const shown = useMemo(() => passing(named, filter, facts), [named, filter, facts])

  return {
    shown,
    total: ordered.length,
    next,
    filter,
    setFilter,
    text,
    setText,
    order,
    toggleOrder: () => shows.change(showRef, { order: order === 'newest' ? 'oldest' : 'newest' }),
  }
}
