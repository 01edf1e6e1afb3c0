import { type Book, describe, isNear, names, spotsAt, statedSecOf } from '../books'
import { shownVersion } from './steps'
import { checkEnd } from './true-end'

/** How long a Play or seek waits for the server before it counts as the newest place. */
const UNINFORMED_MS = 47_000
const SESSION_STOPS_SHORT_SEC = 3

export const isFinished = (row) => row.finishedAtMs !== null

/** Rules 1 and 3, for a place that the device has reached itself. */
export function checkOwn(run, device, book: Book, before, row) {
  const { watch } = device
  const { sound } = watch
  const where = sound.whereIn(book)
  const isNamed = (spot) => names(row.positionSec, spot)
  const granted = sound.startsIn(book).filter(isNamed)
  if (row.positionSec !== before.positionSec && !where.spots.some(isNamed) && !where.left.some(isNamed)) {
    if (granted.length > 0) where.spots = granted
    else
      run.fail(
        'rule 1',
        `${device.name} saved ${row.positionSec} s of ${book.title} at ${where.spots.map(describe)}`,
      )
  }
  if (isFinished(row) && !isFinished(before) && !watch.mayMark) checkEnd(run, device, book)
  const saves = run.savesIn(book)
  const { positionSec, updatedAtMs: datedMs } = row
  const isOutdated = shownVersion(run, device) !== book.versions.at(-1)
  const save = {
    by: device,
    positionSec,
    isFinished: isFinished(row),
    isOutdated,
    atMs: run.time.nowMs(),
    datedMs,
    isRedatedMark: isFinished(row) && row.finishedAtMs !== datedMs,
  }
  // There is nothing to carry over from a book that stands at its start.
  save.mayBeLost = run.serverChanges.moveFolder && positionSec === 0 && !isFinished(row)
  if (datedMs > before.updatedAtMs || !watch.mayMark) return saves.push(save)
  // Undo has put back the place with its date, as if the jump had never been.
  for (const later of saves) if (later.by === device && later.datedMs > datedMs) later.isTakenBack = true
  saves.splice(saves.findLastIndex((other) => other.datedMs <= datedMs) + 1, 0, save)
}

/** The same, for a place that it has taken from the server. */
export function checkAdopted(run, device, book: Book, row) {
  const saves = run.savesIn(book)
  // The server finishes what is reported at its own end. Only a writer that knows the present files can avoid that.
  const mayLookFinished = (save) =>
    save.isFinished || (isNear(save.positionSec, row.durationSec) && (!save.by || save.isOutdated))
  // So that it finishes nothing, a session stops short of the stated end or the threshold. It stands only after a late write.
  const isCutShort = (save) =>
    run.has.network &&
    save.by &&
    save.positionSec > row.positionSec &&
    (save.by.watch.savedRowOf(book).overwriteFromSec === row.positionSec ||
      book.versions.some(({ files }) => statedSecOf(files) - SESSION_STOPS_SHORT_SEC === row.positionSec))
  const index = saves.findLastIndex(
    (save) =>
      (save.by !== device || device.mayTakeRestoreAsReset) &&
      (save.positionSec === row.positionSec || isCutShort(save)) &&
      (!isFinished(row) || mayLookFinished(save)),
  )
  if (index === -1) {
    const isPlaceKnown = saves.some(({ by, positionSec }) => by !== device && positionSec === row.positionSec)
    return run.fail(
      isPlaceKnown ? 'rule 3' : 'rule 1',
      `${device.name} took ${row.positionSec} s of ${book.title} from nobody`,
    )
  }
  // The app takes back what was done in ignorance of another device, and offers it instead.
  for (const save of saves.slice(index + 1).filter(({ by, isTakenBack }) => by === device && !isTakenBack)) {
    save.isTakenBack = true
    if (run.time.nowMs() - save.atMs > UNINFORMED_MS && !saves.at(-1).mayBeLost)
      run.fail('merge', `${device.name} gave up ${save.positionSec} s of ${book.title} for an older place`)
  }
  if (isFinished(row)) device.watch.acceptAsItIs(book)
  follow(device, book, row)
}

export function follow(device, book: Book, { positionSec }) {
  device.beforeJump?.overtaken.add(book)
  const where = device.watch.sound.whereIn(book)
  const asked = [...where.asked, ...where.spots]
  Object.assign(where, { asked, spots: spotsAt(book, positionSec), takenSec: positionSec })
}
