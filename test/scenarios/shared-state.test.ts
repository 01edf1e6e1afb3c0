import { expect, test } from 'vitest'
import { keyOf } from '@/core/model/refs'
import { sharingId } from '@/core/shared-state/contract'
import { ACCOUNTS } from '../../demo-server/options'
import { createListener } from '../fakes/listener'
import { signInAsClient } from '../fakes/other-client'

async function twoDevices({ live = true, isOn = true } = {}) {
  const world = await createListener({ live })
  const [phone, laptop] = [
    world.device,
    await world.freshDevice({ platform: 'desktop', live, skewMs: -90_000 }),
  ]
  await world.signIn(laptop)
  const call = await signInAsClient(world.server)
  const onServer = async () => (await (await call('GET', '/api/playlists')).json()).playlists
  if (isOn) share(phone, true)
  await world.wait(2)
  return { ...world, phone, laptop, call, onServer }
}

const accountOf = (device) => device.core.accounts.activeId.get()
const share = (device, isOn) => device.core.sharedState.choose(accountOf(device), isOn)
const sharingOf = (device) => device.core.sharedState.rows.get(sharingId(accountOf(device)))
const queue = (device, ...ids) => device.core.upNext.add(ids.map((id) => device.ref(id)))
const queueOf = (device) => device.core.upNext.entries.get().map(({ ref }) => ref.episodeId ?? ref.itemId)
const waitingOn = (device) => device.core.sync.state(accountOf(device)).get().waiting

test('nothing is sent until it is chosen, and it is offered once, when a second device has been seen', async () => {
  const { phone, laptop, play, wait, onServer } = await twoDevices({ isOn: false })
  queue(phone, 'bells')
  await play('weir', 2)
  expect([sharingOf(phone), sharingOf(laptop).choice, await onServer()]).toEqual([undefined, 'offered', []])
  share(laptop, false)
  await play('long', 2)
  share(phone, true)
  await wait(2)
  expect([sharingOf(laptop).choice, queueOf(laptop)]).toEqual(['off', []])
})

test('Up Next, speeds, a show’s choices and an episode’s bookmarks follow, in a playlist that is not listed', async () => {
  const { phone, laptop, play, wait, onServer } = await twoDevices()
  queue(phone, 'bells', 'long')
  phone.core.upNext.playNext([phone.ref('notes', 'e2')])
  await play('weir', 1)
  phone.core.player.setSpeed(1.4)
  phone.core.player.pause()
  phone.core.shows.change(phone.ref('notes'), { order: 'oldest' })
  laptop.core.shows.change(laptop.ref('notes'), { skipStartSec: 10 })
  phone.core.bookmarks.add(phone.ref('notes', 'e1'), 12, 'A <b>"quote"</b>')
  await wait(2)

  expect(queueOf(laptop)).toEqual(['e2', 'bells', 'long'])
  expect(laptop.core.player.speedOf(laptop.ref('weir'))).toBe(1.4)
  expect(laptop.core.bookmarks.rows.get(keyOf(laptop.ref('notes', 'e1'))).marks).toEqual([
    { timeSec: 12, title: 'A <b>"quote"</b>' },
  ])
  for (const device of [phone, laptop]) {
    expect(device.core.shows.of(device.ref('notes'))).toMatchObject({ order: 'oldest', skipStartSec: 10 })
    expect([device.core.playlists.rows.all(), waitingOn(device)]).toEqual([[], 0])
  }
  expect(await onServer()).toMatchObject([{ name: 'Audiobook Client sync', items: [] }])
})

test.each([true, false])(
  'edits made apart merge entry by entry, after a restart too (socket: %s)',
  async (live) => {
    const { phone, laptop, wait, sockets, until } = await twoDevices({ live })
    const syncBoth = async () => {
      for (const device of [phone, laptop, phone]) await until(device.core.sync.refresh(accountOf(device)))
      await wait(2)
    }
    queue(phone, 'weir', 'bells', 'long')
    await syncBoth()
    for (const device of [phone, laptop]) device.setConnection('none')
    sockets.breakAll()
    phone.core.upNext.remove(phone.ref('bells'))
    queue(phone, 'lamp-1')
    await wait(5)
    laptop.core.upNext.move(laptop.ref('long'), 0)
    queue(laptop, 'lamp-2')
    await wait(2)
    await phone.restart()
    for (const device of [phone, laptop]) device.setConnection('unmetered')
    await wait(5)
    await syncBoth()
    const merged = ['long', 'weir', 'lamp-1', 'lamp-2']
    expect([queueOf(phone), queueOf(laptop)]).toEqual([merged, merged])
  },
)

test.each([
  ['deleted', (call, { id }) => call('DELETE', `/api/playlists/${id}`)],
  ['garbled', (call, { id }) => call('PATCH', `/api/playlists/${id}`, { description: 'oops' })],
  ['renamed', (call, { id }) => call('PATCH', `/api/playlists/${id}`, { name: 'What is this?' })],
  ['duplicated', (call, playlist) => call('POST', '/api/playlists', playlist)],
  [
    'given wrong values',
    (call, { id }) =>
      call('PATCH', `/api/playlists/${id}`, {
        description: 'audiobook-client-state:1 {"up-next/weir":[9e15,7],"speed/weir":[9e15,99],"x":3}',
      }),
  ],
])('a playlist that was %s loses nothing', async (_, harm) => {
  const { phone, laptop, wait, call, onServer, freshDevice, signIn } = await twoDevices()
  queue(phone, 'weir', 'bells')
  await wait(2)
  await harm(call, (await onServer())[0])
  await wait(5)
  const tablet = await freshDevice()
  await signIn(tablet)
  await wait(2)
  for (const device of [phone, laptop, tablet]) {
    expect([queueOf(device), waitingOn(device)]).toEqual([['weir', 'bells'], 0])
    expect([device.core.playlists.rows.all(), device.core.sync.losses.rows.all()]).toEqual([[], []])
  }
  expect(await onServer()).toHaveLength(1)
})

test('a newer version’s kinds are passed on, and its format is never written over', async () => {
  const { phone, laptop, wait, call, onServer } = await twoDevices()
  const write = async (description) =>
    call('PATCH', `/api/playlists/${(await onServer())[0].id}`, { description })
  await write('audiobook-client-state:1 {"mood/weir":[5,"calm"]}')
  queue(phone, 'weir')
  await wait(2)
  expect((await onServer())[0].description).toMatch(/"mood\/weir":\[5,"calm"\]/)

  await write('audiobook-client-state:2 ???')
  queue(phone, 'bells')
  await wait(2)
  expect([queueOf(phone), queueOf(laptop), sharingOf(phone).needsUpdate]).toEqual([
    ['weir', 'bells'],
    ['weir'],
    true,
  ])
  share(phone, false)
  await wait(2)
  expect(await onServer()).toMatchObject([{ description: 'audiobook-client-state:2 ???' }])
})

test('a device that stops sharing before it has seen a newer format leaves that playlist alone', async () => {
  const { phone, wait, call, onServer } = await twoDevices({ live: false })
  const description = 'audiobook-client-state:2 ???'
  await call('PATCH', `/api/playlists/${(await onServer())[0].id}`, { description })
  share(phone, false)
  await wait(2)
  expect([await onServer(), waitingOn(phone)]).toMatchObject([[{ description }], 0])
})

test('several choices for one show arrive together', async () => {
  const { phone, laptop, wait } = await twoDevices()
  const choices = { skipStartSec: 10, skipEndSec: 20, autoDownloadCount: 1 }
  phone.core.shows.change(phone.ref('notes'), choices)
  await wait(3)
  for (const device of [phone, laptop])
    expect(device.core.shows.of(device.ref('notes'))).toMatchObject(choices)
})

test('the playlist goes when the last device stops sharing, and each keeps what it has', async () => {
  const { phone, laptop, wait, onServer } = await twoDevices()
  queue(phone, 'weir')
  await wait(2)
  share(phone, false)
  await wait(2)
  expect(await onServer()).toHaveLength(1)
  share(laptop, false)
  await wait(2)
  expect([await onServer(), queueOf(phone), queueOf(laptop)]).toEqual([[], ['weir'], ['weir']])
})

test('another person on the same device gets none of it', async () => {
  const { phone, laptop, play, wait, signIn } = await twoDevices()
  queue(phone, 'bells')
  await play('weir', 2)
  phone.core.player.setSpeed(2)
  await signIn(laptop, ACCOUNTS.admin)
  await wait(2)
  expect([queueOf(laptop), laptop.core.player.speedOf(laptop.ref('weir')), sharingOf(laptop)]).toEqual([
    [],
    1,
    undefined,
  ])
})
