import { ProblemError } from '../sign-in/problem'

export interface CustomHeader {
  name: string
  value: string
}

export const MAX_HEADERS = 10
export const MAX_HEADER_LENGTH = 2_000

// Set by the app or by the transport. `authorization` carries the server's own token.
const RESERVED = new Set([
  ...['authorization', 'x-refresh-token', 'x-return-tokens', 'accept', 'content-type', 'if-none-match'],
  ...['host', 'connection', 'content-length', 'transfer-encoding', 'upgrade', 'range', 'if-range'],
])

/** Trims the headers and drops empty rows. Throws for one that could not be sent as it is. */
export function checkHeaders(typed: CustomHeader[] = []): CustomHeader[] {
  const headers = typed
    .map(({ name, value }) => ({ name: name.trim().replace(/\s*:$/, ''), value: value.trim() }))
    .filter(({ name, value }) => name !== '' || value !== '')
  const seen = new Set<string>()
  for (const { name, value } of headers) {
    const cause = faultOf(name.toLowerCase(), value, seen)
    if (cause) throw new ProblemError({ kind: 'bad-header', cause, name })
    seen.add(name.toLowerCase())
  }
  return headers
}

function faultOf(name: string, value: string, seen: Set<string>) {
  if (seen.size === MAX_HEADERS) return 'too-many'
  if (!/^[\w!#$%&'*+.^`|~-]{1,100}$/.test(name)) return 'name'
  if (RESERVED.has(name)) return 'reserved'
  if (seen.has(name)) return 'repeated'
  return /^[ -~]+$/.test(value) && value.length <= MAX_HEADER_LENGTH ? null : 'value'
}

export function headerRecord(headers: CustomHeader[]): Record<string, string> {
  return Object.fromEntries(headers.map(({ name, value }) => [name.toLowerCase(), value]))
}
