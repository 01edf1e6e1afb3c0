import { Platform } from 'react-native'
import { handset, isMetered } from '../handset'
import { isPatched } from './patches'

export const NetworkStateType = { NONE: 'NONE', CELLULAR: 'CELLULAR', WIFI: 'WIFI', UNKNOWN: 'UNKNOWN' }

function stateOf(link) {
  if (link === 'none') return { type: 'NONE', isConnected: false }
  // Android names what is under a VPN, and iOS does not.
  const type = handset.hasVpn && Platform.OS === 'ios' ? 'UNKNOWN' : link === 'cellular' ? 'CELLULAR' : 'WIFI'
  const tellsCost = isPatched(Platform.OS === 'ios' ? 'isExpensive' : 'isActiveNetworkMetered')
  return { type, isConnected: true, ...(tellsCost && { isMetered: isMetered(link) }) }
}

export const getNetworkStateAsync = async () => stateOf(handset.link)

export const getIpAddressAsync = async () => (handset.link === 'wifi' ? '192.168.1.23' : '0.0.0.0')

export const addNetworkStateListener = (listener) => ({
  remove: handset.process.linkChanges.listen((link) => listener(stateOf(link))),
})
