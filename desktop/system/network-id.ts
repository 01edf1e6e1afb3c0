import { networkInterfaces } from 'node:os'

/** Virtual machines and containers come and go while the computer stays where it is. */
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge)/i

/** This computer's own IPv4 addresses. IPv6 ones are left out, since they change daily on one network. */
export function readNetworkId(): string {
  try {
    return Object.entries(networkInterfaces())
      .flatMap(([name, addresses = []]) => (VIRTUAL.test(name) ? [] : addresses))
      .flatMap(({ family, internal, cidr }) => (family === 'IPv4' && !internal ? [cidr] : []))
      .sort()
      .join(' ')
  } catch {
    // Some sandboxes forbid the question.
    return ''
  }
}
