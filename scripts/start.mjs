import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import './build.mjs'
import { distDir } from './builds.mjs'

// npm has moved to the project's root, and a relative --data-dir means where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.')
await import(pathToFileURL(join(distDir, 'host', 'cli.mjs')).href)
