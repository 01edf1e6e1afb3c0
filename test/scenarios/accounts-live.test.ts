import { expect, test } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { setUp } from './account-setup'

async function connected(deviceOptions = {}) {
  const context = await setUp({}, { live: true, ...deviceOptions })
  await context.signIn()
  const { device } = context
  const hereSec = () => device.core.progress.rows.get(keyOf(device.ref('b1')))?.positionSec
  return { ...context, hereSec, sockets: context.world.sockets }
}

test('progress made elsewhere arrives within a second', async () => {
  const { world, control, hereSec } = await connected()
  control.listen('b1', { toSec: 300, listenedSec: 300 })
  await world.wait(1)
  expect(hereSec()).toBe(300)
})

test('a blocked socket is retried ever more slowly, and what it missed is caught up', async () => {
  const { world, control, sockets, calls, hereSec, ask } = await connected()
  const unblock = control.fault({ kind: 'block-sockets' })
  sockets.breakAll()
  control.listen('b1', { toSec: 300, listenedSec: 300 })
  await world.wait(130)
  expect(calls('/socket.io/').length).toBeLessThan(10)
  expect(await ask()).toBe('ok')
  unblock()
  await world.wait(60)
  expect([sockets.count(), hereSec()]).toEqual([1, 300])
})

test('where sockets stay blocked, changes arrive within five minutes', async () => {
  const { world, control, sockets, hereSec } = await connected()
  control.fault({ kind: 'block-sockets' })
  sockets.breakAll()
  await world.wait(5)
  control.listen('b1', { toSec: 300, listenedSec: 300 })
  await world.wait(300)
  expect(hereSec()).toBe(300)
})

test('a socket whose token is refused gets a new one', async () => {
  const { world, control, sockets, connection } = await connected()
  let connections = 0
  connection().onLive('connected', () => connections++)
  control.expireAccessTokens()
  sockets.breakAll()
  await world.wait(5)
  expect(connections).toBe(1)
})

test('a phone in the background keeps its socket only while it plays', async () => {
  const { world, device, sockets, run } = await connected()
  await run(device.core.player.play(device.ref('b1')))
  device.setLocked(true)
  await world.wait(5)
  expect(sockets.count()).toBe(1)
  device.audio.press({ name: 'pause' })
  await world.wait(1)
  expect(sockets.count()).toBe(0)
  device.setLocked(false)
  await world.wait(1)
  expect(sockets.count()).toBe(1)
})

test('a hidden desktop window keeps its socket, and only the active, signed-in account has one', async () => {
  const { world, device, sockets, signIn, accounts, id, run } = await connected({ platform: 'desktop' })
  await signIn({ username: 'admin' })
  device.ports.device.inForeground.set(false)
  await world.wait(1)
  expect(sockets.count()).toBe(1)
  await run(accounts().signOut(id()))
  expect(sockets.count()).toBe(0)
})
