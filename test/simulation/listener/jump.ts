import { fileWithId } from '../books'
import { shownBook, stateOf } from '../oracle/steps'

/** The audio at a position on the player's own bar. */
function spotsShownAt(run, device, positionSec: number) {
  const { tracks, durationSec } = device.core.player.state.get().playable
  return [-1, 0, 1].map((errorSec) => {
    const sec = Math.max(0, Math.min(positionSec + errorSec, durationSec))
    const track = tracks.findLast(({ startSec }) => startSec <= sec)
    return { file: fileWithId(run.books, track.fileId), offsetSec: sec - track.startSec }
  })
}

/** A run of jumps is undone as one. */
export function noteForUndo(run, device) {
  if (device.core.player.undoable.get()) return
  const spots = run.books.map((book) => device.watch.sound.whereIn(book).spots)
  device.beforeJump = { state: stateOf(run, device), spots, overtaken: new Set() }
}

export function jump(run, device, targetsSec: number[], command: () => void) {
  const { player } = device.core
  const where = device.watch.sound.whereIn(shownBook(run, device))
  const targets = targetsSec.flatMap((sec) => spotsShownAt(run, device, sec))
  const [fromSec, { spots }] = [player.positionSec.get(), where]
  noteForUndo(run, device)
  Object.assign(where, { left: spots, spots: [...spots, ...targets] })
  command()
  if (Math.abs(player.positionSec.get() - fromSec) > 1) where.spots = targets
}
