import { constants, copyFile, open, readFile, stat } from 'node:fs/promises'
import type { Storage } from '../../src/core/ports'
import { nullIfMissing } from '../errors'
import { createTurns } from '../turns'
import { applyChanges, type Change, formatLine, formatLog, parseLog } from './log-format'
import { writeWhole } from './write-whole'

const SLACK_BYTES = 256 * 1024

export interface RowLog extends Storage {
  /** Resolves once every save so far has been tried, and what was removed has left the file too. */
  close(): Promise<void>
}

/** An append-only file: a save writes only its own rows, and the file is rewritten when it has doubled. */
export async function openRowLog(file: string): Promise<RowLog> {
  const text = await readFile(file, 'utf8').catch(nullIfMissing)
  const { rows, state } = text === null ? { rows: new Map<string, string>(), state: 'new' } : parseLog(text)
  const inTurn = createTurns()
  let setAside: string | null = null
  // Null while the file cannot be appended to, as after a failed save.
  let sizeBytes = state === 'whole' ? (await stat(file)).size : null
  let holdsRemovedRows = false
  let compactAtBytes = SLACK_BYTES
  for (const [key, json] of rows) compactAtBytes += 2 * (key.length + json.length)

  if (state === 'damaged') {
    setAside = `${file}.damaged-${new Date().toISOString().replaceAll(':', '-')}`
    await copyFile(file, setAside, constants.COPYFILE_EXCL)
    await compact().catch(() => {})
  }

  async function compact(): Promise<number> {
    const content = formatLog(rows)
    await writeWhole(file, content)
    holdsRemovedRows = false
    sizeBytes = Buffer.byteLength(content)
    compactAtBytes = 2 * sizeBytes + SLACK_BYTES
    return sizeBytes
  }

  async function append(line: string) {
    const startBytes = sizeBytes ?? (await compact())
    sizeBytes = null
    const handle = await open(file, constants.O_WRONLY | constants.O_APPEND)
    try {
      await handle.appendFile(line)
      await handle.datasync()
      sizeBytes = startBytes + Buffer.byteLength(line)
    } catch (error) {
      await handle.truncate(startBytes)
      sizeBytes = startBytes
      throw error
    } finally {
      await handle.close()
    }
  }

  async function write(changes: Change[]) {
    await append(formatLine(changes))
    applyChanges(rows, changes)
    holdsRemovedRows ||= changes.some(([, json]) => json === null)
    if ((sizeBytes ?? 0) < compactAtBytes) return
    // The save already stands, so a disk too full for the rewrite only puts the rewrite off.
    await compact().catch(() => (compactAtBytes += SLACK_BYTES))
  }

  return {
    write: (changes) => inTurn(() => write(changes)),
    close: () =>
      inTurn(async () => {
        if (holdsRemovedRows) await compact().catch(() => {})
      }),
    load: () =>
      inTurn(async () => {
        const loaded = { entries: [...rows], setAside }
        setAside = null
        return loaded
      }),
  }
}
