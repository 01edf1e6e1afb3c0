import assert from 'node:assert/strict'
import { createDevice } from '../fakes/device'
import { NEAR_SEC, spotsAt } from './books'
import { watchSaves } from './oracle/saves'

const HOUR_MS = 3_600_000

/** The engine's faults are one-off: each is armed, and strikes at the next chance. */
function setUpEngine(device) {
  const { traits } = device.audio
  traits.statusIntervalMs = 1000
  traits.bufferSec = 60
  traits.seekOutcome = ({ fileStartsSec }) => {
    // The real server's transcode of an MP3 cannot start in mid-file either.
    if (fileStartsSec) return 'refused'
    if (device.seekFaults.length === 0) return 'lands'
    device.engineHasLied = true
    return device.seekFaults.shift()
  }
  traits.endsEarlyAtSec = ({ uri, durationSec }, offsetSec) => {
    if (device.earlyEnd?.uri !== uri) return Infinity
    // An end just where the file is said to end cannot be told from the true one.
    return Math.max(offsetSec, device.earlyEnd.atSec) < durationSec - NEAR_SEC
      ? device.earlyEnd.atSec
      : Infinity
  }
  device.audio.listen(({ type }) => {
    if (type === 'source-ended' && device.earlyEnd)
      Object.assign(device, { earlyEnd: null, engineHasLied: true })
  })
}

export function armEngineFault(run, device) {
  const { source, offsetSec } = device.audio.now()
  const fault = run.dice.pick(['ignored', 'restarts', 'refused', 'ends early'])
  run.note(() => `${device.name}'s engine is set to: ${fault}`)
  if (fault !== 'ends early') device.seekFaults.push(...Array(run.dice.between(1, 3)).fill(fault))
  // Twice at one place is a file that is really that short.
  else if (source && !device.hasEndedEarly) {
    device.earlyEnd = { uri: source.uri, atSec: offsetSec + 2 }
    device.hasEndedEarly = true
  }
}

/** A signed-in device with a wrong clock, which can be killed between any two writes. */
export async function addDevice(run, name: string, sockets) {
  const { backend, dice, network, time } = run
  const options = {
    skewMs: dice.between(-HOUR_MS, HOUR_MS),
    link: network.link,
    live: Boolean(sockets) && dice.chance(50),
  }
  function reachServer(request) {
    device.timesReached++
    return backend.fetch(request)
  }
  const device = Object.assign(await createDevice(time, reachServer, options, sockets?.over), {
    name,
    writesUntilKill: Infinity,
    isKilled: false,
    timesReached: 0,
    whenSaved: [],
    seekFaults: [],
    downloaded: new Set(),
  })
  device.watch = watchSaves(run, device)
  device.disk.beforeWrite = (changes) => {
    if (--device.writesUntilKill < 0) {
      run.note(() => `${name} is killed`)
      device.watch.sound.catchUp()
      device.isKilled = true
      return device.kill()
    }
    device.watch.saved(changes)
    for (const count of device.whenSaved.splice(0)) count()
  }
  setUpEngine(device)
  device.core.settings.change({ smartRewind: false })
  const signingIn = device.core.accounts.signIn({
    address: backend.address,
    ...backend.account,
    allowHttp: true,
  })
  await network.wait(1)
  assert.equal((await signingIn).outcome, 'signed-in')
  run.devices.push(device)
}

export async function reviveIfKilled(run, device) {
  if (!device.isKilled) return
  Object.assign(device, { writesUntilKill: Infinity, whenSaved: [], beforeJump: null })
  for (const book of run.books) {
    const { spots, asked } = device.watch.sound.whereIn(book)
    asked.push(...spots, ...spotsAt(book, device.watch.savedRowOf(book)?.positionSec ?? 0))
  }
  run.time.skip(1000)
  await device.restart()
  device.isKilled = false
  device.watch.sound.totals.breaks++
  setUpEngine(device)
  await run.network.wait(0)
}
