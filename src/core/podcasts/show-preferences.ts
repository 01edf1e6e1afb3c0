import * as v from 'valibot'
import type { Episode } from '../model/item'
import { itemKeyOf, type ItemRef } from '../model/refs'
import type { Rows } from '../store/table'
import type { UserStore } from '../store/user-store'

const skipSchema = v.optional(v.pipe(v.number(), v.minValue(0)), 0)

const preferenceSchema = v.object({
  accountId: v.string(),
  itemId: v.string(),
  order: v.optional(v.picklist(['newest', 'oldest']), 'newest'),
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

/** Episodes without a date count as the oldest. */
export function inShowOrder(episodes: readonly Episode[], order: ShowPreference['order']): Episode[] {
  const oldestFirst = [...episodes].sort((a, b) => (a.publishedAtMs ?? 0) - (b.publishedAtMs ?? 0))
  return order === 'oldest' ? oldestFirst : oldestFirst.reverse()
}
