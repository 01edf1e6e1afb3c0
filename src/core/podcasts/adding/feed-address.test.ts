import { expect, test } from 'vitest'
import { feedKeyOf, readQuery } from './feed-address'

test.each([
  ['  https://Feeds.Example.test/a.xml?key=AbC \n', 'https://feeds.example.test/a.xml?key=AbC'],
  ['feeds.example.test/a.xml', 'https://feeds.example.test/a.xml'],
  ['feed://feeds.example.test/a.xml', 'https://feeds.example.test/a.xml'],
  ['feed:http://feeds.example.test/a.xml', 'http://feeds.example.test/a.xml'],
  ['<https://feeds.example.test/a.xml>', 'https://feeds.example.test/a.xml'],
  ['HTTP://127.0.0.1:8080/old roads.xml', 'http://127.0.0.1:8080/old%20roads.xml'],
])('%j is a feed address', (typed, feedUrl) => {
  expect(readQuery(typed)).toEqual({ kind: 'address', feedUrl })
})

test.each(['AC/DC', 'Radio.fm', 'Podcast: the musical', '雪国'])('%j is a search term', (term) => {
  expect(readQuery(` ${term} `)).toEqual({ kind: 'term', term })
})

test.each([
  [' h ', 'too-short'],
  ['🎧', 'too-short'],
  ['x'.repeat(201), 'too-long'],
  ['https://', 'bad-address'],
  ['ftp://feeds.example.test/a.xml', 'bad-address'],
])('%j is refused as %s', (typed, kind) => {
  expect(readQuery(typed)).toEqual({ kind })
})

const FEED = 'https://example.test/caf%C3%A9/rss?a=1&b=2'

test.each([
  'http://www.Example.test/café/rss/?b=2&a=1',
  'https://example.test:443/Caf%c3%a9/rss?a=1&b=2&utm_source=x#top',
])('%s is the same feed', (other) => {
  expect(feedKeyOf(other)).toBe(feedKeyOf(FEED))
})

test.each(['https://example.test/café/rss?a=2&b=2', 'https://example.test:8443/café/rss?a=1&b=2', '100%'])(
  '%s is another feed',
  (other) => expect(feedKeyOf(other)).not.toBe(feedKeyOf(FEED)),
)
