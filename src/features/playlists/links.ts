import type { Href } from 'expo-router'
import type { Playlist } from '@/core/model/playlist'

/** The address leaves out the account, as those of books and shows do. */
export const playlistHref = ({ id, accountId }: Pick<Playlist, 'id' | 'accountId'>): Href =>
  `/playlist/${encodeURIComponent(id.slice(accountId.length + 1))}`

export const playlistIdAt = (accountId: string, segment: string) => `${accountId}/${segment}`
