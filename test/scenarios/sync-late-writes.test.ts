import { expect, test } from 'vitest'
import { createListener } from '../fakes/listener'
import { signInAsClient } from '../fakes/other-client'
import { setUp } from './restore-setup'

/** Gives a function that repeats the latest request to a route, as a proxy that had held it back would. */
async function holdLatest({ server, control }, route: string) {
  const call = await signInAsClient(server)
  const { method, path, body } = control.requests.findLast((request) => request.path.endsWith(route))
  return () => call(method, path, body)
}

test.each([
  ['at once', 0],
  ['much later', 600],
])('an old session that makes the record anew replaces no newer place, seen %s', async (_, laterSec) => {
  const { world, control, phone, addDevice } = await setUp()
  const backup = control.backup()
  await phone.listen('tide', 20)
  const releaseSession = await holdLatest(world, '/local-all')
  await phone.listen('tide', 10)

  let tablet
  await phone.whileAway(async () => {
    control.restoreBackup(backup)
    await releaseSession()
    await world.wait(laterSec)
    tablet = await addDevice({ live: true })
    expect(tablet.row('tide').positionSec).toBe(20)
  })

  expect(control.progress('tide').currentTime).toBe(30)
  expect([phone.row('tide').positionSec, tablet.row('tide').positionSec]).toEqual([30, 30])
})

test('an older write of its own is repaired by a device that has seen the record go', async () => {
  const { world, control, phone } = await setUp()
  const backup = control.backup()
  await phone.listen('tide', 1)
  const releaseFirstWrite = await holdLatest(world, '/batch/update')
  await phone.listen('tide', 1)
  phone.core.progress.markFinished(phone.ref('moor'), 400)
  await world.wait(1)

  await phone.whileAway(() => control.restoreBackup(backup))
  expect(phone.question()).not.toBeNull()
  await phone.whileAway(releaseFirstWrite)

  expect(control.progress('tide').currentTime).toBe(2)
})

test('a late session from the last seconds of a book finishes it on no device', async () => {
  const world = await createListener()
  await world.play('bells', 2)
  const releaseFirstWrite = await holdLatest(world, '/batch/update')
  world.player.seek(89)
  world.player.pause()
  await world.wait(1)
  const releaseSession = await holdLatest(world, '/local-all')
  world.device.setConnection('none')

  await releaseFirstWrite()
  await releaseSession()
  const tablet = await world.otherDevice()
  await world.wait(5)

  expect(tablet.core.progress.rows.all()).toMatchObject([{ positionSec: 87, finishedAtMs: null }])
})
