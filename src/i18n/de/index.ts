import bedtime from './bedtime'
import car from './car'
import common from './common'
import devices from './devices'
import downloads from './downloads'
import item from './item'
import library from './library'
import player from './player'
import playlists from './playlists'
import podcasts from './podcasts'
import restore from './restore'
import servers from './servers'
import settings from './settings'
import shell from './shell'
import sound from './sound'
import stats from './stats'
import sync from './sync'

// The German text is model-made.
export const de = {
  bedtime,
  car,
  common,
  devices,
  downloads,
  item,
  library,
  player,
  playlists,
  podcasts,
  restore,
  servers,
  settings,
  shell,
  sound,
  stats,
  sync,
}
