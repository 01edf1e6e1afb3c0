import type { Group } from '@/core/catalogue/listing/groups'
import type { ItemSummary, Library, MediaType } from '@/core/model/item'
import type { ResultSection } from '@/core/browse/search/find'
import type { KnownEpisode, ResultKind } from '@/core/browse/search/word-index'

export type ResultLine =
  | { type: 'heading'; kind: ResultKind; shown: number; count: number }
  | { type: 'item'; item: ItemSummary; libraryName?: string }
  | { type: 'episode'; episode: KnownEpisode }
  | { type: 'group'; group: Group; libraryName?: string }

/** One flat list. A result names its library only when it is not in the first of its kind. */
export function linesOf(sections: readonly ResultSection[], libraries: readonly Library[]): ResultLine[] {
  function nameOf(libraryId: string, mediaType: MediaType) {
    const first = libraries.find((library) => library.mediaType === mediaType)
    return libraries.find((library) => library !== first && library.id === libraryId)?.name
  }

  function resultsOf(section: ResultSection): ResultLine[] {
    if ('episodes' in section) return section.episodes.map((episode) => ({ type: 'episode', episode }))
    if ('items' in section)
      return section.items.map((item) => ({
        type: 'item',
        item,
        libraryName: nameOf(item.libraryId, item.mediaType),
      }))
    return section.groups.map((group) => ({
      type: 'group',
      group,
      libraryName: nameOf(group.libraryId, 'book'),
    }))
  }

  return sections.flatMap((section) => {
    const results = resultsOf(section)
    return [{ type: 'heading', kind: section.kind, shown: results.length, count: section.count }, ...results]
  })
}
