import type { ReadableAtom } from 'nanostores'
import type { MediaSource } from './network'
import type { RemoteCommand } from './audio'

export type CarCommand =
  { name: 'play-id'; id: string } | { name: 'play-spoken'; words: string } | RemoteCommand

export interface CarTab {
  id: string
  title: string
  emptyText: string
  sections: { title: string | null; rows: { id: string; title: string; detail: string }[] }[]
}

export interface CarPlayback {
  phase: 'idle' | 'waiting' | 'playing' | 'paused' | 'failed'
  /** Its length and the position are the chapter's, as on the lock screen. */
  item: { title: string; detail: string; lengthSec: number; artwork: MediaSource | null } | null
  positionSec: number
  speed: number
  problem: string | null
  labels: { skipBack: string; skipForward: string }
}

/** Android Auto or CarPlay. It is handed finished words. */
export interface CarScreen {
  isConnected: ReadableAtom<boolean>
  /** Commands that came before this call are delivered first. A voice assistant sends some with no car connected. */
  listen(listener: (command: CarCommand) => void): void
  showTabs(tabs: CarTab[]): void
  showPlayback(playback: CarPlayback): void
  /** Ends the wait for the latest command that chose something to play. */
  answer(problem: { text: string; dismissLabel: string } | null): void
}
