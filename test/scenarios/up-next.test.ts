import { expect, test } from 'vitest'
import { createListener } from '../fakes/listener'

const queued = (device) => device.core.upNext.entries.get().map(({ ref }) => ref.episodeId ?? ref.itemId)

test('the queue holds each item once, can be reordered, and survives a restart', async () => {
  const { device, wait } = await createListener()
  const { upNext } = device.core
  upNext.add([device.ref('weir'), device.ref('bells'), device.ref('notes', 'e1'), device.ref('weir')])
  upNext.playNext([device.ref('long'), device.ref('notes', 'e1')])
  upNext.move(device.ref('long'), 2)
  upNext.remove(device.ref('bells'))
  await wait(1)
  await device.restart()
  expect(queued(device)).toEqual(['e1', 'weir', 'long'])
})

test('with timers frozen it moves on at the true end: the queue first, then the series', async () => {
  const { device, play, wait, loadedId, heard } = await createListener()
  device.core.settings.change({ autoplayNext: true })
  device.core.upNext.add([device.ref('notes', 'e1'), device.ref('lamp-1')])
  await play('weir', 1, { fromSec: 470 })
  device.setLocked(true)
  const loaded = []
  for (const seconds of [8, 15, 30, 30]) {
    await wait(seconds)
    loaded.push([loadedId(), heard().phase])
  }
  expect(loaded).toEqual(['weir', 'e1', 'lamp-1', 'lamp-2'].map((id) => [id, 'playing']))
  expect(queued(device)).toEqual([])
})

test('with the switch off, a series does not go on', async () => {
  const { play, loadedId, phase } = await createListener()
  await play('lamp-1', 35)
  expect([loadedId(), phase()]).toEqual(['lamp-1', 'paused'])
})

test.each([
  ['oldest', 'e1', 'e3'],
  ['newest', 'e3', 'e1'],
])('a show in %s-first order goes from %s to %s, past a played episode', async (order, from, to) => {
  const { device, play, loadedId } = await createListener()
  device.core.settings.change({ autoplayNext: true })
  device.core.shows.change(device.ref('notes'), { order })
  device.core.progress.markFinished(device.ref('notes', 'e2'), 30)
  await play('notes', 35, { episodeId: from })
  expect(loadedId()).toBe(to)
})

test('offline, it moves on to the first download and leaves the rest queued', async () => {
  const { device, play, download, loadedId, heard } = await createListener()
  await download('lamp-1')
  await download('bells')
  device.core.upNext.add([device.ref('weir'), device.ref('bells')])
  device.setConnection('none')
  await play('lamp-1', 35)
  expect([loadedId(), heard().phase, queued(device)]).toEqual(['bells', 'playing', ['weir']])
})

test('an entry that cannot play does not block the one behind it', async () => {
  const { device, play, loadedId } = await createListener()
  device.core.upNext.add([device.ref('paper'), device.ref('bells')])
  await play('lamp-1', 35)
  expect(loadedId()).toBe('bells')
})
