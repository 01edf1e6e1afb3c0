import { ServerError } from '../api/errors'
import { downloadPath } from '../api/paths'
import type { Track } from '../model/item'
import type { ItemRef } from '../model/refs'
import type { DownloadContext } from './context'
import { unlessAborted } from '../api/unless-aborted'

const SAMPLE_BYTES = 1024
const TIMEOUT_MS = 10_000

/** One audio file on a server's disk, which can change without the server's records knowing. */
interface ServerFile {
  ref: ItemRef
  track: Track
}

interface Sample {
  /** The whole file's. Null when the reply does not say. */
  sizeBytes: number | null
  /** Null behind a proxy that does not pass ranges on. */
  bytes: Uint8Array | null
}

async function readSample(response: Response): Promise<Sample> {
  const { status, headers } = response
  if (status === 200) return { sizeBytes: Number(headers.get('content-length')) || null, bytes: null }
  if (status !== 206) throw new ServerError({ kind: 'status', status, text: '' })
  const sizeBytes = Number(headers.get('content-range')?.split('/')[1]) || null
  return { sizeBytes, bytes: new Uint8Array(await response.arrayBuffer()) }
}

/** Asks by the download route, so an answer also shows that the account may fetch the file. */
export async function sampleServerFile(
  { ports, accounts, scheduler }: DownloadContext,
  { ref, track }: ServerFile,
  startByte: number,
): Promise<Sample> {
  const controller = new AbortController()
  const { signal } = controller
  const cancelTimer = scheduler.after(TIMEOUT_MS, () => controller.abort())
  const headers = { range: `bytes=${startByte}-${startByte + SAMPLE_BYTES - 1}` }

  async function ask(renew: boolean): Promise<Sample> {
    await accounts.connection(ref.accountId).ready({ renew })
    const path = downloadPath(ref.itemId, track)
    const response = await ports.network.fetch(ref.accountId, path, { method: 'GET', headers, signal })
    return response.status === 401 && !renew ? ask(true) : readSample(response)
  }

  try {
    return await unlessAborted(signal, ask(false))
  } catch (error) {
    throw signal.aborted ? new ServerError({ kind: 'unreachable', cause: 'timed-out' }) : error
  } finally {
    cancelTimer()
    // A reply that ignored the range is the whole file.
    controller.abort()
  }
}

/**
 * Compares bytes from the middle of both, since another recording can have the same length and size.
 * Null when the server's bytes cannot be sampled and its size does not settle it.
 */
export async function isSameAudio(
  context: DownloadContext,
  here: { path: string; sizeBytes: number },
  there: ServerFile,
): Promise<boolean | null> {
  const startByte = Math.floor(here.sizeBytes / 2)
  const own = await context.ports.files.readBytes(here.path, startByte, SAMPLE_BYTES)
  const matches = ({ bytes }: Sample) =>
    bytes?.length === own.length && bytes.every((byte, index) => byte === own[index])

  // The server answers 500 to a range past the end.
  const sample = await sampleServerFile(context, there, startByte < there.track.sizeBytes ? startByte : 0)
  if (!sample.bytes) return sample.sizeBytes === null || sample.sizeBytes === here.sizeBytes ? null : false
  if (matches(sample)) return (sample.sizeBytes ?? here.sizeBytes) >= here.sizeBytes
  // New tags at the start move the audio by as much as they change the size.
  const shiftBytes = (sample.sizeBytes ?? here.sizeBytes) - here.sizeBytes
  if (shiftBytes === 0 || startByte + shiftBytes < 0) return false
  return matches(await sampleServerFile(context, there, startByte + shiftBytes))
}
