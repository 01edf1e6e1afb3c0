import { createEmitter } from '@/core/async/emitter'
import type { Transfer, TransferEvent } from '@/core/ports'
import type { ManualClock } from './clock'

const STEP_MS = 250

interface Part {
  chunks: Uint8Array[]
  sizeBytes: number
  validator: string | null
}

/** The downloads folder, which outlives a process. */
function createVolume() {
  return {
    finished: new Map<string, Buffer>(),
    partial: new Map<string, Part>(),
    texts: new Map<string, string>(),
    isReadOnly: false,
    capacityBytes: 64e9,
    /** Paces transfers on the manual clock. */
    bytesPerSec: Infinity,
    /** 2 moves a download's files one by one; the phones take 100. */
    transferLimit: 2,
    hasSystemQueue: true,
  }
}

/** Fetches through the network port, by range where it can, as the real adapters do. */
export function createFakeFiles({ clock, network, disk }: { clock: ManualClock; network; disk }) {
  const volume: ReturnType<typeof createVolume> = (disk.volume ??= createVolume())
  const running = new Map<string, { transfer: Transfer; controller: AbortController }>()
  const events = createEmitter<TransferEvent>()
  const viewed = []
  /** Of audio and covers. */
  const paths = () => [...volume.finished.keys(), ...volume.partial.keys()]
  const usedBytes = () =>
    [...volume.finished.values()].reduce((sum, bytes) => sum + bytes.length, 0) +
    [...volume.partial.values()].reduce((sum, part) => sum + part.sizeBytes, 0)
  const freeBytes = () => (disk.full ? 0 : volume.capacityBytes - usedBytes())

  async function* paced(body) {
    for await (const chunk of body ?? []) {
      for (let rest: Uint8Array = chunk; rest.length > 0;) {
        const size = Math.min(rest.length, Math.ceil((volume.bytesPerSec * STEP_MS) / 1000))
        // A native timer dies with the process, and so does the transfer.
        const delayMs = (size / volume.bytesPerSec) * 1000
        if (delayMs > 0) await new Promise<void>((resolve) => clock.setNativeTimer(delayMs, resolve))
        yield rest.subarray(0, size)
        rest = rest.subarray(size)
      }
    }
  }

  async function receive({ path, routeId, sourcePath }: Transfer, signal: AbortSignal) {
    const held = volume.partial.get(path)
    const headers = held?.validator ? { range: `bytes=${held.sizeBytes}-`, 'if-range': held.validator } : {}
    const response: Response = await network.fetch(routeId, sourcePath, { method: 'GET', headers, signal })
    signal.throwIfAborted()
    if (!response.ok) return { type: 'failed', reason: 'refused', status: response.status } as const

    const fresh = { chunks: [], sizeBytes: 0, validator: response.headers.get('last-modified') }
    const part: Part = held && response.status === 206 ? held : fresh
    volume.partial.set(path, part)
    events.emit({ type: 'progressed', path, receivedBytes: part.sizeBytes })
    for await (const chunk of paced(response.body)) {
      signal.throwIfAborted()
      if (chunk.length > freeBytes()) return { type: 'failed', reason: 'no-space' } as const
      part.chunks.push(chunk)
      part.sizeBytes += chunk.length
      events.emit({ type: 'progressed', path, receivedBytes: part.sizeBytes })
    }
    const { headers: announced } = response
    const totalBytes = announced.get('content-range')?.split('/')[1] ?? announced.get('content-length')
    if (part.sizeBytes < Number(totalBytes)) throw new Error('The reply ended before the file did.')
    volume.partial.delete(path)
    volume.finished.set(path, Buffer.concat(part.chunks))
    return { type: 'finished' } as const
  }

  function stop(path: string) {
    running.get(path)?.controller.abort()
    running.delete(path)
  }

  return {
    volume,
    running: () => [...running.values()].map(({ transfer }) => transfer),
    paths,
    /** The finished file behind one of `source`'s addresses. */
    read: ({ uri }: { uri: string }) => volume.finished.get(uri.replace('file:///downloads/', '')),

    get transferLimit() {
      return volume.transferLimit
    },
    get hasSystemQueue() {
      return volume.hasSystemQueue
    },
    canAvoidCellular: true,
    async start(transfer: Transfer) {
      const { path } = transfer
      if (running.has(path)) throw new Error(`${path} was started twice`)
      const controller = new AbortController()
      running.set(path, { transfer, controller })
      void receive(transfer, controller.signal)
        .catch((error) => ({ type: 'failed', reason: 'network', detail: String(error) }) as const)
        .then((ending) => {
          if (controller.signal.aborted) return
          running.delete(path)
          events.emit({ ...ending, path })
        })
    },
    pause: async (path: string) => stop(path),
    reattach: async () => [...running.keys()],
    async inspect(path: string) {
      const bytes = volume.finished.get(path)
      return bytes ? { sizeBytes: bytes.length, head: bytes.subarray(0, 64) } : null
    },
    async readBytes(path: string, startByte: number, lengthBytes: number) {
      if (!volume.finished.has(path)) throw new Error(`ENOENT: ${path}`)
      return volume.finished.get(path).subarray(startByte, startByte + lengthBytes)
    },
    readText: async (path: string) => volume.texts.get(path) ?? null,
    async writeText(path: string, text: string) {
      if (volume.isReadOnly || freeBytes() <= 0) throw new Error(volume.isReadOnly ? 'EROFS' : 'ENOSPC')
      volume.texts.set(path, text)
    },
    list: async (folder: string) =>
      [
        ...[...volume.finished, ...volume.texts].map(([path, content]) => [
          path,
          Buffer.byteLength(content),
          true,
        ]),
        ...[...volume.partial].map(([path, { sizeBytes }]) => [path, sizeBytes, false]),
      ]
        .filter(([path]) => path.startsWith(`${folder}/`))
        .map(([path, sizeBytes, isFinished]) => ({
          name: path.slice(folder.length + 1),
          sizeBytes,
          isFinished,
        })),
    async remove(target: string) {
      if (volume.isReadOnly) throw new Error('EROFS')
      for (const path of [...paths(), ...volume.texts.keys(), ...running.keys()]) {
        if (path !== target && !path.startsWith(`${target}/`)) continue
        stop(path)
        volume.finished.delete(path)
        volume.texts.delete(path)
        volume.partial.delete(path)
      }
    },
    folders: async () => [
      ...new Set([...paths(), ...volume.texts.keys()].map((path) => path.slice(0, path.indexOf('/')))),
    ],
    freeBytes: async () => freeBytes(),
    source: (path: string) => ({ uri: `file:///downloads/${path}` }),
    viewed,
    view: async (path: string, document) => void viewed.push({ path, ...document }),
    listen: events.listen,
  }
}
