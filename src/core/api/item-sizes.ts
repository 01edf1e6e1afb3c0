import * as v from 'valibot'
import type { Connection } from './connection'
import { amount, readAs } from './fields'
import { librariesRequest, pageRequest } from './library-requests'

const PAGE_SIZE = 500

const sizedItem = v.pipe(
  v.object({ id: v.string(), mediaType: v.string(), media: v.object({ size: amount, numTracks: amount }) }),
  v.transform(({ id, mediaType, media }) => ({
    id,
    isShow: mediaType === 'podcast',
    /** Of all its audio files, excluded ones too, and its ebook. */
    sizeBytes: media.size,
    trackCount: media.numTracks,
  })),
)

export type SizedItem = v.InferOutput<typeof sizedItem>

/** Reads through every library of an account. */
export async function readItemSizes(connection: Connection): Promise<SizedItem[]> {
  const items: SizedItem[] = []
  for (const { id } of (await connection.request(librariesRequest)).libraries) {
    for (let index = 0, total = 1; index * PAGE_SIZE < total; index++) {
      const page = await connection.request(pageRequest(id, index, PAGE_SIZE))
      items.push(...page.results.flatMap((input) => readAs(sizedItem, input) ?? []))
      total = page.results.length === 0 ? 0 : page.total
    }
  }
  return items
}
