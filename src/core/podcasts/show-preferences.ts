import * as v from 'valibot'
import { itemKeyOf, type ItemRef } from '../model/refs'
import type { Rows } from '../store/table'
import type { UserStore } from '../store/user-store'

/** `own` leaves the order to the show. */
export const orderSchema = v.picklist(['own', 'newest', 'oldest'])
const skipSchema = v.optional(v.pipe(v.number(), v.minValue(0)), 0)

const preferenceSchema = v.object({
  accountId: v.string(),
  itemId: v.string(),
  order: v.optional(orderSchema, 'own'),
  /** How many of the newest episodes to keep downloaded; 0 for none. */
  autoDownloadCount: v.optional(v.number(), 0),
  /** How much of each episode's opening and closing is not played. */
  skipStartSec: skipSchema,
  skipEndSec: skipSchema,
})

export type ShowPreference = v.InferOutput<typeof preferenceSchema>

export interface ShowPreferences {
  /** By `keyOf(show)`; only shows whose defaults were changed. */
  rows: Rows<ShowPreference>
  of(show: ItemRef): ShowPreference
  change(show: ItemRef, change: Partial<Omit<ShowPreference, keyof ItemRef>>): void
}

export function createShowPreferences(store: UserStore): ShowPreferences {
  const rows = store.table('shows', preferenceSchema)
  const of = (show: ItemRef) => rows.get(itemKeyOf(show)) ?? v.parse(preferenceSchema, show)
  return { rows, of, change: (show, change) => rows.set(itemKeyOf(show), { ...of(show), ...change }) }
}
