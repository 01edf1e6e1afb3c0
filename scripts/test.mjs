// Runs every check, after installing what a fresh machine lacks.
import { ensureInstalled } from './install.mjs'
import { runChecks } from './run-checks.mjs'
import { ensureSystemPackages } from './system-packages.mjs'

ensureInstalled()
ensureSystemPackages()
runChecks([['lint'], ['typecheck'], ['test:core'], ['test:phone'], ['test:native'], ['test:e2e']])
