import { copyFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import { homedir } from 'node:os'
import { dirname, join } from 'node:path'
import { COMMAND, TITLE } from '../product'
import { userDataHome } from '../storage/data-folder'
import { linuxMenuEntry, macMenuScript, windowsIcon, windowsLine } from './launchers'
import { type Command, run } from './programs'

// The values come in through the environment, so that none of them is read as script.
const MAKE_SHORTCUT = [
  '$link = (New-Object -ComObject WScript.Shell).CreateShortcut($env:LINK_FILE)',
  '$link.TargetPath = $env:LINK_PROGRAM',
  '$link.Arguments = $env:LINK_ARGUMENTS',
  '$link.IconLocation = $env:LINK_ICON',
  '$link.WindowStyle = 7',
  '$link.Save()',
].join('; ')

function menuFiles(): { entry: string; icon: string } {
  if (process.platform === 'darwin') {
    const entry = join(homedir(), 'Applications', `${TITLE}.app`)
    return { entry, icon: join(entry, 'Contents', 'Resources', 'applet.icns') }
  }
  if (process.platform === 'win32') {
    const roaming = process.env.APPDATA ?? join(homedir(), 'AppData', 'Roaming')
    return {
      entry: join(roaming, 'Microsoft', 'Windows', 'Start Menu', 'Programs', `${TITLE}.lnk`),
      icon: join(userDataHome(), COMMAND, 'icon.ico'),
    }
  }
  return {
    entry: join(userDataHome(), 'applications', `${COMMAND}.desktop`),
    icon: join(userDataHome(), 'icons', 'hicolor', '512x512', 'apps', `${COMMAND}.png`),
  }
}

/** Adds the app to this user's application menu, and says where the entry is. */
export async function addToMenu(command: Command, webDir: string): Promise<string> {
  const { entry, icon } = menuFiles()
  const png = (size: number) => join(webDir, `icon-${size}.png`)
  await mkdir(dirname(entry), { recursive: true })
  if (process.platform === 'darwin') {
    await run(['osacompile', '-o', entry, '-e', macMenuScript(command)])
    await run(['sips', '-s', 'format', 'icns', png(512), '--out', icon])
    await run(['codesign', '--force', '--sign', '-', entry])
    return entry
  }
  await mkdir(dirname(icon), { recursive: true })
  if (process.platform === 'win32') {
    const [program, ...args] = command
    await writeFile(icon, windowsIcon(await readFile(png(192))))
    await run(['powershell.exe', '-NoProfile', '-NonInteractive', '-Command', MAKE_SHORTCUT], {
      LINK_FILE: entry,
      LINK_PROGRAM: program,
      LINK_ARGUMENTS: windowsLine(args),
      LINK_ICON: icon,
    })
    return entry
  }
  await copyFile(png(512), icon)
  await writeFile(entry, linuxMenuEntry(command))
  return entry
}

export async function removeFromMenu(): Promise<void> {
  for (const file of Object.values(menuFiles())) await rm(file, { recursive: true, force: true })
}
