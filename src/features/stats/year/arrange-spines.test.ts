import fc from 'fast-check'
import { expect, test } from 'vitest'
import { arrangeSpines } from './arrange-spines'

test('every book stands inside the picture, however many and however long', () => {
  const lengths = fc.array(fc.integer({ min: 0, max: 400_000 }), { maxLength: 400, size: 'max' })
  const fits = fc.property(lengths, (secs) => {
    const books = secs.map((durationSec) => ({ itemId: '', title: '', durationSec }))
    const { spines } = arrangeSpines(books, { width: 312, height: 240 })
    expect(spines).toHaveLength(books.length)
    const isOutside = ({ x, y, width, height }) => width <= 0 || x + width > 312 || y < 0 || y + height > 240
    expect(spines.filter(isOutside)).toEqual([])
  })
  fc.assert(fits, { seed: 1, numRuns: 100 })
})
