import type { Book } from '../books'
import { checkAdopted, checkOwn, follow, isFinished } from './origins'
import { watchSound } from './sound'

const LARGE_JUMP_SEC = 62
const BLANK = { positionSec: 0, finishedAtMs: null, updatedAtMs: 0, revision: 0 }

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

  function savedProgress(row) {
    const book = run.books.find(({ ids }) => ids.includes(row.itemId))
    const before = rows.get(row.itemId) ?? BLANK
    const carried = latest.get(book)
    rows.set(row.itemId, row)
    // What stays under an old id is hidden, and no longer the listener's place.
    const isOldId = row.itemId !== book.ids.at(-1)
    const isCleared = row.updatedAtMs === 0 && !row.seen
    // A device can take the new id's record before it learns of the move, and go on under the old id.
    const isOvertaken = carried?.itemId === book.ids.at(-1) && row.revision === before.revision
    if (isOldId && (isCleared || row.hiddenUnsent || isOvertaken)) watch.leftIds.add(row.itemId)
    if (watch.leftIds.has(row.itemId)) return
    // Another device may be first to carry over, with an older place than this one is about to bring.
    if (carried && carried.itemId !== row.itemId && !row.dirty && row.updatedAtMs < carried.updatedAtMs)
      return void rows.set(row.itemId, before)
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
    if (isTakenAsReset) follow(device, book, row)
    if (!isCarriedOver && !isTakenAsReset) {
      // Taking over from a device that seems to play takes its place and claims it, in one write.
      const isTakenOver =
        hasChanged &&
        row.seen?.positionSec === row.positionSec &&
        before.seen?.positionSec !== row.positionSec
      if (!isOwn || isTakenOver) checkAdopted(run, device, book, row)
      if (isOwn) checkOwn(run, device, book, before, row)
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
