import { expect, test } from 'vitest'
import { likeliestUrl, parseAddress } from './typed-address'
import { checkHeaders } from './check-headers'
import { problemOf } from './problem'

function refusal(check: () => unknown) {
  try {
    check()
  } catch (error) {
    return problemOf(error)
  }
}

test.each([
  ['books.example.org', 'https://books.example.org'],
  ['  HTTPS://Books.Example.ORG/// ', 'https://books.example.org'],
  ['books. example.org\u200b', 'https://books.example.org'],
  ['Http://192.168.1.20:13378/', 'http://192.168.1.20:13378'],
  ['nas:13378', 'https://nas:13378'],
  ['httpd.example.org', 'https://httpd.example.org'],
  ['https:/books.example.org', 'https://books.example.org'],
  ['https//books.example.org:443', 'https://books.example.org'],
  ['[FD00::1]:13378', 'https://[fd00::1]:13378'],
  ['fd00::1', 'https://[fd00::1]'],
  ['<https://example.org/Shelf/>', 'https://example.org/Shelf'],
  ['bücher.example', 'https://xn--bcher-kva.example'],
  [
    'https://example.org/audiobookshelf/library/abc/bookshelf/series?x=1#top',
    'https://example.org/audiobookshelf',
  ],
  ['https://example.org/item/abc', 'https://example.org'],
  ['example.org/audiobookshelf/login/?redirect=%2F', 'https://example.org/audiobookshelf'],
])('%j is read as %s', (typed, url) => {
  expect(likeliestUrl(typed)).toBe(url)
})

test('a sub-path named like a page of the web client is tried too', () => {
  expect(parseAddress('example.org/library/item/abc').places).toContain('example.org/library')
})

test.each([
  [' ', 'empty'],
  ['https://', 'malformed'],
  ['ftp://example.org', 'malformed'],
  ['javascript:alert(1)', 'malformed'],
  ['example.org:99999', 'malformed'],
  ['https://ann:secret@example.org', 'has-credentials'],
])('%j is refused as %s', (typed, cause) => {
  expect(refusal(() => parseAddress(typed))).toEqual({ kind: 'bad-address', cause })
})

test('headers are trimmed, and empty rows are dropped', () => {
  const typed = [
    { name: ' X-Gate: ', value: ' open ' },
    { name: '', value: ' ' },
  ]
  expect(checkHeaders(typed)).toEqual([{ name: 'X-Gate', value: 'open' }])
})

test.each([
  ['name', [['X Gate', 'a']]],
  ['value', [['X-Gate', 'a\r\nX-Other: b']]],
  ['value', [['X-Gate', '']]],
  ['reserved', [['Authorization', 'Basic abc']]],
  ['repeated', ['X-Gate', 'x-gate'].map((name) => [name, 'a'])],
  ['too-many', Array.from({ length: 11 }, (_, index) => [`X-${index}`, 'a'])],
])('a header that cannot be sent is refused: %s', (cause, pairs) => {
  const headers = pairs.map(([name, value]) => ({ name, value }))
  expect(refusal(() => checkHeaders(headers))).toMatchObject({ kind: 'bad-header', cause })
})
