import { expect, test } from 'vitest'
import { signInAsClient } from '../fakes/other-client'
import { setUp } from './restore-setup'

test.each([
  ['at once', 0],
  ['much later', 600],
])('an old session that makes the record anew replaces no newer place, seen %s', async (_, laterSec) => {
  const { world, control, phone, addDevice } = await setUp()
  const call = await signInAsClient(world.server)
  const backup = control.backup()
  await phone.listen('tide', 20)
  const [oldSession] = structuredClone(control.sessions())
  await phone.listen('tide', 100)
  const { positionSec } = phone.row('tide')

  let tablet
  await phone.whileAway(async () => {
    control.restoreBackup(backup)
    await call('POST', '/api/session/local-all', { sessions: [oldSession] })
    await world.wait(laterSec)
    tablet = await addDevice({ live: true })
    expect(tablet.row('tide').positionSec).toBe(oldSession.currentTime)
  })

  expect(control.progress('tide').currentTime).toBe(positionSec)
  expect([phone.row('tide').positionSec, tablet.row('tide').positionSec]).toEqual([positionSec, positionSec])
})
