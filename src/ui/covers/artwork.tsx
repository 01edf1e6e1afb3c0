import { Image } from 'expo-image'
import { Platform, StyleSheet } from 'react-native'
import type { ArtworkProps } from './source'
import { useSafeSource } from './use-safe-source'

// Android's cache has a limit of its own. On iOS there is none unless it is set.
if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: 250e6, maxMemoryCost: 100e6 })

export function Artwork({ source, blurred, onLoad, onError }: ArtworkProps) {
  const safeSource = useSafeSource(source, onError)
  return (
    <Image
      source={safeSource}
      recyclingKey={source.cacheKey ?? source.uri}
      cachePolicy="memory-disk"
      contentFit="cover"
      blurRadius={blurred ? 80 : undefined}
      accessible={false}
      onLoad={(event) => onLoad?.(event.source.width, event.source.height)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  )
}
