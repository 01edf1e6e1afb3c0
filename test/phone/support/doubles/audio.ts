import { handset } from '../handset'
import { isPatched } from './patches'
import { onIos, PlayerEngine } from './player-engine'

const TOP_RATE = 3

/** AudioPlaylist.kt and AudioPlaylist.swift with our patch, and the system's controls around them. */
class PlaylistDouble {
  process = handset.process
  listeners = new Set<(status) => void>()
  engine = new PlayerEngine((extra) => this.emit(extra))
  volume = 1
  gainMillibels = 0
  currentRate = 1
  sinceTickMs = 0
  interrupted = false
  /** Each call of `add` holds up Android's JavaScript until the main thread has answered. */
  addedCount = 0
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
    if (onIos() || !handset.locked || this.lockScreen || this.process.isAwaitingApp) this.setPlaying(true)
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
  setEffects(gainMillibels: number, skipsSilence: boolean) {
    if (onIos() || !isPatched('Function("setEffects")')) throw new TypeError('setEffects is not a function')
    this.gainMillibels = gainMillibels
    this.engine.skipsSilence = skipsSilence
  }
  add(source) {
    this.addedCount++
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
    const mayStartService = onIos() || !handset.locked || this.lockScreen || this.process.isAwaitingApp
    this.lockScreen = active && mayStartService ? { ...metadata, options } : null
  }
  updateLockScreenMetadata(metadata) {
    if (this.lockScreen) this.lockScreen = { ...metadata, options: this.lockScreen.options }
  }
  clearLockScreenControls() {
    this.lockScreen = null
  }

  /** 'play', 'pause', 'skip-back', 'skip-forward' or 'seek', or a headset's 'previous', 'next' or 'stop'. */
  press(button: string, seconds = 0) {
    if (!this.lockScreen) throw new Error('The lock screen shows no player')
    if (button === 'stop') return this.pressStop()
    if (button === 'previous' || button === 'next') return this.pressTrackButton(button)
    if (button === 'play' && !onIos() && this.engine.state === 'idle') this.engine.moveTo(this.engine.timeSec)
    if (button === 'play' && this.engine.state === 'ended') this.engine.moveTo(0)
    const isPlayOrPause = button === 'play' || button === 'pause'
    if (isPlayOrPause) this.setPlaying(button === 'play')
    const isTold = onIos() || !isPlayOrPause || isPatched(`sendRemoteCommand("${button}"`)
    if (isTold) this.emit({ remoteCommand: button, remoteSeconds: seconds })
  }
  pressStop() {
    if (onIos()) return
    if (isPatched('override fun stop()')) this.pause()
    else this.engine.stop('idle')
  }
  pressTrackButton(button: 'previous' | 'next') {
    const hasNext = this.engine.index + 1 < this.engine.sources.length || isPatched('COMMAND_SEEK_TO_NEXT')
    if (!onIos() && (button === 'previous' || hasNext)) this.emit({ remoteCommand: button })
    if (onIos() && isPatched('nextTrackCommand.isEnabled'))
      this.emit({ remoteCommand: button === 'next' ? 'skip-forward' : 'skip-back' })
  }
  /** Android's Recents. Media3 pauses unless it has itself put the service in the foreground. */
  removeTask() {
    if (!isPatched('override fun onTaskRemoved')) this.setPlaying(false)
  }
  /** iOS has cut the sound by the time that it tells the app, and Android's test of it fails while buffering. */
  startCall() {
    const knowsIntent = isPatched(onIos() ? '?.wantsToPlay' : 'if (playable.player.playWhenReady)')
    this.interrupted = knowsIntent ? this.engine.playWhenReady : !onIos() && this.engine.sounding
    if (onIos() || this.interrupted) this.setPlaying(false)
    if (onIos() && this.interrupted) this.emit({ remoteCommand: 'interrupt' })
  }
  endCall() {
    if (this.interrupted) this.setPlaying(true)
    if (onIos() && this.interrupted) this.emit({ remoteCommand: 'play' })
    this.interrupted = false
  }
  unplug() {
    if (isPatched(onIos() ? 'interruptedPlayers.removeAll()' : 'BECOMING_NOISY')) this.interrupted = false
    this.setPlaying(false)
    if (onIos()) this.emit({ remoteCommand: 'interrupt' })
  }
  /** What the system's scrubber shows. */
  scrubber() {
    const { spanSeconds, fileStartSeconds = 0 } = isPatched('fileStartSeconds') ? this.lockScreen : {}
    return {
      atSec: this.engine.timeSec + fileStartSeconds,
      lengthSec: spanSeconds ?? this.engine.durationSec,
    }
  }
  sound() {
    const { sounding, sources, index, timeSec, rate, soundedSec } = this.engine
    return {
      playing: sounding,
      index,
      offsetSec: timeSec,
      rate,
      volume: this.volume,
      gainMillibels: this.gainMillibels,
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
