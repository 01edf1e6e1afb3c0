import { problemOf } from '@/core/car/problem'
import type { CarProblem } from '@/core/car/contract'
import type { Core } from '@/core/create-core'
import { chapterAt, chapterSpanAt } from '@/core/model/chapters'
import type { CarPlayback } from '@/core/ports'
import type { CarWords } from './words'

export function playbackOf(
  { player, items }: Core,
  { t }: CarWords,
  refusal: CarProblem | null,
): CarPlayback {
  const { playable, phase } = player.state.get()
  const positionSec = player.positionSec.get()
  const failure = player.failure.get()
  const problem = refusal ?? (phase === 'failed' && failure ? problemOf(failure.cause) : null)
  const span = chapterSpanAt(playable?.chapters ?? [], positionSec, playable?.durationSec ?? 0)
  return {
    phase: player.opening.get() ? 'waiting' : phase,
    item: playable && {
      title: playable.title,
      detail: chapterAt(playable.chapters, positionSec)?.title ?? playable.byline,
      lengthSec: span.endSec - span.startSec,
      artwork: items.cover(playable.ref, playable.coverVersion, 'large'),
    },
    positionSec: Math.max(positionSec - span.startSec, 0),
    speed: player.speed.get(),
    problem: problem && t(`problem.${problem}`),
    labels: { skipBack: t('skipBack'), skipForward: t('skipForward') },
  }
}
