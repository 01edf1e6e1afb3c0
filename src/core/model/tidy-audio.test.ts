import fc from 'fast-check'
import { expect, test } from 'vitest'
import { tidyAudio, tidyChapters } from './tidy-audio'

const chaptersOf = (spans) => spans.map(([startSec, endSec]) => ({ title: `${startSec}`, startSec, endSec }))
const spansOf = (chapters) => chapters.map(({ startSec, endSec }) => [startSec, endSec])

test('chapters that overlap, are out of order or lie past the end become one run through the audio', () => {
  const odd = chaptersOf([
    [150, 260],
    [20, 100],
    [80, 150],
    [400, 500],
    [500, 600],
  ])
  expect(spansOf(tidyChapters(odd, 300))).toEqual([
    [20, 80],
    [80, 150],
    [150, 300],
  ])
})

test('a book is as long as the files that it plays', () => {
  const book = {
    durationSec: 400,
    tracks: [{ durationSec: 200 }],
    chapters: chaptersOf([
      [0, 200],
      [200, 400],
    ]),
  }
  expect(tidyAudio(book)).toMatchObject({ durationSec: 200, chapters: [{ startSec: 0, endSec: 200 }] })
})

test('any chapters come out in order, not empty, without gaps, and stay so', () => {
  const second = fc.nat(700)
  const property = fc.property(
    fc.array(fc.tuple(second, second)),
    fc.integer({ min: 1, max: 600 }),
    (spans, endSec) => {
      const chapters = tidyChapters(chaptersOf(spans), endSec)
      chapters.forEach((chapter, index) => {
        expect(chapter.endSec).toBeGreaterThan(chapter.startSec)
        expect(chapter.endSec).toBe(chapters[index + 1]?.startSec ?? endSec)
      })
      expect(tidyChapters(chapters, endSec)).toEqual(chapters)
    },
  )
  fc.assert(property, { seed: 1 })
})
