import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useCore } from './core-context'
import { useRowPart, useSelected } from './use-value'

/** Without its server, only a download can play. */
export function useCanPlay(ref: PlayableRef): boolean {
  const { accounts, downloads } = useCore()
  const online = useSelected(accounts.connection(ref.accountId).status, (status) => status === 'online')
  const downloaded = useRowPart(downloads.rows, keyOf(ref), (row) => row?.state === 'complete')
  return online || downloaded
}
