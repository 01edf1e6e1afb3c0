import { execFile, spawn } from 'node:child_process'
import { promisify } from 'node:util'

/** A program and its arguments. They never pass through a shell. */
export type Command = [program: string, ...args: string[]]

/** A program that has not failed by now is taken to be showing its window. */
const STARTED_MS = 3_000

export async function run([program, ...args]: Command, env: Record<string, string> = {}): Promise<void> {
  await promisify(execFile)(program, args, { windowsHide: true, env: { ...process.env, ...env } })
}

/** Starts a program that may outlive the host. Resolves with a way to end it, or null when it failed to start. */
export function launch([program, ...args]: Command): Promise<(() => void) | null> {
  const child = spawn(program, args, { stdio: 'ignore', detached: true })
  const end = () => void child.kill()
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(end), STARTED_MS)
    const settle = (worked: boolean) => {
      clearTimeout(timer)
      resolve(worked ? end : null)
    }
    child.on('error', () => settle(false)).on('exit', (code) => settle(code === 0))
    child.unref()
  })
}

export function browserCommand(url: string, platform = process.platform): Command {
  if (platform === 'darwin') return ['open', url]
  // `start` would hand the address to cmd.exe, which reads & as the end of a command.
  if (platform === 'win32') return ['rundll32.exe', 'url.dll,FileProtocolHandler', url]
  return ['xdg-open', url]
}
