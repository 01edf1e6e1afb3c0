import * as v from 'valibot'
import { itemKeyOf, type ItemRef } from '../../model/refs'
import type { SoundEffects } from '../../ports'
import { NO_EFFECTS } from '../../ports/audio'
import type { UserStore } from '../../store/user-store'

const effectsSchema = v.object({
  voiceBoost: v.optional(v.boolean(), false),
  shortSilences: v.optional(v.boolean(), false),
})

export type SoundChoices = ReturnType<typeof openSoundChoices>

/** The effects that were chosen for each book or show. */
export function openSoundChoices(store: UserStore) {
  const rows = store.table('sound', effectsSchema)
  const of = (ref: ItemRef): SoundEffects => rows.get(itemKeyOf(ref)) ?? NO_EFFECTS
  return {
    rows,
    of,
    watch: rows.watchAll,
    change: (ref: ItemRef, change: Partial<SoundEffects>) =>
      rows.set(itemKeyOf(ref), { ...of(ref), ...change }),
    copy(from: ItemRef, to: ItemRef) {
      const row = rows.get(itemKeyOf(from))
      if (row) rows.set(itemKeyOf(to), row)
    },
  }
}
