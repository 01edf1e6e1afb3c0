import * as v from 'valibot'
import { amount, optionalListOf, text } from './fields'
import { itemPath, pathUnder } from './paths'

const ROOTS = { author: '/api/authors', series: '/api/series' }
const named = optionalListOf(v.object({ id: v.string(), name: v.string() }))

/** List rows name authors and series without their ids, which only an item itself has. */
export const groupIdsRequest = (itemId: string) => ({
  path: itemPath(itemId),
  schema: v.pipe(
    v.object({ media: v.object({ metadata: v.object({ authors: named, series: named }) }) }),
    v.transform(({ media: { metadata } }) => ({ author: metadata.authors, series: metadata.series })),
  ),
})

export const profileRequest = (kind: keyof typeof ROOTS, id: string) => ({
  path: pathUnder(ROOTS[kind], id),
  schema: v.pipe(
    v.object({ description: text, imagePath: text, updatedAt: amount }),
    v.transform(({ description, imagePath, updatedAt }) => ({
      id,
      description,
      photoVersion: imagePath ? updatedAt : null,
    })),
  ),
})
