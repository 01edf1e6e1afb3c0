import { gainOf } from './decibels'

const TARGET_DB = -19
const GAIN_DB = { min: -4, max: 26 }
const GLIDE_SEC = 0.1
const LIMITER = { threshold: -6, knee: 0, ratio: 20, attack: 0.001, release: 0.1 }
/** The Web Audio specification has a compressor make up this much of what it takes from a full-scale signal. */
const MAKE_UP_DB = 0.6 * -LIMITER.threshold * (1 - 1 / LIMITER.ratio)

/** Brings the voice to one level. The limiter catches what is suddenly loud, before the gain has come down. */
export function createVoiceBoost(context: AudioContext, output: AudioNode) {
  const input = new GainNode(context)
  input
    .connect(new DynamicsCompressorNode(context, LIMITER))
    .connect(new GainNode(context, { gain: gainOf(-MAKE_UP_DB) }))
    .connect(output)

  return {
    input,
    follow(speechDb: number | null) {
      const gainDb = Math.min(Math.max(TARGET_DB - (speechDb ?? TARGET_DB), GAIN_DB.min), GAIN_DB.max)
      input.gain.setTargetAtTime(gainOf(gainDb), context.currentTime, GLIDE_SEC)
    },
  }
}
