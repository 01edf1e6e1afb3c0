import { awaitSoundOrMessage, checkItemIsPresent, shownBook } from '../oracle/steps'

/** Gives a command that starts sound, and follows it to its outcome. */
export async function play(run, device, command: () => unknown) {
  const { player } = device.core
  const { totals } = device.watch.sound
  const startedAtMs = run.time.nowMs()
  const stateBefore = player.state.get()
  void command()
  await run.network.wait(2, 2)
  for (let waitedSec = 0; player.opening.get() && !device.isKilled; waitedSec += 10) {
    if (waitedSec > 120) return run.fail('rule 6', `${device.name} is still opening the book`)
    await run.network.wait(10, 10)
  }
  await awaitSoundOrMessage(run, device)
  if (device.isKilled) return
  const row = shownBook(run, device) && device.watch.savedRowOf(shownBook(run, device))
  const hasOutcome =
    totals.lastSoundAtMs > startedAtMs || player.failure.get() || player.question.get() || row?.finishedAtMs
  if (!hasOutcome) run.fail('rule 6', `Play on ${device.name} went from ${stateBefore.phase} to nothing`)
  if (stateBefore.phase !== 'playing' && player.state.get().phase === 'playing')
    checkItemIsPresent(run, device)
}
