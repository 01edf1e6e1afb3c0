import { DIRECTORY, FEEDS } from '../library/directory'
import type { Settings, StandInOptions } from '../options'

const HOUR_SEC = 3600
const DAY_SEC = 24 * HOUR_SEC

/** Whether the version is at least 2.<minor>. */
export function since(version: string, minor: number): boolean {
  const [ownMajor = 0, ownMinor = 0] = version.split('.').map(Number)
  return ownMajor > 2 || (ownMajor === 2 && ownMinor >= minor)
}

export function resolveSettings(options: StandInOptions): Settings {
  const version = options.version ?? '2.36.0'
  return {
    version,
    initialised: options.initialised ?? true,
    authMethods: options.authMethods ?? ['local'],
    openIdRedirects: options.openIdRedirects ?? ['audiobookshelf://oauth'],
    timeZone: options.timeZone ?? 'UTC',
    basePath: options.basePath ?? '/audiobookshelf',
    accessTokenSec: options.accessTokenSec ?? (since(version, 31) ? HOUR_SEC : 12 * HOUR_SEC),
    refreshTokenSec: options.refreshTokenSec ?? (since(version, 31) ? 30 * DAY_SEC : 7 * DAY_SEC),
    refreshGraceSec: options.refreshGraceSec ?? (since(version, 36) ? 600 : since(version, 35) ? 60 : 0),
    rateLimit: options.rateLimit ?? (since(version, 26) && { max: 40, windowSec: 600 }),
    hlsMisses: options.hlsMisses ?? 0,
    finishRule: options.finishRule ?? {},
    ignorePrefixes: options.ignorePrefixes ?? false,
    episodeFetchMs: options.episodeFetchMs ?? 150,
    podcastSearchRegion: options.podcastSearchRegion ?? 'us',
    directory: options.directory ?? DIRECTORY,
    feeds: options.feeds ?? FEEDS,
  }
}
