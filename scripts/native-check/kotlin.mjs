import { cpSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { root } from '../stamps.mjs'
import { filesIn, patchedFiles, runTool } from './sources.mjs'

/** The errors that our code adds only because Android's classes are missing. */
const ACCEPTED = join(root, 'scripts/native-check/accepted-kotlin-errors.txt')

function errorsIn(sources, cwd, scratch) {
  const options = ['-d', join(scratch, 'classes'), '-nowarn', '-Xrender-internal-diagnostic-names']
  const { stderr } = runTool('kotlinc', [...sources, ...options], cwd)
  const errors = [...stderr.matchAll(/^(.+\.kt:\d+):\d+: error: (.+)$/gm)]
  if (errors.length === 0)
    throw new Error(`kotlinc should have missed Android's classes, and said: ${stderr}`)
  return errors.map(([, place, message]) => ({ place, message }))
}

function copyUnpatched(folders, target) {
  for (const folder of folders) cpSync(join(root, folder), join(target, folder), { recursive: true })
  for (const patch of filesIn('patches', '.patch')) {
    const undoing = runTool('git', ['apply', '--reverse', '--include=*.kt', join(root, patch)], target)
    if (!undoing.hasPassed) throw new Error(`node_modules differs from ${patch}: ${undoing.stderr}`)
  }
}

/** Without Android's classes nothing compiles, so a fault is an error that the published libraries do not have. */
export function checkKotlin(scratch, acceptsNew) {
  const libraries = [...new Set(patchedFiles('.kt').map((path) => path.replace(/(?<=\/src\/main)\/.*/, '')))]
  const ours = filesIn('modules', '.kt')
  console.log(`Kotlin: compiling ${libraries.length} libraries with and without our patches and modules`)
  const unpatched = join(scratch, 'unpatched')
  copyUnpatched(libraries, unpatched)
  const known = new Set(errorsIn(libraries, unpatched, scratch).map(({ message }) => message))
  const added = errorsIn([...libraries, ...ours], root, scratch).filter(({ message }) => !known.has(message))
  if (acceptsNew)
    writeFileSync(ACCEPTED, `${[...new Set(added.map(({ message }) => message))].sort().join('\n')}\n`)
  const accepted = new Set(readFileSync(ACCEPTED, 'utf8').split('\n'))
  return added
    .filter(({ message }) => !accepted.has(message))
    .map(({ place, message }) => `${place}: ${message}`)
}
