import type { AudioSource } from '@/core/ports'
import type { AudioFile } from './audio-file'
import { createPreloadedFile } from './preloaded-file'

/** The next file waits this long, so that it takes no bandwidth from the start of the present one. */
const PRELOAD_AFTER_MS = 300

/** The file being heard, the next one, and one of a book whose page is open. */
export function createOpenFiles(open: (source: AudioSource, offsetSec: number) => AudioFile) {
  const next = createPreloadedFile(open)
  const prepared = createPreloadedFile(open)
  let current: AudioFile | null = null
  let preloadTimer: ReturnType<typeof setTimeout> | undefined

  /** A prepared file stays, since it belongs to another book. */
  function release() {
    current?.release()
    current = null
    next.clear()
    clearTimeout(preloadTimer)
    preloadTimer = undefined
  }

  return {
    release,
    current: () => current,
    prepare: (source: AudioSource, offsetSec: number) => void prepared.hold(source, offsetSec),
    preloadNext(source: AudioSource) {
      preloadTimer ??= setTimeout(() => next.hold(source, 0).bufferAhead(), PRELOAD_AFTER_MS)
    },
    switchTo(source: AudioSource, offsetSec: number) {
      const ready = next.take(source, offsetSec) ?? prepared.take(source, offsetSec)
      release()
      current = ready ?? open(source, offsetSec)
      current.bufferAhead()
    },
  }
}
