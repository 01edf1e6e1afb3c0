import type { Files, StoredFile } from '../../ports'
import type { Download } from '../contract'
import type { AudioFile } from '../rows/manifest'
import { looksLikeMedia } from './looks-like-media'

export interface InspectedFile extends AudioFile {
  /** `doubtful` is finished, but not audio or not of a size that was expected. */
  state: 'whole' | 'doubtful' | 'unfinished'
  sizeBytes: number
}

export interface FolderContents {
  audioFiles: InspectedFile[]
  isWhole: boolean
  /** Unfinished files count with what has arrived. */
  sizeBytes: number
  /** All that is in the folder. */
  stored: StoredFile[]
}

export const sizeOfAll = (files: readonly { sizeBytes: number }[]) =>
  files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)

/** The server's stored size goes stale when a file is retagged, so only a smaller file raises a doubt. */
const hasExpectedSize = ({ track, trueSizeBytes }: AudioFile, sizeBytes: number) =>
  trueSizeBytes === undefined ? sizeBytes >= track.sizeBytes : sizeBytes === trueSizeBytes

/** What the disk holds of a download. A complete one's content was checked when it arrived. */
export async function inspectFolder(
  files: Files,
  { folder, state }: Pick<Download, 'folder' | 'state'>,
  wanted: AudioFile[],
): Promise<FolderContents> {
  const stored = await files.list(folder)
  // A finished file outranks what an earlier try left under its name.
  const finishedLast = [...stored].sort((a, b) => Number(a.isFinished) - Number(b.isFinished))
  const byName = new Map(finishedLast.map((file) => [file.name, file]))

  async function isMedia(path: string) {
    const found = await files.inspect(path)
    return found !== null && looksLikeMedia(found.head)
  }

  async function inspect(file: AudioFile): Promise<InspectedFile> {
    const { sizeBytes = 0, isFinished = false } = byName.get(file.name) ?? {}
    if (!isFinished) return { ...file, sizeBytes, state: 'unfinished' }
    const isWhole = hasExpectedSize(file, sizeBytes) && (state === 'complete' || (await isMedia(file.path)))
    return { ...file, sizeBytes, state: isWhole ? 'whole' : 'doubtful' }
  }

  const audioFiles = await Promise.all(wanted.map(inspect))
  const isWhole = wanted.length > 0 && audioFiles.every((file) => file.state === 'whole')
  return { audioFiles, isWhole, sizeBytes: sizeOfAll(audioFiles), stored }
}
