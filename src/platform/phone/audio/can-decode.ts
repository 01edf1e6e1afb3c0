import { Platform } from 'react-native'

interface Formats {
  containers: string[]
  codecs: string[]
}

const everywhere: Formats = {
  containers: ['mpeg', 'mp3', 'mp4', 'm4a', 'm4b', 'aac', 'flac', 'wav'],
  codecs: ['mp3', 'aac', 'flac', 'pcm_s16le', 'pcm_s24le', 'pcm_u8'],
}

// Only what every supported system version decodes. The rest goes through the server's transcode.
const ios: Formats = {
  containers: ['aiff', 'caf'],
  codecs: ['alac', 'ac3', 'eac3', 'pcm_s16be', 'pcm_s24be'],
}
const android: Formats = { containers: ['ogg', 'opus', 'webm', 'matroska'], codecs: ['opus', 'vorbis'] }

export function canDecode(mimeType: string, codec: string | null): boolean {
  const type = mimeType.toLowerCase()
  if (type.includes('mpegurl')) return true
  const container = /\/(?:x-)?([\w.-]+)/.exec(type)?.[1] ?? ''
  const formats = [everywhere, Platform.OS === 'ios' ? ios : android]
  return (
    formats.some(({ containers }) => containers.includes(container)) &&
    (!codec || formats.some(({ codecs }) => codecs.includes(codec.toLowerCase())))
  )
}
