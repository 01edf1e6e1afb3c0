import { expect, test } from 'vitest'
import { chapterExcerpt, chapterReached, chapterState } from '@/core/model/chapters'
import { listeningDates } from '@/core/model/listening-dates'
import { keyOf } from '@/core/model/refs'
import { createListener } from '../fakes/listener'

const HOUR_MS = 3_600_000
const hoursTaken = (row) => {
  const { beganAtMs, endedAtMs } = listeningDates(row)
  return beganAtMs === null ? null : Math.round((endedAtMs - beganAtMs) / HOUR_MS)
}

test('a book is dated from its first sound to its end, offline too, and anew when it is heard again', async () => {
  const { device, play, wait, download, row } = await createListener()
  await download('lamp-1')
  device.setConnection('none')
  await play('lamp-1', 10)
  device.core.player.pause()
  expect(listeningDates(row('lamp-1'))).toBeNull()
  await wait(3600)
  await device.restart()
  await play('lamp-1', 35)
  expect(hoursTaken(row('lamp-1'))).toBe(1)

  // The server makes its record now, which is not when the listener began.
  device.setConnection('wifi')
  await wait(60)
  expect(hoursTaken(row('lamp-1'))).toBe(1)
  await play('lamp-1', 15, { fromSec: 20 })
  expect(hoursTaken(row('lamp-1'))).toBe(1)
  await play('lamp-1', 35)
  expect(hoursTaken(row('lamp-1'))).toBe(0)
})

test('a book begun on another device has that date, and one that was only marked has none', async () => {
  const { device, otherDevice, play, wait, row } = await createListener()
  await play('lamp-1', 10)
  device.core.player.pause()
  await wait(3600)
  await play('lamp-1', 35)
  device.core.progress.markFinished(device.ref('weir'), 480)
  await wait(5)
  expect(hoursTaken(row('weir'))).toBeNull()

  const other = await otherDevice()
  await wait(5)
  expect(hoursTaken(other.core.progress.rows.get(keyOf(other.ref('lamp-1'))))).toBe(1)
})

test('the next is the first unheard entry of Up Next, then the sequel, then nothing', async () => {
  const { device, until } = await createListener()
  const { upNext, progress } = device.core
  const next = async () => {
    const found = await until(upNext.after(device.ref('lamp-1')))
    return found && [found.ref.itemId, found.source]
  }
  upNext.add([device.ref('lamp-1'), device.ref('weir'), device.ref('bells')])
  progress.markFinished(device.ref('weir'), 480)
  expect(await next()).toEqual(['bells', 'queue'])
  expect(await until(upNext.sequelTo(device.ref('lamp-1')))).toMatchObject({ ref: { itemId: 'lamp-2' } })
  upNext.remove(device.ref('bells'))
  expect(await next()).toEqual(['lamp-2', 'sequel'])
  progress.markFinished(device.ref('lamp-2'), 30)
  expect(await next()).toBeNull()
})

test.each([
  ['not begun', undefined, ['ahead', 'ahead', 'ahead']],
  ['in the middle', { positionSec: 15, finishedAtMs: null }, ['heard', 'current', 'ahead']],
  ['finished', { positionSec: 0, finishedAtMs: 1 }, ['heard', 'heard', 'heard']],
])('the chapters of a book that is %s', (_, progress, states) => {
  const chapters = [0, 10, 20].map((startSec) => ({ title: '', startSec, endSec: startSec + 10 }))
  expect(chapters.map((_, index) => chapterState(index, chapterReached(chapters, progress)))).toEqual(states)
})

test.each([
  ['a short list is whole', 8, 6, [0, 8]],
  ['a book that is not begun shows its start', 40, -1, [0, 5]],
  ['a book under way shows the current chapter', 40, 27, [25, 30]],
  ['a tap on another of those moves none', 40, 29, [25, 30]],
  ['a finished book shows its start', 40, 40, [0, 5]],
])('of many chapters, %s', (_, count, currentIndex, [fromIndex, toIndex]) => {
  expect(chapterExcerpt(count, currentIndex)).toEqual({ fromIndex, toIndex })
})
