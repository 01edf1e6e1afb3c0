import { atom } from 'nanostores'
import type { Accounts } from '../../accounts/contract'
import { hasStatus, isOutage } from '../../api/errors'
import { episodeRequest } from '../../api/podcast-episodes'
import type { Downloads } from '../../downloads/contract'
import type { Foundation } from '../../foundation'
import { openAccountCache } from '../../cache/account-cache'
import type { Libraries } from '../../catalogue/contract'
import type { Episode, ItemDetail } from '../../model/item'
import { keyOf, refOf, type PlayableRef } from '../../model/refs'
import type { ShowEpisode } from '../../model/playable'

const MAX_HELD = 200
const SAVE_DELAY_MS = 1000
const CACHE_NAME = 'episodes'

interface Services {
  accounts: Pick<Accounts, 'connection'>
  libraries: Pick<Libraries, 'details' | 'summary'>
  downloads: Pick<Downloads, 'savedDetails'>
}

export type EpisodeIndex = ReturnType<typeof createEpisodeIndex>

export function showEpisodeOf(ref: PlayableRef, show: ShowEpisode['show'], episode: Episode): ShowEpisode {
  const { libraryId, title, coverVersion } = show
  return { ref: refOf(ref), show: { libraryId, title, coverVersion }, episode }
}

function pick(show: ItemDetail | null, ref: PlayableRef): ShowEpisode | null {
  const episode = show?.episodes.find(({ id }) => id === ref.episodeId)
  return show && episode ? showEpisodeOf(ref, show, episode) : null
}

/** The episodes last used, saved apart from their shows: listing or playing one must not cost a show's megabytes. */
export function createEpisodeIndex(base: Foundation, { accounts, libraries, downloads }: Services) {
  const { details } = libraries
  const changes = atom(0)
  const indexes = new Map<string, ReturnType<typeof open>>()

  function open(accountId: string) {
    const cache = openAccountCache(base, accounts.connection(accountId))
    const held = new Map<string, ShowEpisode>()
    let cancelSave = () => {}
    const loaded = cache.read<ShowEpisode[]>(CACHE_NAME).then((saved) => {
      for (const entry of saved ?? []) held.set(keyOf(entry.ref), entry)
      changes.set(changes.get() + 1)
    })
    function changed() {
      for (const key of [...held.keys()].slice(0, -MAX_HELD)) held.delete(key)
      changes.set(changes.get() + 1)
      cancelSave()
      cancelSave = base.scheduler.after(SAVE_DELAY_MS, () => void cache.write(CACHE_NAME, [...held.values()]))
    }
    return { held, loaded, changed }
  }

  function indexOf(accountId: string) {
    const index = indexes.get(accountId) ?? open(accountId)
    indexes.set(accountId, index)
    return index
  }

  async function remember(accountId: string, entries: readonly ShowEpisode[]) {
    const { held, loaded, changed } = indexOf(accountId)
    await loaded
    for (const entry of entries) {
      held.delete(keyOf(entry.ref))
      held.set(keyOf(entry.ref), entry)
    }
    changed()
  }

  async function fetchAlone(ref: PlayableRef): Promise<ShowEpisode | null> {
    const connection = accounts.connection(ref.accountId)
    const show = libraries.summary(ref)
    if (!show || connection.status.get() !== 'online')
      return pick(await details.get(ref), ref) ?? pick(await details.refresh(ref), ref)
    try {
      const episode = await connection.request(episodeRequest(ref))
      return episode && showEpisodeOf(ref, show, episode)
    } catch (error) {
      if (hasStatus(error, 404)) return null
      const saved = isOutage(error) ? pick(details.state(ref).get().item, ref) : null
      if (!saved) throw error
      return saved
    }
  }

  details.onRefreshed(async ({ accountId, item }) => {
    if (item.mediaType !== 'podcast') return
    const { held, loaded, changed } = indexOf(accountId)
    await loaded
    const ofShow = [...held].filter(([, { ref }]) => ref.itemId === item.id)
    for (const [key, { ref }] of ofShow) {
      const fresh = pick(item, ref)
      if (fresh) held.set(key, fresh)
      else held.delete(key)
    }
    if (ofShow.length > 0) changed()
  })

  const known = (ref: PlayableRef) => indexOf(ref.accountId).held.get(keyOf(ref))

  return {
    /** Counts the changes to what `known` gives. */
    changes,
    known,
    all: (accountId: string) => [...indexOf(accountId).held.values()],
    loaded: (accountId: string) => indexOf(accountId).loaded,
    remember,
    /** Null when the server no longer has it. Rejects with a ServerError. */
    async find(ref: PlayableRef): Promise<ShowEpisode | null> {
      await indexOf(ref.accountId).loaded
      const found =
        known(ref) ??
        pick(details.state(ref).get().item, ref) ??
        pick(downloads.savedDetails(ref), ref) ??
        (await fetchAlone(ref))
      if (found) await remember(ref.accountId, [found])
      return found
    },
  }
}
