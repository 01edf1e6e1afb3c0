import { playableOf } from '../../model/playable'
import { keyOf } from '../../model/refs'
import type { DownloadContext } from '../context'
import type { Download } from '../contract'
import { audioFilesOf } from '../rows/manifest'
import { DESCRIPTION_FILE, readDescription, writeDescription } from './description-file'
import { inspectFolder, type FolderContents } from './folder-contents'

/** A store that lost its last saves may know other files than the folder's own description does. */
async function inspectByDescription(
  { ports, tables }: DownloadContext,
  row: Download,
): Promise<FolderContents | null> {
  const manifest = (await readDescription(ports.files, row.folder))?.manifest
  const playable = manifest && playableOf(manifest.item, row.ref)
  if (!manifest || !playable) return null
  const contents = await inspectFolder(ports.files, row, audioFilesOf(row, manifest))
  if (tables.current(row) !== row || (!contents.isWhole && tables.manifests.get(keyOf(row.ref)))) return null
  tables.transaction(() => {
    tables.manifests.set(keyOf(row.ref), manifest)
    tables.label(playable)
  })
  return contents
}

function changeFor({ state }: Download, { isWhole, sizeBytes }: FolderContents): Partial<Download> {
  if (isWhole) return { state: 'complete', failure: null, receivedBytes: sizeBytes, totalBytes: sizeBytes }
  if (state === 'complete') return { state: 'failed', failure: 'files-lost', receivedBytes: sizeBytes }
  return { receivedBytes: sizeBytes }
}

/**
 * Makes a row that is not running agree with the disk, which a kill, a background transfer, a restored backup
 * or a file manager can change. Never rejects, and needs no network.
 */
export async function reconcile(context: DownloadContext, given: Download): Promise<void> {
  const { ports, tables, log } = context
  const row = tables.current(given)
  if (!row || row.state === 'downloading') return
  try {
    const first = await inspectFolder(ports.files, row, tables.audioFiles(row))
    const isDescribed = first.stored.some(({ name }) => name === DESCRIPTION_FILE)
    const contents = (!first.isWhole && isDescribed && (await inspectByDescription(context, row))) || first
    if (tables.current(row)?.state !== row.state) return
    tables.rows.update(keyOf(row.ref), changeFor(row, contents))
    if (!isDescribed && first.stored.length > 0) await writeDescription(context, row)
  } catch (error) {
    log.note('downloads', 'could not check the files', error)
  }
}
