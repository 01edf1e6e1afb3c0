import { execFileSync } from 'node:child_process'
import { join, resolve } from 'node:path'

export const projectRoot = resolve(__dirname, '../../..')
export const distDir = resolve(process.env.DIST_DIR || join(projectRoot, 'dist'))

/** Builds what is stale. NO_BUILD=1 tests the last build as it is. */
export default function build() {
  if (process.env.NO_BUILD) return
  execFileSync(process.execPath, [join(projectRoot, 'scripts', 'build.mjs')], { stdio: 'inherit' })
}
