import { useFocusEffect } from 'expo-router'
import { useCore } from '@/hooks/core-context'
import { useValue } from '@/hooks/use-value'
import type { ShowEpisode } from '@/core/model/playable'
import { keyOf } from '@/core/model/refs'

export const keyOfEntry = ({ ref }: ShowEpisode) => keyOf(ref)

/** A library's episodes in progress and its latest, kept current while the screen is in view. */
export function useShelves(libraryId: string) {
  const { accounts, podcasts } = useCore()
  const { shelves, follow, refresh } = podcasts.shelvesOf(useValue(accounts.activeId) ?? '', libraryId)
  useFocusEffect(follow)
  return { ...useValue(shelves), refresh: () => void refresh() }
}
