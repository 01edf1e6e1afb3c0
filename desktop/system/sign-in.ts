import { mkdir, rm, writeFile } from 'node:fs/promises'
import { homedir } from 'node:os'
import { join } from 'node:path'
import { describeError, ExplainedError } from '../errors'
import { COMMAND, SCHEME, TITLE } from '../product'
import { userDataHome } from '../storage/data-folder'
import { linuxSignInEntry, macSignInScript, windowsLine } from './launchers'
import { browserCommand, type Command, launch, run } from './programs'

const LSREGISTER =
  '/System/Library/Frameworks/CoreServices.framework/Frameworks/LaunchServices.framework/Support/lsregister'

async function claimOnLinux(command: Command) {
  const folder = join(userDataHome(), 'applications')
  const name = `${COMMAND}-sign-in.desktop`
  await mkdir(folder, { recursive: true })
  await mkdir(process.env.XDG_CONFIG_HOME || join(homedir(), '.config'), { recursive: true })
  await writeFile(join(folder, name), linuxSignInEntry(command))
  await run(['xdg-mime', 'default', name, `x-scheme-handler/${SCHEME}`])
}

async function claimOnWindows(command: Command) {
  const key = `HKCU\\Software\\Classes\\${SCHEME}`
  const line = windowsLine([...command, '--', '%1'])
  await run(['reg.exe', 'add', key, '/ve', '/d', `URL:${TITLE}`, '/f'])
  await run(['reg.exe', 'add', key, '/v', 'URL Protocol', '/d', '', '/f'])
  await run(['reg.exe', 'add', `${key}\\shell\\open\\command`, '/ve', '/d', line, '/f'])
}

async function claimOnMac(command: Command, dataDir: string) {
  const app = join(dataDir, `${TITLE} Sign-In.app`)
  const plist = join(app, 'Contents', 'Info.plist')
  const types = JSON.stringify([{ CFBundleURLName: TITLE, CFBundleURLSchemes: [SCHEME] }])
  await rm(app, { recursive: true, force: true })
  await run(['osacompile', '-o', app, '-e', macSignInScript(command)])
  await run(['plutil', '-replace', 'CFBundleIdentifier', '-string', `local.${COMMAND}.sign-in`, plist])
  await run(['plutil', '-replace', 'CFBundleURLTypes', '-json', types, plist])
  await run(['codesign', '--force', '--sign', '-', app])
  await run([LSREGISTER, '-f', app])
}

/**
 * The server's allow-list takes no address with a port, so the browser cannot return to the host directly.
 * It returns to the app's scheme, for which the system starts `command`, which passes the reply on.
 */
export async function openSignInPage(url: string, command: Command, dataDir: string): Promise<void> {
  const claim =
    process.platform === 'win32' ? claimOnWindows : process.platform === 'darwin' ? claimOnMac : claimOnLinux
  await claim(command, dataDir).catch((error) => {
    throw new ExplainedError(`Could not register ${SCHEME}:// links with the system: ${describeError(error)}`)
  })
  if (!(await launch(browserCommand(url))))
    throw new ExplainedError('Could not open a browser for signing in.')
}
