import { atom, type ReadableAtom } from 'nanostores'
import type { Foundation } from '../foundation'
import { keyOf, type PlayableRef } from '../model/refs'
import { createEmitter, type Emitter } from '../async/emitter'
import { createEffectRunner, type PlaybackParts } from './effect-runner'
import { skipsOf } from './episode-skips'
import type { Effect, Facts, Notice, PlaybackEvent } from './events'
import { reduce } from './reduce'
import { IDLE, type PlaybackState, type PlayRequest } from './state'

export interface Controller {
  state: ReadableAtom<PlaybackState>
  notices: Pick<Emitter<Notice>, 'listen'>
  /** An event that an effect or a listener causes waits until the one before it is done. */
  dispatch(event: PlaybackEvent): void
  /** Resolves once the item has been opened, refused or overtaken by a later request. */
  play(request: PlayRequest): Promise<void>
  until(holds: (state: PlaybackState) => boolean): Promise<PlaybackState>
}

/** Which events a controller follows, and which effects it may have. */
export interface Role {
  initial: PlaybackState
  takes(event: PlaybackEvent): boolean
  runs(effect: Effect): boolean
}

const LISTENING: Role = { initial: IDLE, takes: () => true, runs: () => true }

const isMove = ({ type }: Notice) => type === 'placed' || type === 'loaded'

function subjectOf(event: PlaybackEvent, { item }: PlaybackState): PlayableRef | undefined {
  return 'found' in event ? event.found.playable.ref : item?.stated.ref
}

function factsAbout(
  { ports, settings }: Foundation,
  parts: PlaybackParts,
  role: Role,
  ref: PlayableRef | undefined,
): Facts {
  const connection = ref && parts.accounts.scope(ref.accountId)?.connection
  return {
    nowMs: ports.clock.monotonicMs(),
    serverNowMs: connection?.serverNowMs() ?? ports.clock.nowMs(),
    row: ref && parts.progress.rows.get(keyOf(ref)),
    queueIndex: ref ? parts.upNext.entries.get().findIndex((entry) => keyOf(entry.ref) === keyOf(ref)) : -1,
    isPlayingElsewhere: role === LISTENING && ref !== undefined && parts.progress.handOff.mustTakeOver(ref),
    isOnline: connection?.status.get() === 'online',
    hasNetwork: ports.device.connection.get() !== 'none',
    inForeground: ports.device.inForeground.get(),
    settings: settings.values.get(),
    skips: skipsOf(parts.shows, ref),
    shortensSilences: Boolean(ref && ports.audio.setEffects && parts.soundChoices.of(ref).shortSilences),
    platform: ports.device.platform,
    canDecode: ports.audio.canDecode,
  }
}

/** The only owner of playback's state: it feeds events to the reducer, and has the effects carried out. */
export function createController(base: Foundation, parts: PlaybackParts, role = LISTENING): Controller {
  const state = atom(role.initial)
  const notices = createEmitter<Notice>()
  const run = createEffectRunner(base, parts, dispatch)
  const waiting: PlaybackEvent[] = []
  let isReducing = false

  function take(event: PlaybackEvent) {
    const facts = factsAbout(base, parts, role, subjectOf(event, state.get()))
    const [next, effects] = reduce(state.get(), event, facts)
    for (const effect of effects) if (effect.type !== 'notify' && role.runs(effect)) run(effect)
    state.set(next)
    const news = effects.flatMap((effect) => (effect.type === 'notify' ? effect.notice : []))
    // Listeners see only the new state, and would take a jump for a place that was reached by playing.
    for (const notice of [...news.filter(isMove), ...news.filter((notice) => !isMove(notice))])
      notices.emit(notice)
  }

  function dispatch(event: PlaybackEvent) {
    if (role.takes(event)) waiting.push(event)
    if (isReducing) return
    isReducing = true
    try {
      for (let next = waiting.shift(); next; next = waiting.shift()) take(next)
    } finally {
      isReducing = false
    }
  }

  async function until(holds: (state: PlaybackState) => boolean): Promise<PlaybackState> {
    // The caller's own event may still be waiting.
    await Promise.resolve()
    if (holds(state.get())) return state.get()
    return new Promise((resolve) => {
      const stop = state.listen((now) => {
        if (!holds(now)) return
        stop()
        resolve(now)
      })
    })
  }

  return {
    state,
    notices,
    dispatch,
    until,
    async play(request) {
      dispatch({ type: 'play-requested', request })
      await until(({ opening }) => opening !== request)
    },
  }
}
