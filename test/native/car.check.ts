import { createRequire } from 'node:module'
import { join, resolve } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { generateProjects, read, root, run, temporaryFolder } from './expo'

const require = createRequire(import.meta.url)
const project = temporaryFolder()
const app = join(project, 'ios/AudiobookClient')
const plist = (name: string) =>
  JSON.parse(JSON.stringify(require('@expo/plist').default.parse(read(app, name))))
const module = join(root, 'modules/optional/car-screen')

beforeAll(() => generateProjects(project, { CAR: '1' }))

test.each([
  [
    'android',
    'android/settings.gradle',
    /searchPaths = \[new File\(rootDir, '(.+)'\).*\n.*useExpoModules\(\)/g,
  ],
  ['apple', 'ios/Podfile', /use_expo_modules!\(searchPaths: \[File.expand_path\('(.+)', __dir__/g],
])('on %s, the path in %s links the module beside the others', async (platform, file, pattern) => {
  const paths = [...read(project, file).matchAll(pattern)].map(([, path]) => resolve(root, file, '..', path))
  expect(paths).toHaveLength(1)
  const args = ['resolve', '--platform', platform, '--json', ...paths]
  const { modules } = JSON.parse(await run('node_modules/expo/bin/autolinking', args))
  expect(modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(['expo-audio', platform === 'apple' ? 'audio-relay' : 'play-button']),
  )
  expect(JSON.stringify(modules.find(({ packageName }) => packageName === 'car-screen'))).toContain(
    'CarScreenModule',
  )
})

describe('iOS', () => {
  test("has the car's scene beside the phone's, and one window on an iPad", () => {
    const { UIApplicationSceneManifest: phone, 'UIApplicationSceneManifest~ipad': ipad } = plist('Info.plist')
    const delegatesIn = ({ UISceneConfigurations }) =>
      Object.values(UISceneConfigurations).map(([scene]) => scene.UISceneDelegateClassName)
    expect(delegatesIn(phone)).toEqual(['$(PRODUCT_MODULE_NAME).SceneDelegate', 'CarSceneDelegate'])
    expect(read(module, 'ios/CarSceneDelegate.swift')).toContain('@objc(CarSceneDelegate)')
    expect(delegatesIn(ipad)).toEqual(['$(PRODUCT_MODULE_NAME).SceneDelegate'])
    expect([phone, ipad].map((one) => one.UIApplicationSupportsMultipleScenes)).toEqual([true, false])
  })

  test('has the entitlements, and gives its reason for Siri in German too', () => {
    expect(plist('AudiobookClient.entitlements')).toEqual({
      'com.apple.developer.carplay-audio': true,
      'com.apple.developer.siri': true,
    })
    expect(read(app, 'Supporting/de.lproj/InfoPlist.strings')).toContain('NSSiriUsageDescription')
  })

  test('starts JavaScript and answers Siri from the app delegate, once each', () => {
    const [appDelegate] = read(app, 'AppDelegate.swift').split('\nclass ReactNativeDelegate')
    expect(appDelegate.match(/import CarScreen|SiriHandler\(\)|initializeReactHost/g)).toHaveLength(3)
    // React Native's default is nil in a release build.
    expect(appDelegate).toContain('RCTDevMenuConfiguration.default() ?? RCTDevMenuConfiguration()')
    expect(() => require('../../plugins/with-car').addCarSupport('class AppDelegate {}')).toThrow('with-car')
  })
})

test("Android's service leaves media buttons to expo-audio's, which knows the action that it is sent", () => {
  const manifest = read(module, 'android/src/main/AndroidManifest.xml')
  expect(manifest).toContain('android.media.browse.MediaBrowserService')
  expect(manifest).not.toMatch(/androidx\.media3|MEDIA_BUTTON/)
  const player = read(module, 'android/src/main/java/app/audiobookclient/carscreen/CarPlayer.kt')
  const service =
    'node_modules/expo-audio/android/src/main/java/expo/modules/audio/service/AudioControlsService.kt'
  expect(read(root, service)).toContain(player.match(/Intent\((".+")\)/)[1])
})
