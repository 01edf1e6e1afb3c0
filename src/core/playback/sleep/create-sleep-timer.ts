import { atom, computed } from 'nanostores'
import type { Foundation } from '../../foundation'
import type { Controller } from '../controller'
import type { PlaybackParts } from '../effect-runner'
import { skipsOf } from '../episode-skips'
import type { Notice } from '../events'
import { isPlayIntended, type LoadedItem } from '../state'
import { SLEEP_EXTENSION_MIN, type SleepTimer } from './contract'
import { chapterGoal, endsWithItem, leftSec, type Goal } from './goal'
import { nightLeftMin } from './nightly'
import { afterCommands, afterHearing, afterNotice, awakeAt } from './running-timer'
import type { RunningTimer, SleepLength } from './running-timer'
import { watchForWakefulness } from './still-awake'
import { createWayBack } from './way-back'

const FADE_SEC = 10
// Statuses come twice a second, so the last stretch is timed, where timers run.
const LAST_STRETCH_SEC = 0.6
const RUNS_AGAIN_WITHIN_MS = 5 * 60_000

/** Driven by what is heard, so it needs no timer and is right at any speed. */
export function createSleepTimer(base: Foundation, parts: PlaybackParts, controller: Controller) {
  const { clock, device } = base.ports
  const running = atom<RunningTimer | null>(null)
  const wayBack = createWayBack(base.store, parts, controller)
  const leftOf = ({ goal }: RunningTimer, item: LoadedItem) =>
    leftSec(goal, item, skipsOf(parts.shows, item.stated.ref))
  const timeLeftSec = computed([running, controller.state], (timer, { item }) =>
    timer && item ? Math.max(leftOf(timer, item), 0) : null,
  )
  const volumeShare = computed(timeLeftSec, (sec) => Math.min((sec ?? Infinity) / FADE_SEC, 1))
  const isFading = computed(volumeShare, (share) => share < 1)
  let nightlyRestsUntilMs = 0
  /** By the wall clock, since the other one stands still while a phone sleeps. */
  let latest: { ranAtMs: number; length: SleepLength } | null = null

  const loadedItem = () => controller.state.get().item
  const nightLeftMs = () => nightLeftMin(base.settings.values.get(), clock.nowMs()) * 60_000

  function start(length: SleepLength, ownGoal?: Goal) {
    const { item, commands } = controller.state.get()
    if (!item) return
    const goal: Goal =
      ownGoal ??
      (length === 'chapter'
        ? chapterGoal(item, item.positionSec)
        : { mode: 'minutes', leftSec: length.minutes * 60 })
    latest = { ranAtMs: clock.nowMs(), length }
    running.set({ length, goal, setAt: awakeAt(item), commands })
  }

  // Whoever extends it is still awake, so this becomes the place to go back to.
  function extend() {
    const [timer, item] = [running.get(), loadedItem()]
    if (!timer || !item) return
    const { length, goal } = timer
    if (goal.mode === 'chapter' && !endsWithItem(goal))
      start(length, { ...goal, endSec: chapterGoal(item, goal.endSec).endSec })
    else start(length, { mode: 'minutes', leftSec: (timeLeftSec.get() ?? 0) + SLEEP_EXTENSION_MIN * 60 })
  }

  function runAgain() {
    const length = (running.get() ?? latest)?.length
    if (length === 'chapter' && running.get()) extend()
    else if (length) start(length)
  }

  function turnOff() {
    latest = null
    running.set(null)
  }

  function expire({ goal, setAt }: RunningTimer, ranOutOfAudio = false) {
    controller.dispatch({ type: 'pause-requested', atSec: goal.mode === 'chapter' ? goal.endSec : undefined })
    running.set(null)
    wayBack.keep({ ...setAt, ranOutOfAudio })
  }

  function heard(item: LoadedItem, listenedSec: number) {
    const before = running.get()
    wayBack.heard(listenedSec)
    if (!before) {
      const isDue = isPlayIntended(item) && nightLeftMs() > 0 && clock.nowMs() >= nightlyRestsUntilMs
      return isDue && start({ minutes: base.settings.values.get().nightlySleepMinutes })
    }
    const timer = afterHearing(afterCommands(before, controller.state.get().commands), item, listenedSec)
    const left = leftOf(timer, item)
    latest = { ranAtMs: clock.nowMs(), length: timer.length }
    running.set(timer)
    if (endsWithItem(timer.goal) || left >= LAST_STRETCH_SEC) return
    if (left <= 0) return expire(timer)
    base.scheduler.after(
      left * 1000,
      () => running.get() === timer && loadedItem()?.isSounding && expire(timer),
    )
  }

  function follow(notice: Notice) {
    const [timer, item] = [running.get(), loadedItem()]
    if (item && notice.type === 'heard') heard(item, notice.listenedSec)
    else if (item && timer) running.set(afterNotice(timer, item, notice))
  }

  controller.notices.listen(follow)
  controller.state.listen(({ item }) => !item && running.get() && turnOff())
  parts.accounts.activeId.listen(turnOff)

  const sleep: SleepTimer = {
    mode: computed(running, (timer) => timer?.goal.mode ?? 'off'),
    remainingSec: computed(timeLeftSec, (sec) => Math.ceil(sec ?? 0)),
    feelsShakes: device.watchMotion !== undefined,
    wayBack: wayBack.offer,
    startMinutes: (minutes) => void (minutes > 0 && Number.isFinite(minutes) && start({ minutes })),
    startUntilChapterEnd: () => start('chapter'),
    extend,
    cancel() {
      nightlyRestsUntilMs = clock.nowMs() + nightLeftMs()
      turnOff()
    },
    goBack: () => wayBack.take(),
    dismissWayBack: wayBack.dismiss,
  }

  return {
    sleep,
    wayBack,
    volumeShare,
    interpret: watchForWakefulness(base.ports, controller, {
      isFading,
      hasJustEnded: () =>
        (isFading.get() || !running.get()) &&
        clock.nowMs() - (latest?.ranAtMs ?? -Infinity) < RUNS_AGAIN_WITHIN_MS,
      runAgain,
      turnOff,
    }),
    /** Call at an item's end. True when the timer ends there too, so that nothing follows. */
    stopsAtEnd(): boolean {
      const timer = running.get()
      if (timer?.goal.mode === 'chapter') expire(timer)
      return timer?.goal.mode === 'chapter'
    },
    /** Call when nothing has followed an item's end. */
    ranOutOfAudio() {
      const timer = running.get()
      if (timer?.commands === controller.state.get().commands) expire(timer, true)
    },
  }
}
