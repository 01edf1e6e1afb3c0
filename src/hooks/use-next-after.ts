import { useEffect, useState } from 'react'
import type { Core } from '@/core/create-core'
import { keyOf, type PlayableRef } from '@/core/model/refs'
import { useCore } from './core-context'
import { useValue } from './use-value'

export type Next = NonNullable<Awaited<ReturnType<Core['upNext']['after']>>>

/** Undefined until it is known, and null when nothing follows. `sequelTo` leaves Up Next aside. */
export function useNextAfter(
  { accountId, itemId, episodeId }: PlayableRef,
  find: 'after' | 'sequelTo' = 'after',
): Next | null | undefined {
  const { upNext, progress, libraries } = useCore()
  const key = keyOf({ accountId, itemId, episodeId })
  const queued = useValue(upNext.entries)
  const listVersion = useValue(progress.listVersion)
  const catalogues = useValue(libraries.catalogues)
  const [found, setFound] = useState<{ key: string; next: Next | null }>()
  useEffect(() => {
    let isWanted = true
    void upNext[find]({ accountId, itemId, episodeId }).then((next) => isWanted && setFound({ key, next }))
    return () => void (isWanted = false)
  }, [upNext, find, key, accountId, itemId, episodeId, queued, listVersion, catalogues])
  return found?.key === key ? found.next : undefined
}
