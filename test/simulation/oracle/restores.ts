/** The server drops sessions this short by itself, so their absence shows nothing. */
export const SHORTEST_KEPT_SESSION_SEC = 3

export const holdingsOf = ({ control, books }) => ({
  sessions: control.sessions(),
  bookmarks: control.bookmarks(),
  places: books.map(({ ids }) => JSON.stringify(control.progress(ids.at(-1)))),
})

/**
 * A device knows a restore by listening of its own that the server confirmed and has lost. Without that, a lost place or
 * bookmark looks just like a deliberate reset, which must go on working. All else has to be put back.
 */
export function excuseTracelessLosses(run, before: ReturnType<typeof holdingsOf>) {
  const after = holdingsOf(run)
  const keptSec = new Map<string, number>(after.sessions.map(({ id, timeListening }) => [id, timeListening]))
  const lostSessions = before.sessions.filter(
    ({ id, timeListening }) =>
      timeListening > Math.max(SHORTEST_KEPT_SESSION_SEC, (keptSec.get(id) ?? 0) + 1),
  )
  const unaware = run.devices.filter(
    ({ watch }) => !lostSessions.some(({ id }) => watch.confirmedSessions.has(id)),
  )
  for (const device of unaware) device.mayTakeRestoreAsReset = true
  run.books.forEach((book, index) => {
    const isLost = before.places[index] !== after.places[index]
    if (isLost && unaware.includes(run.savesIn(book).at(-1)?.by)) run.savesIn(book).at(-1).mayBeLost = true
  })
  for (const { libraryItemId, time, title } of before.bookmarks) {
    const isLost = !after.bookmarks.some((kept) => kept.time === time)
    if (isLost && unaware.some(({ name }) => name === title))
      run.bookmarks.undecided.add(`${libraryItemId}@${time}`)
  }
}
