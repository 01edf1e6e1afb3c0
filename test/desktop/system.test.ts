import { homedir } from 'node:os'
import { join, resolve } from 'node:path'
import { expect, test } from 'vitest'
import { readArguments } from '../../desktop/command/arguments'
import { userDataHome } from '../../desktop/storage/data-folder'
import { linuxMenuEntry, macSignInScript, windowsLine } from '../../desktop/system/launchers'
import { browserCommand } from '../../desktop/system/programs'
import { browserCandidates } from '../../desktop/system/browser-window'

test('data goes where each system keeps it', () => {
  expect(userDataHome('win32', { LOCALAPPDATA: 'D:\\Local' }, 'C:\\Users\\a')).toBe('D:\\Local')
  expect(userDataHome('win32', {}, 'C:\\Users\\a')).toBe('C:\\Users\\a\\AppData\\Local')
  expect(userDataHome('darwin', {}, '/Users/a')).toBe('/Users/a/Library/Application Support')
  expect(userDataHome('linux', { XDG_DATA_HOME: '/data' }, '/home/a')).toBe('/data')
  expect(userDataHome('linux', { XDG_DATA_HOME: 'relative' }, '/home/a')).toBe('/home/a/.local/share')
})

test('each system’s browsers are looked for in its own places, and never in the working folder', () => {
  expect(browserCandidates('win32', { 'ProgramFiles(x86)': 'C:\\P' }, '')[0]).toBe(
    'C:\\P\\Microsoft\\Edge\\Application\\msedge.exe',
  )
  expect(browserCandidates('darwin', {}, '/Users/a')[0]).toBe(
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  )
  expect(browserCandidates('linux', { PATH: ':.:/bin' }, '')[0]).toBe('/bin/chromium')
  expect(browserCommand('https://a.test/?a=1&b=2', 'win32').at(-1)).toBe('https://a.test/?a=1&b=2')
})

test('an odd folder name stays one argument in every launcher', () => {
  expect(linuxMenuEntry(['/bin/node', '/a b/100% "$x"'])).toContain(
    'Exec=/bin/node "/a b/100%% \\\\"\\\\$x\\\\""\n',
  )
  expect(windowsLine(['C:\\My Books\\', '%1'])).toBe('"C:\\My Books\\\\" "%1"')
  expect(macSignInScript(['/bin/node', `/it's "x"`])).toContain(`"'/bin/node' '/it'\\\\''s \\"x\\"' -- "`)
})

test('options are read as people type them', () => {
  expect(readArguments(['--port=8080', '--data-dir', 'books'], '/work')).toMatchObject({
    port: 8080,
    dataDir: resolve('/work', 'books'),
  })
  expect(readArguments(['--data-dir=~/books'], '/work').dataDir).toBe(join(homedir(), 'books'))
})

test.each([
  [['--port', 'eighty'], '--port needs a number from 0 to 65535, not "eighty".'],
  [['--port', '70000'], '--port needs a number'],
  [['--port'], 'argument missing'],
  [['--data-dir', ''], '--data-dir needs a folder.'],
  [['--colour'], "Unknown option '--colour'."],
  [['books'], 'Unexpected argument "books".'],
])('%j is refused with its cause', (args, message) => {
  expect(() => readArguments(args, '/work')).toThrow(message)
})
