import { type Book, describe, isAtFileEnd, statedSecOf } from '../books'

const allFilesOf = ({ files, excluded }) => [...files, ...excluded]

/** Rule 3, for a book that the player has finished by itself. Without a network it goes by a version that it knows. */
export function checkEnd(run, device, book: Book) {
  const { watch } = device
  const present = book.versions.at(-1)
  const known = run.has.network ? book.versions : [present]
  const spots = watch.sound.placesIn(book)
  const ended = known.filter(({ files }) =>
    spots.some((spot) => spot.file === files.at(-1) && isAtFileEnd(spot)),
  )
  const isDownloaded = device.downloaded.has(book)
  // A download of the same length or longer than the server's version has a true end of its own.
  const hasOwnEnd =
    isDownloaded &&
    book.versions.some(
      ({ files }) =>
        statedSecOf(files) >= statedSecOf(present.files) - 1 &&
        spots.some((spot) => spot.file === files.at(-1) && isAtFileEnd(spot)),
    )
  if (ended.length === 0 && !hasOwnEnd)
    return run.fail('rule 3', `${device.name} finished ${book.title} at ${spots.map(describe)}`)
  const lacksFiles = (version) =>
    book.versions.some(
      (earlier) =>
        watch.versionsPlayed.has(earlier) &&
        earlier.files.length > allFilesOf(version).length &&
        statedSecOf(earlier.files) > statedSecOf(allFilesOf(version)) + 1,
    )
  if (!isDownloaded && ended.every(lacksFiles))
    run.fail('rule 3', `${device.name} finished ${book.title} without its missing files`)
}
