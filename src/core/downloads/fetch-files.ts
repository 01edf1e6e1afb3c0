import { downloadPath } from '../api/paths'
import { examine } from './content'
import type { Download } from './contract'
import type { AudioFile } from './manifest'
import type { Parts } from './parts'
import { setbackOfError, setbackOfTransfer, type Setback } from './setbacks'
import { filesAtOnce } from './slots'
import type { Stopper } from './stopper'

/** Fetches and checks a download's missing files, in order. The first setback ends it. */
export async function fetchFiles(
  { ports: { files }, accounts, transfers, meters, settings, log }: Parts,
  { ref }: Download,
  { missing, doneBytes }: { missing: AudioFile[]; doneBytes: number },
  stopper: Stopper,
): Promise<Setback | null> {
  const count = meters.track(ref)
  const underWay = new Map<string, number>()

  function report() {
    if (!stopper.isStopped()) count([...underWay.values()].reduce((sum, bytes) => sum + bytes, doneBytes))
  }

  async function fetchFile(file: AudioFile): Promise<Setback | null> {
    const { path, track } = file
    await stopper.unlessStopped(accounts.connection(ref.accountId).ready())
    const sourcePath = downloadPath(ref.itemId, track)
    const allowCellular = !settings.values.get().wifiOnly
    const outcome = await transfers.carry(
      { path, routeId: ref.accountId, sourcePath, allowCellular },
      stopper,
      (bytes) => {
        underWay.set(path, bytes)
        report()
      },
    )
    const setback = setbackOfTransfer(outcome)
    if (setback) {
      log.note(
        'downloads',
        `a transfer ended: ${outcome.reason === 'refused' ? outcome.status : outcome.reason}`,
      )
      return setback
    }
    const isWhole = (await examine(files, file)) === 'whole'
    underWay.delete(path)
    if (isWhole) doneBytes += track.sizeBytes
    else await files.remove(path)
    report()
    return isWhole ? null : 'bad-file'
  }

  const waiting = [...missing]
  const setbacks: Setback[] = []
  async function work() {
    for (let file = waiting.shift(); file && setbacks.length === 0; file = waiting.shift()) {
      const setback = await fetchFile(file).catch((error) => setbackOfError(error, log))
      if (setback) setbacks.push(setback)
    }
  }
  await Promise.all(Array.from({ length: filesAtOnce(files.transferLimit) }, work))
  return setbacks[0] ?? null
}
