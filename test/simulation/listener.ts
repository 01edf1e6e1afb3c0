import { isNearlyOver, resumePositionSec } from '@/core/model/progress'
import { keyOf } from '@/core/model/refs'

/** Waits that add up to more than the app takes to ask about a Play. */
const ATTENTIVE_SEC = [2, 4, 40]
const PERCENT_ENDED = 10
const PERCENT_MARKED = 10

/**
 * One person who picks up a device, does something, and notes in `truth` what they did.
 * A deed counts once its save has begun: a kill before that takes the deed with it.
 */
export function createListener(device, { dice, weather, truth }) {
  const places = new Map()
  let unsavedDeeds = []
  let writesUntilKill = Infinity
  let killed = false
  let deeds = 0

  device.disk.beforeWrite = () => {
    if (--writesUntilKill < 0) {
      killed = true
      device.kill()
    } else unsavedDeeds.forEach((deed) => deed())
    unsavedDeeds = []
  }

  const rowOf = (book) => device.core.progress.rows.get(keyOf(device.ref(book.id)))
  const placesIn = (book) => places.get(book.id) ?? places.set(book.id, new Set()).get(book.id)

  async function revive() {
    if (!killed) return false
    killed = false
    writesUntilKill = Infinity
    unsavedDeeds = []
    await device.restart()
    return true
  }

  function reached(book, positionSec, { finished = false, leaving = null, listenedSec = 0 } = {}) {
    unsavedDeeds.push(() => {
      truth.places.set(book.id, { positionSec, finished })
      truth.listenedSec += listenedSec
      deeds++
      placesIn(book).delete(leaving)
      placesIn(book).add(positionSec)
    })
  }

  /** The app stops a listener whose Play turns out to be behind another device. This one insists. */
  function stayIfAsked(book) {
    const { progress } = device.core
    const ref = device.ref(book.id)
    const row = rowOf(book)
    const mine = truth.places.get(book.id)
    if (row.conflict?.newer === 'there' && row.conflict.here?.positionSec === mine.positionSec) {
      progress.choose(ref, 'here')
    } else if (row.finishedAtMs !== null && !mine.finished && !row.dirty) {
      progress.record(ref, book.durationSec).moved(row.positionSec, mine.positionSec)
    }
  }

  async function linger(book, deedsBefore) {
    for (const seconds of ATTENTIVE_SEC) {
      await weather.doze(seconds)
      await revive()
      if (deeds > deedsBefore) stayIfAsked(book)
    }
    writesUntilKill = Infinity
    await revive()
    if (deeds > deedsBefore) stayIfAsked(book)
    await weather.wait(4, 4)
  }

  async function play(book) {
    const ref = device.ref(book.id)
    const { progress } = device.core
    const recorder = progress.record(ref, book.durationSec)
    recorder.started()
    await weather.wait(0)
    if (killed) return
    const conflict = rowOf(book)?.conflict
    if (conflict) {
      const side = dice.pick(conflict.here ? ['here', 'there'] : ['there'])
      if (side !== conflict.newer) reached(book, conflict[side].positionSec)
      progress.choose(ref, side)
    }
    let positionSec = resumePositionSec(rowOf(book))

    for (let ticks = dice.between(1, 4); ticks > 0 && !killed; ticks--) {
      const fromSec = positionSec
      if (dice.chance(15) || positionSec > book.durationSec - 100) {
        positionSec = dice.between(1, Math.floor(book.durationSec - 100) * 1000) / 1000
        reached(book, positionSec, { leaving: Math.abs(positionSec - fromSec) < 62 ? fromSec : null })
        recorder.moved(fromSec, positionSec)
      } else {
        const listenedSec = dice.between(4, 9)
        await weather.wait(listenedSec, listenedSec)
        if (killed) return
        positionSec = Math.round(fromSec * 1000 + dice.between(1000, 3000) * listenedSec) / 1000
        reached(book, positionSec, { leaving: fromSec, listenedSec })
        recorder.advanced(positionSec, listenedSec)
        // As the audio event that carried the tick would, for timers that are frozen.
        device.core.base.scheduler.pump()
      }
      await weather.wait(0)
      if (!killed) stayIfAsked(book)
    }
    if (killed) return
    const reachesTheEnd = dice.chance(PERCENT_ENDED)
    if (reachesTheEnd) {
      reached(book, book.durationSec, { finished: true, leaving: positionSec })
      recorder.ended()
    } else if (dice.chance(PERCENT_MARKED)) {
      reached(book, positionSec, { finished: true })
      progress.markFinished(ref, book.durationSec)
      await weather.wait(2, 2)
      if (killed || dice.chance(50) || isNearlyOver(rowOf(book))) return
      reached(book, positionSec)
      progress.markUnfinished(ref)
    } else recorder.stopped()
  }

  function editBookmarks(book) {
    const ref = device.ref(book.id)
    const { bookmarks } = device.core
    const own = (bookmarks.rows.get(keyOf(ref))?.marks ?? []).filter(({ title }) => title === device.name)
    if (own.length > 0 && dice.chance(40)) {
      const { timeSec } = dice.pick(own)
      unsavedDeeds.push(() => truth.bookmarks.delete(`${book.id}@${timeSec}`))
      bookmarks.remove(ref, timeSec)
    } else {
      const timeSec = ++truth.lastBookmarkSec
      unsavedDeeds.push(() => truth.bookmarks.add(`${book.id}@${timeSec}`))
      bookmarks.add(ref, timeSec, device.name)
    }
  }

  return {
    device,
    rowOf,
    /** Every place at which this device was left, which it must still be able to show. */
    placesIn,
    async act(book) {
      if (dice.chance(30)) writesUntilKill = dice.between(0, 12)
      device.clock.freezeTimers(dice.chance(25))
      if (dice.chance(30)) editBookmarks(book)
      const deedsBefore = deeds
      await play(book)
      await linger(book, deedsBefore)
      device.clock.freezeTimers(false)
    },
  }
}
