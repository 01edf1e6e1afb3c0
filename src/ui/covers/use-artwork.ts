import { useEffect, useState } from 'react'

const RETRY_AFTER_MS = [3000, 15_000, 60_000, 300_000]
const UNSEEN = { ratio: 1, failures: 0, trying: true }

/** A picture's shape once known, and new tries after a failure, which is often only a lost connection. */
export function useArtwork(uri: string | undefined) {
  // Kept with its address, because a list reuses one component for many covers.
  const [seen, setSeen] = useState<typeof UNSEEN & { uri: string | undefined }>()
  const { ratio, failures, trying } = seen && seen.uri === uri ? seen : UNSEEN

  useEffect(() => {
    const delayMs = RETRY_AFTER_MS[failures - 1]
    if (trying || delayMs === undefined) return
    const timer = setTimeout(() => setSeen({ ...UNSEEN, uri, failures }), delayMs)
    return () => clearTimeout(timer)
  }, [uri, failures, trying])

  return {
    ratio,
    trying,
    failed: failures > 0,
    onError: () => setSeen({ ...UNSEEN, uri, failures: failures + 1, trying: false }),
    onLoad(width: number, height: number) {
      const square = !(Math.abs(width / height - 1) > 0.04)
      if (square && failures === 0) return
      setSeen({ ...UNSEEN, uri, ratio: square ? 1 : Math.min(2, Math.max(0.5, width / height)) })
    },
  }
}
