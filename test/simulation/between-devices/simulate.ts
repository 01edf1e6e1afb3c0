import assert from 'node:assert/strict'
import { keyOf } from '@/core/model/refs'
import { signInAsClient } from '../../fakes/other-client'
import { createWorld } from '../../fakes/world'
import { createDice } from '../dice'
import { createNetwork } from '../network'
import { createSharedEdits, SHARED_LIBRARY } from './shared-edits'

const STEPS = 30
const PLAYED = ['long', 'other']
const library = {
  ...SHARED_LIBRARY,
  books: [...PLAYED.map((id) => ({ id, title: id, durationSec: 3000 })), ...SHARED_LIBRARY.books],
}

const accountOf = (device) => device.core.accounts.activeId.get()

function plays(device, itemId: string) {
  const { playable, phase } = device.core.player.state.get()
  return playable?.ref.itemId === itemId && ['playing', 'waiting'].includes(phase)
}

/** Three devices of one listener, all in use at once. A calm seed has sockets everywhere and no faults. */
export async function simulateBetweenDevices(seed: number) {
  const dice = createDice(seed)
  const world = createWorld({ library })
  const network = createNetwork(dice, world.time)
  const isCalm = dice.chance(40)
  const call = await signInAsClient(world.server)
  const onServer = async () => (await (await call('GET', '/api/playlists')).json()).playlists
  const shared = createSharedEdits(dice, PLAYED)
  const lastToPlay = new Map()
  const devices = []
  let olderDescription = 'garbled {'

  /** Delays let the requests of two devices cross. */
  async function link(request, send) {
    const delay = () => isCalm || new Promise((done) => world.time.setTimer(dice.between(0, 150), done))
    await delay()
    return network.link(request, send).finally(delay)
  }

  for (const name of ['phone', 'tablet', 'laptop']) {
    const options = { skewMs: dice.between(-3_600_000, 3_600_000), live: isCalm || dice.chance(60) }
    const device = Object.assign(await world.freshDevice({ ...options, link }), { name })
    await world.signIn(device)
    device.audio.traits.statusIntervalMs = 1000
    device.core.settings.change({ smartRewind: false })
    device.core.sharedState.choose(accountOf(device), true)
    devices.push(device)
  }

  async function play(device) {
    const itemId = dice.chance(80) ? 'long' : 'other'
    const from = devices.find((other) => other !== device && plays(other, itemId))
    const { player, progress } = device.core
    void player.play(device.ref(itemId))
    lastToPlay.set(itemId, device)
    await network.wait(0)
    if (from && isCalm) {
      assert.ok(!plays(from, itemId), `${from.name} played on after Play on ${device.name}`)
      assert.ok(plays(device, itemId), `${device.name} did not take over`)
      const repeatedSec = from.audio.now().positionSec - player.positionSec.get()
      assert.ok(repeatedSec > -0.01 && repeatedSec <= 3, `a hand-off repeated ${repeatedSec} s`)
    }
    await network.wait(2)
    if (!player.question.get()) return
    progress.choose(device.ref(itemId), dice.pick(['here', 'there']))
    void player.play(device.ref(itemId))
  }

  async function harmPlaylist() {
    const [playlist] = await onServer()
    if (!playlist) return
    const path = `/api/playlists/${playlist.id}`
    const description = olderDescription
    olderDescription = playlist.description
    await call(
      ...dice.pick([
        ['DELETE', path],
        ['PATCH', path, { description }],
        ['POST', '/api/playlists', playlist],
      ]),
    )
  }

  const usual = [
    ...[play, play, play, shared.edit, shared.edit, shared.edit, shared.edit, harmPlaylist],
    (device) => device.core.player.pause(),
    (device) => device.core.player.seek(dice.between(0, 2000)),
  ]
  const faults = [
    (device) => device.setConnection(dice.pick(['none', 'unmetered'])),
    (device) => device.restart(),
    () => (network.faultPercent = dice.pick([0, 10, 30])),
    () => world.sockets.breakAll(),
    network.releaseDelayed,
  ]
  for (let step = 0; step < STEPS; step++) {
    await dice.pick(isCalm || dice.chance(75) ? usual : faults)(dice.pick(devices))
    await network.wait(dice.between(2, 5))
  }

  network.faultPercent = 0
  for (const device of devices) device.setConnection('unmetered')
  await network.wait(60, 2)
  for (const itemId of PLAYED) {
    const playing = devices.filter((device) => plays(device, itemId))
    assert.ok(playing.length <= 1, `${playing.map(({ name }) => name)} all play ${itemId}`)
    if (isCalm && playing[0]) assert.equal(playing[0].name, lastToPlay.get(itemId).name)
  }
  for (const device of devices) device.core.player.pause()
  for (const device of [...devices, ...devices]) {
    void device.core.sync.refresh(accountOf(device))
    await network.wait(6, 2)
  }

  shared.check(devices)
  assert.equal((await onServer()).length, 1, 'there is not exactly one playlist')
  for (const device of devices) {
    const { progress, sync, playlists } = device.core
    assert.deepEqual([sync.state(accountOf(device)).get().waiting, playlists.rows.all()], [0, []])
    for (const itemId of PLAYED) {
      const positionSec = progress.rows.get(keyOf(device.ref(itemId)))?.positionSec ?? 0
      assert.equal(positionSec, world.control.progress(itemId)?.currentTime ?? 0, `${device.name}'s place`)
    }
    device.kill()
  }
}
