import type { AudioPlaylist } from 'expo-audio'
import type { MediaSource } from '@/core/ports'

const FILES_BEHIND = 3
const FILES_AHEAD = 20

/** Hands the playlist only the files around the place: each costs a wait for Android's main thread. */
export class SourceWindow {
  startIndex = 0
  /** One past the last file that the playlist has. */
  endIndex = 0
  private sources: MediaSource[] = []

  constructor(private readonly playlist: AudioPlaylist) {}

  /** The playlist must be empty. */
  open(sources: MediaSource[], index: number): void {
    this.sources = sources
    this.startIndex = this.endIndex = Math.max(index - FILES_BEHIND, 0)
    this.keepAheadOf(index)
  }

  keepAheadOf(index: number): void {
    for (const { uri, headers } of this.sources.slice(this.endIndex, index + 1 + FILES_AHEAD)) {
      this.playlist.add({ uri, headers })
      this.endIndex++
    }
  }

  holds(index: number): boolean {
    return index >= this.startIndex && index < this.endIndex
  }

  skipTo(index: number): void {
    this.playlist.skipTo(index - this.startIndex)
  }

  clear(): void {
    this.playlist.clear()
    this.open([], 0)
  }
}
