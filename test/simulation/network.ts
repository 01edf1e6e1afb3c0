const lost = () => new TypeError('fetch failed: ECONNRESET')
const WRITES_PROGRESS = /local-all|progress\/batch/

/** The network between the devices and the server, and all that can go wrong on it. */
export function createNetwork(dice, time) {
  const underWay = new Set()
  const delayed = []
  const network = {
    faultPercent: 0,
    serverDown: false,

    async link(request, send) {
      const deliver = (copy) => {
        const reply = send(copy)
        const done = reply.catch(() => {}).then(() => underWay.delete(done))
        underWay.add(done)
        return reply
      }
      if (network.serverDown) throw new TypeError('fetch failed: ECONNREFUSED')
      if (!dice.chance(network.faultPercent)) return deliver(request)

      const fault = dice.pick(['lost request', 'lost reply', 'duplicate', 'bad gateway', 'late'])
      if (fault === 'bad gateway') return new Response('Bad Gateway', { status: 502 })
      if (fault === 'duplicate') return deliver(request.clone()).then(() => deliver(request))
      if (fault === 'lost reply') await deliver(request)
      if (fault === 'late' && WRITES_PROGRESS.test(request.url)) {
        const { method, headers, url } = request
        const copy = new Request(url, { method, headers, body: await request.text() })
        delayed.push(() => deliver(copy))
      }
      throw lost()
    },

    /** Lets a request that a proxy was holding reach the server, long after its sender gave up. */
    async releaseDelayed() {
      const count = delayed.length
      while (delayed.length > 0) await delayed.shift()()
      return count
    },

    /** Each timer that fell due meanwhile runs once, as on a device that slept. */
    async doze(seconds: number) {
      time.skip(seconds * 1000)
      await network.wait(0)
    },

    /** Simulated time stands still while a request is with the server. */
    async wait(seconds: number, stepSec = 1) {
      for (let waitedSec = 0; waitedSec <= seconds; waitedSec += stepSec) {
        await time.advance(waitedSec === 0 ? 0 : stepSec * 1000)
        while (underWay.size > 0) {
          await Promise.all(underWay)
          await time.advance(0)
        }
      }
    },
  }
  return network
}
