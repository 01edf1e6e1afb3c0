import { dirname, sep } from 'node:path'
import type { TransferEvent } from '../../src/core/ports'
import type { CallInput } from '../protocol'
import type { Upstream } from '../relay/upstream'
import { fetchFile } from './fetch-file'
import type { DownloadFolder } from './folder'

export type Transfers = ReturnType<typeof createTransfers>

interface Dependencies {
  upstream: Upstream
  folder: DownloadFolder
  emit(event: TransferEvent): void
}

type Entry = CallInput<'startTransfer'> & {
  file: string
  controller: AbortController
  running?: Promise<void>
}

const REPORT_MS = 250

/**
 * Moves the files that the window names, once each, and goes on when it has closed. A folder's files go one after
 * another, so that a book of a hundred can be handed over whole and still takes one connection.
 */
export function createTransfers({ upstream, folder, emit }: Dependencies) {
  const entries = new Map<string, Entry>()
  let movedAtMs = -Infinity

  async function run(entry: Entry) {
    const { path, controller } = entry
    let reportedAtMs = -Infinity
    movedAtMs = performance.now()
    const failure = await fetchFile(upstream, {
      ...entry,
      signal: controller.signal,
      onProgress(receivedBytes) {
        movedAtMs = performance.now()
        if (movedAtMs - reportedAtMs < REPORT_MS) return
        reportedAtMs = movedAtMs
        emit({ type: 'progressed', path, receivedBytes })
      },
    })
    entries.delete(path)
    if (!failure) emit({ type: 'finished', path })
    else if (!controller.signal.aborted) emit({ type: 'failed', path, ...failure })
    runFirstBeside(entry)
  }

  function runFirstBeside({ file }: Entry) {
    const first = [...entries.values()].find((entry) => dirname(entry.file) === dirname(file))
    if (first) first.running ??= run(first)
  }

  async function stopWhere(matches: (entry: Entry) => boolean) {
    const stopped = [...entries.values()].filter(matches)
    for (const entry of stopped) {
      if (entry.running) entry.controller.abort()
      else entries.delete(entry.path)
    }
    await Promise.all(stopped.map((entry) => entry.running))
  }

  return {
    start(transfer: CallInput<'startTransfer'>) {
      if (entries.has(transfer.path)) return
      const entry = { ...transfer, file: folder.locate(transfer.path), controller: new AbortController() }
      entries.set(transfer.path, entry)
      runFirstBeside(entry)
    },
    pause: (path: string) => stopWhere((entry) => entry.path === path),
    async remove(path: string) {
      const target = folder.locate(path)
      await stopWhere(({ file }) => file === target || file.startsWith(target + sep))
      await folder.remove(path)
    },
    list: () => [...entries.values()].map(({ path, routeId }) => ({ path, routeId })),
    /** Whether one is under way, and any has brought something that recently. */
    isMoving: (withinMs: number) => entries.size > 0 && performance.now() - movedAtMs < withinMs,
    stopAll: () => stopWhere(() => true),
  }
}
