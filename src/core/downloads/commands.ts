import { keyOf, type PlayableRef } from '../model/refs'
import type { DownloadContext } from './context'
import type { Download, Downloads } from './contract'
import type { createFound } from './found/create-found'
import type { Enqueue } from './queue/enqueue'
import type { Queue } from './queue/queue'
import { hasBeenComplete } from './rows/tables'
import { findOnlyCopies } from './removal/only-copy'
import type { RemoveDownloads } from './removal/remove-downloads'

/** How long a question may keep the listener waiting. */
const TIMEOUT_MS = 4000

interface Helpers {
  queue: Queue
  enqueue: Enqueue
  removeDownloads: RemoveDownloads
  found: ReturnType<typeof createFound>
  documents: { removeAll(): Promise<void> }
}

type Commands = Pick<Downloads, 'add' | 'pause' | 'resume' | 'removalRisks' | 'remove' | 'removeAll'>

/** What the listener can ask for. */
export function createCommands(context: DownloadContext, helpers: Helpers): Commands {
  const { ports, accounts, tables } = context
  const { queue, enqueue, removeDownloads, found, documents } = helpers
  const rowOf = (ref: PlayableRef) => tables.rows.get(keyOf(ref))

  function resume(ref: PlayableRef) {
    const row = rowOf(ref)
    if (row?.state === 'paused' || row?.state === 'failed')
      tables.rows.update(keyOf(ref), { state: 'queued', failure: null, isRepair: hasBeenComplete(row) })
  }

  async function decline(rows: readonly Download[]) {
    try {
      await tables.transaction(() => {
        for (const { ref } of rows) tables.declined.set(keyOf(ref), { atMs: ports.clock.nowMs() })
        return removeDownloads(rows)
      })
    } catch (error) {
      // What could not be deleted becomes a download again.
      await found.scan()
      throw error
    }
  }

  return {
    resume,
    add(refs) {
      if (!refs.every(({ accountId }) => accounts.rows.get(accountId)?.canDownload)) return 'not-allowed'
      tables.transaction(() => {
        enqueue(refs, { automatic: false })
        for (const ref of refs) {
          tables.declined.remove(keyOf(ref))
          tables.rows.update(keyOf(ref), { automatic: false })
          if (rowOf(ref)?.state === 'failed') resume(ref)
        }
      })
      return 'queued'
    },
    pause(ref) {
      const row = rowOf(ref)
      if (row?.state === 'queued' || row?.state === 'downloading') queue.pause(row)
    },
    removalRisks: (rows) => findOnlyCopies(context, rows, TIMEOUT_MS),
    async remove(ref) {
      const row = rowOf(ref)
      if (row) await decline([row])
    },
    async removeAll() {
      await decline(tables.rows.all())
      await documents.removeAll()
      for (const { folder } of found.folders.get()) await found.remove(folder)
    },
  }
}
