import { expect, test } from 'vitest'
import { layoutFor } from './window-shape'

test.each([
  ['a phone', 390, 844, { mode: 'phone', short: false, tiny: false, gutter: 20 }],
  ['a small phone on its side', 667, 375, { mode: 'rail', short: true, tiny: false, gutter: 20 }],
  ['an upright tablet', 820, 1180, { mode: 'rail', short: false, tiny: false, gutter: 32 }],
  ['a desktop', 1280, 800, { mode: 'sidebar', short: false, tiny: false, gutter: 40 }],
  ['a tiny window', 420, 320, { mode: 'phone', tiny: true }],
  ['a strip of a window', 1200, 220, { mode: 'rail', tiny: true }],
])('%s', (_, width, height, shape) => {
  expect(layoutFor(width, height, 1, 0)).toMatchObject(shape)
})
