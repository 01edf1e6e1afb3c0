import { expect, test } from 'vitest'
import { popoverPlace } from './popover-place'

const placeAt = (x, y) => popoverPlace({ x, y, width: 48, height: 48 }, { width: 1000, height: 800 }, 0)

test('a popover opens towards the larger room, and stays in the window', () => {
  expect(placeAt(476, 740)).toEqual({ left: 320, bottom: 68, maxHeight: 724 })
  expect(placeAt(950, 100)).toEqual({ left: 632, top: 156, maxHeight: 636 })
  expect(placeAt(0, 100).left).toBe(8)
})
