import type { AudioPlaylist } from 'expo-audio'
import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import type { MediaSource, NowPlaying } from '@/core/ports'
import { fetchDirectly } from '../network'

/** The lock screen fetches its picture without headers, so it gets a file. A new name makes it look again. */
async function saveArtwork(source: MediaSource, stillWanted: () => boolean): Promise<string | undefined> {
  if (source.uri.startsWith('file:')) return source.uri
  const response = await fetchDirectly(source)
  if (!response.ok) return undefined
  const bytes = new Uint8Array(await response.arrayBuffer())
  if (!stillWanted()) return undefined
  const folder = new Directory(Paths.cache, 'lock-screen')
  if (folder.exists) folder.delete()
  folder.create()
  const file = new File(folder, randomUUID())
  await file.write(bytes)
  return file.uri
}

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
    const saved = await saveArtwork(source, stillWanted).catch(() => undefined)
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
