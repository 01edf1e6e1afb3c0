import { createEmitter } from '@/core/async/emitter'
import type { Audio, AudioEvent, AudioPhase, AudioPlace, AudioSource } from '@/core/ports'
import { withItemTime } from '../../transcode/with-item-time'
import type { HostLink } from '../host-link'
import { AudioFile, type AudioFileListeners } from './audio-file'
import { canDecode } from './can-decode'
import { createMediaSession } from './media-session'
import { createPreloadedFile } from './preloaded-file'

const STATUS_INTERVAL_MS = 400
/** The next file waits this long, so that it takes no bandwidth from the start of the present one. */
const PRELOAD_AFTER_MS = 300

const isAtEnd = ({ state, element }: AudioFile) => state === 'landed' && element.ended && element.duration > 0

function isSounding({ state, element }: AudioFile): boolean {
  const isHeldUp = element.paused || element.seeking || element.error
  return state === 'landed' && !isHeldUp && element.readyState >= element.HAVE_FUTURE_DATA
}

/** An audio element for the file being heard, one for the next, and one for a book whose page is open. */
function createEngine(link: HostLink): Audio {
  const events = createEmitter<AudioEvent>()
  const session = createMediaSession(
    (command) => events.emit({ type: 'command', command }),
    (offsetSec) => events.emit({ type: 'command', command: { name: 'seek', to: { index, offsetSec } } }),
  )
  const listeners: AudioFileListeners = {
    onLanded: (file) => file === current && apply(),
    onChanged: (file) => file === current && follow(file),
    onFailed: (file, failure) => file === current && events.emit({ type: 'failed', cue, ...failure }),
  }
  const open = (source: AudioSource, offsetSec: number) => new AudioFile(link, source, offsetSec, listeners)
  const next = createPreloadedFile(open)
  const prepared = createPreloadedFile(open)
  const settings = { defaultPlaybackRate: 1, playbackRate: 1, volume: 1 }
  let sources: AudioSource[] = []
  let current: AudioFile | null = null
  let cue = 0
  let index = 0
  /** The last word from the core or the system, which a file obeys once it has landed. */
  let intent: 'play' | 'pause' = 'pause'
  let hasEnded = false
  let statusTimer: ReturnType<typeof setInterval> | undefined
  let preloadTimer: ReturnType<typeof setTimeout> | undefined

  function phaseOf(file: AudioFile): AudioPhase {
    if (hasEnded) return 'ended'
    if (intent === 'pause') return 'paused'
    return isSounding(file) ? 'playing' : 'waiting'
  }

  function report() {
    if (!current) return
    const offsetSec = current.offsetSec()
    const phase = phaseOf(current)
    const following = sources[index + 1]
    if (phase === 'playing' && following)
      preloadTimer ??= setTimeout(() => next.hold(following, 0).bufferAhead(), PRELOAD_AFTER_MS)
    events.emit({ type: 'status', cue, index, offsetSec, phase })
  }

  function intend(newIntent: typeof intent) {
    intent = newIntent
    clearInterval(statusTimer)
    const isRunning = intent === 'play' && !hasEnded
    if (isRunning) statusTimer = setInterval(report, STATUS_INTERVAL_MS)
    session.setPlaying(isRunning)
  }

  /** The core hears of it once its own call has returned. */
  function apply() {
    const file = current
    if (!file) return
    Object.assign(file.element, settings)
    if (intent !== 'play') file.element.pause()
    // Told to play at its end, an element starts again from the top.
    else if (file.state === 'landed' && !isAtEnd(file))
      file.element.play().catch((error: Error) => error.name === 'NotAllowedError' && pause())
    queueMicrotask(() => listeners.onChanged(file))
  }

  function follow(file: AudioFile) {
    const { element, state } = file
    if (hasEnded) return report()
    if (isAtEnd(file) && intent === 'play') return leave(file)
    const isFree = state === 'landed' && element.readyState > element.HAVE_NOTHING && !element.error
    // The browser or the system has paused or started it.
    if (isFree && element.paused === (intent === 'play')) intend(element.paused ? 'pause' : 'play')
    report()
  }

  function leave(file: AudioFile) {
    const cueBefore = cue
    events.emit({ type: 'source-ended', cue, index, lengthSec: file.element.currentTime })
    if (file !== current || cue !== cueBefore) return
    if (index + 1 < sources.length) return moveTo({ index: index + 1, offsetSec: 0 })
    hasEnded = true
    intend(intent)
    report()
  }

  function releaseFiles() {
    current?.release()
    current = null
    next.clear()
    clearTimeout(preloadTimer)
    preloadTimer = undefined
  }

  function moveTo(place: AudioPlace) {
    const source = sources[place.index]
    if (!source) return
    const ready = next.take(source, place.offsetSec) ?? prepared.take(source, place.offsetSec)
    releaseFiles()
    index = place.index
    current = ready ?? open(source, place.offsetSec)
    current.bufferAhead()
    apply()
  }

  function pause() {
    intend('pause')
    apply()
  }

  function adjust(changes: Partial<typeof settings>) {
    Object.assign(settings, changes)
    if (current) Object.assign(current.element, changes)
  }

  return {
    canDecode,
    pause,
    listen: events.listen,
    setNowPlaying: session.show,
    setRate: (rate) => adjust({ defaultPlaybackRate: rate, playbackRate: rate }),
    setVolume: (volume) => adjust({ volume }),
    prepare: (source, offsetSec) => void prepared.hold(source, offsetSec),
    load(newCue, newSources, from, playing) {
      ;[cue, sources, hasEnded] = [newCue, newSources, false]
      releaseFiles()
      intend(playing ? 'play' : 'pause')
      moveTo(from)
    },
    seek(newCue, to) {
      ;[cue, hasEnded] = [newCue, false]
      intend(intent)
      if (!current || current.state === 'failed' || to.index !== index) return moveTo(to)
      current.seek(to.offsetSec)
      apply()
    },
    play() {
      if (current) intend('play')
      if (current?.state === 'failed') moveTo({ index, offsetSec: current.offsetSec() })
      else apply()
    },
    unload() {
      intend('pause')
      releaseFiles()
      sources = []
      session.clear()
    },
  }
}

export const createAudio = (link: HostLink): Audio =>
  withItemTime(createEngine(link), ({ uri }, request) => fetch(uri, request))
