import type { CustomHeader } from '../connection/custom-headers'
import { ProblemError } from './problem'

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
    .map(({ name, value, ...rest }) => ({
      ...rest,
      name: name.trim().replace(/\s*:$/, ''),
      value: value.trim(),
    }))
    .filter(({ name, value }) => name !== '' || value !== '')
  for (const [index, header] of headers.entries()) {
    const cause = faultOf(header, headers.slice(0, index))
    if (cause) throw new ProblemError({ kind: 'bad-header', cause, name: header.name })
  }
  return headers
}

export const isSameHeader = (a: CustomHeader, b: CustomHeader) =>
  a.name.toLowerCase() === b.name.toLowerCase() && a.address === b.address

function faultOf(header: CustomHeader, earlier: CustomHeader[]) {
  const { name, value } = header
  if (earlier.length === MAX_HEADERS) return 'too-many'
  if (!/^[\w!#$%&'*+.^`|~-]{1,100}$/.test(name)) return 'name'
  if (RESERVED.has(name.toLowerCase())) return 'reserved'
  if (earlier.some((each) => isSameHeader(each, header))) return 'repeated'
  return /^[ -~]+$/.test(value) && value.length <= MAX_HEADER_LENGTH ? null : 'value'
}
