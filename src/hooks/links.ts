import type { Href } from 'expo-router'
import type { Group } from '@/core/catalogue/listing/groups'
import type { ItemSummary } from '@/core/model/item'
import type { Playlist } from '@/core/model/playlist'
import type { PlayableRef } from '@/core/model/refs'

export function itemHref({ id, mediaType }: Pick<ItemSummary, 'id' | 'mediaType'>): Href {
  return `/${mediaType === 'podcast' ? 'podcast' : 'item'}/${encodeURIComponent(id)}`
}

export function playableHref({ itemId, episodeId }: Pick<PlayableRef, 'itemId' | 'episodeId'>): Href {
  if (episodeId === null) return itemHref({ id: itemId, mediaType: 'book' })
  return `/episode/${encodeURIComponent(itemId)}/${encodeURIComponent(episodeId)}`
}

export function groupHref({
  libraryId,
  kind,
  name,
  id,
}: Pick<Group, 'libraryId' | 'kind' | 'name' | 'id'>): Href {
  return { pathname: '/group', params: { library: libraryId, kind, name, ...(id === null ? {} : { id }) } }
}

/** The address leaves out the account, as those of books and shows do. */
export const playlistHref = ({ id, accountId }: Pick<Playlist, 'id' | 'accountId'>): Href =>
  `/playlist/${encodeURIComponent(id.slice(accountId.length + 1))}`

export const playlistIdAt = (accountId: string, segment: string) => `${accountId}/${segment}`
