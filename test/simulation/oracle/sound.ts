import {
  type Book,
  continues,
  describe,
  fileStating,
  fileWithId,
  isAtFileEnd,
  isNear,
  type Spot,
  spotIn,
  spotsAt,
  startsAfter,
} from '../books'

/** Sound from the wrong place must stop at the next status or two. */
const LONGEST_STRAY_SEC = 3
const SETTLED_AFTER_SEC = 1.5

/** Where one device's listener is in one book, going by what they heard and did. */
export interface Whereabouts {
  /** More than one when a saved place is all there is to go by. */
  spots: Spot[]
  /** Places that were asked for, and may or may not be granted. */
  asked: Spot[]
  /** What a jump has just left, which may still be saved on the way. */
  left: Spot[]
  /** Another device's place, which comes as a number and names no file. */
  takenSec?: number
}

/** Follows what the engine really plays. Sound counts only if it goes on from where the listener is. */
export function watchSound(
  run,
  device,
  savedRowOf: (book: Book) => { positionSec; finishedAtMs } | undefined,
) {
  const whereabouts = new Map<Book, Whereabouts>()
  const totals = { soundSec: 0, straySec: 0, breaks: 0, lastSoundAtMs: -Infinity }
  let cursor = { audio: device.audio, index: 0, toSec: null }
  let straySec = 0
  let steadySec = 0

  function whereIn(book: Book): Whereabouts {
    if (!whereabouts.has(book)) whereabouts.set(book, { spots: spotsAt(book, 0), asked: [], left: [] })
    return whereabouts.get(book)
  }

  /** A saved number has to do when it is another device's, or the listener's file has gone from some version. */
  function placesIn(book: Book): Spot[] {
    const { spots, takenSec } = whereIn(book)
    const row = savedRowOf(book)
    const lostFiles = spots
      .flatMap((spot) => (isAtFileEnd(spot) ? [spot, ...startsAfter(spot.file)] : spot))
      .map(({ file }) => file)
      .filter((file) => book.versions.some(({ files }) => !files.includes(file)))
    const isOnlyNumber = row && (lostFiles.length > 0 || row.positionSec === takenSec)
    return [
      ...spots,
      ...lostFiles.flatMap(startsAfter),
      ...(isOnlyNumber ? spotsAt(book, row.positionSec) : []),
    ]
  }

  function startsIn(book: Book): Spot[] {
    const row = savedRowOf(book)
    const startsOver = !row || row.finishedAtMs !== null || isNear(row.positionSec, 0)
    return [...placesIn(book), ...whereIn(book).asked, ...(startsOver ? spotsAt(book, 0) : [])]
  }

  function hear(from: Spot, lengthSec: number) {
    const { book } = from.file
    const where = whereIn(book)
    if (!startsIn(book).some((spot) => continues(spot, from))) {
      straySec += lengthSec
      totals.straySec += lengthSec
      run.note(() => `${device.name} strays to ${describe(from)} for ${lengthSec.toFixed(1)} s`)
      if (!device.engineHasLied || straySec > LONGEST_STRAY_SEC)
        run.fail('rule 2', `${device.name} played ${describe(from)} after ${where.spots.map(describe)}`)
      return
    }
    straySec = 0
    steadySec += lengthSec
    totals.soundSec += lengthSec
    totals.lastSoundAtMs = run.time.nowMs()
    // A moment of sound may yet turn out to be a seek that did not land.
    where.asked = steadySec < SETTLED_AFTER_SEC ? [...where.asked, ...where.spots] : []
    where.spots = [{ file: from.file, offsetSec: from.offsetSec + lengthSec }]
  }

  function spotOf({ source: { uri, fileStartsSec, durationSec }, index }, sec: number): Spot {
    if (uri.startsWith('file:')) return { file: run.books[0].versions[0].files[index], offsetSec: sec }
    if (!fileStartsSec) return { file: fileWithId(run.books, uri.split('/').at(-1)), offsetSec: sec }
    const lengthsSec = fileStartsSec.map(
      (startSec, index) => (fileStartsSec[index + 1] ?? durationSec) - startSec,
    )
    return spotIn(
      lengthsSec.map((lengthSec) => fileStating(run.books, lengthSec)),
      sec,
    )
  }

  return {
    totals,
    whereIn,
    placesIn,
    startsIn,
    ask: (book: Book, spots: Spot[]) => whereIn(book).asked.push(...spots),
    /** Takes in what has sounded since the last call. */
    catchUp() {
      if (device.isKilled) return
      if (cursor.audio !== device.audio) cursor = { audio: device.audio, index: 0, toSec: null }
      const spans = device.audio.heard()
      for (let index = cursor.index; index < spans.length; index++) {
        const span = spans[index]
        const { fromSec, toSec, isMuted } = span
        const isNew = index > cursor.index || cursor.toSec === null
        const startSec = isNew ? fromSec : cursor.toSec
        if (isNew) {
          totals.breaks++
          straySec = steadySec = 0
          run.note(
            () => `${device.name} sounds from ${describe(spotOf(span, fromSec))}${isMuted ? ', muted' : ''}`,
          )
        }
        if (isMuted) totals.straySec += toSec - startSec
        else if (toSec > startSec) hear(spotOf(span, startSec), toSec - startSec)
        Object.assign(cursor, { index, toSec })
      }
    },
  }
}
