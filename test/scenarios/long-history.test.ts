import { expect, onTestFinished, test, vi } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { createListener } from '../fakes/listener'

const FINISHED_COUNT = 300

/** One book is heard and finished, and its rows are then saved under many other ids. */
async function afterYears() {
  const listener = await createListener()
  const { device, play, wait, player } = listener
  await play('bells', 95)
  await play('weir', 20)
  player.pause()
  await wait(60)
  const rows = [...device.disk.rows].filter(([key]) => /^(progress|history|file-memory):.*bells/.test(key))
  expect(rows).toHaveLength(3)
  for (let index = 0; index < FINISHED_COUNT; index++) {
    for (const row of rows) device.disk.rows.set(...row.map((text) => text.replace('bells', `old-${index}`)))
  }
  return listener
}

test('Home is there before any row of an old book has been parsed', async () => {
  const { device, wait } = await afterYears()
  device.setConnection('none')
  const parse = vi.spyOn(JSON, 'parse')
  onTestFinished(() => parse.mockRestore())
  await device.restart()
  await wait(0.4)
  expect(device.core.home.shelves.get().continueListening).toMatchObject([{ id: 'weir' }])
  expect(parse.mock.calls.length).toBeLessThan(FINISHED_COUNT / 3)
})

test('an unsent row among them is sent, and a damaged one that nothing needs is still reported', async () => {
  const { device, control, wait } = await afterYears()
  device.setConnection('none')
  device.core.progress.markFinished(device.ref('long'), 14_400)
  await wait(1)
  const key = `history:${keyOf(device.ref('old-7'))}`
  device.disk.rows.set(key, '{"entries":7}')
  device.setConnection('unmetered')
  await device.restart()
  await wait(4)
  expect(control.progress('long').isFinished).toBe(true)
  expect(device.core.storage.damage.get()).toBe('partly-lost')
  expect([device.disk.rows.has(key), device.disk.rows.has(`damaged:${key}`)]).toEqual([false, true])
})
