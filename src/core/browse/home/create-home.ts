import { atom, computed, type ReadableAtom } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import type { Download, Downloads } from '../../downloads/contract'
import type { Foundation } from '../../foundation'
import type { ItemSummary } from '../../model/item'
import type { ItemRef } from '../../model/refs'
import { oneAtATime } from '../../async/one-at-a-time'
import type { ProgressService } from '../../progress/contract'
import { rowsAtom } from '../../store/rows-atom'
import { createSlicer } from '../../time/slicer'
import { openAccountCache } from '../../cache/account-cache'
import type { Catalogue, Libraries } from '../../catalogue/contract'
import { folderOf } from '../../catalogue/copy/library-source'
import type { LibraryViews } from '../library-views'
import type { WantToListen } from '../want-to-listen'
import { arrangeShelves, type ShownShelf } from './arrange-shelves'
import { itemsOn, NO_SHELVES, shelvesOf, type Shelves } from './shelves'

export interface HomeServices {
  accounts: Pick<Accounts, 'connection' | 'activeId'>
  libraries: Pick<Libraries, 'selected' | 'catalogue' | 'list'>
  progress: Pick<ProgressService, 'rows' | 'listVersion'>
  downloads: Pick<Downloads, 'rows'>
  wantToListen: WantToListen
  libraryViews: LibraryViews
}

interface Home {
  /** The selected library's shelves. Null until there is a saved Home or a first reply. */
  shelves: ReadableAtom<Shelves | null>
  /** The complete downloads to show with them, newest first. They need no copy of the library. */
  downloaded: ReadableAtom<readonly Download[]>
  /** Both, as Home shows them. */
  shown: ReadableAtom<readonly ShownShelf[]>
  /** Fills Discover with other books. */
  shuffle(): void
  /** An item on the shelves, which may be opened before its library has been loaded. */
  summary(ref: ItemRef): ItemSummary | undefined
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b)

/** Home is saved by itself, small, so that it can be drawn before the library has been loaded. */
export function createHome(
  base: Foundation,
  { accounts, libraries, progress, downloads, wantToListen, libraryViews }: HomeServices,
): Home {
  const shelves = atom<Shelves | null>(null)
  const isOnline = atom(true)
  const inSlices = createSlicer(base)
  let followed: { catalogue: Catalogue; shuffle(): void; stop(): void } | null = null

  function follow(accountId: string, catalogue: Catalogue) {
    const { libraryId } = catalogue
    const connection = accounts.connection(accountId)
    const cache = openAccountCache(base, connection)
    const key = `${folderOf(libraryId)}/home`
    let saved: Shelves | null = null
    let shuffles = false
    // A Home that an older version saved has fewer shelves.
    const loaded = cache
      .read<Shelves>(key)
      .then((found) => void (saved = found && { ...NO_SHELVES, ...found }))

    const update = oneAtATime(async () => {
      await loaded
      if (followed?.catalogue !== catalogue) return
      const listing = catalogue.listing.get()
      if (!saved && !catalogue.firstItems.get() && !listing?.complete && !listing?.items.length) return
      const kept = { ...NO_SHELVES, ...saved, ...(shuffles && { discover: [] }) }
      shuffles = false
      const next = await inSlices(
        shelvesOf({
          catalogue,
          accountId,
          progressRows: progress.rows,
          wantedIds: wantToListen.itemIds({ accountId, libraryId }),
          saved: kept,
          nowMs: connection.serverNowMs(),
        }),
      )
      if (followed?.catalogue !== catalogue) return
      if (!isSame(next, shelves.get())) shelves.set(next)
      if (!isSame(next, saved)) void cache.write(key, (saved = next))
    })

    void update()
    const stops = [
      catalogue.listing.listen(update),
      catalogue.firstItems.listen(update),
      progress.listVersion.listen(update),
      wantToListen.watchAll(update),
      connection.status.subscribe((status) => isOnline.set(status === 'online')),
    ]
    return {
      catalogue,
      shuffle: () =>
        void catalogue.load().then(() => {
          shuffles = true
          return update()
        }),
      stop: () => stops.forEach((stop) => stop()),
    }
  }

  const complete = computed([rowsAtom(downloads.rows), accounts.activeId], (rows, accountId) =>
    rows.filter(({ ref, state }) => ref.accountId === accountId && state === 'complete'),
  )
  const downloaded = computed([complete, libraries.list, libraries.selected], (rows, list, selected) => {
    const elsewhere = new Set(list.flatMap(({ id }) => (id === selected?.id ? [] : id)))
    return rows.filter(({ libraryId }) => !elsewhere.has(libraryId)).sort((a, b) => b.addedAtMs - a.addedAtMs)
  })
  const hidden = computed(
    [accounts.activeId, libraries.selected, rowsAtom(libraryViews.rows)],
    (accountId, library) => libraryViews.get(accountId ?? '', library?.id ?? '').hiddenShelves,
  )
  const shown = computed([shelves, downloaded, hidden, isOnline], (shelves, downloaded, hidden, isOnline) =>
    arrangeShelves({ shelves: shelves ?? NO_SHELVES, downloaded, hidden, isOnline }),
  )

  function followSelection() {
    const accountId = accounts.activeId.get()
    const selectedId = libraries.selected.get()?.id
    const catalogue = selectedId ? libraries.catalogue(selectedId) : null
    if (catalogue === (followed?.catalogue ?? null)) return
    followed?.stop()
    shelves.set(null)
    followed = accountId && catalogue ? follow(accountId, catalogue) : null
  }

  libraries.selected.subscribe(followSelection)
  accounts.activeId.listen(followSelection)
  const summary = ({ accountId, itemId }: ItemRef) =>
    accountId === accounts.activeId.get()
      ? itemsOn(shelves.get() ?? NO_SHELVES).find(({ id }) => id === itemId)
      : undefined
  return { shelves, downloaded, shown, summary, shuffle: () => followed?.shuffle() }
}
