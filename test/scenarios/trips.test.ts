import { expect, test } from 'vitest'
import { readHours } from '@/core/trips/proposal'
import { createWorld } from '../fakes/world'

const inSeries = (id: string, sequence: string) => ({
  id,
  title: id,
  files: [300, 300],
  series: [{ name: 'Lights', sequence }],
})
const library = {
  books: [
    inSeries('one', '1'),
    inSeries('two', '2'),
    inSeries('three', '3'),
    { id: 'queued', title: 'queued', durationSec: 1200 },
    { id: 'wanted', title: 'wanted', durationSec: 900 },
    { id: 'streams', title: 'streams', codec: 'wma' },
    { id: 'deleted', title: 'deleted' },
  ],
  shows: [{ id: 'show', title: 'Show', episodes: [{ id: 'e1', title: 'e1', durationSec: 60 }] }],
}

async function setUp() {
  const world = createWorld({ library })
  world.control.listen('one', { toSec: 200, listenedSec: 200 })
  const device = await world.device()
  await world.wait(5)
  const { accountId } = device.ref('one')
  device.core.upNext.add(['queued', 'streams', 'deleted', 'two'].map((id) => device.ref(id)))
  world.control.removeItem('deleted')
  const plan = (sec: number) => world.until(device.core.trips.plan(accountId, sec / 3600))
  return { world, device, accountId, plan }
}
const titlesOf = (candidates) => candidates.map(({ title }) => title)

test('the current book, the queue, its series and new episodes fill the time, at the listener’s speed', async () => {
  const { device, plan } = await setUp()
  const { candidates, proposed } = await plan(1500)
  expect(candidates.map(({ title, reason, listenSec }) => [title, reason, Math.round(listenSec)])).toEqual([
    ['one', 'current', 400],
    ['queued', 'queue', 1200],
    ['two', 'queue', 600],
    ['three', 'series', 600],
    ['e1', 'episode', 60],
  ])
  expect(titlesOf(proposed)).toEqual(['one', 'queued'])

  device.core.settings.change({ defaultSpeed: 2 })
  expect(titlesOf((await plan(1500)).proposed)).toEqual(['one', 'queued', 'two', 'three', 'e1'])
})

test('Want to listen fills the hours that are left', async () => {
  const { device, accountId, plan } = await setUp()
  const { libraryId } = device.core.items.summary(device.ref('wanted'))
  for (const itemId of ['wanted', 'three']) {
    const entry = { itemId, episodeId: null, title: itemId, byline: '', durationSec: 0, coverVersion: null }
    device.core.wantToListen.add({ accountId, libraryId }, entry, 'Want to listen')
  }
  expect(titlesOf((await plan(3600)).proposed)).toEqual(['one', 'queued', 'two', 'three', 'e1', 'wanted'])
})

test('what does not fit in the free space is passed over', async () => {
  const { device, plan } = await setUp()
  const [one, , two] = (await plan(1000)).candidates
  device.files.volume.capacityBytes = 50e6 + one.missingBytes + two.missingBytes
  expect(titlesOf((await plan(1500)).proposed)).toEqual(['one', 'two'])
})

test('a trip is ready only while every file is on the disk, also after a restart', async () => {
  const { world, device, accountId } = await setUp()
  const states = []
  device.core.trips.current.listen((trip) => trip.state !== states.at(-1) && states.push(trip.state))
  device.core.trips.pack(accountId, [device.ref('one'), device.ref('show', 'e1')])
  await world.wait(5)
  expect(states).toEqual(['packing', 'checking', 'ready'])

  const { finished } = device.files.volume
  finished.delete([...finished.keys()].find((path) => path.endsWith('.mp3')))
  device.core.trips.pack(accountId, [device.ref('one'), device.ref('show', 'e1')])
  await world.wait(1)
  expect(states.slice(3)).toEqual(['checking', 'stuck'])

  device.core.trips.pack(accountId, [device.ref('one'), device.ref('show', 'e1')])
  await world.wait(5)
  device.setConnection('none')
  await device.restart()
  await world.wait(1)
  expect(device.core.trips.current.get().state).toBe('ready')
})

test('hours are read as people type them', () => {
  expect(['8', ' 1,5 ', '11.5 h', '12 Std.', '.5'].map(readHours)).toEqual([8, 1.5, 11.5, 12, 0.5])
  expect(['', '0', '-3', '999', 'soon', '1:30', '1e2'].map(readHours)).toEqual(Array(7).fill(null))
})
