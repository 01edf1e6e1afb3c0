import { createEmitter } from '../../src/core/async/emitter'
import type { Audio, AudioEvent, NowPlaying, RemoteCommand } from '../../src/core/ports'
import { NO_EFFECTS } from '../../src/core/ports/audio'
import { type HeardSpan, Playhead } from './audio-playhead'
import type { SourceAccess } from './audio-sources'
import { defaultTraits } from './audio-traits'
import type { ManualClock } from './clock'

/** A native player on the manual clock. It goes on when JavaScript timers are frozen. */
export function createFakeAudio(clock: ManualClock, access: SourceAccess = {}) {
  const events = createEmitter<AudioEvent>()
  const traits = defaultTraits()
  /** Events wait for the next report, since a native player never answers from inside a call. */
  const unsent: AudioEvent[] = []
  const head = new Playhead(traits, access, {
    onFailed(reason) {
      if (traits.reportsErrors || reason === 'seek')
        unsent.push({ type: 'failed', cue, reason, detail: reason })
    },
    onSourceEnded: (index, lengthSec) => unsent.push({ type: 'source-ended', cue, index, lengthSec }),
    beforeReply: catchUp,
    onWaitOver: report,
  })
  let cue = 0
  let rate = 1
  let volume = 1
  let effects = NO_EFFECTS
  let nowPlaying: NowPlaying | null = null
  let caughtUpAtMs = 0
  let playedSec = 0
  let prepared: { uri: string; offsetSec: number } | null = null
  let stopTicking = () => {}

  function catchUp() {
    const passedSec = (clock.monotonicMs() - caughtUpAtMs) / 1000
    caughtUpAtMs = clock.monotonicMs()
    playedSec += head.advance(passedSec * rate) / rate
  }

  function report() {
    stopTicking()
    if (head.sources.length === 0) return
    catchUp()
    head.fill()
    catchUp()
    if (head.isWanted) stopTicking = clock.setNativeTimer(traits.statusIntervalMs, report)
    unsent.push({ type: 'status', cue, phase: head.phase(), index: head.index, offsetSec: head.offsetSec })
    for (const event of unsent.splice(0)) events.emit(event)
  }

  function change(apply: () => void) {
    catchUp()
    apply()
    stopTicking()
    stopTicking = clock.setNativeTimer(0, report)
  }

  const port: Audio = {
    canDecode: (_mimeType, codec) => !traits.undecodable.includes(codec),
    prepare: ({ uri }, offsetSec) => void (prepared = { uri, offsetSec }),
    load: (newCue, sources, from, playing) =>
      change(() => {
        cue = newCue
        head.load(sources, from, playing)
      }),
    seek: (newCue, to) =>
      change(() => {
        cue = newCue
        head.seek(to)
      }),
    play: () => change(() => (head.isWanted = true)),
    pause: () => change(() => (head.isWanted = false)),
    setRate(value) {
      catchUp()
      rate = value
    },
    setVolume(value) {
      catchUp()
      volume = value
      head.isMuted = value === 0
    },
    setEffects(value) {
      catchUp()
      effects = value
      head.skipsSilence = value.shortSilences
    },
    setNowPlaying: (value) => void (nowPlaying = value),
    unload: () =>
      change(() => {
        head.unload()
        nowPlaying = null
        unsent.length = 0
      }),
    listen: events.listen,
  }

  return {
    ...port,
    traits,
    prepared: () => prepared,
    /** What the listener would hear and see now. `playedSec` is all the real time that there has been sound. */
    now() {
      catchUp()
      const { sources, source, index, offsetSec } = head
      const positionSec = sources.slice(0, index).reduce((sum, each) => sum + each.durationSec, 0) + offsetSec
      const phase = head.phase()
      return { phase, positionSec, index, offsetSec, source, rate, volume, effects, nowPlaying, playedSec }
    },
    /** All that has sounded, in order. The last span grows while it goes on. */
    heard(): readonly HeardSpan[] {
      catchUp()
      return head.heard
    },
    /** A button on the lock screen or a headset. */
    press: (command: RemoteCommand) => events.emit({ type: 'command', command }),
    /** A call, another app or an unplugged cable. */
    interrupt: port.pause,
    resumeBySystem: port.play,
    /** The machine sleeps with the sound on: time passes and nothing plays. */
    suspend(passTime: () => void) {
      catchUp()
      passTime()
      caughtUpAtMs = clock.monotonicMs()
    },
    /** Moves on with no `source-ended`, as a player does that drops a broken file. */
    passOverFile: () => change(() => head.leaveSource()),
  }
}
