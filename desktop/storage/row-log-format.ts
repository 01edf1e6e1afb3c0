import { createHash } from 'node:crypto'
import * as v from 'valibot'

export type Change = [key: string, json: string | null]

export interface ParsedLog {
  /** Each key's last change, deletions included, with the number of the save that made it. */
  changes: Map<string, { json: string | null; saveNumber: number }>
  /** The number of the last whole save. A log of format 1 has none, and gives 0. */
  saveNumber: number
  /** `torn` is a last line without its end, as a kill leaves it. */
  state: 'whole' | 'torn' | 'damaged' | 'missing'
  unreadableLines: string[]
}

const HEADER = 'audiobook-client rows 1'
const SAVE_NUMBER_KEY = '~save'
const SUM_LENGTH = 8
const changesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.tuple([v.string(), v.nullable(v.string())])),
)

export const checksum = (text: string) => createHash('sha256').update(text).digest('hex').slice(0, SUM_LENGTH)

function formatLine(changes: Change[]): string {
  const text = JSON.stringify(changes)
  return `${checksum(text)} ${text}\n`
}

/** One save is one line, so it counts wholly or not at all. */
export const formatSave = (changes: Change[], saveNumber: number) =>
  formatLine([...changes, [SAVE_NUMBER_KEY, String(saveNumber)]])

/** A line per row, so that damage costs only the rows that it touches. The number comes last, so a cut loses it. */
export function formatLog(rows: Map<string, string>, saveNumber: number): string {
  return `${HEADER}\n${[...rows].map((row) => formatLine([row])).join('')}${formatSave([], saveNumber)}`
}

function parseLine(line: string): Change[] | null {
  const text = line.slice(SUM_LENGTH + 1)
  if (!line.startsWith(`${checksum(text)} `)) return null
  const parsed = v.safeParse(changesSchema, text)
  return parsed.success ? parsed.output : null
}

export function parseLog(text: string | null): ParsedLog {
  const log: ParsedLog = { changes: new Map(), saveNumber: 0, state: 'missing', unreadableLines: [] }
  if (text === null) return log
  const lines = text.split('\n')
  const isTorn = lines.pop() !== ''
  const hasHeader = lines.shift() === HEADER
  let unnumbered: { saveNumber: number }[] = []
  for (const line of lines) {
    const changes = parseLine(line)
    if (!changes) log.unreadableLines.push(line)
    for (const [key, json] of changes ?? []) {
      if (key === SAVE_NUMBER_KEY) {
        log.saveNumber = Number(json)
        for (const change of unnumbered) change.saveNumber = log.saveNumber
        unnumbered = []
      } else {
        const change = { json, saveNumber: log.saveNumber }
        log.changes.set(key, change)
        unnumbered.push(change)
      }
    }
  }
  log.state = !hasHeader || log.unreadableLines.length > 0 ? 'damaged' : isTorn ? 'torn' : 'whole'
  return log
}
