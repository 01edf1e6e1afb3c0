import type { Href } from 'expo-router'
import { itemHref } from '@/hooks/links'

export const showHref = (itemId: string): Href => itemHref({ id: itemId, mediaType: 'podcast' })

export const fetchHref = (itemId: string, { justAdded = false } = {}): Href =>
  `/podcast-episodes/${encodeURIComponent(itemId)}${justAdded ? '?added=1' : ''}`
