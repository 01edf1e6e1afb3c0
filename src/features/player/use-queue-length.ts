import { useCallback, useSyncExternalStore } from 'react'
import { useCore } from '@/hooks/core-context'
import { keyOf, type PlayableRef } from '@/core/model/refs'

/** How long it takes to hear what is left of these, each at its own speed. An unknown item counts nothing. */
export function useQueueLengthSec(entries: readonly { ref: PlayableRef }[]): number {
  const { items, player, progress, sharedState } = useCore()
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        player.speed.listen(notify),
        sharedState.rows.watchAll(notify),
        ...entries.flatMap(({ ref }) => [items.watch(ref, notify), progress.rows.watch(keyOf(ref), notify)]),
      ]
      return () => stops.forEach((stop) => stop())
    },
    [entries, items, player, progress, sharedState],
  )
  const lengthSec = ({ ref }: { ref: PlayableRef }) =>
    player.listenSecOf(ref, items.label(ref)?.durationSec ?? 0)
  return useSyncExternalStore(subscribe, () => entries.reduce((sum, entry) => sum + lengthSec(entry), 0))
}
