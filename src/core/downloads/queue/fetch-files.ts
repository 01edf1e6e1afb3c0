import { downloadPath } from '../../api/paths'
import type { DownloadContext } from '../context'
import type { Download } from '../contract'
import type { InspectedFile } from '../disk/folder-contents'
import { firstResultOf } from '../../async/in-parallel'
import { unlessAborted } from '../../api/unless-aborted'
import { acceptFile } from './accept-file'
import { filesAtOnce } from './concurrency'
import { tryFailureOfError, tryFailureOfTransfer, type TryFailure } from './retry-rule'

/** Fetches and checks those of a download's files that are not whole, in order. The first failure ends it. */
export function fetchFiles(
  context: DownloadContext,
  row: Download,
  audioFiles: InspectedFile[],
  signal: AbortSignal,
): Promise<TryFailure | null> {
  const { ports, accounts, transfers, activities, settings, log } = context
  const { accountId, itemId } = row.ref
  const showBytes = activities.countBytes(row.ref)
  const receivedBytes = new Map(audioFiles.map(({ path, sizeBytes }) => [path, sizeBytes]))

  function count(path: string, bytes: number) {
    receivedBytes.set(path, bytes)
    if (!signal.aborted) showBytes([...receivedBytes.values()].reduce((sum, each) => sum + each, 0))
  }

  async function accept(file: InspectedFile) {
    const sizeBytes = await unlessAborted(signal, acceptFile(context, row, file))
    count(file.path, sizeBytes ?? 0)
    return sizeBytes !== null
  }

  async function fetchFile(file: InspectedFile): Promise<TryFailure | null> {
    const { path, track, state } = file
    if (state === 'doubtful' && (await accept(file))) return null
    await unlessAborted(signal, accounts.connection(accountId).ready())
    const allowCellular = !settings.values.get().wifiOnly
    const transfer = { path, routeId: accountId, sourcePath: downloadPath(itemId, track), allowCellular }
    const outcome = await transfers.run(transfer, signal, (bytes) => count(path, bytes))
    if (outcome.reason === 'finished') return (await accept(file)) ? null : 'bad-file'
    log.note(
      'downloads',
      `a transfer ended: ${outcome.reason === 'refused' ? outcome.status : outcome.reason}`,
    )
    return tryFailureOfTransfer(outcome)
  }

  return firstResultOf(
    audioFiles.filter(({ state }) => state !== 'whole'),
    filesAtOnce(ports.files.transferLimit),
    (file) => fetchFile(file).catch((error) => tryFailureOfError(error, log)),
  )
}
