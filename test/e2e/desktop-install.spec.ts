import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { chromium } from '@playwright/test'
import { version } from '../../package.json'
import { expect, expectSound, test } from './support'
import { projectRoot } from './support/build'
import { launchOptions } from './support/chromium'

const run = promisify(execFile)
const QUIET = ['--prefer-offline', '--no-audit', '--no-fund']

let work: string
test.beforeEach(async () => void (work = await mkdtemp(join(tmpdir(), 'audiobook-client-'))))
test.afterEach(() => rm(work, { recursive: true, force: true, maxRetries: 10 }))
test.skip(process.platform !== 'linux', 'It checks the launchers of Linux.')

const npm = (args: string[], cwd = work) => run('npm', args, { cwd, env: { ...process.env, DIST_DIR: '' } })

async function expectSmall(folder: string) {
  const names = await readdir(folder, { recursive: true })
  const sizes = await Promise.all(names.map(async (name) => (await stat(join(folder, name))).size))
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(30_000_000)
  expect(names.filter((name) => /(^|\/)(react-native|expo)\/package\.json$/.test(name))).toEqual([])
}

/** The command opens its own window, which differs from a user's only in being headless and steerable. */
async function expectWorkingCommand(command: string) {
  const { executablePath = chromium.executablePath(), args = [] } = launchOptions()
  const flags = [...args, '--headless', '--no-sandbox', '--remote-debugging-port=0'].map(
    (flag) => `'${flag}'`,
  )
  const browser = join(work, 'browser')
  await writeFile(browser, `#!/bin/sh\nexec '${executablePath}' ${flags.join(' ')} "$@"\n`, { mode: 0o755 })
  const env = { PATH: process.env.PATH, HOME: work, AUDIOBOOK_CLIENT_BROWSER: browser }
  const say = async (...words: string[]) => (await run(command, words, { env })).stdout

  expect(await say('--version')).toBe(`${version}\n`)
  expect(await say('--help')).toMatch(/--port N.*--data-dir DIR.*--no-open/s)
  await say('--add-to-menu')
  const entry = join(work, '.local/share/applications/audiobook-client.desktop')
  expect(await readFile(entry, 'utf8')).toMatch(/^Exec=.*cli\.mjs/m)
  await say('--remove-from-menu')
  expect(existsSync(entry)).toBe(false)

  const host = spawn(command, ['--port', '0', '--no-keychain'], { env, stdio: ['ignore', 'pipe', 'inherit'] })
  const exit = once(host, 'exit')
  try {
    const [url] = /http\S+/.exec(String(await once(host.stdout, 'data')))!
    const portFile = join(work, '.local/share/audiobook-client/window/DevToolsActivePort')
    const debugPort = async () => parseInt(await readFile(portFile, 'utf8').catch(() => ''))
    await expect.poll(debugPort).toBeGreaterThan(0)
    const [context] = (await chromium.connectOverCDP(`http://127.0.0.1:${await debugPort()}`)).contexts()
    const page = context.pages()[0] ?? (await context.waitForEvent('page'))

    await page.getByRole('button', { name: 'Try the demo' }).click()
    await page
      .getByRole('button', { name: /^Bitter Oranges/ })
      .first()
      .click()
    await page
      .getByRole('button', { name: /^Resume/ })
      .last()
      .click()
    await expectSound(page)
    expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(['loaded'])

    expect(await say('--no-open')).toContain(`already running at ${url}`)
    await expect(say('--data-dir', join(work, 'other'), '--port', new URL(url).port)).rejects.toThrow(
      'is in use',
    )
    await page.close({ runBeforeUnload: true })
    expect(await exit).toEqual([0, null])
  } finally {
    host.kill()
    await exit
  }
}

test('installed from npm pack, the command opens its window, plays a book and leaves when it closes', async () => {
  test.setTimeout(300_000)
  await npm(['pack', '--pack-destination', work], projectRoot)
  const prefix = join(work, 'installed')
  await npm(['install', '--global', '--prefix', prefix, ...QUIET, `./audiobook-client-${version}.tgz`])
  await expectSmall(prefix)
  await expectWorkingCommand(join(prefix, 'bin', 'audiobook-client'))
})

test('installed from a git URL, it does the same', async () => {
  test.skip(
    !process.env.TEST_GIT_INSTALL,
    'It installs and builds everything afresh. Set TEST_GIT_INSTALL=1.',
  )
  test.setTimeout(1_200_000)
  const prefix = join(work, 'installed')
  await npm(['install', '--global', '--prefix', prefix, ...QUIET, `git+file://${projectRoot}`])
  await expectSmall(prefix)
  await expectWorkingCommand(join(prefix, 'bin', 'audiobook-client'))
})
