import { buildHost } from './builds.mjs'
import { ensureInstalled } from './install.mjs'

ensureInstalled()
await buildHost()
const { tsImport } = await import('tsx/esm/api')
await tsImport('./live-app.mjs', import.meta.url)
