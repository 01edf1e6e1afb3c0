const {
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPodfile,
  withSettingsGradle,
} = require('expo/config-plugins')

/** Autolinking does not look this deep by itself. The path starts at `android/` or `ios/`. */
const OPTIONAL_MODULES = '../modules/optional'

const START_JAVASCRIPT = `    reactNativeFactory = factory

    // A car or Siri may start the app with no window. One that opens later joins the same host.
    CarLink.shared.startJavaScript = {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        // In a release build the default is nil, and Swift would stop on it.
        devMenuConfiguration: RCTDevMenuConfiguration.default() ?? RCTDevMenuConfiguration()
      )
    }
`

const HANDLE_SIRI = `  var window: UIWindow?

  @objc(application:handlerForIntent:)
  func application(_ application: UIApplication, handlerFor intent: INIntent) -> Any? {
    intent is INPlayMediaIntent ? SiriHandler() : nil
  }
`

function replaceOnce(text, [before, after]) {
  if (text.includes(after)) return text
  if (!text.includes(before)) throw new Error(`with-car: Expo's template no longer has "${before.trim()}"`)
  return text.replace(before, after)
}

const addCarSupport = (swift) =>
  [
    ['internal import Expo\n', 'internal import CarScreen\ninternal import Expo\nimport Intents\n'],
    ['    reactNativeFactory = factory\n', START_JAVASCRIPT],
    ['  var window: UIWindow?\n', HANDLE_SIRI],
  ].reduce(replaceOnce, swift)

const linkPod = (podfile) =>
  replaceOnce(podfile, [
    'use_expo_modules!\n',
    `use_expo_modules!(searchPaths: [File.expand_path('${OPTIONAL_MODULES}', __dir__)])\n`,
  ])

const linkGradleProject = (settings) =>
  replaceOnce(settings, [
    'expoAutolinking.useExpoModules()',
    `expoAutolinking.searchPaths = [new File(rootDir, '${OPTIONAL_MODULES}').canonicalPath]\nexpoAutolinking.useExpoModules()`,
  ])

const editing = (edit) => (mod) => {
  mod.modResults.contents = edit(mod.modResults.contents)
  return mod
}

const adding = (keysFor) => (mod) => {
  Object.assign(mod.modResults, keysFor(mod.modResults))
  return mod
}

function infoKeys({ UIApplicationSceneManifest: manifest }) {
  const { UIWindowSceneSessionRoleApplication } = manifest.UISceneConfigurations
  return {
    UIApplicationSceneManifest: {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication,
        CPTemplateApplicationSceneSessionRoleApplication: [
          {
            UISceneClassName: 'CPTemplateApplicationScene',
            UISceneConfigurationName: 'Car',
            UISceneDelegateClassName: 'CarSceneDelegate',
          },
        ],
      },
    },
    // An iPad has no CarPlay, and would offer a second window of the app.
    'UIApplicationSceneManifest~ipad': {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: { UIWindowSceneSessionRoleApplication },
    },
    INIntentsSupported: ['INPlayMediaIntent'],
    INSupportedMediaCategories: ['INMediaCategoryAudiobooks', 'INMediaCategoryPodcasts'],
    NSSiriUsageDescription: 'Plays the book or podcast that you ask Siri for.',
  }
}

const entitlements = () => ({ 'com.apple.developer.carplay-audio': true, 'com.apple.developer.siri': true })

module.exports = (config) => {
  config.locales.de.ios.NSSiriUsageDescription = 'Spielt das Buch oder den Podcast, um den du Siri bittest.'
  return [
    [withSettingsGradle, editing(linkGradleProject)],
    [withPodfile, editing(linkPod)],
    [withAppDelegate, editing(addCarSupport)],
    [withInfoPlist, adding(infoKeys)],
    [withEntitlementsPlist, adding(entitlements)],
  ].reduce((result, [withFile, change]) => withFile(result, change), config)
}
module.exports.addCarSupport = addCarSupport
