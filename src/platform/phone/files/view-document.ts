import { shareAsync } from 'expo-sharing'
import type { Files } from '@/core/ports'
import { fileAt } from './locations'

/** Quick Look shows no EPUB, and an Android phone may have no reader. The share sheet offers the apps that take one. */
export const viewDocument: Files['view'] = async (path, { title, mimeType }) => {
  const file = fileAt(path)
  if (await file.canPreview({ mimeType })) await file.preview({ title, mimeType })
  else await shareAsync(file.uri, { mimeType, dialogTitle: title })
}
