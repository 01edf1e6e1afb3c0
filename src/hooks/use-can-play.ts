import { keyOf, type PlayableRef } from '@/core/model/refs'
import { canPlayNow } from '@/core/playback/can-play'
import { useCore } from './core-context'
import { useRowPart, useValue } from './use-value'

export function useCanPlay(ref: PlayableRef): boolean {
  const core = useCore()
  useValue(core.accounts.connection(ref.accountId).status)
  return useRowPart(core.downloads.rows, keyOf(ref), () => canPlayNow(core, ref))
}
