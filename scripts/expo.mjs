import { join } from 'node:path'
import { root } from './stamps.mjs'

/** The arguments for running Expo's command through `spawn` or `spawnSync`, with no calls home. */
export const expoCommand = (args, stdio) => [
  process.execPath,
  [join(root, 'node_modules', 'expo', 'bin', 'cli'), ...args],
  { cwd: root, stdio, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
]
