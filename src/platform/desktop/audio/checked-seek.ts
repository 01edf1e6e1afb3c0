const TOLERANCE_SEC = 2
const RETRY_MS = 250
const MAX_TRIES = 12

export function covers(ranges: TimeRanges, atSec: number): boolean {
  const indexes = Array.from({ length: ranges.length }, (_, index) => index)
  return indexes.some((index) => ranges.start(index) <= atSec && atSec <= ranges.end(index))
}

/** Resolves after the first of these events, or after a time. */
function waitFor(element: HTMLAudioElement, names: string[], signal: AbortSignal, limitMs?: number) {
  const over = new AbortController()
  const until = AbortSignal.any([signal, over.signal])
  return new Promise<unknown>((resolve) => {
    for (const name of names) element.addEventListener(name, resolve, { signal: until })
    if (limitMs !== undefined) setTimeout(resolve, limitMs)
  }).then(() => {
    over.abort()
    signal.throwIfAborted()
  })
}

export async function whenOpen(element: HTMLAudioElement, signal: AbortSignal): Promise<void> {
  if (element.readyState === element.HAVE_NOTHING) await waitFor(element, ['loadedmetadata'], signal)
}

/**
 * Resolves with whether the element got to the place, or to its end if that comes first. An element says nothing
 * when it cannot, and some open a file with a length of zero and learn the true one a moment later.
 */
export async function seekChecked(element: HTMLAudioElement, toSec: number, signal: AbortSignal) {
  const goalSec = () => (element.duration > 0 ? Math.min(toSec, element.duration) : toSec)
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    signal.throwIfAborted()
    if (toSec === 0 || (element.duration > 0 && covers(element.seekable, goalSec()))) {
      element.currentTime = goalSec()
      while (element.seeking) await waitFor(element, ['seeked'], signal)
      if (Math.abs(element.currentTime - goalSec()) < TOLERANCE_SEC) return true
    }
    element.pause()
    await waitFor(element, ['durationchange'], signal, RETRY_MS)
  }
  return false
}
