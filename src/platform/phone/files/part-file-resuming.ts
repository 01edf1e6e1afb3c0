import { discard, fileAt, taskIdOf } from './locations'
import type { Resuming, Task, TaskOptions } from './resuming'
import { filesIn } from './stored-files'

const partial = (path: string) => fileAt(`${path}.part`)
const paused = (path: string) => fileAt(`${path}.kept`)
const version = (path: string) => fileAt(`${path}.version`)
const fullSize = (path: string) => fileAt(`${path}.size`)

/**
 * The downloader's own resume repeats the old token, and after a restart has none. So a pause ends the task,
 * and a new one continues the file (see the patch).
 */
async function pause(path: string, task: Task) {
  // Stopping deletes the task's file.
  if (partial(path).exists) partial(path).moveSync(paused(path), { overwrite: true })
  await task.stop()
}

function restore(path: string) {
  if (paused(path).exists) paused(path).moveSync(partial(path), { overwrite: true })
}

function discardPartial(path: string) {
  for (const file of [partial, paused, version, fullSize]) discard(file(path))
}

/** For tasks that write straight to a file of ours, and continue the one that they find. */
export const createPartFileResuming = (createTask: (options: TaskOptions) => Task): Resuming => ({
  check: async () => null,
  async start({ path, allowCellular }, source, watch) {
    restore(path)
    if (!version(path).exists) discard(partial(path))
    const receivedBytes = partial(path).exists ? partial(path).size : 0
    const task = createTask({
      id: taskIdOf(path),
      url: source.uri,
      destination: partial(path).uri,
      headers: {
        ...source.headers,
        'Accept-Encoding': 'identity',
        ...(receivedBytes > 0 && { 'If-Range': version(path).textSync() }),
      },
      isAllowedOverMetered: allowCellular,
    })
    watch(task)
    task.start()
    return receivedBytes > 0 ? { receivedBytes } : null
  },
  pause,
  adopt: pause,
  began(path, { headers, expectedBytes }) {
    fullSize(path).writeSync(String(expectedBytes))
    const header = (name: string) => Object.entries(headers).find(([key]) => key.toLowerCase() === name)?.[1]
    const validator = header('etag') ?? header('last-modified')
    if (validator) version(path).writeSync(validator)
    else discard(version(path))
  },
  isWhole(path) {
    restore(path)
    if (!partial(path).exists || !fullSize(path).exists) return false
    return partial(path).size === Number(fullSize(path).textSync())
  },
  list: (folder) =>
    filesIn(folder).flatMap((file) => {
      if (/\.(version|size)$/.test(file.name)) return []
      const name = file.name.replace(/\.(part|kept)$/, '')
      return { ...file, name, isFinished: name === file.name }
    }),
  finish(path) {
    // The downloader calls any end of a reply complete, also that of a range which stops short.
    if (fullSize(path).exists && partial(path).size < Number(fullSize(path).textSync()))
      throw new Error('The reply ended before the file did.')
    partial(path).moveSync(fileAt(path), { overwrite: true })
    discardPartial(path)
  },
  ended() {},
  forget: async (path) => discardPartial(path),
})
