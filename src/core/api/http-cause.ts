import type { UnreachableCause } from './errors'

// Node's codes, then the words of Android's and iOS's errors. The first match wins.
const CAUSES: [UnreachableCause, RegExp][] = [
  ['certificate', /CERT_|_CERT\b|UNABLE_TO_VERIFY|INVALID_CA\b/],
  ['certificate', /certificate|CertPath|trust anchor|SSLPeerUnverified|not verified|Code=-120[1-4]\b/i],
  ['name-not-found', /ENOTFOUND|EAI_AGAIN|EAI_NODATA|UnknownHost|unable to resolve host/i],
  ['name-not-found', /hostname could not be found|Code=-100[36]\b/i],
  ['timed-out', /ETIMEDOUT|_TIMEOUT\b|SocketTimeout|timed out|Code=-1001\b/i],
  ['other', /E(HOST|NET)UNREACH/],
  ['refused', /ECONNREFUSED|connection refused|failed to connect|could not connect|Code=-1004\b/i],
]

const MAX_DEPTH = 5

/** The codes and messages of an error and of those that caused it. */
export function wordsOf(error: unknown, depth = 0): string {
  if (typeof error !== 'object' || error === null) return String(error ?? '')
  if (depth === MAX_DEPTH) return ''
  const code = 'code' in error ? error.code : ''
  const message = 'message' in error ? error.message : ''
  const cause = 'cause' in error ? wordsOf(error.cause, depth + 1) : ''
  return [code, message, cause].filter(Boolean).join(' ')
}

export function causeOf(error: unknown): UnreachableCause {
  const words = wordsOf(error)
  return CAUSES.find(([, pattern]) => pattern.test(words))?.[0] ?? 'other'
}
