// Generates a native project, then builds and runs it. Further options go to `expo run`.
import { spawnSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expoCommand } from './expo.mjs'
import { root } from './stamps.mjs'

const [platform, ...options] = process.argv.slice(2)
const expo = (...args) => spawnSync(...expoCommand(args, 'inherit')).status ?? 1

/** Expo adds React Native to `dependencies`, which every install of the desktop app would then fetch. */
function generate() {
  const path = join(root, 'package.json')
  const original = readFileSync(path)
  try {
    return expo('prebuild', '--platform', platform, '--no-install', '--no-clean')
  } finally {
    writeFileSync(path, original)
  }
}

// Ctrl+C ends Expo, and this must live to put the file back.
process.on('SIGINT', () => {})
process.exit(generate() || (options.includes('--generate-only') ? 0 : expo(`run:${platform}`, ...options)))
