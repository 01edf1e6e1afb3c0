import * as v from 'valibot'
import { expect, test } from 'vitest'
import { atOnce } from '../async/interruptible-work'
import { expandedItem } from './item-replies'
import { detailOfExpanded, readListRow } from './library-items'

const item = (mediaType, media) => ({
  id: 'i',
  libraryId: 'l',
  mediaType,
  media: { metadata: { title: 'Tide' }, ...media },
})
const track = {
  contentUrl: '/api/items/i/file/7',
  duration: 30,
  mimeType: 'audio/mpeg',
  metadata: { size: 9 },
}
const detailOf = (input) => atOnce(detailOfExpanded(v.parse(expandedItem, input)))

test('an odd field costs that field, and only a row without an identity is dropped', () => {
  const odd = item('book', {
    duration: 'long',
    numTracks: 1,
    metadata: { title: 'Tide', genres: [7, 'Sea'], authorName: {} },
  })
  expect(readListRow(odd)).toMatchObject({
    item: { title: 'Tide', durationSec: 0, genres: ['Sea'] },
    joined: { authors: '' },
  })
  expect([null, 'text', { ...odd, id: 5 }, { ...odd, media: null }].map(readListRow)).toEqual([
    null,
    null,
    null,
    null,
  ])
})

test('an odd episode affects that episode alone', () => {
  const episodes = [{ id: 'a', audioTrack: track }, null, { id: 'b', publishedAt: 'soon', audioTrack: 5 }]
  expect(detailOf(item('podcast', { episodes })).episodes).toMatchObject([
    { id: 'a', durationSec: 30, track: { fileId: '7', sizeBytes: 9 } },
    { id: 'b', publishedAtMs: null, track: null },
  ])
})

test('odd chapters are left out and the rest put in order', () => {
  const chapters = [
    { title: 'Two', start: 10, end: 30 },
    { start: null },
    { title: 'One', start: 0, end: 10 },
  ]
  expect(detailOf(item('book', { tracks: [track], chapters })).chapters.map(({ title }) => title)).toEqual([
    'One',
    'Two',
  ])
})

test('a book is as long as the files that are not excluded, and its chapters end with them', () => {
  const chapters = [
    { title: 'Late', start: 45, end: 60 },
    { title: 'Two', start: 12, end: 50 },
    { title: 'One', start: 0, end: 20 },
  ]
  const audioFiles = [{ duration: 30 }, { duration: 40, exclude: true }]
  expect(detailOf(item('book', { duration: 70, tracks: [track], audioFiles, chapters }))).toMatchObject({
    durationSec: 30,
    excludedSec: 40,
    chapters: [
      { title: 'One', startSec: 0, endSec: 12 },
      { title: 'Two', startSec: 12, endSec: 30 },
    ],
  })
})

test('an episode’s chapters end with its audio', () => {
  const chapters = [
    { start: 0, end: 90 },
    { start: 90, end: 100 },
  ]
  const episodes = [{ id: 'a', duration: 100, audioTrack: track, chapters }]
  expect(detailOf(item('podcast', { episodes })).episodes).toMatchObject([
    { durationSec: 30, chapters: [{ startSec: 0, endSec: 30 }] },
  ])
})

test.each([
  ['.mp3', 'audio/mpeg'],
  ['.M4B', 'audio/mp4'],
  ['.opus', 'audio/ogg'],
  ['.wma', 'audio/x-ms-wma'],
])('a %s file that is announced without a type is %s', (ext, mimeType) => {
  const tracks = [{ ...track, mimeType: undefined, metadata: { size: 9, ext } }]
  expect(detailOf(item('book', { tracks })).tracks).toMatchObject([{ mimeType }])
})
