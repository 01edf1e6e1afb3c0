import { ACCOUNTS } from '../../demo-server/options'
import { createStandIn } from '../../demo-server/stand-in'
import { createTime } from './clock'
import { createDevice, type DeviceOptions } from './device'
import { createFakeSockets } from './sockets'

export const ADDRESS = 'https://books.test'

/** Stand-in servers and devices on one manual clock, with no sockets. `options` are the first server's. */
export function createWorld(options = {}, time = createTime()) {
  const servers = new Map()

  function addServer(address: string, serverOptions = {}) {
    const server = createStandIn({ now: time.nowMs, rateLimit: false, ...serverOptions })
    servers.set(new URL(address).host, server)
    return server
  }

  async function reachServers(request: Request) {
    const server = servers.get(new URL(request.url).host)
    if (!server) throw new TypeError('fetch failed: ENOTFOUND')
    return server.fetch(request)
  }

  /** Advances time in small steps until the promise settles. */
  async function until<Value>(promise: Promise<Value>, limitMs = 60_000) {
    let done = false
    promise.finally(() => (done = true)).catch(() => {})
    await time.advance(0)
    for (let waitedMs = 0; !done; waitedMs += 10) {
      if (waitedMs > limitMs) throw new Error(`Still waiting after ${limitMs} ms`)
      await time.advance(10)
    }
    return promise
  }

  async function signIn(device, account = ACCOUNTS.listener, address = ADDRESS) {
    const result = await until<{ outcome: string; accountId: string }>(
      device.core.accounts.signIn({ address, ...account, allowHttp: true }),
    )
    if (result.outcome !== 'signed-in') throw new Error(`Sign-in failed: ${JSON.stringify(result)}`)
    await time.advance(100)
    return result.accountId
  }

  const server = addServer(ADDRESS, options)
  const sockets = createFakeSockets((url) => servers.get(new URL(url).host))
  const freshDevice = (deviceOptions?: DeviceOptions) =>
    createDevice(time, reachServers, deviceOptions, sockets.over)

  return {
    time,
    server,
    control: server.control,
    sockets,
    addServer,
    /** Makes the first server answer at another address too, until the result is called. */
    addAddress(address: string) {
      servers.set(new URL(address).host, server)
      return () => void servers.delete(new URL(address).host)
    },
    until,
    signIn,
    freshDevice,
    wait: (seconds: number) => time.advance(seconds * 1000),
    /** A device that has signed in to the first server. */
    async device(deviceOptions: DeviceOptions & { account?: typeof ACCOUNTS.listener } = {}) {
      const device = await freshDevice(deviceOptions)
      await signIn(device, deviceOptions.account)
      return device
    },
  }
}
