import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join, relative } from 'node:path'
import { fileURLToPath } from 'node:url'

export const root = fileURLToPath(new URL('..', import.meta.url))

function filesUnder(path) {
  if (!existsSync(path)) return []
  if (!statSync(path).isDirectory()) return /\.test\.tsx?$/.test(path) ? [] : [path]
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)))
}

/** Tells whether what was made from `inputs` is still current, by a hash of them kept in `file`. */
export function stampOf(file, inputs) {
  const hash = createHash('sha256')
  for (const input of inputs.flatMap((path) => filesUnder(join(root, path)))) {
    hash.update(relative(root, input)).update(readFileSync(input))
  }
  const digest = hash.digest('hex')
  return {
    isFresh: existsSync(file) && readFileSync(file, 'utf8') === digest,
    save: () => writeFileSync(file, digest),
  }
}
