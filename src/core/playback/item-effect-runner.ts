import type { Foundation } from '../foundation'
import { keyOf } from '../model/refs'
import type { FoundItem, ItemEffect, PlaybackEvent } from './events'
import type { SavedPlayback } from './saved-playback'
import type { PlaybackServices } from './services'
import { createSourceEffectRunner } from './sources/source-effect-runner'
import { watchVersions } from './sources/watch-versions'

export type ItemEffectRunner = ReturnType<typeof createItemEffectRunner>

/** Carries out the effects of the loaded item, and reports what happens to it outside the player. */
export function createItemEffectRunner(
  base: Foundation,
  services: PlaybackServices & { saved: SavedPlayback },
  { playable: { ref, durationSec }, versions }: FoundItem,
  dispatch: (event: PlaybackEvent) => void,
) {
  const { progress, saved } = services
  const sources = createSourceEffectRunner(base, services, ref, dispatch)
  const recorder = progress.record(ref, durationSec)
  const subscriptions = [
    watchVersions(services, ref, versions, (next) => dispatch({ type: 'item-described', versions: next })),
    progress.onPlaceChanged(({ before, after, origin }) => {
      if (origin !== 'player' && keyOf(after) === keyOf(ref)) dispatch({ type: 'progress-changed', before })
    }),
  ]

  return {
    run(effect: ItemEffect) {
      if ('lengths' in effect) recorder.resized(effect.lengths.wholeSec, effect.lengths.statedSec)
      switch (effect.type) {
        case 'record-start':
          return recorder.started()
        case 'record-heard':
          return recorder.advanced(effect.savedSec, effect.listenedSec)
        case 'record-move':
          return recorder.moved(effect.savedSec)
        case 'record-stop':
          return recorder.stopped()
        case 'record-interruption':
          return recorder.interrupted()
        case 'record-end':
          return recorder.ended()
        case 'accept-other-place':
          return progress.choose(ref, 'there')
        case 'remember-files':
          return saved.saveMemory(ref, effect.memory)
        default:
          return sources.run(effect)
      }
    },
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      sources.close()
    },
  }
}
