const EXTENSIONS: Record<string, string[]> = {
  'audio/mp4': ['m4a', 'm4b', 'mp4'],
  'audio/ogg': ['oga', 'ogg', 'opus'],
  'audio/aac': ['aac'],
  'audio/flac': ['flac'],
  'audio/webm': ['webm', 'webma'],
  'audio/amr-wb': ['awb'],
  'audio/x-aiff': ['aif', 'aiff'],
  'audio/x-caf': ['caf'],
  'audio/x-matroska': ['mka'],
  'audio/x-ms-wma': ['wma'],
}

/** The type that the server gives a file with this extension. It calls all others MP3. */
export function mimeTypeOfExtension(extension: string): string {
  const name = extension.replace('.', '').toLowerCase()
  return Object.entries(EXTENSIONS).find(([, names]) => names.includes(name))?.[0] ?? 'audio/mpeg'
}
