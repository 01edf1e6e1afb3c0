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

function beforeJumpIn(run, device, book) {
  const spots = run.books.map((each) => device.watch.sound.whereIn(each).spots)
  return { book, state: stateOf(run, device), spots, overtaken: new Set() }
}

/** A run of jumps in one book is undone as one. */
export function noteForUndo(run, device, book) {
  if (!device.core.player.undoable.get()) device.beforeJump = beforeJumpIn(run, device, book)
}

export function jump(run, device, targetsSec: number[], command: () => void) {
  const { player } = device.core
  const book = shownBook(run, device)
  const where = device.watch.sound.whereIn(book)
  const targets = targetsSec.flatMap((sec) => spotsShownAt(run, device, sec))
  const [fromSec, { spots }] = [player.positionSec.get(), where]
  const [offer, before] = [player.undoable.get(), beforeJumpIn(run, device, book)]
  noteForUndo(run, device, book)
  Object.assign(where, { left: spots, spots: [...spots, ...targets] })
  command()
  // The queue has moved on since the offer was made, so this jump begins a run of its own.
  if (device.beforeJump && device.beforeJump.book !== book && player.undoable.get() !== offer)
    device.beforeJump = before
  if (Math.abs(player.positionSec.get() - fromSec) > 1) where.spots = targets
}
