import type { ReadableAtom } from 'nanostores'
import type { ServerFailure } from '../api/errors'
import type { ItemDetail, ItemSummary, Library } from '../model/item'
import type { ItemRef } from '../model/refs'
import type { Unsubscribe } from '../model/signal'
import type { MediaSource } from '../ports'

export interface DetailState {
  /** The saved copy at first, then the server's. Null until there is either. */
  item: ItemDetail | null
  loading: boolean
  failure: ServerFailure | null
}

export interface Details {
  /** Reading it loads the saved copy. It does not call the server. */
  state(ref: ItemRef): ReadableAtom<DetailState>
  /** The saved copy when there is one, else the server's. Rejects with a ServerError. */
  get(ref: ItemRef): Promise<ItemDetail>
  /** Always the server's; calls at the same time share one request. Rejects with a ServerError. */
  refresh(ref: ItemRef): Promise<ItemDetail>
  /** Fires whenever the server's version of an item arrives. */
  onRefreshed(listener: (event: { accountId: string; item: ItemDetail }) => void): Unsubscribe
}

export interface Cover extends MediaSource {
  /** Stays the same when the address or token changes. */
  cacheKey: string
}

export interface Libraries {
  /** The active account's libraries. */
  list: ReadableAtom<readonly Library[]>
  selected: ReadableAtom<Library | null>
  select(libraryId: string): void
  /** All items copied so far of one of the active account's libraries. */
  items(libraryId: string): ReadableAtom<readonly ItemSummary[]>
  /** From memory, in any library of the active account. */
  summary(ref: ItemRef): ItemSummary | undefined
  /** Brings a library's copy up to date; the selected one unless told. Never rejects. */
  refresh(libraryId?: string): Promise<void>
  /** The next playable book that is not finished, in a series of this one. */
  nextInSeries(ref: ItemRef): Promise<ItemSummary | null>
  details: Details
  cover(ref: ItemRef, coverVersion: number | null, size: 'small' | 'large'): Cover | null
}
