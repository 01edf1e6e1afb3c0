import { statusOf } from '@/core/model/progress'
import { keyOf } from '@/core/model/refs'
import { SHORTEST_KEPT_SESSION_SEC } from './restores'
import { checkHistory } from './steps'

const sum = (values) => [...values].reduce((total, value) => total + value, 0)

/** What was saved reaches the server exactly once, and is what sounded, but for the second that a break can cost. */
function checkListeningTime(run, server) {
  const onServer = new Map<string, number>(
    server.sessions.map(({ id, timeListening }) => [id, timeListening]),
  )
  for (const { name, watch } of run.devices) {
    const { soundSec, straySec, breaks } = watch.sound.totals
    // What is played after the last status is a guess, which is too much when the engine has fallen silent.
    const guessedSec = run.has.engine || run.has.lengths || run.has.network ? 0.5 : 0.01
    const savedSec = sum(watch.sessions.values())
    if (
      savedSec > soundSec + straySec + guessedSec * breaks + 0.01 ||
      savedSec < soundSec - 1.5 * breaks - 0.01
    )
      run.fail('rule 2', `${name} counted ${savedSec} s of ${soundSec} s, in ${breaks} stretches`)
    for (const [id, listenedSec] of watch.sessions) {
      const foundSec = onServer.get(id) ?? 0
      const mayBeLost =
        run.mayHaveLostTime || (run.wasServerRestarted && listenedSec <= SHORTEST_KEPT_SESSION_SEC)
      if (mayBeLost ? foundSec > listenedSec : foundSec !== listenedSec)
        run.fail('listening time', `the server has ${foundSec} s of ${name}'s ${listenedSec} s`)
    }
  }
}

function checkBookmarks(run, server) {
  const listed = (marks: string[]) =>
    String(marks.filter((mark) => !run.bookmarks.undecided.has(mark)).sort())
  const expected = listed([...run.bookmarks.kept])
  const onServer = run.books.flatMap(({ ids, title }) =>
    server.bookmarks
      .filter(({ libraryItemId }) => libraryItemId === ids.at(-1))
      .map(({ time }) => `${title}@${time}`),
  )
  const lists = run.devices.map((device) => [
    device.name,
    run.books.flatMap(({ ids, title }) =>
      (device.core.bookmarks.rows.get(keyOf(device.ref(ids.at(-1))))?.marks ?? []).map(
        ({ timeSec }) => `${title}@${timeSec}`,
      ),
    ),
  ])
  for (const [name, marks] of [['the server', onServer], ...lists])
    if (listed(marks) !== expected) run.fail('bookmarks', `${name} has [${listed(marks)}] for [${expected}]`)
}

function checkPlace(run, server, book) {
  const save = run.savesIn(book).findLast(({ isTakenBack }) => !isTakenBack)
  if (!save) return
  const record = server.progress.find(({ libraryItemId }) => libraryItemId === book.ids.at(-1))
  const rows = run.devices.map((device) => device.core.progress.rows.get(keyOf(device.ref(book.ids.at(-1)))))
  // Past the threshold, only its date tells a mark from the library's rule.
  const isTakenAsRule = (row) => save.isRedatedMark && row?.positionSec > (row?.finishedFromSec ?? Infinity)
  const hasMark = (row) => Boolean(row?.finishedAtMs || isTakenAsRule(row))
  const last = save.mayBeLost
    ? { positionSec: rows[0]?.positionSec ?? 0, isFinished: hasMark(rows[0]) }
    : save
  const expected = `${last.positionSec} s${last.isFinished ? ', finished' : ''}`
  if ((record?.currentTime ?? 0) !== last.positionSec || (last.isFinished && !record?.isFinished))
    run.fail(
      'merge',
      `the server has ${record?.currentTime} s of ${book.title} (${record?.isFinished}), not ${expected}`,
    )
  rows.forEach((row, index) => {
    const found = `${row?.positionSec ?? 0} s${hasMark(row) ? ', finished' : ''}`
    if (found !== expected)
      run.fail('merge', `${run.devices[index].name} has ${found} of ${book.title}, not ${expected}`)
  })
  const shown = rows.map(statusOf)
  // Only the device that played a file knows its true length, and so whether it is in the credits.
  const expectedOf = (row) =>
    record?.isFinished ? 'finished' : statusOf(rows.find((other) => other?.durationSec === row?.durationSec))
  if (rows.some((row) => statusOf(row) !== expectedOf(row)))
    run.fail('rule 3', `${book.title} shows as ${shown}, and the server says finished: ${record?.isFinished}`)
}

/** Once the network has healed and every device has been opened. */
export function checkEnding(run, server) {
  for (const book of run.books) checkPlace(run, server, book)
  checkListeningTime(run, server)
  checkBookmarks(run, server)
  for (const device of run.devices) {
    checkHistory(run, device)
    if (device.core.sync.state(device.ref('').accountId).get().waiting > 0)
      run.fail('waiting', `${device.name} still has changes to send`)
  }
}
