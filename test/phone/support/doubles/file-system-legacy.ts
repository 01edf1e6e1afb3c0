import { Platform } from 'react-native'
import { handset } from '../handset'

export const getFreeDiskStorageAsync = async () =>
  handset.freeBytes + (Platform.OS === 'ios' ? handset.purgeableBytes : 0)
