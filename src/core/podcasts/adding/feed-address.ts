import { trimEnd } from '../../model/trim-end'

export const SEARCH_LENGTH = { min: 2, max: 200 }

export type Query =
  | { kind: 'too-short' | 'too-long' | 'bad-address' }
  | { kind: 'term'; term: string }
  | { kind: 'address'; feedUrl: string }

/** The schemes of "Subscribe" links, which stand in for https or in front of it. */
const SUBSCRIBE_SCHEME = /^(?:feed|pcast|podcasts?|itpc):(?:\/\/|(?=https?:))/i
const WEB_SCHEME = /^https?:/i
const OTHER_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i
const HOST_AND_PATH = /^[^\s/]+\.[^\s/.]{2,}\/\S*$/

function parse(address: string): URL | null {
  try {
    return new URL(address)
  } catch {
    return null
  }
}

/** An address is never a search term: a private feed's address holds its key, and terms go to the directory. */
export function readQuery(typed: string): Query {
  const text = typed.trim().replace(/^[<"'“](\S+)[>"'”]$/, '$1')
  const bare = text.replace(SUBSCRIBE_SCHEME, '')
  if (bare !== text || WEB_SCHEME.test(bare) || OTHER_SCHEME.test(bare) || HOST_AND_PATH.test(bare)) {
    const url = parse(WEB_SCHEME.test(bare) || OTHER_SCHEME.test(bare) ? bare : `https://${bare}`)
    return url && WEB_SCHEME.test(url.protocol)
      ? { kind: 'address', feedUrl: url.href }
      : { kind: 'bad-address' }
  }
  const term = text.replace(/\s+/g, ' ')
  const { length } = [...term]
  if (length < SEARCH_LENGTH.min) return { kind: 'too-short' }
  return length > SEARCH_LENGTH.max ? { kind: 'too-long' } : { kind: 'term', term }
}

/** Null for an address with a stray percent sign. */
export function decoded(address: string): string | null {
  try {
    return decodeURIComponent(address)
  } catch {
    return null
  }
}

/** The same for addresses that differ only in scheme, case, "www.", a last slash, escapes or tracking. */
export function feedKeyOf(feedUrl: string): string {
  const url = parse(feedUrl.trim().replace(SUBSCRIBE_SCHEME, 'https://'))
  if (!url) return feedUrl.trim().toLowerCase()
  const parameters = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => parameter !== '' && !/^utm_/i.test(parameter))
    .sort()
  const key = `${url.host.replace(/^www\./, '')}${trimEnd(url.pathname, /\//)}?${parameters.join('&')}`
  return (decoded(key) ?? key).toLowerCase()
}
