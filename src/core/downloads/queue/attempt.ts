import type { ItemDetail, Playable } from '../../model/item'
import { isDecodable, playableOf } from '../../model/playable'
import { keyOf } from '../../model/refs'
import type { DownloadContext } from '../context'
import type { Download } from '../contract'
import { writeDescription } from '../disk/description-file'
import { inspectFolder } from '../disk/folder-contents'
import type { Covers } from '../metadata/covers'
import { audioFilesOf, planManifest, totalBytesOf } from '../rows/manifest'
import { unlessAborted } from '../../api/unless-aborted'
import { fetchFiles } from './fetch-files'
import { tryFailureOfError, type TryFailure } from './retry-rule'
import { createSpace } from './space'

export type AttemptResult = { type: 'completed'; sizeBytes: number } | { type: 'failed'; cause: TryFailure }

export type Attempt = (
  row: Download,
  signal: AbortSignal,
  lastFailure: TryFailure | null,
) => Promise<AttemptResult>

/** One try at a download, from asking what it consists of to checking its last file. Never rejects. */
export function createAttempt(context: DownloadContext, covers: Covers): Attempt {
  const { ports, accounts, details, tables, store, log } = context
  const { files } = ports
  const space = createSpace(context)
  const inspect = (row: Download) => inspectFolder(files, row, tables.audioFiles(row))

  async function currentItem({ ref }: Download, lastFailure: TryFailure | null) {
    await accounts.connection(ref.accountId).ready({ renew: lastFailure === 'token' })
    // A show's details can run to megabytes, so they are not fetched again for each of its episodes.
    const saved = ref.episodeId && !lastFailure ? await details.get(ref) : null
    return saved && playableOf(saved, ref) ? saved : details.refresh(ref)
  }

  /** Saved before any file exists, or a restart would not know what has arrived. */
  async function saveManifest(row: Download, item: ItemDetail, playable: Playable) {
    const key = keyOf(row.ref)
    const manifest = planManifest(item, row.ref, tables.manifests.get(key), () => ports.device.newId())
    const paths = new Set(audioFilesOf(row, manifest).map(({ path }) => path))
    const replaced = tables.audioFiles(row).filter(({ path }) => !paths.has(path))
    await Promise.all(replaced.map(({ path }) => files.remove(path)))
    if (!tables.current(row)) return
    tables.transaction(() => {
      tables.manifests.set(key, manifest)
      tables.rows.update(key, { onServer: 'same' })
      tables.label(playable)
    })
    await Promise.all([store.flush(), writeDescription(context, row)])
  }

  async function fetchAll(row: Download, signal: AbortSignal, lastFailure: TryFailure | null) {
    const item = await unlessAborted(signal, currentItem(row, lastFailure))
    const playable = playableOf(item, row.ref)
    if (!playable) return 'gone'
    // It would pass for ready, and be silent on the day that the server's transcode is out of reach.
    if (!isDecodable(playable, ports.audio)) return 'format'

    await saveManifest(row, item, playable)
    if (signal.aborted) return 'stopped'
    const { audioFiles, sizeBytes } = await inspect(row)
    if (!(await space.reserve(row, totalBytesOf(playable.tracks) - sizeBytes))) return 'no-space'

    const cover = covers.update(row.ref, item.coverVersion)
    const failure = await fetchFiles(context, row, audioFiles, signal)
    if (!failure) await unlessAborted(signal, cover)
    return failure
  }

  return async (row, ...rest) => {
    const failure = await fetchAll(row, ...rest).catch((error) => tryFailureOfError(error, log))
    space.release(row)
    // The disk has the last word: the platform may have finished the files while the app slept.
    const onDisk = tables.current(row) && (await inspect(row).catch(() => null))
    if (onDisk?.isWhole) return { type: 'completed', sizeBytes: onDisk.sizeBytes }
    return { type: 'failed', cause: failure ?? 'server' }
  }
}
