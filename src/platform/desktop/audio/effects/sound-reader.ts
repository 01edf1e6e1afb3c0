import { SpeechLevel } from './speech-level'

const HISTORY_FRAMES = 32768
const BLOCK_FRAMES = 256

function powerIn(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length
}

/** Examines whatever is connected to `input`, every sample once. */
export class SoundReader {
  readonly input: AnalyserNode
  readonly level = new SpeechLevel()
  private readonly history = new Float32Array(HISTORY_FRAMES)
  private readAtSec: number

  constructor(private readonly context: AudioContext) {
    this.input = new AnalyserNode(context, { fftSize: HISTORY_FRAMES })
    this.readAtSec = context.currentTime
  }

  /** What has passed since the last reading. What came too long ago to examine counts as sound. */
  read(): 'nothing' | 'silence' | 'sound' {
    const { currentTime, sampleRate } = this.context
    const frames = Math.round((currentTime - this.readAtSec) * sampleRate)
    if (frames < BLOCK_FRAMES) return 'nothing'
    this.readAtSec = currentTime
    this.input.getFloatTimeDomainData(this.history)
    const fresh = this.history.subarray(-frames)
    let isSilent = frames <= HISTORY_FRAMES
    for (let start = 0; start < fresh.length; start += BLOCK_FRAMES) {
      const block = fresh.subarray(start, start + BLOCK_FRAMES)
      const power = powerIn(block)
      this.level.add(power, block.length / sampleRate)
      isSilent &&= this.level.isSilence(power)
    }
    return isSilent ? 'silence' : 'sound'
  }
}
