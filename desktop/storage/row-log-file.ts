import { constants, open } from 'node:fs/promises'
import { writeWhole } from './write-whole'

/** A text file that grows by whole lines. */
export function createLogFile(path: string, knownText: string | null) {
  let sizeBytes = knownText === null ? null : Buffer.byteLength(knownText)

  return {
    /** Null while the content is in doubt, and the file must be replaced before it can be appended to. */
    sizeBytes: () => sizeBytes,
    distrust: () => void (sizeBytes = null),

    async replace(text: string, beforeReplacing?: () => Promise<void>) {
      await writeWhole(path, text, beforeReplacing)
      sizeBytes = Buffer.byteLength(text)
    },

    /** False when the file is not as this process left it, and nothing was appended. */
    async append(line: string, { isDurable }: { isDurable: boolean }): Promise<boolean> {
      const startBytes = sizeBytes
      if (startBytes === null) return false
      sizeBytes = null
      const handle = await open(path, constants.O_WRONLY | constants.O_APPEND).catch(() => null)
      if (!handle) return false
      try {
        if ((await handle.stat()).size !== startBytes) return false
        await handle.appendFile(line)
        if (isDurable) await handle.datasync()
        sizeBytes = startBytes + Buffer.byteLength(line)
        return true
      } catch (error) {
        await handle.truncate(startBytes)
        sizeBytes = startBytes
        throw error
      } finally {
        await handle.close()
      }
    },
  }
}
