import { Platform } from 'react-native'
import { handset } from '../handset'
import { thawTimers, freezeTimers } from '../time'
import { isPatched } from './patches'

const PLAYS = ['play', 'play-id', 'play-spoken']

/** modules/optional/car-screen, and the car at its other end. Each start of the app needs a new one. */
export function installCar() {
  const onAndroid = Platform.OS === 'android'
  const events: string[] = []
  let announce = () => {}
  const car = { isConnected: false, tabs: null, item: null, state: null, answers: [], tabsSent: 0, tasks: 0 }

  /** As a native call is: later, in order, and with nothing to show on while no car is connected. */
  const shows = (show) => async (json: string) => {
    await Promise.resolve()
    if (car.isConnected) show(JSON.parse(json))
  }

  const android = {
    showItem: shows((item) => (car.item = item)),
    showState: shows((state) => (car.state = state)),
    async startTask() {
      car.tasks++
      thawTimers()
      void handset.process.headlessTasks
        .get('CarScreen')()()
        .then(() => --car.tasks === 0 && handset.locked && freezeTimers())
    },
  }

  const ios = {
    answer: async (problem, label) => void car.answers.push(label && problem),
    // The fake clock's own timers are never frozen.
    wait: (delayMs: number) => new Promise((resolve) => setTimeout.clock.setTimeout(resolve, delayMs)),
  }

  globalThis.expo.modules.CarScreen = {
    addListener: (name, listener) => name === 'eventsWaiting' && (announce = listener),
    takeEvents: async () => events.splice(0),
    showTabs: shows((tabs) => Object.assign(car, { tabs, tabsSent: car.tabsSent + 1 })),
    ...(onAndroid ? android : ios),
  }

  function send(name: string, fields = {}) {
    if (onAndroid && PLAYS.includes(name) && isPatched('AWAIT_PLAY')) handset.process.isAwaitingApp = true
    events.push(JSON.stringify({ name, ...fields }))
    announce()
  }

  return Object.assign(car, {
    send,
    connect() {
      car.isConnected = true
      send('car-connected')
    },
    disconnect() {
      Object.assign(car, { isConnected: false, tabs: null, item: null, state: null })
      send('car-disconnected')
    },
  })
}

export const removeCar = () => delete globalThis.expo.modules.CarScreen
