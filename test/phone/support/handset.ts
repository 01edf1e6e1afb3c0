import { createEmitter } from '@/core/async/emitter'

/** A hotspot is metered Wi-Fi. */
export type Link = 'none' | 'cellular' | 'hotspot' | 'wifi'

export const isMetered = (link: Link) => link === 'cellular' || link === 'hotspot'

/** What dies with the app. */
export function newProcess() {
  return {
    alive: true,
    linkChanges: createEmitter<Link>(),
    appStates: createEmitter<string>(),
    /** Milliseconds of native time, which passes whether or not JavaScript's timers run. */
    ticks: createEmitter<number>(),
    playlists: [],
    audioMode: null,
    sockets: new Set(),
    relay: null,
    headlessTasks: new Map(),
    /** Android has started the audio service for a headset's Play. */
    isAwaitingApp: false,
  }
}

export function newHandset() {
  return {
    server: null,
    link: 'wifi' as Link,
    /** The server is then reached only through the tunnel. */
    hasVpn: false,
    locked: false,
    files: new Map<string, Uint8Array>(),
    folders: new Set(['/app/documents', '/app/cache']),
    freeBytes: 64e9,
    /** What iOS would clear out to make room. */
    purgeableBytes: 0,
    keychain: new Map<string, { value: string; accessible?: number }>(),
    transfers: new Map(),
    transferBytesPerSec: Infinity,
    /** How often the app has told iOS that it may be put back to sleep. */
    sleepRequests: 0,
    haptics: [] as string[],
    /** Plays the listener's part in the system browser, and gives the address that it returns to. */
    browse: async (_url: string): Promise<string | null> => null,
    process: newProcess(),
  }
}

/** The simulated phone, which all the doubles share. It is new for each test. */
export const handset = newHandset()

/** A promise that a killed app never sees settle. */
export function whileAlive<Value>(promise: Promise<Value>): Promise<Value> {
  const { process } = handset
  return promise.finally(() => (process.alive ? undefined : new Promise(() => {})))
}

/** As the player and the background session of iOS fetch: a redirect is followed, with every header. */
export async function reachFollowing(uri: string, init: RequestInit = {}): Promise<Response> {
  const response = await reachServer(uri, init)
  const location = response.headers.get('location')
  return location ? reachFollowing(new URL(location, uri).href, init) : response
}

export async function reachServer(uri: string, init: RequestInit = {}): Promise<Response> {
  if (handset.link === 'none') {
    throw Object.assign(new Error('fetch failed'), { cause: { code: 'ENETUNREACH' } })
  }
  return handset.server.fetch(uri, init)
}
