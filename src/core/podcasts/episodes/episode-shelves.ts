import { atom } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import { failureOf, isOutage, type ServerFailure } from '../../api/errors'
import { recentEpisodesRequest } from '../../api/podcast-episodes'
import type { Foundation } from '../../foundation'
import { openAccountCache } from '../../cache/account-cache'
import type { Libraries } from '../../catalogue/contract'
import { folderOf } from '../../catalogue/copy/library-source'
import { statusOf } from '../../model/progress'
import { keyOf, refOf, type PlayableRef } from '../../model/refs'
import type { Unsubscribe } from '../../async/emitter'
import { oneAtATime } from '../../async/one-at-a-time'
import type { ProgressService } from '../../progress/contract'
import type { ShowEpisode } from '../../model/playable'
import { showEpisodeOf, type EpisodeIndex } from './episode-index'

const MAX_ON_SHELF = 50
/** A run of fetched episodes changes a show many times over. */
const GATHER_MS = 1000

export interface ShelfServices {
  accounts: Pick<Accounts, 'connection'>
  libraries: Libraries
  progress: Pick<ProgressService, 'rows' | 'listVersion'>
  episodes: EpisodeIndex
}

interface EpisodeShelves {
  inProgress: readonly ShowEpisode[]
  /** The newest that are not played. Null until there is a saved list or a reply. */
  latest: readonly ShowEpisode[] | null
  failure: ServerFailure | null
}

interface LatestList {
  refs: PlayableRef[]
  etag: string | null
}

/** One podcast library's episodes in progress and its latest ones. */
export function createEpisodeShelves(
  base: Foundation,
  { accounts, libraries, progress, episodes }: ShelfServices,
  accountId: string,
  libraryId: string,
) {
  const connection = accounts.connection(accountId)
  const cache = openAccountCache(base, connection)
  const cacheName = `${folderOf(libraryId)}/latest-episodes`
  const shelves = atom<EpisodeShelves>({ inProgress: [], latest: null, failure: null })
  const gone = new Set<string>()
  let latest: LatestList | null = null
  let failure: ServerFailure | null = null
  const loaded = Promise.all([cache.read<LatestList>(cacheName), episodes.loaded(accountId)]).then(
    ([saved]) => void (latest = saved),
  )

  const started = () =>
    progress.rows
      .all()
      .filter((row) => row.accountId === accountId && row.episodeId !== null)
      .filter((row) => statusOf(row) === 'in-progress' && !row.hidden)
      .filter((row) => (libraries.summary(row) ?? episodes.known(row)?.show)?.libraryId === libraryId)
      .sort((a, b) => b.updatedAtMs - a.updatedAtMs)
      .slice(0, MAX_ON_SHELF)
      .map(refOf)

  function publish() {
    const catalogue = libraries.catalogue(libraryId)
    const isListed = ({ itemId }: PlayableRef) =>
      !catalogue?.listing.get()?.complete || catalogue.item(itemId)
    const entriesOf = (refs: PlayableRef[]) =>
      refs.filter(isListed).flatMap((ref) => episodes.known(ref) ?? [])
    const unplayed = latest?.refs.filter((ref) => statusOf(progress.rows.get(keyOf(ref))) !== 'finished')
    shelves.set({ inProgress: entriesOf(started()), latest: unplayed ? entriesOf(unplayed) : null, failure })
  }

  const update = oneAtATime(async () => {
    await loaded
    publish()
    for (const ref of started().filter((one) => !episodes.known(one) && !gone.has(keyOf(one)))) {
      try {
        if (!(await episodes.find(ref))) gone.add(keyOf(ref))
      } catch (error) {
        base.log.note('podcasts', 'an episode in progress was not found', error)
        if (isOutage(error) && connection.status.get() !== 'offline') return
      }
    }
  })

  async function fetchLatest() {
    await loaded
    const held = latest?.refs.flatMap((ref) => episodes.known(ref) ?? []) ?? []
    const etag = held.length === latest?.refs.length ? latest.etag : null
    const [changed] = await Promise.all([
      connection.requestIfChanged(recentEpisodesRequest(libraryId, MAX_ON_SHELF), etag),
      libraries.catalogue(libraryId)?.load(),
    ])
    const listed = changed?.reply.episodes.flatMap(({ itemId, showTitle, episode }) => {
      const show = { libraryId, title: showTitle, coverVersion: null }
      return episode ? { ref: { accountId, itemId, episodeId: episode.id }, show, episode } : []
    })
    // The reply lacks the version of each cover, which the library's copy has.
    const entries = (listed ?? held).map(({ ref, show, episode }) =>
      showEpisodeOf(ref, libraries.summary(ref) ?? show, episode),
    )
    latest = { refs: entries.map(({ ref }) => ref), etag: changed ? changed.etag : etag }
    failure = null
    await episodes.remember(accountId, entries)
    if (changed) await cache.write(cacheName, latest)
  }

  const refresh = oneAtATime(async () => {
    await fetchLatest().catch((error: unknown) => void (failure = failureOf(error)))
    publish()
  })

  /** Keeps the shelves current until the result is called. */
  function follow(): Unsubscribe {
    let cancelRefresh = () => {}
    const catchUp = () => void Promise.all([update(), refresh()])
    const stops = [
      progress.listVersion.listen(() => void update()),
      episodes.changes.listen(publish),
      // A new episode changes its show in the library's copy, with or without a socket.
      libraries.items(libraryId).listen(() => {
        void update()
        cancelRefresh()
        cancelRefresh = base.scheduler.after(GATHER_MS, () => void refresh())
      }),
      connection.status.listen((status) => status === 'online' && catchUp()),
      () => cancelRefresh(),
    ]
    catchUp()
    return () => stops.forEach((stop) => stop())
  }

  return { shelves, follow, refresh }
}
