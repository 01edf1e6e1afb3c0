import type { Progress, User } from '../state/model'
import { since } from '../state/settings'
import { emit, isAdmin, type State } from '../state/state'
import { legacyToken } from '../state/tokens'
import { mediaId } from './item'

export const progressJson = (state: State, user: User, record: Progress) => ({
  ...record,
  userId: user.id,
  mediaItemId: record.episodeId ?? mediaId(state, record.libraryItemId),
  mediaItemType: record.episodeId ? 'podcastEpisode' : 'book',
  ebookLocation: record.ebookLocation ?? null,
  ebookProgress: record.ebookProgress ?? 0,
})

export const userJson = (state: State, user: User) => ({
  id: user.id,
  username: user.username,
  email: null,
  type: user.type,
  token: legacyToken(state, user),
  mediaProgress: user.progress.map((record) => progressJson(state, user, record)),
  seriesHideFromContinueListening: [],
  bookmarks: user.bookmarks,
  isActive: true,
  isLocked: false,
  lastSeen: state.createdAtMs,
  createdAt: state.createdAtMs,
  permissions: {
    download: user.download,
    update: isAdmin(user),
    delete: user.type === 'root',
    upload: isAdmin(user),
    createEreader: isAdmin(user),
    accessAllLibraries: true,
    accessAllTags: true,
    accessExplicitContent: user.explicit,
    selectedTagsNotAccessible: false,
  },
  librariesAccessible: [],
  itemTagsSelected: [],
  hasOpenIDLink: false,
})

export const announceUser = (state: State, user: User) =>
  emit(state, 'user_updated', () => userJson(state, user), user)

export function loginJson(
  state: State,
  user: User,
  tokens?: { accessToken: string; refreshToken: string | null },
) {
  const { version, timeZone, authMethods, ignorePrefixes } = state.settings
  return {
    user: { ...userJson(state, user), ...tokens },
    userDefaultLibraryId: state.libraryIds.book,
    serverSettings: {
      id: 'server-settings',
      sortingIgnorePrefix: ignorePrefixes,
      sortingPrefixes: ['the', 'a'],
      dateFormat: 'MM/dd/yyyy',
      timeFormat: 'HH:mm',
      language: 'en-us',
      version,
      buildNumber: 1,
      authActiveAuthMethods: authMethods,
      timeZone: since(version, 36) ? timeZone : undefined,
    },
    ereaderDevices: [],
    Source: 'stand-in',
  }
}
