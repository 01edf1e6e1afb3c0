import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { read, run, temporaryFolder } from './expo'

const HERMES_MAGIC = 'c61fbc03c103191f'
// Hermes ships no compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64'
const output = temporaryFolder()

beforeAll(() => {
  const options = ['-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output]
  return run('node_modules/expo/bin/cli', ['export', ...options, ...(hasCompiler ? [] : ['--no-bytecode'])])
})

describe.each(['ios', 'android'])('The %s bundle', (platform) => {
  const bundle = () => join(output, JSON.parse(read(output, 'metadata.json')).fileMetadata[platform].bundle)

  test.runIf(hasCompiler)('is Hermes bytecode', () => {
    expect(readFileSync(bundle()).subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC)
  })

  test("holds the phone's adapters, and nothing of the web, the desktop, Node or the tests", () => {
    const { sources } = JSON.parse(read(`${bundle()}.map`))
    const ours = sources.filter((source) => !source.includes('node_modules/'))
    expect(ours).toContainEqual(expect.stringContaining('src/platform/phone/audio/create-audio.ts'))
    expect(
      ours.filter((source) => /\.web\.|\.test\.|(^|\/)(desktop|demo-server|test)\//.test(source)),
    ).toEqual([])
    expect(
      sources.filter((source) => /react-native-web\/|\.node\.js$|node_modules\/ws\//.test(source)),
    ).toEqual([])
  })
})
