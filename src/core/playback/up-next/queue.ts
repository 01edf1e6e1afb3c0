import { computed, type ReadableAtom } from 'nanostores'
import * as v from 'valibot'
import type { Unsubscribe } from '../../async/emitter'
import { showsAsFinished } from '../../model/progress'
import { keyOf, refFields, refOf, type PlayableRef } from '../../model/refs'
import { rowsAtom } from '../../store/rows-atom'
import type { UserStore } from '../../store/user-store'
import type { PlaybackServices } from '../services'

const entrySchema = v.object({
  ref: v.object(refFields),
  /** It was finished when it was queued, so the listener wants to hear it again. */
  wasFinished: v.optional(v.boolean(), false),
  /** For when the server has deleted the item. */
  title: v.optional(v.string()),
})
const queueSchema = v.object({ entries: v.array(entrySchema) })
export type QueueEntry = v.InferOutput<typeof entrySchema>
type Entries = QueueEntry[]

export interface UpNext {
  /** The active account's queue. */
  entries: ReadableAtom<Readonly<Entries>>
  entriesOf(accountId: string): Readonly<Entries>
  setEntriesOf(accountId: string, entries: Entries): void
  /** Of every account. */
  watchAll(listener: () => void): Unsubscribe
  playNext(refs: PlayableRef[]): void
  add(refs: PlayableRef[]): void
  move(ref: PlayableRef, toIndex: number): void
  /** Puts an item in the place of one that it has replaced on the server. */
  replace(from: PlayableRef, to: PlayableRef): void
  remove(...refs: PlayableRef[]): void
  clear(): void
}

const NONE: Entries = []

/** Each account's saved queue. An item is in it once: adding it again moves it. */
export function createUpNext(
  store: UserStore,
  { accounts: { activeId }, progress, items }: PlaybackServices,
): UpNext {
  const queues = store.table('up-next', queueSchema)
  const idOf = (accountId: string) => `${accountId}/queue`
  const queueOf = (accountId: string | null) => (accountId && queues.get(idOf(accountId))?.entries) || NONE
  const entries = computed([activeId, rowsAtom(queues)], queueOf)

  const indexOf = (ref: PlayableRef) =>
    queueOf(ref.accountId).findIndex((entry) => keyOf(entry.ref) === keyOf(ref))
  const entryOf = (ref: PlayableRef) => ({
    ref: refOf(ref),
    wasFinished: showsAsFinished(progress.rows.get(keyOf(ref))),
    title: items.label(ref)?.title,
  })

  function setEntriesOf(accountId: string, arranged: Entries) {
    if (arranged.length === 0) queues.remove(idOf(accountId))
    else queues.set(idOf(accountId), { entries: arranged })
  }

  /** Takes the items out of their account's queue, and lets `arrange` put them back. */
  function rearrange(refs: PlayableRef[], arrange: (others: Entries, these: Entries) => Entries) {
    for (const accountId of new Set(refs.map((ref) => ref.accountId))) {
      const own = refs.filter((ref) => ref.accountId === accountId)
      const these = new Map(own.map((ref) => [keyOf(ref), entryOf(ref)]))
      const others = queueOf(accountId).filter(({ ref }) => !these.has(keyOf(ref)))
      setEntriesOf(accountId, arrange(others, [...these.values()]))
    }
  }

  function insert(refs: PlayableRef[], index: number) {
    rearrange(refs, (others, these) => [...others.slice(0, index), ...these, ...others.slice(index)])
  }

  const remove = (refs: PlayableRef[]) => rearrange(refs, (others) => others)

  return {
    entries,
    entriesOf: queueOf,
    setEntriesOf,
    watchAll: queues.watchAll,
    playNext: (refs) => insert(refs, 0),
    add: (refs) => insert(refs, Infinity),
    move(ref, toIndex) {
      const entry = queueOf(ref.accountId)[indexOf(ref)] ?? entryOf(ref)
      const index = Math.max(toIndex, 0)
      rearrange([ref], (others) => [...others.slice(0, index), entry, ...others.slice(index)])
    },
    replace(from, to) {
      const index = indexOf(from)
      if (index === -1) return
      // Another account's queue stays whole, so that the indexes of the rest still hold.
      if (from.accountId === to.accountId) remove([from])
      insert([to], index)
    },
    remove: (...refs) => remove(refs),
    clear: () => remove(entries.get().map(({ ref }) => ref)),
  }
}
