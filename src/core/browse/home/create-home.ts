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
import { itemsOn, NO_SHELVES, shelvesOf, type Shelves } from './shelves'
import { folderOf } from '../../catalogue/copy/library-source'

export interface HomeServices {
  accounts: Pick<Accounts, 'connection' | 'activeId'>
  libraries: Pick<Libraries, 'selected' | 'catalogue' | 'list'>
  progress: Pick<ProgressService, 'rows' | 'listVersion'>
  downloads: Pick<Downloads, 'rows'>
}

interface Home {
  /** The selected library's shelves. Null until there is a saved Home or a first reply. */
  shelves: ReadableAtom<Shelves | null>
  /** The complete downloads to show with them, newest first. They need no copy of the library. */
  downloaded: ReadableAtom<readonly Download[]>
  /** An item on the shelves, which may be opened before its library has been loaded. */
  summary(ref: ItemRef): ItemSummary | undefined
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b)

/** Home is saved by itself, small, so that it can be drawn before the library has been loaded. */
export function createHome(
  base: Foundation,
  { accounts, libraries, progress, downloads }: HomeServices,
): Home {
  const shelves = atom<Shelves | null>(null)
  const inSlices = createSlicer(base)
  let followed: Catalogue | null = null
  let stopFollowing = () => {}

  function follow(accountId: string, catalogue: Catalogue) {
    const cache = openAccountCache(base, accounts.connection(accountId))
    const key = `${folderOf(catalogue.libraryId)}/home`
    let saved: Shelves | null = null

    const update = oneAtATime(async () => {
      if (followed !== catalogue) return
      const listing = catalogue.listing.get()
      const firstItems = catalogue.firstItems.get()
      if (!saved && !firstItems && !listing?.complete && !listing?.items.length) return
      const next = await inSlices(
        shelvesOf({ accountId, catalogue, progress: progress.rows, saved: saved ?? NO_SHELVES }),
      )
      if (followed !== catalogue) return
      if (!isSame(next, shelves.get())) shelves.set(next)
      if (!isSame(next, saved)) void cache.write(key, (saved = next))
    })

    void cache.read<Shelves>(key).then((found) => {
      saved ??= found
      return update()
    })
    const stops = [
      catalogue.listing.listen(update),
      catalogue.firstItems.listen(update),
      progress.listVersion.listen(update),
    ]
    return () => stops.forEach((stop) => stop())
  }

  const complete = computed([rowsAtom(downloads.rows), accounts.activeId], (rows, accountId) =>
    rows.filter(({ ref, state }) => ref.accountId === accountId && state === 'complete'),
  )
  const downloaded = computed([complete, libraries.list, libraries.selected], (rows, list, selected) => {
    const elsewhere = new Set(list.flatMap(({ id }) => (id === selected?.id ? [] : id)))
    return rows.filter(({ libraryId }) => !elsewhere.has(libraryId)).sort((a, b) => b.addedAtMs - a.addedAtMs)
  })

  function followSelection() {
    const accountId = accounts.activeId.get()
    const selectedId = libraries.selected.get()?.id
    const catalogue = selectedId ? libraries.catalogue(selectedId) : null
    if (catalogue === followed) return
    stopFollowing()
    followed = catalogue
    shelves.set(null)
    stopFollowing = accountId && catalogue ? follow(accountId, catalogue) : () => {}
  }

  libraries.selected.subscribe(followSelection)
  accounts.activeId.listen(followSelection)
  const summary = ({ accountId, itemId }: ItemRef) =>
    accountId === accounts.activeId.get()
      ? itemsOn(shelves.get() ?? NO_SHELVES).find(({ id }) => id === itemId)
      : undefined
  return { shelves, downloaded, summary }
}
