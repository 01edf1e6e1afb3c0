import { atom } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import { automaticFetchingRequest, fetchEpisodesRequest } from '../../api/podcast-feeds'
import { firstResultOf } from '../../async/in-parallel'
import { createTurns } from '../../async/one-at-a-time'
import type { Foundation } from '../../foundation'
import type { Feed, Placement } from '../../model/podcast'
import { createSlicer } from '../../time/slicer'
import type { ShowAdding } from '../adding/add-shows'
import type { Outcome, PodcastProblem } from '../adding/contract'
import { MAX_FOLDER_NAME_LENGTH, safeFolderName } from '../adding/folder-name'
import { outcomeOf } from '../adding/outcome'
import { readOpml, type ListedShow, type OpmlProblem } from './read-opml'

/** A dead host holds its turn for 30 s. */
const FEEDS_AT_ONCE = 4
const MOST_FOLDER_TRIES = 9

export interface ImportedShow extends ListedShow {
  state: 'chosen' | 'left-out' | 'waiting' | 'adding' | 'added' | 'held' | 'failed'
  /** With `added`, the show was made but its episodes were not asked for. */
  problem?: PodcastProblem
}

export interface ImportChoices extends Omit<Placement, 'folderName'> {
  /** The server fetches each show's latest episode now, and new ones as they come. */
  fetchesEpisodes: boolean
}

export const isUnderWay = ({ state }: ImportedShow) => state === 'waiting' || state === 'adding'
export const canBeImported = ({ state, feedUrl }: ImportedShow) =>
  feedUrl !== null && (state === 'chosen' || state === 'failed')

export type ShowImport = ReturnType<typeof createShowImport>

/**
 * Adds the shows of an OPML file, and goes on when its screen is left. The server's own import is not used: it
 * reports no outcome, adds a held feed again, and refuses the whole list for one bad address.
 */
export function createShowImport(
  base: Foundation,
  accounts: Accounts,
  adding: ShowAdding,
  accountId: string,
) {
  const connection = accounts.connection(accountId)
  const shows = atom<readonly ImportedShow[]>([])
  const inSlices = createSlicer(base)
  // Each show must see those before it, or two addresses of one feed would both be added.
  const inTurn = createTurns()
  const isActive = () => accounts.activeId.get() === accountId

  const change = (isMeant: (show: ImportedShow) => boolean, to: Pick<ImportedShow, 'state' | 'problem'>) =>
    shows.set(shows.get().map((show) => (isMeant(show) ? { ...show, problem: undefined, ...to } : show)))

  async function create(feed: Feed, choices: ImportChoices, attempt = 1): Promise<Outcome<string> | null> {
    if (!isActive()) return null
    const name = safeFolderName(feed.title)
    const folderName =
      attempt === 1 ? name : `${[...name].slice(0, MAX_FOLDER_NAME_LENGTH - 2).join('')} ${attempt}`
    const added = await adding.add(feed, null, { ...choices, folderName })
    const triesAgain = added.problem?.kind === 'folder-taken' && attempt < MOST_FOLDER_TRIES
    return triesAgain ? create(feed, choices, attempt + 1) : added
  }

  async function startFetching(itemId: string, { episodes }: Feed) {
    await connection.request(automaticFetchingRequest(itemId, true))
    await connection.request(fetchEpisodesRequest(itemId, episodes.slice(0, 1)))
  }

  async function add(
    show: ListedShow,
    choices: ImportChoices,
  ): Promise<Pick<ImportedShow, 'state' | 'problem'>> {
    if (!isActive()) return { state: 'chosen' }
    const read = await adding.readFeed({ ...show, directoryId: null })
    if (read.problem) return { state: 'failed', problem: read.problem }
    const added = await inTurn(() => create(read.value, choices))
    if (!added) return { state: 'chosen' }
    if (added.problem?.kind === 'already-in-library') return { state: 'held' }
    if (added.problem) return { state: 'failed', problem: added.problem }
    const fetching = choices.fetchesEpisodes
      ? await outcomeOf(() => startFetching(added.value, read.value))
      : null
    return { state: 'added', problem: fetching?.problem ?? undefined }
  }

  function listed(show: ListedShow): ImportedShow {
    if (show.feedUrl === null) return { ...show, state: 'failed', problem: { kind: 'no-feed' } }
    return { ...show, state: adding.inLibrary({ ...show, directoryId: null }) ? 'held' : 'chosen' }
  }

  return {
    shows,

    /** Lists a file's shows in place of the last file's. */
    async open(bytes: Uint8Array): Promise<OpmlProblem | null> {
      const [read] = await Promise.all([inSlices(readOpml(bytes)), adding.refreshLibraries()])
      if (typeof read === 'string') return read
      shows.set(read.map(listed))
      return null
    },

    choose: (feedUrl: string, isChosen: boolean) =>
      change((show) => show.feedUrl === feedUrl, { state: isChosen ? 'chosen' : 'left-out' }),

    /** Adds those that are chosen, and tries again those that failed. */
    async start(choices: ImportChoices) {
      const due = shows.get().filter(canBeImported)
      change(canBeImported, { state: 'waiting' })
      await firstResultOf(due, FEEDS_AT_ONCE, async (show) => {
        const isThis = ({ feedUrl }: ImportedShow) => feedUrl === show.feedUrl
        if (shows.get().find(isThis)?.state !== 'waiting') return null
        change(isThis, { state: 'adding' })
        change(isThis, await add(show, choices))
        return null
      })
    },

    /** Those that are being added are finished. */
    stop: () => change(({ state }) => state === 'waiting', { state: 'chosen' }),
    close: () => shows.set([]),
  }
}
