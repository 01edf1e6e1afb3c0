import type { DownloadContext } from '../context'
import { SPARE_BYTES, type Download } from '../contract'

/** Shares out the free space, so that two downloads that each would fit do not both fail half-way. */
export function createSpace({ ports, tables, activities }: DownloadContext) {
  const reserved = new Set<string>()
  const bytesToCome = ({ ref, totalBytes }: Download) =>
    Math.max(0, totalBytes - activities.activity(ref).get().receivedBytes)

  return {
    /** Resolves with whether there is room. */
    async reserve({ folder }: Download, missingBytes: number) {
      if (missingBytes <= 0) return true
      const freeBytes = await ports.files.freeBytes()
      const others = tables.rows.all().filter((row) => reserved.has(row.folder))
      const promisedBytes = others.reduce((sum, row) => sum + bytesToCome(row), 0)
      if (freeBytes < missingBytes + promisedBytes + SPARE_BYTES) return false
      reserved.add(folder)
      return true
    },
    release: ({ folder }: Download) => void reserved.delete(folder),
  }
}
