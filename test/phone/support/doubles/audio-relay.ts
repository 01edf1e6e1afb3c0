import { handset, reachFollowing, reachServer } from '../handset'

const LOOPBACK = 'http://127.0.0.1:49152/'
let openings = 0

/** modules/audio-relay. */
export const audioRelayModule = {
  open(origin: string, headers) {
    handset.process.relay = { address: `${LOOPBACK}${++openings}`, origin, headers }
    return handset.process.relay.address
  },
}

/** As AVPlayer fetches, from the relay or from anywhere else. */
export async function reachAsIosPlayer(uri: string, init): Promise<Response> {
  if (!uri.startsWith(LOOPBACK)) return reachFollowing(uri, init)
  const { address, origin, headers } = handset.process.relay ?? {}
  if (!uri.startsWith(`${address}/`)) throw new Error('Could not connect to the server.')
  const { range } = init.headers ?? {}
  return reachServer(uri.replace(address, origin), { headers: { ...headers, ...(range && { range }) } })
}
