import { existsSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { generateProjects, read, root, temporaryFolder } from './expo'

const require = createRequire(import.meta.url)
const project = temporaryFolder()

beforeAll(() => generateProjects(project))

test('without the option, neither project has any part of the car screen', () => {
  const ios = ['AppDelegate.swift', 'Info.plist', 'AudiobookClient.entitlements'].map(
    (name) => `AudiobookClient/${name}`,
  )
  for (const file of ['android/settings.gradle', ...['Podfile', ...ios].map((path) => `ios/${path}`)])
    expect(read(project, file)).not.toMatch(/searchPaths|CarScreen|CarScene|carplay|siri/i)
})

test('`npm run android` and `npm run ios` leave package.json as it was', () => {
  expect(read(project, 'package.json')).toBe(read(root, 'package.json'))
})

describe('iOS', () => {
  const app = join(project, 'ios/AudiobookClient')
  const info = () => require('@expo/plist').default.parse(read(app, 'Info.plist'))

  test('plays in the background, allows plain http, and returns from single sign-on', () => {
    expect(info().UIBackgroundModes).toEqual(['audio'])
    expect({ ...info().NSAppTransportSecurity }).toEqual({ NSAllowsArbitraryLoads: true })
    expect(info().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('audiobookclient')
  })

  test('asks only for the local network, and to add a picture', () => {
    const asked = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'))
    expect(asked).toEqual(['NSLocalNetworkUsageDescription', 'NSPhotoLibraryAddUsageDescription'])
    expect(info().NSLocalNetworkUsageDescription).toContain('audiobook server')
  })

  test("has the download hook once, overriding Expo's in the app delegate, and keeps downloads out of backups", () => {
    const [appDelegate, rest] = read(app, 'AppDelegate.swift').split('\nclass ReactNativeDelegate')
    expect(
      appDelegate.match(/override func application\([^)]*handleEventsForBackgroundURLSession/g),
    ).toHaveLength(1)
    expect(rest).not.toContain('RNBackgroundDownloader')
    expect(appDelegate).toMatch(/keepDownloadsOutOfBackups\(\)\n +return super\.application/)
    expect(read(app, 'AudiobookClient-Bridging-Header.h')).toContain('RNBackgroundDownloader.h')
  })

  test('lets iOS sleep at once when it wakes the app for downloads with no scene', () => {
    expect(read(app, 'AppDelegate.swift')).toMatch(/connectedScenes.isEmpty else {\s+completionHandler\(\)/)
  })

  test('turns the HTTP cache off before anything can make a request', () => {
    expect(read(app, 'AppDelegate.swift')).toMatch(/diskCapacity: 0.*\n +let delegate = ReactNativeDelegate/)
  })

  test('the plugin refuses an app delegate that it does not know', () => {
    const { addDownloadSupport } = require('../../plugins/with-downloads')
    expect(() => addDownloadSupport('class AppDelegate {\n}\n')).toThrow('AppDelegate.swift')
  })
})

describe('Android', () => {
  const main = join(project, 'android/app/src/main')
  const manifestAt = async (folder: string) =>
    (await require('expo/config-plugins').XML.readXMLAsync({ path: join(folder, 'AndroidManifest.xml') }))
      .manifest

  test('plays in a foreground service', async () => {
    const [{ service }] = (await manifestAt(main)).application
    expect(service.map(({ $ }) => [$['android:name'], $['android:foregroundServiceType']])).toEqual([
      ['expo.modules.audio.service.AudioControlsService', 'mediaPlayback'],
    ])
  })

  test('allows plain http and installed authorities, and backs nothing up', async () => {
    expect((await manifestAt(main)).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:networkSecurityConfig': '@xml/network_security_config',
    })
    expect(read(main, 'res/xml/network_security_config.xml')).toMatch(
      /Permitted="true"[^]*"system"[^]*"user"/,
    )
    expect(read(main, 'res/xml/data_extraction_rules.xml')).toContain('<exclude domain="sharedpref"')
  })

  test("asks only for the permissions in use, its libraries' included", async () => {
    const libraries = Object.keys(require('../../package-lock.json').packages)
      .map((path) => join(root, path, 'android/src/main'))
      .filter((folder) => existsSync(join(folder, 'AndroidManifest.xml')))
    const manifests = await Promise.all([main, ...libraries].map(manifestAt))
    const entries = manifests.flatMap((manifest) => manifest?.['uses-permission'] ?? []).map(({ $ }) => $)
    const nameOf = (entry) => entry['android:name'].replace('android.permission.', '')
    const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map(nameOf)
    expect([...new Set(entries.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'WAKE_LOCK',
    ])
  })

  test('opens sockets without following redirects', () => {
    expect(read(main, 'java/app/audiobookclient/MainApplication.kt')).toMatch(
      /setCustomClientBuilder .*followRedirects\(false\).*\n +loadReactNative\(this\)/,
    )
  })

  test('has the store that the downloader needs, and keeps R8 from renaming what goes into it', () => {
    expect(read(project, 'android/app/proguard-rules.pro').match(/-keep class com\.eko\./g)).toHaveLength(1)
    expect(read(project, 'android/app/build.gradle')).toContain('com.tencent:mmkv-shared')
  })
})
