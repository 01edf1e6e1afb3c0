import { atom } from 'nanostores'
import type { Foundation } from '../foundation'
import { chapterSpanAt, type Span } from '../model/chapters'
import type { Player } from '../player/contract'
import type { Slot } from '../player/slot'
import { SLEEP_EXTENSION_MIN, type SleepTimer } from './contract'
import { nightLeftMin } from './nightly'
import { createWayBack, type SleepPlace } from './way-back'

const FADE_SEC = 10
// Statuses come twice a second, so the last stretch is timed, where timers run.
const LAST_STRETCH_SEC = 0.6

type Goal = { mode: 'minutes'; leftSec: number } | ({ mode: 'chapter' } & Span)

/** Driven by what is heard, so it needs no timer and is right at any speed. */
export function createSleepTimer(base: Foundation, player: Player, slot: Slot) {
  const mode = atom<'off' | Goal['mode']>('off')
  const remainingSec = atom(0)
  const volumeShare = atom(1)
  const wayBack = createWayBack(base.store, player)
  let running: { goal: Goal; setAt: SleepPlace } | null = null
  let nightlyRestsUntilMs = 0
  let cancelLastStretch = () => {}

  const nightLeftMs = () => nightLeftMin(base.settings.values.get(), base.ports.clock.nowMs()) * 60_000

  function leftSec(goal: Goal): number {
    return goal.mode === 'minutes' ? goal.leftSec : (goal.endSec - slot.positionSec.get()) / slot.speed.get()
  }

  function chapterGoal(positionSec: number): Goal & Span {
    const { chapters = [], durationSec = 0 } = slot.state.get().playable ?? {}
    return { mode: 'chapter', ...chapterSpanAt(chapters, positionSec, durationSec) }
  }

  function run(next: typeof running) {
    running = next
    cancelLastStretch()
    const left = next ? Math.max(leftSec(next.goal), 0) : 0
    mode.set(next?.goal.mode ?? 'off')
    remainingSec.set(Math.ceil(left))
    volumeShare.set(next ? Math.min(left / FADE_SEC, 1) : 1)
  }

  function start(goal: Goal) {
    const ref = slot.state.get().playable?.ref
    if (ref) run({ goal, setAt: { ref, positionSec: slot.positionSec.get() } })
  }

  function startMinutes(minutes: number) {
    if (minutes > 0 && Number.isFinite(minutes)) start({ mode: 'minutes', leftSec: minutes * 60 })
  }

  function expire() {
    if (!running) return
    const { goal, setAt } = running
    running = null
    if (goal.mode === 'chapter') slot.current()?.pauseAt(goal.endSec)
    else player.pause()
    run(null)
    wayBack.keep(setAt)
  }

  function heard(listenedSec: number) {
    wayBack.heard(listenedSec)
    const playing = slot.state.get().phase !== 'paused'
    if (!running) {
      const due = playing && nightLeftMs() > 0 && base.ports.clock.nowMs() >= nightlyRestsUntilMs
      return due && startMinutes(base.settings.values.get().nightlySleepMinutes)
    }
    const { goal } = running
    if (goal.mode === 'minutes') goal.leftSec -= listenedSec
    run(running)
    // The item's own end stops the last chapter, so that the item counts as finished.
    if (goal.mode === 'chapter' && goal.endSec === slot.state.get().playable?.durationSec) return
    const left = leftSec(goal)
    if (left <= 0) expire()
    else if (playing && left < LAST_STRETCH_SEC) cancelLastStretch = base.scheduler.after(left * 1000, expire)
  }

  slot.events.listen((event) => {
    if (event.type === 'heard') return heard(event.listenedSec)
    if (event.type === 'ended' || running?.goal.mode !== 'chapter') return
    const { goal } = running
    const atSec = slot.positionSec.get()
    const stillAhead = event.type === 'placed' && atSec >= goal.startSec && atSec < goal.endSec
    run({ ...running, goal: stillAhead ? goal : chapterGoal(atSec) })
  })
  slot.speed.listen(() => run(running))
  slot.state.listen(({ phase }) => phase !== 'playing' && run(phase === 'idle' ? null : running))

  const sleep: SleepTimer = {
    mode,
    remainingSec,
    wayBack: wayBack.offer,
    startMinutes,
    startUntilChapterEnd: () => start(chapterGoal(slot.positionSec.get())),
    extend() {
      if (!running) return
      const { goal } = running
      const isLastChapter = goal.mode === 'chapter' && goal.endSec === slot.state.get().playable?.durationSec
      // Whoever extends it is still awake, so this becomes the place to go back to.
      if (goal.mode === 'chapter' && !isLastChapter)
        start({ ...goal, endSec: chapterGoal(goal.endSec).endSec })
      else startMinutes(leftSec(goal) / 60 + SLEEP_EXTENSION_MIN)
    },
    cancel() {
      nightlyRestsUntilMs = base.ports.clock.nowMs() + nightLeftMs()
      run(null)
    },
    goBack: wayBack.take,
    dismissWayBack: wayBack.dismiss,
  }

  return {
    sleep,
    volumeShare,
    /** Call at an item's end. True when the timer ends there too, so that nothing follows. */
    stopsAtEnd(): boolean {
      if (running?.goal.mode !== 'chapter') return false
      const { setAt } = running
      run(null)
      wayBack.keep(setAt)
      return true
    },
  }
}
