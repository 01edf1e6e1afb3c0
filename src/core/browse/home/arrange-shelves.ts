import type { Download } from '../../downloads/contract'
import type { ItemSummary } from '../../model/item'
import { NO_FILTER, orderBy, type TitlesView } from '../titles/view'
import type { Shelves } from './shelves'

/** In the order in which Home shows them. */
export const SHELF_NAMES = [
  'continueListening',
  'wantToListen',
  'newInSeries',
  'continueSeries',
  'recentlyAdded',
  'fromAuthors',
  'fromNarrators',
  'shortListens',
  'discover',
  'listenAgain',
  'downloaded',
] as const
export type ShelfName = (typeof SHELF_NAMES)[number]

export type ShownShelf =
  { name: keyof Shelves; items: readonly ItemSummary[] } | { name: 'downloaded'; items: readonly Download[] }

/** Where "See all" leads, whatever has been chosen in Browse. */
export const WHOLE_SHELF: Partial<Record<ShelfName, Omit<TitlesView, 'text'>>> = {
  recentlyAdded: { order: orderBy('added'), filter: NO_FILTER },
  shortListens: { order: orderBy('title'), filter: { ...NO_FILTER, status: 'not-started', length: 'short' } },
  listenAgain: { order: orderBy('played'), filter: { ...NO_FILTER, status: 'finished' } },
}

interface Facts {
  shelves: Shelves
  downloaded: readonly Download[]
  hidden: readonly string[]
  isOnline: boolean
}

function firstThose<Entry>(entries: readonly Entry[], test: (entry: Entry) => boolean): Entry[] {
  return [...entries.filter(test), ...entries.filter((entry) => !test(entry))]
}

/** The shelves that have something. Without the server, what can play comes first, on each shelf and among them. */
export function arrangeShelves({ shelves, downloaded, hidden, isOnline }: Facts): ShownShelf[] {
  const downloadedIds = new Set(downloaded.map(({ ref }) => ref.itemId))
  const canPlay = ({ id }: ItemSummary) => isOnline || downloadedIds.has(id)
  const shown = SHELF_NAMES.filter((name) => !hidden.includes(name))
    .map((name): ShownShelf =>
      name === 'downloaded'
        ? { name, items: downloaded }
        : { name, items: firstThose(shelves[name], canPlay) },
    )
    .filter(({ items }) => items.length > 0)
  if (isOnline) return shown
  const leading = firstThose(shown, ({ name }) => name === 'continueListening' || name === 'downloaded')
  return firstThose(leading, (shelf) => shelf.name === 'downloaded' || shelf.items.some(canPlay))
}
