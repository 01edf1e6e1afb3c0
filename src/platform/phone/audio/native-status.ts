import type { AudioPlaylistStatus } from 'expo-audio'
import type { AudioFailureReason, AudioPhase, RemoteCommand } from '@/core/ports'

/** What the playlist really sends: its published type, Android's `error`, and the fields of our patch. */
export type NativeStatus = AudioPlaylistStatus & {
  error?: { message: string | null; code: number }
  /** Android only. */
  playWhenReady?: boolean
  remoteCommand?: Exclude<RemoteCommand['name'], 'seek-in-span'>
  remoteSeconds?: number
}

export function commandOf(status: NativeStatus): RemoteCommand | null {
  const name = status.remoteCommand
  if (name !== 'seek') return name ? { name } : null
  return { name: 'seek-in-span', offsetSec: status.remoteSeconds ?? 0 }
}

/** iOS calls any empty buffer "buffering", so there the intent tells a stall from a pause. */
export function phaseOf(status: NativeStatus, intent: 'play' | 'pause'): AudioPhase {
  if (status.playing && status.isLoaded && !status.isBuffering) return 'playing'
  const trying = status.playWhenReady ?? (intent === 'play' && (status.isBuffering || !status.isLoaded))
  return trying ? 'waiting' : 'paused'
}

/** Media3's PlaybackException codes: 2000s are input and output, 3000s parsing, 4000s decoding. */
export function reasonOf(code: number): AudioFailureReason {
  if (code >= 2000 && code < 3000) return 'network'
  return code >= 3000 && code < 5000 ? 'decode' : 'unknown'
}
