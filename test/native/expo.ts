import { execFile } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { afterAll } from 'vitest'

export const root = fileURLToPath(new URL('../..', import.meta.url))

export const read = (...path: string[]) => readFileSync(join(...path), 'utf8')

export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'audiobook-client-'))
  afterAll(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

/** Runs a script of a project, offline and with no terminal, as a release build would. */
export async function run(script: string, args: string[], cwd = root, options = {}): Promise<string> {
  const env = {
    ...process.env,
    CAR: '',
    ...options,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
  }
  const command = [join(cwd, script), ...args]
  return (await promisify(execFile)(process.execPath, command, { cwd, env, maxBuffer: 2 ** 26 })).stdout
}

/** Runs `npm run android` and `npm run ios` up to the build, in a copy. `options` are environment variables. */
export async function generateProjects(project: string, options = {}) {
  for (const name of [
    'package.json',
    'package-lock.json',
    'app.config.ts',
    'plugins',
    'modules',
    'scripts',
    'assets',
  ]) {
    cpSync(join(root, name), join(project, name), { recursive: true })
  }
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction')
  // A second run finds the project of the first.
  for (const name of ['android', 'ios', 'android', 'ios']) {
    const [, script, ...args] = JSON.parse(read(root, 'package.json')).scripts[name].split(' ')
    await run(script, [...args, '--generate-only'], project, options)
  }
}
