import { useCallback, useSyncExternalStore } from 'react'
import type { PlayableLabel } from '@/core/model/playable'
import type { PlayableRef } from '@/core/model/refs'
import { useCore } from './core-context'
import { useEpisode } from './use-episode'

/** What names a book or episode in a list, following the server. Undefined while nothing is known of it. */
export function useItemLabel({ accountId, itemId, episodeId }: PlayableRef): PlayableLabel | undefined {
  const { items } = useCore()
  const ref = { accountId, itemId, episodeId }
  // Looks an unknown episode up.
  useEpisode(ref)
  const subscribe = useCallback(
    (notify: () => void) => items.watch({ accountId, itemId, episodeId }, notify),
    [items, accountId, itemId, episodeId],
  )
  // A label is a new object each time, so its text tells whether it changed.
  useSyncExternalStore(subscribe, () => JSON.stringify(items.label(ref)))
  return items.label(ref)
}
