// Runs every check, after installing what a fresh machine lacks.
import { spawnSync } from 'node:child_process'
import { ensureInstalled } from './install.mjs'
import { root } from './stamps.mjs'
import { ensureSystemPackages } from './system-packages.mjs'

const CHECKS = ['lint', 'typecheck', 'test:core', 'test:phone', 'test:native', 'test:e2e']

ensureInstalled()
ensureSystemPackages()

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
const failed = CHECKS.filter((check) => {
  const startedMs = Date.now()
  const { status } = spawnSync(`npm run ${check}`, { cwd: root, env, shell: true, stdio: 'inherit' })
  console.log(`${check} took ${Math.round((Date.now() - startedMs) / 1000)} s`)
  return status !== 0
})

if (failed.length > 0) console.log(`Failed: ${failed.join(', ')}`)
console.log(`checks: ${CHECKS.length - failed.length} passed, ${failed.length} failed`)
process.exit(failed.length > 0 ? 1 : 0)
