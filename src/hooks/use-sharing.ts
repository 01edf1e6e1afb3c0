import { sharingId } from '@/core/shared-state/contract'
import { useCore } from './core-context'
import { useRowPart } from './use-value'

/** Whether an account's Up Next, speeds and the like follow the listener to other devices. */
export function useSharing(accountId: string) {
  const { sharedState } = useCore()
  const id = sharingId(accountId)
  return {
    choice: useRowPart(sharedState.rows, id, (row) => row?.choice ?? 'unasked'),
    needsUpdate: useRowPart(sharedState.rows, id, (row) => row?.needsUpdate ?? false),
    choose: (isOn: boolean) => sharedState.choose(accountId, isOn),
  }
}
