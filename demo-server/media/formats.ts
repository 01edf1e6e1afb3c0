import type { Codec } from '../library/specs'

export const FORMATS: Record<Codec, { ext: string; mimeType: string; format: string; codec: string }> = {
  mp3: { ext: '.mp3', mimeType: 'audio/mpeg', format: 'MP2/3 (MPEG audio layer 2/3)', codec: 'mp3' },
  aac: { ext: '.m4b', mimeType: 'audio/mp4', format: 'QuickTime / MOV', codec: 'aac' },
  alac: { ext: '.m4a', mimeType: 'audio/mp4', format: 'QuickTime / MOV', codec: 'alac' },
  wma: {
    ext: '.wma',
    mimeType: 'audio/x-ms-wma',
    format: 'ASF (Advanced / Active Streaming Format)',
    codec: 'wmav2',
  },
}
