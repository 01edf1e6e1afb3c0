import { handset } from '../handset'

export const NetworkStateType = { NONE: 'NONE', CELLULAR: 'CELLULAR', WIFI: 'WIFI' }

const stateOf = (link) => ({ type: link.toUpperCase(), isConnected: link !== 'none' })

export const getNetworkStateAsync = async () => stateOf(handset.link)

export const getIpAddressAsync = async () => (handset.link === 'wifi' ? '192.168.1.23' : '0.0.0.0')

export const addNetworkStateListener = (listener) => ({
  remove: handset.process.linkChanges.listen((link) => listener(stateOf(link))),
})
