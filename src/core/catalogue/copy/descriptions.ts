import type { ListRow } from '../../api/library-items'
import { folderOf, type LibrarySource } from './library-source'

/** One of the server's pages by its index, or its list of the newest items. */
type ListName = number | 'newest'

type Descriptions = [itemId: string, html: string | null][]

const nameOf = (libraryId: string, list: ListName) => `${folderOf(libraryId)}/descriptions-${list}`

/** Descriptions outweigh the rest of a library, so they stay on disk, grouped as they came. */
export function saveDescriptions(
  { libraryId, cache }: LibrarySource,
  list: ListName,
  rows: readonly ListRow[],
) {
  const descriptions: Descriptions = rows.map(({ item, descriptionHtml }) => [item.id, descriptionHtml])
  void cache.write(nameOf(libraryId, list), descriptions)
}

export async function readDescription({ libraryId, cache }: LibrarySource, list: ListName, itemId: string) {
  const descriptions = await cache.read<Descriptions>(nameOf(libraryId, list))
  return descriptions?.find(([id]) => id === itemId)?.[1] ?? null
}
