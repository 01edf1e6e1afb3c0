import { execFile, spawnSync } from 'node:child_process'
import { readdir, readFile, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { buildSync } from 'esbuild'
import { expect, test } from 'vitest'
import { openWindow, tempDir, testHost } from './support'

const SECRET = 'sëcret-token-4711'
const isLinux = process.platform === 'linux'
const hasKeyring =
  isLinux &&
  ['dbus-run-session', 'gnome-keyring-daemon'].every((name) => !spawnSync(name, ['--version']).error)

async function expectNoSecretIn(folder: string) {
  for (const name of await readdir(folder, { recursive: true })) {
    const file = join(folder, name)
    if ((await stat(file)).isFile()) expect((await readFile(file)).includes(SECRET), name).toBe(false)
  }
}

/** Runs code on the real keychain module, in a home and a session bus of its own. */
async function withKeychain(home: string, code: string, wrapper: string[] = []) {
  const contents = `import { openSystemKeychain } from './desktop/secrets/keychain'
    openSystemKeychain().then(async (keychain) => console.log(JSON.stringify(${code})))`
  const outfile = join(await tempDir(), 'probe.cjs')
  buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    platform: 'node',
    packages: 'external',
    supported: { 'dynamic-import': false },
    outfile,
  })
  const env = {
    PATH: process.env.PATH,
    NODE_PATH: join(process.cwd(), 'node_modules'),
    HOME: home,
    XDG_RUNTIME_DIR: await tempDir(),
    DBUS_SESSION_BUS_ADDRESS: `unix:path=${home}/no-bus`,
  }
  const [program, ...args] = [...wrapper, process.execPath, outfile]
  const { stdout } = await promisify(execFile)(program, args, { env })
  return JSON.parse(stdout.trim().split('\n').at(-1)!)
}

test.runIf(hasKeyring)('a real keychain keeps a secret from one login to the next, encrypted', async () => {
  const home = await tempDir()
  const unlock =
    'printf throw-away | gnome-keyring-daemon --unlock --components=secrets >/dev/null 2>&1; exec "$@"'
  const inLogin = (code: string) =>
    withKeychain(home, code, ['dbus-run-session', '--', 'sh', '-c', unlock, 'sh'])
  expect(await inLogin(`[await keychain.get('a'), await keychain.set('a', '${SECRET}')]`)).toEqual([
    null,
    null,
  ])
  await expectNoSecretIn(home)
  const later =
    "[await keychain.get('a'), await keychain.remove('a'), await keychain.get('a'), await keychain.remove('a')]"
  expect(await inLogin(later)).toEqual([SECRET, null, null, null])
})

test.runIf(isLinux)(
  'without a secret service there is no keychain, rather than one that a reboot empties',
  async () => {
    expect(await withKeychain(await tempDir(), 'keychain')).toBeNull()
  },
)

test('without a keychain a secret outlasts a reload but not the host, and is in no file', async () => {
  const host = await testHost()
  const window = await openWindow(host.url)
  expect(window.welcome.hasKeychain).toBe(false)
  await window.call('setSecret', { key: 'token', value: SECRET })
  await window.route('https://books.test', { authorization: SECRET })
  await window.close()
  expect(await (await openWindow(host.url)).call('getSecret', { key: 'token' })).toBe(SECRET)
  await host.close()
  await expectNoSecretIn(host.dataDir)
  const restarted = await openWindow((await testHost({ dataDir: host.dataDir })).url)
  expect(await restarted.call('getSecret', { key: 'token' })).toBeNull()
})

test('two data folders share no secret in one keychain', async () => {
  const held = new Map()
  const openKeychain = async () => ({
    get: async (name) => held.get(name) ?? null,
    set: async (name, value) => void held.set(name, value),
    remove: async (name) => void held.delete(name),
  })
  const first = await testHost({ openKeychain })
  await (await openWindow(first.url)).call('setSecret', { key: 'token', value: SECRET })
  await first.close()
  const secretIn = async (dataDir?: string) =>
    (await openWindow((await testHost({ openKeychain, dataDir })).url)).call('getSecret', { key: 'token' })
  expect([await secretIn(first.dataDir), await secretIn()]).toEqual([SECRET, null])
})
