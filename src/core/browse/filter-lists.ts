import type { Download } from '../downloads/contract'
import type { ItemSummary } from '../model/item'
import { statusOf, type ListeningStatus, type Progress } from '../model/progress'
import { fold, matcherFor } from '../model/text'
import type { Group } from '../catalogue/listing/groups'
import type { Listing, TitleSort } from '../catalogue/listing/sorted-listing'

/** All that is set must hold. */
export interface TitleFilter {
  status: ListeningStatus | null
  downloaded: boolean
  genre: string | null
}

export const NO_FILTER: TitleFilter = { status: null, downloaded: false, genre: null }

export interface TitlesView {
  sort: TitleSort
  text: string
  filter: TitleFilter
}

/** What the listener has done with one account's items. */
interface Marks {
  accountId: string
  progress: readonly Progress[]
  downloads: readonly Download[]
}

type Test = (item: ItemSummary) => boolean

function statusTest(wanted: ListeningStatus, { accountId, progress }: Marks): Test {
  const books = progress.filter((row) => row.accountId === accountId && row.episodeId === null)
  const statuses = new Map(books.map((row) => [row.itemId, statusOf(row)]))
  return ({ id }) => (statuses.get(id) ?? 'not-started') === wanted
}

function downloadedTest({ accountId, downloads }: Marks): Test {
  const complete = downloads.filter(({ ref, state }) => ref.accountId === accountId && state === 'complete')
  const itemIds = new Set(complete.map(({ ref }) => ref.itemId))
  return ({ id }) => itemIds.has(id)
}

function genreTest(wanted: string): Test {
  const verdicts = new Map<string, boolean>()
  function isWanted(genre: string) {
    if (!verdicts.has(genre)) verdicts.set(genre, fold(genre) === fold(wanted))
    return verdicts.get(genre)
  }
  return ({ genres }) => genres.some(isWanted)
}

export function isFiltering({ status, downloaded, genre }: TitleFilter): boolean {
  return status !== null || downloaded || genre !== null
}

export function titlesIn(listing: Listing, view: TitlesView, marks: Marks) {
  const { status, downloaded, genre } = view.filter
  let titles = named(listing.titles[view.sort], view.text)
  for (const test of [
    status && statusTest(status, marks),
    downloaded && downloadedTest(marks),
    genre && genreTest(genre),
  ]) {
    if (test) titles = titles.filter(({ item }) => test(item))
  }
  return titles
}

/** The entries whose name holds every word of `text`. */
export function named<Entry extends Pick<Group, 'foldedName'>>(
  entries: readonly Entry[],
  text: string,
): readonly Entry[] {
  if (text.trim() === '') return entries
  const matches = matcherFor(text)
  return entries.filter(({ foldedName }) => matches(foldedName))
}
