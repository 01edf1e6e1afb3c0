import * as v from 'valibot'
import type { Playable } from '../model/item'
import { refFields } from '../model/refs'
import type { UserStore } from '../store/user-store'

const playableSchema = v.object({
  ref: v.object(refFields),
  libraryId: v.string(),
  title: v.string(),
  byline: v.string(),
  coverVersion: v.nullable(v.number()),
  durationSec: v.number(),
  chapters: v.array(v.object({ title: v.string(), startSec: v.number(), endSec: v.number() })),
  tracks: v.array(
    v.object({
      fileId: v.string(),
      startSec: v.number(),
      durationSec: v.number(),
      mimeType: v.string(),
      codec: v.nullable(v.string()),
      sizeBytes: v.number(),
    }),
  ),
})

/** Each account's loaded item, kept whole so that a launch needs neither the server nor the catalogue. */
export function createLastItem(store: UserStore) {
  const rows = store.table('player', playableSchema)
  const idOf = (accountId: string) => `${accountId}/last`
  return {
    of: (accountId: string): Playable | undefined => rows.get(idOf(accountId)),
    keep: (playable: Playable) => rows.set(idOf(playable.ref.accountId), playable),
    forget: (accountId: string) => rows.remove(idOf(accountId)),
  }
}
