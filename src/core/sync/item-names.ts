import * as v from 'valibot'
import { keyOf, type PlayableRef } from '../model/refs'
import type { UserStore } from '../store/user-store'

const nameSchema = v.object({ title: v.string(), author: v.string() })

type ItemName = v.InferOutput<typeof nameSchema>
export type ItemNames = ReturnType<typeof openItemNames>

/** Saved when a change is made, since the change may outlast its item. */
export function openItemNames(store: UserStore) {
  const rows = store.table('item-names', nameSchema)
  let lookUp: (ref: PlayableRef) => ItemName | null = () => null
  return {
    /** The catalogue is built after the sync, and so hands itself in. */
    lookUpWith: (catalogue: typeof lookUp) => void (lookUp = catalogue),
    get: (ref: PlayableRef): ItemName | null => lookUp(ref) ?? rows.get(keyOf(ref)) ?? null,
    save(ref: PlayableRef) {
      const name = lookUp(ref)
      if (name) rows.set(keyOf(ref), name)
    },
  }
}
