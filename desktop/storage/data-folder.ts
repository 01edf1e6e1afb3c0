import { randomBytes } from 'node:crypto'
import { homedir } from 'node:os'
import { join, posix, win32 } from 'node:path'
import { COMMAND } from '../product'

export function userDataHome(platform = process.platform, env = process.env, home = homedir()): string {
  if (platform === 'win32') return env.LOCALAPPDATA || win32.join(home, 'AppData', 'Local')
  if (platform === 'darwin') return posix.join(home, 'Library', 'Application Support')
  return env.XDG_DATA_HOME?.startsWith('/') ? env.XDG_DATA_HOME : posix.join(home, '.local', 'share')
}

export const defaultDataDir = () => join(userDataHome(), COMMAND)

export const newToken = () => randomBytes(24).toString('hex')
