import type { Accounts } from '../../accounts/contract'
import { ServerError } from '../../api/errors'
import {
  createShowRequest,
  DIRECTORY_WAIT_MS,
  directoryRequest,
  folderRefusalOf,
} from '../../api/podcast-feeds'
import type { Foundation } from '../../foundation'
import type { Libraries } from '../../catalogue/contract'
import type { ItemSummary } from '../../model/item'
import type { Feed, Placement } from '../../model/podcast'
import { fold } from '../../model/text'
import type { ShowSource } from './contract'
import { serverPathOf } from './folder-name'
import type { HeldShows } from './held-shows'
import { outcomeOf, PodcastError } from './outcome'
import { readFeed } from './read-feed'

interface Services {
  accounts: Pick<Accounts, 'activeId' | 'connection'>
  libraries: Libraries
  held: HeldShows
}

export type ShowAdding = ReturnType<typeof createShowAdding>

/** Finds shows and adds them to the active server. The server does all the talking to directories and feeds. */
export function createShowAdding({ ports }: Foundation, { accounts, libraries, held }: Services) {
  function connection() {
    const accountId = accounts.activeId.get()
    if (accountId === null) throw new ServerError({ kind: 'signed-out' })
    return accounts.connection(accountId)
  }

  async function create(feed: Feed, source: ShowSource, place: Placement): Promise<string> {
    const server = connection()
    async function refuseIfHeld(isSuspect: (show: ItemSummary) => boolean) {
      if (held.find(source) || (await held.holdsUnderOtherAddress(server, feed, isSuspect)))
        throw new PodcastError('already-in-library')
    }

    await held.refresh()
    const title = fold(feed.title)
    await refuseIfHeld((show) => fold(show.title) === title)
    try {
      const { id } = await server.request(
        createShowRequest(feed, source.directoryId, place, serverPathOf(place)),
      )
      await libraries.refresh(place.libraryId)
      return id
    } catch (error) {
      const refusal = folderRefusalOf(error)
      // The show in that folder may be this one, renamed.
      if (refusal === 'folder-taken')
        await refuseIfHeld((show) => fold(show.title) !== title && show.authors.join() === feed.author)
      if (refusal) throw new PodcastError(refusal)
      // The show may have been made, and only the reply lost.
      await libraries.refresh(place.libraryId)
      const made = held.find(source)
      if (!made) throw error
      return made.id
    }
  }

  function searchRegion() {
    const inTurn = [libraries.selected.get(), ...libraries.list.get()]
    return inTurn.find((library) => library?.mediaType === 'podcast')?.searchRegion
  }

  return {
    /** It changes with `libraries.catalogues`. */
    inLibrary: held.find,
    refreshLibraries: held.refresh,
    search: (term: string, signal?: AbortSignal) =>
      outcomeOf(async () => {
        const startMs = ports.clock.monotonicMs()
        const results = await connection().request({ ...directoryRequest(term, searchRegion()), signal })
        // The server answers a timeout as it does no matches; only the wait tells them apart.
        if (results.length === 0 && ports.clock.monotonicMs() - startMs >= DIRECTORY_WAIT_MS)
          throw new PodcastError('directory-timed-out')
        return results
      }),
    readFeed: (source: ShowSource, signal?: AbortSignal) =>
      outcomeOf(() => readFeed(connection(), source, signal)),
    /** Gives the new show's id. It takes a feed that has been read, so an unreadable one makes nothing. */
    add: (feed: Feed, directoryId: string | null, place: Placement) =>
      outcomeOf(() => create(feed, { feedUrl: feed.feedUrl, directoryId }, place)),
  }
}
