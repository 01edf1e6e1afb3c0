import { useMemo } from 'react'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'

export function useNewEpisodes(libraryId: string) {
  const { accounts, newEpisodes } = useCore()
  const accountId = useValue(accounts.activeId) ?? ''
  return useValue(
    useMemo(() => newEpisodes.listOf(accountId, libraryId), [newEpisodes, accountId, libraryId]),
  )
}
