import { expect, test } from 'vitest'
import { inOrder } from './episode-order'

const episode = (title, publishedAtMs = null, number = undefined, season = undefined) => ({
  title,
  publishedAtMs,
  number,
  season,
})
const titles = (episodes, isSerial = false) =>
  inOrder({ episodes, isSerial }, 'oldest')
    .map(({ title }) => title)
    .join()

test.each([null, 5])('episodes dated %s follow season and number, then their titles', (atMs) => {
  const numbered = [episode('c', atMs, 1, 2), episode('a', atMs, 12, 1), episode('b', atMs, 2, 1)]
  expect(titles(numbered)).toBe('b,a,c')
  expect(titles(['Part 10', 'part 2', 'Part 1'].map((title) => episode(title, atMs)))).toBe(
    'Part 1,part 2,Part 10',
  )
})

test('a serial follows its numbers against its dates, and its extras stay where they came', () => {
  const episodes = [episode('trailer', 1), episode('two', 2, 2), episode('one', 3, 1), episode('bonus', 4)]
  expect(titles(episodes, true)).toBe('trailer,one,two,bonus')
  expect(titles(episodes)).toBe('trailer,two,one,bonus')
})

test('numbers that start over without a season, or name one only at times, give way to the dates', () => {
  expect(titles([episode('a', 1, 1), episode('b', 2, 2), episode('c', 3, 1)], true)).toBe('a,b,c')
  expect(titles([episode('a', 1, 1, 1), episode('b', 2, 2)], true)).toBe('a,b')
})
