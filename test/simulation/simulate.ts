import assert from 'node:assert/strict'
import { createSyncCore } from '@/core/create-sync-core'
import { keyOf } from '@/core/model/refs'
import { createTime } from '../fakes/clock'
import { createDevice } from '../fakes/device'
import { standInBackend } from './backends'
import { createDice } from './dice'
import { createListener } from './listener'
import { createWeather } from './weather'

const HOUR_MS = 3_600_000

/** Three devices, one listener and a bad network. Throws when a promise of the sync is broken. */
export async function simulate(seed: number, openBackend = standInBackend, startMs?: number) {
  const dice = createDice(seed)
  const time = createTime(startMs)
  const backend = await openBackend(time)
  const weather = createWeather(dice, time)
  const truth = { places: new Map(), listenedSec: 0, bookmarks: new Set(), lastBookmarkSec: 0 }

  const listeners = []
  for (const name of ['A', 'B', 'C']) {
    const skewMs = dice.between(-HOUR_MS, HOUR_MS)
    const device = Object.assign(
      await createDevice(time, backend.fetch, { skewMs, link: weather.link, build: createSyncCore }),
      {
        name,
      },
    )
    const signingIn = device.core.accounts.signIn({
      address: backend.address,
      ...backend.account,
      allowHttp: true,
    })
    await weather.wait(1)
    assert.equal((await signingIn).outcome, 'signed-in')
    listeners.push(createListener(device, { dice, weather, truth }))
  }

  weather.faultPercent = dice.pick([0, 10, 30])
  for (let turns = dice.between(3, 7); turns > 0; turns--) {
    const listener = dice.pick(listeners)
    if (dice.chance(40)) dice.pick(listeners).device.setConnection(dice.pick(['none', 'none', 'unmetered']))
    if (dice.chance(15)) backend.restart()
    weather.serverDown = dice.chance(15)
    await listener.act(dice.chance(75) ? backend.books[0] : backend.books[1])
    if (dice.chance(50)) await weather.releaseDelayed()
  }

  Object.assign(weather, { faultPercent: 0, serverDown: false })
  await weather.releaseDelayed()
  for (const { device } of listeners) {
    device.setConnection('unmetered')
    await weather.wait(1)
  }
  await weather.wait(15, 5)
  // Opening each device twice lets a repair made by the last reach the first.
  for (const { device } of [...listeners, ...listeners]) {
    void device.core.sync.refresh(device.ref('').accountId)
    await weather.wait(1)
  }

  check(truth, await backend.read(), listeners, backend.books)
  for (const { device } of listeners) device.kill()
}

function check(truth, server, listeners, books) {
  assert.equal(server.listenedSec, truth.listenedSec, 'listening time is exact')
  const marks = [...truth.bookmarks].sort()
  const onServer = server.bookmarks.map(({ libraryItemId, time }) => `${libraryItemId}@${time}`)
  assert.deepEqual(onServer.sort(), marks, 'each bookmark is on the server once')

  for (const [bookId, place] of truth.places) {
    const record = server.progress.find(({ libraryItemId }) => libraryItemId === bookId)
    const found = { positionSec: record?.currentTime, finished: record?.isFinished }
    assert.deepEqual(found, place, 'the server has the last place listened')
  }

  for (const { device, rowOf, placesIn } of listeners) {
    const { progress, bookmarks, sync } = device.core
    assert.equal(sync.state(device.ref('').accountId).get().waiting, 0, `${device.name} has nothing waiting`)
    const listed = books.flatMap(({ id }) =>
      (bookmarks.rows.get(keyOf(device.ref(id)))?.marks ?? []).map(({ timeSec }) => `${id}@${timeSec}`),
    )
    assert.deepEqual(listed.sort(), marks, `${device.name} lists the bookmarks`)

    for (const book of books.filter(({ id }) => truth.places.has(id))) {
      const row = rowOf(book)
      const found = { positionSec: row?.positionSec, finished: row?.finishedAtMs !== null }
      assert.deepEqual(found, truth.places.get(book.id), `${device.name} has the last place listened`)
      const entries = progress.history.get(keyOf(device.ref(book.id)))?.entries ?? []
      const shown = [row, row.conflict?.here, ...entries].map((place) => place?.positionSec)
      const lost = [...placesIn(book)].filter((positionSec) => !shown.includes(positionSec))
      assert.deepEqual(lost, [], `${device.name} has every place in its history`)
    }
  }
}
