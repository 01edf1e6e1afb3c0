import { ProblemError } from './problem'

interface TypedAddress {
  /** Null when none was typed. */
  scheme: 'http' | 'https' | null
  /** Host, port and path, likeliest first. A path may be the server's own or one of its web pages. */
  places: [string, ...string[]]
}

const MAX_LENGTH = 2_000
// The first segment of each page of the server's web client.
const PAGES = new Set(
  'account audiobook author batch collection config init item library login oops playlist share upload'.split(
    ' ',
  ),
)

function refuse(cause: 'empty' | 'malformed' | 'has-credentials'): never {
  throw new ProblemError({ kind: 'bad-address', cause })
}

function parseUrl(text: string): URL {
  try {
    return new URL(text)
  } catch {
    return refuse('malformed')
  }
}

export function parseAddress(typed: string): TypedAddress {
  const text = typed.replace(/[\s\u200b-\u200f\u2060]/g, '').replace(/^[<"']+|[>"']+$/g, '')
  if (text === '') refuse('empty')
  const [prefix = '', schemeName] = /^(https?)(?::\/*|\/\/)/i.exec(text) ?? []
  const scheme = schemeName ? (schemeName.length === 5 ? 'https' : 'http') : null
  const rest = text.slice(prefix.length)
  if (text.length > MAX_LENGTH || /^[a-z][\w+.-]*:\/\//i.test(rest)) refuse('malformed')

  const bracketed = rest.replace(/^([\da-f]*:[\da-f]*:[\da-f:.]*)(?=\/|$)/i, '[$1]')
  const url = parseUrl(`${scheme ?? 'https'}://${bracketed}`)
  if (url.username || url.password) refuse('has-credentials')

  const segments = url.pathname.split('/').filter(Boolean)
  const placeUpTo = (end: number) => [url.host, ...segments.slice(0, end)].join('/')
  const cuts = segments.flatMap((segment, index) => (PAGES.has(segment.toLowerCase()) ? [index] : []))
  const [first = segments.length, ...others] = [...cuts, segments.length]
  const places = [...others.map(placeUpTo), placeUpTo(first).toLowerCase()]
  return {
    scheme,
    places: [placeUpTo(first), ...new Set(places.filter((each) => each !== placeUpTo(first)))],
  }
}

export function urlOf(scheme: 'http' | 'https', place: string): string {
  return new URL(`${scheme}://${place}`).href.replace(/\/$/, '')
}

/** The address that is saved when the server cannot be asked. */
export function likeliestUrl(typed: string): string {
  const { scheme, places } = parseAddress(typed)
  return urlOf(scheme ?? 'https', places[0])
}
