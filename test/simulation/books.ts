/** What is really on the server's disk. A file's stated length is unique, so it also names the file. */
export interface File {
  book: Book
  ino?: string
  /** After a move. */
  newIno?: string
  statedSec: number
  trueSec: number
}

export interface Version {
  files: File[]
  excluded: File[]
}

export interface Book {
  title: string
  /** Oldest first. A move gives it another. */
  ids: string[]
  /** Oldest first. */
  versions: Version[]
}

/** A moment of audio, whatever the book's timeline says of it. */
export interface Spot {
  file: File
  offsetSec: number
}

/** An engine is believed within 3 s, and reports once a second. */
export const NEAR_SEC = 4.5

export const isNear = (aSec: number, bSec: number) => Math.abs(aSec - bSec) <= NEAR_SEC
export const statedSecOf = (files: File[]) => files.reduce((sum, file) => sum + file.statedSec, 0)
const hasId = ({ ino, newIno }: File, fileId: string) => fileId === ino || fileId === newIno
export const isAtFileEnd = ({ file, offsetSec }: Spot) => offsetSec >= file.trueSec - NEAR_SEC
export const describe = ({ file, offsetSec }: Spot) => `${offsetSec.toFixed(1)} s of file ${file.statedSec}`

/** The listener finds a book in Continue listening if it is there, and else in the library as the device has it. */
export function idOn(device, book: Book): string {
  const isListed = (id: string) => device.core.libraries.summary(device.ref(id))?.unplayable === null
  const row = device.watch.savedRowOf(book)
  const isBegun =
    row && (row.positionSec > 0 || row.finishedAtMs !== null) && !device.watch.leftIds.has(row.itemId)
  return isBegun ? row.itemId : (book.ids.findLast(isListed) ?? book.ids.at(-1))
}

export function spotIn(files: File[], savedSec: number): Spot {
  let offsetSec = savedSec
  for (const file of files) {
    if (offsetSec < file.statedSec || file === files.at(-1)) return { file, offsetSec }
    offsetSec -= file.statedSec
  }
}

/** All that a saved place may mean, since it does not say which version it was saved in. */
export const spotsAt = (book: Book, savedSec: number): Spot[] =>
  book.versions.flatMap(({ files }) => [spotIn(files, savedSec), spotIn(files, savedSec + 0.06)])

/** The start of each file that has followed this one. */
export const startsAfter = (file: File): Spot[] =>
  file.book.versions.flatMap(({ files }) =>
    files.filter((_, index) => files[index - 1] === file).map((next) => ({ file: next, offsetSec: 0 })),
  )

/** Whether a saved place is a fair name for the spot, in a version that has its file. */
export function names(savedSec: number, spot: Spot): boolean {
  const { file, offsetSec } = spot
  return file.book.versions.some(({ files }) => {
    const index = files.indexOf(file)
    if (index === -1) return false
    const offsetsSec = [
      index === files.length - 1 ? offsetSec : Math.min(offsetSec, file.statedSec),
      ...(isAtFileEnd(spot) ? [file.trueSec, file.statedSec] : []),
    ]
    return offsetsSec.some((sec) => isNear(statedSecOf(files.slice(0, index)) + sec, savedSec))
  })
}

/** Whether sound that starts at `next` neither repeats nor skips anything after `spot`. */
export function continues(spot: Spot, next: Spot): boolean {
  const isBorder = (before: Spot, after: Spot) =>
    isAtFileEnd(before) &&
    after.offsetSec <= NEAR_SEC &&
    before.file.book.versions.some(
      ({ files }) => files.includes(before.file) && files[files.indexOf(before.file) + 1] === after.file,
    )
  const isSame = isNear(spot.offsetSec, next.offsetSec) || (isAtFileEnd(spot) && isAtFileEnd(next))
  return (spot.file === next.file && isSame) || isBorder(spot, next) || isBorder(next, spot)
}

const filesOf = (books: Book[]) => books.flatMap(({ versions }) => versions.flatMap(({ files }) => files))

export const fileWithId = (books: Book[], fileId: string) =>
  filesOf(books).find((file) => hasId(file, fileId))
export const fileStating = (books: Book[], statedSec: number) =>
  filesOf(books).find((file) => Math.abs(file.statedSec - statedSec) < 1e-6)
