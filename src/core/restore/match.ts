import type { Episode, ItemSummary } from '../model/item'
import { fold, wordsOf } from '../model/text'
import type { Identity } from './identity'

export interface Match<Found> {
  found: Found
  isCertain: boolean
}

type Likeness = 'same' | 'similar' | 'different'

/** Another encoding of one recording differs by a few seconds, and another recording by minutes. */
const SAME_LENGTH = { withinSec: 3, withinShare: 0.001 }
const SAME_FILES_WITHIN_SEC = 0.5

const titleKeyOf = (title: string) =>
  wordsOf(fold(title))
    .filter((word, index) => index === 0 || word !== 'unabridged')
    .join('')

/** In any order, since tags have both "First Last" and "Last, First". */
const authorKeyOf = (authors: string[]) =>
  wordsOf(fold(authors.join(' ')))
    .sort()
    .join(' ')

const asinOf = (text?: string | null) => /^[A-Z\d]{10}$/.exec(text?.trim().toUpperCase() ?? '')?.[0]

/** The nine digits that the short and the long form of an ISBN share. */
const isbnOf = (text?: string | null) =>
  /^(?:978|(?=979))?(\d{9}|979\d{9})[\dX]$/i.exec(text?.replace(/[\s-]/g, '') ?? '')?.[1]

/** Taggers fill unknown codes with one repeated digit. */
const codesOf = ({ asin, isbn }: Identity | ItemSummary) =>
  [asinOf(asin), isbnOf(isbn)].map((code) => (code && !/^(.)\1*$/.test(code) ? code : null))

const namesOf = (item: Identity | ItemSummary, feedUrl?: string | null) =>
  [titleKeyOf(item.title), ...codesOf(item), feedUrl].flatMap((key) => key ?? [])

/** A match shares one of these with `searchKeysOf`, so that no other item needs comparing. */
export const indexKeysOf = (item: ItemSummary) => [
  ...namesOf(item, item.show?.feedUrl),
  `${Math.floor(item.durationSec)} s`,
]

export function searchKeysOf(known: Identity): string[] {
  const lengthsSec = [known.durationSec - SAME_FILES_WITHIN_SEC, known.durationSec + SAME_FILES_WITHIN_SEC]
  return [...namesOf(known, known.feedUrl), ...lengthsSec.map((sec) => `${Math.floor(sec)} s`)]
}

const isSameLength = (aSec: number, bSec: number) =>
  Math.abs(aSec - bSec) <= Math.max(SAME_LENGTH.withinSec, aSec * SAME_LENGTH.withinShare)

function compareBooks(known: Identity, book: ItemSummary): Likeness {
  const theirCodes = codesOf(book)
  const agreements = codesOf(known).flatMap((code, index) =>
    code && theirCodes[index] ? code === theirCodes[index] : [],
  )
  const sameLength = isSameLength(known.durationSec, book.durationSec)
  if (agreements.includes(true)) return sameLength ? 'same' : 'similar'

  const sameAuthors = authorKeyOf(known.authors) === authorKeyOf(book.authors)
  if (titleKeyOf(known.title) === titleKeyOf(book.title)) {
    if (sameAuthors && sameLength && agreements.length === 0) return 'same'
    return sameAuthors || sameLength ? 'similar' : 'different'
  }
  // A title is often the folder's name, and changes with it.
  const sameFiles = Math.abs(known.durationSec - book.durationSec) <= SAME_FILES_WITHIN_SEC
  return sameAuthors && sameFiles && book.addedAtMs > known.savedAtMs ? 'similar' : 'different'
}

function compareEpisodes(known: Identity, episode: Episode): Likeness {
  const { title = '', guid, url } = known.episode ?? {}
  const sameTitle = titleKeyOf(title) === titleKeyOf(episode.title)
  const sameLength = isSameLength(known.durationSec, episode.durationSec)
  // Some feeds give all their episodes one guid.
  if (guid && guid === episode.guid && (sameTitle || sameLength)) return 'same'
  if ((url && url === episode.enclosureUrl) || (sameTitle && sameLength)) return 'same'
  return sameTitle || (guid && guid === episode.guid) ? 'similar' : 'different'
}

function best<Found extends { durationSec: number }>(
  known: Identity,
  candidates: readonly Found[],
  compare: (known: Identity, candidate: Found) => Likeness,
  isPreferred: (candidate: Found) => boolean,
): Match<Found> | null {
  const distanceSec = ({ durationSec }: Found) => Math.abs(durationSec - known.durationSec)
  for (const likeness of ['same', 'similar']) {
    const alike = candidates.filter((candidate) => compare(known, candidate) === likeness)
    const pool = alike.some(isPreferred) ? alike.filter(isPreferred) : alike
    const [found] = pool.sort((a, b) => distanceSec(a) - distanceSec(b))
    if (found) return { found, isCertain: likeness === 'same' && pool.length === 1 }
  }
  return null
}

/** Of two copies, the one that has appeared since is the one that moved. */
export function matchBook(known: Identity, items: readonly ItemSummary[]): Match<ItemSummary> | null {
  const books = items.filter((item) => item.mediaType === 'book' && !item.unplayable)
  return best(known, books, compareBooks, (book) => book.addedAtMs > known.savedAtMs)
}

export function matchEpisode(known: Identity, episodes: readonly Episode[]): Match<Episode> | null {
  const titleKey = titleKeyOf(known.episode?.title ?? '')
  const playable = episodes.filter((episode) => episode.track !== null)
  const match = best(known, playable, compareEpisodes, (episode) => titleKeyOf(episode.title) === titleKey)
  if (!match || match.isCertain) return match
  // A guid that names one episode identifies it, even retitled and with other adverts. One that many share says nothing.
  const withGuid = playable.filter(({ guid }) => guid !== null && guid === known.episode?.guid)
  if (withGuid.length === 1 && withGuid[0] === match.found) return { ...match, isCertain: true }
  return titleKeyOf(match.found.title) === titleKey ? match : null
}

/** The shows in which an episode may now be. */
export function matchShows(known: Identity, items: readonly ItemSummary[]): ItemSummary[] {
  const isSameShow = ({ show, title }: ItemSummary) =>
    (known.feedUrl !== null && show?.feedUrl === known.feedUrl) ||
    titleKeyOf(title) === titleKeyOf(known.title)
  return items.filter(
    (item) => item.mediaType === 'podcast' && item.unplayable !== 'missing' && isSameShow(item),
  )
}
