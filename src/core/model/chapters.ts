import type { Chapter } from './item'
import { isMarkedFinished, type Progress } from './progress'

export interface Span {
  startSec: number
  endSec: number
}

const RESTART_AFTER_SEC = 3
const END_MARGIN_SEC = 1
// A decoder may land a few frames before the place that was asked for.
const LANDING_SEC = 0.1

/** -1 when there are no chapters, or before the first one. */
export function chapterIndexAt(chapters: readonly Chapter[], positionSec: number): number {
  const next = chapters.findIndex(({ startSec }) => startSec > positionSec + LANDING_SEC)
  return (next === -1 ? chapters.length : next) - 1
}

export function chapterAt(chapters: readonly Chapter[], positionSec: number): Chapter | undefined {
  return chapters[chapterIndexAt(chapters, positionSec)]
}

/** A chapter runs until the next one starts, or the audio ends. An item without chapters is one span. */
export function chapterSpan(chapters: readonly Chapter[], index: number, durationSec: number): Span {
  return {
    startSec: Math.min(chapters[index]?.startSec ?? 0, durationSec),
    endSec: Math.min(chapters[index + 1]?.startSec ?? durationSec, durationSec),
  }
}

export function chapterSpanAt(chapters: readonly Chapter[], positionSec: number, durationSec: number): Span {
  return chapterSpan(chapters, chapterIndexAt(chapters, positionSec), durationSec)
}

/** Dragging to the far end stays inside the span, instead of leaving the chapter or finishing the book. */
export function scrubbedToSec({ startSec, endSec }: Span, offsetSec: number): number {
  return Math.max(Math.min(startSec + offsetSec, endSec - END_MARGIN_SEC), startSec)
}

export function previousChapterSec(chapters: readonly Chapter[], positionSec: number): number {
  const index = chapterIndexAt(chapters, positionSec)
  const startSec = chapters[index]?.startSec ?? 0
  return positionSec - startSec > RESTART_AFTER_SEC ? startSec : (chapters[index - 1]?.startSec ?? 0)
}

/** Null in the last chapter. */
export function nextChapterSec(chapters: readonly Chapter[], positionSec: number): number | null {
  return chapters[chapterIndexAt(chapters, positionSec) + 1]?.startSec ?? null
}

/** The index of the saved place's chapter: -1 before the item is begun, and past the last once it is finished. */
export function chapterReached(
  chapters: readonly Chapter[],
  progress: Pick<Progress, 'positionSec' | 'finishedAtMs'> | undefined,
): number {
  if (isMarkedFinished(progress)) return chapters.length
  return progress?.positionSec ? chapterIndexAt(chapters, progress.positionSec) : -1
}

const EXCERPT_CHAPTERS = 5
/** Leaving out fewer would save little room, and cost a tap. */
const FEWEST_LEFT_OUT = 4

/** The few chapters that stand for a long list. They go by pages, so a tap on one of them moves none. */
export function chapterExcerpt(count: number, currentIndex: number): { fromIndex: number; toIndex: number } {
  if (count < EXCERPT_CHAPTERS + FEWEST_LEFT_OUT) return { fromIndex: 0, toIndex: count }
  const isUnderWay = currentIndex > 0 && currentIndex < count
  const fromIndex = isUnderWay ? currentIndex - (currentIndex % EXCERPT_CHAPTERS) : 0
  return { fromIndex, toIndex: fromIndex + EXCERPT_CHAPTERS }
}

export type ChapterState = 'heard' | 'current' | 'ahead'

/** Places are all that is known, so what lies before the current chapter counts as heard. */
export function chapterState(index: number, currentIndex: number): ChapterState {
  return index < currentIndex ? 'heard' : index === currentIndex ? 'current' : 'ahead'
}
