import { expect, test } from 'vitest'
import { setUp } from './account-setup'

async function signedIn() {
  const context = await setUp()
  await context.signIn()
  await context.download()
  return context
}

test('many offline sessions reach a server that takes a second for each', async () => {
  const { world, device, link, listen, control, id } = await signedIn()
  device.setConnection('none')
  for (let day = 0; day < 12; day++) {
    await listen(10)
    world.time.skip(3_600_000)
  }
  link.intercept = (url, request) => {
    if (!url.pathname.endsWith('/local-all')) return
    return request
      .clone()
      .json()
      .then(async ({ sessions }) => {
        const reply = await world.server.fetch(request)
        await new Promise<void>((resolve) => device.clock.setTimer(sessions.length * 1000, resolve))
        return reply
      })
  }
  device.setConnection('unmetered')
  await world.wait(120)
  expect(control.requests.filter(({ path }) => path.endsWith('/local-all')).length).toBeLessThan(6)
  expect(device.core.sync.state(id()).get().waiting).toBe(0)
})

test('a failing list of all progress does not hold back what was heard', async () => {
  const { world, device, control, listen, serverSec, id } = await signedIn()
  control.fault({ kind: 'status', status: 500, route: /\/api\/me\/progress$/ })
  void device.core.sync.refresh(id())
  await listen(30)
  await world.wait(30)
  expect(serverSec()).toBeCloseTo(30, 0)
})

test('a listener that throws once does not end syncing', async () => {
  const { world, device, listen, serverSec, id } = await signedIn()
  let isFirst = true
  const stop = device.core.sync.state(id()).listen(() => {
    if (isFirst && !(isFirst = false)) throw new Error('A screen broke')
  })
  await world.wait(5)
  await world.until(device.core.sync.refresh(id()).catch(() => {}))
  stop()
  await listen(30)
  expect(serverSec()).toBeCloseTo(30, 0)
})

test('a server that asks for a minute of quiet gets it', async () => {
  const { world, link, listen, sent } = await signedIn()
  link.intercept = () => new Response('Slow down', { status: 429, headers: { 'retry-after': '60' } })
  await listen(5)
  sent.length = 0
  await world.wait(50)
  expect(sent.filter(({ url }) => url.pathname.includes('/me/')).length).toBe(0)
})

test('a book heard again after a mark made offline ends up at its new place, unfinished', async () => {
  const { world, device, listen, control } = await signedIn()
  await listen(30)
  device.setConnection('none')
  device.core.progress.markFinished(device.ref('b1'), 1200)
  await listen(20)
  device.setConnection('unmetered')
  await world.wait(10)
  expect(control.progress('b1').isFinished).toBe(false)
})

test('Play after a night on a dead link does not overwrite a newer place from elsewhere', async () => {
  const { world, device, listen, control, link, serverSec, run } = await signedIn()
  await listen(30)
  await world.wait(60)
  control.listen('b1', { toSec: 900, listenedSec: 870 })
  await world.wait(60)
  // The first request goes into a connection that died while the device slept.
  let isDead = true
  link.intercept = () => (isDead ? new Promise(() => {}) : undefined)
  await run(device.core.player.play(device.ref('b1')))
  await world.wait(13)
  isDead = false
  await world.wait(20)
  expect(serverSec()).toBe(900)
})
