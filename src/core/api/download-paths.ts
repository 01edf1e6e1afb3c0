import type { Track } from '../model/item'
import { trackPath } from '../model/playable'

/** Unlike the streaming route, this one checks the account's permission to download. */
export const downloadPath = (itemId: string, track: Track) => `${trackPath(itemId, track)}/download`

/** JPEG, because the lock screen shows it too. */
export const keptCoverPath = (itemId: string, version: number) =>
  `/api/items/${encodeURIComponent(itemId)}/cover?width=800&format=jpeg&ts=${version}`
