import type { ReadableAtom } from 'nanostores'
import type { ServerFailure } from '../api/errors'
import type { Collection, ItemDetail, ItemSummary, Library } from '../model/item'
import type { ItemRef } from '../model/refs'
import type { Unsubscribe } from '../async/emitter'
import type { MediaSource } from '../ports'
import type { Listing } from './listing/sorted-listing'

export interface DetailState {
  /** The saved copy at first, then the server's. Null until there is either. */
  item: ItemDetail | null
  loading: boolean
  failure: ServerFailure | null
}

export interface Details {
  /** Reading it loads the saved copy. It does not call the server. */
  state(ref: ItemRef): ReadableAtom<DetailState>
  /** What has been loaded already. It loads nothing. */
  inMemory(ref: ItemRef): ItemDetail | null
  /** The saved copy or null, without keeping it in memory or calling the server. */
  saved(ref: ItemRef): Promise<ItemDetail | null>
  /** The saved copy when there is one, else the server's. Rejects with a ServerError. */
  get(ref: ItemRef): Promise<ItemDetail>
  /** Always the server's; calls at the same time share one request. Rejects with a ServerError. */
  refresh(ref: ItemRef): Promise<ItemDetail>
  /** Fires whenever the server's version of an item arrives. */
  onRefreshed(listener: (event: { accountId: string; item: ItemDetail }) => void): Unsubscribe
  /** Fires when the server says that it has no such item, or none for this account. */
  onGone(listener: (ref: ItemRef) => void): Unsubscribe
}

export interface Cover extends MediaSource {
  /** Stays the same when the address or token changes. */
  cacheKey: string
}

export type LibraryFailure = ServerFailure | { kind: 'too-many-items'; total: number; limit: number }

export interface ListStatus {
  /** Whether the list of libraries has been read, from the cache or the server. */
  known: boolean
  failure: ServerFailure | null
}

export interface CopyStatus {
  /** How far the first copy has come. */
  copying: { count: number; total: number } | null
  failure: LibraryFailure | null
}

/** The few items that Home needs, fetched ahead of the first copy. Their names are not split. */
export interface FirstItems {
  newest: ItemSummary[]
  inProgress: ItemSummary[]
}

export interface CollectionsState {
  /** Null until they have been read. */
  list: readonly Collection[] | null
  failure: ServerFailure | null
}

/** The local copy of one library. */
export interface Catalogue {
  libraryId: string
  /** Null until the saved copy has been loaded. */
  listing: ReadableAtom<Listing | null>
  items: ReadableAtom<readonly ItemSummary[]>
  firstItems: ReadableAtom<FirstItems | null>
  status: ReadableAtom<CopyStatus>
  collections: ReadableAtom<CollectionsState>
  item(itemId: string): ItemSummary | undefined
  /** The HTML that came with the item's list, read from disk. It does not call the server. */
  description(itemId: string): Promise<string | null>
  /** Loads the saved copy now. That happens by itself shortly after the start. */
  load(): Promise<void>
  /** Never rejects. */
  refreshCollections(): Promise<void>
}

export interface Libraries {
  /** The active account's libraries. */
  list: ReadableAtom<readonly Library[]>
  selected: ReadableAtom<Library | null>
  select(libraryId: string): void
  listStatus: ReadableAtom<ListStatus>
  /** One for each library. It is set anew whenever one of their listings changes. */
  catalogues: ReadableAtom<readonly Catalogue[]>
  catalogue(libraryId: string): Catalogue | null
  /** Copies the libraries that have no full copy yet, on any connection. Never rejects. */
  completeAll(): Promise<void>
  /** Asks whether items came or went, which costs one small reply a library when none did. Never rejects. */
  checkAll(): Promise<void>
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
  authorPhoto(accountId: string, authorId: string, photoVersion: number): Cover | null
}
