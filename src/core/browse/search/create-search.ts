import { atom, computed, type ReadableAtom } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import type { Foundation } from '../../foundation'
import type { Libraries } from '../../catalogue/contract'
import type { Listing } from '../../catalogue/listing/sorted-listing'
import { oneAtATime } from '../../async/one-at-a-time'
import { createSlicer } from '../../time/slicer'
import { find, type ResultSection } from './find'
import { knownEpisodesOf, type EpisodeSources } from './known-episodes'
import { buildEpisodeIndex, buildWordIndex, type WordIndex } from './word-index'

interface Finder {
  /** False while some library has not been copied or prepared in full. */
  complete: boolean
  find(query: string): ResultSection[]
}

export interface Search {
  /** Covers all libraries of the active account, and is replaced when they change. */
  finder: ReadableAtom<Finder>
  /** Says that the listener is about to search, so that episodes, and libraries left uncopied to save data, are now wanted. */
  prepare(): Promise<void>
}

export interface SearchServices extends EpisodeSources {
  accounts: Pick<Accounts, 'activeId'>
  libraries: Libraries
}

export function createSearch(base: Foundation, services: SearchServices): Search {
  const { accounts, libraries } = services
  const inSlices = createSlicer(base)
  const prepared = new WeakMap<object, { listing: Listing; index: WordIndex }>()
  const builds = atom(0)
  const episodeIndex = atom<{ accountId: string; index: WordIndex } | null>(null)
  const finder = computed([libraries.catalogues, episodeIndex, builds], (catalogues, episodes): Finder => {
    const found = catalogues.map((catalogue) => prepared.get(catalogue))
    const indexes = found.flatMap((entry) => entry?.index ?? [])
    if (episodes?.accountId === accounts.activeId.get()) indexes.push(episodes.index)
    return {
      complete: found.every((entry) => entry?.listing.complete),
      find: (query) => find(indexes, query),
    }
  })

  const prepareChanged = oneAtATime(async () => {
    for (const catalogue of libraries.catalogues.get()) {
      const listing = catalogue.listing.get()
      if (!listing || listing === prepared.get(catalogue)?.listing) continue
      prepared.set(catalogue, { listing, index: await inSlices(buildWordIndex(listing)) })
      builds.set(builds.get() + 1)
    }
  })

  const prepareEpisodes = oneAtATime(async () => {
    const accountId = accounts.activeId.get()
    if (accountId === null) return
    const episodes = await knownEpisodesOf(accountId, services, inSlices)
    episodeIndex.set({ accountId, index: await inSlices(buildEpisodeIndex(episodes)) })
  })

  libraries.catalogues.subscribe(() => void prepareChanged())

  return {
    finder,
    async prepare() {
      await libraries.completeAll()
      await prepareChanged()
      await prepareEpisodes()
      // Nothing tells an account that a book has been hidden from it.
      void libraries.checkAll()
    },
  }
}
