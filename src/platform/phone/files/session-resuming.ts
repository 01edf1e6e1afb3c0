import {
  completeHandler,
  createDownloadTask,
  getExistingDownloadTasks,
  type DownloadTask,
} from '@kesha-antonov/react-native-background-downloader'
import type { Clock, TransferFailure } from '@/core/ports'
import { checkRedirects } from '../check-redirects'
import { fileAt, isWithin, taskIdOf } from './locations'
import type { Resuming } from './resuming'
import { filesIn } from './stored-files'

/** iOS wakes the app for about 30 s when its transfers end, and puts it back to sleep once it says so. */
const AWAKE_MS = 15_000

/**
 * The background session of iOS holds the partial file and repeats the first request to continue it. Giving that request new headers
 * makes the downloader save the rest of the file without its start, so it is never done: once the old token
 * is refused, the file starts over.
 */
export function createSessionResuming(clock: Clock): Resuming {
  const paused = new Map<string, DownloadTask>()
  const checks = new Map<string, Promise<TransferFailure | null>>()
  let cancelSleep = () => {}

  /** A task that was paused before its first byte cannot be resumed, and is not listed. */
  async function resumable(task: DownloadTask) {
    return (await getExistingDownloadTasks()).find(({ id, state }) => id === task.id && state === 'PAUSED')
  }

  return {
    check(path, source) {
      // A book's files are handed over together, and one answer serves them all.
      const [folder = path] = path.split('/')
      const check = checks.get(folder) ?? checkRedirects(source, clock).finally(() => checks.delete(folder))
      checks.set(folder, check)
      return check
    },
    async start({ path, allowCellular }, source, watch) {
      const earlier = paused.get(path)
      paused.delete(path)
      const unchanged =
        earlier?.metadata.uri === source.uri && earlier.metadata.allowCellular === allowCellular
      const resumed = unchanged ? await resumable(earlier) : undefined
      if (resumed) {
        watch(resumed)
        await resumed.resume()
        return { receivedBytes: resumed.bytesDownloaded }
      }
      await earlier?.stop()
      const task = createDownloadTask({
        id: taskIdOf(path),
        url: source.uri,
        destination: fileAt(path).uri,
        headers: source.headers,
        isAllowedOverMetered: allowCellular,
        metadata: { uri: source.uri, allowCellular },
      })
      watch(task)
      task.start()
      return null
    },
    async pause(path, task: DownloadTask) {
      paused.set(path, task)
      await task.pause()
    },
    async adopt(path, task: DownloadTask) {
      paused.set(path, task)
    },
    began() {},
    isWhole: () => false,
    list(folder, running) {
      const unfinished = [...paused, ...running]
        .filter(([path]) => isWithin(folder, path) && !fileAt(path).exists)
        .map(([path, task]) => ({
          name: fileAt(path).name,
          sizeBytes: task.bytesDownloaded,
          isFinished: false,
        }))
      return [...filesIn(folder), ...unfinished]
    },
    finish() {},
    ended(path) {
      cancelSleep()
      cancelSleep = clock.setTimer(AWAKE_MS, () => void completeHandler(taskIdOf(path)))
    },
    async forget(folder) {
      for (const [path, task] of [...paused]) {
        if (isWithin(folder, path) && paused.delete(path)) await task.stop()
      }
    },
  }
}
