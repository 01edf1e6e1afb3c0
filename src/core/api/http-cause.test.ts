import { expect, test } from 'vitest'
import { causeOf } from './http-cause'

test.each([
  ['getaddrinfo ENOTFOUND certificate.example', 'name-not-found'],
  ['Unable to resolve host "books.example": No address associated with hostname', 'name-not-found'],
  ['A server with the specified hostname could not be found.', 'name-not-found'],
  ['connect ECONNREFUSED 127.0.0.1:1', 'refused'],
  ['java.net.ConnectException: Failed to connect to /192.168.1.2:13378', 'refused'],
  ['Could not connect to the server.', 'refused'],
  ['UND_ERR_CONNECT_TIMEOUT', 'timed-out'],
  ['java.net.SocketTimeoutException: failed to connect to /10.0.0.2 (port 80) after 10000ms', 'timed-out'],
  ['The request timed out.', 'timed-out'],
  ['UNABLE_TO_VERIFY_LEAF_SIGNATURE', 'certificate'],
  ['DEPTH_ZERO_SELF_SIGNED_CERT', 'certificate'],
  ['ERR_TLS_CERT_ALTNAME_INVALID', 'certificate'],
  ['SSLHandshakeException: Trust anchor for certification path not found.', 'certificate'],
  ['Hostname books.example not verified', 'certificate'],
  ['The certificate for this server is invalid.', 'certificate'],
  // https spoken to a plain port must not pass for a bad certificate, or http would never be offered.
  ['ERR_SSL_WRONG_VERSION_NUMBER', 'other'],
  ['javax.net.ssl.SSLException: Unable to parse TLS packet header', 'other'],
  ['An SSL error has occurred and a secure connection to the server cannot be made.', 'other'],
  ['Failed to connect to /10.0.0.2:80 Caused by: ENETUNREACH', 'other'],
])('"%s" means %s', (words, cause) => {
  expect(causeOf(new Error(`fetch failed: ${words}`))).toBe(cause)
})

test('the code of an underlying error counts', () => {
  expect(causeOf(new TypeError('fetch failed', { cause: { code: 'ECONNREFUSED' } }))).toBe('refused')
})
