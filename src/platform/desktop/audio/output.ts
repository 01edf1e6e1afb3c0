import type { AudioSource, SoundEffects } from '@/core/ports'
import { NO_EFFECTS } from '@/core/ports/audio'
import type { AudioFile } from './audio-file'
import { canApplyEffects, createEffectChain, type OutputSettings } from './effects/effect-chain'

/** How the file being heard sounds. It carries over from one file to the next. */
export function createOutput(
  heardFile: () => AudioFile | null,
  open: (source: AudioSource, offsetSec: number) => AudioFile,
) {
  const settings: OutputSettings = { rate: 1, volume: 1, ...NO_EFFECTS }
  let chain: ReturnType<typeof createEffectChain> | undefined

  function apply() {
    const file = heardFile()
    const isProcessed = file && (settings.voiceBoost || settings.shortSilences || chain?.holds(file))
    if (isProcessed) (chain ??= createEffectChain(settings, open)).apply(file)
    else chain?.letGo()
    const { rate, volume } = settings
    if (file)
      Object.assign(file.element, {
        defaultPlaybackRate: rate,
        playbackRate: rate,
        volume: isProcessed ? 1 : volume,
      })
  }

  function adjust(changes: Partial<OutputSettings>) {
    Object.assign(settings, changes)
    apply()
  }

  return {
    /** Call before an element is told to play, and when there is none any more. */
    apply,
    /** Call before a place is reported, so that speech which a busy page has hurried over is first gone back to. */
    catchUp: () => void chain?.tick(),
    setRate: (rate: number) => adjust({ rate }),
    setVolume: (volume: number) => adjust({ volume }),
    setEffects: canApplyEffects() ? (effects: SoundEffects) => adjust(effects) : undefined,
  }
}
