import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import type { ArtworkProps } from './source'

export function Artwork({ source, blurred, onLoad, onError }: ArtworkProps) {
  return (
    <Image
      source={source}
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
