import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const appId = process.env.APP_ID ?? 'app.audiobookclient'

const config: ExpoConfig = {
  name: 'Audiobook Client',
  slug: 'audiobook-client',
  scheme: 'audiobookclient',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Any other key beside this one would make iOS ignore it.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: 'Connects to your audiobook server when it is on this network.',
      // The share sheet's Save Image needs it.
      NSPhotoLibraryAddUsageDescription: 'Saves the picture of your year.',
    },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#7A1F2B' },
    allowBackup: false,
    permissions: ['android.permission.WAKE_LOCK'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.RUN_USER_INITIATED_JOBS',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
    ],
  },
  locales: {
    de: {
      ios: {
        NSLocalNetworkUsageDescription:
          'Verbindet sich mit deinem Hörbuch-Server, wenn er in diesem Netzwerk ist.',
        NSPhotoLibraryAddUsageDescription: 'Speichert das Bild deines Jahres.',
      },
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { root: 'src/app', asyncRoutes: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-sensors', { motionPermission: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-font',
      { fonts: ['node_modules/@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf'] },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F1F2F3',
        dark: { backgroundColor: '#131416' },
      },
    ],
    '@kesha-antonov/react-native-background-downloader',
    './plugins/with-downloads',
    './plugins/with-android-policies',
    './plugins/with-private-requests',
    ...(process.env.CAR === '1' ? ['./plugins/with-car'] : []),
  ],
}

export default config
