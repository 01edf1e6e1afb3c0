import { describe, expect, test } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { createListener } from '../fakes/listener'
import { signInAsClient } from '../fakes/other-client'

/** A phone that has played "Long" from 1000 s for a while, and a laptop on the same account. */
async function twoDevices({ live = true, laptopLive = live, playedSec = 40 } = {}) {
  const world = await createListener({ live })
  const link = async (request, send) => {
    await new Promise((done) => world.time.setTimer(40, done))
    return send(request)
  }
  const phone = world.device
  const laptop = await world.freshDevice({ platform: 'desktop', live: laptopLive, skewMs: 90_000, link })
  await world.signIn(laptop)
  phone.core.settings.change({ deviceName: 'Phone' })
  laptop.core.settings.change({ deviceName: 'Laptop' })
  await world.wait(2)
  await world.play('long', playedSec, { fromSec: 1000 })
  return { ...world, phone, laptop }
}

const press = (device, itemId = 'long', options?) => void device.core.player.play(device.ref(itemId), options)
const phaseOf = (device) => device.core.player.state.get().phase
const placeOf = (device) => device.audio.now().positionSec
const rowOf = (device) => device.core.progress.rows.get(keyOf(device.ref('long')))
const historyOf = (device) => device.core.progress.history.get(keyOf(device.ref('long')))?.entries ?? []
const shownOn = (device) =>
  device.core.progress.handOff.playingElsewhere.get().map((other) => other.deviceName)
const countedSec = async ({ control }) => control.sessions().reduce((sum, one) => sum + one.timeListening, 0)

/** Where each starts to sound and stops, by watching both. */
async function watchHandOver({ wait }, from, to, seconds = 3) {
  const seen = { stoppedAtSec: NaN, startedAtSec: NaN, pausedAfterSec: NaN }
  for (let sec = 0.05; sec <= seconds; sec += 0.05) {
    await wait(0.05)
    if (Number.isNaN(seen.pausedAfterSec) && phaseOf(from) === 'paused')
      Object.assign(seen, { pausedAfterSec: sec, stoppedAtSec: placeOf(from) })
    if (Number.isNaN(seen.startedAtSec) && to.audio.now().phase === 'playing') seen.startedAtSec = placeOf(to)
  }
  return seen
}

describe('the latest Play wins', () => {
  test.each([1, 3])(
    'at %d× the first device pauses, and the second goes on from that very place',
    async (speed) => {
      const world = await twoDevices()
      const { phone, laptop, wait } = world
      phone.core.player.setSpeed(speed)
      await wait(17)
      expect([shownOn(laptop), shownOn(phone)]).toEqual([['Phone'], []])

      press(laptop)
      const { pausedAfterSec, stoppedAtSec, startedAtSec } = await watchHandOver(world, phone, laptop)
      expect(pausedAfterSec).toBeLessThan(1)
      expect(startedAtSec).toBeCloseTo(stoppedAtSec, 0)
      await wait(60)
      expect([phaseOf(phone), phaseOf(laptop)]).toEqual(['paused', 'playing'])
      expect([shownOn(laptop), shownOn(phone)]).toEqual([[], ['Laptop']])
      expect([phone, laptop].map((device) => device.core.player.question.get())).toEqual([null, null])
      expect([rowOf(phone).conflict.here, rowOf(laptop).conflict]).toEqual([null, null])
    },
  )

  test('one tap takes it back, as often as the listener likes, and each second is counted once', async () => {
    const world = await twoDevices()
    const { phone, laptop, wait } = world
    for (const [from, to] of [
      [phone, laptop],
      [laptop, phone],
      [phone, laptop],
      [laptop, phone],
    ]) {
      press(to)
      const { stoppedAtSec, startedAtSec } = await watchHandOver(world, from, to)
      expect(startedAtSec).toBeCloseTo(stoppedAtSec, 0)
      await wait(9)
    }
    phone.core.player.pause()
    await wait(5)
    expect(world.control.sessions()).toHaveLength(5)
    const heardSec = placeOf(phone) - 1000
    expect(await countedSec(world)).toBeLessThanOrEqual(heardSec + 0.5)
    expect(await countedSec(world)).toBeGreaterThan(heardSec - 0.5)
    expect(shownOn(laptop)).toEqual([])
  })

  test('a device that has handed over is not asked later, and one with an older place of its own is', async () => {
    const { phone, laptop, wait } = await twoDevices()
    press(laptop)
    await wait(100)
    laptop.core.player.pause()
    await wait(300)
    press(phone)
    await wait(100)
    expect([phaseOf(phone), phone.core.player.question.get()]).toEqual(['playing', null])
    phone.core.player.pause()
    await wait(1)
    press(laptop)
    await wait(1)
    expect(laptop.core.player.question.get()?.title).toBe('Long')
    expect(rowOf(laptop).conflict.there.deviceName).toBe('Phone')
  })

  test('Play on a chapter stops the other device, and starts at the chapter', async () => {
    const { phone, laptop, wait } = await twoDevices()
    press(laptop, 'long', { fromSec: 5000 })
    await wait(20)
    expect([phaseOf(phone), placeOf(laptop)]).toEqual(['paused', expect.closeTo(5019, -1)])
    expect(historyOf(phone)).toContainEqual(
      expect.objectContaining({ positionSec: expect.closeTo(1040, -1) }),
    )
  })

  test('Play tapped again while it takes over still starts at the live place', async () => {
    const world = await twoDevices({ playedSec: 28 })
    const { phone, laptop } = world
    world.delay('/api/session', 600)
    press(laptop)
    await world.wait(0.1)
    press(laptop)
    const { stoppedAtSec, startedAtSec } = await watchHandOver(world, phone, laptop)
    expect(startedAtSec).toBeCloseTo(stoppedAtSec, 0)
    expect([phaseOf(phone), phaseOf(laptop)]).toEqual(['paused', 'playing'])
  })

  test('Play on both at the same moment leaves exactly one playing', async () => {
    const { phone, laptop, wait } = await twoDevices()
    phone.core.player.pause()
    await wait(2)
    press(phone)
    press(laptop)
    await wait(5)
    expect([phaseOf(phone), phaseOf(laptop)].sort()).toEqual(['paused', 'playing'])
  })

  test('a headset button on a locked phone that knew nothing takes over at the live place', async () => {
    const { phone, laptop, wait } = await twoDevices()
    phone.core.player.pause()
    await wait(1)
    phone.setLocked(true)
    press(laptop)
    await wait(130)
    phone.audio.press({ name: 'play' })
    await wait(4)
    expect([phaseOf(laptop), phaseOf(phone)]).toEqual(['paused', 'playing'])
    expect(placeOf(phone) - placeOf(laptop)).toBeGreaterThan(0)
    expect(placeOf(phone) - placeOf(laptop)).toBeLessThan(4)
  })

  test('sound that the system starts by itself takes over at the live place too', async () => {
    const { phone, laptop, wait } = await twoDevices()
    press(laptop)
    await wait(27)
    phone.audio.resumeBySystem()
    await wait(3)
    expect([phaseOf(laptop), phaseOf(phone)]).toEqual(['paused', 'playing'])
    expect(placeOf(phone) - placeOf(laptop)).toBeCloseTo(2, -0.5)
  })

  test('different items play side by side', async () => {
    const { phone, laptop, wait } = await twoDevices()
    press(laptop, 'weir')
    await wait(60)
    expect([phaseOf(phone), phaseOf(laptop)]).toEqual(['playing', 'playing'])
    expect([shownOn(phone), shownOn(laptop)]).toEqual([['Laptop'], ['Phone']])
  })

  test('without sockets it settles at the next sync, skips nothing, and counts the overlap once', async () => {
    const world = await twoDevices({ live: false })
    const { phone, laptop, wait } = world
    const leftAtSec = placeOf(phone)
    press(laptop)
    await wait(1)
    expect(placeOf(laptop)).toBeLessThan(leftAtSec + 1)
    await wait(15)
    expect([phaseOf(phone), phaseOf(laptop)]).toEqual(['paused', 'playing'])
    await wait(44)
    expect([phaseOf(phone), phaseOf(laptop), shownOn(phone)]).toEqual(['paused', 'playing', ['Laptop']])
    laptop.core.player.pause()
    await wait(5)
    expect(await countedSec(world)).toBeLessThan(101)
  })

  test('when the first device has died, Play starts at its last report within 2 s', async () => {
    const { phone, laptop, wait } = await twoDevices()
    phone.kill()
    const reportedSec = rowOf(laptop).positionSec
    press(laptop)
    await wait(3)
    expect([phaseOf(laptop), placeOf(laptop)]).toEqual(['playing', expect.closeTo(reportedSec + 0.8, 0)])
  })

  test('a device that has gone quiet is no longer shown as playing', async () => {
    const { phone, laptop, wait } = await twoDevices()
    phone.kill()
    await wait(31)
    expect(shownOn(laptop)).toEqual([])
  })

  test('a device that was offline for long pauses, and keeps its own place and time', async () => {
    const world = await twoDevices()
    const { phone, laptop, wait, download } = world
    await download('long')
    phone.setConnection('none')
    world.sockets.breakAll()
    await wait(200)
    press(laptop)
    await wait(200)
    const ownSec = phone.core.player.positionSec.get()
    phone.setConnection('unmetered')
    await wait(20)
    expect([phaseOf(phone), phaseOf(laptop)]).toEqual(['paused', 'playing'])
    expect(rowOf(phone).conflict.here.positionSec).toBeCloseTo(ownSec, -1)
    expect(await countedSec(world)).toBeGreaterThan(ownSec - 1000 + 190)
  })
})

describe('beside another client', () => {
  /** Streams "Long" from there, and reports every 10 s until its session is closed. */
  async function startClient({ server, time }, deviceInfo, fromSec) {
    const call = await signInAsClient(server)
    const { id } = await (await call('POST', '/api/items/long/play', { deviceInfo })).json()
    const client = { isPlaying: true, positionSec: fromSec }
    async function report() {
      const body = { currentTime: (client.positionSec += 10), timeListened: 10 }
      client.isPlaying &&= (await call('POST', `/api/session/${id}/sync`, body)).ok
      if (client.isPlaying) time.setTimer(10_000, report)
    }
    time.setTimer(10_000, report)
    return client
  }

  test('its Play pauses ours once, and after taking it back ours is left alone', async () => {
    const world = await twoDevices()
    const { phone, wait, control } = world
    await startClient(world, { deviceId: 'x', clientName: 'Other', model: 'Pixel' }, 1030)
    await wait(22)
    expect([phaseOf(phone), shownOn(phone)]).toEqual(['paused', ['Pixel']])

    press(phone)
    for (let sec = 0; sec < 300; sec++) {
      await wait(1)
      expect([phaseOf(phone), rowOf(phone).conflict]).toEqual(['playing', null])
    }
    expect(historyOf(phone).filter(({ kind }) => kind === 'elsewhere')).toHaveLength(1)

    phone.core.player.pause()
    const ownSec = placeOf(phone)
    await wait(50)
    press(phone)
    await wait(2)
    expect([phone.core.player.question.get(), placeOf(phone)]).toEqual([null, expect.closeTo(ownSec + 2, 0)])
    expect(control.progress('long').currentTime).toBeCloseTo(ownSec, -1)
  })

  test('one that was left running does not carry our place along as it passes it', async () => {
    const world = await twoDevices()
    const { phone, wait } = world
    await startClient(world, { deviceId: 'x', clientName: 'Other' }, 1030)
    await wait(22)
    press(phone)
    await wait(17)
    phone.core.player.pause()
    const ownSec = placeOf(phone)
    await wait(45)
    press(phone)
    await wait(2)
    expect([phaseOf(phone), placeOf(phone)]).toEqual(['playing', expect.closeTo(ownSec + 2, 0)])
  })

  test('Play here stops the web client, and starts at its last report', async () => {
    const world = await twoDevices()
    const { phone, wait } = world
    phone.core.player.pause()
    await wait(1)
    const web = await startClient(world, { deviceId: 'x', clientName: 'Abs Web' }, 3000)
    await wait(25)
    press(phone)
    await wait(10)
    expect([web.isPlaying, placeOf(phone)]).toEqual([false, expect.closeTo(3030, 0)])
  })
})

test('an older place gets its device name when the item is opened, and a new name reaches the server', async () => {
  const { phone, laptop, wait, control } = await twoDevices({ laptopLive: false })
  phone.core.settings.change({ deviceName: '  Ann’s   <b>phone ' })
  await wait(5)
  phone.core.player.pause()
  await wait(200)
  expect(control.sessions().map(({ deviceInfo }) => deviceInfo.model)).toContain('Ann’s b phone')
  laptop.core.progress.check(laptop.ref('long'))
  await wait(1)
  expect(rowOf(laptop).conflict).toMatchObject({ here: null, there: { deviceName: 'Ann’s b phone' } })
})

test('an older place from elsewhere is offered until the listener has listened on for a minute', async () => {
  const { phone, wait, control } = await twoDevices()
  control.listen('long', { toSec: 9000, listenedSec: 60 })
  await wait(30)
  expect([phaseOf(phone), rowOf(phone).conflict.there.positionSec]).toEqual(['playing', 9000])
  await wait(35)
  expect(rowOf(phone).conflict).toBeNull()
  expect(historyOf(phone)).toContainEqual(expect.objectContaining({ kind: 'elsewhere', positionSec: 9000 }))
})

test('a Play that has made no sound does not overrule the place where another device has just stopped', async () => {
  const { device, play, wait, control, row } = await createListener()
  await play('long', 2)
  device.core.player.pause()
  await wait(60)
  const endOutage = control.fault({ kind: 'refuse' })
  void device.core.sync.refresh(device.ref('long').accountId)
  await wait(5)
  control.listen('long', { toSec: 500, listenedSec: 4 })
  endOutage()

  press(device)
  await wait(0)

  expect([control.progress('long').currentTime, row('long').positionSec]).toEqual([500, 500])
})

test('taking over at a book’s last second does not finish it', async () => {
  const { phone, laptop, wait, control } = await twoDevices({ playedSec: 2 })
  phone.core.player.seek(14_399)
  await wait(0.2)
  phone.setConnection('none')
  phone.core.player.pause()

  press(laptop)
  await wait(0.5)

  const reported = control.requests.flatMap(({ body }) => body?.sessions ?? [])
  expect(Math.max(...reported.map(({ currentTime }) => currentTime))).toBe(14_397)
  expect(control.progress('long')).toMatchObject({ currentTime: 14_399, isFinished: false })
})
