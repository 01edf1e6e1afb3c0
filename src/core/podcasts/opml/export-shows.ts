import type { Libraries } from '../../catalogue/contract'
import { feedKeyOf } from '../adding/feed-address'
import type { HeldShows } from '../adding/held-shows'
import { writeOpml } from './write-opml'

/** The shows of every podcast library, from their copies, so it works offline. Null while a copy is incomplete. */
export async function exportShows(libraries: Libraries, held: HeldShows) {
  await held.refresh()
  if (!held.libraryIds().every((id) => libraries.catalogue(id)?.listing.get()?.complete)) return null
  const all = held.all()
  const withFeed = all.flatMap(({ title, show }) => (show?.feedUrl ? { title, feedUrl: show.feedUrl } : []))
  const shows = [...new Map(withFeed.map((show) => [feedKeyOf(show.feedUrl), show])).values()]
  return { text: writeOpml(shows), count: shows.length, withoutFeedCount: all.length - withFeed.length }
}
