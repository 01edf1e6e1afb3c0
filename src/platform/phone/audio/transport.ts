import type { AudioPlaylist } from 'expo-audio'
import { Platform } from 'react-native'
import type { AudioEvent, AudioPhase, AudioPlace, AudioSource, Clock } from '@/core/ports'
import { checkAddress } from '../check-address'
import { commandOf, phaseOf, placeOf, reasonOf, secondsUntil, type NativeStatus } from './native-status'

/** How far a file may end before its stated length, and still count as heard to its end. */
const END_SLACK_SEC = 5
/** iOS may take a moment to show that it has started or stopped. */
const OBEY_MS = 500

/**
 * `checking` waits for the address to be cleared, `opening` for the file, `seeking` for the place in it.
 * Only in `following` is the player believed.
 */
type Step = 'checking' | 'opening' | 'seeking' | 'following' | 'ended' | 'failed'

interface Cue {
  id: number
  step: Step
  place: AudioPlace
  placedAtMs: number
}

export function createTransport(playlist: AudioPlaylist, clock: Clock, emit: (event: AudioEvent) => void) {
  const onIos = Platform.OS === 'ios'
  let sources: AudioSource[] = []
  let cue: Cue | null = null
  let wanted = false
  let rate = 1
  let toldAtMs = -Infinity

  function report({ id, place }: Cue, phase: AudioPhase) {
    emit({ type: 'status', cue: id, phase, ...place })
  }

  function tell(action: 'play' | 'pause') {
    toldAtMs = clock.monotonicMs()
    playlist[action]()
  }

  function fail(failing: Cue, reason: 'network' | 'decode' | 'unknown', detail: string) {
    failing.step = 'failed'
    if (onIos) tell('pause')
    emit({ type: 'failed', cue: failing.id, reason, detail })
  }

  async function land(landing: Cue) {
    landing.step = 'seeking'
    await playlist.seekTo(landing.place.offsetSec)
    if (cue !== landing || landing.step !== 'seeking') return
    landing.step = 'following'
    landing.placedAtMs = clock.monotonicMs()
    if (wanted) tell('play')
    refresh()
  }

  /** iOS reports no errors. It passes over a file that it cannot open, and plays the next. */
  function droppedAFile({ step, place, placedAtMs }: Cue, status: NativeStatus): boolean {
    if (!onIos || status.currentIndex <= place.index) return false
    const playedSec = ((clock.monotonicMs() - placedAtMs) / 1000) * rate
    return step === 'opening' || secondsUntil(status.currentIndex, place, sources) > playedSec + END_SLACK_SEC
  }

  /** Android also "finishes" when its list is emptied, and a seek to the end may finish before it lands. */
  function isTheEnd({ step, place }: Cue, event: NativeStatus): boolean {
    if (!event.didJustFinish || event.trackCount === 0) return false
    const nearTheEnd = secondsUntil(sources.length, place, sources) < END_SLACK_SEC
    return step === 'following' || (step === 'seeking' && nearTheEnd)
  }

  function follow(current: Cue, status: NativeStatus) {
    // With no file open, iOS gives the time as zero.
    if (status.isLoaded || !onIos) current.place = placeOf(status)
    current.placedAtMs = clock.monotonicMs()
    const phase = phaseOf(status, wanted)
    const lagging = onIos && wanted === (phase === 'paused') && current.placedAtMs - toldAtMs < OBEY_MS
    if (lagging) return report(current, wanted ? 'waiting' : 'paused')
    wanted = phase !== 'paused'
    // iOS ignores a change of rate while it waits for data.
    if (phase === 'playing' && Math.abs(status.playbackRate - rate) > 0.01) playlist.playbackRate = rate
    report(current, phase)
  }

  /** Play on the lock screen makes Android try the failed file again, and iOS play the one after it. */
  function watchForRestart(failed: Cue, status: NativeStatus) {
    wanted = status.playWhenReady ?? wanted
    if (phaseOf(status, wanted) !== 'playing') return
    if (!onIos) failed.step = 'following'
    else if (clock.monotonicMs() - toldAtMs >= OBEY_MS) {
      wanted = true
      tell('pause')
    }
  }

  /** Reads the player afresh, because an event may have been queued before the last load or seek. */
  function refresh() {
    const current = cue
    if (!current) return
    const status: NativeStatus = playlist.currentStatus
    if (current.step === 'ended') {
      // Play on Android's lock screen would start the last file again.
      if (!onIos && (status.playing || (status.playWhenReady && !wanted))) tell('pause')
      return report(current, 'ended')
    }
    if (current.step === 'failed') watchForRestart(current, status)
    else if (droppedAFile(current, status))
      return fail(current, 'unknown', 'The player could not open a file')
    else if (current.step === 'following') return follow(current, status)
    else if (current.step === 'opening' && (status.isLoaded || !onIos)) {
      land(current).catch((error) => fail(current, 'unknown', String(error)))
    }
    report(current, wanted ? 'waiting' : 'paused')
  }

  function goTo(id: number, place: AudioPlace, reopen: boolean) {
    cue = { id, step: 'opening', place, placedAtMs: clock.monotonicMs() }
    if (reopen || playlist.currentIndex !== place.index) {
      // Or iOS would sound the start of the file until the seek lands.
      if (onIos) tell('pause')
      playlist.skipTo(place.index)
    }
    refresh()
  }

  function open(id: number, place: AudioPlace) {
    for (const { uri, headers } of sources) playlist.add({ uri, headers })
    goTo(id, place, false)
  }

  async function checkAndOpen(checking: Cue, first: AudioSource) {
    cue = checking
    refresh()
    const failure = await checkAddress(first, clock)
    if (cue !== checking) return
    if (failure) fail(checking, 'network', JSON.stringify(failure))
    else open(checking.id, checking.place)
  }

  /** Android's Play button reaches only the player, whose stream may be dead and so never start. */
  function playPressed({ step }: Cue): boolean {
    if (wanted || step === 'ended') return false
    const status: NativeStatus = playlist.currentStatus
    return status.playWhenReady === true
  }

  return {
    isWanted: () => wanted,
    refresh,
    receive(event: NativeStatus) {
      if (!cue) return
      const command = commandOf(event) ?? (playPressed(cue) ? ({ name: 'play' } as const) : null)
      if (isTheEnd(cue, event)) {
        cue.step = 'ended'
        cue.place = { index: sources.length - 1, offsetSec: sources.at(-1)?.durationSec ?? 0 }
      }
      const received = cue
      refresh()
      if (event.error && cue === received) fail(cue, reasonOf(event.error.code), event.error.message ?? '')
      if (command) emit({ type: 'command', command })
    },
    load(id: number, files: AudioSource[], from: AudioPlace, playing: boolean) {
      cue = null
      sources = files
      wanted = playing
      playlist.clear()
      const first = files[from.index]
      if (!onIos || !first || first.uri.startsWith('file:')) return open(id, from)
      const checking: Cue = { id, step: 'checking', place: from, placedAtMs: clock.monotonicMs() }
      checkAndOpen(checking, first).catch((error) => fail(checking, 'unknown', String(error)))
    },
    seek(id: number, to: AudioPlace) {
      if (cue?.step === 'checking') Object.assign(cue, { id, place: to })
      else if (cue) goTo(id, to, cue.step === 'ended' || cue.step === 'failed')
    },
    play() {
      wanted = cue !== null
      if (cue?.step === 'following' || (cue?.step === 'failed' && !onIos)) tell('play')
      refresh()
    },
    pause() {
      // Pausing a player that a call has paused would stop Android from resuming after the call.
      if (wanted || playlist.currentStatus.playing) tell('pause')
      wanted = false
      refresh()
    },
    setRate(next: number) {
      rate = next
      playlist.playbackRate = next
    },
    unload() {
      cue = null
      wanted = false
      playlist.clear()
    },
  }
}
