import type { Downloads } from '../downloads/contract'
import type { DetailState, Libraries } from '../catalogue/contract'
import type { ItemSummary } from '../model/item'
import { labelOfEpisode, labelOfItem, type PlayableLabel } from '../model/playable'
import { keyOf, type ItemRef, type PlayableRef } from '../model/refs'
import type { Unsubscribe } from '../async/emitter'
import type { EpisodeIndex } from '../podcasts/episodes/episode-index'

interface Sources {
  libraries: Pick<Libraries, 'summary' | 'details' | 'catalogues' | 'cover'>
  home: { summary(ref: ItemRef): ItemSummary | undefined }
  downloads: Pick<Downloads, 'savedDetails' | 'rows' | 'cover'>
  episodes: Pick<EpisodeIndex, 'known' | 'changes'>
}

export interface ItemPage extends DetailState {
  /** There at once for anything opened from a list, while the details are on their way. */
  summary: ItemSummary | undefined
}

export type Items = ReturnType<typeof createItems>

/** The one answer to "what is this item?", from what is in memory. Nothing here calls the server. */
export function createItems({ libraries, home, downloads, episodes }: Sources) {
  const { details } = libraries
  const detail = (ref: ItemRef) => details.inMemory(ref) ?? downloads.savedDetails(ref)

  /** The library's copy comes first: it follows every edit, where details are as old as the last look. */
  const summary = (ref: ItemRef): ItemSummary | undefined =>
    libraries.summary(ref) ?? home.summary(ref) ?? detail(ref) ?? undefined

  function label(ref: PlayableRef): PlayableLabel | undefined {
    const item = summary(ref)
    if (ref.episodeId === null) return item && labelOfItem(item)
    const known = episodes.known(ref)
    const episode = known?.episode ?? detail(ref)?.episodes.find(({ id }) => id === ref.episodeId)
    const show = item ?? known?.show
    return episode && show && labelOfEpisode(show, episode)
  }

  return {
    summary,
    /** What names a book or an episode in a list. */
    label,
    /** As the server's own history names it: an episode by its title and its show's author. */
    name(ref: PlayableRef) {
      const found = label(ref)
      return found ? { title: found.title, author: summary(ref)?.authors.join(', ') || found.byline } : null
    },
    /** The one saved with a download when there is one, else the server's. */
    cover: (...[ref, version, size]: Parameters<Libraries['cover']>) =>
      downloads.cover(ref) ?? libraries.cover(ref, version, size),
    /** For an item's own page, which asks the server as it opens. Its details are therefore the newest. */
    page(ref: ItemRef): ItemPage {
      const state = details.state(ref).get()
      const item = detail(ref)
      return { ...state, item, summary: item ?? summary(ref) }
    },
    /** Calls `listener` whenever an answer about this item may have changed. */
    watch(ref: ItemRef & { episodeId?: string | null }, listener: () => void): Unsubscribe {
      const stops = [libraries.catalogues.listen(listener), downloads.rows.watch(keyOf(ref), listener)]
      if (ref.episodeId) stops.push(episodes.changes.listen(listener))
      // Listening loads the saved details, which name an item whose library is not in memory.
      else if (!libraries.summary(ref)) stops.push(details.state(ref).listen(listener))
      return () => stops.forEach((stop) => stop())
    },
  }
}
