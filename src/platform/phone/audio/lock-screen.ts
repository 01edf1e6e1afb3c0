import type { AudioPlaylist } from 'expo-audio'
import type { MediaSource, NowPlaying } from '@/core/ports'
import { saveArtwork } from './artwork'

export function createLockScreen(playlist: AudioPlaylist) {
  let shown: NowPlaying | null = null
  let artworkUrl: string | undefined

  function metadata({ title, byline, chapterTitle, span }: NowPlaying) {
    // Both systems may leave out the album, so the chapter takes the artist's line.
    return {
      title,
      artist: chapterTitle ?? byline,
      albumTitle: chapterTitle ? byline : undefined,
      artworkUrl,
      // Our patch reads these two.
      spanSeconds: span.lengthSec,
      fileStartSeconds: span.sourceStartSec,
    }
  }

  async function showArtwork(source: MediaSource) {
    const stillWanted = () => shown?.artwork?.uri === source.uri
    const saved = await saveArtwork(source, 'lock-screen', stillWanted).catch(() => undefined)
    if (!saved || !shown || !stillWanted()) return
    artworkUrl = saved
    playlist.updateLockScreenMetadata(metadata(shown))
  }

  return {
    show(next: NowPlaying) {
      const before = shown
      shown = next
      if (next.artwork?.uri !== before?.artwork?.uri) artworkUrl = undefined
      if (next.skipBackSec === before?.skipBackSec && next.skipForwardSec === before.skipForwardSec) {
        playlist.updateLockScreenMetadata(metadata(next))
      } else {
        // This rebuilds Android's media session, so it is kept for when the buttons change.
        playlist.setActiveForLockScreen(true, metadata(next), {
          showSeekBackward: true,
          showSeekForward: true,
          isLiveStream: false,
          seekBackwardIntervalSeconds: next.skipBackSec,
          seekForwardIntervalSeconds: next.skipForwardSec,
        })
      }
      if (next.artwork && !artworkUrl) void showArtwork(next.artwork)
    },
    clear() {
      shown = null
      playlist.clearLockScreenControls()
    },
  }
}
