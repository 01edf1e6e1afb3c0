import { execFileSync } from 'node:child_process'
import type { Page } from '@playwright/test'

const RATE = 16_000
export const BLOCK_SEC = 0.02

function tapOutput() {
  const { connect } = AudioNode.prototype
  let tap
  AudioNode.prototype.connect = function (target) {
    if (target instanceof AudioDestinationNode && this instanceof GainNode)
      connect.call(this, (tap = this.context.createMediaStreamDestination()))
    return connect.call(this, target)
  }
  window.startRecording = () => {
    const recorder = new MediaRecorder(tap.stream, { mimeType: 'audio/webm;codecs=pcm' })
    const recorded = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)))
    recorder.start()
    window.stopRecording = async () => {
      recorder.stop()
      const reader = new FileReader()
      reader.readAsDataURL(await recorded)
      await new Promise((resolve) => (reader.onload = resolve))
      return reader.result.split('base64,')[1]
    }
  }
}

/** Records what leaves the page's effects. The function that this gives starts, and its result stops. */
export async function tapEffects(page: Page) {
  await page.addInitScript(tapOutput)
  await page.evaluate(tapOutput)
  return async () => {
    await page.evaluate(() => window.startRecording())
    return async () => measure(Buffer.from(await page.evaluate(() => window.stopRecording()), 'base64'))
  }
}

/** Levels are in dB of full scale. Speech is every block within 20 dB of the loudest. */
export function measure(file: Buffer) {
  const words = `-v error -i - -af pan=mono|c0=c0 -ar ${RATE} -f f32le -`.split(' ')
  const pcm = execFileSync('ffmpeg', words, { input: file, maxBuffer: 1e9 })
  const samples = new Float32Array(new Uint8Array(pcm).buffer)
  const size = RATE * BLOCK_SEC
  const powers = Array.from(
    { length: Math.floor(samples.length / size) },
    (_, block) =>
      samples.subarray(block * size, (block + 1) * size).reduce((sum, x) => sum + x * x, 0) / size,
  )
  const floor = Math.max(...powers) / 100
  const isSpeech = (power) => power > floor
  const speech = powers.filter(isSpeech)
  return {
    samples,
    speechDb: 10 * Math.log10(speech.reduce((sum, power) => sum + power) / speech.length),
    peakDb: 20 * Math.log10(samples.reduce((peak, x) => Math.max(peak, Math.abs(x)), 0)),
    speechSec: speech.length * BLOCK_SEC,
    /** From the first word to the last. */
    lengthSec: (powers.findLastIndex(isSpeech) - powers.findIndex(isSpeech)) * BLOCK_SEC,
  }
}
