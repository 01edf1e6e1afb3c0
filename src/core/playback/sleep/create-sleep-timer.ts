import { atom, computed } from 'nanostores'
import type { Foundation } from '../../foundation'
import type { Controller } from '../controller'
import type { PlaybackParts } from '../effect-runner'
import { toSavedSec } from '../engine/timeline'
import type { Notice } from '../events'
import { isPlayIntended, type LoadedItem } from '../state'
import { SLEEP_EXTENSION_MIN, type SleepTimer } from './contract'
import { chapterGoal, endsWithItem, goalAfterMove, leftSec, type Goal } from './goal'
import { nightLeftMin } from './nightly'
import { createWayBack, type SleepPlace } from './way-back'

const FADE_SEC = 10
// Statuses come twice a second, so the last stretch is timed, where timers run.
const LAST_STRETCH_SEC = 0.6

function placeOf(item: LoadedItem): SleepPlace {
  const { ref, title } = item.stated
  return { ref, title, positionSec: toSavedSec(item, item.positionSec), sleptThrough: [] }
}

/** Driven by what is heard, so it needs no timer and is right at any speed. */
export function createSleepTimer(base: Foundation, parts: PlaybackParts, controller: Controller) {
  const running = atom<{ goal: Goal; setAt: SleepPlace } | null>(null)
  const wayBack = createWayBack(base.store, parts, controller)
  const timeLeftSec = computed([running, controller.state], (timer, { item }) =>
    timer && item ? Math.max(leftSec(timer.goal, item), 0) : null,
  )
  let nightlyRestsUntilMs = 0

  const loadedItem = () => controller.state.get().item
  const nightLeftMs = () => nightLeftMin(base.settings.values.get(), base.ports.clock.nowMs()) * 60_000

  function start(goalFor: (item: LoadedItem) => Goal) {
    const item = loadedItem()
    if (item) running.set({ goal: goalFor(item), setAt: placeOf(item) })
  }

  function startMinutes(minutes: number) {
    if (minutes > 0 && Number.isFinite(minutes)) start(() => ({ mode: 'minutes', leftSec: minutes * 60 }))
  }

  function expire({ goal, setAt }: { goal: Goal; setAt: SleepPlace }) {
    controller.dispatch({ type: 'pause-requested', atSec: goal.mode === 'chapter' ? goal.endSec : undefined })
    running.set(null)
    wayBack.keep(setAt)
  }

  function heard(item: LoadedItem, listenedSec: number) {
    const before = running.get()
    wayBack.heard(listenedSec)
    if (!before) {
      const isDue =
        isPlayIntended(item) && nightLeftMs() > 0 && base.ports.clock.nowMs() >= nightlyRestsUntilMs
      return isDue && startMinutes(base.settings.values.get().nightlySleepMinutes)
    }
    const goal =
      before.goal.mode === 'minutes'
        ? { ...before.goal, leftSec: before.goal.leftSec - listenedSec }
        : before.goal
    const timer = { ...before, goal }
    const left = leftSec(goal, item)
    running.set(timer)
    if (endsWithItem(goal) || left >= LAST_STRETCH_SEC) return
    if (left <= 0) return expire(timer)
    base.scheduler.after(
      left * 1000,
      () => running.get() === timer && loadedItem()?.isSounding && expire(timer),
    )
  }

  function follow(notice: Notice) {
    const item = loadedItem()
    const timer = running.get()
    if (item && notice.type === 'heard') return heard(item, notice.listenedSec)
    if (!item || !timer) return
    if (notice.type === 'placed') running.set({ ...timer, goal: goalAfterMove(timer.goal, item) })
    if (notice.type !== 'loaded') return
    // Whoever starts another item by hand is awake.
    const sleptThrough = [...timer.setAt.sleptThrough, notice.snapshot]
    const setAt = notice.byQueue ? { ...timer.setAt, sleptThrough } : placeOf(item)
    running.set({
      setAt,
      goal: timer.goal.mode === 'chapter' ? chapterGoal(item, item.positionSec) : timer.goal,
    })
  }

  controller.notices.listen(follow)
  controller.state.listen(({ item }) => item ?? running.set(null))

  const sleep: SleepTimer = {
    mode: computed(running, (timer) => timer?.goal.mode ?? 'off'),
    remainingSec: computed(timeLeftSec, (sec) => Math.ceil(sec ?? 0)),
    wayBack: wayBack.offer,
    startMinutes,
    startUntilChapterEnd: () => start((item) => chapterGoal(item, item.positionSec)),
    // Whoever extends it is still awake, so this becomes the place to go back to.
    extend() {
      const goal = running.get()?.goal
      if (!goal) return
      if (goal.mode === 'chapter' && !endsWithItem(goal))
        start((item) => ({ ...goal, endSec: chapterGoal(item, goal.endSec).endSec }))
      else startMinutes((timeLeftSec.get() ?? 0) / 60 + SLEEP_EXTENSION_MIN)
    },
    cancel() {
      nightlyRestsUntilMs = base.ports.clock.nowMs() + nightLeftMs()
      running.set(null)
    },
    goBack: wayBack.take,
    dismissWayBack: wayBack.dismiss,
  }

  return {
    sleep,
    volumeShare: computed(timeLeftSec, (sec) => Math.min((sec ?? Infinity) / FADE_SEC, 1)),
    /** Call at an item's end. True when the timer ends there too, so that nothing follows. */
    stopsAtEnd(): boolean {
      const timer = running.get()
      if (timer?.goal.mode === 'chapter') expire(timer)
      return timer?.goal.mode === 'chapter'
    },
  }
}
