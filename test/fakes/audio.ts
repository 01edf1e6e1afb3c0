import { createSignal } from '../../src/core/model/signal'
import type {
  Audio,
  AudioEvent,
  AudioPhase,
  AudioSource,
  NowPlaying,
  RemoteCommand,
} from '../../src/core/ports'
import { HLS_MIME_TYPE } from '../../src/core/ports/audio'
import type { ManualClock } from './clock'

const TICK_MS = 500
const SEGMENT_SEC = 6

interface FakeAudioOptions {
  /** With it, http sources are really asked for, a buffer at a time, so that tokens and outages matter. */
  fetch?: (url: string, init: { headers: Record<string, string> }) => Promise<Response>
}

/** A native player on the manual clock. It goes on when JavaScript timers are frozen. */
export function createFakeAudio(clock: ManualClock, { fetch }: FakeAudioOptions = {}) {
  const events = createSignal<AudioEvent>()
  const traits = {
    bufferSec: 20,
    undecodable: ['alac', 'wmav2'],
    /** Claims to decode everything, and fails on loading what this names. */
    failsToDecode: (_source: AudioSource) => false,
    /** iOS only falls silent. */
    reportsErrors: true,
  }
  let sources: AudioSource[] = []
  let cue = 0
  let index = 0
  let offsetSec = 0
  let bufferedToSec = 0
  let request: object | null = null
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

  function breakDown(reason: 'network' | 'decode') {
    broken = true
    bufferedToSec = offsetSec
    if (traits.reportsErrors) events.emit({ type: 'failed', cue, reason, detail: reason })
  }

  async function isServed({ uri, headers, mimeType }: AudioSource, atSec: number) {
    const segment = `output-${Math.floor(atSec / SEGMENT_SEC)}.ts`
    const url = mimeType === HLS_MIME_TYPE ? uri.replace('output.m3u8', segment) : uri
    const response = await fetch(url, { headers: { ...headers, range: 'bytes=0-1' } })
    await response.arrayBuffer()
    return response.ok && !response.headers.get('content-type')?.includes('html')
  }

  function fill() {
    const source = sources[index]
    if (!source || broken || request || bufferedToSec - offsetSec > traits.bufferSec / 2) return
    if (traits.failsToDecode(source)) return breakDown('decode')
    if (!fetch || !source.uri.startsWith('http')) return void (bufferedToSec = Infinity)
    if (bufferedToSec >= source.durationSec && bufferedToSec > offsetSec) return
    const mine = (request = {})
    void isServed(source, bufferedToSec)
      .catch(() => false)
      .then((served) => {
        if (request !== mine) return
        request = null
        catchUp()
        const starved = offsetSec >= bufferedToSec
        if (served) bufferedToSec += traits.bufferSec
        if (starved && served) report()
        else if (starved && !request) breakDown('network')
      })
  }

  function moveTo(place: { index: number; offsetSec: number }) {
    ;({ index, offsetSec } = place)
    bufferedToSec = offsetSec
    request = null
    ended = false
  }

  function catchUp() {
    let leftSec = ((clock.monotonicMs() - caughtUpAtMs) / 1000) * rate
    caughtUpAtMs = clock.monotonicMs()
    while (phase() === 'playing') {
      const { durationSec } = sources[index]
      const stepSec = Math.min(leftSec, Math.min(bufferedToSec, durationSec) - offsetSec)
      offsetSec += stepSec
      leftSec -= stepSec
      playedSec += stepSec / rate
      if (offsetSec < durationSec - 1e-6) return
      if (index === sources.length - 1) ended = true
      else moveTo({ index: index + 1, offsetSec: 0 })
      fill()
    }
  }

  function report() {
    stopTicking()
    if (sources.length === 0) return
    catchUp()
    fill()
    if (wanted) stopTicking = clock.setNativeTimer(TICK_MS, report)
    events.emit({ type: 'status', cue, phase: phase(), index, offsetSec })
  }

  /** A native player answers later, never from inside the call. */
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
        const buffered = to.index === index && to.offsetSec < bufferedToSec && to.offsetSec > offsetSec - 60
        cue = newCue
        ended = false
        if (buffered) offsetSec = to.offsetSec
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
      change(() => ([sources, wanted, ended, request, nowPlaying] = [[], false, false, null, null])),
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
      const source = sources[index]
      return { phase: phase(), positionSec: before + offsetSec, source, rate, volume, nowPlaying, playedSec }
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
    /** What a player does that takes a broken file for a finished one. */
    passOverFile: () =>
      change(() =>
        index < sources.length - 1 ? moveTo({ index: index + 1, offsetSec: 0 }) : (ended = true),
      ),
  }
}
