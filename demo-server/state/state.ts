import { createHash, randomUUID } from 'node:crypto'
import type { Profiles } from '../library/specs'
import { ACCOUNTS, DEMO_ACCOUNT, type Settings, type StandInOptions, type UserSpec } from '../options'
import type { Collection, Item, MediaType, User } from './model'
import type { EpisodeFetch, OpenSession } from './under-way'
import { resolveSettings } from './settings'

export interface ServerEvent {
  name: string
  payload: unknown
  /** Absent when everyone receives it. */
  userId?: string
}

/** What a restart loses. */
export interface Memory {
  openSessions: Map<string, OpenSession>
  sortedLists: Map<string, Item[]>
  queueReplies: Map<string, object>
  episodeQueue: EpisodeFetch[]
  authCalls: { count: number; resetAtMs: number }
  openIdAttempts: Map<string, { state: string; challenge: string; redirectUri: string }>
}

export interface State {
  settings: Settings
  now: () => number
  seed: number
  serial: number
  createdAtMs: number
  tokenSecret: string
  databaseLocked: boolean
  /** Access tokens with a lower serial count as expired. */
  oldestAccessSerial: number
  libraryIds: Record<MediaType, string>
  items: Map<string, Item>
  collections: Collection[]
  profiles: Profiles
  users: User[]
  openIdCodes: Map<string, { username: string; challenge: string }>
  memory: Memory
  listeners: Set<(event: ServerEvent) => void>
}

export function stableId(seed: number, name: string): string {
  const hex = createHash('md5').update(`${seed}/${name}`).digest('hex')
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20)}`
}

export const libraryIdsFor = (seed: number) => ({
  book: stableId(seed, 'books'),
  podcast: stableId(seed, 'podcasts'),
})

export const nextId = (state: State) => stableId(state.seed, String(++state.serial))

export const freshMemory = (): Memory => ({
  openSessions: new Map(),
  sortedLists: new Map(),
  queueReplies: new Map(),
  episodeQueue: [],
  authCalls: { count: 0, resetAtMs: 0 },
  openIdAttempts: new Map(),
})

/** The payload is built only when someone listens, since an expanded item is costly. */
export function emit(state: State, name: string, payload: () => unknown, user?: User): void {
  if (state.listeners.size === 0) return
  const event = { name, payload: structuredClone(payload()), userId: user?.id }
  for (const listener of state.listeners) listener(event)
}

export const isAdmin = (user: User) => user.type === 'admin' || user.type === 'root'

function createUser(seed: number, spec: UserSpec): User {
  const type = spec.type ?? 'user'
  return {
    download: true,
    explicit: type === 'admin' || type === 'root',
    ...spec,
    type,
    id: stableId(seed, `user/${spec.username}`),
    signIns: [],
    progress: [],
    bookmarks: [],
    playlists: [],
    sessions: [],
  }
}

export function createState(options: StandInOptions): State {
  const { seed = 0, now = () => Date.now() } = options
  const users: UserSpec[] =
    options.library === 'demo'
      ? [{ ...DEMO_ACCOUNT, type: 'admin' }]
      : [ACCOUNTS.listener, { ...ACCOUNTS.admin, type: 'admin' }, { ...ACCOUNTS.noDownload, download: false }]
  const byName = new Map([...users, ...(options.users ?? [])].map((user) => [user.username, user]))
  return {
    settings: resolveSettings(options),
    now: () => Math.floor(now()),
    seed,
    serial: 0,
    createdAtMs: Math.floor(now()),
    tokenSecret: randomUUID(),
    databaseLocked: false,
    oldestAccessSerial: 0,
    libraryIds: libraryIdsFor(seed),
    items: new Map(),
    collections: [],
    profiles: { authors: {}, series: {} },
    users: [...byName.values()].map((user) => createUser(seed, user)),
    openIdCodes: new Map(),
    memory: freshMemory(),
    listeners: new Set(),
  }
}
