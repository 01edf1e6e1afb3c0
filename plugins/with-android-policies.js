const { cp } = require('node:fs/promises')
const path = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

module.exports = (config) => {
  const withFiles = withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot)
      await cp(path.join(__dirname, 'android-xml'), path.join(resources, 'xml'), { recursive: true })
      return mod
    },
  ])
  return withAndroidManifest(withFiles, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:networkSecurityConfig': '@xml/network_security_config',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
    return mod
  })
}
