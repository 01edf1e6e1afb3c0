import type { Track } from '../model/item'

/** Adds each segment to `root` as text, so that no id can change the path. A null one is left out. */
export function pathUnder(root: string, ...segments: (string | number | null)[]): string {
  const present = segments.filter((segment) => segment !== null)
  return [root, ...present.map(encodeURIComponent)].join('/')
}

export const itemPath = (itemId: string, ...rest: (string | null)[]) =>
  pathUnder('/api/items', itemId, ...rest)
export const libraryPath = (libraryId: string, rest: string) => pathUnder('/api/libraries', libraryId, rest)
export const podcastPath = (itemId: string, ...rest: string[]) => pathUnder('/api/podcasts', itemId, ...rest)

export const trackPath = (itemId: string, { fileId }: Pick<Track, 'fileId'>) =>
  itemPath(itemId, 'file', fileId)

/** Unlike the streaming route, this one checks the account's permission to download. */
export const downloadPath = (itemId: string, file: Pick<Track, 'fileId'>) =>
  `${trackPath(itemId, file)}/download`

/** Without `ts` the server forbids caching. */
const pictureQuery = (version: number, widthPx: number, format: string) =>
  `?width=${widthPx}&format=${format}&ts=${version}`

export const authorPhotoPath = (authorId: string, version: number, widthPx: number) =>
  pathUnder('/api/authors', authorId, 'image') + pictureQuery(version, widthPx, 'webp')

export const coverPath = (itemId: string, version: number, widthPx: number, format = 'webp') =>
  itemPath(itemId, 'cover') + pictureQuery(version, widthPx, format)

/** JPEG, because the lock screen shows it too. */
export const savedCoverPath = (itemId: string, version: number) => coverPath(itemId, version, 800, 'jpeg')
