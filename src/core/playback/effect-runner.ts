import type { Foundation } from '../foundation'
import type { Playable } from '../model/item'
import type { Effect, FoundItem, Notice, PlaybackEvent } from './events'
import { createItemEffectRunner, type ItemEffectRunner } from './item-effect-runner'
import type { SavedPlayback } from './saved-playback'
import type { PlaybackServices } from './services'
import type { Snapshot } from './undo-snapshot'
import type { SoundChoices } from './sound/sound-choices'
import { playbackFailureOf } from './sources/failures'
import { findPlayable } from './sources/find-playable'
import { versionsOf } from './sources/watch-versions'
import type { PlayRequest } from './state'
import type { UpNext } from './up-next/queue'

export interface PlaybackParts extends PlaybackServices {
  saved: SavedPlayback
  upNext: UpNext
  soundChoices: SoundChoices
}

export function describeItem(parts: PlaybackParts, known: Playable): FoundItem {
  const { ref } = known
  const versions = versionsOf(parts, ref, parts.downloads.local(ref) ? null : known)
  const playable = versions.download ?? known
  return { playable, versions, memory: parts.saved.memoryOf(ref), speed: parts.saved.speedOf(ref) }
}

/** The latest first, so that each queue entry returns to the index that it was taken from. */
export function restoreSnapshots({ progress, saved, upNext }: PlaybackParts, snapshots: readonly Snapshot[]) {
  for (const { ref, place, queueIndex, progress: before } of [...snapshots].reverse()) {
    progress.record(ref, before.durationSec).restored(before)
    saved.saveMemory(ref, { ...saved.memoryOf(ref), place })
    if (queueIndex !== -1) upNext.move(ref, queueIndex)
  }
}

export function createEffectRunner(
  base: Foundation,
  parts: PlaybackParts,
  dispatch: (event: PlaybackEvent) => void,
) {
  const { audio } = base.ports
  const timers = new Map<string, () => void>()
  let item: ItemEffectRunner | null = null

  async function find(request: PlayRequest) {
    try {
      const found = describeItem(parts, await findPlayable(parts, request.ref))
      dispatch({ type: 'item-found', request, found })
    } catch (error) {
      base.log.note('player', 'could not open an item', error)
      dispatch({ type: 'item-not-found', request, cause: playbackFailureOf(error) })
    }
  }

  function setTimer(type: 'silence-lasted' | 'undo-expired', delayMs: number | null) {
    timers.get(type)?.()
    if (delayMs !== null)
      timers.set(
        type,
        base.scheduler.after(delayMs, () => dispatch({ type })),
      )
  }

  return function run(effect: Exclude<Effect, { notice: Notice }>) {
    switch (effect.type) {
      case 'load-audio':
        audio.setRate(effect.speed)
        return audio.load(effect.cue, effect.sources, effect.from, effect.playing)
      case 'seek-audio':
        return audio.seek(effect.cue, effect.to)
      case 'set-rate':
        return audio.setRate(effect.speed)
      case 'play-audio':
        return audio.play()
      case 'pause-audio':
        return audio.pause()
      case 'unload-audio':
        return audio.unload()
      case 'find-item':
        return void find(effect.request)
      case 'take-over':
        return void parts.progress.handOff.takeOver(
          { ref: effect.request.ref, isPlaceChosen: effect.request.fromSec !== undefined },
          () =>
            dispatch({
              type: 'item-found',
              request: effect.request,
              found: describeItem(parts, effect.playable),
            }),
        )
      case 'attach-item':
        return void (item = createItemEffectRunner(base, parts, effect.found, dispatch))
      case 'detach-item':
        item?.close()
        return void (item = null)
      case 'restore-item':
        return dispatch({
          type: 'item-restored',
          found: describeItem(parts, effect.playable),
          wantsSound: effect.wantsSound,
        })
      case 'restore-snapshots':
        return restoreSnapshots(parts, effect.snapshots)
      case 'save-last-item':
        return parts.saved.saveLastItem(effect.playable)
      case 'forget-last-item':
        return parts.saved.forgetLastItem(effect.accountId)
      case 'dequeue':
        return parts.upNext.remove(effect.ref)
      case 'set-timer':
        return setTimer(effect.event, effect.delayMs)
      case 'log':
        return base.log.note('player', effect.message)
      default:
        return item?.run(effect)
    }
  }
}
