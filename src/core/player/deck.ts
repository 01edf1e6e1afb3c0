import type { Foundation } from '../foundation'
import type { Playable } from '../model/item'
import { clampPosition } from '../model/timeline'
import type { AudioEvent, AudioPlace, AudioSource } from '../ports'
import type { PlaybackFailure } from './contract'
import { largestIndexBytes } from './delivery'
import { createListeningMeter } from './listening-meter'
import { createRecovery, type Trouble } from './recovery'
import { createReel, type Reel } from './reel'
import type { Supply } from './supply'
import { createTransport } from './transport'

interface DeckHost {
  playable(): Playable
  /** Cues are never reused, so that a late event from another item is known for what it is. */
  nextCue(): number
  heard(positionSec: number, listenedSec: number): void
  soundChanged(sounding: boolean): void
  /** The system paused or started the sound by itself. */
  overruled(playing: boolean): void
  ended(): void
  failed(failure: PlaybackFailure): void
}

const LAST_INSTANT_SEC = 0.9
const STALL_MS = 10_000
const SLOW_LINK_BYTES_PER_MS = 500
// Some files are really shorter than the server measured, which shows when a second try stops there too.
const SHORTFALL_SEC = { atFirst: 3, whenRepeated: 60 }

export type Deck = ReturnType<typeof createDeck>

/** Plays one item on one timeline. Nothing above it sees files, cues or retries. It loads nothing until played. */
export function createDeck(base: Foundation, supply: Supply, host: DeckHost, startSec: number) {
  const { audio, clock } = base.ports
  const transport = createTransport(base.ports)
  const meter = createListeningMeter(clock)
  const recovery = createRecovery(base, supply, { load, giveUp: host.failed })
  let loaded: Reel | null = null
  let cue = host.nextCue()
  let positionSec = startSec
  let positionAtMs = clock.monotonicMs()
  let rate = 1
  let announced = false
  let stopWatchdog = () => {}

  const isFresh = () => loaded?.isFreshAt(positionSec) ?? false
  // Without the server, what is buffered under an old token is all there is.
  const shouldRenew = () => !isFresh() && supply.connection.status.get() === 'online'

  function moveTo(toSec: number) {
    positionSec = clampPosition(toSec, host.playable().durationSec)
    positionAtMs = clock.monotonicMs()
  }

  /** iOS reports no errors, so silence that lasts is taken for one. */
  function armWatchdog(extraMs = 0) {
    stopWatchdog()
    const delayMs = STALL_MS * Math.min(recovery.strikes() + 1, 3) + extraMs
    stopWatchdog = base.scheduler.after(delayMs, () => repair('stalled'))
  }

  function repair(trouble: Trouble) {
    meter.stop()
    if (trouble !== 'stalled') loaded = null
    if (!transport.wanted()) return
    host.soundChanged(false)
    recovery.repair(trouble, positionSec)
  }

  /** Counts what was played since the last status. */
  function settle() {
    const listenedSec = meter.stop()
    if (listenedSec === 0) return
    moveTo(positionSec + listenedSec * rate)
    host.heard(positionSec, listenedSec)
  }

  function load(sources: AudioSource[]) {
    settle()
    loaded = createReel(supply, sources, positionSec)
    announced = false
    moveTo(positionSec)
    transport.ask(true)
    const opensIndex = supply.delivery() === 'direct'
    armWatchdog(opensIndex ? largestIndexBytes(host.playable()) / SLOW_LINK_BYTES_PER_MS : 0)
    audio.setRate(rate)
    audio.load((cue = host.nextCue()), sources, loaded.placeAt(positionSec), true)
  }

  function reload() {
    settle()
    loaded = null
    if (transport.wanted()) recovery.start()
  }

  /** A player may pass over a file that it cannot fetch, or take a broken connection for the end. */
  function isCutShort(reachedSec: number): boolean {
    const possibleSec = positionSec + ((clock.monotonicMs() - positionAtMs) / 1000) * rate
    const { atFirst, whenRepeated } = SHORTFALL_SEC
    return reachedSec - possibleSec > (recovery.strikes() > 0 ? whenRepeated : atFirst * Math.max(rate, 1))
  }

  function takeStatus(reel: Reel, status: Extract<AudioEvent, { type: 'status' }>) {
    const { durationSec } = host.playable()
    // A transcode that runs ahead never makes its playlist's last segment.
    const ranOut = status.phase === 'waiting' && positionSec > durationSec - LAST_INSTANT_SEC
    const ended = status.phase === 'ended' || ranOut
    const playing = status.phase === 'playing'
    const reachedSec = ended ? durationSec : reel.positionAt(status)
    const movedOn = ended || status.index > reel.placeAt(positionSec).index
    if (movedOn && isCutShort(reachedSec)) return repair('cut-short')

    const listenedSec = meter.read(reachedSec, rate, playing)
    if (playing || ended || listenedSec > 0) moveTo(reachedSec)
    else positionAtMs = clock.monotonicMs()
    if (listenedSec > 0) sounded(listenedSec)
    else if (playing && reel.isOverrun(status)) armWatchdog()
    // What was heard may have brought a pause or a seek.
    if (!transport.wanted() || status.cue !== cue) return
    if (ended) return finish()
    host.soundChanged(playing)
    if (status.phase === 'waiting' && shouldRenew() && supply.sources()) reload()
  }

  function sounded(listenedSec: number) {
    recovery.stop()
    recovery.sounded(positionSec)
    armWatchdog()
    if (!announced) supply.announce()
    announced = true
    host.heard(positionSec, listenedSec)
  }

  function halt() {
    transport.ask(false)
    recovery.stop()
    stopWatchdog()
    settle()
  }

  /** The port is not paused here: its statuses keep a locked phone awake until the next item is loaded. */
  function finish() {
    halt()
    loaded = null
    host.ended()
  }

  return {
    positionSec: () => positionSec,
    isLoaded: () => loaded !== null,
    positionOf: (place: AudioPlace) => loaded?.positionAt(place) ?? null,
    pause() {
      halt()
      audio.pause()
    },
    settle,
    hurry: recovery.hurry,
    play() {
      transport.ask(true)
      moveTo(positionSec)
      if (!loaded) return reload()
      armWatchdog()
      audio.play()
    },
    seek(toSec: number) {
      meter.stop()
      moveTo(toSec)
      if (!loaded) return
      if (shouldRenew()) return reload()
      if (transport.wanted()) armWatchdog()
      audio.seek((cue = host.nextCue()), loaded.placeAt(positionSec))
    },
    setRate(newRate: number) {
      settle()
      rate = newRate
      audio.setRate(rate)
    },
    /** Changes over to other files at the present place: a download has arrived or gone, or a file was replaced. */
    changeSource() {
      if (loaded ? !isFresh() : transport.wanted()) reload()
    },
    take(event: Exclude<AudioEvent, { type: 'command' }>) {
      if (event.cue !== cue || event.type === 'source-ended') return
      if (event.type === 'failed') return repair(event.reason === 'seek' ? 'decode' : event.reason)
      const overruled = transport.overruledBy(event.phase)
      if (loaded && transport.wanted()) takeStatus(loaded, event)
      if (overruled) host.overruled(event.phase === 'playing')
    },
  }
}
