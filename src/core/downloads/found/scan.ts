import { documentFormatOf } from '../../model/documents'
import { playableOf } from '../../model/playable'
import type { StoredFile } from '../../ports'
import type { DownloadContext } from '../context'
import type { FoundFolder } from '../contract'
import { DESCRIPTION_FILE, readDescription, type Description } from '../disk/description-file'
import { sizeOfAll } from '../disk/folder-contents'
import { COVER_FILE, type Covers } from '../metadata/covers'

export interface ScannedFolder extends FoundFolder {
  description: Description | null
  audioFiles: StoredFile[]
}

async function readFolder({ ports: { files } }: DownloadContext, folder: string): Promise<ScannedFolder> {
  const stored = await files.list(folder)
  const audioFiles = stored.filter(
    ({ name }) => name !== DESCRIPTION_FILE && name !== COVER_FILE && !documentFormatOf(name),
  )
  const description = await readDescription(files, folder)
  return {
    folder,
    description,
    audioFiles,
    sizeBytes: sizeOfAll(audioFiles),
    fileCount: audioFiles.length,
    title: (description && playableOf(description.manifest.item, description.ref)?.title) ?? null,
    owner: description?.owner ?? null,
  }
}

/** The folders that no row names and that hold audio. Those without any, such as old covers, are removed. */
export async function scanForRowless(context: DownloadContext, covers: Covers): Promise<ScannedFolder[]> {
  const { ports, tables, log } = context
  const present = new Set(await ports.files.folders())
  covers.prune((folder) => present.has(folder))
  const rows = [...tables.rows.all(), ...tables.documents.all()]
  const named = new Set([...rows.map(({ folder }) => folder), ...covers.folders()])
  const found: ScannedFolder[] = []
  for (const folder of present) {
    if (named.has(folder)) continue
    try {
      const scanned = await readFolder(context, folder)
      if (scanned.sizeBytes > 0) found.push(scanned)
      else await ports.files.remove(folder)
    } catch (error) {
      log.note('downloads', 'a folder without a row was passed over', error)
    }
  }
  return found
}
