import { isDecodable, playableOf } from '../model/playable'
import { keyOf } from '../model/refs'
import { examine } from './content'
import type { Download } from './contract'
import type { Covers } from './covers'
import { fetchFiles } from './fetch-files'
import { audioFilesOf, planManifest, totalBytesOf, type AudioFile } from './manifest'
import type { Parts } from './parts'
import { setbackOfError, type Setback } from './setbacks'
import type { Stopper } from './stopper'

/** Left free, so that the listener's place can still be saved. */
const SPARE_BYTES = 50e6

const bytesOf = (files: AudioFile[]) => totalBytesOf(files.map(({ track }) => track))

export type Attempt = (
  row: Download,
  stopper: Stopper,
  lastSetback: Setback | null,
) => Promise<Setback | null>

/** One try at a download, from asking what it consists of to checking its last file. Null means complete. */
export function createAttempt(parts: Parts, covers: Covers): Attempt {
  const { ports, accounts, details, records, meters, store, log } = parts
  const { files } = ports
  const removeAll = (some: AudioFile[]) => Promise.all(some.map(({ path }) => files.remove(path)))

  async function currentItem({ ref }: Download, lastSetback: Setback | null) {
    await accounts.connection(ref.accountId).ready({ renew: lastSetback === 'token' })
    // A show's details can run to megabytes, so they are not fetched again for each of its episodes.
    const saved = ref.episodeId && !lastSetback ? await details.get(ref) : null
    return saved && playableOf(saved, ref) ? saved : details.refresh(ref)
  }

  async function hasRoom(row: Download, missingBytes: number) {
    if (missingBytes <= 0) return true
    const freeBytes = await files.freeBytes()
    const promisedBytes = records.rows
      .all()
      .filter((other) => other.state === 'downloading' && other.serial < row.serial)
      .reduce((sum, other) => sum + other.totalBytes - meters.activity(other.ref).get().receivedBytes, 0)
    return freeBytes >= missingBytes + Math.max(0, promisedBytes) + SPARE_BYTES
  }

  const attempt: Attempt = async (row, stopper, lastSetback) => {
    const { ref } = row
    const item = await stopper.unlessStopped(currentItem(row, lastSetback))
    const playable = playableOf(item, ref)
    if (!playable) return 'gone'
    // It would pass for ready, and be silent on the day that the server's transcode is out of reach.
    if (!isDecodable(playable, ports.audio)) return 'format'

    const earlier = records.manifests.get(keyOf(ref))
    const manifest = planManifest(item, ref, earlier, () => ports.device.newId())
    const wanted = audioFilesOf(row, manifest)
    const paths = new Set(wanted.map(({ path }) => path))
    const replaced = audioFilesOf(row, earlier).filter(({ path }) => !paths.has(path))
    await removeAll(replaced)
    if (stopper.isStopped()) return 'stopped'
    records.transaction(() => {
      records.manifests.set(keyOf(ref), manifest)
      records.describe(playable)
    })
    // Saved before any file exists, or a restart would not know what has arrived.
    await store.flush()

    const found = earlier ? await Promise.all(wanted.map((file) => examine(files, file))) : []
    const missing = wanted.filter((_, index) => found[index] !== 'whole')
    await removeAll(wanted.filter((_, index) => found[index] === 'bad'))
    const doneBytes = bytesOf(wanted) - bytesOf(missing)
    const heldBytes = replaced.length > 0 ? doneBytes : Math.max(doneBytes, row.receivedBytes)
    if (!(await hasRoom(row, bytesOf(wanted) - heldBytes))) return 'no-space'

    const cover = covers.keep(ref, item.coverVersion)
    const setback = await fetchFiles(parts, row, { missing, doneBytes }, stopper)
    if (!setback) await stopper.unlessStopped(cover)
    return setback
  }

  async function hasArrived(row: Download) {
    const wanted = records.current(row) ? audioFilesOf(row, records.manifests.get(keyOf(row.ref))) : []
    for (const file of [...wanted].reverse()) if ((await examine(files, file)) !== 'whole') return false
    return wanted.length > 0
  }

  // The platform may have finished the files while the app slept, whatever has gone wrong since.
  return async (row, ...rest) => {
    const setback = await attempt(row, ...rest).catch((error) => setbackOfError(error, log))
    return setback && (await hasArrived(row).catch(() => false)) ? null : setback
  }
}
