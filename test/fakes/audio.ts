import { createEmitter } from '../../src/core/async/emitter'
import type {
  Audio,
  AudioEvent,
  AudioFailureReason,
  AudioPhase,
  AudioPlace,
  AudioSource,
  NowPlaying,
  RemoteCommand,
} from '../../src/core/ports'
import { type OpenedSource, openLocal, openRemote, type SourceAccess } from './audio-sources'
import { defaultTraits } from './audio-traits'
import type { ManualClock } from './clock'

/** An unbroken stretch of sound, in one source's own time. */
export interface HeardSpan {
  source: AudioSource
  index: number
  fromSec: number
  toSec: number
}

/** A native player on the manual clock. It goes on when JavaScript timers are frozen. */
export function createFakeAudio(clock: ManualClock, access: SourceAccess = {}) {
  const events = createEmitter<AudioEvent>()
  const traits = defaultTraits()
  const heard: HeardSpan[] = []
  /** Events wait for the next report, since a native player never answers from inside a call. */
  const unsent: AudioEvent[] = []
  let sources: AudioSource[] = []
  let cue = 0
  let index = 0
  let offsetSec = 0
  let lengthSec = Infinity
  let bufferedToSec = 0
  let request: object | null = null
  let isLanding = false
  let wanted = false
  let broken = false
  let ended = false
  let rate = 1
  let volume = 1
  let nowPlaying: NowPlaying | null = null
  let caughtUpAtMs = 0
  let playedSec = 0
  let prepared: { uri: string; offsetSec: number } | null = null
  let stopTicking = () => {}

  function phase(): AudioPhase {
    if (ended) return 'ended'
    if (!wanted || sources.length === 0) return 'paused'
    return offsetSec < bufferedToSec ? 'playing' : 'waiting'
  }

  function breakDown(reason: AudioFailureReason) {
    broken = true
    bufferedToSec = offsetSec
    if (traits.reportsErrors || reason === 'seek')
      unsent.push({ type: 'failed', cue, reason, detail: reason })
  }

  function receive(opened: OpenedSource, aheadSec: number) {
    const outcome = opened.isSeekable ? traits.seekOutcome(sources[index]) : 'refused'
    const missed = isLanding && offsetSec > 0 && outcome !== 'lands'
    isLanding = false
    if (missed && outcome === 'refused') return breakDown('seek')
    if (missed) offsetSec = bufferedToSec = 0
    lengthSec = opened.lengthSec
    bufferedToSec += aheadSec
  }

  function fill() {
    const source = sources[index]
    if (!source || broken || request || bufferedToSec - offsetSec > traits.bufferSec / 2) return
    if (traits.failsToDecode(source)) return breakDown('decode')
    if (!access.fetch || !source.uri.startsWith('http')) return receive(openLocal(source, access), Infinity)
    if (bufferedToSec >= lengthSec && bufferedToSec > offsetSec) return
    const mine = (request = {})
    void openRemote(source, bufferedToSec, access)
      .catch(() => null)
      .then((opened) => {
        if (request === mine) catchUp()
        if (request !== mine) return
        request = null
        const starved = offsetSec >= bufferedToSec
        if (opened) receive(opened, traits.bufferSec)
        else if (starved) breakDown('network')
        if (starved) report()
      })
  }

  function moveTo(place: AudioPlace) {
    ;({ index, offsetSec } = place)
    ;[bufferedToSec, lengthSec, request, ended, isLanding] = [offsetSec, Infinity, null, false, true]
  }

  function sound(stepSec: number) {
    const last = heard.at(-1)
    const source = sources[index]
    if (last?.source === source && last.toSec === offsetSec) last.toSec += stepSec
    else heard.push({ source, index, fromSec: offsetSec, toSec: offsetSec + stepSec })
    offsetSec += stepSec
    playedSec += stepSec / rate
  }

  function leaveSource() {
    if (index < sources.length - 1) moveTo({ index: index + 1, offsetSec: 0 })
    else ended = true
  }

  function catchUp() {
    let leftSec = ((clock.monotonicMs() - caughtUpAtMs) / 1000) * rate
    caughtUpAtMs = clock.monotonicMs()
    while (phase() === 'playing') {
      const endSec = Math.min(lengthSec, Math.max(offsetSec, traits.endsEarlyAtSec(sources[index])))
      const stepSec = Math.max(0, Math.min(leftSec, Math.min(bufferedToSec, endSec) - offsetSec))
      if (stepSec > 0) sound(stepSec)
      leftSec -= stepSec
      if (offsetSec < endSec - 1e-6) return
      offsetSec = endSec
      unsent.push({ type: 'source-ended', cue, index, lengthSec: endSec })
      leaveSource()
      fill()
    }
  }

  function report() {
    stopTicking()
    if (sources.length === 0) return
    catchUp()
    fill()
    catchUp()
    if (wanted) stopTicking = clock.setNativeTimer(traits.statusIntervalMs, report)
    unsent.push({ type: 'status', cue, phase: phase(), index, offsetSec })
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
    prepare: ({ uri }, atSec) => void (prepared = { uri, offsetSec: atSec }),
    load: (newCue, newSources, from, playing) =>
      change(() => {
        ;[cue, sources, wanted, broken] = [newCue, newSources, playing, false]
        moveTo(from)
      }),
    seek: (newCue, to) =>
      change(() => {
        const outcome = sources[to.index] && traits.seekOutcome(sources[to.index])
        const isOpen = to.index === index && !isLanding && !broken
        const isBuffered = to.offsetSec < bufferedToSec && to.offsetSec > offsetSec - 60
        ;[cue, ended, broken] = [newCue, false, false]
        if (isOpen && outcome === 'ignored') return
        if (isOpen && isBuffered && outcome === 'lands') offsetSec = to.offsetSec
        else moveTo(to)
      }),
    play: () => change(() => (wanted = true)),
    pause: () => change(() => (wanted = false)),
    setRate(value) {
      catchUp()
      rate = value
    },
    setVolume: (value) => void (volume = value),
    setNowPlaying: (value) => void (nowPlaying = value),
    unload: () =>
      change(() => {
        ;[sources, wanted, ended, request, nowPlaying] = [[], false, false, null, null]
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
      const before = sources.slice(0, index).reduce((sum, source) => sum + source.durationSec, 0)
      const positionSec = before + offsetSec
      const source = sources[index]
      return { phase: phase(), positionSec, index, offsetSec, source, rate, volume, nowPlaying, playedSec }
    },
    /** All that has sounded, in order. The last span grows while it goes on. */
    heard(): readonly HeardSpan[] {
      catchUp()
      return heard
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
    passOverFile: () => change(leaveSource),
  }
}
