import type { Ports } from '@/core/ports'
import { createAudio } from './desktop/audio/create-audio'
import { createCache } from './desktop/cache'
import { createDevice } from './desktop/device'
import { createFiles } from './desktop/files'
import { createNetwork } from './desktop/network'
import { createSignInBrowser } from './desktop/sign-in-browser'
import { createSecrets, createStorage } from './desktop/storage'
import { claimApp, watchWindowLife } from './desktop/window-life'
import { systemClock } from './system-clock'

export async function createPorts(): Promise<Ports> {
  const link = await claimApp()
  const audio = createAudio(link)
  const device = createDevice(link)
  watchWindowLife(link, () => {
    audio.pause()
    device.leaveForeground()
  })

  return {
    clock: systemClock,
    device,
    audio,
    storage: createStorage(link),
    cache: createCache(link),
    secrets: createSecrets(link),
    network: createNetwork(link),
    signInBrowser: createSignInBrowser(link),
    files: createFiles(link),
    startDemo: () => link.call('startDemo', null),
  }
}
