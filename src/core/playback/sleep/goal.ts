import { chapterSpanAt, type Span } from '../../model/chapters'
import { contentEndSec, type Skips } from '../episode-skips'
import type { LoadedItem } from '../state'

export type Goal = { mode: 'minutes'; leftSec: number } | ({ mode: 'chapter'; itemEndSec: number } & Span)

/** Real time, at the present speed. */
export function leftSec(goal: Goal, item: LoadedItem, skips: Skips): number {
  if (goal.mode === 'minutes') return goal.leftSec
  const endSec = endsWithItem(goal) ? contentEndSec(item, skips, item.positionSec) : goal.endSec
  return (endSec - item.positionSec) / item.speed
}

export function chapterGoal({ real }: LoadedItem, positionSec: number): Goal & Span {
  const span = chapterSpanAt(real.chapters, positionSec, real.durationSec)
  return { mode: 'chapter', itemEndSec: real.durationSec, ...span }
}

/** The item's own end stops its last chapter, so that the item counts as finished. */
export const endsWithItem = (goal: Goal) => goal.mode === 'chapter' && goal.endSec === goal.itemEndSec

/** After a jump, or a change of the item's lengths, the timer ends with the chapter that is then playing. */
export function goalAfterMove(goal: Goal, item: LoadedItem): Goal {
  if (goal.mode === 'minutes') return goal
  const { positionSec, real } = item
  const stands =
    goal.itemEndSec === real.durationSec && positionSec >= goal.startSec && positionSec < goal.endSec
  return stands ? goal : chapterGoal(item, positionSec)
}
