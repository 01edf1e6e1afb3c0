import { homedir } from 'node:os'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { COMMAND, DEFAULT_PORT, SCHEME } from '../product'
import { defaultDataDir } from '../storage/data-folder'

export class UsageError extends Error {}

export type Arguments = ReturnType<typeof readArguments>

export const help = () => `Listen to your Audiobookshelf library.

Usage: ${COMMAND} [options]

  --port N            Listen on 127.0.0.1:N (default ${DEFAULT_PORT}; 0 takes any free port)
  --data-dir DIR      Keep servers, progress and downloads in DIR
                      (default ${defaultDataDir()})
  --no-open           Print the app's address without opening a window
  --no-keychain       Keep sign-ins in memory for this run, not in the system keychain
  --add-to-menu       Add the app to the application menu, with the options above
  --remove-from-menu  Take it off the menu again
  -v, --version       Print the version
  -h, --help          Print this help

The app ends by itself once its window is closed and downloads are done.
Set AUDIOBOOK_CLIENT_BROWSER to the path of a Chromium-based browser to choose what draws the window.`

const flag = { type: 'boolean' } as const
const OPTIONS = {
  port: { type: 'string' },
  'data-dir': { type: 'string' },
  'no-open': flag,
  'no-keychain': flag,
  'add-to-menu': flag,
  'remove-from-menu': flag,
  version: { ...flag, short: 'v' },
  help: { ...flag, short: 'h' },
} as const

function parse(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true })
  } catch (error) {
    throw new UsageError(error instanceof Error ? `${error.message.split(/\.\s/)[0]}.` : String(error))
  }
}

/** `workingDir` is what a relative data folder is relative to. */
export function readArguments(args: string[], workingDir: string) {
  const { values, positionals } = parse(args)
  const { port = String(DEFAULT_PORT), 'data-dir': dataDir = defaultDataDir() } = values
  if (!/^\d+$/.test(port.trim()) || Number(port) > 65535) {
    throw new UsageError(`--port needs a number from 0 to 65535, not "${port}".`)
  }
  if (dataDir.trim() === '') throw new UsageError('--data-dir needs a folder.')
  const stray = positionals.find((word) => !word.toLowerCase().startsWith(`${SCHEME}://`))
  if (stray !== undefined) throw new UsageError(`Unexpected argument "${stray}".`)

  return {
    ...values,
    port: Number(port),
    dataDir: resolve(
      workingDir,
      dataDir.replace(/^~(?=$|[\\/])/, () => homedir()),
    ),
    /** The address that a browser returned to after single sign-on. */
    signInReply: positionals[0],
  }
}
