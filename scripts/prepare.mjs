import { undoLinkToClone } from './global-git-install.mjs'
import { applyPatches, ensureInstalled } from './install.mjs'
import { root } from './stamps.mjs'

undoLinkToClone(root)
if (!ensureInstalled()) applyPatches()
// `npm pack` and an install from git both take the app as this leaves it.
await import('./build.mjs')
