import { name, version } from '../package.json'

export const COMMAND = name
export const VERSION = version
export const TITLE = 'Audiobook Client'
export const SCHEME = 'audiobookclient'
export const DEFAULT_PORT = 17378
