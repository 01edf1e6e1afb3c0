import type { Accounts } from '../accounts/contract'
import { coverPath } from '../api/library-requests'
import type { Libraries } from './contract'

// 400 is the server's default, so it has usually resized that one already.
const WIDTH_PX = { small: 400, large: 800 }

export function createCovers(accounts: Pick<Accounts, 'rows' | 'connection'>): Libraries['cover'] {
  return ({ accountId, itemId }, version, size) => {
    if (version === null || !accounts.rows.get(accountId)) return null
    const source = accounts.connection(accountId).media(coverPath(itemId, version, WIDTH_PX[size]))
    return { ...source, cacheKey: `${accountId}/${itemId}/${version}/${size}` }
  }
}
