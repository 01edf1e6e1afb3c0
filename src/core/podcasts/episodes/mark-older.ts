import { isOutage } from '../../api/errors'
import type { Details } from '../../catalogue/contract'
import type { PlayableRef } from '../../model/refs'
import type { Marks } from '../../progress/contract'
import { inOrder } from '../episode-order'

/** Marks all that came before an episode, whichever way its show is listed. Rejects with a ServerError. */
export async function markOlderPlayed(details: Details, marks: Marks, ref: PlayableRef) {
  const held = details.inMemory(ref)
  // A saved copy from before this episode may lack older ones too.
  const show = held?.episodes.some(({ id }) => id === ref.episodeId)
    ? held
    : await details.refresh(ref).catch(async (error: unknown) => {
        const saved = isOutage(error) ? await details.saved(ref) : null
        return saved?.episodes.some(({ id }) => id === ref.episodeId) ? saved : Promise.reject(error)
      })
  const newestFirst = inOrder(show, 'newest')
  const index = newestFirst.findIndex(({ id }) => id === ref.episodeId)
  const older = index === -1 ? [] : newestFirst.slice(index + 1)
  return marks.markAllFinished(
    ref.accountId,
    older.map(({ id, durationSec }) => ({ ref: { ...ref, episodeId: id }, durationSec })),
  )
}
