import { hasStatus } from '../../api/errors'
import type { Track } from '../../model/item'
import { playableOf } from '../../model/playable'
import type { DownloadContext } from '../context'
import type { Download, RemovalRisk, RiskyRemoval } from '../contract'
import { inspectFolder, type InspectedFile } from '../disk/folder-contents'
import { firstResultOf } from '../../async/in-parallel'
import { haveSameLengths } from '../rows/manifest'
import { hasBeenComplete } from '../rows/tables'
import { isSameAudio } from '../server-file'
import { unlessAborted } from '../../api/unless-aborted'

// The one rule for every removal: audio is an only copy unless the server has just shown that this account
// can fetch the same again. Its records alone do not show that, since files vanish and change between scans.

const DOWNLOADS_AT_ONCE = 3
const FILES_AT_ONCE = 4

/** What has never been complete could not be listened to, so nothing is lost with it. */
const holdsAudio = (row: Download) => hasBeenComplete(row) && row.receivedBytes > 0

function riskOfError(error: unknown): RemovalRisk {
  if (hasStatus(error, 404)) return 'gone'
  return hasStatus(error, 403) ? 'not-allowed' : 'unconfirmed'
}

async function riskOfFile(context: DownloadContext, { ref }: Download, file: InspectedFile, track: Track) {
  const isSame = await isSameAudio(context, file, { ref, track })
  // Behind a proxy that passes no ranges on, an unchanged file number and size are all that can be known.
  if (isSame === null)
    return track.fileId === file.track.fileId && track.sizeBytes === file.sizeBytes ? null : 'unconfirmed'
  return isSame ? null : 'changed'
}

async function askServer(context: DownloadContext, row: Download, signal: AbortSignal) {
  const { ports, accounts, details, tables, waitReasons } = context
  const { ref } = row
  if (signal.aborted || !waitReasons.isOnline(ref.accountId)) return 'unconfirmed'
  const tracks = playableOf(await details.refresh(ref), ref)?.tracks
  if (!tracks) return 'gone'
  const { audioFiles } = await inspectFolder(ports.files, row, tables.audioFiles(row))
  const ownTracks = audioFiles.map(({ track }) => track)
  if (!haveSameLengths(ownTracks, tracks)) return 'changed'
  if (!accounts.rows.get(ref.accountId)?.canDownload) return 'not-allowed'

  return firstResultOf([...audioFiles.entries()], FILES_AT_ONCE, async ([index, file]) => {
    const track = tracks[index]
    if (signal.aborted || !track) return 'unconfirmed'
    return file.state === 'unfinished' ? null : riskOfFile(context, row, file, track).catch(riskOfError)
  })
}

/** Those of the downloads that are, or may be, only copies. Never rejects. */
export async function findOnlyCopies(
  context: DownloadContext,
  downloads: readonly Download[],
  timeoutMs: number,
): Promise<RiskyRemoval[]> {
  const deadline = new AbortController()
  const cancelTimer = context.scheduler.after(timeoutMs, () => deadline.abort())
  const risky: RiskyRemoval[] = []
  await firstResultOf(downloads.filter(holdsAudio), DOWNLOADS_AT_ONCE, async (download) => {
    const asking = askServer(context, download, deadline.signal)
    const risk = await unlessAborted(deadline.signal, asking).catch(riskOfError)
    const lastKnown = download.onServer === 'same' ? 'unconfirmed' : download.onServer
    if (risk) risky.push({ download, risk: risk === 'unconfirmed' ? lastKnown : risk })
    return null
  })
  cancelTimer()
  return risky.sort((a, b) => a.download.serial - b.download.serial)
}
