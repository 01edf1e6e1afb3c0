import { atom } from 'nanostores'
import { Platform } from 'react-native'
import type { CarCommand, CarScreen } from '@/core/ports'
import { createAndroidAuto } from './android-auto'
import { findCarModule } from './native-module'

type CarEvent = CarCommand | { name: 'car-connected' } | { name: 'car-disconnected' }

/** Undefined in a build without the module. A car may have started the app, so its events are taken at once. */
export function createCarScreen(): CarScreen | undefined {
  const native = findCarModule()
  if (!native) return undefined
  const isConnected = atom(false)
  const onAndroid = Platform.OS === 'android'
  const showPlayback = onAndroid ? createAndroidAuto(native, isConnected) : () => {}
  const early: CarCommand[] = []
  let deliver: (command: CarCommand) => void = (command) => void early.push(command)

  const takeEvents = async () => {
    for (const json of await native.takeEvents()) {
      const event = JSON.parse(json) as CarEvent
      if (event.name === 'car-connected') isConnected.set(true)
      else if (event.name === 'car-disconnected') isConnected.set(false)
      else deliver(event)
    }
  }
  native.addListener('eventsWaiting', () => void takeEvents())
  void takeEvents()

  return {
    isConnected,
    listen(listener) {
      deliver = listener
      for (const command of early.splice(0)) listener(command)
    },
    showTabs: (tabs) => void native.showTabs(JSON.stringify(tabs)),
    showPlayback,
    answer(problem) {
      if (!onAndroid) void native.answer(problem?.text ?? null, problem?.dismissLabel ?? null)
    },
  }
}
