import fc from 'fast-check'
import { expect, test } from 'vitest'
import { atOnce } from '../../async/interruptible-work'
import { OPML_LIMITS, readOpml } from './read-opml'
import { writeOpml } from './write-opml'

const read = (file: string | Uint8Array) =>
  atOnce(readOpml(typeof file === 'string' ? Buffer.from(file) : file))
const SHOWS = [
  { title: 'Salz & Größe', feedUrl: 'https://a.test/feed?id=1&copy=2' },
  { title: 'Tides', feedUrl: 'http://b.test/rss' },
]
const A = 'text="Salz &amp; Größe" xmlUrl="https://a.test/feed?id=1&amp;copy=2"'
const B = 'text="Tides" xmlUrl="http://b.test/rss"'

const FILES = {
  Overcast: `<?xml version="1.0"?>
    <opml version="1.0"><head><title>Overcast Podcast Subscriptions</title></head><body>
    <outline type="rss" ${A} title="Salz &amp; Größe" htmlUrl="https://a.test" applePodcastsID="1"/>
    <outline type="rss" ${B}/></body></opml>`,
  'Overcast, with all data': `<?xml version="1.0" encoding="utf-8"?><opml version="1.0"><body>
    <outline text="playlists"><outline type="podcast-playlist" title="All" smart="1"/></outline>
    <outline text="feeds">
      <outline type="rss" overcastId="1" ${A} subscribed="1" overcastAddedDate="2024-01-02T03:04:05-05:00">
        <outline type="podcast-episode" title="One" url="https://a.test/1" enclosureUrl="https://a.test/1.mp3" played="1"/>
      </outline>
      <outline type="rss" overcastId="2" text="Given up" xmlUrl="https://c.test/rss" overcastAddedDate="2020-01-02T03:04:05-05:00"/>
      <outline type="rss" overcastId="3" ${B} subscribed="1" overcastAddedDate="2024-01-02T03:04:05-05:00"/>
    </outline></body></opml>`,
  'Pocket Casts': `<?xml version='1.0' encoding='UTF-8' standalone='yes' ?>\r\n<opml version="1.0"><body>
    <outline text="feeds"><outline ${A} type="rss" /><outline type="rss" ${B} /></outline></body></opml>`,
  AntennaPod: `<?xml version='1.0' encoding='UTF-8' standalone='no' ?><opml version="2.0"><body>
    <outline ${A} type="atom" /><outline ${B} /></body></opml>`,
  'a shortcut for Apple Podcasts, which escapes nothing': `<opml version="1.0"><body>
    <outline type="rss" text="Salz & Größe" xmlUrl="https://a.test/feed?id=1&copy=2" />
    <outline type="rss" text="Tides" xmlUrl=" feed:http://b.test/rss " /></body></opml>`,
  'a reader with folders, and one show in two of them': `<OPML><body><outline text="x"><outline text="y">
    <Outline ${A.replace('xmlUrl', 'xmlURL')}/></outline><outline ${B}></outline></outline>
    <!-- <outline text="Old" xmlUrl="https://old.test/rss"/> -->
    <outline text="Again" xmlUrl="https://www.b.test/rss/"/></body></OPML>`,
}

test.each(Object.entries(FILES))('a file from %s', (_, file) => expect(read(file)).toEqual(SHOWS))

test.each([
  ['UTF-8 with a BOM', Buffer.from(`\ufeff${FILES.Overcast}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${FILES.Overcast}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${FILES.Overcast}`, 'utf16le').swap16()],
  ['UTF-16LE without a BOM', Buffer.from(FILES.Overcast, 'utf16le')],
  ['UTF-16BE without a BOM', Buffer.from(FILES.Overcast, 'utf16le').swap16()],
  ['Latin-1', Buffer.from(FILES.AntennaPod.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
])('a file in %s', (_, bytes) => expect(read(bytes)).toEqual(SHOWS))

test('an address that is none is listed as such, and what is no list of shows is refused by its cause', () => {
  expect(read('<opml><outline text="Local" xmlUrl="antennapod_local:content://x"/>')).toEqual([
    { title: 'Local', feedUrl: null },
  ])
  expect(['', '<rss><channel/></rss>', '<opml><body/></opml>'].map(read)).toEqual([
    'not-opml',
    'not-opml',
    'no-shows',
  ])
  const many = Array.from({ length: OPML_LIMITS.shows + 1 }, (_, n) => ({
    title: 'x',
    feedUrl: `https://a.test/${n}`,
  }))
  expect(read(writeOpml(many))).toBe('too-many')
})

test('what is written is read back, whatever the titles hold', () => {
  const piece = fc.constantFrom('"', "'", '<', '/>', '&', '&amp;', ']]>', '雪', '😀', 'a')
  const title = fc
    .array(piece, { minLength: 1, maxLength: 3000, size: 'max' })
    .map((pieces) => pieces.join(''))
  fc.assert(
    fc.property(title, (text) => {
      const shows = SHOWS.map((show) => ({ ...show, title: text }))
      expect(read(writeOpml(shows))).toEqual(shows)
    }),
    { seed: 7, numRuns: 20 },
  )
})
