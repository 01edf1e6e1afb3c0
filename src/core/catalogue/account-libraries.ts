import { atom } from 'nanostores'
import type { Connection } from '../api/connection'
import { failureOf } from '../api/errors'
import { librariesRequest } from '../api/library-requests'
import type { Foundation } from '../foundation'
import type { Library } from '../model/item'
import { oneAtATime } from '../async/one-at-a-time'
import type { RunInSlices } from '../time/slicer'
import type { AccountCache } from '../cache/account-cache'
import { createCatalogue, type UpdatableCatalogue } from './copy/create-catalogue'
import type { ListStatus } from './contract'
import { folderOf } from './copy/library-source'

const LIST = 'libraries'

interface Parts {
  connection: Connection
  cache: AccountCache
  inSlices: RunInSlices
  ignoredPrefixes(): readonly string[]
  /** Called when the list, or any library's listing, has changed. */
  onChanged(): void
}

export type AccountLibraries = ReturnType<typeof openAccountLibraries>

/** The libraries of one account, for as long as it is the active one. */
export function openAccountLibraries(base: Foundation, { onChanged, ...shared }: Parts) {
  const { connection, cache } = shared
  const list = atom<readonly Library[]>([])
  const status = atom<ListStatus>({ known: false, failure: null })
  const open = new Map<string, { catalogue: UpdatableCatalogue; life: AbortController }>()
  const life = new AbortController()

  function catalogueOf(libraryId: string): UpdatableCatalogue {
    const existing = open.get(libraryId)
    if (existing) return existing.catalogue
    const own = new AbortController()
    if (life.signal.aborted) own.abort()
    const catalogue = createCatalogue(base, { ...shared, libraryId, signal: own.signal }, onChanged)
    open.set(libraryId, { catalogue, life: own })
    return catalogue
  }

  const loaded = cache.read<Library[]>(LIST).then((saved) => {
    if (!saved) return
    list.set(saved)
    status.set({ known: true, failure: null })
    onChanged()
  })

  function replaceList(libraries: Library[]) {
    if (status.get().known && JSON.stringify(libraries) === JSON.stringify(list.get())) return
    for (const { id } of list.get()) {
      if (libraries.some((kept) => kept.id === id)) continue
      open.get(id)?.life.abort()
      open.delete(id)
      void cache.removeFolder(folderOf(id))
    }
    list.set(libraries)
    void cache.write(LIST, libraries)
  }

  const refreshList = oneAtATime(async () => {
    await loaded
    try {
      replaceList((await connection.request({ ...librariesRequest, signal: life.signal })).libraries)
      status.set({ known: true, failure: null })
    } catch (error) {
      if (life.signal.aborted) return
      base.log.note('library', 'could not list the libraries', error)
      status.set({ ...status.get(), failure: failureOf(error) })
    }
    onChanged()
  })

  return {
    connection,
    list,
    status,
    loaded,
    refreshList,
    catalogueOf,
    /** Null for a library that the account does not have. */
    find: (libraryId: string | undefined) =>
      libraryId && list.get().some(({ id }) => id === libraryId) ? catalogueOf(libraryId) : null,
    all: () => list.get().map(({ id }) => catalogueOf(id)),
    isClosed: () => life.signal.aborted,
    close() {
      life.abort()
      open.forEach((entry) => entry.life.abort())
    },
  }
}
