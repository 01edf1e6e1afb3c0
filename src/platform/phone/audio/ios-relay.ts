import { requireNativeModule } from 'expo'
import type { MediaSource } from '@/core/ports'
import { hasLastingSecret } from '../lasting-secret'

/** modules/audio-relay. Opening one closes the one before. */
interface AudioRelay {
  open(origin: string, headers: MediaSource['headers']): string
}

/** Sources for the player of iOS. Those of one load share their server and headers. */
export function throughRelay(sources: MediaSource[]): MediaSource[] {
  const [first] = sources
  if (!first || !hasLastingSecret(first)) return sources
  const { origin } = new URL(first.uri)
  const address = requireNativeModule<AudioRelay>('AudioRelay').open(origin, first.headers)
  return sources.map(({ uri }) => ({ uri: uri.replace(/^\w+:\/\/[^/]+/, address) }))
}
