import { lengthSecOf, placeAfter, type Stretch } from '../sleep/unattended-stretch'
import type { DriftStep } from './contract'

/** Real time. A little over a minute, so that a timer of 32 minutes needs no sixth question. */
const CLOSE_ENOUGH_SEC = 62
export const SAMPLE_SEC = 8

export const questionCountFor = (stretch: Stretch) =>
  Math.max(Math.ceil(Math.log2(lengthSecOf(stretch) / CLOSE_ENOUGH_SEC)), 0)

/** Each answer says whether the middle of what was left is remembered. */
export function stepAfter(stretch: Stretch, answers: readonly boolean[]): DriftStep | null {
  const shareSec = (halvings: number) => lengthSecOf(stretch) / 2 ** halvings
  const rememberedSec = answers.reduce((sum, isYes, index) => sum + (isYes ? shareSec(index + 1) : 0), 0)
  const questionCount = questionCountFor(stretch)
  const isFound = answers.length >= questionCount
  const atSec = rememberedSec + (isFound ? 0 : shareSec(answers.length + 1))
  const passed = placeAfter(stretch, atSec)
  if (!passed) return null
  // An item's last instant is no sample, so that one starts a little earlier.
  const earlierSec = isFound ? 0 : Math.max(SAMPLE_SEC - passed.leftSec, 0)
  const { ref, title, positionSec } = placeAfter(stretch, Math.max(atSec - earlierSec, 0)) ?? passed
  return { place: { ref, title, positionSec }, isFound, answerCount: answers.length, questionCount }
}
