import { existsSync } from 'node:fs'
import type { LaunchOptions } from '@playwright/test'
import { browserCandidates } from '../../../desktop/system/browser-window'

/** CHROMIUM, or else the browser that the app would use, or else Playwright's own. */
export function launchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM || browserCandidates().find((path) => existsSync(path)),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  }
}
