import { Platform } from 'react-native'
import { reachServer, whileAlive } from '../handset'

const WORDS = {
  ENOTFOUND: {
    ios: 'A server with the specified hostname could not be found.',
    android: 'java.net.UnknownHostException: Unable to resolve host: No address associated with hostname',
  },
  ECONNREFUSED: {
    ios: 'Could not connect to the server.',
    android: 'java.net.ConnectException: Failed to connect',
  },
  ENETUNREACH: {
    ios: 'The Internet connection appears to be offline.',
    android: 'java.net.UnknownHostException: Unable to resolve host: No address associated with hostname',
  },
  ECONNRESET: {
    ios: 'The network connection was lost.',
    android: 'java.net.SocketException: Connection reset',
  },
}

export async function fetch(uri: string, init: RequestInit = {}): Promise<Response> {
  if (init.credentials !== 'omit') throw new Error('The phone would keep and send cookies')
  const response = await whileAlive(reachServer(uri, init)).catch((error) => {
    throw new Error(`fetch failed: ${WORDS[error?.cause?.code]?.[Platform.OS] ?? error?.message}`)
  })
  const location = response.headers.get('location')
  if (location && init.redirect !== 'manual') return fetch(new URL(location, uri).href, init)
  // React Native's Headers has no such method.
  response.headers.getSetCookie = undefined
  return response
}
