import { atom, computed } from 'nanostores'
import type { Foundation } from '../../foundation'
import type { Controller } from '../controller'
import type { PlaybackParts } from '../effect-runner'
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
  const step = computed([wayBack.offer, answers], (offer, given) =>
    offer && given ? stepAfter(offer.stretch, given) : null,
  )

  function ask(given = answers.get()) {
    answers.set(given)
    const next = step.get()
    if (next && !next.isFound) sampler.play(next.place)
    else sampler.stop()
  }

  function cancel() {
    if (!answers.get()) return
    answers.set(null)
    sampler.close()
    if (!isPlayIntended(controller.state.get().item)) releaseEngine()
  }

  controller.state.listen(({ item, opening }) => (opening || isPlayIntended(item)) && cancel())
  wayBack.offer.listen(cancel)
  parts.accounts.beforeLeaving(async () => cancel())
  parts.accounts.beforeRemoving(async () => cancel())

  return {
    isOffered,
    step,
    samplePhase: sampler.phase,
    sampleFailure: sampler.failure,
    start() {
      if (!isOffered.get() || answers.get()) return
      controller.dispatch({ type: 'opening-cancelled' })
      controller.dispatch({ type: 'engine-lent' })
      ask([])
    },
    answer(isRemembered) {
      if (step.get()?.isFound === false) ask([...(answers.get() ?? []), isRemembered])
    },
    takeBackAnswer: () => ask(answers.get()?.slice(0, -1)),
    replay: () => ask(),
    async accept() {
      const found = step.get()
      if (!found?.isFound) return
      cancel()
      await wayBack.take(found.place)
    },
    cancel,
  }
}
