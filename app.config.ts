import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const config: ExpoConfig = {
  name: 'Audiobook Client',
  slug: 'audiobook-client',
  scheme: 'audiobookclient',
  version,
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { root: 'src/app' }]],
}

export default config
