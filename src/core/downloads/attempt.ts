import { downloadPath } from '../api/download-paths'
import { playableOf } from '../model/playable'
import { keyOf } from '../model/refs'
import { examine } from './content'
import type { Download } from './contract'
import type { Covers } from './covers'
import { audioFilesOf, planManifest, totalBytesOf, type AudioFile } from './manifest'
import type { Parts } from './parts'
import { setbackOfError, setbackOfTransfer, type Setback } from './setbacks'

export const AT_ONCE = 2
/** Left free, so that the listener's place can still be saved. */
export const SPARE_BYTES = 50e6

const bytesOf = (files: AudioFile[]) => totalBytesOf(files.map(({ track }) => track))

export type Attempt = (
  row: Download,
  signal: AbortSignal,
  lastSetback: Setback | null,
) => Promise<Setback | null>

/** One try at a download, from asking what it consists of to checking its last file. Null means complete. */
export function createAttempt(parts: Parts, covers: Covers): Attempt {
  const { ports, accounts, details, records, transfers, meters, settings, store, log } = parts
  const { files } = ports

  async function currentItem({ ref }: Download, isRetry: boolean) {
    // A show's details can run to megabytes, so they are not fetched again for each of its episodes.
    const saved = ref.episodeId && !isRetry ? await details.get(ref) : null
    return saved && playableOf(saved, ref) ? saved : details.refresh(ref)
  }

  async function hasRoom(row: Download, missingBytes: number) {
    const owedBytes = records.rows
      .all()
      .filter((other) => other.state === 'downloading' && other.serial < row.serial)
      .reduce((sum, other) => sum + other.totalBytes - meters.activity(other.ref).get().receivedBytes, 0)
    return (
      missingBytes <= 0 || (await files.freeBytes()) >= missingBytes + Math.max(0, owedBytes) + SPARE_BYTES
    )
  }

  async function fetchFiles(row: Download, missing: AudioFile[], doneBytes: number, signal: AbortSignal) {
    const { accountId, itemId } = row.ref
    const count = meters.track(row.ref)
    const underWay = new Map<string, number>()
    const report = () => signal.aborted || count([...underWay.values()].reduce((a, b) => a + b, doneBytes))

    async function fetchFile(file: AudioFile): Promise<Setback | null> {
      const { path, track } = file
      await unlessStopped(accounts.connection(accountId).ready(), signal)
      const allowCellular = !settings.values.get().wifiOnly
      const transfer = { path, routeId: accountId, sourcePath: downloadPath(itemId, track), allowCellular }
      const outcome = await transfers.carry(transfer, signal, (bytes) => {
        underWay.set(path, bytes)
        report()
      })
      const setback = setbackOfTransfer(outcome)
      if (setback) {
        log.note(
          'downloads',
          `a transfer ended: ${outcome.reason} ${'status' in outcome ? outcome.status : ''}`,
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
        const setback = await fetchFile(file).catch(explain)
        if (setback) setbacks.push(setback)
      }
    }
    await Promise.all(Array.from({ length: Math.ceil(files.transferLimit / AT_ONCE) }, work))
    return setbacks[0] ?? null
  }

  async function attempt(row: Download, signal: AbortSignal, lastSetback: Setback | null) {
    const { ref } = row
    await unlessStopped(accounts.connection(ref.accountId).ready({ renew: lastSetback === 'token' }), signal)
    const item = await unlessStopped(currentItem(row, lastSetback !== null), signal)
    const playable = playableOf(item, ref)
    if (!playable) return 'gone'

    const earlier = records.manifests.get(keyOf(ref))
    const manifest = planManifest(item, ref, earlier, ports.device.newId)
    const wanted = audioFilesOf(row, manifest)
    const paths = new Set(wanted.map(({ path }) => path))
    const replaced = audioFilesOf(row, earlier).filter(({ path }) => !paths.has(path))
    await Promise.all(replaced.map(({ path }) => files.remove(path)))
    if (signal.aborted) return 'stopped'
    records.transaction(() => {
      records.manifests.set(keyOf(ref), manifest)
      records.describe(playable)
    })
    // No file may exist that a restart would not know about.
    if (!(await store.flush())) return 'no-space'

    const found = earlier ? await Promise.all(wanted.map((file) => examine(files, file))) : []
    const missing = wanted.filter((_, index) => found[index] !== 'whole')
    await Promise.all(
      wanted.filter((_, index) => found[index] === 'bad').map(({ path }) => files.remove(path)),
    )
    const doneBytes = bytesOf(wanted) - bytesOf(missing)
    const heldBytes = replaced.length > 0 ? doneBytes : Math.max(doneBytes, row.receivedBytes)
    if (!(await hasRoom(row, bytesOf(wanted) - heldBytes))) return 'no-space'

    const cover = covers.keep(ref, item.coverVersion)
    const setback = await fetchFiles(row, missing, doneBytes, signal)
    if (!setback) await unlessStopped(cover, signal)
    return setback
  }

  function explain(error: unknown): Setback {
    if (error instanceof Stopped) return 'stopped'
    log.note('downloads', 'a try failed', error)
    return setbackOfError(error)
  }

  return (row, signal, lastSetback) => attempt(row, signal, lastSetback).catch(explain)
}

class Stopped extends Error {}

/** Pause and cancel must not wait for a silent server. */
function unlessStopped<Value>(work: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const stop = () => reject(new Stopped())
    if (signal.aborted) stop()
    signal.addEventListener('abort', stop)
    work.then(resolve, reject).finally(() => signal.removeEventListener('abort', stop))
  })
}
