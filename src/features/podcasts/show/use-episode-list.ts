import { useMemo, useState, useSyncExternalStore } from 'react'
import { useCore } from '@/hooks/core-context'
import { useConnectionStatus } from '@/hooks/use-account'
import { useRowPart, useValue } from '@/hooks/use-value'
import { inOrder, orderOf } from '@/core/podcasts/episode-order'
import type { ItemDetail } from '@/core/model/item'
import { keyOf, type ItemRef } from '@/core/model/refs'
import {
  episodeToPlay,
  passing,
  titled,
  type EpisodeFacts,
  type EpisodeFilter,
} from '@/core/podcasts/episodes/episode-filter'

export type EpisodeListView = ReturnType<typeof useEpisodeList>

/** A show's episodes as the listener has ordered and narrowed them. */
export function useEpisodeList(showRef: ItemRef, show: ItemDetail | null) {
  const { shows, progress, downloads } = useCore()
  const [filter, setFilter] = useState<EpisodeFilter>('all')
  const [text, setText] = useState('')
  const order = useRowPart(shows.rows, keyOf(showRef), () => orderOf(show, shows.of(showRef).order))
  const isOnline = useConnectionStatus(showRef.accountId) === 'online'
  const listVersion = useValue(progress.listVersion)
  const downloadedIds = useSyncExternalStore(downloads.rows.watchAll, () =>
    downloads.rows
      .all()
      .filter(
        ({ ref, state }) =>
          state === 'complete' && ref.accountId === showRef.accountId && ref.itemId === showRef.itemId,
      )
      .map(({ ref }) => ref.episodeId)
      .join(' '),
  )

  const facts = useMemo((): EpisodeFacts & { listVersion: number } => {
    const downloaded = new Set(downloadedIds.split(' '))
    return {
      listVersion,
      progressOf: ({ id }) => progress.rows.get(keyOf({ ...showRef, episodeId: id })),
      isDownloaded: ({ id }) => downloaded.has(id),
    }
  }, [progress, showRef, listVersion, downloadedIds])
  const ordered = useMemo(() => (show ? inOrder(show, order) : []), [show, order])
  const named = useMemo(() => titled(ordered, text), [ordered, text])
  const shown = useMemo(() => passing(named, filter, facts), [named, filter, facts])
  const next = useMemo(() => episodeToPlay(ordered, facts, isOnline), [ordered, facts, isOnline])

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
