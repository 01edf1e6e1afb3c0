import { fileURLToPath } from 'node:url'
import { type Arguments, help, readArguments, UsageError } from './command/arguments'
import { runApp } from './command/run-app'
import { describeError, ExplainedError } from './errors'
import { exportedPages } from './http/exported-pages'
import { COMMAND, VERSION } from './product'
import { callRunningHost } from './storage/data-folder-lock'
import { addToMenu, removeFromMenu } from './system/menu-entry'
import type { Command } from './system/programs'

// Relative to the bundle, in dist/host.
const webDir = fileURLToPath(new URL('../web', import.meta.url))
const demoAssetsDir = fileURLToPath(new URL('../demo', import.meta.url))
const command: Command = [process.execPath, fileURLToPath(import.meta.url)]

async function carryOut(args: Arguments) {
  if (args.help) return console.log(help())
  if (args.version) return console.log(VERSION)
  if (args['add-to-menu']) {
    const options = ['--port', String(args.port), '--data-dir', args.dataDir]
    if (args['no-keychain']) options.push('--no-keychain')
    return console.log(`Added to the application menu: ${await addToMenu([...command, ...options], webDir)}`)
  }
  if (args['remove-from-menu']) {
    await removeFromMenu()
    return console.log('Removed from the application menu.')
  }
  if (args.signInReply) {
    if (await callRunningHost(args.dataDir, args.signInReply)) return
    throw new ExplainedError('The app is not running. Start it and sign in again.')
  }
  await runApp(args, { command, demoAssetsDir, pages: exportedPages(webDir) })
}

try {
  await carryOut(readArguments(process.argv.slice(2), process.cwd()))
  process.exit(0)
} catch (error) {
  console.error(`${COMMAND}: ${describeError(error)}`)
  if (error instanceof UsageError) console.error(`See ${COMMAND} --help.`)
  process.exit(error instanceof UsageError ? 2 : 1)
}
