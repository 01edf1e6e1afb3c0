import { useMemo, useSyncExternalStore } from 'react'
import type { ItemDetail } from '@/core/model/item'
import { keyOf, type ItemRef } from '@/core/model/refs'
import { inOrder, orderOf } from '@/core/podcasts/episode-order'
import { episodeToPlay, type EpisodeFacts } from '@/core/podcasts/episodes/episode-filter'
import { useCore } from './core-context'
import { useConnectionStatus } from './use-account'
import { useRowPart, useValue } from './use-value'

/** A show's episodes in its order, and the one that its Play plays. */
export function useShowEpisodes(showRef: ItemRef, show: ItemDetail | null) {
  const { shows, progress, downloads } = useCore()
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
  const next = useMemo(() => episodeToPlay(ordered, facts, isOnline), [ordered, facts, isOnline])
  return { order, ordered, facts, next }
}
