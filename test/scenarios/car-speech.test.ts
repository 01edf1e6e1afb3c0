import { expect, test } from 'vitest'
import { driving } from './car-setup'

test('words are understood as they are spoken', async () => {
  const { say, device } = await driving()
  const meant = {
    'play the hobbit by tolkien': 'hobbit',
    'The Hobbit': 'hobbit',
    'Listen to the audiobook Hobbit on Audiobook Client, please': 'hobbit',
    'a guide to the hobbit': 'guide',
    'the hobit': 'hobbit',
    'lord of the rings': 'fellowship',
    'play lord of the rings by J.R.R. Tolkien': 'fellowship',
    'lord of the rings book two': 'towers',
    'the 2 towers': 'towers',
    'frank herbert': 'dune',
    'play something by herbert': 'dune',
    'children of dune': 'children',
    'play it as it lays': 'lays',
    'play play it as it lays': 'lays',
    'play the book thief': 'thief',
    'Spiele die Mühle von Jörg Weiß ab': 'mill',
    'rufus beck': 'mill',
    'the latest episode of field notes': 'e3',
    'play the latest episode': 'e3',
    herons: 'e2',
    'paper only': 'not-found',
    'war and peace': 'not-found',
    [`${'x'.repeat(5000)} (`]: 'not-found',
  }
  const heard = {}
  for (const words of Object.keys(meant)) {
    heard[words] = await say(words)
    device.core.player.close()
  }
  expect(heard).toEqual(meant)
})

test('a series, an author or a show goes on where the listener is', async () => {
  const { say, hear, device } = await driving()
  device.core.progress.markFinished(device.ref('dune'), 600)
  await hear('towers')
  await hear('notes', 'e2')
  expect(await say('the dune series')).toBe('children')
  expect(await say('dune')).toBe('dune')
  expect(await say('tolkien')).toBe('towers')
  expect(device.core.player.positionSec.get()).toBeGreaterThan(90)
  expect(await say('field notes')).toBe('e2')
})

test('no name plays the last book, else the one in progress, else Up Next', async () => {
  const { say, obey, hear, loaded, device } = await driving()
  device.core.upNext.add([device.ref('thief')])
  expect([await obey({ name: 'play' }), loaded()]).toEqual(['playing', 'thief'])
  await hear('dune')
  expect(await say('')).toBe('dune')
  await say('the hobbit')
  for (const words of ['  ', 'play', 'resume my audiobook', 'Spiele mein Hörbuch weiter']) {
    device.core.player.pause()
    expect([await say(words), device.audio.now().phase]).toEqual(['hobbit', 'playing'])
  }
})

test('started offline and locked, it finds downloads, and plays no other book in place of a named one', async () => {
  const { say, download, hear, restartOffline, device } = await driving()
  await download('towers')
  await download('notes', 'e2')
  await hear('dune')
  await restartOffline()
  device.setLocked(true)
  expect(await say('the hobbit')).toBe('not-downloaded')
  expect(await say('lord of the rings')).toBe('not-downloaded')
  expect(await say('lord of the rings by tolkien')).toBe('not-downloaded')
  expect(await say('tolkien')).toBe('towers')
  expect(await say('field notes')).toBe('e2')
})

test('a download is found after the system has cleared the cache', async () => {
  const { say, download, restartOffline, device } = await driving()
  await download('hobbit')
  await restartOffline()
  device.disk.cache.clear()
  await device.restart()
  expect(await say('play the hobbit by tolkien')).toBe('hobbit')
})

test('when a server at home answers nothing, a download plays in place of the last book', async () => {
  const { say, download, hear, device, silenceServer } = await driving()
  await download('towers')
  await hear('dune')
  silenceServer()
  expect([await say(''), device.audio.now().phase]).toEqual(['towers', 'playing'])
})

test('with nothing downloaded and no signal, it says that there is nothing to play', async () => {
  const { say, restartOffline } = await driving()
  await restartOffline()
  expect(await say('')).toBe('nothing-to-play')
})

test('a later request or a pause overtakes a search that is still running', async () => {
  const { world, device, loaded } = await driving()
  const ask = (words) => device.core.car.obey({ name: 'play-spoken', words })
  expect(await world.until(Promise.all([ask('field notes'), ask('dune')]))).toEqual([null, 'playing'])
  await world.until(Promise.all([ask('the hobbit'), device.core.car.obey({ name: 'pause' })]))
  await world.wait(1)
  expect([loaded(), device.audio.now().phase]).toEqual(['dune', 'paused'])
})
