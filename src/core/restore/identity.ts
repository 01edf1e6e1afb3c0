import * as v from 'valibot'
import type { Episode, ItemSummary } from '../model/item'
import type { PlaylistEntry } from '../model/playlist'

const optionalText = v.optional(v.nullable(v.string()), null)

/** What a book or show is, whatever id the server gives it. An episode's identity includes its show's. */
export const identitySchema = v.object({
  title: v.string(),
  authors: v.array(v.string()),
  /** Of the book or the episode. */
  durationSec: v.number(),
  asin: optionalText,
  isbn: optionalText,
  feedUrl: optionalText,
  episode: v.optional(
    v.nullable(v.object({ title: v.string(), guid: optionalText, url: optionalText })),
    null,
  ),
  /** When it was first saved, on the server's clock. What was added later may be the same thing renamed. */
  savedAtMs: v.number(),
})

export type Identity = v.InferOutput<typeof identitySchema>

export function identityOf(item: ItemSummary, episode: Episode | null, savedAtMs: number): Identity {
  return {
    title: item.title,
    authors: item.authors,
    durationSec: (episode ?? item).durationSec,
    asin: item.asin ?? null,
    isbn: item.isbn ?? null,
    feedUrl: item.show?.feedUrl ?? null,
    episode: episode && { title: episode.title, guid: episode.guid, url: episode.enclosureUrl },
    savedAtMs,
  }
}

/** The little that a list says about an item, for one whose details are no longer to be had. */
export function identityOfEntry(
  { episodeId, title, byline, durationSec }: PlaylistEntry,
  savedAtMs: number,
): Identity {
  const names = episodeId ? { title: byline, authors: [], episode: { title } } : { title, authors: [byline] }
  return v.parse(identitySchema, { ...names, durationSec, savedAtMs })
}

export const nameOf = ({ title, episode }: Identity) => episode?.title ?? title
