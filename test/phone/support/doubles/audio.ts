import { handset } from '../handset'
import { onIos, PlayerEngine } from './player-engine'

const TOP_RATE = 3

/** AudioPlaylist.kt and AudioPlaylist.swift with our patch, and the system's controls around them. */
class PlaylistDouble {
  process = handset.process
  listeners = new Set<(status) => void>()
  engine = new PlayerEngine((extra) => this.emit(extra))
  volume = 1
  currentRate = 1
  sinceTickMs = 0
  interrupted = false
  lockScreen = null

  constructor(public updateInterval: number) {
    if (!onIos()) this.engine.state = 'ended'
    this.process.ticks.listen((elapsedMs) => this.tick(elapsedMs))
  }

  get currentIndex() {
    return this.engine.index
  }
  set playbackRate(rate: number) {
    this.currentRate = Math.min(Math.max(rate, 0.1), TOP_RATE)
    if (!onIos() || this.engine.sounding) this.engine.rate = this.currentRate
  }
  get currentStatus() {
    const { state, sounding, durationSec, playWhenReady } = this.engine
    return {
      currentIndex: this.engine.index,
      trackCount: this.engine.sources.length,
      currentTime: this.engine.timeSec,
      duration: durationSec,
      playing: sounding,
      playbackRate: sounding ? this.engine.rate : this.currentRate,
      volume: this.volume,
      didJustFinish: false,
      ...(onIos()
        ? { isLoaded: durationSec > 0, isBuffering: state !== 'ready' }
        : {
            isLoaded: state === 'ready' || state === 'ended',
            isBuffering: state === 'buffering',
            playWhenReady,
          }),
    }
  }

  addListener(name: string, listener) {
    if (name === 'playlistStatusUpdate') this.listeners.add(listener)
    return { remove: () => this.listeners.delete(listener) }
  }
  emit(extra = {}) {
    const status = { ...this.currentStatus, ...extra }
    queueMicrotask(() => this.process.alive && this.listeners.forEach((listener) => listener(status)))
  }
  tick(elapsedMs: number) {
    // Both systems silence an app in the background that has not asked for it.
    const allowed = this.process.audioMode?.shouldPlayInBackground && (onIos() || this.lockScreen)
    if (handset.locked && !allowed) this.setPlaying(false)
    this.engine.advance(elapsedMs)
    if (!(onIos() ? this.engine.sounding : this.engine.playWhenReady)) return
    this.sinceTickMs += elapsedMs
    if (this.sinceTickMs < this.updateInterval) return
    this.sinceTickMs = 0
    this.emit()
  }
  setPlaying(playWhenReady: boolean) {
    if (playWhenReady) this.engine.rate = this.currentRate
    if (this.engine.playWhenReady === playWhenReady) return
    this.engine.playWhenReady = playWhenReady
    this.emit()
  }

  play() {
    // Android refuses audio focus to a background app without a foreground service.
    if (onIos() || !handset.locked || this.lockScreen) this.setPlaying(true)
  }
  pause() {
    if (!onIos()) this.interrupted = false
    this.setPlaying(false)
  }
  clear() {
    const finishes = !onIos() && ['ready', 'buffering'].includes(this.engine.state)
    const state = finishes || this.engine.state === 'ended' ? 'ended' : 'idle'
    this.pause()
    Object.assign(this.engine, { sources: [], index: 0, timeSec: 0, durationSec: 0 })
    this.engine.stop(state, { didJustFinish: finishes })
  }
  add(source) {
    if (this.engine.sources.push(source) === 1) this.engine.open(0)
    else this.emit()
  }
  skipTo(index: number) {
    if (index >= this.engine.sources.length) return
    if (onIos() || this.engine.state !== 'idle') this.engine.open(index)
    else this.engine.index = index
  }
  async seekTo(seconds: number) {
    await Promise.resolve()
    const { state, durationSec, sources } = this.engine
    if (sources.length === 0 || (onIos() && durationSec === 0)) return
    if (state === 'idle') this.engine.timeSec = seconds
    else this.engine.seek(seconds)
  }

  setActiveForLockScreen(active: boolean, metadata, options) {
    const mayStartService = onIos() || !handset.locked || this.lockScreen
    this.lockScreen = active && mayStartService ? { ...metadata, options } : null
  }
  updateLockScreenMetadata(metadata) {
    if (this.lockScreen) this.lockScreen = { ...metadata, options: this.lockScreen.options }
  }
  clearLockScreenControls() {
    this.lockScreen = null
  }

  /** 'play', 'pause', 'skip-back', 'skip-forward' or 'seek'; on Android also a headset's 'previous' and 'next'. */
  press(button: string, seconds = 0) {
    if (!this.lockScreen) throw new Error('The lock screen shows no player')
    if (button === 'play' && !onIos() && this.engine.state === 'idle') this.engine.moveTo(this.engine.timeSec)
    if (button === 'play' && this.engine.state === 'ended') this.engine.moveTo(0)
    const isPlayOrPause = button === 'play' || button === 'pause'
    if (isPlayOrPause) this.setPlaying(button === 'play')
    if (onIos() ? button === 'previous' || button === 'next' : isPlayOrPause) return
    if (button === 'next' && this.engine.index + 1 === this.engine.sources.length) return
    this.emit({ remoteCommand: button, remoteSeconds: seconds })
  }
  startCall() {
    this.interrupted = this.engine.sounding
    if (this.interrupted) this.setPlaying(false)
  }
  endCall() {
    if (this.interrupted) this.setPlaying(true)
    this.interrupted = false
  }
  unplug() {
    this.setPlaying(false)
    if (onIos()) this.emit({ remoteCommand: 'pause' })
  }
  sound() {
    const { sounding, sources, index, timeSec, rate, soundedSec } = this.engine
    return {
      playing: sounding,
      index,
      offsetSec: timeSec,
      rate,
      volume: this.volume,
      soundedSec,
      ...sources[index],
    }
  }
}

export function createAudioPlaylist({ updateInterval = 500 } = {}) {
  const playlist = new PlaylistDouble(updateInterval)
  handset.process.playlists.push(playlist)
  return playlist
}

export async function setAudioModeAsync(mode) {
  handset.process.audioMode = mode
}
