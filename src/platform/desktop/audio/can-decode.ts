import { needsHlsLibrary } from './hls'

/** ffprobe's names, which the server reports, as browsers spell them. */
const CODECS: Record<string, string> = { aac: 'mp4a.40.2', eac3: 'ec-3', ac3: 'ac-3' }
const SINGLE_CODEC_TYPES = ['audio/mpeg', 'audio/flac', 'audio/aac', 'audio/wav']

export function canDecode(mimeType: string, codec: string | null): boolean {
  if (needsHlsLibrary(mimeType)) return true
  const isNamed = codec && !SINGLE_CODEC_TYPES.includes(mimeType)
  const type = isNamed ? `${mimeType}; codecs="${CODECS[codec] ?? codec}"` : mimeType
  return document.createElement('audio').canPlayType(type) !== ''
}
