import type { AudioFile } from './audio-file'
import { hlsSegment, SEGMENT_SEC } from './hls'

const RUN_UP_SEC = 30
const SEGMENTS_AHEAD = 10
/** ffmpeg adds this to every stamp, given the server's options. */
const STAMP_DELAY_SEC = 10

/** One run of the server's ffmpeg. Its first segment is numbered as if it began on a multiple of 6 s. */
interface Run {
  startSec: number
  lastAsked: number
  missesLeft: number
}

/** The newest run is first. What older ones made stays on disk. */
export type Transcoder = Run[]

const segmentAt = (atSec: number) => Math.floor(atSec / SEGMENT_SEC)

const runFor = (placeSec: number, missesLeft: number): Run => ({
  startSec: Math.max(0, placeSec - RUN_UP_SEC),
  lastAsked: segmentAt(placeSec),
  missesLeft,
})

export const startTranscoder = (savedSec: number, misses: number): Transcoder => [runFor(savedSec, misses)]

function fileAt(files: AudioFile[], atSec: number) {
  let startSec = 0
  for (const file of files) {
    if (atSec < startSec + file.durationSec) return { file, startSec }
    startSec += file.durationSec
  }
  return null
}

/** Null while the segment is being made, and for good where the run's audio ends before the playlist does. */
export function transcodeSegment(
  transcoder: Transcoder,
  files: AudioFile[],
  index: number,
  restart: { misses: number; announce(): void },
): Buffer | null {
  let run = transcoder.find(
    (run) => index >= segmentAt(run.startSec) && index <= run.lastAsked + SEGMENTS_AHEAD,
  )
  if (!run) {
    transcoder.unshift((run = runFor(index * SEGMENT_SEC, restart.misses)))
    restart.announce()
  }
  run.lastAsked = Math.max(run.lastAsked, index)
  const fromSec = index * SEGMENT_SEC + (run.startSec % SEGMENT_SEC)
  const [first, present] = [fileAt(files, run.startSec), fileAt(files, fromSec)]
  if (run.missesLeft-- > 0 || !first || !present) return null
  const stampSec = STAMP_DELAY_SEC - first.startSec
  // Files are joined as if all had one codec. Each segment of another holds one frame from after it.
  if (present.file.codec !== first.file.codec) {
    const afterSec = stampSec + present.startSec + present.file.durationSec
    return hlsSegment(index, afterSec, afterSec + 0.07)
  }
  const totalSec = files.reduce((sum, file) => sum + file.durationSec, 0)
  return hlsSegment(index, stampSec + fromSec, stampSec + Math.min(totalSec, fromSec + SEGMENT_SEC))
}
