import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network'
import { atom } from 'nanostores'
import { AppState, Platform } from 'react-native'
import type { ConnectionType, Device } from '@/core/ports'
import { watchMotion } from './motion'

// Whether the internet can be reached says nothing about a server at home, so only the kind of link counts.
// Our patch adds `isMetered`, which the downloader goes by too: a hotspot is Wi-Fi, and a VPN hides its link.
function connectionOf({ type, isMetered }: NetworkState & { isMetered?: boolean }): ConnectionType {
  if (type === NetworkStateType.NONE) return 'none'
  return isMetered === false ? 'unmetered' : 'cellular'
}

function model(): string {
  if (Platform.OS === 'android') return Platform.constants.Model
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone'
}

export async function createDevice(): Promise<Device> {
  const readOwnAddress = () => getIpAddressAsync().catch(() => '')
  const [firstState, ownAddress] = await Promise.all([getNetworkStateAsync(), readOwnAddress()])
  const connection = atom(connectionOf(firstState))
  const networkId = atom(ownAddress)
  const noteNetwork = () => void readOwnAddress().then(networkId.set)
  addNetworkStateListener((state) => {
    connection.set(connectionOf(state))
    noteNetwork()
  })

  const inForeground = atom(AppState.currentState !== 'background')
  AppState.addEventListener('change', (state) => {
    inForeground.set(state !== 'background')
    noteNetwork()
  })

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    model: model(),
    connection,
    networkId,
    inForeground,
    watchMotion,
    newId: randomUUID,
  }
}
