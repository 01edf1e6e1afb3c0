import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import type { ArtworkProps } from './source'
import { useSafeSource } from './use-safe-source'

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
