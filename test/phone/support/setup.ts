import { ReadableStream } from 'node:stream/web'
import { AppRegistry, AppState, Dimensions, NativeModules, Platform } from 'react-native'
import { audioRelayModule } from './doubles/audio-relay'
import { downloaderModule } from './doubles/downloader'
import { loadSqlite } from './doubles/sqlite'
import { WebSocketDouble } from './doubles/web-socket'
import './gesture-libraries'
import { handset, newHandset } from './handset'
import { killProcess } from './system'
import { installTime } from './time'

jest.mock('expo-file-system/legacy', () => jest.requireActual('./doubles/file-system-legacy'))
NativeModules.RNBackgroundDownloader = downloaderModule
if (Platform.OS === 'ios') globalThis.expo.modules.AudioRelay = audioRelayModule
AppRegistry.registerHeadlessTask = (name, provider) => void handset.process.headlessTasks.set(name, provider)
Object.assign(globalThis, { WebSocket: WebSocketDouble, ReadableStream, self: globalThis })
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true })

Object.defineProperty(AppState, 'currentState', { get: () => (handset.locked ? 'background' : 'active') })
AppState.addEventListener = (type, listener) => ({
  remove: type === 'change' ? handset.process.appStates.listen(listener) : () => {},
})

beforeAll(loadSqlite)

beforeEach(() => {
  Object.assign(handset, newHandset())
  installTime()
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } })
})

afterEach(() => {
  killProcess()
  for (const transfer of handset.transfers.values()) transfer.halt()
})
