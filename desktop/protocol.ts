import * as v from 'valibot'
import type { Storage, StoredFile, TransferEvent } from '../src/core/ports'

const headers = v.record(v.string(), v.string())
const path = v.object({ path: v.string() })
const secretKey = v.pipe(v.string(), v.regex(/^[\w.-]+$/))

/** What a window may ask of the host over its socket. Each call is safe to repeat. */
export const callSchemas = {
  saveRows: v.object({ changes: v.array(v.tuple([v.string(), v.nullable(v.string())])) }),
  getSecret: v.object({ key: secretKey }),
  setSecret: v.object({ key: secretKey, value: v.nullable(v.string()) }),
  setRoute: v.object({ routeId: v.string(), route: v.nullable(v.object({ baseUrl: v.string(), headers })) }),
  takeMediaFailure: v.object({ uri: v.string() }),
  startTransfer: v.object({ path: v.string(), routeId: v.string(), sourcePath: v.string() }),
  pauseTransfer: path,
  listTransfers: v.null(),
  inspectFile: path,
  readFile: v.object({ path: v.string(), startByte: v.number(), lengthBytes: v.number() }),
  readText: path,
  writeText: v.object({ path: v.string(), text: v.string() }),
  listFiles: path,
  removeFiles: path,
  viewDocument: path,
  listFolders: v.null(),
  freeBytes: v.null(),
  networkId: v.null(),
  startDemo: v.null(),
  openSignIn: v.object({ url: v.string() }),
}

export type CallName = keyof typeof callSchemas
export type CallInput<Name extends CallName> = v.InferOutput<(typeof callSchemas)[Name]>

interface Results {
  getSecret: string | null
  takeMediaFailure: string | null
  listTransfers: string[]
  inspectFile: { sizeBytes: number; head: number[] } | null
  readFile: number[]
  readText: string | null
  listFiles: StoredFile[]
  listFolders: string[]
  freeBytes: number
  networkId: string
  startDemo: { address: string; username: string; password: string }
}

export type CallResult<Name extends CallName> = Name extends keyof Results ? Results[Name] : void

/** A browser keeps six connections per origin, so each kind of slow traffic has an origin of its own. */
export interface Lanes {
  api: string
  audio: string
  covers: string
}

/** All that a window needs to start, so that starting takes one round trip. */
export interface Welcome {
  /** Names this window's session. It takes it up again after a dropped socket. */
  sessionId: string
  version: string
  system: string
  networkId: string
  lanes: Lanes
  hasKeychain: boolean
  signInRedirectUri: string
  stored: Awaited<ReturnType<Storage['load']>>
  /** The cache entries that the last window read first, and the key under which this one lists its own. */
  preloadedCache: { listKey: string; entries: [key: string, text: string | null][] }
}

export type HostEvent = { type: 'transfer'; event: TransferEvent } | { type: 'signed-in'; url: string }

export type HostMessage =
  | HostEvent
  | { type: 'welcome'; welcome: Welcome }
  | { type: 'answered'; id: number; result?: unknown }
  | { type: 'refused'; id: number; message: string }
  /** Another window wants the app: save, then close the socket. */
  | { type: 'replaced' }
  /** The host has restarted since this window's session began. */
  | { type: 'outdated' }

export const relayRequestSchema = v.object({
  routeId: v.string(),
  path: v.string(),
  method: v.string(),
  headers,
  body: v.optional(v.string()),
})

export type RelayRequest = v.InferOutput<typeof relayRequestSchema>

/** Travels in the `x-reply` header, where the browser neither follows a redirect nor hides a cookie. */
export interface RelayReply {
  status: number
  headers: [name: string, value: string][]
  cookies: string[]
}
