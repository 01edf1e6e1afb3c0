import * as v from 'valibot'

export const statsSchema = v.object({
  totalSec: v.number(),
  /** By the server's date, as YYYY-MM-DD. Days without listening are absent. */
  secByDay: v.record(v.string(), v.number()),
  /** Most heard first. Episodes add up under their show. */
  topItems: v.array(
    v.object({
      itemId: v.string(),
      title: v.string(),
      mediaType: v.picklist(['book', 'podcast']),
      timeSec: v.number(),
    }),
  ),
})

export type Stats = v.InferOutput<typeof statsSchema>
export type SecByDay = Stats['secByDay']
