import { keyOf } from '@/core/model/refs'
import { idOn, isNear } from '../books'

/** An outage that the player waits through, after which the network heals. */
const OUTAGE_SEC = 50
const LONGEST_SILENCE_SEC = 180
const LONGEST_REPORT_GAP_SEC = 90
const FASTEST_SPEED = 3.6

export const shownBook = (run, device) =>
  run.books.find(({ ids }) => ids.includes(device.core.player.state.get().playable?.ref.itemId))

export const wantsSound = (device) => ['playing', 'waiting'].includes(device.core.player.state.get().phase)

export function shownVersion(run, device) {
  const lengths = (files) => String(files.map(({ ino }) => ino))
  const shown = String(device.core.player.state.get().playable?.tracks.map(({ fileId }) => fileId))
  return shownBook(run, device)?.versions.findLast(({ files }) => lengths(files) === shown)
}

/** Rule 4. A download goes on being played as it is. */
export function checkItemIsPresent(run, device) {
  const book = shownBook(run, device)
  if (!book || run.has.network || device.downloaded.has(book) || book.ids.length > 1) return
  if (shownVersion(run, device) !== book.versions.at(-1))
    run.fail('rule 4', `${device.name} plays an outdated ${book.title}`)
}

/** Another client that seems to play on is listed once, at its latest place. */
function nextReportsAfter(run, book, positionSec: number) {
  const reports = run.savesIn(book).filter(({ by }) => by === null)
  const first = reports.find((report) => report.positionSec === positionSec)
  return reports.filter(({ positionSec: laterSec, datedMs }) => {
    const passedSec = (datedMs - first?.datedMs) / 1000
    return (
      passedSec < LONGEST_REPORT_GAP_SEC &&
      laterSec > positionSec &&
      laterSec <= positionSec + passedSec * FASTEST_SPEED
    )
  })
}

/** Rule 5, for places. */
export function checkHistory(run, device) {
  const { history, rows } = device.core.progress
  for (const { book, positionSec } of device.watch.replaced) {
    const places = book.ids.flatMap((id) => {
      const key = keyOf(device.ref(id))
      return [rows.get(key), rows.get(key)?.conflict?.here, ...(history.get(key)?.entries ?? [])]
    })
    const isListed = (kept) =>
      places.some((place) => place && Math.abs(place.positionSec - kept.positionSec) < 1.5)
    if (![{ positionSec }, ...nextReportsAfter(run, book, positionSec)].some(isListed))
      run.fail('rule 5', `${device.name} has lost ${positionSec} s of ${book.title} from History`)
  }
}

/** Rule 1. A place that is dated anew replaces what other devices have heard meanwhile. */
export function checkNotRedated(run, device, book, before = { positionSec: 0, updatedAtMs: 0 }) {
  const row = device.watch.savedRowOf(book)
  if (row?.positionSec === before.positionSec && row.updatedAtMs > before.updatedAtMs + 1000)
    run.fail('rule 1', `a refused tap made ${device.name}'s old place in ${book.title} the newest`)
}

/** All that Undo must put back. */
export function stateOf(run, device) {
  const { progress, upNext } = device.core
  return {
    loaded: shownBook(run, device)?.title,
    queue: String(upNext.entries.get().map(({ ref }) => ref.itemId)),
    places: run.books.map((book) => {
      const row = progress.rows.get(keyOf(device.ref(idOn(device, book))))
      return { positionSec: row?.positionSec ?? 0, isFinished: Boolean(row?.finishedAtMs) }
    }),
  }
}

/** Rule 5, for Undo. */
export function checkRestored(run, device, { state: before, overtaken }) {
  const now = stateOf(run, device)
  const isSamePlace = ({ positionSec, isFinished }, index) =>
    overtaken.has(run.books[index]) ||
    (isNear(positionSec, now.places[index].positionSec) && isFinished === now.places[index].isFinished)
  if (now.loaded !== before.loaded || now.queue !== before.queue || !before.places.every(isSamePlace))
    run.fail('rule 5', `Undo on ${device.name} gave ${JSON.stringify(now)} for ${JSON.stringify(before)}`)
}

/** Rule 6. Waits for as long as the player wants sound and has none. */
export async function awaitSoundOrMessage(run, device) {
  const { totals, catchUp } = device.watch.sound
  const isSilent = () => {
    catchUp()
    return !device.isKilled && wantsSound(device) && run.time.nowMs() - totals.lastSoundAtMs > 1000
  }
  for (let waitedSec = 0; isSilent();) {
    if (waitedSec > LONGEST_SILENCE_SEC)
      return run.fail('rule 6', `${device.name} stays silent without a word`)
    if (waitedSec >= OUTAGE_SEC || (waitedSec >= 6 && !run.dice.chance(60))) run.heal(device)
    const stepSec = waitedSec < 6 ? 2 : 10
    await run.network.wait(stepSec, stepSec)
    waitedSec += stepSec
  }
}
