import { statedSecOf } from './books'
import { excuseTracelessLosses, holdingsOf } from './oracle/restores'

/** Things that happen on the server. Each is done to the stand-in and to the oracle's own record of the books. */

function changeFiles(run, book, files, excluded = book.versions.at(-1).excluded) {
  book.versions.push({ files, excluded })
  const { tracks } = run.control.item(book.ids.at(-1)).media
  files.forEach((file, index) => (file.ino = tracks[index].ino))
  run.note(
    () =>
      `${book.title} is now ${files.map(({ statedSec, trueSec }) => `${statedSec}/${trueSec}`).join(' ')}`,
  )
}

/** Tells the change what it needs: the book's id, its files, and the index of one of them. */
const onFiles = (fewest: number, change) => (run, book) => {
  const { files, excluded } = book.versions.at(-1)
  if (files.length >= fewest)
    change(run, book, { id: book.ids.at(-1), files, excluded, index: run.dice.between(0, files.length - 1) })
}

const specOf = ({ statedSec, trueSec }) => ({ durationSec: statedSec, trueDurationSec: trueSec, kbps: 8 })

export const FILE_CHANGES = {
  addFile: onFiles(1, (run, book, { id, files, index }) => {
    const [file, at] = [run.newFile(book), run.dice.chance(60) ? files.length : index]
    run.control.addFile(id, specOf(file), at)
    changeFiles(run, book, files.toSpliced(at, 0, file))
  }),
  removeFile: onFiles(2, (run, book, { id, files, index }) => {
    book.missing = { file: files[index], index, putBack: run.control.removeFile(id, index) }
    changeFiles(run, book, files.toSpliced(index, 1))
  }),
  putFileBack: onFiles(1, (run, book, { files }) => {
    if (!book.missing) return
    const { file, index, putBack } = book.missing
    book.missing = null
    putBack()
    changeFiles(run, book, files.toSpliced(index, 0, file))
  }),
  replaceFile: onFiles(1, (run, book, { id, files, index }) => {
    const file = run.newFile(book)
    run.control.replaceFile(id, index, specOf(file))
    changeFiles(run, book, files.with(index, file))
  }),
  reorderFiles: onFiles(2, (run, book, { id, files }) => {
    run.control.setTracks(id, [...files.keys()].reverse())
    changeFiles(run, book, files.toReversed())
  }),
  excludeFile: onFiles(2, (run, book, { id, files, excluded, index }) => {
    run.control.excludeFile(id, index)
    changeFiles(run, book, files.toSpliced(index, 1), [...excluded, files[index]])
  }),
}

function addSave(run, book, isFinished: boolean) {
  const positionSec = run.control.progress(book.ids.at(-1)).currentTime
  const save = { by: null, positionSec, isFinished, datedMs: run.time.nowMs() }
  run.savesIn(book).push(save)
  return save
}

export const OTHER_CLIENTS = {
  listenElsewhere(run, book) {
    const positionSec = run.dice.between(1, statedSecOf(book.versions.at(-1).files) - 1) + 0.125
    run.note(() => `to ${positionSec} s`)
    run.control.listen(book.ids.at(-1), { toSec: positionSec, listenedSec: 4 })
    // Other clients have no other way to say that they reached the end.
    const { isFinished, duration } = run.control.progress(book.ids.at(-1))
    addSave(run, book, isFinished && duration - positionSec <= 2)
  },
  markElsewhere(run, book) {
    if (run.control.progress(book.ids.at(-1))?.isFinished) return
    run.control.setProgress(book.ids.at(-1), { isFinished: true })
    addSave(run, book, true)
  },
  readEbook(run, book) {
    const isFinished = () => run.control.progress(book.ids.at(-1))?.isFinished
    const wasFinished = isFinished()
    const writtenAtMs = run.control.progress(book.ids.at(-1))?.lastUpdate
    run.control.readEbook(book.ids.at(-1))
    // In a book's last seconds the server finishes it at any write, in just the way that it stores a mark.
    if (isFinished() && !wasFinished) return addSave(run, book, true)
    // A record has one date. To a device that never saw its place, that place is now as new as the page turn.
    const { currentTime, finishedAt } = run.control.progress(book.ids.at(-1))
    const rows = run.devices.map(({ watch }) => watch.savedRowOf(book))
    const isSetBack = (row) => row?.seen?.updatedAtMs > writtenAtMs
    const isUninformed = (row) =>
      (row?.dirty || isSetBack(row)) &&
      (row.seen?.positionSec !== currentTime || row.seen.finishedAtMs !== finishedAt)
    if (rows.some(isUninformed) && (currentTime > 0 || wasFinished || rows.some(isSetBack)))
      addSave(run, book, wasFinished).mayBeLost = true
    for (const save of run.savesIn(book)) save.isRedatedMark ||= save.isFinished
  },
}

export const RESTORES = {
  backUpOrRestore(run) {
    if (!run.backup) return void (run.backup = run.control.backup())
    const live = run.dice.chance(50)
    run.note(() => `restored${live ? ' live' : ''}`)
    const before = holdingsOf(run)
    run.control.restoreBackup(run.backup, { live })
    excuseTracelessLosses(run, before)
    if (!live) run.breakSockets()
  },
}

export const MOVES = {
  moveFolder(run, book) {
    if (book.ids.length > 1) return
    const oldItem = run.dice.pick(['missing', 'removed'])
    book.ids.push(run.control.moveFolder(book.ids[0], { oldItem }))
    run.note(() => `the old item is ${oldItem}, the new one ${book.ids[1]}`)
    const { tracks } = run.control.item(book.ids[1]).media
    book.versions.at(-1).files.forEach((file, index) => (file.newIno = tracks[index].ino))
  },
}
