import { atom, type ReadableAtom } from 'nanostores'
import * as v from 'valibot'
import { keyOf, refFields, refOf, type PlayableRef } from '../model/refs'
import type { UpNext } from '../player/contract'
import type { UserStore } from '../store/user-store'

const queueSchema = v.object({ entries: v.array(v.object({ ref: v.object(refFields) })) })
type Entries = v.InferOutput<typeof queueSchema>['entries']

const NONE: Entries = []

/** Each account's saved queue. An item is in it once: adding it again moves it. */
export function createUpNext(store: UserStore, activeId: ReadableAtom<string | null>): UpNext {
  const queues = store.table('up-next', queueSchema)
  const entries = atom(NONE)
  const idOf = (accountId: string) => `${accountId}/queue`
  const queueOf = (accountId: string | null) => (accountId && queues.get(idOf(accountId))?.entries) || NONE

  /** Takes the items out of their account's queue, and lets `arrange` put them back. */
  function rearrange(refs: PlayableRef[], arrange: (others: Entries, these: Entries) => Entries) {
    for (const accountId of new Set(refs.map((ref) => ref.accountId))) {
      const own = refs.filter((ref) => ref.accountId === accountId)
      const these = new Map(own.map((ref) => [keyOf(ref), { ref: refOf(ref) }]))
      const others = queueOf(accountId).filter(({ ref }) => !these.has(keyOf(ref)))
      const arranged = arrange(others, [...these.values()])
      if (arranged.length === 0) queues.remove(idOf(accountId))
      else queues.set(idOf(accountId), { entries: arranged })
    }
  }

  function insert(refs: PlayableRef[], index: number) {
    rearrange(refs, (others, these) => [...others.slice(0, index), ...these, ...others.slice(index)])
  }

  const remove = (refs: PlayableRef[]) => rearrange(refs, (others) => others)
  const show = () => entries.set(queueOf(activeId.get()))
  queues.watchAll(show)
  activeId.subscribe(show)

  return {
    entries,
    playNext: (refs) => insert(refs, 0),
    add: (refs) => insert(refs, Infinity),
    move: (ref, toIndex) => insert([ref], Math.max(toIndex, 0)),
    remove: (ref) => remove([ref]),
    clear: () => remove(entries.get().map(({ ref }) => ref)),
  }
}
