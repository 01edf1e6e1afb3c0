import type { Download } from '@/core/downloads/contract'
import type { PlayableRef } from '@/core/model/refs'
import { useTranslation } from '@/i18n'
import { useCore } from './core-context'
import { useValue } from './use-value'

const STEPS = {
  queued: { name: 'pause', icon: 'pause' },
  downloading: { name: 'pause', icon: 'pause' },
  paused: { name: 'resume', icon: 'download' },
  failed: { name: 'retry', icon: 'refresh' },
  complete: null,
} as const

/** Renders again with each progress tick, so call it in the smallest component that shows one download. */
export function useDownloadStatus(ref: PlayableRef, download: Download | undefined) {
  const { downloads } = useCore()
  const { t } = useTranslation('downloads')
  const { receivedBytes, bytesPerSec, waitingFor } = useValue(downloads.activity(ref))
  const { state = 'queued', failure, totalBytes = 0 } = download ?? {}
  const step = STEPS[state]

  return {
    receivedBytes,
    bytesPerSec,
    share: totalBytes > 0 ? Math.min(1, receivedBytes / totalBytes) : 0,
    words: waitingFor && step?.name === 'pause' ? t(`waiting.${waitingFor}`) : t(`state.${state}`),
    problem: failure && { cause: t(`failure.${failure}`), advice: t(`advice.${failure}`) },
    /** What the listener can do next, apart from removing it. */
    step: step && {
      ...step,
      run: () => (step.name === 'pause' ? downloads.pause(ref) : downloads.resume(ref)),
    },
  }
}
