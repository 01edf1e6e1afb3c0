import type { AudioFile } from '../audio-file'
import { SoundReader } from './sound-reader'

export interface Silence {
  fromSec: number
  toSec: number
}

const SHORTEST_SILENCE_SEC = 0.25
const LEAD_SEC = { min: 15, max: 30, lost: -5 }
const SLOWEST_RATE = 4

/**
 * Plays a second copy of a file, unheard and ahead of the listener, to learn where each silence ends. Without
 * that, the next word would be under way before the speed could come down.
 */
export class LookAhead {
  private readonly reader: SoundReader
  private readonly node: AudioNode
  private silences: Silence[] = []
  private open: Silence

  constructor(
    context: AudioContext,
    private readonly file: AudioFile,
    private knownFromSec: number,
  ) {
    this.reader = new SoundReader(context)
    this.node = context.createMediaElementSource(file.element)
    this.node.connect(this.reader.input)
    this.open = { fromSec: knownFromSec, toSec: knownFromSec }
  }

  /** Call many a time each second, with the listener's place and speed. */
  keepAheadOf(heardSec: number, speed: number): void {
    const { file } = this
    const reading = this.reader.read()
    if (file.state !== 'landed' || reading === 'nothing') return
    const reachedSec = file.offsetSec()
    const leadSec = reachedSec - heardSec
    if (heardSec < this.knownFromSec - 1 || leadSec < LEAD_SEC.lost) return this.restartAt(heardSec)
    if (reading === 'silence') this.open.toSec = reachedSec
    else this.closeSilence(reachedSec)
    this.knownFromSec = Math.max(this.knownFromSec, heardSec - LEAD_SEC.min)
    this.silences = this.silences.filter(({ toSec }) => toSec > this.knownFromSec)

    file.element.playbackRate = Math.max(SLOWEST_RATE, 2 * speed)
    if (leadSec > LEAD_SEC.max) file.element.pause()
    else if (leadSec < LEAD_SEC.min && file.element.paused && !file.isAtEnd())
      file.element.play().catch(() => {})
  }

  /** The last one may still be growing. */
  silenceStartingNear(sec: number, withinSec: number): Silence | undefined {
    return [...this.silences, this.open].find(
      ({ fromSec, toSec }) => Math.abs(fromSec - sec) <= withinSec && toSec - fromSec >= SHORTEST_SILENCE_SEC,
    )
  }

  pause(): void {
    this.file.element.pause()
  }

  release(): void {
    this.node.disconnect()
    this.file.release()
  }

  private closeSilence(atSec: number) {
    if (this.open.toSec - this.open.fromSec >= SHORTEST_SILENCE_SEC) this.silences.push(this.open)
    this.open = { fromSec: atSec, toSec: atSec }
  }

  private restartAt(sec: number) {
    this.silences = []
    this.open = { fromSec: sec, toSec: sec }
    this.knownFromSec = sec
    this.file.seek(sec)
  }
}
