import { expect, test } from 'vitest'
import { placeAtPointer, popoverPlace } from './popover-place'

const placeAt = (x, y) => popoverPlace({ x, y, width: 48, height: 48 }, { width: 1000, height: 800 }, 0)

test('a popover opens towards the larger room, and stays in the window', () => {
  expect(placeAt(476, 740)).toEqual({ left: 320, bottom: 68, maxHeight: 724 })
  expect(placeAt(950, 100)).toEqual({ left: 632, top: 156, maxHeight: 636 })
  expect(placeAt(0, 100).left).toBe(8)
})

test('a menu opens beside the pointer, with room for its longest form', () => {
  const menuAt = (x, y) => placeAtPointer({ x, y }, { width: 1000, height: 800 })
  expect(menuAt(100, 50)).toEqual({ left: 108, top: 50, maxHeight: 742 })
  expect(menuAt(100, 390)).toEqual({ left: 108, top: 240, maxHeight: 552 })
  expect(menuAt(900, 780)).toEqual({ left: 532, bottom: 20, maxHeight: 772 })
})
