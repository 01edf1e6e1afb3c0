import { computed, type ReadableAtom } from 'nanostores'
import type { Foundation } from '../foundation'
import { timeLeftSec } from '../model/progress'
import { keyOf, refOf } from '../model/refs'
import type { Player } from './contract'
import type { Controller } from './controller'
import type { PlaybackParts } from './effect-runner'
import { toRealSec, toSavedSec } from './timelines'
import type { JumpTarget } from './events'
import { prepare } from './sources/prepare'
import { holds, isPlayIntended, phaseOf, type PlaybackState } from './state'

/** The commands and the views that screens use. */
export function createPlayer(base: Foundation, parts: PlaybackParts, controller: Controller): Player {
  const { dispatch } = controller
  const { saved } = parts
  const view = <Value>(select: (state: PlaybackState) => Value): ReadableAtom<Value> =>
    computed(controller.state, select)
  const loadedItem = () => controller.state.get().item
  const jump = (target: JumpTarget) => dispatch({ type: 'jump-requested', target })

  function pause() {
    dispatch({ type: 'opening-cancelled' })
    dispatch({ type: 'pause-requested' })
  }

  function resume() {
    const ref = loadedItem()?.stated.ref
    if (ref) void controller.play({ ref, by: 'screen' })
  }

  function applySpeed() {
    const item = loadedItem()
    const speed = item && saved.speedOf(item.stated.ref)
    if (speed && speed !== item.speed) dispatch({ type: 'speed-changed', speed })
  }

  base.settings.values.listen((now, before) => now.defaultSpeed !== before?.defaultSpeed && applySpeed())
  saved.speeds.watchAll(applySpeed)

  return {
    state: computed(
      [view(({ item }) => item?.real ?? null), view(({ item }) => phaseOf(item))],
      (playable, phase) => ({ playable, phase }),
    ),
    positionSec: view(({ item }) => item?.positionSec ?? 0),
    speed: view(({ item }) => item?.speed ?? 1),
    opening: view(({ opening }) => opening?.ref ?? null),
    question: view(({ question }) => question),
    failure: view(({ failure }) => failure),
    undoable: view(({ undo }) => undo?.jump ?? null),
    play: (ref, options) => controller.play({ ref: refOf(ref), by: 'screen', fromSec: options?.fromSec }),
    prepare(ref) {
      if (holds(loadedItem(), ref) && isPlayIntended(loadedItem())) return
      prepare(base, parts, ref, saved.memoryOf(ref)).catch((error: unknown) =>
        base.log.note('player', 'could not prepare', error),
      )
    },
    holdsSound: () => Boolean(loadedItem()?.loaded),
    resume,
    pause,
    toggle: () => (isPlayIntended(loadedItem()) ? pause() : resume()),
    seek: (positionSec) => jump({ kind: 'position', positionSec }),
    savedSecOf(positionSec) {
      const item = loadedItem()
      return item ? toSavedSec(item, positionSec) : positionSec
    },
    positionSecOf(savedSec) {
      const item = loadedItem()
      return item ? toRealSec(item, savedSec) : savedSec
    },
    skipBack: () => jump({ kind: 'skip-back' }),
    skipForward: () => jump({ kind: 'skip-forward' }),
    previousChapter: () => jump({ kind: 'previous-chapter' }),
    nextChapter: () => jump({ kind: 'next-chapter' }),
    setSpeed(speed) {
      const ref = loadedItem()?.stated.ref
      if (ref) saved.saveSpeed(ref, speed)
    },
    speedOf: saved.speedOf,
    listenSecOf: (ref, durationSec) =>
      timeLeftSec(parts.progress.rows.get(keyOf(ref)), durationSec) / saved.speedOf(ref),
    undoJump: () => dispatch({ type: 'undo-requested' }),
    dismissQuestion: () => dispatch({ type: 'question-dismissed' }),
    close() {
      const accountId = loadedItem()?.stated.ref.accountId
      dispatch({ type: 'closed' })
      if (accountId) saved.forgetLastItem(accountId)
    },
  }
}
