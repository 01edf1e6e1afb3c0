import { spawnSync } from 'node:child_process'
import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { read, root, run } from './expo'

const { devDependencies } = JSON.parse(read(root, 'package.json'))
const { packages } = JSON.parse(read(root, 'package-lock.json'))

const has = (name: string, path: string) => existsSync(join(root, 'node_modules', name, path))
const autolink = async (command: string, platform: string) =>
  JSON.parse(await run('node_modules/expo/bin/autolinking', [command, '--platform', platform, '--json']))

describe.each(['ios', 'android'])('On %s', (platform) => {
  test('autolinking finds every native package, though all are devDependencies', async () => {
    const [expo, reactNative] = await Promise.all([
      autolink('resolve', platform === 'ios' ? 'apple' : platform),
      autolink('react-native-config', platform),
    ])
    const linked = [
      ...expo.modules.map(({ packageName }) => packageName),
      ...Object.keys(reactNative.dependencies),
    ]
    const native = Object.keys(devDependencies).filter((name) => has(name, platform) && name !== 'jest-expo')
    expect(native).toContain('@kesha-antonov/react-native-background-downloader')
    expect(linked).toEqual(expect.arrayContaining(native))
    expect(linked).toContain(platform === 'ios' ? 'audio-relay' : 'play-button')
    expect(linked).not.toContain('car-screen')
    // A prebuilt module would leave our patch out.
    const patched = readdirSync(join(root, 'patches'))
      .filter((patch) => patch.startsWith('expo-') && read(root, 'patches', patch).includes(`/${platform}/`))
      .map((patch) => patch.split('+')[0])
    expect(expo.configuration.buildFromSource).toEqual(patched)
  })
})

test('the lock holds only SDK 58 modules, once each', () => {
  const modules = Object.keys(packages).filter((path) =>
    existsSync(join(root, path, 'expo-module.config.json')),
  )
  expect(modules).toContain('node_modules/expo-audio')
  expect(modules.filter((path) => !packages[path].version.startsWith('58.'))).toEqual([])
  const names = modules.map((path) => path.split('node_modules/').at(-1))
  expect(names).toEqual([...new Set(names)])
})

test.each(readdirSync(join(root, 'patches')))('%s is for the locked version, and is applied', (patch) => {
  const parts = patch.replace(/\.patch$/, '').split('+')
  expect(packages[`node_modules/${parts.slice(0, -1).join('/')}`].version).toBe(parts.at(-1))
  const undoing = spawnSync('git', ['apply', '--reverse', '--check', join('patches', patch)], { cwd: root })
  expect([undoing.status, String(undoing.stderr)]).toEqual([0, ''])
})
