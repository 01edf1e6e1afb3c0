import { itemNamed } from '../state/catalogue'
import type { Book, MediaRef, Show, User } from '../state/model'
import type { State } from '../state/state'

export interface Whose {
  /** A username. By default the listener, or the demo account in the demo. */
  user?: string
}

export interface Which extends Whose {
  /** An episode's id or title. */
  episode?: string
}

export function userNamed(state: State, { user }: Whose = {}): User {
  const found = state.users.find(({ username }) => user === undefined || username === user)
  if (!found) throw new Error(`The stand-in has no user "${user}"`)
  return found
}

export function bookNamed(state: State, name: string): Book {
  const item = itemNamed(state, name)
  if (item.mediaType !== 'book') throw new Error(`"${name}" is not a book`)
  return item
}

export function showNamed(state: State, name: string): Show {
  const item = itemNamed(state, name)
  if (item.mediaType !== 'podcast') throw new Error(`"${name}" is not a show`)
  return item
}

export function episodeNamed(state: State, show: string, name: string | undefined) {
  const episode = showNamed(state, show).episodes.find(({ id, title }) => id === name || title === name)
  if (!episode) throw new Error(`"${show}" has no episode "${name}"`)
  return episode
}

export function mediaNamed(state: State, name: string, episodeName?: string) {
  const item = itemNamed(state, name)
  const playable = item.mediaType === 'book' ? item : episodeNamed(state, name, episodeName)
  const ref: MediaRef = { libraryItemId: item.id, episodeId: playable === item ? null : playable.id }
  return { item, playable, ref }
}
