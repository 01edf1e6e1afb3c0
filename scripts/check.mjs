// Lint, types and the tests that a change affects. It compares with HEAD, or with the commit that is named.
import { execFileSync } from 'node:child_process'
import { ensureInstalled } from './install.mjs'
import { runChecks } from './run-checks.mjs'
import { root } from './stamps.mjs'

const gitLines = (...args) => execFileSync('git', args, { cwd: root, encoding: 'utf8' }).split('\n')
const [base] = gitLines('rev-parse', '--verify', process.argv[2] ?? 'HEAD')
const changed = [
  ...gitLines('diff', '--name-only', base),
  ...gitLines('ls-files', '--others', '--exclude-standard'),
]
// Every phone test mounts the whole app, so by its imports any change would run them all.
const touchesPhone = changed.some((path) => /^(src\/platform\/phone|test\/phone)\//.test(path))

ensureInstalled()
runChecks([
  ['lint'],
  ['typecheck'],
  ['test:core', '--changed', base, '--passWithNoTests'],
  ...(touchesPhone ? [['test:phone', '--selectProjects', 'iOS', '--changedSince', base]] : []),
])
