import { keyOf } from '../model/refs'
import { examine } from './content'
import type { Download } from './contract'
import type { Covers } from './covers'
import { audioFilesOf, totalBytesOf } from './manifest'
import type { Parts } from './parts'

/** Makes the rows agree with the disk, which a kill, a background transfer or a restored backup can change. */
export function createRecovery({ ports: { files }, records, transfers, store, log }: Parts, covers: Covers) {
  async function survey(row: Download) {
    const wanted = audioFilesOf(row, records.manifests.get(keyOf(row.ref)))
    const found = await Promise.all(wanted.map((file) => examine(files, file)))
    const whole = wanted.filter((_, index) => found[index] === 'whole').map(({ track }) => track)
    return { isWhole: wanted.length > 0 && whole.length === wanted.length, wholeBytes: totalBytesOf(whole) }
  }

  async function verify(row: Download) {
    const { isWhole, wholeBytes } = await survey(row)
    if (isWhole || records.current(row)?.state !== 'complete') return
    records.rows.update(keyOf(row.ref), { state: 'failed', failure: 'files-lost', receivedBytes: wholeBytes })
  }

  async function catchUp(row: Download) {
    const { isWhole, wholeBytes } = await survey(row)
    if (!records.current(row)) return
    const receivedBytes = Math.max(row.receivedBytes, wholeBytes)
    records.rows.update(keyOf(row.ref), isWhole ? { state: 'complete', receivedBytes } : { receivedBytes })
    if (row.state === 'paused') await transfers.pauseUnattended(row.folder)
  }

  async function removeOrphans() {
    const present = await files.folders()
    const known = new Set([...records.rows.all().map(({ folder }) => folder), ...covers.folders()])
    for (const folder of present) if (!known.has(folder)) await files.remove(folder)
  }

  async function findLost() {
    const present = new Set(await files.folders())
    covers.prune((folder) => present.has(folder))
    const isSuspect = (row: Download) => !present.has(row.folder) || !records.manifests.get(keyOf(row.ref))
    for (const row of records.rows.all()) if (row.state === 'complete' && isSuspect(row)) await verify(row)
  }

  const note = (error: unknown) => log.note('downloads', 'could not check the files', error)

  return {
    verify: (row: Download) => verify(row).catch(note),
    removeOrphans,

    /** Never rejects, and needs no network. */
    async atLaunch() {
      records.transaction(() => {
        for (const { ref, state } of records.rows.all())
          if (state === 'downloading') records.rows.update(keyOf(ref), { state: 'queued' })
      })
      await transfers.reattach().catch(note)
      await findLost().catch(note)
      const unfinished = records.rows.all().filter(({ state }) => state === 'queued' || state === 'paused')
      for (const row of unfinished) await catchUp(row).catch(note)
      // Files whose rows were just set aside are not orphans: someone may yet repair the store.
      if (store.setAside.get() === null) await removeOrphans().catch(note)
    },
  }
}
