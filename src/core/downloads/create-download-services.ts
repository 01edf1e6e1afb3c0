import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import type { Libraries } from '../library/contract'
import { keyOf, type PlayableRef } from '../model/refs'
import { createAttempt } from './attempt'
import type { Download, Downloads, DownloadUpkeep } from './contract'
import { createCovers } from './covers'
import { createIntake } from './intake'
import { createKept } from './kept'
import { refreshKept } from './manifest'
import { createMeters } from './meters'
import { createObstacles } from './obstacles'
import type { Parts } from './parts'
import { createQueue } from './queue'
import { openRecords } from './records'
import { createRecovery } from './recovery'
import { createTransfers } from './transfers'

export function createDownloadServices(
  base: Foundation,
  { accounts, libraries }: { accounts: Accounts; libraries: Pick<Libraries, 'details' | 'summary'> },
): { downloads: Downloads; downloadUpkeep: DownloadUpkeep } {
  const { ports, store, log } = base
  const records = openRecords(store)
  const meters = createMeters(ports.clock)
  const parts: Parts = {
    ...base,
    accounts,
    details: libraries.details,
    records,
    meters,
    transfers: createTransfers(base),
    obstacles: createObstacles(base, accounts),
  }
  const covers = createCovers(parts)
  const recovery = createRecovery(parts, covers)
  const queue = createQueue(parts, createAttempt(parts, covers))
  const admit = createIntake(parts, libraries)
  void recovery.atLaunch().then(queue.open)

  const rowOf = (ref: PlayableRef) => records.rows.get(keyOf(ref))

  /** Rows go first. Files that outlive them, after a kill or an error, are swept up at the next launch. */
  async function discard(rows: readonly (Download | undefined)[], { decline }: { decline: boolean }) {
    const leaving = rows.filter((row) => row !== undefined)
    const stopping = Promise.all(leaving.map(queue.stop))
    records.transaction(() => {
      for (const { ref } of leaving) {
        records.rows.remove(keyOf(ref))
        records.manifests.remove(keyOf(ref))
        if (decline) records.declined.set(keyOf(ref), { atMs: ports.clock.nowMs() })
        meters.clear(ref)
      }
    })
    await Promise.all([stopping, store.flush()])
    for (const { ref, folder } of leaving) {
      await Promise.all([ports.files.remove(folder), covers.release(ref)]).catch((error) =>
        log.note('downloads', 'files were not removed', error),
      )
    }
  }

  function resume(ref: PlayableRef) {
    const state = rowOf(ref)?.state
    if (state === 'paused' || state === 'failed')
      records.rows.update(keyOf(ref), { state: 'queued', failure: null })
  }

  accounts.beforeRemoving((accountId) => {
    const own = records.rows.all().filter(({ ref }) => ref.accountId === accountId)
    return discard(own, { decline: false })
  })

  const downloads: Downloads = {
    ...createKept(parts, covers),
    rows: records.rows,
    activity: meters.activity,
    usedBytes: meters.usedBytes,
    cover: covers.source,
    resume,

    add(refs) {
      if (!refs.every(({ accountId }) => accounts.rows.get(accountId)?.canDownload)) return 'not-allowed'
      records.transaction(() => {
        admit(refs, false)
        for (const ref of refs) {
          records.declined.remove(keyOf(ref))
          records.rows.update(keyOf(ref), { automatic: false })
          if (rowOf(ref)?.state === 'failed') resume(ref)
        }
      })
      return 'queued'
    },

    pause(ref) {
      const row = rowOf(ref)
      if (row?.state === 'queued' || row?.state === 'downloading') queue.pause(row)
    },

    remove: (ref) => discard([rowOf(ref)], { decline: true }),

    handOver(from, to, item) {
      const [row, manifest] = [rowOf(from), records.manifests.get(keyOf(from))]
      if (!row || rowOf(to)) return
      if (row.state !== 'complete' || !manifest) {
        void discard([row], { decline: false })
        return admit([to], row.automatic)
      }
      const episodes = manifest.item.episodes.map((episode) => ({ ...episode, id: to.episodeId ?? '' }))
      const next = refreshKept({ ...manifest.item, id: to.itemId, episodes }, item, to)
      records.transaction(() => {
        records.rows.remove(keyOf(from))
        records.manifests.remove(keyOf(from))
        meters.clear(from)
        records.rows.set(keyOf(to), { ...row, ref: to, onServer: next.onServer })
        records.manifests.set(keyOf(to), { ...manifest, item: next.item })
      })
    },

    async removeAll() {
      await discard(records.rows.all(), { decline: true })
      await recovery.removeOrphans()
    },

    async verify(ref) {
      const row = rowOf(ref)
      if (row?.state === 'complete') await recovery.verify(row)
    },
  }

  return {
    downloads,
    downloadUpkeep: {
      add: (ref) => admit([ref], true),
      evict: (ref) => discard([rowOf(ref)], { decline: false }),
      isDeclined: (ref) => records.declined.get(keyOf(ref)) !== undefined,
    },
  }
}
