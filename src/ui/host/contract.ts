import type { Theme, ThemeChoice } from '../theme/palette'

export interface KeyPress {
  key: string
  shift: boolean
  repeat: boolean
}

/** What the interface needs from the window or the phone that shows it. */
export interface Host {
  /** For the parts in `ui`. A screen asks for what it needs, below. */
  isDesktop: boolean
  hasKeyboard: boolean
  hasPointer: boolean
  hasVolumeButtons: boolean
  /** A browser's Back retraces every step. Android's leads to Home and then out of the app. */
  backBehavior: 'fullHistory' | 'firstRoute'
  serifFamily: string
  /** The reader's text size where the platform does not apply it by itself. */
  textScale: number
  loadFonts(): void
  /** Colours what the system draws around and over the app. */
  applyTheme(theme: Theme, choice: ThemeChoice): void
  setLanguage(language: string): void
  setTitle(title: string): void
  /** The address of a book's page does not say which tab it is in, and a reload needs to know. */
  noteTab(pathname: string, tabPath: string): void
  /** For a screen that has come into view: moves the focus to where it last was in `area`, or to its top. Call the result on leaving. */
  keepFocus(area: unknown): () => void
  openLink(url: string): Promise<unknown>
  /** A light tick under the finger, if the system's settings allow it. */
  giveHaptic(): void
  /** Speaks a message where live regions do not. */
  announce(message: string): void
  /** Reports keys that the focused control has no use for. The listener says whether it took the key. */
  onShortcut(listener: (press: KeyPress) => boolean): () => void
}
