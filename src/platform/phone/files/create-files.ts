import {
  createDownloadTask,
  getExistingDownloadTasks,
  setConfig,
  type ErrorHandlerParams,
} from '@kesha-antonov/react-native-background-downloader'
import { Platform } from 'react-native'
import { createEmitter } from '@/core/async/emitter'
import { createTurns } from '@/core/async/one-at-a-time'
import type { Clock, Files, Network, TransferEvent, TransferFailure } from '@/core/ports'
import { createIosResuming } from './ios-resuming'
import { discard, fileAt, folderAt, isWithin, pathOf } from './locations'
import { createPartFileResuming } from './part-file-resuming'
import { PROGRESS_INTERVAL_MS, type Task } from './resuming'
import { storedFiles } from './stored-files'

/** Both systems queue transfers, and neither lets an app in the background begin once that queue has run dry. */
const TRANSFER_LIMIT = 100
/** POSIX's ENOSPC, Cocoa's, and NSURLErrorCannotWriteToFile. */
const NO_SPACE_CODES = [28, 640, -3003]
const NO_SPACE_WORDS = /ENOSPC|No space left|Code=640\b/

function failureOf({ error, errorCode }: ErrorHandlerParams): TransferFailure {
  if (NO_SPACE_CODES.includes(errorCode) || NO_SPACE_WORDS.test(error)) return { reason: 'no-space' }
  if (errorCode >= 200 && errorCode < 600) return { reason: 'refused', status: errorCode }
  return { reason: 'network', detail: error }
}

export function createFiles(network: Pick<Network, 'media'>, clock: Clock): Files {
  // Setting the cellular rule or the number of connections here would cancel every transfer on iOS.
  setConfig({ progressInterval: PROGRESS_INTERVAL_MS, progressMinBytes: 1 })
  const resuming =
    Platform.OS === 'ios' ? createIosResuming(clock) : createPartFileResuming(createDownloadTask)
  const events = createEmitter<TransferEvent>()
  const running = new Map<string, Task>()
  // A pause or removal must not overtake the start before it.
  const inTurn = createTurns()

  const progressed = (path: string, receivedBytes: number) =>
    events.emit({ type: 'progressed', path, receivedBytes })

  function finish(path: string, task: Task | null): TransferEvent {
    try {
      resuming.finish(path, task)
      return { type: 'finished', path }
    } catch (error) {
      return { type: 'failed', path, ...failureOf({ error: String(error), errorCode: -1 }) }
    }
  }

  function watch(path: string, task: Task) {
    running.set(path, task)
    task.begin((reply) => {
      if (!running.has(path)) return
      resuming.began(path, reply, task)
      progressed(path, 0)
    })
    task.progress(({ bytesDownloaded }) => running.has(path) && progressed(path, bytesDownloaded))
    const end = (outcome: () => TransferEvent) => {
      resuming.ended(path)
      if (running.delete(path)) events.emit(outcome())
    }
    task.done(() => end(() => finish(path, task)))
    task.error((error) => end(() => ({ type: 'failed', path, ...failureOf(error) })))
  }

  async function pause(path: string) {
    const task = running.get(path)
    if (task && running.delete(path)) await resuming.pause(path, task)
  }

  return {
    ...storedFiles,
    transferLimit: TRANSFER_LIMIT,
    hasSystemQueue: true,
    canAvoidCellular: true,
    async start(transfer) {
      const { path, routeId, sourcePath } = transfer
      const source = network.media(routeId, sourcePath)
      const checking = resuming.check(path, source)
      await inTurn(async () => {
        await pause(path)
        if (resuming.isWhole(path)) return events.emit(finish(path, null))
        const failure = await checking
        if (failure) return events.emit({ type: 'failed', path, ...failure })
        fileAt(path).parentDirectory.create({ intermediates: true, idempotent: true })
        const started = await resuming.start(transfer, source, (task) => watch(path, task))
        if (started && running.has(path)) progressed(path, started.receivedBytes)
      })
    },
    pause: (path) => inTurn(() => pause(path)),
    reattach: () =>
      inTurn(async () => {
        const tasks = await getExistingDownloadTasks()
        for (const task of tasks) if (task.state === 'DOWNLOADING') watch(pathOf(task.id), task)
        for (const task of tasks) if (task.state === 'PAUSED') await resuming.adopt(pathOf(task.id), task)
        return [...running.keys()]
      }),
    list: async (folder) => resuming.list(folder, running),
    remove: (folder) =>
      inTurn(async () => {
        for (const [path, task] of [...running]) {
          if (isWithin(folder, path) && running.delete(path)) await task.stop()
        }
        await resuming.forget(folder)
        const entry = folderAt(folder)
        discard(entry.exists ? entry : fileAt(folder))
      }),
    listen: events.listen,
  }
}
