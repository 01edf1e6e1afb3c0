import { createAudioPlaylist, setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'
import { createEmitter } from '@/core/async/emitter'
import type { Audio, AudioEvent, Clock } from '@/core/ports'
import { withItemTime } from '../../transcode/with-item-time'
import { fetchDirectly } from '../network'
import { canDecode } from './can-decode'
import { createLockScreen } from './lock-screen'
import { NativePlayer } from './native-player'
import { PlaylistDriver } from './playlist-driver'

/** iOS counts this in the audio's time, so at half speed it is still twice a second. */
const TICK_MS = 250
const WAITING_TICK_MS = 500

export async function createAudio(clock: Clock): Promise<Audio> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // With plain 'doNotMix', Android restarts the last music app at every pause.
    interruptionMode: 'doNotMixPersistent',
  })
  // One playlist serves every book: Android would not start a second one's service on a locked phone.
  const playlist = createAudioPlaylist({ updateInterval: Platform.OS === 'ios' ? TICK_MS : WAITING_TICK_MS })
  const events = createEmitter<AudioEvent>()
  const lockScreen = createLockScreen(playlist)
  const player = new NativePlayer(playlist, clock)
  let cancelTick = () => {}

  const driver = new PlaylistDriver(player, (event) => {
    // iOS is silent while it waits for data, but unlike Android it leaves timers running.
    cancelTick()
    if (Platform.OS === 'ios' && player.intent === 'play') {
      cancelTick = clock.setTimer(WAITING_TICK_MS, () => driver.refresh())
    }
    events.emit(event)
  })
  playlist.addListener('playlistStatusUpdate', (status) => driver.receive(status))

  const engine: Audio = {
    canDecode,
    load: (...args) => driver.load(...args),
    seek: (cue, to) => driver.seek(cue, to),
    play: () => driver.play(),
    pause: () => driver.pause(),
    setRate: (rate) => player.setRate(rate),
    setVolume(volume) {
      playlist.volume = volume
    },
    setEffects: player.onIos ? undefined : (effects) => player.setEffects(effects),
    setNowPlaying: lockScreen.show,
    unload() {
      driver.unload()
      lockScreen.clear()
    },
    listen: events.listen,
  }
  return withItemTime(engine, fetchDirectly)
}
