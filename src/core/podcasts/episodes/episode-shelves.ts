import { atom } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import { failureOf, isOutage, type ServerFailure } from '../../api/errors'
import type { Foundation } from '../../foundation'
import type { Libraries } from '../../catalogue/contract'
import { showsAsFinished, statusOf } from '../../model/progress'
import { keyOf, refOf, type PlayableRef } from '../../model/refs'
import type { Unsubscribe } from '../../async/emitter'
import { oneAtATime } from '../../async/one-at-a-time'
import type { ProgressService } from '../../progress/contract'
import type { ShowEpisode } from '../../model/playable'
import type { Sync } from '../../sync/contract'
import type { EpisodeIndex } from './episode-index'
import { createLatestEpisodes } from './latest-episodes'

const MAX_ON_SHELF = 50
/** A run of fetched episodes changes a show many times over. */
const GATHER_MS = 1000

export interface ShelfServices {
  accounts: Pick<Accounts, 'connection'>
  libraries: Libraries
  progress: Pick<ProgressService, 'rows' | 'listVersion' | 'onPlaceChanged'>
  sync: Pick<Sync, 'state'>
  episodes: EpisodeIndex
}

interface EpisodeShelves {
  inProgress: readonly ShowEpisode[]
  /** The newest that are not played. Null until there is a saved list or a reply. */
  latest: readonly ShowEpisode[] | null
  failure: ServerFailure | null
}

/** One podcast library's episodes in progress and its latest ones. */
export function createEpisodeShelves(
  base: Foundation,
  { accounts, libraries, progress, sync, episodes }: ShelfServices,
  accountId: string,
  libraryId: string,
) {
  const connection = accounts.connection(accountId)
  const latest = createLatestEpisodes(base, { connection, libraries, episodes }, libraryId)
  const shelves = atom<EpisodeShelves>({ inProgress: [], latest: null, failure: null })
  const gone = new Set<string>()
  let failure: ServerFailure | null = null

  const started = () =>
    progress.rows
      .all()
      .filter((row) => row.accountId === accountId && row.episodeId !== null)
      .filter((row) => statusOf(row) === 'in-progress' && !row.hidden)
      .filter((row) => (libraries.summary(row) ?? episodes.known(row)?.show)?.libraryId === libraryId)
      .sort((a, b) => b.updatedAtMs - a.updatedAtMs)
      .slice(0, MAX_ON_SHELF)
      .map(refOf)

  const unplayedLatest = () => latest.refs()?.filter((ref) => !showsAsFinished(progress.rows.get(keyOf(ref))))

  function publish() {
    const catalogue = libraries.catalogue(libraryId)
    const isListed = ({ itemId }: PlayableRef) =>
      !catalogue?.listing.get()?.complete || catalogue.item(itemId)
    const entriesOf = (refs: PlayableRef[]) =>
      refs.filter(isListed).flatMap((ref) => episodes.known(ref) ?? [])
    const unplayed = unplayedLatest()
    shelves.set({ inProgress: entriesOf(started()), latest: unplayed ? entriesOf(unplayed) : null, failure })
  }

  const update = oneAtATime(async () => {
    await latest.loaded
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

  const refresh = oneAtATime(async () => {
    failure = await latest.fetch().then(() => null, failureOf)
    publish()
  })

  /** Keeps the shelves current until the result is called. */
  function follow(): Unsubscribe {
    let cancelRefresh = () => {}
    const catchUp = () => void Promise.all([update(), refresh()])
    const refreshSoon = () => {
      cancelRefresh()
      cancelRefresh = base.scheduler.after(GATHER_MS, () => void refresh())
    }
    // The server's list can follow a mark only once it has the mark.
    let awaitsSync = false
    const stops = [
      progress.onPlaceChanged(({ before, after }) => {
        if (after.episodeId === null || showsAsFinished(before) === showsAsFinished(after)) return
        awaitsSync ||= showsAsFinished(before) || latest.isRunningLow(unplayedLatest()?.length ?? 0)
      }),
      sync.state(accountId).listen(({ waiting }) => {
        if (!awaitsSync || waiting > 0) return
        awaitsSync = false
        refreshSoon()
      }),
      progress.listVersion.listen(() => void update()),
      episodes.changes.listen(publish),
      // A new episode changes its show in the library's copy, with or without a socket.
      libraries.items(libraryId).listen(() => {
        void update()
        refreshSoon()
      }),
      connection.status.listen((status) => status === 'online' && catchUp()),
      () => cancelRefresh(),
    ]
    catchUp()
    return () => stops.forEach((stop) => stop())
  }

  return { shelves, follow, refresh }
}
