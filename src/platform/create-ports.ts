import type { Ports } from '@/core/ports'
import { createAudio } from './phone/audio/create-audio'
import { registerPlayButton } from './phone/audio/play-button'
import { createCache } from './phone/cache'
import { withCarPlayTimers } from './phone/car/carplay-clock'
import { createCarScreen } from './phone/car/create-car-screen'
import { createDevice } from './phone/device'
import { createFiles } from './phone/files/create-files'
import { createNetwork } from './phone/network'
import { secrets } from './phone/secrets'
import { signInBrowser } from './phone/sign-in-browser'
import { createStorage } from './phone/storage'
import { systemClock } from './system-clock'

export async function createPorts(): Promise<Ports> {
  const clock = withCarPlayTimers(systemClock)
  const withPlayButton = registerPlayButton(clock)
  const car = createCarScreen()
  const network = createNetwork()
  const cache = createCache()
  const [device, audio] = await Promise.all([createDevice(), createAudio(clock)])
  return {
    clock,
    device,
    storage: createStorage(clock, cache.clear),
    cache,
    secrets,
    network,
    signInBrowser,
    audio: withPlayButton(audio),
    files: createFiles(network, clock),
    car,
    startDemo: null,
  }
}
