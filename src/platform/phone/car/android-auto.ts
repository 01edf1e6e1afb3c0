import type { ReadableAtom } from 'nanostores'
import { AppRegistry } from 'react-native'
import type { CarPlayback } from '@/core/ports'
import { saveArtwork } from '../audio/artwork'
import type { CarModule } from './native-module'

/** With no screen showing, Android runs timers only during a task. This one lasts while the car is connected. */
function keepTimersRunning(native: CarModule, isConnected: ReadableAtom<boolean>) {
  let disconnected = Promise.resolve()
  let endTask = () => {}
  AppRegistry.registerHeadlessTask('CarScreen', () => () => disconnected)
  isConnected.listen((connected) => {
    if (!connected) return endTask()
    disconnected = new Promise((resolve) => (endTask = resolve))
    void native.startTask()
  })
}

/** Android Auto's player shows the module's own media session, where CarPlay's shows what the lock screen does. */
export function createAndroidAuto(native: CarModule, isConnected: ReadableAtom<boolean>) {
  let shown: CarPlayback['item'] | undefined
  let artworkUri: string | undefined

  function sendItem() {
    const { title = '', detail = '', lengthSec = 0 } = shown ?? {}
    void native.showItem(JSON.stringify({ title, detail, lengthSec, artworkUri }))
  }

  async function showItem(item: CarPlayback['item']) {
    const artwork = item?.artwork
    if (artwork?.uri !== shown?.artwork?.uri) artworkUri = undefined
    shown = item
    sendItem()
    if (!artwork || artworkUri) return
    const stillWanted = () => shown?.artwork?.uri === artwork.uri
    const saved = await saveArtwork(artwork, 'car', stillWanted).catch(() => undefined)
    if (!saved || !stillWanted()) return
    artworkUri = saved
    sendItem()
  }

  keepTimersRunning(native, isConnected)
  isConnected.listen(() => (shown = undefined))

  return ({ item, ...state }: CarPlayback) => {
    if (JSON.stringify(item) !== JSON.stringify(shown)) void showItem(item)
    void native.showState(JSON.stringify(state))
  }
}
