import { keyOf } from '../../model/refs'
import type { DownloadContext } from '../context'
import { DESCRIPTION_FILE, writeDescription } from './description-file'
import { reconcile } from './reconcile'

/** A phone lists a folder on the JavaScript thread, so taps get their turn in between. */
const FOLDERS_PER_TURN = 10

/** Learns what became of unfinished downloads while the app was away. The queue waits for it. */
export async function catchUpUnfinished(context: DownloadContext) {
  const { tables, transfers, log } = context
  tables.transaction(() => {
    for (const { ref, state } of tables.rows.all())
      if (state === 'downloading') tables.rows.update(keyOf(ref), { state: 'queued' })
  })
  await transfers.reattach().catch((error) => log.note('downloads', 'transfers were not picked up', error))
  for (const row of tables.rows.all().filter(({ state }) => state === 'queued' || state === 'paused')) {
    await reconcile(context, row)
    if (row.state === 'paused') await transfers.pauseUnattended(row.folder)
  }
}

/** Checks the downloads that the queue has done with. */
export async function verifySettled(context: DownloadContext) {
  const settled = context.tables.rows.all().filter(({ state }) => state === 'complete' || state === 'failed')
  for (const [index, row] of settled.entries()) {
    if ((index + 1) % FOLDERS_PER_TURN === 0) await context.scheduler.sleep(0)
    await reconcile(context, row)
  }
}

/** A download whose account was lost could never be shown. As a found folder it can, and it can be claimed. */
export async function releaseAccountless(context: DownloadContext) {
  const { ports, accounts, tables, activities } = context
  for (const row of tables.rows.all().filter(({ ref }) => !accounts.rows.get(ref.accountId))) {
    const isDescribed = (await ports.files.list(row.folder)).some(({ name }) => name === DESCRIPTION_FILE)
    const isSafe =
      isDescribed || !tables.manifests.get(keyOf(row.ref)) || (await writeDescription(context, row))
    if (!isSafe || accounts.rows.get(row.ref.accountId)) continue
    tables.remove(row)
    activities.clear(row.ref)
  }
}
