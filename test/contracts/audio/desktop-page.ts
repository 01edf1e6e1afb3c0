import { createAudio } from '../../../src/platform/desktop/audio/create-audio'
import { createNetwork } from '../../../src/platform/desktop/network'
import { claimApp } from '../../../src/platform/desktop/window-life'

/** The page that stands in for the app: the desktop adapter, and nothing above it. */
window.adapter = claimApp().then((link) => {
  const audio = createAudio(link)
  const events = []
  audio.listen((event) => events.push(event))
  return { audio, events, network: createNetwork(link) }
})
