import { Platform } from 'react-native'
import { measureAudio } from '../../../../demo-server/media/audio'
import { handset, reachServer } from '../handset'
import { reachAsIosPlayer } from './audio-relay'
import { pathOfUri } from './file-system'

const HEAD_BYTES = 512
const SEGMENT_SEC = 6

/** Carries one of Media3's error codes. */
const failure = (code: number) => Object.assign(new Error('Source error'), { code })

async function download(uri: string, headers): Promise<{ bytes: Buffer; sizeBytes: number }> {
  try {
    const response = await (Platform.OS === 'ios' ? reachAsIosPlayer : reachServer)(uri, { headers })
    if (!response.ok) throw failure(2004)
    const bytes = Buffer.from(await response.arrayBuffer())
    return { bytes, sizeBytes: Number(response.headers.get('content-range')?.split('/')[1] ?? bytes.length) }
  } catch (error) {
    throw error?.code === 2004 ? error : failure(2001)
  }
}

function durationOf(head: Buffer, sizeBytes: number): number {
  const isWma = head[0] === 0x30
  const lengthSec = isWma ? null : measureAudio(head, sizeBytes)
  if (lengthSec === null) throw failure(3003)
  return lengthSec
}

/** Fetches audio for a time in a source, as a player would, and gives the source's length in seconds. */
export async function readMedia({ uri, headers }, atSec: number): Promise<number> {
  if (uri.startsWith('file:')) {
    const bytes = handset.files.get(pathOfUri(uri))
    if (!bytes) throw failure(2005)
    return durationOf(Buffer.from(bytes.subarray(0, HEAD_BYTES)), bytes.length)
  }
  if (!new URL(uri).pathname.endsWith('.m3u8')) {
    const { bytes, sizeBytes } = await download(uri, { ...headers, range: `bytes=0-${HEAD_BYTES - 1}` })
    return durationOf(bytes, sizeBytes)
  }
  const { bytes } = await download(uri, headers)
  const segments = [...bytes.toString().matchAll(/#EXTINF:([\d.]+),\n(\S+)/g)]
  const segment = segments[Math.floor(atSec / SEGMENT_SEC)] ?? segments.at(-1)
  if (!segment) throw failure(3002)
  await download(new URL(segment[2], uri).href, headers)
  return segments.reduce((sum, [, seconds]) => sum + Number(seconds), 0)
}
