import { execFile } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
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
export async function run(script: string, args: string[], cwd = root): Promise<string> {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' }
  const command = [join(cwd, script), ...args]
  return (await promisify(execFile)(process.execPath, command, { cwd, env, maxBuffer: 2 ** 26 })).stdout
}
