import { DeviceEventEmitter, Platform } from 'react-native'
import { handset, isMetered, reachFollowing, reachServer } from '../handset'
import { writeFile } from './file-system'
import { isPatched } from './patches'

const STATES = { TaskRunning: 0, TaskSuspended: 1, TaskCanceling: 2, TaskCompleted: 3 }
const CANCELLED = -999
const AT_ONCE = 4
const onIos = () => Platform.OS === 'ios'

/** One task of RNBackgroundDownloader.mm, or of ResumableDownloader.kt with our patch. */
class NativeTransfer {
  /** iOS keeps these to itself. Android writes them straight to the destination. */
  bytes = Buffer.alloc(0)
  totalBytes = -1
  paused = false
  began = false
  /** Android lets an app in the background start a service only while it already has one. */
  frozen = false
  stopper = null
  allowanceBytes = 0
  wake = () => {}

  constructor(public options) {
    if (!onIos()) this.bytes = Buffer.from(handset.files.get(options.destination) ?? [])
    this.began = this.bytes.length > 0
    const hasService = [...handset.transfers.values()].some(({ frozen }) => !frozen)
    const isPlaying = handset.process.playlists.some(({ lockScreen }) => lockScreen)
    this.frozen = !onIos() && handset.locked && !hasService && !isPlaying
  }

  get mayRun() {
    const { link } = handset
    const isSpared =
      onIos() && !isPatched('allowsExpensiveNetworkAccess') ? link === 'cellular' : isMetered(link)
    return link !== 'none' && (this.options.isAllowedOverMetered || !isSpared)
  }
  emit(name: string, event: object) {
    const body = { id: this.options.id, ...event }
    DeviceEventEmitter.emit(
      `${onIos() ? 'onDownload' : 'download'}${name}`,
      name === 'Progress' ? [body] : body,
    )
  }
  tick(elapsedMs: number) {
    this.allowanceBytes = Math.ceil((handset.transferBytesPerSec * elapsedMs) / 1000)
    this.wake()
    this.frozen &&= handset.locked
    const hasTurn = [...handset.transfers.values()].filter(({ stopper }) => stopper).length < AT_ONCE
    if (!this.mayRun) this.halt()
    else if (!this.stopper && !this.paused && !this.frozen && hasTurn) void this.run()
  }
  halt() {
    this.stopper?.abort()
    this.stopper = null
  }
  pause() {
    this.paused = true
    this.halt()
  }

  async run() {
    const { signal } = (this.stopper = new AbortController())
    const ending = await this.receive(signal).catch((error) => {
      const full = error?.message?.includes('ENOSPC')
      if (!onIos()) return { error: error?.message ?? 'Unknown error', errorCode: -1 }
      // A background session tries again by itself after a network error.
      return full ? { error: 'There isn’t enough space.', errorCode: 640 } : 'retry'
    })
    if (signal.aborted) return
    if (ending === 'retry') return this.halt()
    handset.transfers.delete(this.options.id)
    if (ending) this.emit('Failed', ending)
    else this.emit('Complete', { bytesDownloaded: this.bytes.length, bytesTotal: this.totalBytes })
  }

  async receive(signal: AbortSignal) {
    const { url, destination } = this.options
    const isBound =
      !onIos() && !this.options.isAllowedOverMetered && !isPatched('connection = url.openConnection()')
    if (isBound && handset.hasVpn) throw new Error('Unable to resolve host')
    const headers = { ...this.options.headers }
    if (this.bytes.length > 0) headers.Range = `bytes=${this.bytes.length}-`
    if (this.bytes.length > 0 && onIos()) headers['If-Range'] = this.etag
    const response = await (onIos() ? reachFollowing : reachServer)(url, { headers, signal })
    signal.throwIfAborted()
    if (!response.ok) return { error: `HTTP error: ${response.status}`, errorCode: response.status }
    if (response.status === 200) this.bytes = Buffer.alloc(0)
    this.etag = response.headers.get('etag')
    this.totalBytes = this.bytes.length + Number(response.headers.get('content-length'))
    if (!this.began)
      this.emit('Begin', { expectedBytes: this.totalBytes, headers: Object.fromEntries(response.headers) })
    this.began = true

    const reader = response.body.getReader()
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      for (let rest = read.value; rest.length > 0;) {
        while (this.allowanceBytes === 0) await new Promise<void>((resolve) => (this.wake = resolve))
        signal.throwIfAborted()
        const piece = rest.subarray(0, this.allowanceBytes)
        rest = rest.subarray(piece.length)
        this.allowanceBytes -= piece.length
        this.bytes = Buffer.concat([this.bytes, piece])
        if (!onIos()) writeFile(destination, this.bytes)
        this.emit('Progress', { bytesDownloaded: this.bytes.length, bytesTotal: this.totalBytes })
      }
    }
    signal.throwIfAborted()
    writeFile(destination, this.bytes)
  }
}

/** On iOS it is a TurboModule with its own emitters, which the library's JavaScript treats differently. */
const iosEmitters = ['Begin', 'Progress', 'Complete', 'Failed'].map((name) => [
  `onDownload${name}`,
  (listener) => {
    const { process } = handset
    return DeviceEventEmitter.addListener(`onDownload${name}`, (event) => process.alive && listener(event))
  },
])

/** The native module only: the library's own JavaScript runs on top of it. */
export const downloaderModule = {
  ...(onIos() && Object.fromEntries(iosEmitters)),
  getConstants: () => ({ ...STATES, documents: '/app/documents' }),
  addListener() {},
  removeListeners() {},
  async completeHandler() {
    handset.sleepRequests++
  },
  download(options) {
    if (handset.transfers.has(options.id)) throw new Error(`${options.id} was started twice`)
    handset.transfers.set(options.id, new NativeTransfer(options))
  },
  async pauseTask(id: string) {
    handset.transfers.get(id)?.pause()
  },
  async resumeTask(id: string) {
    const transfer = handset.transfers.get(id)
    if (transfer && (!onIos() || transfer.bytes.length > 0)) transfer.paused = false
  },
  async stopTask(id: string) {
    const transfer = handset.transfers.get(id)
    transfer?.halt()
    handset.transfers.delete(id)
    if (transfer && !onIos()) handset.files.delete(transfer.options.destination)
  },
  async getExistingDownloadTasks() {
    const pausedAs = onIos()
      ? { state: STATES.TaskCanceling, errorCode: CANCELLED }
      : { state: STATES.TaskSuspended }
    return [...handset.transfers.values()]
      .filter(({ paused, bytes }) => !(onIos() && paused && bytes.length === 0))
      .map(({ options: { id, metadata }, paused, bytes, totalBytes }) => ({
        id,
        metadata,
        bytesDownloaded: bytes.length,
        bytesTotal: totalBytes,
        ...(paused ? pausedAs : { state: STATES.TaskRunning }),
      }))
  },
}
