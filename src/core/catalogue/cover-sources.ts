import type { Accounts } from '../accounts/contract'
import { coverPath } from '../api/paths'
import type { Libraries } from './contract'

// 400 is the server's default, so it has usually resized that one already.
const WIDTH_PX = { small: 400, large: 800 }

export function createCovers(accounts: Pick<Accounts, 'scope'>): Libraries['cover'] {
  return ({ accountId, itemId }, version, size) => {
    const connection = accounts.scope(accountId)?.connection
    if (version === null || !connection) return null
    const { uri, headers } = connection.media(coverPath(itemId, version, WIDTH_PX[size]))
    // The server shows covers to anyone, so only a proxy's headers go along.
    const forProxy = Object.entries(headers ?? {}).filter(([name]) => name !== 'authorization')
    return {
      uri,
      ...(forProxy.length > 0 && { headers: Object.fromEntries(forProxy) }),
      cacheKey: `${accountId}/${itemId}/${version}/${size}`,
    }
  }
}
