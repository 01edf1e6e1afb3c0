import type { NowPlaying, RemoteCommand } from '@/core/ports'

const COMMANDS = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['stop', 'pause'],
  ['seekbackward', 'skip-back'],
  ['seekforward', 'skip-forward'],
  ['previoustrack', 'previous'],
  ['nexttrack', 'next'],
] as const

/** Media keys and the system's now-playing controls. */
export function createMediaSession(
  command: (command: RemoteCommand) => void,
  seek: (offsetSec: number) => void,
) {
  const session = navigator.mediaSession
  for (const [action, name] of COMMANDS) session.setActionHandler(action, () => command({ name }))
  session.setActionHandler('seekto', ({ seekTime }) => seekTime !== undefined && seek(seekTime))

  return {
    show({ title, byline, chapterTitle, artwork }: NowPlaying) {
      session.metadata = new MediaMetadata({
        title,
        artist: byline,
        album: chapterTitle ?? '',
        artwork: artwork ? [{ src: artwork.uri }] : [],
      })
    },
    setPlaying(isPlaying: boolean) {
      session.playbackState = isPlaying ? 'playing' : 'paused'
    },
    clear() {
      session.metadata = null
      session.playbackState = 'none'
    },
  }
}
