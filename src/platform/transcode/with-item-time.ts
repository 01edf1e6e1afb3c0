import { createEmitter } from '@/core/async/emitter'
import type { Audio, AudioEvent, AudioSource, NowPlaying } from '@/core/ports'
import { type FetchMedia, TranscodeClock } from './transcode-clock'

/**
 * Makes the server's transcode keep the item's time. Its playlist can be 6 s behind the sound, by an amount that
 * differs between runs of ffmpeg, so each load stays silent until a segment's own stamp has been read.
 */
export function withItemTime(engine: Audio, fetchMedia: FetchMedia): Audio {
  const events = createEmitter<AudioEvent>()
  let transcode: TranscodeClock | null = null
  /** For the load that a far seek needs. */
  let playing = false
  let volume = 1
  let nowPlaying: NowPlaying | null = null

  const applyVolume = () => engine.setVolume(transcode?.leadSec === null ? 0 : volume)

  function showNowPlaying() {
    if (!nowPlaying) return
    const sourceStartSec = nowPlaying.span.sourceStartSec + (transcode?.leadSec ?? 0)
    engine.setNowPlaying({ ...nowPlaying, span: { ...nowPlaying.span, sourceStartSec } })
  }

  function onMeasured() {
    applyVolume()
    showNowPlaying()
  }

  function replace(next: TranscodeClock | null) {
    transcode?.close()
    transcode = next
    applyVolume()
  }

  function open(cue: number, source: AudioSource, placeSec: number) {
    const around = { engine, fetchMedia, emit: events.emit, onMeasured }
    const clock = new TranscodeClock(around, source, cue, placeSec)
    replace(clock)
    engine.load(cue, [source], { index: 0, offsetSec: clock.loadAtSec }, playing)
  }

  engine.listen((event) => {
    if (event.type === 'status' && event.phase !== 'ended') playing = event.phase !== 'paused'
    if (!transcode) return events.emit(event)
    if (event.type !== 'command') return transcode.receive(event)
    if (event.command.name !== 'seek') return events.emit(event)
    const to = { index: 0, offsetSec: event.command.to.offsetSec + (transcode.leadSec ?? 0) }
    events.emit({ type: 'command', command: { name: 'seek', to } })
  })

  return {
    ...engine,
    listen: events.listen,
    load(cue, sources, from, startsPlaying) {
      playing = startsPlaying
      const [first] = sources
      if (first?.fileStartsSec) return open(cue, first, from.offsetSec)
      replace(null)
      engine.load(cue, sources, from, playing)
    },
    seek(cue, to) {
      if (!transcode) engine.seek(cue, to)
      else if (!transcode.seekNearby(cue, to.offsetSec)) open(cue, transcode.source, to.offsetSec)
    },
    play() {
      playing = true
      engine.play()
    },
    pause() {
      playing = false
      engine.pause()
    },
    setVolume(newVolume) {
      volume = newVolume
      applyVolume()
    },
    setNowPlaying(next) {
      nowPlaying = next
      showNowPlaying()
    },
    unload() {
      nowPlaying = null
      engine.unload()
      replace(null)
    },
  }
}
