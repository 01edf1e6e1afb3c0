const DOWNLOAD_STARTED_MS = 60_000

/** Null when the user cancels. */
export function pickFile(): Promise<Pick<Blob, 'size' | 'arrayBuffer'> | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' })
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null)
    input.click()
  })
}

/** Saves the text among the browser's downloads. */
export async function saveTextFile(name: string, mimeType: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTED_MS)
}
