import { applyPatches, ensureInstalled } from './install.mjs'

if (!ensureInstalled()) applyPatches()
// `npm pack` and an install from git both take the app as this leaves it.
await import('./build.mjs')
