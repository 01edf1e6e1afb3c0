export { exportedPages, type Pages } from './http/exported-pages'
export { type Keychain, openSystemKeychain } from './secrets/keychain'
export { type Host, type HostOptions, startHost } from './start-host'
export { defaultDataDir } from './storage/data-folder'
