import { keyOf } from '@/core/model/refs'
import { idOn, spotsAt, statedSecOf } from '../books'
import { checkNotRedated, shownBook } from '../oracle/steps'
import { noteForUndo } from './jump'
import { play } from './play'

const refOf = (device, book) => device.ref(idOn(device, book))
const rowOf = (device, book) => device.core.progress.rows.get(keyOf(refOf(device, book)))
const anyBook = ({ dice, books }) => (dice.chance(60) ? books[0] : dice.pick(books))

/** What a listener can do with nothing loaded. Each tells the oracle what it asks for, and then asks the app. */
export const ACTIONS = {
  play(run, device, book = anyBook(run)) {
    if (book !== shownBook(run, device)) device.beforeJump = null
    return play(run, device, () => device.core.player.play(refOf(device, book)))
  },
  async playFrom(run, device, book = anyBook(run)) {
    const { files } = book.versions.at(-1)
    const fromSec = run.dice.between(0, Math.floor(statedSecOf(files)) - 2)
    run.note(() => `from ${fromSec} s of ${book.title}`)
    if (book !== shownBook(run, device) || book !== device.beforeJump?.book) device.beforeJump = null
    noteForUndo(run, device, book)
    const where = device.watch.sound.whereIn(book)
    const [rowBefore, reachedBefore, left] = [
      device.watch.savedRowOf(book),
      device.timesReached,
      device.watch.sound.startsIn(book),
    ]
    Object.assign(where, { left, asked: [...where.asked, ...spotsAt(book, fromSec)] })
    device.watch.mayMark = true
    // A jump to the very place breaks the count of listening, though not the sound.
    if (device.core.player.positionSec.get() === fromSec) device.watch.sound.totals.breaks++
    await play(run, device, () => device.core.player.play(refOf(device, book), { fromSec }))
    if (!device.core.player.failure.get()) return
    // A tap that the server turns out not to serve is taken back.
    where.asked.push(...left)
    if (device.timesReached === reachedBefore) checkNotRedated(run, device, book, rowBefore)
  },
  mark(run, device, book = anyBook(run)) {
    const { progress } = device.core
    device.watch.mayMark = true
    device.beforeJump = null
    device.watch.sound.ask(book, rowOf(device, book)?.finishedAtMs ? spotsAt(book, 0) : [])
    if (rowOf(device, book)?.finishedAtMs) return progress.markUnfinished(refOf(device, book))
    device.watch.acceptAsItIs(book)
    progress.markFinished(refOf(device, book), statedSecOf(book.versions.at(-1).files))
  },
  queue(run, device, book = run.dice.pick(run.books)) {
    device.beforeJump = null
    device.core.upNext[run.dice.pick(['add', 'playNext'])]([refOf(device, book)])
  },
  bookmark(run, device, book = anyBook(run)) {
    const { bookmarks } = device.core
    const { kept, undecided } = run.bookmarks
    const ref = refOf(device, book)
    const own = (bookmarks.rows.get(keyOf(ref))?.marks ?? []).find(({ title }) => title === device.name)
    const isRemoval = own && run.dice.chance(40)
    const timeSec = isRemoval ? own.timeSec : ++run.bookmarks.lastSec
    const mark = `${book.title}@${timeSec}`
    device.whenSaved.push(() => {
      if (!isRemoval) return kept.add(mark)
      kept.delete(mark)
      // A backup brings back what was deleted since.
      if (run.mayHaveLostTime) undecided.add(mark)
    })
    if (isRemoval) bookmarks.remove(ref, timeSec)
    else bookmarks.add(ref, timeSec, device.name)
  },
}
