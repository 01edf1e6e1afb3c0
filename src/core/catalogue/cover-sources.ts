import type { Accounts } from '../accounts/contract'
import { authorPhotoPath, coverPath } from '../api/paths'
import type { Cover, Libraries } from './contract'

// 400 is the server's default, so it has usually resized that one already.
const WIDTH_PX = { small: 400, large: 800 }

export function createCoverSources(
  accounts: Pick<Accounts, 'scope'>,
): Pick<Libraries, 'cover' | 'authorPhoto'> {
  function picture(accountId: string, path: string, name: string): Cover | null {
    const connection = accounts.scope(accountId)?.connection
    if (!connection) return null
    const { uri, headers } = connection.media(path)
    // The server shows pictures to anyone, so only a proxy's headers go along.
    const forProxy = Object.entries(headers ?? {}).filter(([header]) => header !== 'authorization')
    return {
      uri,
      ...(forProxy.length > 0 && { headers: Object.fromEntries(forProxy) }),
      cacheKey: `${accountId}/${name}`,
    }
  }

  return {
    cover: ({ accountId, itemId }, version, size) =>
      version === null
        ? null
        : picture(accountId, coverPath(itemId, version, WIDTH_PX[size]), `${itemId}/${version}/${size}`),
    authorPhoto: (accountId, authorId, version) =>
      picture(accountId, authorPhotoPath(authorId, version, WIDTH_PX.small), `author/${authorId}/${version}`),
  }
}
