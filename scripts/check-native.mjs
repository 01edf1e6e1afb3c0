// Checks our Kotlin and Swift with no SDK: needs `kotlinc` and `swiftc` on the PATH. See docs/phone.md.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { checkKotlin } from './native-check/kotlin.mjs'
import { checkSwift } from './native-check/swift.mjs'

const scratch = mkdtempSync(join(tmpdir(), 'native-check-'))
try {
  const faults = [...checkSwift(scratch), ...checkKotlin(scratch, process.argv.includes('--accept'))]
  console.log(faults.length > 0 ? faults.join('\n') : 'The native sources pass.')
  process.exitCode = faults.length > 0 ? 1 : 0
} finally {
  rmSync(scratch, { recursive: true, force: true })
}
