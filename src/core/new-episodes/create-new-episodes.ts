import { computed } from 'nanostores'
import type { Accounts } from '../accounts/contract'
import type { Downloads } from '../downloads/contract'
import type { ShowEpisode } from '../model/playable'
import { statusOf } from '../model/progress'
import { keyOf, type PlayableRef } from '../model/refs'
import type { UpNext } from '../playback/up-next/queue'
import type { Podcasts } from '../podcasts/create-podcasts'
import { inOrder } from '../podcasts/episode-order'
import { isRecent } from '../podcasts/episodes/recent'
import type { ProgressService } from '../progress/contract'
import { rowsAtom } from '../store/rows-atom'

interface Services {
  accounts: Pick<Accounts, 'connection'>
  podcasts: Pick<Podcasts, 'shelvesOf'>
  progress: Pick<ProgressService, 'rows' | 'listVersion' | 'markAllFinished'>
  downloads: Downloads
  upNext: UpNext
}

export type Clearing = 'queue' | 'download' | 'played'
type Undo = () => void

/**
 * The recent episodes that the listener has done nothing with. Nothing is stored: an episode leaves the list by
 * being begun, played, queued or downloaded, here or, but for a download, on another device.
 */
export function createNewEpisodes({ accounts, podcasts, progress, downloads, upNext }: Services) {
  const downloadRows = rowsAtom(downloads.rows)

  /** An automatic download is not the listener's decision, and a failed one needs another. */
  function isDownloadChosen(ref: PlayableRef) {
    const download = downloads.rows.get(keyOf(ref))
    return download !== undefined && !download.automatic && download.state !== 'failed'
  }

  function queue(entries: readonly ShowEpisode[]): Undo {
    const refs = entries.map(({ ref }) => ref)
    upNext.add(refs)
    return () => upNext.remove(...refs)
  }

  async function cancelDownload(ref: PlayableRef) {
    const download = downloads.rows.get(keyOf(ref))
    if (download && (await downloads.removalRisks([download])).length === 0) await downloads.remove(ref)
  }

  return {
    /** Newest first; null until the latest episodes are known. It is current while the library's shelves are followed. */
    listOf(accountId: string, libraryId: string) {
      const { shelves } = podcasts.shelvesOf(accountId, libraryId)
      return computed([shelves, upNext.entries, downloadRows, progress.listVersion], ({ latest }) => {
        const queued = new Set(upNext.entriesOf(accountId).map(({ ref }) => keyOf(ref)))
        const nowMs = accounts.connection(accountId).serverNowMs()
        const isUntouched = (ref: PlayableRef) =>
          statusOf(progress.rows.get(keyOf(ref))) === 'not-started' &&
          !queued.has(keyOf(ref)) &&
          !isDownloadChosen(ref)
        return latest?.filter(({ ref, episode }) => isRecent(episode, nowMs) && isUntouched(ref)) ?? null
      })
    },

    /** An automatic download is left as it is, since Undo would delete it. */
    clear(entry: ShowEpisode, how: Clearing): Undo | 'not-allowed' | 'downloaded' {
      const { ref, episode } = entry
      if (how === 'queue') return queue([entry])
      if (how === 'played')
        return progress.markAllFinished(ref.accountId, [{ ref, durationSec: episode.durationSec }]).undo
      if ((downloads.rows.get(keyOf(ref))?.state ?? 'failed') !== 'failed') return 'downloaded'
      if (downloads.add([ref]) !== 'queued') return 'not-allowed'
      return () => void cancelDownload(ref).catch(() => {})
    },

    /** Oldest first, so that a story in parts is heard in order. */
    queueAll(entries: readonly ShowEpisode[]): Undo {
      const episodes = entries.map((entry) => ({ ...entry.episode, entry }))
      return queue(inOrder({ episodes }, 'oldest').map(({ entry }) => entry))
    },
  }
}
