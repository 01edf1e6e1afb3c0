import { randomBytes } from 'node:crypto'
import { mkdir, readFile } from 'node:fs/promises'
import { homedir } from 'node:os'
import { join, posix, win32 } from 'node:path'
import { nullIfMissing } from '../errors'
import { COMMAND } from '../product'
import { writeWhole } from './write-whole'

export function userDataHome(platform = process.platform, env = process.env, home = homedir()): string {
  if (platform === 'win32') return env.LOCALAPPDATA || win32.join(home, 'AppData', 'Local')
  if (platform === 'darwin') return posix.join(home, 'Library', 'Application Support')
  return env.XDG_DATA_HOME?.startsWith('/') ? env.XDG_DATA_HOME : posix.join(home, '.local', 'share')
}

export const defaultDataDir = () => join(userDataHome(), COMMAND)

export async function createDataDir(dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
}

export const newToken = () => randomBytes(24).toString('hex')

/** A random value that stays the same for a data folder, in a file that only its owner can read. */
export async function keepToken(file: string): Promise<string> {
  const kept = await readFile(file, 'utf8').catch(nullIfMissing)
  if (kept !== null && /^[0-9a-f]{48}$/.test(kept)) return kept
  const token = newToken()
  await writeWhole(file, token)
  return token
}
