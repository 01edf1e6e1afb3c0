import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { Download } from '@/core/downloads/contract'
import { isMarkedFinished } from '@/core/model/progress'
import { keyOf } from '@/core/model/refs'

/** What is left to hear in the complete ones, at the listener's speeds. */
export function useListeningSec(downloads: readonly Download[]): number {
  const { player, progress } = useCore()
  useValue(progress.listVersion)
  useValue(player.speed)
  return downloads
    .filter(({ ref, state }) => state === 'complete' && !isMarkedFinished(progress.rows.get(keyOf(ref))))
    .reduce((sum, { ref, durationSec }) => sum + player.listenSecOf(ref, durationSec), 0)
}
