import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network'
import { atom } from 'nanostores'
import { AppState, Platform } from 'react-native'
import type { ConnectionType, Device } from '@/core/ports'

// Whether the internet can be reached says nothing about a server at home, so only the kind of link counts.
function connectionOf({ type }: NetworkState): ConnectionType {
  if (type === NetworkStateType.NONE) return 'none'
  return type === NetworkStateType.CELLULAR ? 'cellular' : 'unmetered'
}

function model(): string {
  if (Platform.OS === 'android') return Platform.constants.Model
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone'
}

export async function createDevice(): Promise<Device> {
  const connection = atom(connectionOf(await getNetworkStateAsync()))
  addNetworkStateListener((state) => connection.set(connectionOf(state)))

  const inForeground = atom(AppState.currentState !== 'background')
  AppState.addEventListener('change', (state) => inForeground.set(state !== 'background'))

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    model: model(),
    connection,
    inForeground,
    newId: randomUUID,
  }
}
