import { spawnSync } from 'node:child_process'
import { root } from './stamps.mjs'

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** Runs each npm script with its arguments, whatever became of those before it, and exits. */
export function runChecks(checks) {
  const failed = checks.flatMap(([name, ...args]) => {
    const startedMs = Date.now()
    const command = ['npm', 'run', name, '--', ...args].join(' ')
    const { status } = spawnSync(command, { cwd: root, env, shell: true, stdio: 'inherit' })
    console.log(`${name} took ${Math.round((Date.now() - startedMs) / 1000)} s`)
    return status === 0 ? [] : [name]
  })

  if (failed.length > 0) console.log(`Failed: ${failed.join(', ')}`)
  console.log(`checks: ${checks.length - failed.length} passed, ${failed.length} failed`)
  process.exit(failed.length > 0 ? 1 : 0)
}
