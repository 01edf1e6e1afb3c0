import type { Group } from '@/core/catalogue/listing/groups'
import type { ItemSummary, Library, MediaType } from '@/core/model/item'
import type { ResultKind, ResultSection } from '@/core/browse/search/find'

export type ResultLine =
  | { type: 'heading'; kind: ResultKind; shown: number; count: number }
  | { type: 'item'; item: ItemSummary; libraryName?: string }
  | { type: 'group'; group: Group; libraryName?: string }

/** One flat list. A result names its library only when it is not in the first of its kind. */
export function linesOf(sections: readonly ResultSection[], libraries: readonly Library[]): ResultLine[] {
  function nameOf(libraryId: string, mediaType: MediaType) {
    const [, ...others] = libraries.filter((library) => library.mediaType === mediaType)
    return others.find(({ id }) => id === libraryId)?.name
  }

  return sections.flatMap((section) => {
    const results: ResultLine[] =
      'items' in section
        ? section.items.map((item) => ({
            type: 'item',
            item,
            libraryName: nameOf(item.libraryId, item.mediaType),
          }))
        : section.groups.map((group) => ({
            type: 'group',
            group,
            libraryName: nameOf(group.libraryId, 'book'),
          }))
    return [{ type: 'heading', kind: section.kind, shown: results.length, count: section.count }, ...results]
  })
}
