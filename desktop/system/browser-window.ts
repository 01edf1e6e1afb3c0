import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { homedir, tmpdir } from 'node:os'
import { join, posix, win32 } from 'node:path'
import { COMMAND } from '../product'
import { browserCommand, launch } from './programs'

const LINUX = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
  'brave-browser',
]
const MAC = ['Google Chrome', 'Microsoft Edge', 'Chromium', 'Brave Browser']
const WINDOWS = [
  'Microsoft\\Edge\\Application\\msedge.exe',
  'Google\\Chrome\\Application\\chrome.exe',
  'BraveSoftware\\Brave-Browser\\Application\\brave.exe',
]
const PROFILE_TRIAL_BYTES = 256 * 1024
/** Saved passwords belong in the keychain, not in this window's profile. */
const PREFERENCES = { credentials_enable_service: false, translate: { enabled: false } }

/** Where a browser that can show a page as an app's own window may be, best first. */
export function browserCandidates(
  platform = process.platform,
  env = process.env,
  home = homedir(),
): string[] {
  if (env.AUDIOBOOK_CLIENT_BROWSER) return [env.AUDIOBOOK_CLIENT_BROWSER]
  if (platform === 'win32') {
    const roots = [env['ProgramFiles(x86)'], env.ProgramFiles, env.LOCALAPPDATA]
    return WINDOWS.flatMap((path) => roots.flatMap((root) => (root ? win32.join(root, path) : [])))
  }
  if (platform === 'darwin') {
    const roots = ['/Applications', posix.join(home, 'Applications')]
    return MAC.flatMap((name) => roots.map((root) => `${root}/${name}.app/Contents/MacOS/${name}`))
  }
  const folders = (env.PATH ?? '').split(':').filter((folder) => posix.isAbsolute(folder))
  return LINUX.flatMap((name) => folders.map((folder) => posix.join(folder, name)))
}

/** A browser does not start on a profile that it cannot write to. */
async function prepareProfile(profile: string): Promise<string[]> {
  await mkdir(join(profile, 'Default'), { recursive: true })
  const trial = join(profile, 'trial')
  await writeFile(trial, Buffer.alloc(PROFILE_TRIAL_BYTES)).finally(() => rm(trial, { force: true }))
  const preferences = join(profile, 'Default', 'Preferences')
  const isNew = !existsSync(preferences)
  if (isNew) await writeFile(preferences, JSON.stringify(PREFERENCES))
  return [`--user-data-dir=${profile}`, `--class=${COMMAND}`, ...(isNew ? ['--window-size=1200,820'] : [])]
}

async function profileFlags(browser: string, dataDir: string): Promise<string[]> {
  // A snap may not use hidden folders, so its window shares the usual profile.
  if (/chromium[^/]*$/.test(browser) && existsSync('/snap/bin/chromium')) return []
  return prepareProfile(join(dataDir, 'window'))
    .catch(async () => prepareProfile(await mkdtemp(join(tmpdir(), `${COMMAND}-window-`))))
    .catch(() => [])
}

/** Opens the app in a window of its own, or else in the usual browser. Null when nothing could show it. */
export async function openWindow(url: string, dataDir: string): Promise<{ close(): void } | null> {
  const browser = browserCandidates().find((path) => existsSync(path))
  if (browser) {
    const profile = await profileFlags(browser, dataDir)
    const end = await launch([
      browser,
      `--app=${url}`,
      ...profile,
      '--no-first-run',
      '--no-default-browser-check',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--hide-crash-restore-bubble',
      '--autoplay-policy=no-user-gesture-required',
      // Chromium does not start as root otherwise.
      ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
    ])
    // A browser on the usual profile has the listener's other windows too.
    if (end) return { close: profile.length > 0 ? end : () => {} }
  }
  return (await launch(browserCommand(url))) && { close() {} }
}
