import { atom } from 'nanostores'
import * as v from 'valibot'
import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import { summaryOf, type ItemSummary, type Library } from '../model/item'
import { statusOf } from '../model/progress'
import { keyOf, type ItemRef } from '../model/refs'
import type { ProgressKeeper } from '../progress/contract'
import { createSlicer } from '../time/slicer'
import { openAccountCache } from './account-cache'
import { openAccountLibraries, type AccountLibraries } from './account-libraries'
import type { Catalogue, Libraries, ListStatus } from './contract'
import { createCovers } from './cover'
import { createDetails } from './details'
import { keepFresh, refreshLibrary } from './keep-fresh'
import { bookAfter, seriesOf } from './series-order'

interface Services {
  accounts: Pick<Accounts, 'rows' | 'activeId' | 'connection'>
  progress: Pick<ProgressKeeper, 'rows'>
}

const NOT_KNOWN: ListStatus = { known: false, failure: null }

export async function createLibraries(
  base: Foundation,
  { accounts, progress }: Services,
): Promise<Libraries> {
  const inSlices = createSlicer(base)
  const details = createDetails(base, accounts)
  const choices = base.store.table('libraryChoices', v.object({ libraryId: v.string() }))
  const list = atom<readonly Library[]>([])
  const listStatus = atom(NOT_KNOWN)
  const selected = atom<Library | null>(null)
  const catalogues = atom<readonly Catalogue[]>([])
  const noItems = atom<readonly ItemSummary[]>([])
  let active: AccountLibraries | null = null
  let stopRefreshing = () => {}

  const choiceKeyOf = ({ connection }: AccountLibraries) => `${connection.accountId}/library`
  const activeFor = (accountId: string) => (active?.connection.accountId === accountId ? active : null)
  const summary = ({ accountId, itemId }: ItemRef) =>
    activeFor(accountId)
      ?.all()
      .flatMap((catalogue) => catalogue.item(itemId) ?? [])[0]

  function publish() {
    const libraries = active?.list.get() ?? []
    const chosenId = active && choices.get(choiceKeyOf(active))?.libraryId
    list.set(libraries)
    selected.set(libraries.find(({ id }) => id === chosenId) ?? libraries[0] ?? null)
    listStatus.set(active?.status.get() ?? NOT_KNOWN)
    catalogues.set(active?.all() ?? [])
  }

  function open(accountId: string): AccountLibraries {
    const cache = openAccountCache(base, accounts, accountId)
    const connection = accounts.connection(accountId)
    const libraries = openAccountLibraries(base, { connection, cache, inSlices, onChanged: publish })
    stopRefreshing = keepFresh(base, { libraries, details, inSlices, selected: () => selected.get() })
    return libraries
  }

  async function activate(accountId: string | null) {
    stopRefreshing()
    active?.close()
    active = accountId === null ? null : open(accountId)
    publish()
    await active?.loaded
  }

  details.onRefreshed(({ accountId, item }) => {
    void activeFor(accountId)
      ?.find(item.libraryId)
      ?.apply({ put: [summaryOf(item)] })
  })
  // The server sends no event to an account that an item is hidden from.
  details.onGone(({ accountId, itemId }) => {
    for (const catalogue of activeFor(accountId)?.all() ?? []) void catalogue.apply({ removeId: itemId })
  })
  accounts.activeId.listen((accountId) => void activate(accountId))
  await activate(accounts.activeId.get())

  return {
    list,
    listStatus,
    selected,
    catalogues,
    details,
    summary,
    cover: createCovers(accounts),
    catalogue: (libraryId) => active?.find(libraryId) ?? null,
    items: (libraryId) => active?.find(libraryId)?.items ?? noItems,
    select(libraryId) {
      const library = list.get().find(({ id }) => id === libraryId)
      if (!active || !library) return
      choices.set(choiceKeyOf(active), { libraryId })
      publish()
      void refreshLibrary(base, active, library, 'in-use')
    },
    async refresh(libraryId) {
      const libraries = active
      await libraries?.refreshList()
      const library = list.get().find(({ id }) => id === (libraryId ?? selected.get()?.id))
      if (libraries && libraries === active && library)
        await refreshLibrary(base, libraries, library, 'asked')
    },
    async completeAll() {
      for (const catalogue of active?.all() ?? []) {
        await catalogue.load()
        if (!catalogue.listing.get()?.complete) await catalogue.refresh('in-use')
      }
    },
    async nextInSeries(ref) {
      const { accountId } = ref
      if (!summary(ref))
        await Promise.all(
          activeFor(accountId)
            ?.all()
            .map((catalogue) => catalogue.load()) ?? [],
        )
      const item = summary(ref)
      const catalogue = activeFor(accountId)?.find(item?.libraryId)
      await catalogue?.load()
      const listing = catalogue?.listing.get()
      if (!item || !listing) return null
      const statusFor = ({ id }: ItemSummary) => statusOf(progress.rows.get(keyOf({ accountId, itemId: id })))
      return seriesOf(listing, item).flatMap((series) => bookAfter(series, item, statusFor) ?? [])[0] ?? null
    },
  }
}
