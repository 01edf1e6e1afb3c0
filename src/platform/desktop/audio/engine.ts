import { createEmitter } from '@/core/async/emitter'
import type { Audio, AudioEvent, AudioPhase, AudioPlace, AudioSource } from '@/core/ports'
import type { HostLink } from '../host-link'
import { AudioFile, type AudioFileListeners } from './audio-file'
import { canDecode } from './can-decode'
import { createMediaSession } from './media-session'
import { createOpenFiles } from './open-files'
import { createOutput } from './output'

const STATUS_INTERVAL_MS = 400

/** Plays a list of sources one after the other, and reports what is heard. */
export function createEngine(link: HostLink): Audio {
  const events = createEmitter<AudioEvent>()
  const session = createMediaSession(
    (command) => events.emit({ type: 'command', command }),
    (offsetSec) => events.emit({ type: 'command', command: { name: 'seek', to: { index, offsetSec } } }),
  )
  const listeners: AudioFileListeners = {
    onLanded: (file) => file === files.current() && apply(),
    onChanged: (file) => file === files.current() && follow(file),
    onFailed: (file, failure) => file === files.current() && events.emit({ type: 'failed', cue, ...failure }),
  }
  const open = (source: AudioSource, offsetSec: number) => new AudioFile(link, source, offsetSec, listeners)
  const files = createOpenFiles(open)
  const output = createOutput(files.current, open)
  let sources: AudioSource[] = []
  let cue = 0
  let index = 0
  /** The last word from the core or the system, which a file obeys once it has landed. */
  let intent: 'play' | 'pause' = 'pause'
  let hasEnded = false
  let statusTimer: ReturnType<typeof setInterval> | undefined

  function phaseOf(file: AudioFile): AudioPhase {
    if (hasEnded) return 'ended'
    if (intent === 'pause') return 'paused'
    return file.isSounding() ? 'playing' : 'waiting'
  }

  function report() {
    const file = files.current()
    if (!file) return
    output.catchUp()
    const offsetSec = file.offsetSec()
    const phase = phaseOf(file)
    const following = sources[index + 1]
    if (phase === 'playing' && following) files.preloadNext(following)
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
    const file = files.current()
    if (!file) return
    output.apply()
    if (intent !== 'play') file.element.pause()
    // Told to play at its end, an element starts again from the top.
    else if (file.state === 'landed' && !file.isAtEnd())
      file.element.play().catch((error: Error) => error.name === 'NotAllowedError' && pause())
    queueMicrotask(() => listeners.onChanged(file))
  }

  function follow(file: AudioFile) {
    const { element, state } = file
    if (hasEnded) return report()
    if (file.isAtEnd() && intent === 'play') return leave(file)
    const isFree = state === 'landed' && element.readyState > element.HAVE_NOTHING && !element.error
    // The browser or the system has paused or started it.
    if (isFree && element.paused === (intent === 'play')) intend(element.paused ? 'pause' : 'play')
    report()
  }

  function leave(file: AudioFile) {
    const cueBefore = cue
    events.emit({ type: 'source-ended', cue, index, lengthSec: file.element.currentTime })
    if (file !== files.current() || cue !== cueBefore) return
    if (index + 1 < sources.length) return moveTo({ index: index + 1, offsetSec: 0 })
    hasEnded = true
    intend(intent)
    report()
  }

  function moveTo(place: AudioPlace) {
    const source = sources[place.index]
    if (!source) return
    index = place.index
    files.switchTo(source, place.offsetSec)
    apply()
  }

  function pause() {
    intend('pause')
    apply()
  }

  return {
    canDecode,
    pause,
    listen: events.listen,
    setNowPlaying: session.show,
    setRate: output.setRate,
    setVolume: output.setVolume,
    setEffects: output.setEffects,
    prepare: files.prepare,
    load(newCue, newSources, from, playing) {
      ;[cue, sources, hasEnded] = [newCue, newSources, false]
      files.release()
      intend(playing ? 'play' : 'pause')
      moveTo(from)
    },
    seek(newCue, to) {
      const file = files.current()
      ;[cue, hasEnded] = [newCue, false]
      intend(intent)
      if (!file || file.state === 'failed' || to.index !== index) return moveTo(to)
      file.seek(to.offsetSec)
      apply()
    },
    play() {
      const file = files.current()
      if (file) intend('play')
      if (file?.state === 'failed') moveTo({ index, offsetSec: file.offsetSec() })
      else apply()
    },
    unload() {
      intend('pause')
      files.release()
      output.apply()
      sources = []
      session.clear()
    },
  }
}
