import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const folder = join(__dirname, '../../../../patches')
const addedLines = readdirSync(folder)
  .flatMap((name) => readFileSync(join(folder, name), 'utf8').split('\n'))
  .filter((line) => line.startsWith('+'))

/** Without the hunk that adds this code, a double behaves as the published library does. */
export const isPatched = (code: string) => addedLines.some((line) => line.includes(code))
