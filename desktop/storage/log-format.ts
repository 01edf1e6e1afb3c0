import { createHash } from 'node:crypto'
import * as v from 'valibot'

export type Change = [key: string, json: string | null]

const HEADER = 'audiobook-client rows 1'
const SUM_LENGTH = 8
const changesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.tuple([v.string(), v.nullable(v.string())])),
)

const checksum = (text: string) => createHash('sha256').update(text).digest('hex').slice(0, SUM_LENGTH)

/** One save is one line, so it counts wholly or not at all. */
export function formatLine(changes: Change[]): string {
  const text = JSON.stringify(changes)
  return `${checksum(text)} ${text}\n`
}

/** A line per row, so that later damage costs no more than the rows that it touches. */
export function formatLog(rows: Map<string, string>): string {
  return `${HEADER}\n${[...rows].map((row) => formatLine([row])).join('')}`
}

export function applyChanges(rows: Map<string, string>, changes: Change[]): void {
  for (const [key, json] of changes) {
    if (json === null) rows.delete(key)
    else rows.set(key, json)
  }
}

function parseLine(line: string): Change[] | null {
  const text = line.slice(SUM_LENGTH + 1)
  if (line.slice(0, SUM_LENGTH) !== checksum(text)) return null
  const parsed = v.safeParse(changesSchema, text)
  return parsed.success ? parsed.output : null
}

/** `torn` is a last line without its end: a save that a kill cut short, and that was never confirmed. */
export function parseLog(text: string): { rows: Map<string, string>; state: 'whole' | 'torn' | 'damaged' } {
  const lines = text.split('\n')
  const torn = lines.pop() !== ''
  let damaged = lines.shift() !== HEADER
  const rows = new Map<string, string>()
  for (const line of lines) {
    const changes = parseLine(line)
    if (changes) applyChanges(rows, changes)
    else damaged = true
  }
  return { rows, state: damaged ? 'damaged' : torn ? 'torn' : 'whole' }
}
