import { buildHost, buildWeb } from './builds.mjs'
import { ensureInstalled } from './install.mjs'

ensureInstalled()
await buildHost()
await buildWeb()
