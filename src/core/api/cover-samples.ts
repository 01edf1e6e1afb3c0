import * as v from 'valibot'
import type { Connection } from './connection'
import { ServerError } from './errors'
import { listOf, text } from './fields'
import type { Send } from './http'
import { expectSuccess, isRedirect } from './http-reply'
import { itemPath, libraryPath } from './paths'

const TAIL_BYTES = 1_024
const SAMPLE_LENGTH = 48
/** The end of a blank picture repeats itself, and could be guessed. */
const FEWEST_DIFFERENT_CHARACTERS = 16
const LIBRARIES_SEARCHED = 5
const ITEMS_SEARCHED = 30

const librariesSchema = v.object({ libraries: listOf(v.object({ id: v.string() })) })
const itemsSchema = v.object({
  results: listOf(v.object({ id: v.string(), media: v.object({ coverPath: text }) })),
})

/** Up to `count` items that have a cover, from the start of each library. */
export async function findItemsWithCovers(request: Connection['request'], count: number): Promise<string[]> {
  const { libraries } = await request({ path: '/api/libraries', schema: librariesSchema })
  const itemIds: string[] = []
  for (const { id } of libraries.slice(0, LIBRARIES_SEARCHED)) {
    if (itemIds.length >= count) break
    const query = { limit: ITEMS_SEARCHED, minified: 1, sort: 'addedAt' }
    const { results } = await request({ path: libraryPath(id, 'items'), query, schema: itemsSchema })
    itemIds.push(...results.filter(({ media }) => media.coverPath).map((item) => item.id))
  }
  return itemIds.slice(0, count)
}

/**
 * The last printable bytes of an item's cover, which the server shows without a token. The original file is
 * read, since a resized one changes with the server's ffmpeg. Null when there is no cover fit to recognise.
 */
export async function readCoverSample(send: Send, itemId: string): Promise<string | null> {
  const headers = { accept: '*/*', range: `bytes=-${TAIL_BYTES}` }
  const reply = await send({ path: itemPath(itemId, 'cover'), query: { raw: 1 }, headers })
  if (reply.status >= 502) expectSuccess(reply)
  const isPage = reply.status === 200 && reply.header('content-type')?.includes('html')
  if (isPage || isRedirect(reply) || [401, 403, 407].includes(reply.status))
    throw new ServerError({ kind: 'bad-reply', cause: 'web-page' })
  if (reply.status !== 200 && reply.status !== 206) return null
  const sample = reply.text
    .slice(-TAIL_BYTES)
    .replace(/[^!-~]/g, '')
    .slice(-SAMPLE_LENGTH)
  return new Set(sample).size >= FEWEST_DIFFERENT_CHARACTERS ? sample : null
}
