import type { IncomingMessage } from 'node:http'
import { mkdir, open, readFile, rename, rm, stat, truncate, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import * as v from 'valibot'
import type { TransferFailure } from '../../src/core/ports'
import { codeOf, describeError, nullIfMissing } from '../errors'
import { parseContentRange } from '../http/byte-range'
import type { Upstream } from '../relay/upstream'
import { originOf, partialOf } from './folder'

interface FileJob {
  file: string
  routeId: string
  sourcePath: string
  signal: AbortSignal
  onProgress(receivedBytes: number): void
}

const originSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ sourcePath: v.string(), validator: v.string() }),
)

const validatorOf = ({ headers }: IncomingMessage) => headers.etag ?? headers['last-modified']

async function findPartial({ file, sourcePath }: FileJob) {
  const origin = v.safeParse(originSchema, await readFile(originOf(file), 'utf8').catch(nullIfMissing))
  const stats = await stat(partialOf(file)).catch(nullIfMissing)
  if (!origin.success || origin.output.sourcePath !== sourcePath || !stats?.size) return null
  // The server answers 500 to a range that starts at the end, so the last byte is asked for again.
  return { start: stats.size - 1, validator: origin.output.validator }
}

async function save(incoming: IncomingMessage, start: number, job: FileJob) {
  const handle = await open(partialOf(job.file), 'a')
  try {
    let receivedBytes = start
    for await (const chunk of incoming) {
      await handle.appendFile(chunk)
      job.onProgress((receivedBytes += chunk.length))
    }
    await handle.sync()
    return receivedBytes
  } finally {
    await handle.close()
  }
}

async function transfer(upstream: Upstream, job: FileJob): Promise<TransferFailure | null> {
  const { file, routeId, sourcePath, signal } = job
  await mkdir(dirname(file), { recursive: true })
  const partial = await findPartial(job)
  job.onProgress(partial?.start ?? 0)
  const headers = partial ? { range: `bytes=${partial.start}-`, 'if-range': partial.validator } : {}
  const incoming = await upstream.send({ routeId, path: sourcePath, headers, signal })
  try {
    const status = incoming.statusCode ?? 0
    const continues =
      status === 206 &&
      parseContentRange(incoming.headers['content-range'])?.start === partial?.start &&
      validatorOf(incoming) === partial?.validator
    if (partial && !continues && (status === 206 || status === 416)) {
      await rm(originOf(file))
      return await transfer(upstream, job)
    }
    if (status !== 200 && !continues) return { reason: 'refused', status }

    const start = continues && partial ? partial.start : 0
    // Emptied before the new origin is noted, so that a kill between the two never splices versions.
    await (start > 0 ? truncate(partialOf(file), start) : writeFile(partialOf(file), ''))
    await writeFile(originOf(file), JSON.stringify({ sourcePath, validator: validatorOf(incoming) }))
    const sizeBytes = await save(incoming, start, job)
    // Node checks a reply against its own length, but a proxy may answer with less of the file than was asked for.
    const totalBytes = continues ? Number(incoming.headers['content-range']?.split('/')[1]) : sizeBytes
    if (sizeBytes < totalBytes) return { reason: 'network', detail: 'The reply ended before the file did.' }
    await rename(partialOf(file), file)
    await rm(originOf(file))
    return null
  } finally {
    if (!incoming.readableEnded) incoming.destroy()
  }
}

/** Streams one file to disk, continuing a partial one if the server still has the same version. */
export function fetchFile(upstream: Upstream, job: FileJob): Promise<TransferFailure | null> {
  return transfer(upstream, job).catch((error: unknown): TransferFailure => {
    const isFull = codeOf(error) === 'ENOSPC' || codeOf(error) === 'EDQUOT'
    return isFull ? { reason: 'no-space' } : { reason: 'network', detail: describeError(error) }
  })
}
