import { Directory, File, FileMode } from 'expo-file-system'
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy'
import type { Files, StoredFile } from '@/core/ports'
import { discard, fileAt, folderAt } from './locations'
import { viewDocument } from './view-document'

const HEAD_BYTES = 64

async function readBytes(path: string, startByte: number, lengthBytes: number) {
  const handle = fileAt(path).open(FileMode.ReadOnly)
  try {
    handle.offset = startByte
    return await handle.readBytes(lengthBytes)
  } finally {
    handle.close()
  }
}

function entriesOf(folder: string) {
  return folderAt(folder).exists ? folderAt(folder).list() : []
}

/** Every file in a folder, as if it were finished. */
export function filesIn(folder: string): StoredFile[] {
  return entriesOf(folder).flatMap((entry) =>
    entry instanceof File ? { name: entry.name, sizeBytes: entry.size, isFinished: true } : [],
  )
}

/** The part of the port that needs no downloader. */
export const storedFiles = {
  readBytes,
  async inspect(path) {
    const file = fileAt(path)
    return file.exists ? { sizeBytes: file.size, head: await readBytes(path, 0, HEAD_BYTES) } : null
  },
  readText: async (path) => (fileAt(path).exists ? fileAt(path).textSync() : null),
  async writeText(path, text) {
    fileAt(path).parentDirectory.create({ intermediates: true, idempotent: true })
    // A write empties its file first, and neither system makes it atomic.
    const draft = fileAt(`${path}.new`)
    try {
      draft.writeSync(text)
    } catch (error) {
      discard(draft)
      throw error
    }
    draft.moveSync(fileAt(path), { overwrite: true })
  },
  folders: async () => entriesOf('').flatMap((entry) => (entry instanceof Directory ? entry.name : [])),
  // Only the older call counts what iOS would clear out to make room.
  freeBytes: getFreeDiskStorageAsync,
  source: (path) => ({ uri: fileAt(path).uri }),
  view: viewDocument,
} satisfies Partial<Files>
