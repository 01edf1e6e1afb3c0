import { useSyncExternalStore } from 'react'
import type { LibraryView } from '@/core/browse/library-views'
import { useCore } from './core-context'

export function useLibraryView(accountId: string, libraryId: string) {
  const { libraryViews } = useCore()
  const view = useSyncExternalStore(libraryViews.rows.watchAll, () => libraryViews.get(accountId, libraryId))
  return [view, (change: Partial<LibraryView>) => libraryViews.change(accountId, libraryId, change)] as const
}
