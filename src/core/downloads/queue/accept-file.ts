import { keyOf } from '../../model/refs'
import type { DownloadContext } from '../context'
import type { Download } from '../contract'
import { looksLikeMedia } from '../disk/looks-like-media'
import { writeDescription } from '../disk/description-file'
import type { AudioFile } from '../rows/manifest'
import { sampleServerFile } from '../server-file'

/**
 * Judges a finished file, and resolves with its size, or with null once it has been removed as wrong.
 * Its transfer is the measure. But one that announced no length can be cut unnoticed, so a file that is smaller
 * than the server had stored must match what the server says now.
 */
export async function acceptFile(context: DownloadContext, row: Download, file: AudioFile) {
  const { ports, tables } = context
  const { name, path, track, trueSizeBytes = track.sizeBytes } = file
  const found = await ports.files.inspect(path)
  const isRight =
    found !== null &&
    looksLikeMedia(found.head) &&
    (found.sizeBytes >= track.sizeBytes ||
      found.sizeBytes === (await sampleServerFile(context, { ref: row.ref, track }, 0)).sizeBytes)
  if (!isRight) {
    await ports.files.remove(path)
    return null
  }

  const manifest = tables.current(row) && tables.manifests.get(keyOf(row.ref))
  if (manifest && found.sizeBytes !== trueSizeBytes) {
    const trueSizesBytes = { ...manifest.trueSizesBytes, [name]: found.sizeBytes }
    tables.manifests.update(keyOf(row.ref), { trueSizesBytes })
    await writeDescription(context, row)
  }
  return found.sizeBytes
}
