import { useEffect, useState } from 'react'
import { useConnectionStatus } from '@/hooks/use-account'
import type { Outcome } from '@/core/podcasts/adding/contract'

type Ask<Value> = (signal: AbortSignal) => Promise<Outcome<Value>>

/** Runs `ask` whenever it changes, and again once a server that failed it is back. The outcome is null meanwhile. */
export function useOutcome<Value>(ask: Ask<Value> | null) {
  const [attempt, setAttempt] = useState(0)
  const [answer, setAnswer] = useState<{ ask: Ask<Value>; attempt: number; outcome: Outcome<Value> } | null>(
    null,
  )
  useEffect(() => {
    if (!ask) return
    const controller = new AbortController()
    void ask(controller.signal).then(
      (outcome) => !controller.signal.aborted && setAnswer({ ask, attempt, outcome }),
    )
    return () => controller.abort()
  }, [ask, attempt])
  const outcome = answer?.ask === ask && answer.attempt === attempt ? answer.outcome : null
  const retry = () => setAttempt(attempt + 1)

  const isOnline = useConnectionStatus() === 'online'
  const [wasOnline, setWasOnline] = useState(isOnline)
  if (wasOnline !== isOnline) {
    setWasOnline(isOnline)
    if (isOnline && outcome?.problem?.kind === 'server') retry()
  }
  return { outcome, retry }
}
