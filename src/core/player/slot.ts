import { atom } from 'nanostores'
import type { Foundation } from '../foundation'
import type { Playable } from '../model/item'
import type { PlayableRef } from '../model/refs'
import { createSignal } from '../model/signal'
import type { PlaybackFailure, PlayerState } from './contract'
import { createLastItem } from './last-item'
import { startListening, type Listening } from './listening'
import type { PlaybackServices } from './services'
import { createSpeeds } from './speeds'
import { createUndoOffer } from './undo-offer'

type PlaybackEvent =
  | { type: 'heard'; listenedSec: number }
  | { type: 'placed' }
  | { type: 'loaded' }
  | { type: 'ended'; ref: PlayableRef }

export type Slot = ReturnType<typeof createSlot>

/** Holds the one loaded item, and publishes what it does. */
export function createSlot(base: Foundation, services: PlaybackServices) {
  const state = atom<PlayerState>({ playable: null, phase: 'idle' })
  const positionSec = atom(0)
  const speed = atom(1)
  const question = atom<Playable | null>(null)
  const failure = atom<{ ref: PlayableRef; cause: PlaybackFailure } | null>(null)
  const events = createSignal<PlaybackEvent>()
  const undo = createUndoOffer(base.scheduler)
  const speeds = createSpeeds(base)
  const lastItem = createLastItem(base.store)
  let current: Listening | null = null
  let cues = 0

  function applySpeed() {
    if (!current) return
    speed.set(speeds.of(current.playable().ref))
    current.deck.setRate(speed.get())
  }

  function publish(next: PlayerState) {
    if (next.playable && next.playable !== state.get().playable) lastItem.keep(next.playable)
    state.set(next)
  }

  function release(): Promise<void> {
    const released = current?.unload()
    current = null
    undo.withdraw()
    return released ?? Promise.resolve()
  }

  function load(playable: Playable): Listening {
    void release()
    const { ref } = playable
    const listening: Listening = startListening(base, services, playable, {
      nextCue: () => ++cues,
      stateChanged: publish,
      placed(atSec) {
        positionSec.set(atSec)
        events.emit({ type: 'placed' })
      },
      heard(atSec, listenedSec) {
        positionSec.set(atSec)
        events.emit({ type: 'heard', listenedSec })
      },
      jumped: undo.jumped,
      ask: () => question.set(listening.playable()),
      ended() {
        positionSec.set(listening.playable().durationSec)
        events.emit({ type: 'ended', ref })
      },
      failed: (cause) => failure.set({ ref, cause }),
    })
    current = listening
    applySpeed()
    positionSec.set(listening.deck.positionSec())
    publish(listening.state())
    events.emit({ type: 'loaded' })
    return listening
  }

  base.settings.values.listen((now, before) => now.defaultSpeed !== before?.defaultSpeed && applySpeed())

  return {
    state,
    positionSec,
    speed,
    question,
    failure,
    events,
    undo,
    lastItem,
    current: () => current,
    load,
    speedOf: speeds.of,
    setSpeed(value: number) {
      if (current) speeds.remember(current.playable().ref, value)
      applySpeed()
    },
    /** Stops at once, and resolves when the server has been told. */
    empty(): Promise<void> {
      const released = release()
      base.ports.audio.unload()
      question.set(null)
      failure.set(null)
      state.set({ playable: null, phase: 'idle' })
      positionSec.set(0)
      return released
    },
  }
}
