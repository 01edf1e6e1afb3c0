import type { Playable } from '../model/item'
import { playableSchema } from '../model/item-schemas'
import type { UserStore } from '../store/user-store'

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
