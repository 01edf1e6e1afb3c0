import type { MediaSource } from '@/core/ports'

function isAccessToken(header: string): boolean {
  try {
    const payload = /^Bearer [\w-]+\.([\w-]+)\./.exec(header)?.[1] ?? ''
    const padded = payload.padEnd(Math.ceil(payload.length / 4) * 4, '=')
    return JSON.parse(atob(padded.replaceAll('-', '+').replaceAll('_', '/'))).type === 'access'
  } catch {
    return false
  }
}

function isHarmless([name, value]: [string, string]): boolean {
  // A proxy may ask for a user agent of the listener's own, as its password.
  if (name.toLowerCase() === 'user-agent') return value.startsWith('AudiobookClient/')
  return name.toLowerCase() === 'authorization' && isAccessToken(value)
}

/**
 * An API key, a custom header or an old server's token: anything but an access token, which soon expires. The player
 * and the background session of iOS must not have these, since they follow redirects, and the session stores them.
 */
export const hasLastingSecret = ({ headers = {} }: MediaSource) => !Object.entries(headers).every(isHarmless)
