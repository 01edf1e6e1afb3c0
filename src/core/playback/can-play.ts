import { keyOf, type PlayableRef } from '../model/refs'
import type { PlaybackServices } from './services'

/** Without its server, only a download can play. */
export function canPlayNow(
  { accounts, downloads }: Pick<PlaybackServices, 'accounts' | 'downloads'>,
  ref: PlayableRef,
): boolean {
  const isOnline = accounts.connection(ref.accountId).status.get() === 'online'
  return isOnline || downloads.rows.get(keyOf(ref))?.state === 'complete'
}
