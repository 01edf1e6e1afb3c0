import { spawnSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { root } from '../stamps.mjs'

/** Paths are relative to the project. */
export const filesIn = (folder, extension) =>
  readdirSync(join(root, folder), { recursive: true })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(folder, path))

export const patchedFiles = (extension) =>
  filesIn('patches', '.patch')
    .flatMap((patch) => [...readFileSync(join(root, patch), 'utf8').matchAll(/^\+\+\+ b\/(.+)$/gm)])
    .map(([, path]) => path)
    .filter((path) => path.endsWith(extension))

export function runTool(tool, args, cwd = root) {
  const { error, status, stdout, stderr } = spawnSync(tool, args, {
    cwd,
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  })
  if (error) throw new Error(`Could not run ${tool}, which must be on the PATH: ${error.message}`)
  return { hasPassed: status === 0, stdout, stderr }
}
