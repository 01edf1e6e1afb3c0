import type {
  BeginHandlerParams,
  ErrorHandlerParams,
} from '@kesha-antonov/react-native-background-downloader'
import { File, FileMode } from 'expo-file-system'
import { createTurns } from '@/core/async/one-at-a-time'
import type { Clock } from '@/core/ports'
import { fetchDirectly } from '../network'
import { pathOf } from './locations'
import { PROGRESS_INTERVAL_MS, type Task, type TaskOptions } from './resuming'

type Turns = ReturnType<typeof createTurns>

/** A task like the downloader's, moved by JavaScript. It follows no redirect and stores no header. */
export class InAppTask implements Task {
  bytesDownloaded = 0
  private readonly stopper = new AbortController()
  private began = (_reply: BeginHandlerParams) => {}
  private progressed = (_progress: { bytesDownloaded: number }) => {}
  private finished = () => {}
  private failed = (_error: ErrorHandlerParams) => {}

  constructor(
    private readonly options: TaskOptions,
    private readonly inTurn: Turns,
    private readonly clock: Clock,
  ) {}

  begin: Task['begin'] = (listener) => (this.began = listener)
  progress: Task['progress'] = (listener) => (this.progressed = listener)
  done: Task['done'] = (listener) => (this.finished = listener)
  error: Task['error'] = (listener) => (this.failed = listener)

  start(): void {
    this.inTurn(() => this.receive()).catch((error: unknown) => {
      if (!this.stopper.signal.aborted) this.failed({ error: String(error), errorCode: -1 })
      this.stopper.abort()
    })
  }

  async stop(): Promise<void> {
    this.stopper.abort()
  }

  private async receive() {
    const { signal } = this.stopper
    if (signal.aborted) return
    const { url, headers, destination } = this.options
    const file = new File(destination)
    const keptBytes = file.exists ? file.size : 0
    const range: Record<string, string> = keptBytes > 0 ? { Range: `bytes=${keptBytes}-` } : {}
    const reply = await fetchDirectly({ uri: url, headers }, { method: 'GET', headers: range, signal })
    if (signal.aborted) return
    if (!reply.ok) {
      this.stopper.abort()
      return this.failed({ error: `HTTP ${reply.status}`, errorCode: reply.status })
    }
    if (reply.status === 206) this.bytesDownloaded = keptBytes
    else {
      file.writeSync('')
      const expectedBytes = Number(reply.headers.get('content-length') ?? -1)
      this.began({ expectedBytes, headers: Object.fromEntries(reply.headers) })
    }
    if (reply.body) await this.append(file, reply.body.getReader())
    if (!signal.aborted) this.finished()
  }

  private async append(file: File, reader: ReadableStreamDefaultReader<Uint8Array>) {
    const { signal } = this.stopper
    const handle = file.open(FileMode.ReadWrite)
    let reportedAtMs = -Infinity
    try {
      handle.offset = this.bytesDownloaded
      for (let read = await reader.read(); !read.done && !signal.aborted; read = await reader.read()) {
        handle.writeBytesSync(read.value)
        this.bytesDownloaded += read.value.length
        if (this.clock.monotonicMs() - reportedAtMs < PROGRESS_INTERVAL_MS) continue
        reportedAtMs = this.clock.monotonicMs()
        this.progressed({ bytesDownloaded: this.bytesDownloaded })
      }
    } finally {
      handle.close()
    }
  }
}

/** A book's files are all handed over at once, and are moved one after another. */
export function createInAppTasks(clock: Clock): (options: TaskOptions) => Task {
  const turnsByFolder = new Map<string, Turns>()
  return (options) => {
    const [folder = ''] = pathOf(options.id).split('/')
    const inTurn = turnsByFolder.get(folder) ?? createTurns()
    turnsByFolder.set(folder, inTurn)
    return new InAppTask(options, inTurn, clock)
  }
}
