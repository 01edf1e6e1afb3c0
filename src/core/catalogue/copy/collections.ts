import { atom } from 'nanostores'
import { failureOf } from '../../api/errors'
import { collectionsRequest } from '../../api/library-requests'
import type { Log } from '../../log/log'
import type { Collection } from '../../model/item'
import { oneAtATime } from '../../async/one-at-a-time'
import type { CollectionsState } from '../contract'
import { folderOf, revalidate, type LibrarySource, type Tagged } from './library-source'

const NAME = 'collections'

export function createCollections(source: LibrarySource, log: Log) {
  const state = atom<CollectionsState>({ list: null, failure: null })

  async function load() {
    const saved = await source.cache.read<Tagged<{ results: Collection[] }>>(
      `${folderOf(source.libraryId)}/${NAME}`,
    )
    if (saved && !state.get().list) state.set({ ...state.get(), list: saved.reply.results })
  }

  const refresh = oneAtATime(async () => {
    try {
      const reply = await revalidate(source, NAME, collectionsRequest(source.libraryId))
      state.set({ list: reply?.results ?? [], failure: null })
    } catch (error) {
      if (source.signal.aborted) return
      log.note('library', 'could not refresh collections', error)
      state.set({ ...state.get(), failure: failureOf(error) })
    }
  })

  return { state, load, refresh }
}
