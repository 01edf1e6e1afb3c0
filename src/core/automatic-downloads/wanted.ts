import { hasStatus } from '../api/errors'
import type { Foundation } from '../foundation'
import type { Libraries } from '../catalogue/contract'
import { inOrder } from '../podcasts/episode-order'
import type { ShowPreferences } from '../podcasts/show-preferences'
import type { ItemDetail } from '../model/item'
import { playableOf } from '../model/playable'
import { lastHeardBook, statusOf } from '../model/progress'
import { itemKeyOf, keyOf, refOf, type ItemRef, type PlayableRef } from '../model/refs'
import type { ProgressService } from '../progress/contract'
import type { Downloads } from '../downloads/contract'
import { totalBytesOf } from '../downloads/rows/manifest'
import type { Wanted } from './plan'

const SHOW_CHECK_EVERY_MS = 55 * 60_000

export interface WantedSources {
  libraries: Pick<Libraries, 'details' | 'nextInSeries'>
  progress: Pick<ProgressService, 'rows'>
  shows: ShowPreferences
  downloads: Pick<Downloads, 'rows'>
}

/** Works out what the settings ask for: the current book, the next in its series, then new episodes. */
export function createFindWanted(
  { ports, settings, log }: Foundation,
  { libraries, progress, shows, downloads }: WantedSources,
  onShowChanged: () => void,
) {
  const seenShows = new Map<string, { newestFirst: Wanted[]; atMs: number }>()

  function see(accountId: string, show: ItemDetail) {
    const newestFirst = inOrder(show, 'newest').flatMap(({ id, track }) =>
      track ? { ref: { accountId, itemId: show.id, episodeId: id }, sizeBytes: track.sizeBytes } : [],
    )
    seenShows.set(keyOf({ accountId, itemId: show.id }), { newestFirst, atMs: ports.clock.nowMs() })
  }

  libraries.details.onRefreshed(({ accountId, item }) => {
    const ref = { accountId, itemId: item.id }
    if (shows.of(ref).autoDownloadCount === 0) return void seenShows.delete(keyOf(ref))
    see(accountId, item)
    onShowChanged()
  })

  async function ofBook(book: ItemRef | null): Promise<Wanted[]> {
    if (!book) return []
    const ref: PlayableRef = refOf(book)
    const knownBytes = downloads.rows.get(keyOf(ref))?.totalBytes
    if (knownBytes) return [{ ref, sizeBytes: knownBytes }]
    const playable = playableOf(await libraries.details.get(ref), ref)
    return playable ? [{ ref, sizeBytes: totalBytesOf(playable.tracks) }] : []
  }

  async function ofNextInSeries(book: ItemRef) {
    const next = await libraries.nextInSeries(book)
    return ofBook(next && { accountId: book.accountId, itemId: next.id })
  }

  async function ofShow(show: ItemRef, count: number) {
    const ageMs = ports.clock.nowMs() - (seenShows.get(itemKeyOf(show))?.atMs ?? -Infinity)
    if (ageMs >= SHOW_CHECK_EVERY_MS) see(show.accountId, await libraries.details.refresh(show))
    const newest = seenShows.get(itemKeyOf(show))?.newestFirst.slice(0, count) ?? []
    return newest.filter(({ ref }) => statusOf(progress.rows.get(keyOf(ref))) !== 'finished')
  }

  /** `isComplete` is false when something could not be looked up, and so may be wanted after all. */
  return async function findWanted(accountId: string) {
    const { autoDownloadCurrent, autoDownloadNextInSeries } = settings.values.get()
    const book =
      autoDownloadCurrent || autoDownloadNextInSeries ? lastHeardBook(progress.rows.all(), accountId) : null
    const lookUps: (() => Promise<Wanted[]>)[] = []
    if (book && autoDownloadCurrent && book.finishedAtMs === null) lookUps.push(() => ofBook(book))
    if (book && autoDownloadNextInSeries) lookUps.push(() => ofNextInSeries(book))
    for (const show of shows.rows.all()) {
      if (show.accountId === accountId && show.autoDownloadCount > 0)
        lookUps.push(() => ofShow(show, show.autoDownloadCount))
    }

    const wanted: Wanted[] = []
    let isComplete = true
    for (const lookUp of lookUps) {
      try {
        wanted.push(...(await lookUp()))
      } catch (error) {
        log.note('downloads', 'could not look up an automatic download', error)
        isComplete &&= hasStatus(error, 403, 404)
      }
    }
    return { wanted, isComplete }
  }
}
