import { createSignal } from '@/core/model/signal'
import type { Audio, AudioEvent, AudioSource, MediaSource, NetworkRequest } from '@/core/ports'
import {
  firstStampSec,
  leadSecOf,
  SEGMENT_HEAD_BYTES,
  SEGMENT_SEC,
  segmentAt,
  segmentUri,
} from './segment-lead'

type FetchMedia = (source: MediaSource, request: NetworkRequest) => Promise<Response>
type Status = Extract<AudioEvent, { type: 'status' }>

const SAME_PLACE_SEC = 0.5
/** A segment that plays this long and still cannot be read is taken at its word. */
const MEASURING_LIMIT_SEC = 3
/** The server starts 30 s before a place and works ahead, so a seek this near stays in the same run of ffmpeg. */
const SAME_RUN_SEC = { back: 24, ahead: 60 }
/** A run that leads never makes the playlist's last segment, so the engine waits at the end. */
const LAST_INSTANT_SEC = 0.9

interface Transcode {
  source: AudioSource
  cue: number
  /** These two are in the playlist's time. */
  loadedAtSec: number
  engineAtSec: number
  /** In the item's time. */
  placeSec: number
  lead: 'unknown' | 'measuring' | 'wrong-audio' | number
  hasEnded: boolean
}

/**
 * Makes the server's transcode keep the item's time. Its playlist can be 6 s behind the sound, by an amount that
 * differs between runs of ffmpeg, so each load stays silent until a segment's own stamp has been read.
 */
export function withItemTime(engine: Audio, fetchMedia: FetchMedia): Audio {
  const events = createSignal<AudioEvent>()
  let transcode: Transcode | null = null
  let loading = new AbortController()
  let playing = false
  let volume = 1

  const applyVolume = () => engine.setVolume(transcode && typeof transcode.lead !== 'number' ? 0 : volume)

  function close() {
    loading.abort()
    loading = new AbortController()
    transcode = null
  }

  function open(cue: number, source: AudioSource, placeSec: number) {
    close()
    const loadedAtSec = Math.max(0, Math.min(placeSec, source.durationSec - SEGMENT_SEC))
    transcode = {
      source,
      cue,
      loadedAtSec,
      engineAtSec: loadedAtSec,
      placeSec,
      lead: 'unknown',
      hasEnded: false,
    }
    void measure(transcode)
    applyVolume()
    engine.load(cue, [source], { index: 0, offsetSec: loadedAtSec }, playing)
  }

  async function measure(opened: Transcode) {
    const { source, cue } = opened
    const segment = segmentAt(opened.loadedAtSec)
    opened.lead = 'measuring'
    const request = {
      method: 'GET',
      signal: loading.signal,
      headers: { range: `bytes=0-${SEGMENT_HEAD_BYTES - 1}` },
    }
    const stampSec = await fetchMedia({ ...source, uri: segmentUri(source, segment) }, request)
      .then(async (response) => firstStampSec(new Uint8Array(await response.arrayBuffer())))
      .catch(() => null)
    if (opened !== transcode || opened.lead !== 'measuring') return
    if (stampSec === null) return void (opened.lead = 'unknown')
    const leadSec = leadSecOf(source, segment, stampSec)
    if (leadSec !== null) return settle(opened, leadSec)
    opened.lead = 'wrong-audio'
    events.emit({
      type: 'failed',
      cue,
      reason: 'seek',
      detail: 'The server transcoded another part of the item',
    })
  }

  function settle(opened: Transcode, leadSec: number) {
    opened.lead = leadSec
    const offsetSec = Math.max(0, opened.placeSec - leadSec)
    if (Math.abs(offsetSec - opened.engineAtSec) > SAME_PLACE_SEC)
      engine.seek(opened.cue, { index: 0, offsetSec })
    applyVolume()
  }

  function translate(opened: Transcode, status: Status) {
    const { lead, source, cue } = opened
    if (typeof lead !== 'number') {
      opened.engineAtSec = status.offsetSec
      const isOverdue =
        status.phase === 'ended' || status.offsetSec > opened.loadedAtSec + MEASURING_LIMIT_SEC
      if (lead !== 'wrong-audio' && isOverdue) settle(opened, 0)
      // A segment answers 404 until it is made, which it is once it plays.
      else if (lead === 'unknown' && status.phase === 'playing') void measure(opened)
      return events.emit({ ...status, offsetSec: opened.placeSec, phase: playing ? 'waiting' : 'paused' })
    }
    // The server's playlist holds no more than the stated length.
    opened.placeSec = Math.max(0, Math.min(status.offsetSec + lead, source.durationSec))
    if (status.phase === 'waiting' && opened.placeSec > source.durationSec - LAST_INSTANT_SEC)
      end(opened, source.durationSec)
    if (opened !== transcode || opened.cue !== cue) return
    events.emit({ ...status, offsetSec: opened.placeSec, phase: opened.hasEnded ? 'ended' : status.phase })
  }

  function end(opened: Transcode, lengthSec: number) {
    if (opened.hasEnded) return
    opened.hasEnded = true
    events.emit({ type: 'source-ended', cue: opened.cue, index: 0, lengthSec })
  }

  engine.listen((event) => {
    if (event.type === 'status' && event.phase !== 'ended') playing = event.phase !== 'paused'
    if (!transcode) return events.emit(event)
    const leadSec = typeof transcode.lead === 'number' ? transcode.lead : null
    if (event.type === 'command' && event.command.name === 'seek') {
      const to = { index: 0, offsetSec: event.command.to.offsetSec + (leadSec ?? 0) }
      events.emit({ type: 'command', command: { name: 'seek', to } })
    } else if (event.type === 'command' || event.cue !== transcode.cue) events.emit(event)
    else if (event.type === 'status') translate(transcode, event)
    else if (event.type === 'failed' && !transcode.hasEnded) events.emit(event)
    else if (event.type === 'source-ended' && leadSec !== null)
      end(transcode, Math.min(event.lengthSec + leadSec, transcode.source.durationSec))
  })

  return {
    ...engine,
    listen: events.listen,
    load(cue, sources, from, startsPlaying) {
      playing = startsPlaying
      const [first] = sources
      if (first?.fileStartsSec) return open(cue, first, from.offsetSec)
      close()
      applyVolume()
      engine.load(cue, sources, from, playing)
    },
    seek(cue, to) {
      if (!transcode) return engine.seek(cue, to)
      const { source, lead, loadedAtSec, placeSec } = transcode
      const isNear =
        to.offsetSec > loadedAtSec - SAME_RUN_SEC.back && to.offsetSec < placeSec + SAME_RUN_SEC.ahead
      if (typeof lead !== 'number' || !isNear) return open(cue, source, to.offsetSec)
      Object.assign(transcode, { cue, placeSec: to.offsetSec, hasEnded: false })
      engine.seek(cue, { index: 0, offsetSec: Math.max(0, to.offsetSec - lead) })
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
    unload() {
      close()
      engine.unload()
    },
  }
}
