import { isOutage } from '../api/errors'
import { totalBytesOf } from '../downloads/rows/manifest'
import type { Foundation } from '../foundation'
import { isDecodable } from '../model/playable'
import { lastHeardBook, showsAsFinished } from '../model/progress'
import { keyOf, refOf, type PlayableRef } from '../model/refs'
import { findPlayable } from '../playback/sources/find-playable'
import type { TripCandidate } from './proposal'
import type { TripServices } from './services'

/** Of each kind, since each costs a request. */
const MOST_LOOKED_UP = 30

/** Enough of the series to fill the time by itself, and at least one book. */
async function sequelsOf({ libraries, player }: TripServices, book: PlayableRef, wantedSec: number) {
  const sequels: PlayableRef[] = []
  for (let last = book, totalSec = 0; totalSec < wantedSec && sequels.length < MOST_LOOKED_UP;) {
    const next = await libraries.nextInSeries(last)
    if (!next) break
    last = { ...book, itemId: next.id }
    sequels.push(last)
    totalSec += player.listenSecOf(last, next.durationSec)
  }
  return sequels
}

async function newEpisodesOf({ libraries, podcasts }: TripServices, accountId: string) {
  const ofLibraries = libraries.list
    .get()
    .filter(({ mediaType }) => mediaType === 'podcast')
    .map(({ id }) => podcasts.shelvesOf(accountId, id))
  await Promise.all(ofLibraries.map(({ refresh }) => refresh()))
  return ofLibraries.flatMap(({ shelves }) => shelves.get().latest ?? []).map(({ ref }) => ref)
}

function wantedBooksOf({ libraries, wantToListen }: TripServices, accountId: string): PlayableRef[] {
  return libraries.list
    .get()
    .flatMap(({ id }) => wantToListen.itemIds({ accountId, libraryId: id }))
    .map((itemId) => ({ accountId, itemId, episodeId: null }))
}

/** What a trip could hold, most wanted first. Rejects when the server stops answering. */
export async function findCandidates(
  { ports }: Foundation,
  services: TripServices,
  accountId: string,
  wantedSec: number,
) {
  const { progress, downloads, player, upNext } = services
  const book = lastHeardBook(progress.rows.all(), accountId)
  const isDue = (ref: PlayableRef) => !showsAsFinished(progress.rows.get(keyOf(ref)))
  const byReason: [TripCandidate['reason'], PlayableRef[]][] = [
    ['current', book && isDue(book) ? [refOf(book)] : []],
    [
      'queue',
      upNext.entriesOf(accountId).flatMap(({ ref, wasFinished }) => (wasFinished || isDue(ref) ? ref : [])),
    ],
    ['series', book ? await sequelsOf(services, refOf(book), wantedSec) : []],
    ['episode', await newEpisodesOf(services, accountId)],
    ['wanted', wantedBooksOf(services, accountId).filter(isDue)],
  ]

  async function describe(ref: PlayableRef, reason: TripCandidate['reason']): Promise<TripCandidate[]> {
    // An item that is gone or has no audio is simply not proposed.
    const playable = await findPlayable(services, ref).catch((error: unknown) =>
      isOutage(error) ? Promise.reject(error) : null,
    )
    if (!playable || !isDecodable(playable, ports.audio)) return []
    const { title, byline, coverVersion, durationSec, tracks } = playable
    const download = downloads.rows.get(keyOf(ref))
    const missingBytes =
      download?.state === 'complete' ? 0 : Math.max(totalBytesOf(tracks) - (download?.receivedBytes ?? 0), 0)
    return [
      {
        ref,
        title,
        byline,
        coverVersion,
        reason,
        missingBytes,
        listenSec: player.listenSecOf(ref, durationSec),
      },
    ]
  }

  const seen = new Set<string>()
  const isFirstMention = (ref: PlayableRef) => !seen.has(keyOf(ref)) && seen.add(keyOf(ref))
  const described = byReason.flatMap(([reason, refs]) =>
    refs
      .slice(0, MOST_LOOKED_UP)
      .filter(isFirstMention)
      .map((ref) => describe(ref, reason)),
  )
  return (await Promise.all(described)).flat()
}
