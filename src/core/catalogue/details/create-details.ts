import { atom, type WritableAtom } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import { failureOf, hasStatus, ServerError } from '../../api/errors'
import { detailOfExpanded } from '../../api/library-items'
import { itemRequest } from '../../api/library-requests'
import type { Foundation } from '../../foundation'
import type { ItemDetail } from '../../model/item'
import { itemKeyOf, keyOf, type ItemRef } from '../../model/refs'
import { createEmitter } from '../../async/emitter'
import { createUrgentSlicer } from '../../time/slicer'
import { openAccountCache } from '../../cache/account-cache'
import type { Details, DetailState } from '../contract'
import { openSavedDetails } from './saved-details'

const HELD_IN_MEMORY = 12

interface Held {
  state: WritableAtom<DetailState>
  etag: string | null
  loaded: Promise<void>
  request: Promise<ItemDetail> | null
}

export interface UpdatableDetails extends Details {
  /** Takes a version that the server sent unasked. */
  receive(accountId: string, item: ItemDetail): Promise<void>
}

/** A state that says nothing new would still draw the item's screen again. */
function change({ state }: Held, part: Partial<DetailState>) {
  const before = state.get()
  const next = { ...before, ...part }
  if (next.item !== before.item || next.loading !== before.loading || next.failure !== before.failure)
    state.set(next)
}

export function createDetails(
  base: Foundation,
  accounts: Pick<Accounts, 'perAccount' | 'connection'>,
): UpdatableDetails {
  const held = new Map<string, Held>()
  const shelves = accounts.perAccount(({ connection }) =>
    openSavedDetails(openAccountCache(base, connection)),
  )
  const refreshed = createEmitter<{ accountId: string; item: ItemDetail }>()
  const gone = createEmitter<ItemRef>()
  const inSlices = createUrgentSlicer(base)

  function load({ accountId, itemId }: ItemRef): Held {
    const entry: Held = {
      state: atom<DetailState>({ item: null, loading: true, failure: null }),
      etag: null,
      request: null,
      loaded: Promise.resolve(shelves.get(accountId)?.read(itemId)).then((saved) => {
        entry.etag = saved?.etag ?? null
        change(entry, { item: saved?.item ?? null, loading: entry.request !== null, failure: null })
      }),
    }
    return entry
  }

  function hold({ accountId, itemId }: ItemRef): Held {
    const key = keyOf({ accountId, itemId })
    const entry = held.get(key) ?? load({ accountId, itemId })
    held.delete(key)
    for (const [oldKey, old] of held) {
      if (held.size < HELD_IN_MEMORY) break
      if (old.state.lc === 0 && !old.request) held.delete(oldKey)
    }
    held.set(key, entry)
    return entry
  }

  function show(accountId: string, entry: Held, item: ItemDetail, etag: string | null) {
    const isNew = item !== entry.state.get().item
    entry.etag = etag
    change(entry, { item, loading: false, failure: null })
    const shelf = shelves.get(accountId)
    void (isNew ? shelf?.save({ item, etag }) : shelf?.markUsed(item.id))
  }

  async function fetchInto(entry: Held, { accountId, itemId }: ItemRef): Promise<ItemDetail> {
    change(entry, { loading: true, failure: null })
    await entry.loaded
    try {
      const changed = await accounts.connection(accountId).requestIfChanged(itemRequest(itemId), entry.etag)
      const item = changed ? await inSlices(detailOfExpanded(changed.reply)) : entry.state.get().item
      if (!item) throw new ServerError({ kind: 'bad-reply', cause: 'shape' })
      show(accountId, entry, item, changed ? changed.etag : entry.etag)
      refreshed.emit({ accountId, item })
      return item
    } catch (error) {
      change(entry, { loading: false, failure: failureOf(error) })
      if (hasStatus(error, 403, 404)) gone.emit({ accountId, itemId })
      throw error
    } finally {
      entry.request = null
    }
  }

  function refresh(ref: ItemRef) {
    const entry = hold(ref)
    return (entry.request ??= fetchInto(entry, ref))
  }

  return {
    state: (ref) => hold(ref).state,
    inMemory: (ref) => held.get(itemKeyOf(ref))?.state.get().item ?? null,
    async saved({ accountId, itemId }) {
      const shelf = shelves.get(accountId)
      return (await shelf?.has(itemId)) ? ((await shelf?.read(itemId))?.item ?? null) : null
    },
    async get(ref) {
      const entry = hold(ref)
      await entry.loaded
      return entry.state.get().item ?? refresh(ref)
    },
    refresh,
    onRefreshed: refreshed.listen,
    onGone: gone.listen,
    async receive(accountId, item) {
      const ref = { accountId, itemId: item.id }
      if (held.has(keyOf(ref)) || (await shelves.get(accountId)?.has(item.id))) {
        const entry = hold(ref)
        await entry.loaded
        show(accountId, entry, item, null)
      }
      refreshed.emit({ accountId, item })
    },
  }
}
