import type { Foundation } from '../foundation'
import type { Playable } from '../model/item'
import { resumePositionSec, type Progress } from '../model/progress'
import { keyOf } from '../model/refs'
import { clampPosition } from '../model/timeline'
import { wantsSound, type PlaybackFailure, type PlayerState } from './contract'
import { createDeck, type Deck } from './deck'
import type { PlaybackServices } from './services'
import { rewoundSec } from './smart-rewind'
import { createSupply } from './supply'
import { watchPlayable } from './watch-playable'

interface ListeningHost {
  nextCue(): number
  stateChanged(state: PlayerState): void
  /** The position changed other than by playing. */
  placed(positionSec: number): void
  heard(positionSec: number, listenedSec: number): void
  jumped(fromSec: number, toSec: number): void
  /** Another device has gone further, and the listener must say which place stands. */
  ask(): void
  ended(): void
  failed(failure: PlaybackFailure): void
}

// While playing, the saved place trails the live one by a save interval.
const SAME_PLACE_SEC = { playing: 10, paused: 0.25 }

export type Listening = ReturnType<typeof startListening>

/** One loaded item: keeps its deck and its progress row in step, in both directions. */
export function startListening(
  base: Foundation,
  services: PlaybackServices,
  first: Playable,
  host: ListeningHost,
) {
  const { progress } = services
  const { ref } = first
  const key = keyOf(ref)
  let playable = first
  let phase: PlayerState['phase'] = 'paused'
  let attended = true
  let row = progress.rows.get(key)
  let recorder = progress.record(ref, playable.durationSec)
  let recording = true
  let following = true

  const supply = createSupply(base, services, () => playable)
  const deck: Deck = createDeck(
    base,
    supply,
    {
      playable: () => playable,
      nextCue: host.nextCue,
      heard(positionSec, listenedSec) {
        if (!recording) return
        recorder.advanced(positionSec, listenedSec)
        host.heard(deck.positionSec(), listenedSec)
      },
      soundChanged: (sounding) => enter(sounding ? 'playing' : 'waiting'),
      overruled: (playing) => (playing ? play({ attended: false }) : pause()),
      ended,
      failed(failure) {
        pause('failed')
        host.failed(failure)
      },
    },
    restingSec(row),
  )

  const wanted = () => wantsSound({ playable, phase })

  function restingSec(of: Progress | undefined): number {
    if (!of) return 0
    return of.finishedAtMs === null
      ? clampPosition(of.positionSec, playable.durationSec)
      : playable.durationSec
  }

  function enter(next: PlayerState['phase']) {
    if (next === phase) return
    phase = next
    host.stateChanged({ playable, phase })
  }

  /** Moves without recording: for rewinds, and for places that the row already has. */
  function place(toSec: number) {
    if (toSec !== deck.positionSec()) deck.seek(toSec)
    host.placed(deck.positionSec())
  }

  function pause(as: 'paused' | 'failed' = 'paused') {
    if (!wanted()) return
    enter(as)
    deck.pause()
    if (recording) recorder.stopped()
  }

  function ended() {
    enter('paused')
    recorder.ended()
    void supply.release()
    host.ended()
  }

  function seek(requestedSec: number) {
    deck.settle()
    const fromSec = deck.positionSec()
    const toSec = clampPosition(requestedSec, playable.durationSec)
    place(toSec)
    following = false
    recorder.moved(fromSec, toSec)
    following = true
    host.jumped(fromSec, toSec)
  }

  function resumeSec(): number {
    if (row?.conflict?.newer === 'there') {
      progress.choose(ref, 'there')
      return resumePositionSec(row)
    }
    if (!row || row.finishedAtMs !== null) return 0
    if (!base.settings.values.get().smartRewind) return deck.positionSec()
    const toSec = rewoundSec(row, playable.chapters, supply.connection.serverNowMs())
    return toSec === row.positionSec ? deck.positionSec() : toSec
  }

  function play(options: { attended: boolean; fromSec?: number }) {
    attended = options.attended
    if (options.fromSec !== undefined) seek(options.fromSec)
    if (wanted()) return
    if (options.fromSec === undefined) place(resumeSec())
    enter('waiting')
    deck.play()
    recorder.started()
  }

  function followRow() {
    const before = row
    row = progress.rows.get(key)
    if (!following) return
    const toSec = restingSec(row)
    if (wanted() && row?.finishedAtMs != null && row.finishedAtMs !== before?.finishedAtMs) {
      recording = false
      pause()
      recording = true
      recorder = progress.record(ref, playable.durationSec)
      return place(toSec)
    }
    if (wanted() && row?.conflict?.newer === 'there') return meetConflict(row.conflict.here !== null)
    const marginSec = wanted() ? SAME_PLACE_SEC.playing : SAME_PLACE_SEC.paused
    if (toSec !== restingSec(before) && Math.abs(toSec - deck.positionSec()) > marginSec) place(toSec)
  }

  function meetConflict(hasOwnPlace: boolean) {
    if (hasOwnPlace && attended && base.ports.device.inForeground.get()) {
      pause()
      place(restingSec(row))
      return host.ask()
    }
    const fromSec = deck.positionSec()
    place(restingSec(row))
    progress.choose(ref, 'there')
    if (hasOwnPlace) host.jumped(fromSec, deck.positionSec())
  }

  const subscriptions = [
    progress.rows.watch(key, followRow),
    supply.connection.status.listen((status) => status === 'online' && deck.hurry()),
    watchPlayable(services, first, (next, filesChanged) => {
      playable = next
      host.stateChanged({ playable, phase })
      if (!filesChanged) return
      supply.forgive()
      deck.changeSource()
    }),
  ]

  return {
    key,
    deck,
    state: (): PlayerState => ({ playable, phase }),
    playable: () => playable,
    play,
    pause: () => pause(),
    seek,
    /** Pauses on a place that playback has only just passed. */
    pauseAt(positionSec: number) {
      enter('paused')
      deck.pause()
      place(positionSec)
      recorder.advanced(positionSec, 0)
      recorder.stopped()
    },
    unload(): Promise<void> {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      pause()
      return supply.release()
    },
  }
}
