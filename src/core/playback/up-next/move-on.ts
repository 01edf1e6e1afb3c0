import { atom } from 'nanostores'
import type { Foundation } from '../../foundation'
import { showsAsFinished } from '../../model/progress'
import { keyOf, type PlayableRef } from '../../model/refs'
import { waitAtMost } from '../../time/wait-at-most'
import { canPlayNow } from '../can-play'
import type { Controller } from '../controller'
import type { PlaybackParts } from '../effect-runner'
import { playUntilSound } from '../play-until-sound'
import { playbackFailureOf } from '../sources/failures'
import { ANSWER_WITHIN_MS } from '../sources/source-effect-runner'
import type { QueueEntry } from './queue'
import { sequelOf } from './what-follows'

interface PassedOver {
  ref: PlayableRef
  title: string | undefined
  reason: 'finished' | 'gone' | 'unplayable'
}

/** At the true end: the queue, then the sequel if that is switched on. What cannot play now stays queued. */
export function createMoveOn(
  { settings, scheduler }: Foundation,
  parts: PlaybackParts,
  controller: Controller,
) {
  const { accounts, downloads, libraries, progress, sync, upNext } = parts
  const passedOver = atom<readonly PassedOver[]>([])

  /** Audio that was fetched ahead would let a deleted book start. An episode's details are too large to ask for. */
  async function isGone(ref: PlayableRef): Promise<boolean> {
    if (ref.episodeId !== null || downloads.local(ref)) return false
    return libraries.details.refresh(ref).then(
      () => false,
      (error: unknown) => playbackFailureOf(error).kind === 'no-audio',
    )
  }

  /** It may have been finished on another device, or deleted, a moment ago. */
  async function reasonNotToStart({ ref, wasFinished }: QueueEntry): Promise<PassedOver['reason'] | null> {
    let gone = false
    if (accounts.connection(ref.accountId).status.get() === 'online') {
      progress.check(ref)
      const answers = [sync.push(ref.accountId), isGone(ref).then((answer) => (gone = answer))]
      await waitAtMost(scheduler, ANSWER_WITHIN_MS, Promise.all(answers))
    }
    if (gone) return 'gone'
    return !wasFinished && showsAsFinished(progress.rows.get(keyOf(ref))) ? 'finished' : null
  }

  /** Null once there is sound, or the listener has taken over. */
  async function reasonItFails(ref: PlayableRef): Promise<PassedOver['reason'] | null> {
    const failure = await playUntilSound(controller, { ref, by: 'queue' })
    if (!failure) return null
    return failure.kind === 'no-audio' ? 'gone' : 'unplayable'
  }

  async function moveOn(ended: PlayableRef): Promise<void> {
    const passed: PassedOver[] = []
    const { commands } = controller.state.get()
    const hasListenerActed = () => controller.state.get().commands !== commands

    /** Undo puts the queue back as it was. An entry that stays is only passed over again. */
    async function removeUnlessUndone(ref: PlayableRef) {
      if (controller.state.get().undo) await controller.until(({ undo }) => !undo)
      if (!hasListenerActed()) upNext.remove(ref)
    }

    async function isSettledBy(entry: QueueEntry): Promise<boolean> {
      const { ref, title } = entry
      if (!canPlayNow(parts, ref)) return false
      const knownReason = await reasonNotToStart(entry)
      if (hasListenerActed()) return true
      const reason = knownReason ?? (await reasonItFails(ref))
      if (!reason) return true
      passed.push({ ref, title, reason })
      if (reason !== 'unplayable') void removeUnlessUndone(ref)
      return false
    }

    try {
      for (const entry of upNext.entries.get()) if (await isSettledBy(entry)) return
      const sequel = settings.values.get().autoplayNext ? await sequelOf(parts, ended) : undefined
      if (sequel) await isSettledBy({ ref: sequel, wasFinished: false })
    } finally {
      if (passed.length > 0) passedOver.set(passed)
    }
  }

  return { moveOn, passedOver }
}
