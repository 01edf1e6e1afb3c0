import { expect, test } from 'vitest'
import { driving, nameOf } from './car-setup'

async function watch({ world, device }) {
  const seen = { lists: null, count: 0 }
  const stop = device.core.car.watchLists((lists) => Object.assign(seen, { lists, count: seen.count + 1 }))
  await world.wait(2)
  return { seen, stop, names: (list) => seen.lists[list].map(({ ref }) => nameOf(ref)) }
}

test('the lists span books and podcasts, and follow the listener until the car has gone', async () => {
  const car = await driving()
  const { world, device } = car
  await car.hear('dune')
  await car.hear('notes', 'e1')
  await car.download('hobbit')
  await car.download('mill')
  device.core.upNext.add([device.ref('thief'), device.ref('notes', 'e2')])
  const { seen, names, stop } = await watch(car)

  expect(names('continue')).toEqual(['e1', 'dune'])
  expect(seen.lists.continue[1]).toMatchObject({ title: 'Dune', byline: 'Frank Herbert', isBegun: true })
  expect(seen.lists.continue[1].leftSec).toBeCloseTo(497, -1)
  expect(names('upNext')).toEqual(['thief', 'e2'])
  expect(names('downloads')).toEqual(['mill', 'hobbit'])
  expect(names('books').slice(0, 3)).toEqual(['mill', 'thief', 'lays'])
  expect(names('episodes')).toEqual(['e3', 'e2', 'e1'])

  device.core.progress.markFinished(device.ref('dune'), 600)
  device.core.progress.markFinished(device.ref('mill'), 600)
  await world.wait(1)
  expect([names('continue'), names('downloads')]).toEqual([['e1'], ['hobbit', 'mill']])

  stop()
  const { count } = seen
  await car.hear('thief')
  expect(seen.count).toBe(count)
})

test('started offline, they hold what is downloaded, and fill up when the server is back', async () => {
  const car = await driving()
  await car.download('hobbit')
  await car.download('notes', 'e1')
  for (const itemId of ['hobbit', 'dune']) await car.hear(itemId)
  await car.restartOffline()
  const { seen, names } = await watch(car)
  expect(['continue', 'downloads', 'books'].map(names)).toEqual([['hobbit'], ['e1', 'hobbit'], ['hobbit']])

  expect(await car.obey({ name: 'play-id', id: seen.lists.downloads[0].id })).toBe('playing')
  expect([car.loaded(), car.device.audio.now().phase]).toEqual(['e1', 'playing'])

  car.device.setConnection('unmetered')
  await car.world.wait(3)
  expect(names('continue')).toEqual(['e1', 'dune', 'hobbit'])
})

test('removing the server empties them, and an id that the car has kept is refused', async () => {
  const car = await driving()
  const { seen } = await watch(car)
  const [{ id }] = seen.lists.books
  await car.world.until(car.device.core.accounts.remove(car.device.ref('').accountId))
  await car.world.wait(1)
  expect(Object.values(seen.lists).flat()).toEqual([])
  expect(await car.obey({ name: 'play-id', id })).toBe('signed-out')
})

test('an id that is no longer good says why, and leaves the book playing', async () => {
  const car = await driving()
  await car.download('hobbit')
  const { seen } = await watch(car)
  const idOf = (title) => seen.lists.books.find((entry) => entry.title === title).id
  const [dune, thief] = [idOf('Dune'), idOf('The Book Thief')]
  await car.obey({ name: 'play-id', id: idOf('The Hobbit') })
  car.world.control.removeItem('thief')

  for (const id of ['', 'null', '{"itemId":1}', dune.replace('"accountId":"', '$&x'), thief])
    expect(await car.obey({ name: 'play-id', id })).toBe('not-found')
  car.device.setConnection('none')
  expect(await car.obey({ name: 'play-id', id: dune })).toBe('not-downloaded')
  expect([car.loaded(), car.device.audio.now().phase]).toEqual(['hobbit', 'playing'])
})

test("another device's newer place is followed without a question, even with the app on screen", async () => {
  const car = await driving()
  const { world, device } = car
  await car.hear('dune')
  world.control.setProgress('dune', { currentTime: 400, lastUpdate: world.time.nowMs() + 1000 })
  await world.wait(2)
  await world.until(device.core.sync.refresh(device.ref('').accountId))
  const { seen } = await watch(car)
  expect(device.core.progress.rows.all()[0].conflict).toMatchObject({ newer: 'there' })

  expect(await car.obey({ name: 'play-id', id: seen.lists.continue[0].id })).toBe('playing')
  expect(device.core.player.question.get()).toBeNull()
  expect(device.core.player.positionSec.get()).toBeCloseTo(400, -1)
})
