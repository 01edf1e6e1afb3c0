import { setTimeout as sleep } from 'node:timers/promises'
import { dirname, sep } from 'node:path'
import type { TransferEvent, TransferFailure } from '../../src/core/ports'
import type { CallInput } from '../protocol'
import type { Upstream } from '../relay/upstream'
import { fetchFile } from './fetch-file'
import type { DownloadFolder } from './folder'

export type Transfers = ReturnType<typeof createTransfers>

interface TransferTiming {
  stallMs: number
  /** Waits between tries while no window is there to decide. */
  retryMs: number[]
}

interface Dependencies {
  upstream: Upstream
  folder: DownloadFolder
  isUnattended(): boolean
  emit(event: TransferEvent): void
  onIdle(): void
}

type Entry = CallInput<'startTransfer'> & {
  file: string
  stop: AbortController
  running?: Promise<void>
}

const AT_ONCE = 2
const REPORT_MS = 250
const TIMING: TransferTiming = { stallMs: 30_000, retryMs: [2_000, 10_000, 30_000] }

const isPicture = ({ path }: Entry) => path.endsWith('.jpg')

/** The host's own queue, which goes on when the window has closed. */
export function createTransfers(dependencies: Dependencies, timing = TIMING) {
  const { upstream, folder, isUnattended, emit, onIdle } = dependencies
  const entries = new Map<string, Entry>()

  async function tryOnce(entry: Entry): Promise<TransferFailure | null> {
    const attempt = new AbortController()
    const abort = () => attempt.abort()
    const stall = setTimeout(abort, timing.stallMs)
    entry.stop.signal.addEventListener('abort', abort)
    let reportedAtMs = -Infinity
    const failure = await fetchFile(upstream, {
      ...entry,
      signal: attempt.signal,
      onProgress(receivedBytes) {
        stall.refresh()
        if (performance.now() - reportedAtMs < REPORT_MS) return
        reportedAtMs = performance.now()
        emit({ type: 'progressed', path: entry.path, receivedBytes })
      },
    })
    clearTimeout(stall)
    return failure && attempt.signal.aborted
      ? { reason: 'network', detail: 'ETIMEDOUT no data came' }
      : failure
  }

  async function run(entry: Entry) {
    const { path, stop } = entry
    let failure = await tryOnce(entry)
    for (const waitMs of timing.retryMs) {
      if (failure?.reason !== 'network' || !isUnattended()) break
      await sleep(waitMs, null, { signal: stop.signal }).catch(() => {})
      if (!stop.signal.aborted) failure = await tryOnce(entry)
    }
    entries.delete(path)
    if (!failure) emit({ type: 'finished', path })
    else if (!stop.signal.aborted) emit({ type: 'failed', path, ...failure })
    advance()
  }

  /** Pictures are small and need no slot. A free slot goes first to a folder that has none. */
  function nextToRun(): Entry | undefined {
    const all = [...entries.values()]
    const waiting = all.filter(({ running }) => !running)
    const busy = all.filter((entry) => entry.running && !isPicture(entry)).map(({ file }) => dirname(file))
    if (busy.length >= AT_ONCE) return waiting.find(isPicture)
    return waiting.find(({ file }) => !busy.includes(dirname(file))) ?? waiting[0]
  }

  function advance() {
    if (entries.size === 0) onIdle()
    for (let entry; (entry = nextToRun());) entry.running = run(entry)
  }

  async function stopWhere(matches: (entry: Entry) => boolean) {
    const stopped = [...entries.values()].filter(matches)
    for (const entry of stopped) {
      if (entry.running) entry.stop.abort()
      else entries.delete(entry.path)
    }
    await Promise.all(stopped.map((entry) => entry.running))
  }

  return {
    start(transfer: CallInput<'startTransfer'>) {
      if (entries.has(transfer.path)) return
      entries.set(transfer.path, {
        ...transfer,
        file: folder.locate(transfer.path),
        stop: new AbortController(),
      })
      advance()
    },
    pause: (path: string) => stopWhere((entry) => entry.path === path),
    async remove(path: string) {
      const target = folder.locate(path)
      await stopWhere(({ file }) => file === target || file.startsWith(target + sep))
      await folder.remove(path)
    },
    list: () => [...entries.values()].map(({ path, routeId }) => ({ path, routeId })),
    stopAll: () => stopWhere(() => true),
  }
}
