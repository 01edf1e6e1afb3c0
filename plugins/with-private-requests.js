const { withAppDelegate, withMainApplication } = require('expo/config-plugins')

const addLine = (line, before) => (mod) => {
  const { contents, path } = mod.modResults
  if (!contents.includes(before)) throw new Error(`with-private-requests: ${path} no longer has "${before}"`)
  if (!contents.includes(line)) mod.modResults.contents = contents.replace(before, `${line}\n    ${before}`)
  return mod
}

/** The HTTP cache of iOS keeps each request's headers in an ordinary file. */
const noHttpCache = addLine(
  'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
  'let delegate = ReactNativeDelegate()',
)

/** Android's WebSocket would take custom headers along to wherever it is redirected. */
const noSocketRedirects = addLine(
  'com.facebook.react.modules.websocket.WebSocketModule.setCustomClientBuilder { it.followRedirects(false) }',
  'loadReactNative(this)',
)

module.exports = (config) => withMainApplication(withAppDelegate(config, noHttpCache), noSocketRedirects)
