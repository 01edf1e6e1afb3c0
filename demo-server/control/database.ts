import { itemNamed, nextIno, removeItem, touch } from '../state/catalogue'
import type { AudioFile } from '../media/audio-file'
import type { Collection, Item, Playable, User } from '../state/model'
import { emit, libraryIdsFor, nextId, stableId, type State } from '../state/state'
import { announceItems, announceRemoval } from './announce'
import { copyOfFile } from './files'

interface Backup {
  items: Item[]
  collections: Collection[]
  users: User[]
}

/** Lists of files are replaced and never edited, so copies may share them. */
const copyOf = (item: Item): Item =>
  item.mediaType === 'book'
    ? { ...item }
    : { ...item, episodes: item.episodes.map((episode) => ({ ...episode })) }

/** Open sessions refer to the object, so it has to stay the same one. */
function overwrite<T extends object>(target: T | undefined, source: T): T {
  if (!target) return source
  for (const key of Object.keys(target)) if (!(key in source)) Reflect.deleteProperty(target, key)
  return Object.assign(target, source)
}

/** What a scan makes of a folder that it does not know. */
function scannedAnew(state: State, item: Item, asFile: (file: AudioFile) => AudioFile): Item {
  const times = { addedAtMs: state.now(), updatedAtMs: state.now() }
  const filesIn = ({ files, excludedFiles = [] }: Playable) => ({
    files: [...files, ...excludedFiles].map(asFile),
    excludedFiles: [],
  })
  const id = nextId(state)
  if (item.mediaType === 'book') return { ...item, id, ...times, ...filesIn(item) }
  const episodes = item.episodes.map((episode) => ({ ...episode, id: nextId(state), ...filesIn(episode) }))
  return { ...item, id, ...times, episodes }
}

/** What happens to the server's database when its owner restores, moves or reinstalls. */
export function databaseControl(state: State, restart: () => void) {
  return {
    backup: (): Backup => ({
      items: [...state.items.values()].map(copyOf),
      ...structuredClone({ collections: state.collections, users: state.users }),
    }),

    /**
     * Places, bookmarks, playlists, stored sessions and items go back, and the disk is taken to match.
     * Access tokens stay valid; refresh tokens issued since are unknown. Applied `live`, sockets and open
     * sessions stay, and `backup_applied` is sent. Otherwise the files are copied back and the server restarts.
     */
    restoreBackup(backup: Backup, { live = true } = {}) {
      state.items = new Map(
        backup.items.map((item) => [item.id, overwrite(state.items.get(item.id), copyOf(item))]),
      )
      state.collections = structuredClone(backup.collections)
      state.users = structuredClone(backup.users).map((user) =>
        overwrite(
          state.users.find(({ id }) => id === user.id),
          user,
        ),
      )
      state.memory.sortedLists.clear()
      state.memory.queueReplies.clear()
      if (live) emit(state, 'backup_applied', () => undefined)
      else restart()
    },

    /** Gives the new item's id. Its files and episodes have new ids too. A missing item keeps its progress. */
    moveFolder(name: string, { oldItem = 'missing' }: { oldItem?: 'missing' | 'removed' } = {}): string {
      const old = itemNamed(state, name)
      const moved = scannedAnew(state, old, (file) => copyOfFile(state, file))
      Object.assign(moved, { ino: nextIno(state), path: `${old.path} (moved)` })
      state.items.set(moved.id, moved)
      if (oldItem === 'removed') {
        removeItem(state, old)
        announceRemoval(state, old)
      } else {
        old.missing = true
        touch(state, old)
        announceItems(state, 'items_updated', old)
      }
      announceItems(state, 'items_added', moved)
      return moved.id
    },

    /** The same folders, names and passwords over an empty database. Every id is new and every token void. */
    reinstall() {
      state.seed += 1_000_003
      state.tokenSecret += '+'
      state.createdAtMs = state.now()
      Object.assign(state.libraryIds, libraryIdsFor(state.seed))
      const found = [...state.items.values()].filter(({ missing }) => !missing)
      const items = found.map((item) =>
        scannedAnew(state, item, (file) => ({ ...file, lastScan: undefined })),
      )
      state.items = new Map(items.map((item) => [item.id, item]))
      state.collections = []
      state.users = state.users.map((user) => ({
        ...user,
        id: stableId(state.seed, `user/${user.username}`),
        hiddenItemIds: [],
        signIns: [],
        progress: [],
        bookmarks: [],
        playlists: [],
        sessions: [],
      }))
      restart()
    },

    /** As during a scan or a backup: a refresh fails as if its token were revoked. Gives the unlock. */
    lockDatabase(): () => void {
      state.databaseLocked = true
      return () => void (state.databaseLocked = false)
    },
  }
}
