import type { AudioSource } from '@/core/ports'
import type { AudioFile } from './audio-file'

/** Close enough that seeking again, which costs a little time, would change nothing audible. */
const SAME_PLACE_SEC = 0.05

/** Holds one file that was opened ahead, in case it is wanted. */
export function createPreloadedFile(open: (source: AudioSource, offsetSec: number) => AudioFile) {
  let held: AudioFile | null = null

  function clear() {
    held?.release()
    held = null
  }

  function take(source: AudioSource, offsetSec: number): AudioFile | null {
    const file = held
    if (file?.source.uri !== source.uri || file.state === 'failed' || file.element.error) return null
    held = null
    if (Math.abs(file.offsetSec() - offsetSec) > SAME_PLACE_SEC) file.seek(offsetSec)
    return file
  }

  return {
    take,
    clear,
    hold(source: AudioSource, offsetSec: number): AudioFile {
      const file = take(source, offsetSec) ?? open(source, offsetSec)
      clear()
      held = file
      return file
    },
  }
}
