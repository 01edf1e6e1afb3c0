import type { ReadableAtom } from 'nanostores'
import type { GenericSchema } from 'valibot'
import type { Unsubscribe } from '../async/emitter'
import type { MediaSource } from '../ports'

export interface ServerRequest<Reply> {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE'
  /** Built with `pathUnder`, which encodes each id. */
  path: string
  query?: Record<string, string | number>
  body?: object
  /** Checks the JSON reply. Without one the body is ignored, unless it is a web page. */
  schema?: GenericSchema<unknown, Reply>
  /** How long the server may stay silent; 10 s unless given. A slow, steady reply never times out. */
  timeoutMs?: number
  signal?: AbortSignal
}

export type ConnectionStatus = 'online' | 'offline' | 'unreachable' | 'signed-out'

/** One account's way to its server. It refreshes tokens and picks the address; it never repeats a write. */
export interface Connection {
  /** Also the id of its network route. */
  accountId: string
  /** Fires when the account is removed. Its requests, those under way too, then reject as cancelled. */
  signal: AbortSignal
  /** While not online, it probes at growing intervals and turns online by itself. */
  status: ReadableAtom<ConnectionStatus>
  /** For when the listener does something. */
  probeIfAway(): void
  /** For work that waits for the server's return. It holds for as long as the account exists. */
  probeOftenWhile(isWaiting: ReadableAtom<boolean>): void
  /** Rejects with a ServerError. */
  request<Reply = void>(request: ServerRequest<Reply>): Promise<Reply>
  /** Null when the server says that nothing changed since `etag`. */
  requestIfChanged<Reply>(
    request: ServerRequest<Reply>,
    etag: string | null,
  ): Promise<{ reply: Reply; etag: string | null } | null>
  media(path: string): MediaSource
  /**
   * Gives the route a working address and a token with life in it, or rejects with a ServerError.
   * `renew` follows a 401.
   */
  ready(options?: { renew?: boolean }): Promise<void>
  /** Counts changes of address or token, after which media sources may differ. */
  routeVersion: ReadableAtom<number>
  /** The server's present time, by the last measured difference between the clocks. Works offline. */
  serverNowMs(): number
  /** The socket's events, unchecked, and `connected` after each (re)connection, when some may have been missed. */
  onLive(event: string, listener: (payload: unknown) => void): Unsubscribe
}
