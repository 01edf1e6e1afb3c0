import { COMMAND, SCHEME, TITLE } from '../product'
import type { Command } from './programs'

/** A desktop entry unescapes a value twice: once as a string, and once as a command line. */
const quoteForEntry = (word: string) =>
  `"${word
    .replace(/["`$\\]/g, '\\$&')
    .replaceAll('\\', '\\\\')
    .replaceAll('%', '%%')
    .replaceAll('\n', '\\n')}"`

/** xdg-open finds the program by splitting at the first space, and does not take quotes off it. */
const execLine = (command: Command) =>
  command.map((word) => (/^[\w./@=+-]+$/.test(word) ? word : quoteForEntry(word))).join(' ')

const desktopEntry = (lines: string[]) =>
  ['[Desktop Entry]', 'Type=Application', `Name=${TITLE}`, 'Terminal=false', ...lines, ''].join('\n')

export const linuxMenuEntry = (command: Command) =>
  desktopEntry([
    'Comment=Listen to your Audiobookshelf library',
    'Comment[de]=Höre deine Audiobookshelf-Bibliothek',
    `Exec=${execLine(command)}`,
    `Icon=${COMMAND}`,
    'Categories=AudioVideo;Audio;Player;',
    `StartupWMClass=${COMMAND}`,
  ])

export const linuxSignInEntry = (command: Command) =>
  desktopEntry([`Exec=${execLine(command)} -- %u`, `MimeType=x-scheme-handler/${SCHEME};`, 'NoDisplay=true'])

const shellLine = (command: Command) => command.map((word) => `'${word.replaceAll("'", `'\\''`)}'`).join(' ')
const appleString = (text: string) => `"${text.replace(/["\\]/g, '\\$&')}"`

export const macMenuScript = (command: Command) =>
  `do shell script ${appleString(`${shellLine(command)} >/dev/null 2>&1 &`)}`

/** macOS hands an address to an app as an event, which a script can take and a command cannot. */
export const macSignInScript = (command: Command) =>
  [
    'on open location reply',
    `do shell script ${appleString(`${shellLine(command)} -- `)} & quoted form of reply`,
    'end open location',
  ].join('\n')

/** Windows paths hold no quotes, but a backslash before the closing one would escape it. */
export const windowsLine = (words: string[]) =>
  words.map((word) => `"${word.replace(/\\+$/, '$&$&')}"`).join(' ')

/** An icon file may be a PNG behind a 22-byte directory. */
export function windowsIcon(png: Buffer): Buffer {
  const directory = Buffer.from([0, 0, 1, 0, 1, 0, 0, 0, 0, 0, 1, 0, 32, 0, 0, 0, 0, 0, 22, 0, 0, 0])
  directory.writeUInt8(png.readUInt32BE(16) % 256, 6)
  directory.writeUInt8(png.readUInt32BE(20) % 256, 7)
  directory.writeUInt32LE(png.length, 14)
  return Buffer.concat([directory, png])
}
