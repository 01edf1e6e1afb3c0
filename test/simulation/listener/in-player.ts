import { fileWithId, spotsAt } from '../books'
import { checkRestored, shownBook, wantsSound } from '../oracle/steps'
import { jump } from './jump'
import { play } from './play'

/** What a listener can do with the loaded book. */
export const ACTIONS_IN_PLAYER = {
  async listen(run, device) {
    const seconds = run.dice.between(2, 6)
    if (wantsSound(device)) await run.network.wait(seconds, seconds)
    else await play(run, device, () => device.audio.press({ name: 'play' }))
  },
  pause: (_run, device) => device.core.player.pause(),
  seek(run, device) {
    const { player } = device.core
    const toSec = run.dice.between(0, Math.floor(player.state.get().playable.durationSec))
    run.note(() => `to ${toSec} s`)
    jump(run, device, [toSec], () => player.seek(toSec))
  },
  /** Where stated lengths and changed files matter. */
  async crossFileEnd(run, device) {
    const { player } = device.core
    const { tracks } = player.state.get().playable
    const track = run.dice.chance(40) ? tracks.at(-1) : run.dice.pick(tracks)
    const file = fileWithId(run.books, track.fileId)
    const toSec = track.startSec + Math.min(track.durationSec, file.trueSec) - run.dice.between(2, 4)
    run.note(() => `to ${toSec} s`)
    jump(run, device, [toSec], () => player.seek(toSec))
    if (!wantsSound(device) && !device.watch.savedRowOf(shownBook(run, device))?.finishedAtMs)
      await play(run, device, player.resume)
    const seconds =
      run.dice.between(5, 8) + (run.dice.chance(60) ? Math.max(0, file.trueSec - file.statedSec) : 0)
    await run.network.wait(seconds, seconds)
  },
  skip(run, device) {
    const { player } = device.core
    const [bySec, command] = run.dice.pick([
      [-15, player.skipBack],
      [30, player.skipForward],
    ])
    run.note(() => `by ${bySec} s`)
    jump(run, device, [player.positionSec.get() + bySec], command)
  },
  chapter(run, device) {
    const { player } = device.core
    const startsSec = player.state.get().playable.chapters.map(({ startSec }) => startSec)
    jump(run, device, [0, ...startsSec], run.dice.pick([player.previousChapter, player.nextChapter]))
  },
  async undo(run, device) {
    const { player } = device.core
    const before = device.beforeJump
    if (!player.undoable.get() || !before) return
    device.watch.mayMark = true
    run.books.forEach((book, index) => {
      if (before.overtaken.has(book)) return
      const where = device.watch.sound.whereIn(book)
      Object.assign(where, {
        left: where.spots,
        spots: [...before.spots[index], ...spotsAt(book, before.state.places[index].positionSec)],
      })
    })
    player.undoJump()
    await run.network.wait(0)
    if (!device.isKilled && device.beforeJump && !player.opening.get()) checkRestored(run, device, before)
  },
  sleep(run, device) {
    const { sleep } = device.core
    const wayBack = sleep.wayBack.get()
    if (!wayBack) return run.dice.chance(50) ? sleep.startMinutes(0.1) : sleep.startUntilChapterEnd()
    const book = run.books.find(({ ids }) => ids.includes(wayBack.ref.itemId))
    device.watch.mayMark = true
    device.beforeJump = null
    // The books that were slept through go back to places that they have had.
    for (const other of run.books.filter((candidate) => candidate !== book)) {
      const placesSec = [0, ...run.savesIn(other).map(({ positionSec }) => positionSec)]
      device.watch.sound.ask(
        other,
        placesSec.flatMap((sec) => spotsAt(other, sec)),
      )
    }
    device.watch.sound.ask(book, spotsAt(book, wayBack.positionSec))
    return play(run, device, sleep.goBack)
  },
}
