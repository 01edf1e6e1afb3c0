import { expect, test } from 'vitest'
import { ACCOUNTS } from '../../demo-server/options'
import { ADDRESS, createWorld } from '../fakes/world'

async function withDamagedAccountRow() {
  const world = createWorld({ library: { books: [{ id: 'tide', title: 'Tide', durationSec: 600 }] } })
  const device = await world.device()
  const { accountId } = device.ref('tide')
  await world.until(device.core.player.play(device.ref('tide')))
  await world.wait(2)
  device.setConnection('none')
  await world.wait(3)
  device.core.player.pause()
  device.core.player.seek(300)
  await world.wait(1)
  device.kill()
  const key = `accounts:${accountId}`
  device.disk.rows.set(key, device.disk.rows.get(key).replace('"label"', '"lobel"'))
  device.setConnection('unmetered')
  await device.restart()
  const signIn = (user) => world.until(device.core.accounts.signIn({ address: ADDRESS, ...ACCOUNTS[user] }))
  return { world, device, accountId, signIn }
}

test('an unsent place whose account row was damaged reaches the server after signing in', async () => {
  const { world, device, signIn } = await withDamagedAccountRow()
  expect(device.core.storage.damage.get()).toBe('partly-lost')
  await signIn('listener')
  await world.wait(30)
  expect(world.control.progress('tide').currentTime).toBe(300)
})

test('another user does not inherit the rows of a damaged account', async () => {
  const { accountId, signIn } = await withDamagedAccountRow()
  const other = Object.keys(ACCOUNTS).find((user) => user !== 'listener')
  const result = await signIn(other)
  expect(result.outcome).toBe('signed-in')
  expect(result.accountId).not.toBe(accountId)
})
