import type { DirectoryEntry, Feed } from './library/directory'
import type { LibrarySpec } from './library/specs'

export interface UserSpec {
  username: string
  password: string
  type?: 'root' | 'admin' | 'user' | 'guest'
  download?: boolean
  explicit?: boolean
}

/** What a test may change while the server runs. */
export interface Settings {
  version: string
  initialised: boolean
  authMethods: ('local' | 'openid')[]
  openIdRedirects: string[]
  timeZone: string
  basePath: string
  accessTokenSec: number
  refreshTokenSec: number
  refreshGraceSec: number
  rateLimit: { max: number; windowSec: number } | false
  /** How many times the first segment, and the one after a far seek, answers 404. */
  hlsMisses: number
  /** Every library's own rule, which sessions apply. */
  finishRule: { markAsFinishedPercentComplete?: number; markAsFinishedTimeRemaining?: number }
  /** Whether titles are sorted without a leading "the" or "a". */
  ignorePrefixes: boolean
  episodeFetchMs: number
  podcastSearchRegion: string
  directory: DirectoryEntry[]
  feeds: Feed[]
}

export interface StandInOptions extends Partial<Settings> {
  library?: 'demo' | LibrarySpec
  /** Added to the standing accounts. */
  users?: UserSpec[]
  now?: () => number
  /** Ids follow from the seed, so two servers with different seeds share none. */
  seed?: number
  /** Where the demo's audio and covers are, for a host that is bundled. */
  assetsDir?: string
}

export const ACCOUNTS = {
  admin: { username: 'admin', password: 'password' },
  listener: { username: 'listener', password: 'password' },
  noDownload: { username: 'no-download', password: 'password' },
} as const

export const DEMO_ACCOUNT = { username: 'demo', password: 'demo' } as const
