import { computed } from 'nanostores'
import type { Accounts } from '../accounts/contract'
import type { Foundation } from '../foundation'
import type { Libraries } from '../catalogue/contract'
import { keyOf } from '../model/refs'
import { singleFlight } from '../async/one-at-a-time'
import { createCommands } from './commands'
import type { DownloadContext } from './context'
import type { Downloads, UnattendedDownloads } from './contract'
import { catchUpUnfinished, releaseAccountless, verifySettled } from './disk/reconcile-all'
import { reconcile } from './disk/reconcile'
import { sizeOfAll } from './disk/folder-contents'
import { createDocuments } from './documents/create-documents'
import { createFound } from './found/create-found'
import { createActivities } from './transfer/activities'
import { createAttempt } from './queue/attempt'
import { createEnqueue } from './queue/enqueue'
import { createQueue } from './queue/queue'
import { createTransfers } from './transfer/transfers'
import { createWaitReasons } from './transfer/wait-reasons'
import { findOnlyCopies } from './removal/only-copy'
import { createRemoveDownloads } from './removal/remove-downloads'
import { createCovers } from './metadata/covers'
import { followServer } from './metadata/follow-server'
import { createCarryOver } from './carry-over'
import { createOfflineDetails } from './metadata/offline-details'
import { openTables } from './rows/tables'

const UNATTENDED_TIMEOUT_MS = 60_000

export function createDownloads(
  base: Foundation,
  { accounts, libraries }: { accounts: Accounts; libraries: Libraries },
): { downloads: Downloads; unattendedDownloads: UnattendedDownloads } {
  const { ports, store, log } = base
  const tables = openTables(store)
  const activities = createActivities(ports.clock)
  const waitReasons = createWaitReasons(base, accounts, tables.rows)
  const shared = { accounts, libraries, details: libraries.details, tables, activities, waitReasons }
  const context: DownloadContext = { ...base, ...shared, transfers: createTransfers(base, accounts) }
  const covers = createCovers(context)
  const documents = createDocuments(context)
  const queue = createQueue(context, createAttempt(context, covers))
  const enqueue = createEnqueue(context, libraries)
  const removeDownloads = createRemoveDownloads(context, queue, covers)
  const refreshDetails = followServer(context, covers)
  const found = createFound(context, { covers, removeDownloads, refreshDetails })
  const verifyAll = singleFlight(() => verifySettled(context))
  const note = (error: unknown) => log.note('downloads', 'could not tidy the files', error)

  async function launch() {
    await catchUpUnfinished(context)
    queue.open()
    await verifyAll()
    await releaseAccountless(context).catch(note)
    await found.scan()
    documents.start()
  }
  void launch()
  ports.device.inForeground.listen((inForeground) => inForeground && void verifyAll())

  accounts.beforeRemoving((accountId) =>
    removeDownloads(tables.rows.all().filter(({ ref }) => ref.accountId === accountId)).catch(note),
  )
  accounts.beforeRemoving(documents.removeAll)

  const downloads: Downloads = {
    ...createCommands(context, { queue, enqueue, removeDownloads, found, documents }),
    ...createOfflineDetails(context),
    rows: tables.rows,
    activity: activities.activity,
    usedBytes: computed(
      [activities.usedBytes, found.folders],
      (bytes, folders) => bytes + sizeOfAll(folders),
    ),
    canAvoidCellular: ports.files.canAvoidCellular,
    cover: covers.source,
    openDocument: documents.open,
    refresh: refreshDetails,
    carryOver: createCarryOver(context, { covers, enqueue, removeDownloads }),
    found: found.folders,
    removeFound: found.remove,
    recoveredCount: found.recoveredCount,
    verifyAll,
    async verify(ref) {
      const row = tables.rows.get(keyOf(ref))
      if (row?.state === 'complete') await reconcile(context, row)
    },
  }

  const unattendedDownloads: UnattendedDownloads = {
    add: (ref) => enqueue([ref], { automatic: true }),
    isReplaceable: async (row) => (await findOnlyCopies(context, [row], UNATTENDED_TIMEOUT_MS)).length === 0,
    evict: (row) => removeDownloads([row]),
    isDeclined: (ref) => tables.declined.get(keyOf(ref)) !== undefined,
    forgetDeclined: (refs) => refs.forEach((ref) => tables.declined.remove(keyOf(ref))),
    waitReason: waitReasons.of,
    onWaitReasonChanged: waitReasons.onChanged,
  }

  return { downloads, unattendedDownloads }
}
