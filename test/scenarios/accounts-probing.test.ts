import { expect, test } from 'vitest'
import { signedIn } from './account-setup'

/** A device whose server has been away for an hour, with nothing waiting. */
async function afterIdleHour(deviceOptions = {}) {
  const context = await signedIn({}, deviceOptions)
  const { world, control, sent, download, ask } = context
  await download()
  await world.wait(700)
  const bringBack = control.fault({ kind: 'refuse' })
  await ask()
  sent.length = 0
  await world.wait(3600)
  return { ...context, bringBack }
}

test.each(['desktop', 'android'])(
  'an idle %s asks an absent server under 30 times an hour',
  async (platform) => {
    const { world, sent, status, bringBack } = await afterIdleHour({ platform })
    expect(sent.splice(0).length).toBeLessThan(30)
    await world.wait(3600)
    expect(sent).toHaveLength(12)
    bringBack()
    await world.wait(300)
    expect(status()).toBe('online')
  },
)

test('listening done late in an outage goes up within seconds of its end, also after a restart', async () => {
  const { world, device, listen, serverSec, bringBack } = await afterIdleHour()
  await listen(30)
  await device.restart()
  await world.wait(1100)
  bringBack()
  await world.wait(6)
  expect(serverSec()).toBeCloseTo(30, 0)
})

test('a download added late in an outage starts within seconds of its end', async () => {
  const { world, device, download, isDownloaded, bringBack } = await afterIdleHour()
  await device.core.downloads.remove(device.ref('b1'))
  await download()
  await world.wait(1100)
  bringBack()
  await world.wait(7)
  expect(isDownloaded()).toBe(true)
})

test.each([
  ['an action', ({ connection }) => connection().probeIfAway()],
  ['another network', ({ device }) => device.setConnection('cellular')],
  [
    'a return to the app',
    ({ device }) => [false, true].forEach((is) => device.ports.device.inForeground.set(is)),
  ],
])('%s probes at once, and again soon', async (_, happen) => {
  const context = await afterIdleHour()
  const { world, sent, status, bringBack } = context
  sent.length = 0
  happen(context)
  await world.wait(0.1)
  expect(sent.map(({ url }) => url.pathname)).toContain('/status')
  bringBack()
  await world.wait(6)
  expect(status()).toBe('online')
})
