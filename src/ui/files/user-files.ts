import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Offers every file, since the systems know no type for some, such as OPML. Null when the user cancels. */
export async function pickFile(): Promise<Pick<Blob, 'size' | 'arrayBuffer'> | null> {
  return (await File.pickFileAsync({ mimeTypes: ['*/*'] })).result
}

/** Offers the text as a file to the system's folders and other apps. */
export async function saveTextFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name)
  await file.write(text)
  await shareAsync(file.uri, { mimeType })
}
