import * as v from 'valibot'
import type { ByteRange } from '../http/byte-range'
import type { DiskCache } from '../storage/disk-cache'

export const BLOCK_BYTES = 128 * 1024

const editionSchema = v.object({ etag: v.string(), sizeBytes: v.number(), type: v.string() })

/** One version of a file on the server. Blocks of different versions never meet. */
export type Edition = v.InferOutput<typeof editionSchema>

/** The parts of one streamed file that are on disk. */
export function openCachedFile(cache: DiskCache, key: string) {
  const blockKey = (edition: Edition, offset: number) =>
    `${key} ${edition.etag} ${edition.sizeBytes} ${Math.floor(offset / BLOCK_BYTES)}`

  return {
    async edition(): Promise<Edition | null> {
      const kept = v.safeParse(
        v.pipe(v.string(), v.parseJson(), editionSchema),
        String(await cache.read(key)),
      )
      return kept.success ? kept.output : null
    },

    setEdition: (edition: Edition) => cache.write(key, Buffer.from(JSON.stringify(edition))).catch(() => {}),

    /** From `start` to the end of its block or of the range. */
    async read(edition: Edition, { start, end }: ByteRange): Promise<Buffer | null> {
      const block = await cache.read(blockKey(edition, start))
      const skipped = start % BLOCK_BYTES
      return block?.subarray(skipped, skipped + end - start + 1) ?? null
    },

    /** Passes bytes on as they come, and keeps each whole block. */
    async *keep(edition: Edition, start: number, source: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
      let blockStart = Math.ceil(start / BLOCK_BYTES) * BLOCK_BYTES
      let offset = start
      let gathered: Buffer[] = []
      for await (const chunk of source) {
        gathered.push(chunk.subarray(Math.max(0, blockStart - offset)))
        offset += chunk.length
        while (blockStart < offset && offset >= Math.min(blockStart + BLOCK_BYTES, edition.sizeBytes)) {
          const bytes = Buffer.concat(gathered)
          await cache.write(blockKey(edition, blockStart), bytes.subarray(0, BLOCK_BYTES)).catch(() => {})
          gathered = [bytes.subarray(BLOCK_BYTES)]
          blockStart += BLOCK_BYTES
        }
        yield chunk
      }
    },
  }
}
