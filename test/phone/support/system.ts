import { cleanup } from '@kesha-antonov/react-native-background-downloader'
import { Platform } from 'react-native'
import { handset, newProcess, type Link } from './handset'
import { dropTimers, freezeTimers, thawTimers } from './time'

export function setLink(link: Link) {
  handset.link = link
  if (link === 'none') {
    handset.server.control.resetConnections()
    for (const socket of handset.process.sockets) socket.drop()
  }
  handset.process.linkChanges.emit(link)
}

/** Android stops JavaScript's timers in the background. iOS leaves them running while there is sound. */
export function lock() {
  handset.locked = true
  if (Platform.OS === 'android') freezeTimers()
  handset.process.appStates.emit('background')
}

export function unlock() {
  handset.locked = false
  handset.process.appStates.emit('active')
  thawTimers()
}

/** With no warning to the app. iOS goes on with its transfers; Android's are found paused. */
export function killProcess() {
  handset.process.alive = false
  for (const socket of handset.process.sockets) socket.forget()
  handset.process = newProcess()
  dropTimers()
  cleanup()
  if (Platform.OS === 'android') for (const transfer of handset.transfers.values()) transfer.pause()
}

export const playlist = () => handset.process.playlists[0]
