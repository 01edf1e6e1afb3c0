/** An address for an image or audio view, with the headers that it must send. */
export interface MediaSource {
  uri: string
  headers?: Record<string, string>
}

/** Where a server is, and the bearer and custom headers that every request to it carries. */
export interface Route {
  baseUrl: string
  headers: Record<string, string>
}

export interface NetworkRequest {
  method: string
  headers: Record<string, string>
  body?: string
  signal: AbortSignal
}

export interface SocketListener {
  opened(): void
  received(event: string, payload: unknown): void
  /** It could not open, or it broke. Not called after `close`. */
  closed(reason: string): void
}

export interface Socket {
  send(event: string, payload: unknown): void
  close(): void
}

/** Paths start with a slash and are appended to the route's address as text. */
export interface Network {
  /** Nothing can be reached but through a route. Null removes one. */
  setRoute(routeId: string, route: Route | null): Promise<void>
  /**
   * Follows no redirect and keeps no cookies. The status, `Location`, `Date` and `ETag` are the server's own.
   * When no reply comes, it rejects with an error whose message holds the system's code or words for the cause.
   */
  fetch(routeId: string, path: string, request: NetworkRequest): Promise<Response>
  /** A reply's Set-Cookie lines, which a page cannot read from its headers. */
  cookiesOf(response: Response): string[]
  media(routeId: string, path: string): MediaSource
  /** One attempt at the server's socket. It never reconnects by itself. */
  openSocket(routeId: string, listener: SocketListener): Socket
}

/** The system browser, for single sign-on. */
export interface SignInBrowser {
  /** What the server's admin must have on the allow-list. */
  redirectUri: string
  /** Resolves with the address that the provider returned to, or null when the listener gave up. */
  open(url: string, signal: AbortSignal): Promise<string | null>
  sha256Base64(text: string): Promise<string>
}
