import { execFileSync, spawnSync } from 'node:child_process'
import { mkdirSync, statSync } from 'node:fs'
import { dirname } from 'node:path'
import { type Page, test } from '@playwright/test'
import type { FileSpec } from '../../../demo-server/library/specs'

const START_HZ = 300
const HZ_PER_SEC = 10

/** An ffmpeg input whose pitch tells the time. */
export const risingTone = (lengthSec: number, fromSec = 0) =>
  `-f lavfi -i aevalsrc=0.5*sin(2*PI*(${START_HZ}+${HZ_PER_SEC / 2}*(t+${fromSec}))*(t+${fromSec})):d=${lengthSec}:s=44100`

/** A file for the stand-in, whose stated length is ffprobe's, as on the real server. */
export function makeFile(name: string, ffmpegWords: string): FileSpec {
  test.skip(process.platform !== 'linux' && Boolean(spawnSync('ffmpeg').error), 'It needs ffmpeg.')
  const path = test.info().outputPath(name)
  mkdirSync(dirname(path), { recursive: true })
  execFileSync('ffmpeg', ['-v', 'error', ...ffmpegWords.split(' '), path])
  const probed = execFileSync('ffprobe', [
    ...'-v error -show_entries format=duration -of csv=p=0'.split(' '),
    path,
  ])
  const clips = [{ path, sizeBytes: statSync(path).size }]
  return { name, clips, durationSec: Number(probed), codec: name.endsWith('.wma') ? 'wma' : 'mp3' }
}

function tapElements() {
  const context = new AudioContext()
  const analyser = new AnalyserNode(context, { fftSize: 8192 })
  analyser.connect(context.destination)
  const create = document.createElement.bind(document)
  document.createElement = (name) => {
    const element = create(name)
    if (name !== 'audio') return element
    element.crossOrigin = 'anonymous'
    element.addEventListener('play', () => context.createMediaElementSource(element).connect(analyser), {
      once: true,
    })
    return element
  }
  window.heardHz = () => {
    const levels = new Float32Array(analyser.frequencyBinCount)
    analyser.getFloatFrequencyData(levels)
    const peak = Math.max(...levels)
    return peak < -50 ? null : (levels.indexOf(peak) * context.sampleRate) / analyser.fftSize
  }
  analyser.smoothingTimeConstant = 0
}

/** Gives a function that tells, from the sound itself, where a rising tone is. It gives null in silence. */
export async function listenToPitch(page: Page) {
  await page.addInitScript(tapElements)
  await page.evaluate(tapElements)
  return async () => {
    const hz = await page.evaluate(() => window.heardHz())
    return hz === null ? null : (hz - START_HZ) / HZ_PER_SEC
  }
}
