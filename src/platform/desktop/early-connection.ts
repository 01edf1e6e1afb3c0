/** What the script in public/index.html has done before the bundle runs. */
interface EarlyConnection {
  /** The start of every path that the host guards. It holds this window's key. */
  root: string
  /** Null in a window that has stepped aside for another. */
  socket: WebSocket | null
  heard: string[]
}

declare global {
  interface Window {
    earlyConnection: EarlyConnection
  }
}

/** Leaves the app to another window. Only a new page is sure to have nothing of the old core still running. */
export function yieldToOtherWindow(): void {
  sessionStorage.setItem('standing-by', 'yes')
  if (matchMedia('(display-mode: standalone)').matches) window.close()
  location.reload()
}
