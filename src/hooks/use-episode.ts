import { useCallback, useEffect, useState } from 'react'
import { failureOf, type ServerFailure } from '@/core/api/errors'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import type { ShowEpisode } from '@/core/model/playable'
import { useCore } from './core-context'
import { useConnectionStatus } from './use-account'
import { useSelected } from './use-value'

interface Lookup {
  key: string
  /** Null when the server no longer has the episode. */
  found?: ShowEpisode | null
  failure?: ServerFailure | null
}

/** One episode and its show's name, without loading the show. For a book's reference it finds nothing. */
export function useEpisode({ accountId, itemId, episodeId }: PlayableRef) {
  const { episodes } = useCore()
  const ref = { accountId, itemId, episodeId }
  const known = useSelected(episodes.changes, () => (episodeId === null ? undefined : episodes.known(ref)))
  const status = useConnectionStatus(accountId)
  const [last, setLast] = useState<Lookup | null>(null)

  const find = useCallback(() => {
    if (episodeId === null) return
    const wanted = { accountId, itemId, episodeId }
    const key = keyOf(wanted)
    episodes.find(wanted).then(
      (found) => setLast({ key, found }),
      (error: unknown) => setLast({ key, failure: failureOf(error) }),
    )
  }, [episodes, accountId, itemId, episodeId])
  useEffect(find, [find, status])

  const lookup = last?.key === keyOf(ref) ? last : null
  return { found: known ?? lookup?.found, failure: lookup?.failure ?? null, retry: find }
}
