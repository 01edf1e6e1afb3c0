import { createFakeSockets } from '../fakes/sockets'
import { createRun } from './create-run'
import { addDevice, armEngineFault, reviveIfKilled } from './devices'
import { ACTIONS } from './listener/anywhere'
import { ACTIONS_IN_PLAYER } from './listener/in-player'
import { agreeToRestore, answerQuestions } from './listener/questions'
import { checkEnding } from './oracle/ending'
import { awaitSoundOrMessage, checkHistory, shownBook, shownVersion, wantsSound } from './oracle/steps'
import { FILE_CHANGES, MOVES, RESTORES } from './server-changes'

/** The names of actions, each as often as it is to be dealt. */
// prettier-ignore
const IN_PLAYER = [
  'listen', 'pause', 'seek', 'seek', 'crossFileEnd', 'crossFileEnd', 'crossFileEnd',
  'skip', 'chapter', 'undo', 'undo', 'sleep',
]
const TAKE_A_WHILE = ['listen', 'crossFileEnd']
const ANYWHERE = ['play', 'playFrom', 'mark', 'queue', 'bookmark']

async function changeServer(run, changes) {
  const names = Object.keys(changes)
  if (names.length === 0) return
  const [name, book] = [run.dice.pick(names), run.dice.chance(70) ? run.books[0] : run.dice.pick(run.books)]
  run.note(() => `server: ${name} ${book.title}`)
  for (const device of run.devices) {
    device.watch.sound.catchUp()
    device.beforeJump = null
  }
  changes[name](run, book)
  await run.network.wait(0)
}

async function step(run, device, name: string) {
  const { watch } = device
  run.note(() => `${device.name}: ${name}`)
  watch.sound.catchUp()
  // A locked phone runs no timers while it plays.
  device.clock.freezeTimers(run.has.locks && wantsSound(device) && TAKE_A_WHILE.includes(name))
  await (ACTIONS[name] ?? ACTIONS_IN_PLAYER[name])(run, device)
  device.clock.freezeTimers(false)
  await run.network.wait(0)
  watch.mayMark = false
  for (const book of run.books) watch.sound.whereIn(book).left = []
  await awaitSoundOrMessage(run, device)
  await reviveIfKilled(run, device)
  await answerQuestions(run, device)
  await reviveIfKilled(run, device)
  const { state, positionSec, failure } = device.core.player
  if (state.get().phase === 'playing') watch.versionsPlayed.add(shownVersion(run, device))
  run.note(
    () =>
      `   ${state.get().phase} ${shownBook(run, device)?.title} at ${positionSec.get().toFixed(1)} ${failure.get()?.cause.kind ?? ''}`,
  )
  checkHistory(run, device)
  if (run.violation) throw run.violation
}

function changeNetwork(run) {
  const { dice, network } = run
  network.faultPercent = dice.pick([0, 10, 30])
  network.serverDown = dice.chance(10)
  if (network.serverDown) {
    run.backend.restart()
    run.wasServerRestarted = true
  }
  // A restore voids tokens that were renewed since the backup, and nobody here signs in again.
  if (dice.chance(10) && run.serverChanges !== RESTORES) run.control?.expireAccessTokens()
  const offline = run.devices.filter(() => dice.chance(25))
  for (const device of run.devices) device.setConnection(offline.includes(device) ? 'none' : 'unmetered')
  run.note(
    () =>
      `network: ${network.faultPercent}% faults, server ${network.serverDown ? 'down' : 'up'}, offline [${offline.map(({ name }) => name)}]`,
  )
}

/** The server takes a late write over a newer one. A device repairs its own place then, but another client does not. */
async function releaseDelayed(run) {
  if ((await run.network.releaseDelayed()) === 0) return
  const lastSaves = run.books.map((book) => run.savesIn(book).at(-1))
  for (const save of lastSaves) if (save?.by === null) save.mayBeLost = true
}

/** As on opening the app. Other seeds are spared the requests. */
async function lookForMoves(run, device) {
  if (run.serverChanges !== MOVES) return
  void device.core.libraries.refresh()
  await run.network.wait(1)
}

/** The listener picks up a device, does a few things, and puts it down paused. */
async function takeTurn(run, device) {
  const { dice, has, network } = run
  if (has.network) changeNetwork(run)
  if (has.kills && dice.chance(60)) device.writesUntilKill = dice.between(0, 20)
  await lookForMoves(run, device)
  await step(run, device, 'play')
  if (run.serverChanges === RESTORES && shownBook(run, device) && dice.chance(80))
    await step(run, device, 'listen')
  for (let steps = dice.between(1, 4); steps > 0; steps--) {
    if (has.engine && dice.chance(40)) armEngineFault(run, device)
    if (run.serverChanges === FILE_CHANGES && dice.chance(25)) await changeServer(run, FILE_CHANGES)
    await step(run, device, dice.pick(shownBook(run, device) && dice.chance(70) ? IN_PLAYER : ANYWHERE))
  }
  device.writesUntilKill = Infinity
  await step(run, device, 'pause')
  device.core.player.dismissQuestion()
  // Two places are told apart by time only when they are further apart than the clocks' error.
  await network.doze(has.network ? dice.pick([5, 50]) : 5)
  if (dice.chance(50)) await releaseDelayed(run)
  if (dice.chance(70)) await changeServer(run, run.serverChanges)
  await network.doze(5)
}

/** Opening each device twice lets a repair made by the last reach the first. */
async function settle(run) {
  const { devices, network } = run
  run.note(() => 'the network heals')
  Object.assign(network, { faultPercent: 0, serverDown: false })
  await releaseDelayed(run)
  for (const device of devices) run.heal(device)
  if (run.has.network) await network.doze(60)
  for (const device of [...devices, ...devices]) {
    await lookForMoves(run, device)
    void device.core.sync.refresh(device.ref('').accountId)
    await network.wait(run.mayHaveLostTime ? 6 : 1, run.mayHaveLostTime ? 6 : 1)
    agreeToRestore(run, device)
    await network.wait(0)
  }
}

/** One listener, two or three devices, and all that can go wrong. Throws a `Violation` when a rule is broken. */
export async function simulate(
  seed: number,
  options: { openBackend?; startMs?: number; trace?: (line: string) => void } = {},
) {
  const run = await createRun(seed, options)
  const { dice, backend, devices } = run
  const sockets = backend.server && createFakeSockets(() => backend.server)
  run.breakSockets = () => sockets.breakAll()
  try {
    for (const name of dice.chance(15) ? 'ABC' : 'AB') await addDevice(run, name, sockets)
    if (run.has.downloads) {
      devices[0].downloaded.add(run.books[0])
      devices[0].core.downloads.add([devices[0].ref(run.books[0].ids[0])])
      await run.network.wait(5, 5)
    }
    for (let turns = dice.between(2, 3); turns > 0; turns--) await takeTurn(run, dice.pick(devices))
    await settle(run)
    checkEnding(run, await backend.read())
    if (run.violation) throw run.violation
  } finally {
    for (const device of devices) device.kill()
  }
}
