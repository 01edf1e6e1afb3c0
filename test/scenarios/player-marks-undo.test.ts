import { expect, test } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { createListener } from '../fakes/listener'

async function setUp(options = {}) {
  const listener = await createListener(options)
  const { device } = listener
  return {
    ...listener,
    queued: () => device.core.upNext.entries.get().map(({ ref }) => ref.itemId),
    history: (itemId: string) =>
      device.core.progress.history
        .get(keyOf(device.ref(itemId)))
        .entries.map(({ kind, positionSec }) => [kind, Math.round(positionSec)]),
    async markAt(itemId: string, atSec: number) {
      await listener.play(itemId, 5, { fromSec: atSec - 5 })
      device.core.player.pause()
      await listener.wait(11)
      device.core.progress.markFinished(device.ref(itemId), 0)
      await listener.wait(1)
    },
  }
}

test('a skip after Mark finished starts from the kept place, and Undo brings the mark back', async () => {
  const { player, markAt, wait, row, history, control } = await setUp()
  await markAt('long', 1500)
  const { finishedAtMs } = row('long')
  player.skipBack()
  expect(row('long')).toMatchObject({ positionSec: 1485, finishedAtMs: null })
  expect(history('long')[0]).toEqual(['reopened', 1500])

  player.undoJump()
  await wait(2)
  expect(row('long')).toMatchObject({ positionSec: 1500, finishedAtMs })
  expect(control.progress('long')).toMatchObject({ currentTime: 1500, isFinished: true })
})

test('Undo after a chapter of a marked book restores the mark, the place, the queue and the silence', async () => {
  const { device, player, markAt, play, wait, row, queued, phase, loadedId } = await setUp()
  await markAt('weir', 180)
  device.core.upNext.add(['bells', 'weir', 'long'].map((id) => device.ref(id)))
  const { finishedAtMs } = row('weir')
  await play('weir', 3, { fromSec: 200 })
  player.undoJump()
  await wait(30)
  expect([loadedId(), phase(), player.positionSec.get()]).toEqual(['weir', 'paused', 180])
  expect([row('weir').positionSec, row('weir').finishedAtMs, queued()]).toEqual([
    180,
    finishedAtMs,
    ['bells', 'weir', 'long'],
  ])
})

test('Undo after a chapter of another book goes back to what was playing', async () => {
  const { player, play, wait, row, heard, loadedId } = await setUp()
  await play('long', 20)
  await play('weir', 3, { fromSec: 200 })
  player.undoJump()
  await wait(2)
  expect([loadedId(), heard().phase, heard().positionSec]).toEqual(['long', 'playing', expect.closeTo(22, 0)])
  expect(row('weir').positionSec).toBe(0)
})

test('Undo of a jump to the end takes back the finish and what the queue has started', async () => {
  const { device, player, play, wait, row, queued, heard, loadedId, control } = await setUp()
  device.core.upNext.add([device.ref('bells')])
  await play('weir', 20)
  player.seek(480)
  await wait(4)
  expect(loadedId()).toBe('bells')
  player.undoJump()
  await wait(2)
  expect([loadedId(), heard().positionSec, queued()]).toEqual(['weir', expect.closeTo(22, 0), ['bells']])
  expect([control.progress('weir').isFinished, row('bells').positionSec]).toEqual([false, 0])
})

test('History lists a move once, and tells the true end from a mark', async () => {
  const { device, player, play, wait, history } = await setUp()
  await play('weir', 20)
  player.pause()
  player.seek(475)
  await play('weir', 10)
  device.core.progress.markFinished(device.ref('bells'), 90)
  await wait(1)
  expect([history('weir'), history('bells')]).toEqual([
    [
      ['ended', 480],
      ['jumped', 20],
    ],
    [['finished', 0]],
  ])
})

test('a book in its credits can still be marked finished for the server', async () => {
  const { device, player, play, wait, control } = await setUp()
  await play('long', 2, { fromSec: 14_300 })
  player.pause()
  device.core.progress.markFinished(device.ref('long'), 14_400)
  await wait(2)
  expect(control.progress('long')).toMatchObject({ isFinished: true, currentTime: 14_302 })
})

test('past a library’s threshold, a second device plays from the place and not from the start', async () => {
  const world = await setUp({ server: { finishRule: { markAsFinishedPercentComplete: 90 } } })
  await world.play('weir', 10, { fromSec: 427 })
  world.player.pause()
  await world.wait(2)
  expect(world.control.progress('weir').isFinished).toBe(true)

  const second = await world.freshDevice()
  await world.signIn(second)
  await world.until(second.core.player.play(second.ref('weir')))
  await world.wait(3)
  expect(second.audio.now().positionSec).toBeCloseTo(440, 0)
})

test.each(['the loaded', 'another'])(
  'offline, a bookmark of %s book that is not downloaded is refused',
  async (which) => {
    const { device, player, play, wait, row, heard } = await setUp()
    await play('weir', 10)
    if (which === 'another') await play('bells', 1)
    player.pause()
    device.setConnection('none')
    await play('weir', 5, { fromSec: 300 })
    expect(player.failure.get().cause.kind).toBe('not-downloaded')
    device.setConnection('unmetered')
    await wait(30)
    expect([heard().phase, row('weir').positionSec]).toEqual(['paused', 10])
  },
)

test.each(['here', 'elsewhere'])('a queued book that was finished %s since is passed over', async (where) => {
  const { device, play, queued, loadedId, control } = await setUp()
  device.core.upNext.add([device.ref('bells'), device.ref('weir')])
  await play('lamp-1', 5)
  if (where === 'here') device.core.progress.markFinished(device.ref('bells'), 90)
  else control.setProgress('bells', { isFinished: true, currentTime: 90, duration: 90 })
  await play('lamp-1', 45)
  expect([loadedId(), queued(), control.progress('bells').isFinished]).toEqual(['weir', [], true])
  expect(device.core.upNext.passedOver.get()).toMatchObject([{ title: 'Bells', reason: 'finished' }])
})

test('a finished book that is queued on purpose is played again', async () => {
  const { device, play, loadedId, heard } = await setUp()
  device.core.progress.markFinished(device.ref('bells'), 90)
  device.core.upNext.add([device.ref('bells')])
  await play('lamp-1', 35)
  expect([loadedId(), heard().phase]).toEqual(['bells', 'playing'])
})

test('a queued book that the server has deleted is named and passed over', async () => {
  const { device, play, queued, loadedId, heard, control } = await setUp()
  await play('bells', 1)
  await play('lamp-1', 1)
  device.core.upNext.add([device.ref('bells'), device.ref('weir')])
  control.removeItem('bells')
  const loadedTitles = new Set()
  device.core.player.state.listen(({ playable }) => loadedTitles.add(playable.title))
  await play('lamp-1', 35)
  expect([...loadedTitles]).toEqual(['First Lamp', 'Weir'])
  expect([loadedId(), heard().phase, queued()]).toEqual(['weir', 'playing', []])
  expect(device.core.upNext.passedOver.get()).toMatchObject([{ title: 'Bells', reason: 'gone' }])
})

test('going back after sleeping into the next book names the first, and restores its mark and the queue', async () => {
  const { device, play, wait, until, row, queued, heard, loadedId, control } = await setUp()
  device.core.upNext.add(['lamp-1', 'weir', 'long'].map((id) => device.ref(id)))
  await play('bells', 60)
  device.core.sleep.startMinutes(2)
  await wait(130)
  await device.restart()
  expect([loadedId(), device.core.sleep.wayBack.get()]).toMatchObject([
    'weir',
    { title: 'Bells', positionSec: 60 },
  ])

  await until(device.core.sleep.goBack())
  await wait(2.5)
  expect([loadedId(), heard().positionSec, queued()]).toEqual([
    'bells',
    expect.closeTo(63, 0),
    ['lamp-1', 'weir', 'long'],
  ])
  expect(['bells', 'lamp-1'].map((id) => control.progress(id).isFinished)).toEqual([false, false])
  expect([row('lamp-1').positionSec, row('weir').positionSec]).toEqual([0, 0])
})

test('Undo after the end leaves in the queue what was passed over', async () => {
  const { device, player, play, wait, queued, loadedId } = await setUp()
  device.core.upNext.add([device.ref('bells'), device.ref('long')])
  device.core.progress.markFinished(device.ref('bells'), 90)
  await play('weir', 2)
  player.seek(478)
  await wait(5)
  expect(loadedId()).toBe('long')
  player.undoJump()
  await wait(20)
  expect([loadedId(), queued()]).toEqual(['weir', ['bells', 'long']])
})

test('Undo of a jump in the first instant of a finished book puts the mark back at its place', async () => {
  const { device, player, play, wait, row } = await createListener()
  await play('weir', 2, { fromSec: 300 })
  device.core.progress.markFinished(device.ref('weir'), 480)
  await wait(1)
  const { positionSec, finishedAtMs } = row('weir')
  await play('weir', 0.2)
  player.seek(200)
  player.undoJump()
  expect(row('weir')).toMatchObject({ positionSec, finishedAtMs })
})
