import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import type { MediaSource } from '@/core/ports'
import { fetchDirectly } from '../network'

/** The system fetches a picture without headers, so it gets a file. A new name makes it look again. */
export async function saveArtwork(
  source: MediaSource,
  folderName: string,
  stillWanted: () => boolean,
): Promise<string | undefined> {
  if (source.uri.startsWith('file:')) return source.uri
  const response = await fetchDirectly(source)
  if (!response.ok) return undefined
  const bytes = new Uint8Array(await response.arrayBuffer())
  if (!stillWanted()) return undefined
  const folder = new Directory(Paths.cache, folderName)
  if (folder.exists) folder.delete()
  folder.create()
  const file = new File(folder, randomUUID())
  await file.write(bytes)
  return file.uri
}
