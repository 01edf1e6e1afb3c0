export interface CoverSource {
  uri: string
  headers?: Record<string, string>
  cacheKey?: string
}

export interface ArtworkProps {
  source: CoverSource
  blurred?: boolean
  onLoad?: (width: number, height: number) => void
  onError?: () => void
}
