import { useEffect, useState } from 'react'

/** What the latest `work` resolved with. The result before it stays until then, so that a list does not blink. */
export function useResult<Result>(work: (() => Promise<Result>) | null): Result | null {
  const [result, setResult] = useState<Result | null>(null)
  useEffect(() => {
    let isLatest = true
    void work?.().then((found) => isLatest && setResult(found))
    return () => void (isLatest = false)
  }, [work])
  return result
}
