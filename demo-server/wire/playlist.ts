import { episodeOf, itemNamed } from '../state/catalogue'
import type { Playlist, User } from '../state/model'
import type { State } from '../state/state'
import { expandedEpisodeJson, expandedJson, rowJson } from './item'

export const playlistJson = (state: State, user: User, playlist: Playlist) => ({
  ...playlist,
  userId: user.id,
  items: playlist.items.map(({ libraryItemId, episodeId }) => {
    const item = itemNamed(state, libraryItemId)
    const episode = episodeOf(item, episodeId)
    if (item.mediaType === 'book' || !episode)
      return { libraryItemId, libraryItem: expandedJson(state, item) }
    return {
      episodeId,
      episode: expandedEpisodeJson(state, item, episode),
      libraryItemId,
      libraryItem: rowJson(state, item),
    }
  }),
})
