import { type Book, describe, isNear, names, spotsAt } from '../books'
import { watchSound } from './sound'
import { shownVersion } from './steps'
import { checkEnd } from './true-end'

/** How long a Play or seek waits for the server before it counts as the newest place. */
const UNINFORMED_MS = 47_000
const LARGE_JUMP_SEC = 62
const BLANK = { positionSec: 0, finishedAtMs: null, updatedAtMs: 0, revision: 0 }

const isFinished = (row) => row.finishedAtMs !== null

/** Judges each row as it reaches one device's disk. A place counts once it is saved: a kill before that takes it. */
export function watchSaves(run, device) {
  const rows = new Map<string, typeof BLANK>()
  const latest = new Map<Book, typeof BLANK>()
  const sound = watchSound(run, device, (book) => latest.get(book))
  const watch = {
    sound,
    /** Listening time by session id. */
    sessions: new Map<string, number>(),
    confirmedSessions: new Set<string>(),
    /** Places that were replaced, and must be in History. */
    replaced: [] as { book: Book; itemId: string; positionSec: number }[],
    /** The listener is setting or restoring a mark. */
    mayMark: false,
    /** The versions that have sounded here since the book was last marked, or finished elsewhere. */
    versionsPlayed: new Set<Book['versions'][number]>(),
    acceptAsItIs: (book: Book) => book.versions.forEach((version) => watch.versionsPlayed.delete(version)),
    /** Old ids of moved books, once the device has carried over from them. */
    leftIds: new Set<string>(),
    savedRowOf: (book: Book) => latest.get(book),
    saved,
  }

  function checkOwn(book: Book, before, row) {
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
    }
    // There is nothing to carry over from a book that stands at its start.
    save.mayBeLost = run.serverChanges.moveFolder && positionSec === 0 && !isFinished(row)
    if (datedMs > before.updatedAtMs || !watch.mayMark) return saves.push(save)
    // Undo has put back the place with its date, as if the jump had never been.
    for (const later of saves) if (later.by === device && later.datedMs > datedMs) later.isTakenBack = true
    saves.splice(saves.findLastIndex((other) => other.datedMs <= datedMs) + 1, 0, save)
  }

  function checkAdopted(book: Book, row) {
    const saves = run.savesIn(book)
    // The server finishes what is reported at its own end. Only a writer that knows the present files can avoid that.
    const mayLookFinished = (save) =>
      save.isFinished || (isNear(save.positionSec, row.durationSec) && (!save.by || save.isOutdated))
    const index = saves.findLastIndex(
      (save) =>
        (save.by !== device || device.mayTakeRestoreAsReset) &&
        save.positionSec === row.positionSec &&
        (!isFinished(row) || mayLookFinished(save)),
    )
    if (index === -1) {
      const isPlaceKnown = saves.some(
        ({ by, positionSec }) => by !== device && positionSec === row.positionSec,
      )
      return run.fail(
        isPlaceKnown ? 'rule 3' : 'rule 1',
        `${device.name} took ${row.positionSec} s of ${book.title} from nobody`,
      )
    }
    // The app takes back what was done in ignorance of another device, and offers it instead.
    for (const save of saves
      .slice(index + 1)
      .filter(({ by, isTakenBack }) => by === device && !isTakenBack)) {
      save.isTakenBack = true
      if (run.time.nowMs() - save.atMs > UNINFORMED_MS && !saves.at(-1).mayBeLost)
        run.fail('merge', `${device.name} gave up ${save.positionSec} s of ${book.title} for an older place`)
    }
    if (isFinished(row)) watch.acceptAsItIs(book)
    follow(book, row)
  }

  function follow(book: Book, { positionSec }) {
    device.beforeJump?.overtaken.add(book)
    const where = sound.whereIn(book)
    const asked = [...where.asked, ...where.spots]
    Object.assign(where, { asked, spots: spotsAt(book, positionSec), takenSec: positionSec })
  }

  function savedProgress(row) {
    const book = run.books.find(({ ids }) => ids.includes(row.itemId))
    const before = rows.get(row.itemId) ?? BLANK
    const carried = latest.get(book)
    rows.set(row.itemId, row)
    // What stays under an old id is hidden, and no longer the listener's place.
    const isOldId = row.itemId !== book.ids.at(-1)
    if (isOldId && (row.updatedAtMs === 0 || row.hiddenUnsent || carried?.itemId === book.ids.at(-1)))
      watch.leftIds.add(row.itemId)
    if (watch.leftIds.has(row.itemId)) return
    // Another device may be first to carry over, with an older place than this one is about to bring.
    if (carried && carried.itemId !== row.itemId && !row.dirty && row.updatedAtMs < carried.updatedAtMs)
      return
    const hasChanged = row.positionSec !== before.positionSec || isFinished(row) !== isFinished(before)
    const isCarriedOver =
      carried &&
      carried.itemId !== row.itemId &&
      carried.positionSec === row.positionSec &&
      isFinished(carried) === isFinished(row)
    const isOwn = row.revision > before.revision && (hasChanged || row.updatedAtMs !== before.updatedAtMs)
    if (!isOwn && !hasChanged) return
    run.note(
      () =>
        `${device.name} ${isOwn ? 'saves' : 'takes'} ${row.itemId} ${row.positionSec}${isFinished(row) ? ' finished' : ''}`,
    )
    const wasOwn =
      run.savesIn(book).findLast(({ positionSec }) => positionSec === before.positionSec)?.by === device
    const isTakenAsReset = device.mayTakeRestoreAsReset && row.updatedAtMs === 0
    if (isTakenAsReset) follow(book, row)
    if (!isCarriedOver && !isTakenAsReset) {
      // Taking over from a device that seems to play takes its place and claims it, in one write.
      const isTakenOver =
        hasChanged &&
        row.seen?.positionSec === row.positionSec &&
        before.seen?.positionSec !== row.positionSec
      if (!isOwn || isTakenOver) checkAdopted(book, row)
      if (isOwn) checkOwn(book, before, row)
    }
    latest.set(book, row)
    const movedSec = Math.abs(row.positionSec - before.positionSec)
    const isReplaced = isOwn
      ? (movedSec >= LARGE_JUMP_SEC && (watch.mayMark || !isFinished(row))) ||
        (isFinished(before) && !isFinished(row))
      : wasOwn && movedSec > 0
    if (isReplaced && before.positionSec > 0)
      watch.replaced.push({ book, itemId: row.itemId, positionSec: before.positionSec })
  }

  function saved(changes: [string, string | null][]) {
    sound.catchUp()
    for (const [key, json] of changes) {
      if (json && key.startsWith('progress:')) savedProgress(JSON.parse(json))
      if (json && key.startsWith('sessions:')) {
        const { id, listenedSec, unsent } = JSON.parse(json)
        watch.confirmedSessions[unsent ? 'delete' : 'add'](id)
        watch.sessions.set(id, listenedSec)
      }
    }
  }

  return watch
}
