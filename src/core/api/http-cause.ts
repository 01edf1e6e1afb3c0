import type { UnreachableCause } from './errors'

// Node's codes, Android's exceptions, and iOS's sentences in the app's two languages. The first match wins.
const CAUSES: [UnreachableCause, RegExp][] = [
  ['name-not-found', /ENOTFOUND|EAI_AGAIN|EAI_NODATA|UnknownHost|Unable to resolve host/],
  ['name-not-found', /hostname could not be found|angegebenen Hostnamen/],
  ['certificate', /CERT_|_CERT\b|UNABLE_TO_VERIFY|INVALID_CA\b/],
  ['certificate', /certificate|CertPath|Trust anchor|Chain validation|not verified|Zertifikat/],
  ['timed-out', /ETIMEDOUT|_TIMEOUT\b|SocketTimeout|\btimeout$|after \d+ms$|timed out|Zeitüberschreitung/],
  ['other', /E(HOST|NET)UNREACH/],
  ['refused', /ECONNREFUSED|[Ff]ailed to connect|Could not connect|konnte nicht hergestellt/],
]

const MAX_DEPTH = 5

/** The codes and messages of an error and of those that caused it. */
export function describeCauses(error: unknown, depth = 0): string {
  if (typeof error !== 'object' || error === null) return String(error ?? '')
  if (depth === MAX_DEPTH) return ''
  const code = 'code' in error ? error.code : ''
  const message = 'message' in error ? error.message : ''
  const cause = 'cause' in error ? describeCauses(error.cause, depth + 1) : ''
  return [code, message, cause].filter(Boolean).join(' ')
}

export function causeOf(error: unknown): UnreachableCause {
  const words = describeCauses(error)
  return CAUSES.find(([, pattern]) => pattern.test(words))?.[0] ?? 'other'
}
