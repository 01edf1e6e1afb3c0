import { toSavedSec } from '../timelines'
import type { Notice } from '../events'
import type { LoadedItem } from '../state'
import type { NamedPlace } from './contract'
import { chapterGoal, goalAfterMove, type Goal } from './goal'
import { lengthen } from './unattended-stretch'
import type { SleepPlace } from './way-back'

/** What the listener asked for, which is what a timer that runs again gets. */
export type SleepLength = { minutes: number } | 'chapter'

export interface RunningTimer {
  length: SleepLength
  goal: Goal
  setAt: SleepPlace
  /** The player's count of commands when the stretch began. */
  commands: number
}

function placeOf(item: LoadedItem): NamedPlace {
  const { ref, title } = item.stated
  return { ref, title, positionSec: toSavedSec(item, item.positionSec) }
}

export function awakeAt(item: LoadedItem): SleepPlace {
  const place = placeOf(item)
  return { ...place, sleptThrough: [], stretch: lengthen([], place, 0), ranOutOfAudio: false }
}

export function afterHearing(timer: RunningTimer, item: LoadedItem, listenedSec: number): RunningTimer {
  const { goal, setAt } = timer
  return {
    ...timer,
    goal: goal.mode === 'minutes' ? { ...goal, leftSec: goal.leftSec - listenedSec } : goal,
    setAt: { ...setAt, stretch: lengthen(setAt.stretch, placeOf(item), listenedSec) },
  }
}

/** Whoever pauses, skips or seeks is awake, so the search for the last thing remembered starts there. */
export function afterCommands(timer: RunningTimer, commands: number): RunningTimer {
  return commands === timer.commands ? timer : { ...timer, commands, setAt: { ...timer.setAt, stretch: [] } }
}

export function afterNotice(timer: RunningTimer, item: LoadedItem, notice: Notice): RunningTimer {
  if (notice.type === 'placed') return { ...timer, goal: goalAfterMove(timer.goal, item) }
  if (notice.type !== 'loaded') return timer
  const sleptThrough = [...timer.setAt.sleptThrough, notice.snapshot]
  return {
    ...timer,
    // Whoever starts another item by hand is awake.
    setAt: notice.byQueue ? { ...timer.setAt, sleptThrough } : awakeAt(item),
    goal: timer.goal.mode === 'chapter' ? chapterGoal(item, item.positionSec) : timer.goal,
  }
}
