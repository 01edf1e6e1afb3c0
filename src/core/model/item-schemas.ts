import * as v from 'valibot'
import { DOCUMENT_FORMATS } from './documents'
import type { ItemDetail, Playable } from './item'
import { refFields } from './refs'
import { tidyAudio, tidyDetail } from './tidy-audio'

// These are stored formats: a field added to the model needs a default here, or older rows will not open.

const optionalText = v.nullable(v.string())
const optionalNumber = v.nullable(v.number())
const chapters = v.array(v.object({ title: v.string(), startSec: v.number(), endSec: v.number() }))

const track = v.object({
  fileId: v.string(),
  startSec: v.number(),
  durationSec: v.number(),
  mimeType: v.string(),
  codec: optionalText,
  sizeBytes: v.number(),
})

const episode = v.object({
  id: v.string(),
  guid: optionalText,
  enclosureUrl: optionalText,
  title: v.string(),
  publishedAtMs: optionalNumber,
  durationSec: v.number(),
  descriptionHtml: optionalText,
  chapters,
  track: v.nullable(track),
  season: v.optional(v.number()),
  number: v.optional(v.number()),
  addedAtMs: v.optional(v.number()),
})

const document = v.object({
  fileId: v.string(),
  title: v.string(),
  format: v.picklist(DOCUMENT_FORMATS),
  sizeBytes: v.number(),
  changedAtMs: v.optional(v.number()),
})

const item = v.object({
  id: v.string(),
  libraryId: v.string(),
  mediaType: v.picklist(['book', 'podcast']),
  title: v.string(),
  subtitle: optionalText,
  authors: v.array(v.string()),
  narrators: v.array(v.string()),
  series: v.array(v.object({ name: v.string(), sequence: optionalText })),
  genres: v.array(v.string()),
  durationSec: v.number(),
  addedAtMs: v.number(),
  coverVersion: optionalNumber,
  unplayable: v.nullable(v.picklist(['ebook-only', 'missing'])),
  show: v.nullable(v.object({ feedUrl: optionalText, directoryId: optionalText, episodeCount: v.number() })),
  tags: v.optional(v.array(v.string())),
  year: v.optional(v.number()),
  language: v.optional(v.string()),
  asin: v.optional(v.string()),
  isbn: v.optional(v.string()),
  descriptionHtml: optionalText,
  publishedYear: optionalText,
  chapters,
  tracks: v.array(track),
  excludedSec: v.optional(v.number()),
  documents: v.optional(v.array(document)),
  episodes: v.array(episode),
  serverFetchesEpisodes: v.boolean(),
  isSerial: v.optional(v.boolean()),
})

export const itemSchema: v.GenericSchema<unknown, ItemDetail> = v.pipe(
  item,
  v.transform((saved): ItemDetail => tidyDetail(saved)),
)

/** What names a book or episode in a list. */
export const playableFields = {
  ref: v.object(refFields),
  libraryId: v.string(),
  title: v.string(),
  byline: v.string(),
  coverVersion: optionalNumber,
  durationSec: v.number(),
}

export const playableSchema: v.GenericSchema<unknown, Playable> = v.pipe(
  v.object({ ...playableFields, chapters, tracks: v.array(track), excludedSec: v.optional(v.number()) }),
  v.transform(tidyAudio),
)
