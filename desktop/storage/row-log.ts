import { readFile, rename } from 'node:fs/promises'
import type { Storage } from '../../src/core/ports'
import { codeOf, nullIfMissing } from '../errors'
import { createTurns } from '../../src/core/async/one-at-a-time'
import { createLogFile } from './row-log-file'
import { type Change, formatLog, formatSave, parseLog } from './row-log-format'
import { recoverRows } from './recover-rows'

const SLACK_BYTES = 256 * 1024

export interface RowLog extends Storage {
  /** Resolves once every save so far has been tried, and what was removed has left the files too. */
  close(): Promise<void>
}

/** A bad sector is damage. Any other refusal to read says nothing about the content, and stands. */
const readLog = (file: string) =>
  readFile(file, 'utf8').catch((error) => (codeOf(error) === 'EIO' ? '' : nullIfMissing(error)))

/** An append-only file and a copy of it: a save writes only its own rows, and both are rewritten when they have doubled. */
export async function openRowLog(file: string, { wasUsedBefore = false } = {}): Promise<RowLog> {
  const copyFile = `${file}.copy`
  const [text, copyText] = await Promise.all([readLog(file), readLog(copyFile).catch(() => '')])
  const parsed = parseLog(text)
  const parsedCopy = copyText === text ? parsed : parseLog(copyText)
  const { rows, damage } = recoverRows(parsed, parsedCopy, wasUsedBefore)
  const main = createLogFile(file, parsed.state === 'whole' && !damage ? text : null)
  const copy = createLogFile(copyFile, main.sizeBytes() !== null && copyText === text ? text : null)
  const enqueue = createTurns()
  const setAside = damage && text ? `${file}.damaged-${new Date().toISOString().replaceAll(':', '-')}` : null
  let unreported = { setAside, damage }
  let pendingSetAside = setAside
  let saveNumber = Math.max(parsed.saveNumber, parsedCopy.saveNumber)
  let holdsRemovedRows = false
  let compactAtBytes = SLACK_BYTES
  for (const [key, json] of rows) compactAtBytes += 2 * (key.length + json.length)

  async function compact() {
    const content = formatLog(rows, saveNumber)
    // The damaged file moves only once its successor is written: it may be the last home of these rows.
    await main.replace(content, async () => {
      if (pendingSetAside) await rename(file, pendingSetAside).catch(nullIfMissing)
      pendingSetAside = null
    })
    holdsRemovedRows = false
    compactAtBytes = 2 * Buffer.byteLength(content) + SLACK_BYTES
    await copy.replace(content).catch(copy.distrust)
  }

  async function write(changes: Change[]) {
    const line = formatSave(changes, saveNumber + 1)
    if (!(await main.append(line, { isDurable: true }))) {
      await compact()
      if (!(await main.append(line, { isDurable: true }))) throw new Error(`${file} cannot be written to.`)
    }
    saveNumber++
    for (const [key, json] of changes) {
      if (json === null) rows.delete(key)
      else rows.set(key, json)
      holdsRemovedRows ||= json === null
    }
    // The save already stands, so a disk too full for the copy or the rewrite only puts those off.
    const isCopied = await copy.append(line, { isDurable: false }).catch(() => false)
    if (!isCopied) copy.distrust()
    if (!isCopied || (main.sizeBytes() ?? 0) >= compactAtBytes) await compact().catch(() => {})
  }

  if (damage || text === null) await compact().catch(() => {})

  return {
    write: (changes) => enqueue(() => write(changes)),
    close: () =>
      enqueue(async () => {
        if (holdsRemovedRows || copy.sizeBytes() === null) await compact().catch(() => {})
      }),
    load: () =>
      enqueue(async () => {
        const loaded = { entries: [...rows], ...unreported }
        unreported = { setAside: null, damage: undefined }
        return loaded
      }),
  }
}
