import { atom, computed } from 'nanostores'
import * as v from 'valibot'
import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import { summaryOf, type ItemSummary, type Library } from '../model/item'
import { statusOf } from '../model/progress'
import { keyOf, type ItemRef } from '../model/refs'
import type { ProgressService } from '../progress/contract'
import { rowsAtom } from '../store/rows-atom'
import { createSlicer } from '../time/slicer'
import { openAccountCache } from '../cache/account-cache'
import { openAccountLibraries, type AccountLibraries } from './account-libraries'
import type { Libraries, ListStatus } from './contract'
import { createCoverSources } from './cover-sources'
import { createDetails } from './details/create-details'
import { refreshLibrariesWhenDue, refreshLibrary } from './refresh-libraries'
import { bookAfter, seriesOf } from './listing/series-order'

interface Services {
  accounts: Pick<Accounts, 'rows' | 'activeId' | 'connection' | 'scope' | 'perAccount'>
  progress: Pick<ProgressService, 'rows'>
}

const NO_LIBRARIES: readonly Library[] = []
const NOT_KNOWN: ListStatus = { known: false, failure: null }

export async function createLibraries(
  base: Foundation,
  { accounts, progress }: Services,
): Promise<Libraries> {
  const inSlices = createSlicer(base)
  const details = createDetails(base, accounts)
  const choices = base.store.table('libraryChoices', v.object({ libraryId: v.string() }))
  const active = atom<AccountLibraries | null>(null)
  const changes = atom(0)
  const noItems = atom<readonly ItemSummary[]>([])
  const choiceKeyOf = ({ connection }: AccountLibraries) => `${connection.accountId}/library`
  const list = computed([active, changes], (libraries) => libraries?.list.get() ?? NO_LIBRARIES)
  const listStatus = computed([active, changes], (libraries) => libraries?.status.get() ?? NOT_KNOWN)
  const catalogues = computed([active, changes], (libraries) => libraries?.all() ?? [])
  const selected = computed([active, list, rowsAtom(choices)], (libraries, all) => {
    const chosenId = libraries && choices.get(choiceKeyOf(libraries))?.libraryId
    return all.find(({ id }) => id === chosenId) ?? all[0] ?? null
  })
  let stopRefreshing = () => {}

  const cataloguesOf = (accountId: string) =>
    active.get()?.connection.accountId === accountId ? catalogues.get() : []
  const catalogue = (libraryId: string | undefined) => active.get()?.find(libraryId) ?? null
  const summary = ({ accountId, itemId }: ItemRef) =>
    cataloguesOf(accountId).flatMap((one) => one.item(itemId) ?? [])[0]

  function open(accountId: string): AccountLibraries {
    const connection = accounts.connection(accountId)
    const cache = openAccountCache(base, connection)
    const onChanged = () => changes.set(changes.get() + 1)
    const ignoredPrefixes = () => accounts.rows.get(accountId)?.ignoredPrefixes ?? []
    const libraries = openAccountLibraries(base, { connection, cache, inSlices, ignoredPrefixes, onChanged })
    stopRefreshing = refreshLibrariesWhenDue(base, {
      libraries,
      details,
      inSlices,
      selected: () => selected.get(),
    })
    return libraries
  }

  async function activate(accountId: string | null) {
    stopRefreshing()
    active.get()?.close()
    active.set(accountId === null ? null : open(accountId))
    await active.get()?.loaded
  }

  details.onRefreshed(({ accountId, item }) => {
    const own = cataloguesOf(accountId).find(({ libraryId }) => libraryId === item.libraryId)
    void own?.apply({ put: [summaryOf(item)] })
  })
  // The server sends no event to an account that an item is hidden from.
  details.onGone(({ accountId, itemId }) => {
    for (const one of cataloguesOf(accountId)) void one.apply({ removeId: itemId })
  })
  accounts.rows.watchAll(() => catalogues.get().forEach((one) => one.followPrefixes()))
  accounts.activeId.listen((accountId) => void activate(accountId))
  await activate(accounts.activeId.get())

  return {
    list,
    listStatus,
    selected,
    catalogues,
    details,
    summary,
    ...createCoverSources(accounts),
    catalogue,
    items: (libraryId) => catalogue(libraryId)?.items ?? noItems,
    select(libraryId) {
      const libraries = active.get()
      const library = list.get().find(({ id }) => id === libraryId)
      if (!libraries || !library) return
      choices.set(choiceKeyOf(libraries), { libraryId })
      void refreshLibrary(base, libraries, library, 'in-use')
    },
    async refresh(libraryId) {
      const libraries = active.get()
      await libraries?.refreshList()
      const library = list.get().find(({ id }) => id === (libraryId ?? selected.get()?.id))
      if (libraries && libraries === active.get() && library)
        await refreshLibrary(base, libraries, library, 'asked')
    },
    async completeAll() {
      for (const one of catalogues.get()) {
        await one.load()
        if (!one.listing.get()?.complete) await one.refresh('in-use')
      }
    },
    async checkAll() {
      for (const one of catalogues.get()) await one.refresh('speculative')
    },
    async nextInSeries(ref) {
      const { accountId } = ref
      if (!summary(ref)) await Promise.all(cataloguesOf(accountId).map((one) => one.load()))
      const item = summary(ref)
      await catalogue(item?.libraryId)?.load()
      const listing = catalogue(item?.libraryId)?.listing.get()
      if (!item || !listing) return null
      const statusFor = ({ id }: ItemSummary) => statusOf(progress.rows.get(keyOf({ accountId, itemId: id })))
      return seriesOf(listing, item).flatMap((series) => bookAfter(series, item, statusFor) ?? [])[0] ?? null
    },
  }
}
