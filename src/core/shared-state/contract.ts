import type { Rows } from '../store/table'

export { STATE_PLAYLIST_NAME } from '../api/state-playlists'

/** `unasked` lasts until a second device is seen, `offered` until the listener answers. */
export const CHOICES = ['unasked', 'offered', 'on', 'off'] as const

export interface Sharing {
  choice: (typeof CHOICES)[number]
  /** A newer version of the app has written the playlist, so this one leaves it alone. */
  needsUpdate: boolean
}

/** Keeps Up Next, speeds, shows' choices and episodes' bookmarks alike on an account's devices. */
export interface SharedState {
  /** By `sharingId(accountId)`. Without a row the choice is `unasked`. */
  rows: Rows<Sharing>
  /** Switching off keeps what the device has, and deletes the playlist. A device that still shares makes it anew. */
  choose(accountId: string, isOn: boolean): void
}

export const sharingId = (accountId: string) => `${accountId}/state`
