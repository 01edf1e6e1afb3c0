import type { AudioSource, SoundEffects } from '@/core/ports'
import type { AudioFile } from '../audio-file'
import { createAudioTicker } from './audio-ticker'
import { LookAhead } from './look-ahead'
import { SilenceShortener } from './silence-shortener'
import { SoundReader } from './sound-reader'
import { createVoiceBoost } from './voice-boost'

export interface OutputSettings extends SoundEffects {
  rate: number
  volume: number
}

/** Other engines than Chromium's distort or ignore the speed of an element that plays into Web Audio. */
export const canApplyEffects = () => 'userAgentData' in navigator

/** Plays the heard file through Web Audio. An element cannot leave it again, so without effects it only passes through. */
export function createEffectChain(
  settings: Readonly<OutputSettings>,
  openUnheard: (source: AudioSource, offsetSec: number) => AudioFile,
) {
  const context = new AudioContext()
  const reader = new SoundReader(context)
  // The volume comes last, or the boost would undo it, and the sleep timer's fade too.
  const volume = new GainNode(context)
  const boost = createVoiceBoost(context, volume)
  const start = createAudioTicker(context, tick)
  let heard: { file: AudioFile; node: AudioNode; isBoosted?: boolean } | null = null
  let shortener: SilenceShortener | null = null
  volume.connect(context.destination)

  function stopShortening() {
    shortener?.release()
    shortener = null
  }

  function shortenerFor(file: AudioFile) {
    const atSec = file.offsetSec()
    return new SilenceShortener(file, new LookAhead(context, openUnheard(file.source, atSec), atSec))
  }

  /** Returns whether there is anything to follow. */
  function tick(): boolean {
    if (!heard) return false
    const { file } = heard
    const reading = reader.read()
    if (reading === 'nothing') return !file.element.paused
    if (settings.voiceBoost) boost.follow(reader.level.db())
    // The second copy waits for sound, so that it does not slow the start.
    if (settings.shortSilences && file.isSounding()) shortener ??= shortenerFor(file)
    if (shortener) file.element.playbackRate = shortener.rateAfter(reading, settings.rate)
    return !file.element.paused
  }

  function letGo() {
    stopShortening()
    heard?.node.disconnect()
    heard = null
  }

  return {
    tick,
    letGo,
    holds: (file: AudioFile) => heard?.file === file,
    apply(file: AudioFile) {
      if (heard?.file !== file) {
        letGo()
        reader.level.expectChange()
        heard = { file, node: context.createMediaElementSource(file.element) }
        file.element.addEventListener('play', start)
        start()
      }
      if (heard.isBoosted !== settings.voiceBoost) {
        heard.isBoosted = settings.voiceBoost
        heard.node.disconnect()
        heard.node.connect(reader.input)
        heard.node.connect(settings.voiceBoost ? boost.input : volume)
      }
      if (!settings.shortSilences) stopShortening()
      volume.gain.value = settings.volume
    },
  }
}
