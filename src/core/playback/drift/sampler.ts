import { computed } from 'nanostores'
import type { Foundation } from '../../foundation'
import { createController, type Role } from '../controller'
import type { PlaybackParts } from '../effect-runner'
import type { Effect } from '../events'
import type { NamedPlace } from '../sleep/contract'
import { IDLE, isPlayIntended } from '../state'
import { SAMPLE_SEC } from './bisect'

/** What finds and plays audio. Whatever is not listed is dropped, so a sample can write nothing. */
// prettier-ignore
const SOUND_ONLY = new Set<Effect['type']>([
  'find-item', 'attach-item', 'detach-item', 'set-timer', 'log',
  'open-sources', 'check-sources', 'confirm-item', 'cancel-task', 'close-stream',
  'load-audio', 'seek-audio', 'play-audio', 'pause-audio',
])

const SAMPLING: Role = {
  // The player's own cues never get this far, so neither takes the other's statuses for its own.
  initial: { ...IDLE, lastCue: 2 ** 30 },
  takes: ({ type }) => type !== 'progress-changed',
  runs: ({ type }) => SOUND_ONLY.has(type),
}

/** Plays a few seconds from any place, by the player's own rules for sources and faults, and records nothing. */
export function createSampler(base: Foundation, parts: PlaybackParts) {
  const { state, notices, dispatch, play } = createController(base, parts, SAMPLING)
  let heardSec = 0

  function stop() {
    dispatch({ type: 'opening-cancelled' })
    dispatch({ type: 'pause-requested' })
  }

  base.ports.audio.listen((event) => {
    if (!state.get().item) return
    if (event.type !== 'command') dispatch({ type: 'engine-reported', report: event })
    else if (event.command.name === 'pause' || event.command.name === 'interrupt') stop()
  })
  notices.listen((notice) => {
    if (notice.type === 'heard' && (heardSec += notice.listenedSec) >= SAMPLE_SEC) stop()
  })

  return {
    phase: computed(state, ({ item, opening }) => {
      if (!opening && !isPlayIntended(item)) return 'over'
      return !opening && item?.isSounding ? 'playing' : 'waiting'
    }),
    failure: computed(state, ({ failure }) => failure?.cause ?? null),
    play({ ref, positionSec }: NamedPlace) {
      stop()
      heardSec = 0
      void play({ ref, by: 'remote', fromSec: positionSec })
    },
    stop,
    close: () => dispatch({ type: 'closed' }),
  }
}
