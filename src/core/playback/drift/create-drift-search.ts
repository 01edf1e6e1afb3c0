import { atom, computed } from 'nanostores'
import type { Foundation } from '../../foundation'
import { keyOf } from '../../model/refs'
import type { PlaybackFailure } from '../contract'
import type { Controller } from '../controller'
import type { PlaybackParts } from '../effect-runner'
import type { NamedPlace } from '../sleep/contract'
import type { WayBack } from '../sleep/way-back'
import { isPlayIntended } from '../state'
import type { DriftSearch } from './contract'
import { questionCountFor, stepAfter } from './bisect'
import { createSampler } from './sampler'

interface Surroundings {
  controller: Controller
  wayBack: WayBack
  /** Empties the engine, which the player is not using. */
  releaseEngine(): void
}

export function createDriftSearch(
  base: Foundation,
  parts: PlaybackParts,
  { controller, wayBack, releaseEngine }: Surroundings,
): DriftSearch {
  const sampler = createSampler(base, parts)
  const answers = atom<readonly boolean[] | null>(null)
  const isOffered = computed(wayBack.offer, (offer) => offer !== null && questionCountFor(offer.stretch) > 0)
  const leftOut = atom<readonly NamedPlace[]>([])
  const stretch = computed([wayBack.offer, leftOut], (offer, gone) =>
    (offer?.stretch ?? []).filter((part) => !gone.some(({ ref }) => keyOf(ref) === keyOf(part.ref))),
  )
  const step = computed([stretch, answers], (searched, given) => given && stepAfter(searched, given))

  function ask(given = answers.get()) {
    answers.set(given)
    const next = step.get()
    if (next && !next.isFound) sampler.play(next.place)
    else sampler.stop()
  }

  function leaveOutIfGone(failure: PlaybackFailure | null) {
    const place = step.get()?.place
    if (!place || failure?.kind !== 'no-audio') return
    if (!stretch.get().some((part) => keyOf(part.ref) !== keyOf(place.ref) && part.listenedSec > 0)) return
    leftOut.set([...leftOut.get(), place])
    ask([])
  }

  function cancel() {
    if (!answers.get()) return
    answers.set(null)
    sampler.close()
    if (!isPlayIntended(controller.state.get().item)) releaseEngine()
  }

  controller.state.listen(({ item, opening }) => (opening || isPlayIntended(item)) && cancel())
  wayBack.offer.listen(cancel)
  sampler.failure.listen(leaveOutIfGone)
  parts.accounts.beforeLeaving(async () => cancel())
  parts.accounts.beforeRemoving(async () => cancel())

  return {
    isOffered,
    step,
    leftOut,
    samplePhase: sampler.phase,
    sampleFailure: sampler.failure,
    start() {
      if (!isOffered.get() || answers.get()) return
      controller.dispatch({ type: 'opening-cancelled' })
      controller.dispatch({ type: 'engine-lent' })
      leftOut.set([])
      ask([])
    },
    answer(isRemembered) {
      if (step.get()?.isFound === false) ask([...(answers.get() ?? []), isRemembered])
    },
    takeBackAnswer: () => ask(answers.get()?.slice(0, -1)),
    replay: () => ask(),
    async accept() {
      const [found, given] = [step.get(), answers.get()]
      if (!found?.isFound) return
      cancel()
      await wayBack.take(found.place)
      const { failure, item } = controller.state.get()
      if (!failure || !isOffered.get() || isPlayIntended(item)) return
      // The answers are kept for when the book can be reached.
      controller.dispatch({ type: 'engine-lent' })
      answers.set(given)
      leaveOutIfGone(failure.cause)
    },
    cancel,
  }
}
